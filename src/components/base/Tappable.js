import { createContext, useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../theme/tokens';

/** True inside a row that is being swiped: a browser would take the end of the drag for a tap. */
export const Dragging = createContext(false);

/**
 * Large enough for a glove, and dimmed while pressed.
 * @param {Omit<import('react-native').PressableProps, 'style'> & {
 *   style?: import('react-native').StyleProp<import('react-native').ViewStyle>,
 * }} props
 */
export function Tappable({ style, onPress, ...rest }) {
  const dragging = useContext(Dragging);
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={dragging ? undefined : onPress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.6 },
});

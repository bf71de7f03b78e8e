import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../theme/tokens';

/**
 * Large enough for a glove, and dimmed while pressed.
 * @param {Omit<import('react-native').PressableProps, 'style'> & {
 *   style?: import('react-native').StyleProp<import('react-native').ViewStyle>,
 * }} props
 */
export function Tappable({ style, ...rest }) {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.6 },
});

import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { usePalette } from '../theme/Display';
import { Icon } from './Icon';

/**
 * Swiping left deletes. The row must show a delete button too.
 * @param {{ onDelete: () => void, children: React.ReactNode }} props
 */
export function SwipeRow({ onDelete, children }) {
  const palette = usePalette();
  return (
    <Swipeable
      rightThreshold={100}
      onSwipeableOpen={onDelete}
      childrenContainerStyle={{ backgroundColor: palette.card }}
      renderRightActions={() => (
        <View style={[styles.behind, { backgroundColor: palette.control }]}>
          <Icon name="trash-can-outline" />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  behind: { width: 140, alignItems: 'center', justifyContent: 'center' },
});

import { useState } from 'react';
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
  // Otherwise a browser takes the end of the drag for a tap on the row.
  const [dragging, setDragging] = useState(false);
  return (
    <Swipeable
      rightThreshold={100}
      onSwipeableOpen={onDelete}
      onSwipeableOpenStartDrag={() => setDragging(true)}
      onSwipeableWillClose={() => setDragging(false)}
      renderRightActions={() => (
        <View style={[styles.behind, { backgroundColor: palette.control }]}>
          <Icon name="trash-can-outline" />
        </View>
      )}
    >
      <View style={[{ backgroundColor: palette.card }, dragging && styles.untouchable]}>
        {children}
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  behind: { width: 140, alignItems: 'center', justifyContent: 'center' },
});

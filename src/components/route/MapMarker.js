import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/Display';
import { paintFor } from '../theme/palettes';
import { StatusIcon } from '../verdict/StatusIcon';

/** @param {import('../../utils/route/geometry').Marker} marker */
export const markerSize = marker => (marker.name === null ? 22 : 32);

/** @param {{ marker: import('../../utils/route/geometry').Marker, greyed: boolean }} props */
export function MapMarker({ marker, greyed }) {
  const palette = usePalette();
  const paint = paintFor(palette, marker.status, greyed);
  const size = markerSize(marker);
  const look = {
    width: size,
    height: size,
    backgroundColor: paint.fill,
    borderColor: palette.card,
  };
  return (
    <View testID="map-marker" style={[styles.marker, look]}>
      <StatusIcon status={marker.status} size={size - 8} color={paint.on} fixed />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: 7 },
});

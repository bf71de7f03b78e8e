import Mapbox from '@rnmapbox/maps';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { lineFeature } from '../../utils/route/geometry';
import { layout } from '../theme/layout';
import { LINE_ON_TILES, MAP_HEIGHT, MAP_PADDING } from './mapContract';
import { MapMarker } from './MapMarker';
import { RouteSketch } from './RouteSketch';

const PADDING = {
  paddingTop: MAP_PADDING,
  paddingRight: MAP_PADDING,
  paddingBottom: MAP_PADDING,
  paddingLeft: MAP_PADDING,
};

/**
 * A Mapbox map once its token is set, since one without crashes; otherwise the sketch.
 * @param {import('./mapContract').MapProps} props
 */
export function RouteMap(props) {
  const { geometry, greyed, tiles } = props;
  const [usable, setUsable] = useState(false);

  useEffect(() => {
    if (tiles.mapboxToken) {
      Mapbox.setAccessToken(tiles.mapboxToken).then(
        () => {
          // On Android this call builds a map of its own, so it too needs the token first.
          Mapbox.setTelemetryEnabled(false);
          setUsable(true);
        },
        () => setUsable(false),
      );
    }
  }, [tiles.mapboxToken]);

  if (!usable) {
    return <RouteSketch {...props} />;
  }
  return (
    <View style={[layout.rounded, { height: MAP_HEIGHT }]}>
      <Mapbox.MapView
        style={layout.fill}
        styleURL={Mapbox.StyleURL.Light}
        scaleBarEnabled={false}
        scrollEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        onMapLoadingError={() => setUsable(false)}
      >
        <Mapbox.Camera
          bounds={{ sw: geometry.sw, ne: geometry.ne }}
          padding={PADDING}
          animationMode="none"
        />
        <Mapbox.ShapeSource id="route" shape={lineFeature(geometry)}>
          <Mapbox.LineLayer
            id="route-line"
            style={{ lineColor: LINE_ON_TILES.color, lineWidth: LINE_ON_TILES.width }}
          />
        </Mapbox.ShapeSource>
        {geometry.markers.map(marker => (
          <Mapbox.MarkerView key={marker.id} coordinate={marker.position} allowOverlap>
            <MapMarker marker={marker} greyed={greyed} />
          </Mapbox.MarkerView>
        ))}
      </Mapbox.MapView>
    </View>
  );
}

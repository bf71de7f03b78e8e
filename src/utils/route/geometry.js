/** @import { Status } from '../types' */
/** @import { RidePoint } from './ride' */
import { RADIANS } from '../geo/sphere';
import { concern } from '../risk/status';

/**
 * What every kind of map draws. Longitudes run on past ±180 so that the line takes the short way.
 * @typedef {[lon: number, lat: number]} Position
 * @typedef {{ id: number, position: Position, status: Status | null, name: string | null }} Marker
 * @typedef {{ line: Position[], markers: Marker[], sw: Position, ne: Position }} Geometry
 */

/** The least that a map shows around a route, so that one inside a single cell has an extent. */
const MARGIN_DEG = 0.05;

/** @param {RidePoint[]} points @param {RidePoint[]} marked @returns {Geometry} */
export function routeGeometry(points, marked) {
  let lon = points[0].place.at.lon;
  const line = points.map(({ place: { at } }) => {
    lon = at.lon + 360 * Math.round((lon - at.lon) / 360);
    return /** @type {Position} */ ([lon, at.lat]);
  });
  const markers = marked
    .map(point => {
      const id = points.indexOf(point);
      const status = point.assessment?.status ?? null;
      return { id, position: line[id], status, name: point.place.name };
    })
    // Drawn last, the worst stay on top where markers overlap.
    .sort((a, b) => concern(a.status) - concern(b.status));
  const lons = line.map(position => position[0]);
  const lats = line.map(position => position[1]);
  return {
    line,
    markers,
    sw: [Math.min(...lons) - MARGIN_DEG, Math.max(-90, Math.min(...lats) - MARGIN_DEG)],
    ne: [Math.max(...lons) + MARGIN_DEG, Math.min(90, Math.max(...lats) + MARGIN_DEG)],
  };
}

/** @param {Geometry} geometry @returns {import('geojson').Feature<import('geojson').LineString>} */
export const lineFeature = ({ line }) => ({
  type: 'Feature',
  properties: {},
  geometry: { type: 'LineString', coordinates: line },
});

/**
 * Fits the geometry into a box, north up.
 * @param {Geometry} geometry
 * @param {{ width: number, height: number, padding: number }} box
 * @returns {(position: Position) => [x: number, y: number]}
 */
export function projection({ sw, ne }, { width, height, padding }) {
  const [midLon, midLat] = [(sw[0] + ne[0]) / 2, (sw[1] + ne[1]) / 2];
  const squeeze = Math.cos(midLat * RADIANS);
  const scale = Math.min(
    (width - 2 * padding) / ((ne[0] - sw[0]) * squeeze),
    (height - 2 * padding) / (ne[1] - sw[1]),
  );
  return ([lon, lat]) => [
    width / 2 + (lon - midLon) * squeeze * scale,
    height / 2 - (lat - midLat) * scale,
  ];
}

/** @import { Cell, Itinerary, Waypoint } from '../types' */
import { cellKey } from '../geo/grid';

/**
 * Directions by name, since a rounded point can be 8 km off. With no origin, Google Maps starts
 * from the phone's position, which the app then never sends.
 * @param {Itinerary} itinerary
 * @param {Cell} end Stands in for a destination that has no name.
 */
export function googleMapsUrl({ start, stops, destination }, end) {
  /** @param {Waypoint} place */
  const named = place => (place === 'here' ? cellKey(end) : place.label.replace(/\|/g, ' '));
  const query = Object.entries({
    api: '1',
    origin: start === 'here' ? '' : named(start),
    destination: named(destination),
    waypoints: stops.map(named).join('|'),
    travelmode: 'driving',
  })
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return `https://www.google.com/maps/dir/?${query.join('&')}`;
}

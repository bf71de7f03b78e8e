/** @import { Cell, Itinerary, Waypoint } from '../types' */
/** @import { Sample } from './sample' */
import { cellKey, spotAt } from '../geo/grid';
import { lengthKm, sampleRoute } from './sample';

export const MAX_STOPS = 3;
export const MAX_ROUTE_KM = 1000;
export const MAX_ROUTE_NAME = 60;
const HERE = 'Current location';

/** @param {Itinerary} itinerary @returns {Waypoint[]} */
export const waypointsOf = ({ start, stops, destination }) => [start, ...stops, destination];

/** @param {Waypoint} waypoint */
export const waypointName = waypoint => (waypoint === 'here' ? HERE : waypoint.name);

/** @param {Waypoint} waypoint */
const identity = waypoint =>
  waypoint === 'here' ? waypoint : `${waypoint.label}|${cellKey(waypoint.cell)}`;

/** Equal for two itineraries through the same places. @param {Itinerary} itinerary */
export const itineraryKey = itinerary => waypointsOf(itinerary).map(identity).join('\n');

/** @param {Itinerary} itinerary */
export function defaultName({ start, destination }) {
  if (identity(start) === identity(destination)) {
    return start === 'here' ? 'Round trip' : `Round trip from ${start.name}`;
  }
  return start === 'here'
    ? `To ${waypointName(destination)}`
    : `${start.name} to ${waypointName(destination)}`;
}

/** @typedef {'samePlace' | 'tooLong' | 'noPosition'} Refusal */

/**
 * @param {Itinerary} itinerary
 * @param {Cell | null} position The rider's, where known.
 * @returns {{ samples: Sample[], refusal?: undefined } | { samples?: undefined, refusal: Refusal }}
 */
export function planRoute(itinerary, position) {
  const { start, stops, destination } = itinerary;
  if (stops.length === 0 && identity(start) === identity(destination)) {
    return { refusal: 'samePlace' };
  }
  const here = position && { ...spotAt(position), name: HERE };
  const places = waypointsOf(itinerary).map(waypoint => (waypoint === 'here' ? here : waypoint));
  if (!places.every(place => place !== null)) {
    return { refusal: 'noPosition' };
  }
  const samples = sampleRoute(places);
  return Math.round(lengthKm(samples)) > MAX_ROUTE_KM ? { refusal: 'tooLong' } : { samples };
}

/** @import { Itinerary, Waypoint } from '../utils/types' */
import { newId } from '../api/device/ids';
import { storable } from '../api/places/mapbox';
import { defaultName } from '../utils/route/itinerary';
import { routeSaved } from './routesSlice';

/** @param {Waypoint} waypoint */
const kept = waypoint => (waypoint === 'here' ? waypoint : storable(waypoint));

/** Rejects, and saves nothing, if a place may not be stored. @param {Itinerary} itinerary */
export const saveRoute =
  itinerary => async (/** @type {import('./store').Store['dispatch']} */ dispatch) => {
    const [start, destination, stops] = await Promise.all([
      kept(itinerary.start),
      kept(itinerary.destination),
      Promise.all(itinerary.stops.map(storable)),
    ]);
    const route = { start, stops, destination };
    dispatch(
      routeSaved({
        id: newId(),
        name: defaultName(route),
        createdAt: new Date().toISOString(),
        ...route,
      }),
    );
  };

import * as v from 'valibot';
import { between, CellSchema, Elevation } from '../../utils/geo/schemas';
import { BIKE_TYPES } from '../../utils/risk/thresholds';
import { MAX_STOPS } from '../../utils/route/itinerary';

/** @param {number} min @param {number} max */
const whole = (min, max) => v.pipe(between(min, max), v.integer());

const Place = v.object({
  id: v.string(),
  source: v.picklist(['open-meteo', 'mapbox']),
  name: v.string(),
  label: v.string(),
  cell: CellSchema,
  elevationM: Elevation,
});

const Waypoint = v.union([v.literal('here'), Place]);

/** Each setting is a record of its own. */
export const SETTING_SCHEMAS = {
  disclaimerAccepted: v.boolean(),
  bike: v.object({ type: v.picklist(BIKE_TYPES), updatedAt: v.string() }),
  speedUnit: v.picklist(['kmh', 'mph']),
  tempUnit: v.picklist(['C', 'F']),
  highContrast: v.boolean(),
  place: v.nullable(Place),
  rideHomeHour: v.nullable(whole(0, 23)),
};

export const RouteSchema = v.object({
  id: v.string(),
  name: v.string(),
  start: Waypoint,
  stops: v.pipe(v.array(Place), v.maxLength(MAX_STOPS)),
  destination: Waypoint,
  createdAt: v.string(),
});

export const ReminderSchema = v.object({
  id: v.string(),
  label: v.string(),
  hour: whole(0, 23),
  minute: whole(0, 59),
  weekdays: v.pipe(v.array(whole(1, 7)), v.nonEmpty()),
  enabled: v.boolean(),
});

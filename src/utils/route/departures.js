/** @import { Units } from '../types' */
/** @import { CoursePoint, Ride } from './ride' */
import { KM_PER_MILE } from '../format/units';
import { concern } from '../risk/status';
import { certainStatus, isPartial, judgeRide } from './ride';

export const SPEED_KMH = { min: 15, usual: 60, max: 130 };

/**
 * The whole ride for leaving now and at the start of each later hour.
 * @param {CoursePoint[]} course
 * @param {number[]} hours The start of each hour, from the one under way.
 * @param {number} now
 * @param {number} speedKmh
 */
export const judgeDepartures = (course, hours, now, speedKmh) =>
  hours.map(time => judgeRide(course, Math.max(time, now), speedKmh));

/** Lower risk, then less darkness. @param {Ride} a @param {Ride} b */
export function beats(a, b) {
  const risk = concern(certainStatus(a)) - concern(certainStatus(b));
  return risk === 0 ? a.dark < b.dark : risk < 0;
}

/**
 * The earliest departure that no other beats. One with unjudged points is never recommended.
 * @param {Ride[]} rides In time order.
 */
export const bestDeparture = rides =>
  rides.reduce(
    (best, ride) => (!isPartial(ride) && (!best || beats(ride, best)) ? ride : best),
    /** @type {Ride | null} */ (null),
  );

/**
 * The next round speed in the rider's unit, or null past the limits.
 * @param {number} kmh
 * @param {1 | -1} direction
 * @param {Units} units
 */
export function stepSpeed(kmh, direction, units) {
  const step = units.speedUnit === 'mph' ? 5 * KM_PER_MILE : 10;
  const steps = Math.round((kmh / step) * 1000) / 1000;
  const next = (direction > 0 ? Math.floor(steps) + 1 : Math.ceil(steps) - 1) * step;
  return next >= SPEED_KMH.min && next <= SPEED_KMH.max ? next : null;
}

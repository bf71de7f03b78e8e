import { HOUR, MINUTE } from '../time/durations';

export const REFRESH_AFTER = 10 * MINUTE;
const STALE_AFTER = 3 * HOUR;

/** Counted in the clock's whole minutes. @param {number} fetchedAt @param {number} now */
export const ageOf = (fetchedAt, now) =>
  (Math.floor(now / MINUTE) - Math.floor(fetchedAt / MINUTE)) * MINUTE;

/**
 * A fetch dated in the future means the clock was set back, and its age is unknown.
 * @param {number} fetchedAt
 * @param {number} now
 */
export function isStale(fetchedAt, now) {
  const age = ageOf(fetchedAt, now);
  return age > STALE_AFTER || age < -REFRESH_AFTER;
}

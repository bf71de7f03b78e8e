/** @import { Assessment, Forecast } from '../types' */
/** @import { Judge } from '../risk/assess' */
import { HOUR } from '../time/durations';

export const LOOK_AHEAD_HOURS = 48;

/** @typedef {{ time: number, assessment: Assessment | null }} Slot */

/**
 * The start of the hour under way and of those that follow, in step with the forecast's own hours,
 * which begin at half past in some zones.
 * @param {Forecast} forecast
 * @param {number} now
 */
export function hoursAhead(forecast, now) {
  const origin = forecast.hours[0].time;
  const first = origin + Math.floor((now - origin) / HOUR) * HOUR;
  return Array.from({ length: LOOK_AHEAD_HOURS }, (_, i) => first + i * HOUR);
}

/** @param {Forecast} forecast @param {Judge} judge @param {number} now @returns {Slot[]} */
export const timeline = (forecast, judge, now) =>
  hoursAhead(forecast, now).map(time => ({ time, assessment: judge(time) }));

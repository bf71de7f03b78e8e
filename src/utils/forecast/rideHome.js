/** @import { Zone } from '../types' */
/** @import { Judge } from '../risk/assess' */
/** @import { Slot } from './timeline' */
import { worstOf } from '../risk/status';
import { DAY, HOUR } from '../time/durations';
import { instantOf, localDay, wallClock } from '../time/zone';

/**
 * The next time the place's clock is in the given hour. Where a clock change repeats that hour,
 * the worse showing that is still to come.
 * @param {Judge} judge
 * @param {Zone} zone
 * @param {number} hour 0 to 23.
 * @param {number} now
 * @returns {Slot}
 */
export function rideHome(judge, zone, hour, now) {
  /** @param {number} day */
  const showings = day => {
    const wall = day * DAY + hour * HOUR;
    const first = instantOf(zone, wall);
    const times = wallClock(zone, first + HOUR) === wall ? [first, first + HOUR] : [first];
    return times.filter(time => time + HOUR > now);
  };
  const today = localDay(zone, now);
  const left = showings(today);
  const times = left.length ? left : showings(today + 1);
  return worstOf(times.map(time => ({ time, assessment: judge(time) })));
}

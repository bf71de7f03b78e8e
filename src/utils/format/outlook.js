/** @import { Outlook } from '../forecast/outlook' */
/** @import { Clock } from './time' */
import { LOOK_AHEAD_HOURS } from '../forecast/timeline';
import { dayTime, timeSpan } from './time';

/** @param {Outlook | null} outlook @param {Clock} clock */
export function outlookText(outlook, clock) {
  if (!outlook) {
    return 'No data for the coming hours';
  }
  const { kind, from, to, status, end } = outlook;
  if (kind === 'good') {
    return end === 'horizon'
      ? `Good for the next ${LOOK_AHEAD_HOURS} hours`
      : `Good until ${dayTime(to, clock)}${end === 'data' ? ', then no data' : ''}`;
  }
  const span = end === 'horizon' ? `from ${dayTime(from, clock)}` : timeSpan(from, to, clock);
  if (kind === 'next') {
    return `Next GO: ${span}`;
  }
  return end === 'horizon' && from <= clock.now
    ? `No better in the next ${LOOK_AHEAD_HOURS} hours`
    : `No good window ahead. Least bad: ${span} (${status})`;
}

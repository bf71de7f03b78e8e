/** @import { Status } from '../types' */
/** @import { Slot } from './timeline' */
import { HOUR } from '../time/durations';

/**
 * `good` runs from now; `next` is the first GO window; `leastBad` stands in when there is none.
 * `end` says what closes the span: the weather, a hole in the forecast, or the end of the look-ahead.
 * @typedef {object} Outlook
 * @property {'good' | 'next' | 'leastBad'} kind
 * @property {number} from
 * @property {number} to
 * @property {Status} status
 * @property {'weather' | 'data' | 'horizon'} end
 */

/** An hour with no verdict can be part of no span. @param {Slot | undefined} slot */
const badness = slot => (slot?.assessment?.status ? slot.assessment.badness : Infinity);

/**
 * @param {Slot[]} slots Consecutive hours, from the one under way.
 * @returns {Outlook | null} Null when no two hours in a row can be judged.
 */
export function outlook(slots) {
  const bad = slots.map(badness);
  const goNow = bad[0] === 0;
  const pairs = bad.map((value, i) => Math.max(value, badness(slots[i + 1])));
  const limit = goNow ? 0 : Math.min(...pairs);
  if (limit === Infinity) {
    return null;
  }
  const first = goNow ? 0 : pairs.indexOf(limit);
  let after = first;
  while (bad[after] <= limit) {
    after++;
  }
  return {
    kind: goNow ? 'good' : limit === 0 ? 'next' : 'leastBad',
    from: slots[first].time,
    to: slots[after - 1].time + HOUR,
    status: /** @type {Status} */ (slots[bad.indexOf(limit, first)].assessment?.status),
    end: after === slots.length ? 'horizon' : bad[after] === Infinity ? 'data' : 'weather',
  };
}

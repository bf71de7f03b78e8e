/** @import { Status } from '../types' */

/** @type {Record<Status, number>} */
export const SEVERITY = { GO: 0, CAUTION: 1, RISKY: 2 };

/**
 * Orders verdicts by how much they should worry a rider. Unknown is worse than GO.
 * @param {Status | null | undefined} status
 */
export const concern = status => (status ? SEVERITY[status] : 0.5);

/**
 * The first of the worst. One outside the forecast counts as unknown.
 * @template {{ assessment: import('../types').Assessment | null }} T
 * @param {T[]} items
 */
export function worstOf(items) {
  /** @param {T} item */
  const badness = item => item.assessment?.badness ?? 100 * concern(null);
  return items.reduce((a, b) => (badness(b) > badness(a) ? b : a));
}

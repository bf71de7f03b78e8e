/** @import { Status } from '../types' */

/** @type {Record<Status, number>} */
export const SEVERITY = { GO: 0, CAUTION: 1, RISKY: 2 };

/**
 * Orders verdicts by how much they should worry a rider. Unknown is worse than GO.
 * @param {Status | null | undefined} status
 */
export const concern = status => (status ? SEVERITY[status] : 0.5);

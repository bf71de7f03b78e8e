/** @import { Cell } from '../../utils/types' */
import { toCell } from '../../utils/geo/grid';
import { Problem } from '../problem';

const DEADLINE_MS = 10_000;
const PERMISSION_DENIED = 1;

/**
 * @typedef {object} Geolocation The part that browsers and the phone library share.
 * @property {(
 *   found: (position: { coords: { latitude: number, longitude: number } }) => void,
 *   failed: (error: { code: number }) => void,
 *   options: { timeout: number, maximumAge: number, enableHighAccuracy: boolean },
 * ) => void} getCurrentPosition
 */

/**
 * The only code that sees an exact position. The platforms' own timeouts do not run while a
 * permission prompt is open, so it keeps one of its own.
 * @param {Geolocation} geolocation
 * @param {number} maximumAge
 * @returns {Promise<Cell>}
 */
export function readCell(geolocation, maximumAge) {
  /** @type {ReturnType<typeof setTimeout>} */
  let timer;
  return new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new Problem('timeout')), DEADLINE_MS);
    geolocation.getCurrentPosition(
      ({ coords }) => resolve(toCell(coords.latitude, coords.longitude)),
      ({ code }) => reject(new Problem(code === PERMISSION_DENIED ? 'denied' : 'timeout')),
      { timeout: DEADLINE_MS, maximumAge, enableHighAccuracy: false },
    );
  }).finally(() => clearTimeout(timer));
}

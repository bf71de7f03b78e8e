/** @import { Spot } from '../types' */
/** @import { Point } from '../geo/sphere' */
import { spotAt, toCell } from '../geo/grid';
import { along, distanceKm } from '../geo/sphere';

export const SAMPLE_EVERY_KM = 25;

/**
 * @typedef {object} Sample
 * @property {number} km From the start.
 * @property {Point} at On the drawn line.
 * @property {Spot} spot Where its weather is read.
 * @property {string | null} name Set for the start, the stops and the destination.
 */

/**
 * Points at most 25 km apart along straight legs, with every waypoint among them.
 * @param {(Spot & { name: string })[]} waypoints
 * @returns {Sample[]}
 */
export function sampleRoute(waypoints) {
  /** @type {Sample[]} */
  const samples = [];
  let km = 0;
  waypoints.forEach(({ cell, elevationM, name }, i) => {
    const from = waypoints[i - 1]?.cell ?? cell;
    const legKm = distanceKm(from, cell);
    const steps = Math.ceil(legKm / SAMPLE_EVERY_KM);
    for (let step = 1; step < steps; step++) {
      const at = along(from, cell, step / steps);
      const spot = spotAt(toCell(at.lat, at.lon));
      samples.push({ km: km + (legKm * step) / steps, at, spot, name: null });
    }
    km += legKm;
    samples.push({ km, at: cell, spot: { cell, elevationM }, name });
  });
  return samples;
}

/** @param {{ km: number }[]} samples */
export const lengthKm = samples => samples[samples.length - 1].km;

/**
 * The same points, ridden the other way.
 * @template {{ km: number }} T
 * @param {T[]} samples
 * @returns {T[]}
 */
export const reversed = samples =>
  samples.map(sample => ({ ...sample, km: lengthKm(samples) - sample.km })).reverse();

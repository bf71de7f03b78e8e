import { LIMITS } from './thresholds';

export const RIDING_SPEEDS_KMH = [50, 100];

/** @param {number | null} tempC */
export const hasWindChill = tempC => tempC !== null && tempC < LIMITS.windChillBelowC;

/**
 * Felt temperature when riding straight into the wind; null where the formula does not apply.
 * @param {number | null} tempC
 * @param {number | null} windKmh
 * @param {number} ridingKmh
 */
export function windChillC(tempC, windKmh, ridingKmh) {
  if (tempC === null || !hasWindChill(tempC)) {
    return null;
  }
  const v = (ridingKmh + (windKmh ?? 0)) ** 0.16;
  return Math.round((13.12 + 0.6215 * tempC - 11.37 * v + 0.3965 * tempC * v) * 10) / 10;
}

/** @typedef {number | null} Code A WMO weather code. */

/** @param {Code} code */
export const isThunder = code => code !== null && code >= 95 && code <= 99;

/** @param {Code} code */
export const isFreezingRain = code => code === 56 || code === 57 || code === 66 || code === 67;

/** @param {Code} code */
export const isSnow = code =>
  code !== null && ((code >= 71 && code <= 77) || code === 85 || code === 86);

/** @param {Code} code */
export const isFrozen = code => isSnow(code) || isFreezingRain(code);

/**
 * Frozen codes outrank the higher-numbered showers and thunder: they alone always mean RISKY and ice.
 * @param {Code} code
 */
const rank = code => (code === null ? -1 : code + (isFrozen(code) ? 100 : 0));

/** @param {Code} a @param {Code} b */
export const worseCode = (a, b) => (rank(b) > rank(a) ? b : a);

/** @import { Limit, Units } from '../types' */

export const KM_PER_MILE = 1.609344;

/** With a true minus sign, and never "-0". @param {number} value @param {number} [digits] */
function number(value, digits = 0) {
  const text = Math.abs(value).toFixed(digits);
  return value < 0 && Number(text) !== 0 ? `−${text}` : text;
}

/** @param {number} value @param {number} digits */
const trimmed = (value, digits) => String(Number(value.toFixed(digits)));

/** @param {Units} units */
const inMiles = units => units.speedUnit === 'mph';

/** @param {Units} units */
const speedUnitName = units => (inMiles(units) ? 'mph' : 'km/h');

/** @param {number} kmh @param {Units} units @param {number} [digits] */
export const speedNumber = (kmh, units, digits = 0) =>
  trimmed(inMiles(units) ? kmh / KM_PER_MILE : kmh, digits);

/** @param {number} kmh @param {Units} units @param {number} [digits] */
export const speed = (kmh, units, digits = 0) =>
  `${speedNumber(kmh, units, digits)} ${speedUnitName(units)}`;

/**
 * Whole numbers, except that 49.6 must not read as a limit of 50 that it has not reached.
 * @param {number} kmh
 * @param {Units} units
 * @param {Limit} [limit]
 */
export function windSpeed(kmh, units, limit) {
  const shown = Number(speedNumber(kmh, units)) * (inMiles(units) ? KM_PER_MILE : 1);
  const overstated = limit && [limit.caution, limit.risky].some(at => kmh < at && shown >= at);
  return speed(kmh, units, overstated ? 1 : 0);
}

/** @param {number} celsius @param {Units} units @param {number} [digits] */
export const temperature = (celsius, units, digits = 0) =>
  `${number(units.tempUnit === 'F' ? celsius * 1.8 + 32 : celsius, digits)}°${units.tempUnit}`;

/** @param {number} km @param {Units} units */
export const distance = (km, units) =>
  inMiles(units) ? `${number(km / KM_PER_MILE)} mi` : `${number(km)} km`;

/** @param {number} metres @param {Units} units */
export const height = (metres, units) =>
  inMiles(units) ? `${number(metres / 0.3048)} ft` : `${number(metres)} m`;

/** @param {number} metres @param {Units} units */
export function visibility(metres, units) {
  if (metres <= 1000) {
    return inMiles(units) ? `${number(metres / 0.9144)} yd` : `${number(metres)} m`;
  }
  const [value, unit] = inMiles(units) ? [metres / KM_PER_MILE, 'mi'] : [metres, 'km'];
  return `${trimmed(value / 1000, value < 5000 ? 1 : 0)} ${unit}`;
}

/**
 * Inches go with miles and Fahrenheit together; riders with only one of them measure rain in mm.
 * @param {number} mm
 * @param {Units} units
 */
export function rain(mm, units) {
  if (inMiles(units) && units.tempUnit === 'F') {
    return `${trimmed(mm / 25.4, mm < 0.25 ? 3 : 2)} in`;
  }
  return `${trimmed(mm, 1)} mm`;
}

/** @param {number} value */
export const percent = value => `${number(value)}%`;

const COMPASS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

/** @param {number} degrees */
export const compass = degrees => COMPASS[Math.round(degrees / 45) % 8];

/** @param {number} count @param {string} noun */
export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

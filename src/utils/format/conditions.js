/** @import { Assessment, Units } from '../types' */
import { percent, rain, speed, temperature, visibility } from './units';

const ROAD_NAMES = { dry: 'Dry', wet: 'Wet', ice_risk: 'Ice risk' };

export const NOT_REPORTED = 'not reported';

/**
 * An hour's values in words. A missing value never reads as zero, nor an unknown road as dry.
 * @param {Assessment} assessment
 * @param {Units} units
 */
export function conditions({ hour, road }, units) {
  /** @param {number | null} value @param {(value: number, units: Units) => string} format */
  const told = (value, format) => (value === null ? NOT_REPORTED : format(value, units));
  const unknown = road === 'dry' && (hour.precipMm === null || hour.tempC === null);
  return {
    road: unknown ? 'Unknown' : ROAD_NAMES[road],
    temperature: told(hour.tempC, temperature),
    humidity: told(hour.humidityPct, percent),
    rain: told(hour.precipMm, mm => (mm > 0 ? `${rain(mm, units)}/h` : 'none')),
    rainChance: told(hour.precipProbPct, percent),
    wind: told(hour.windKmh, speed),
    gust: told(hour.gustKmh, speed),
    visibility: told(hour.visibilityM, visibility),
  };
}

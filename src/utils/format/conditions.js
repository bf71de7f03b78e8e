/** @import { Assessment, Units } from '../types' */
import { WIND_LIMITS } from '../risk/thresholds';
import { percent, rain, temperature, visibility, windSpeed } from './units';

const ROAD_NAMES = { dry: 'Dry', wet: 'Wet', ice_risk: 'Ice risk' };

export const NOT_REPORTED = 'not reported';

/**
 * An hour's values in words. A missing value never reads as zero, nor an unknown road as dry.
 * @param {Assessment} assessment
 * @param {Units} units
 */
export function conditions({ hour, road, bike }, units) {
  /** @param {number | null} value @param {(value: number, units: Units) => string} format */
  const told = (value, format) => (value === null ? NOT_REPORTED : format(value, units));
  const unknown = road === 'dry' && (hour.precipMm === null || hour.tempC === null);
  return {
    road: unknown ? 'Unknown' : ROAD_NAMES[road],
    temperature: told(hour.tempC, temperature),
    humidity: told(hour.humidityPct, percent),
    rain: told(hour.precipMm, mm => (mm > 0 ? `${rain(mm, units)}/h` : 'none')),
    rainChance: told(hour.precipProbPct, percent),
    wind: told(hour.windKmh, kmh => windSpeed(kmh, units, WIND_LIMITS[bike].wind)),
    gust: told(hour.gustKmh, kmh => windSpeed(kmh, units, WIND_LIMITS[bike].gust)),
    visibility: told(hour.visibilityM, visibility),
  };
}

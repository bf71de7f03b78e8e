/** @import { Hour, Road } from '../types' */
import { HOUR } from '../time/durations';
import { LIMITS } from './thresholds';
import { isFrozen } from './weatherCodes';

/**
 * The likely road surface during each hour.
 * @param {Hour[]} hours In time order; there may be gaps.
 * @returns {Road[]}
 */
export function roadStates(hours) {
  return hours.map((hour, i) => {
    if (isFrozen(hour.weatherCode)) {
      return { state: 'ice_risk', cause: 'snow', hoursAgo: null };
    }
    const rain = hour.precipMm ?? 0;
    const before = hours[i - 1]?.time === hour.time - HOUR ? (hours[i - 1].precipMm ?? 0) : 0;
    const cold = hour.tempC !== null && hour.tempC <= 3;
    const state = cold ? 'ice_risk' : 'wet';
    const least = cold ? 0 : LIMITS.rainMm.caution;
    if (rain > least) {
      return { state, cause: 'rain', hoursAgo: null };
    }
    if (before > least) {
      return { state, cause: 'earlierRain', hoursAgo: 1 };
    }
    return cold && (hour.humidityPct ?? 0) >= 90
      ? { state, cause: 'frost', hoursAgo: null }
      : { state: 'dry', cause: null, hoursAgo: null };
  });
}

/** @import { Hour, Road } from '../../src/utils/types' */
import { HOUR } from '../../src/utils/time/durations';

/**
 * The road rule that the model is measured against, and may never be milder than. Its numbers are
 * written out so that tuning the app cannot move the yardstick.
 * @param {Hour[]} hours In time order; there may be gaps.
 * @returns {Road['state'][]}
 */
export function baseRoadStates(hours) {
  return hours.map((hour, i) => {
    const previous = hours[i - 1]?.time === hour.time - HOUR ? hours[i - 1] : null;
    const precipMm = Math.max(hour.precipMm ?? 0, previous?.precipMm ?? 0);
    if (hour.tempC !== null && hour.tempC <= 3 && (precipMm > 0 || (hour.humidityPct ?? 0) >= 90)) {
      return 'ice_risk';
    }
    return precipMm > 0.2 ? 'wet' : 'dry';
  });
}

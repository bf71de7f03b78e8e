/** @import { BikeType, Hour, Limit, Reason, ReasonCode, Road, Status } from '../types' */

import { heatIndexC } from './heatIndex';
import { LIMITS, reaching, WIND_LIMITS } from './thresholds';
import { isFreezingRain, isSnow, isThunder } from './weatherCodes';

/** @type {Record<'wet' | 'ice_risk', Record<NonNullable<Road['cause']>, ReasonCode>>} */
const ROAD_REASON = {
  wet: {
    rain: 'wetRain',
    earlierRain: 'wetEarlierRain',
    snow: 'wetRain',
    earlierSnow: 'wetEarlierSnow',
    frost: 'wetAir',
  },
  ice_risk: {
    rain: 'iceRain',
    earlierRain: 'iceEarlierRain',
    snow: 'iceSnow',
    earlierSnow: 'iceEarlierSnow',
    frost: 'iceFrost',
  },
};

/** No humidity lifts the heat index to its first limit below this air temperature. */
const HEAT_INDEX_FROM_C = 25;

/**
 * Every rule that the hour triggers. The order breaks ties between equally severe reasons.
 * @param {Hour} hour
 * @param {Road} road
 * @param {number} dayRainMm Rain in the last 24 hours.
 * @param {BikeType} bike
 * @returns {Reason[]}
 */
export function reasonsFor(hour, road, dayRainMm, bike) {
  const { tempC, humidityPct, precipMm, precipProbPct, windKmh, gustKmh, visibilityM } = hour;
  const code = hour.weatherCode;
  /** @type {Reason[]} */
  const reasons = [];
  /** @param {ReasonCode} reason @param {Status} severity @param {number | null} [value] @param {Limit} [limit] */
  const warn = (reason, severity, value = null, limit) => {
    if (severity !== 'GO') {
      reasons.push({ code: reason, severity, value, limit });
    }
  };

  if (isSnow(code)) {
    warn('snow', 'RISKY');
  } else if (isFreezingRain(code)) {
    warn('freezingRain', 'RISKY');
  } else if (isThunder(code)) {
    const unlikely = precipProbPct !== null && precipProbPct < LIMITS.dryThunderChancePct;
    warn('thunder', code === 95 && precipMm === 0 && unlikely ? 'CAUTION' : 'RISKY');
  }
  if (road.state === 'ice_risk' && road.cause) {
    warn(ROAD_REASON.ice_risk[road.cause], 'RISKY', road.hoursAgo);
  }
  warn('flood', reaching(dayRainMm, LIMITS.floodMm), dayRainMm);

  const { gust, wind } = WIND_LIMITS[bike];
  if (gustKmh !== null) {
    warn('gust', reaching(gustKmh, gust), gustKmh, gust);
  }
  if (windKmh !== null) {
    warn('wind', reaching(windKmh, wind), windKmh, wind);
  }

  if (precipMm !== null && precipMm > LIMITS.rainMm.caution) {
    warn('rain', precipMm >= LIMITS.rainMm.risky ? 'RISKY' : 'CAUTION', precipMm);
  }
  if (road.state === 'wet' && road.cause) {
    warn(ROAD_REASON.wet[road.cause], 'CAUTION', road.hoursAgo);
  }
  if (precipProbPct !== null && precipProbPct >= LIMITS.rainChancePct) {
    warn('rainChance', 'CAUTION', precipProbPct);
  }
  if (visibilityM !== null && visibilityM < LIMITS.visibilityM.caution) {
    warn('visibility', visibilityM < LIMITS.visibilityM.risky ? 'RISKY' : 'CAUTION', visibilityM);
  }

  if (tempC === null) {
    warn('tempMissing', 'CAUTION');
  } else if (tempC <= LIMITS.coldC.risky) {
    warn('freezing', 'RISKY', tempC);
  } else if (tempC < LIMITS.coldC.caution) {
    warn('cold', 'CAUTION', tempC);
  } else if (tempC >= HEAT_INDEX_FROM_C) {
    const air = reaching(tempC, LIMITS.heatC);
    const index = humidityPct === null ? -Infinity : heatIndexC(tempC, humidityPct);
    const felt = reaching(index, LIMITS.heatIndexC);
    if (air === 'GO' ? felt !== 'GO' : air === 'CAUTION' && felt === 'RISKY') {
      // Below skin temperature the airflow still cools, so the index alone stops at CAUTION.
      warn('heatIndex', air === 'GO' ? 'CAUTION' : 'RISKY', index);
    } else {
      warn('heat', air, tempC);
    }
  }

  if (windKmh === null) {
    warn('windMissing', 'CAUTION');
  }
  if (precipMm === null) {
    warn('rainMissing', 'CAUTION');
  }
  if (gustKmh === null) {
    reasons.push({ code: 'gustMissing', severity: 'GO', value: null });
  }
  if (hour.isDay === false) {
    reasons.push({ code: 'dark', severity: 'GO', value: null });
  }
  return reasons;
}

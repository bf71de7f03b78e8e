/** @import { Hour, Road } from '../types' */
import { HOUR } from '../time/durations';
import { LIMITS } from './thresholds';
import { WaterFilm } from './waterFilm';
import { isFrozen, isSnow } from './weatherCodes';

/** See docs/road-model.md for the basis of each, and rerun the backtest after changing one. */
export const ROAD = {
  /** Water on the road may be ice at or below this air temperature. */
  iceC: 3,
  /** At or below `iceC`, air this damp may leave frost. */
  frostHumidityPct: 90,
  /** Older weather is forgotten. */
  memoryHours: 24,
  /** The most water a road holds. An hour's rain adds this times the square root of its mm. */
  filmMm: 0.3,
  /** Evaporation in still air at 15 °C and 50% humidity. */
  dryingMmPerHour: 0.325,
  /** Drying doubles with each rise of this many degrees, as the air's capacity for water does. */
  dryingDoublesPerC: 10,
  /** Drying is twice as fast in this wind as in still air. */
  dryingDoublesAtKmh: 50,
  /** The share of drying that remains at or below 0 °C. */
  frozenDryingShare: 0.35,
  /** Below this temperature, air at `dewHumidityPct` or more wets the road by itself. */
  dewBelowC: 5,
  dewHumidityPct: 95,
  /** Rain and a freeze within this many hours leave icy patches, at `refreezeHumidityPct` or more. */
  refreezeHours: 8,
  refreezeHumidityPct: 80,
};

/** @type {Road} */
const DRY = { state: 'dry', cause: null, hoursAgo: null };

/**
 * The water that an hour of still air takes off the road. Unknown air is taken as cold and damp.
 * @param {Hour} hour
 */
function stillAirDryingMm(hour) {
  const tempC = hour.tempC ?? ROAD.iceC;
  const dryness = Math.max(0, 100 - (hour.humidityPct ?? ROAD.frostHumidityPct)) / 50;
  const warmth = 2 ** ((tempC - 15) / ROAD.dryingDoublesPerC);
  return ROAD.dryingMmPerHour * dryness * warmth * (tempC <= 0 ? ROAD.frozenDryingShare : 1);
}

/**
 * Carries the film through one hour.
 * @param {WaterFilm} film
 * @param {Hour} hour
 * @param {number} soaking What the hour adds, in full films.
 * @returns {boolean} Whether water lies on the road during the hour.
 */
function weather(film, hour, soaking) {
  film.drain(hour.time - ROAD.memoryHours * HOUR, ROAD.filmMm);
  if (soaking > 0) {
    film.add(soaking * ROAD.filmMm, hour.time);
  }
  const drying = stillAirDryingMm(hour);
  film.evaporate(drying);
  const wet = film.mm > 0;
  // Wind counts from the next hour on, so that a stronger wind never improves its own hour.
  film.evaporate((drying * (hour.windKmh ?? 0)) / ROAD.dryingDoublesAtKmh);
  return wet;
}

/**
 * The likely road surface during each hour.
 * @param {Hour[]} hours In time order; there may be gaps, in which nothing falls or dries.
 * @returns {Road[]}
 */
export function roadStates(hours) {
  const film = new WaterFilm();
  // When something last fell, when that was more than a trace, and when the air last froze.
  let fellAt = -Infinity;
  let rainedAt = -Infinity;
  let frozeAt = -Infinity;
  let wasSnow = false;

  return hours.map(hour => {
    const { time, tempC, humidityPct, weatherCode } = hour;
    const precipMm = hour.precipMm ?? 0;
    const frozenFall = weatherCode !== null && isFrozen(weatherCode);
    const falling = frozenFall || precipMm > 0;
    if (falling) {
      fellAt = time;
      wasSnow = isSnow(weatherCode);
    }
    if (precipMm > LIMITS.rainMm.caution) {
      rainedAt = time;
    }
    if (tempC !== null && tempC <= 0) {
      frozeAt = time;
    }

    // Snow and glaze do not run off, so the least of them counts as a soaking.
    const soaking = Math.sqrt(Math.max(precipMm, frozenFall ? 1 : 0));
    const water = (soaking > 0 || film.mm > 0) && weather(film, hour, soaking);

    const humidity = humidityPct ?? 0;
    const cold = tempC !== null && tempC <= ROAD.iceC;
    const refrozen =
      cold &&
      humidity >= ROAD.refreezeHumidityPct &&
      time - Math.min(fellAt, frozeAt) <= ROAD.refreezeHours * HOUR;
    const recent = time - (cold ? fellAt : rainedAt) <= HOUR;
    const state = cold || frozenFall ? 'ice_risk' : 'wet';

    if (frozenFall || water || recent || refrozen) {
      if (falling) {
        return { state, cause: wasSnow ? 'snow' : 'rain', hoursAgo: null };
      }
      const hoursAgo = Math.round((time - fellAt) / HOUR);
      return { state, cause: wasSnow ? 'earlierSnow' : 'earlierRain', hoursAgo };
    }
    const damp = cold
      ? humidity >= ROAD.frostHumidityPct
      : tempC !== null && tempC < ROAD.dewBelowC && humidity >= ROAD.dewHumidityPct;
    return damp ? { state, cause: falling ? 'rain' : 'frost', hoursAgo: null } : DRY;
  });
}

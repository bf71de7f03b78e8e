/** @import { BikeType, Limit, Status } from '../types' */

/** Wind limits are multiplied by this. @type {Record<BikeType, number>} */
const BIKE_FACTOR = {
  scooter: 0.85,
  naked: 1,
  sport: 1,
  touring: 1.1,
  adventure: 0.95,
  cruiser: 1.05,
};

export const BIKE_TYPES = /** @type {BikeType[]} */ (Object.keys(BIKE_FACTOR));

/** @param {number} value @param {Limit} limit @returns {Status} */
export const reaching = (value, limit) =>
  value >= limit.risky ? 'RISKY' : value >= limit.caution ? 'CAUTION' : 'GO';

export const LIMITS = {
  gustKmh: { caution: 35, risky: 50 },
  windKmh: { caution: 25, risky: 35 },
  rainMm: { caution: 0.2, risky: 2.5 },
  rainChancePct: 60,
  visibilityM: { caution: 1000, risky: 200 },
  coldC: { caution: 5, risky: 0 },
  heatC: { caution: 34, risky: 40 },
  heatIndexC: { caution: 32.2, risky: 39.4 },
  floodMm: { caution: 64.5, risky: 115.6 },
  dryThunderChancePct: 20,
  windChillBelowC: 10,
};

/** @param {Limit} limit @param {number} factor @returns {Limit} */
const scaled = (limit, factor) => ({
  // Rounded, because 50 * 1.1 is a little over 55.
  caution: Math.round(limit.caution * factor * 100) / 100,
  risky: Math.round(limit.risky * factor * 100) / 100,
});

export const WIND_LIMITS = /** @type {Record<BikeType, { wind: Limit, gust: Limit }>} */ (
  Object.fromEntries(
    BIKE_TYPES.map(bike => [
      bike,
      {
        wind: scaled(LIMITS.windKmh, BIKE_FACTOR[bike]),
        gust: scaled(LIMITS.gustKmh, BIKE_FACTOR[bike]),
      },
    ]),
  )
);

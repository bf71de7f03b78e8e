/** @import { BikeType, Status, Units } from '../types' */
import { ROAD } from '../risk/road';
import { LIMITS, WIND_LIMITS } from '../risk/thresholds';
import { percent, rain, speed, temperature, visibility } from './units';

/** @typedef {{ name: string, levels: [Status, string][], basis: string }} Rule */

/** @param {(level: 'caution' | 'risky') => string} describe @returns {Rule['levels']} */
const both = describe => [
  ['CAUTION', describe('caution')],
  ['RISKY', describe('risky')],
];

/**
 * The rules in words, with every number read from the rules themselves.
 * @param {BikeType} bike
 * @param {Units} units
 * @returns {Rule[]}
 */
export function describeRules(bike, units) {
  const { wind, gust } = WIND_LIMITS[bike];
  const { rainMm, coldC, heatC, heatIndexC } = LIMITS;
  /** @param {number} celsius */
  const degrees = celsius => temperature(celsius, units, Number.isInteger(celsius) ? 0 : 1);
  return [
    {
      name: 'Wind',
      levels: both(
        at => `Gusts from ${speed(gust[at], units, 1)}, or wind from ${speed(wind[at], units, 1)}`,
      ),
      basis: `Set for your bike type (${bike}). Bridges, gaps and lorries can make it worse than forecast.`,
    },
    {
      name: 'Rain',
      levels: [
        [
          'CAUTION',
          `Over ${rain(rainMm.caution, units)}/h, or a chance of ${percent(LIMITS.rainChancePct)} or more`,
        ],
        ['RISKY', `From ${rain(rainMm.risky, units)}/h`],
      ],
      basis: 'An hourly total: a short shower can be heavier.',
    },
    {
      name: 'Road',
      levels: [
        ['CAUTION', 'Water likely on the road'],
        [
          'RISKY',
          `Snow or freezing rain; or, at ${degrees(ROAD.iceC)} or below, water or humidity from ${percent(ROAD.frostHumidityPct)}`,
        ],
      ],
      basis: `Rain from the last ${ROAD.memoryHours} hours dries with warmth, dry air and wind. Checked against road sensors in one country over one winter. It cannot know about shade, salt or lying snow.`,
    },
    {
      name: 'Visibility',
      levels: both(at => `Under ${visibility(LIMITS.visibilityM[at], units)}`),
      basis: 'Patches of fog are often missed.',
    },
    {
      name: 'Cold',
      levels: [
        ['CAUTION', `Under ${degrees(coldC.caution)}`],
        ['RISKY', `${degrees(coldC.risky)} or below`],
      ],
      basis: 'Air temperature. Tyres and hands lose grip, and the road can be colder than the air.',
    },
    {
      name: 'Heat',
      levels: [
        [
          'CAUTION',
          `Air from ${degrees(heatC.caution)}, or heat index from ${degrees(heatIndexC.caution)}`,
        ],
        [
          'RISKY',
          `Air from ${degrees(heatC.risky)}, or from ${degrees(heatC.caution)} with heat index from ${degrees(heatIndexC.risky)}`,
        ],
      ],
      basis:
        'US National Weather Service bands, for shade. Air warmer than skin no longer cools you.',
    },
    {
      name: 'Thunder',
      levels: [
        [
          'CAUTION',
          `Thunder with no rain, at a rain chance under ${percent(LIMITS.dryThunderChancePct)}`,
        ],
        ['RISKY', 'Any other thunder'],
      ],
      basis: 'Motorcycle Safety Foundation advice. Dry thunder forecasts are often false alarms.',
    },
    {
      name: 'Flooding',
      levels: both(at => `From ${rain(LIMITS.floodMm[at], units)} of rain in 24 hours`),
      basis: 'India Meteorological Department bands. Rivers and drains are not taken into account.',
    },
    {
      name: 'Missing data',
      levels: [['CAUTION', 'Wind, temperature or rain not reported']],
      basis: 'A missing gust and darkness are noted, and do not change the verdict.',
    },
  ];
}

/** @import { Assessment, BikeType, Hour, Reason } from '../types' */
import { DAY, HOUR } from '../time/durations';
import { reasonsFor } from './reasons';
import { roadStates } from './road';
import { concern, SEVERITY } from './status';

/** @param {Reason} a @param {Reason} b */
const worstFirst = (a, b) => SEVERITY[b.severity] - SEVERITY[a.severity];

/**
 * Rain in the 24 hours that end with each hour, summed in hundredths so that no error builds up.
 * @param {Hour[]} hours
 */
function dayRainTotals(hours) {
  let oldest = 0;
  let sum = 0;
  return hours.map(hour => {
    sum += Math.round((hour.precipMm ?? 0) * 100);
    while (hours[oldest].time <= hour.time - DAY) {
      sum -= Math.round((hours[oldest++].precipMm ?? 0) * 100);
    }
    return sum / 100;
  });
}

/**
 * The index of the hour under way at `time`, or -1.
 * @param {Hour[]} hours
 * @param {number} time
 */
function indexAt(hours, time) {
  // Exact when there are no gaps; gaps only move the answer earlier.
  let i = Math.min(hours.length - 1, Math.floor((time - hours[0].time) / HOUR));
  while (i >= 0 && hours[i].time > time) {
    i--;
  }
  return i >= 0 && time < hours[i].time + HOUR ? i : -1;
}

/**
 * The verdict for the hour under way at a given time, or null outside the forecast.
 * @typedef {(time: number) => Assessment | null} Judge
 */

/**
 * Judges a place's hours for one bike. Each hour is assessed once, when first asked for.
 * @param {Hour[]} hours In time order; there may be gaps.
 * @param {BikeType} bike
 * @returns {Judge}
 */
export function createJudge(hours, bike) {
  const roads = roadStates(hours);
  const dayRain = dayRainTotals(hours);
  /** @type {Assessment[]} */
  const assessed = new Array(hours.length);

  /** @param {number} i @returns {Assessment} */
  const assess = i => {
    const hour = hours[i];
    const reasons = reasonsFor(hour, roads[i], dayRain[i], bike).sort(worstFirst);
    const unknown = hour.windKmh === null && hour.tempC === null;
    const status = unknown ? null : (reasons[0]?.severity ?? 'GO');
    let badness = 100 * concern(status);
    for (let r = 0; r < reasons.length; r++) {
      badness += SEVERITY[reasons[r].severity];
    }
    return { hour, bike, status, reasons, road: roads[i].state, badness };
  };

  return time => {
    const i = hours.length ? indexAt(hours, time) : -1;
    return i < 0 ? null : (assessed[i] ??= assess(i));
  };
}

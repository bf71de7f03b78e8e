/** @import { Assessment, Road, Status } from '../../src/utils/types' */
/** @import { Row } from './readRows' */
import { createJudge } from '../../src/utils/risk/assess';
import { HOUR } from '../../src/utils/time/durations';
import { baseRoadStates } from './baseRule';
import { InputError } from './inputError';

/**
 * @typedef {object} Judged
 * @property {Row} row
 * @property {Road['state']} road The app's call.
 * @property {Status | null} status The app's verdict for a naked bike.
 * @property {Road['state']} baseRoad
 * @property {number} unbrokenHours How many hours precede the row without a gap.
 */

/** Each station's rows in time order. @param {Row[]} rows */
function byStation(rows) {
  /** @type {Map<string, Row[]>} */
  const stations = new Map();
  for (const row of rows) {
    const series = stations.get(row.station) ?? [];
    series.push(row);
    stations.set(row.station, series);
  }
  return [...stations.values()].map(series => series.sort((a, b) => a.hour.time - b.hour.time));
}

/**
 * Runs the app's rules and the base rule over each station's history.
 * @param {Row[]} rows In any order.
 * @returns {Judged[]} In the order of the file's lines.
 */
export function judgeRows(rows) {
  return byStation(rows)
    .flatMap(series => {
      const hours = series.map(row => row.hour);
      const judge = createJudge(hours, 'naked');
      const base = baseRoadStates(hours);
      let unbrokenHours = 0;
      return series.map((row, i) => {
        const step = i ? row.hour.time - hours[i - 1].time : Infinity;
        if (step < HOUR) {
          throw new InputError(
            `lines ${series[i - 1].line} and ${row.line}: station ${row.station} has two rows ` +
              `within one hour, at ${row.stamp}; expected one row per station and hour`,
          );
        }
        unbrokenHours = step === HOUR ? unbrokenHours + 1 : 0;
        const { road, status } = /** @type {Assessment} */ (judge(row.hour.time));
        return { row, road, status, baseRoad: base[i], unbrokenHours };
      });
    })
    .sort((a, b) => a.row.line - b.row.line);
}

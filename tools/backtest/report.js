/** @import { Judged } from './judgeRows' */
/** @import { Figure } from './score' */

/** @param {number} part @param {number} whole */
const percent = (part, whole) => (whole ? `${((100 * part) / whole).toFixed(1)}%` : 'n/a');

/** @param {Figure[]} figures */
export function figuresTable(figures) {
  return [
    ['Figure', 'Road model', 'Base rule', 'Hours'],
    ...figures.map(({ name, hours, modelWrong, baseWrong }) => [
      name,
      percent(modelWrong, hours),
      percent(baseWrong, hours),
      hours.toLocaleString('en-US'),
    ]),
  ]
    .map(([name, ...values]) => name.padEnd(13) + values.map(value => value.padStart(12)).join(''))
    .join('\n');
}

/** @param {string} text */
const csvCell = text => (/[",\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text);

/** @param {Judged[]} judged */
export function rowsCsv(judged) {
  const lines = judged.map(({ row, road, status }) =>
    [row.station, row.stamp, road, status ?? ''].map(csvCell).join(),
  );
  return ['station,time,road,status', ...lines].join('\n');
}

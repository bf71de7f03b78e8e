import { parseArgs } from 'node:util';
import moment from 'moment';
import { DAY } from '../../src/utils/time/durations';
import { InputError } from './inputError';

export const USAGE = `Usage: npm run backtest -- FILE [options]

Scores the road model against the road sensors in FILE (CSV, or gzipped CSV named *.gz).

  --rows             print station,time,road,status for each row instead
  --days odd|even    only odd or even days of the month (UTC)
  --from YYYY-MM-DD  only from this day
  --to YYYY-MM-DD    only up to and including this day
  --help             print this

Rows outside the chosen dates still serve as history.`;

/** @param {string} name @param {string} text */
function dayStart(name, text) {
  const day = moment.utc(text, 'YYYY-MM-DD', true);
  if (!day.isValid()) {
    throw new InputError(`--${name} is "${text}"; expected a date such as 2022-01-31`);
  }
  return day.valueOf();
}

/** @param {string[]} args */
function parse(args) {
  try {
    return parseArgs({
      args,
      allowPositionals: true,
      options: {
        rows: { type: 'boolean' },
        days: { type: 'string' },
        from: { type: 'string' },
        to: { type: 'string' },
        help: { type: 'boolean' },
      },
    });
  } catch (error) {
    throw new InputError(`${/** @type {Error} */ (error).message}\n\n${USAGE}`);
  }
}

/** @param {string[]} args */
export function readOptions(args) {
  const { values, positionals } = parse(args);
  const { rows, days, help } = values;
  if (!help && positionals.length !== 1) {
    throw new InputError(`expected one FILE\n\n${USAGE}`);
  }
  if (days !== undefined && days !== 'odd' && days !== 'even') {
    throw new InputError(`--days is "${days}"; expected odd or even`);
  }
  const start = values.from === undefined ? -Infinity : dayStart('from', values.from);
  const end = values.to === undefined ? Infinity : dayStart('to', values.to) + DAY;
  if (start >= end) {
    throw new InputError('--from is later than --to');
  }
  /** @param {number} time */
  const isChosen = time =>
    time >= start &&
    time < end &&
    (!days || days === (new Date(time).getUTCDate() % 2 ? 'odd' : 'even'));
  return { file: positionals[0], rows, help, isChosen };
}

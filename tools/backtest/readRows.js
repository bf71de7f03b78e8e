/** @import { Hour } from '../../src/utils/types' */
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import moment from 'moment';
import { InputError } from './inputError';

/**
 * @typedef {object} Row
 * @property {number} line
 * @property {string} station
 * @property {string} stamp The time as the file spells it.
 * @property {Hour} hour
 * @property {string | null} observed The road sensor's state, when it was asked for and is known.
 */

/** Wide enough for any weather; outside them lie wrong units and markers such as -999. */
const RANGES = {
  tempC: [-90, 60],
  humidityPct: [0, 100],
  precipMm: [0, 500],
  windKmh: [0, 500],
  gustKmh: [0, 500],
  visibilityM: [0, Infinity],
};
const STATES = ['dry', 'damp', 'wet', 'snow', 'slush', 'ice'];
const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** @param {string} file @returns {{ line: number, cells: string[] }[]} */
function readRecords(file) {
  /** @type {{ line: number, cells: string[] }[]} */
  const records = [];
  try {
    const bytes = readFileSync(file);
    parse(/\.gz$/i.test(file) ? gunzipSync(bytes) : bytes, {
      bom: true,
      delimiter: [',', ';', '\t'],
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      skip_records_with_empty_values: true,
      on_record: (cells, { lines }) => {
        records.push({ line: lines, cells });
        return null;
      },
    });
  } catch (error) {
    throw new InputError(`cannot read ${file} as CSV: ${/** @type {Error} */ (error).message}`);
  }
  return records;
}

/** @param {string[]} header @param {string[]} wanted @returns {Record<string, number>} */
function findColumns(header, wanted) {
  const names = header.map(name => name.trim().toLowerCase());
  const columns = Object.fromEntries(wanted.map(name => [name, names.indexOf(name.toLowerCase())]));
  const missing = wanted.filter(name => columns[name] < 0);
  if (missing.length) {
    const hint = missing.join() === 'state' ? ' (--rows does not need it)' : '';
    throw new InputError(
      `the first row must name the columns; missing: ${missing.join(', ')}${hint}`,
    );
  }
  const repeated = wanted.find(name => names.lastIndexOf(name.toLowerCase()) !== columns[name]);
  if (repeated) {
    throw new InputError(`the column ${repeated} appears twice`);
  }
  return columns;
}

/**
 * The rows of a CSV file, gzipped if its name ends in .gz, in the file's order.
 * @param {string} file
 * @param {{ withState: boolean }} options
 * @returns {Row[]}
 */
export function readRows(file, { withState }) {
  const [header, ...records] = readRecords(file);
  if (!header) {
    throw new InputError(`${file} is empty`);
  }
  const wanted = ['station', 'time', ...Object.keys(RANGES), ...(withState ? ['state'] : [])];
  const columns = findColumns(header.cells, wanted);
  if (!records.length) {
    throw new InputError(`${file} has a header but no rows`);
  }
  /** Stations share their stamps, and strict parsing is slow. @type {Map<string, number>} */
  const times = new Map();

  return records.map(({ line, cells }) => {
    if (cells.length !== header.cells.length) {
      throw new InputError(
        `line ${line}: ${cells.length} cells under ${header.cells.length} columns` +
          (cells.length > header.cells.length ? '; decimals need a point, not a comma' : ''),
      );
    }
    /** @param {string} name */
    const cell = name => cells[columns[name]].trim();
    /** @param {string} name @param {string} expected */
    const fault = (name, expected) =>
      new InputError(`line ${line}: ${name} is "${cell(name)}"; expected ${expected}`);
    /** @param {keyof typeof RANGES} name */
    const measure = name => {
      const text = cell(name);
      if (!text) {
        return null;
      }
      const [min, max] = RANGES[name];
      const value = Number(text);
      if (!DECIMAL.test(text) || value < min || value > max) {
        const range = max === Infinity ? `${min} up` : `${min} to ${max}`;
        throw fault(name, `a number from ${range} with a decimal point, or an empty cell`);
      }
      return value;
    };

    const station = cell('station');
    if (!station) {
      throw fault('station', 'a name or number');
    }
    const stamp = cell('time');
    const time = times.get(stamp) ?? moment.utc(stamp, moment.ISO_8601, true).valueOf();
    if (Number.isNaN(time) || !/[T ]\d/.test(stamp)) {
      throw fault('time', 'an ISO 8601 date and time such as 2022-01-31T07:00Z');
    }
    times.set(stamp, time);
    const observed = (withState && cell('state').toLowerCase()) || null;
    if (observed && !STATES.includes(observed)) {
      throw fault('state', `${STATES.join(', ')} or an empty cell`);
    }

    const hour = {
      time,
      tempC: measure('tempC'),
      humidityPct: measure('humidityPct'),
      precipMm: measure('precipMm'),
      precipProbPct: null,
      windKmh: measure('windKmh'),
      gustKmh: measure('gustKmh'),
      windFromDeg: null,
      visibilityM: measure('visibilityM'),
      weatherCode: null,
      isDay: null,
    };
    return { line, station, stamp, hour, observed };
  });
}

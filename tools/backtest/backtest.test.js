import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { backtest } from './backtest';
import { InputError } from './inputError';

const folder = mkdtempSync(join(tmpdir(), 'backtest-'));
afterAll(() => rmSync(folder, { recursive: true }));

function run(content, args = [], name = 'roads.csv') {
  writeFileSync(join(folder, name), content);
  return backtest([name, ...args], folder);
}

const INPUTS = 'station,time,tempC,humidityPct,precipMm,windKmh,gustKmh,visibilityM';
const stamp = hour => `${new Date(Date.UTC(2022, 0, 1, hour)).toISOString().slice(0, 16)}Z`;
const row = (hour, tempC, humidityPct, precipMm, state, station = 'A') =>
  [station, stamp(hour), tempC, humidityPct, precipMm, 5, 10, 2000, state].join();
const csv = rows => [`${INPUTS},state`, ...rows].join('\n');
const figures = table =>
  table
    .split('\n')
    .slice(1)
    .map(line => line.split(/ {2,}/));

/** Twelve hours of warm-up from 09:00, so that the scored hours straddle midnight. */
const ROWS = [
  ...Array.from({ length: 12 }, (_, i) => row(9 + i, 10, 60, 0, 'wet')),
  row(21, 10, 60, 0, 'dry'),
  row(22, 10, 95, 4, 'wet'),
  row(23, 10, 95, 0, 'damp'),
  row(24, 10, 95, 0, 'wet'), // Only the model remembers the rain.
  row(25, 10, 95, 0, 'dry'),
  row(26, 2, 85, 0, 'ice'),
  row(27, 8, 85, 0, 'slush'),
  row(28, 8, 85, 0, ''),
  row(30, 8, 85, 0, 'snow'), // After a gap.
];
const FIGURES = [
  ['Frozen missed', '50.0%', '100.0%', '2'],
  ['Wet missed', '0.0%', '50.0%', '2'],
  ['Dry flagged', '50.0%', '0.0%', '2'],
];

describe('figures', () => {
  test.each([
    ['plain', csv(ROWS), 'roads.csv'],
    ['gzipped', gzipSync(csv(ROWS)), 'roads.csv.gz'],
    ['unsorted', csv([...ROWS].reverse()), 'roads.csv'],
    [
      'spreadsheet',
      `\ufeff${csv(ROWS).toUpperCase().replaceAll(',', ';').replaceAll('\n', '\r\n')}\r\n;;\r\n`,
      'roads.csv',
    ],
  ])('of a %s file', (_, content, name) => {
    expect(figures(run(content, [], name))).toEqual(FIGURES);
  });

  test.each([[['--days', 'even']], [['--from', '2022-01-02']]])(
    'with %j keep earlier rows as history',
    args => {
      expect(figures(run(csv(ROWS), args))).toEqual([
        FIGURES[0],
        ['Wet missed', '0.0%', '100.0%', '1'],
        ['Dry flagged', '100.0%', '0.0%', '1'],
      ]);
    },
  );

  test.each([[['--days', 'odd']], [['--to', '2022-01-01']]])('with %j stop at midnight', args => {
    expect(figures(run(csv(ROWS), args))).toEqual([
      ['Frozen missed', 'n/a', 'n/a', '0'],
      ['Wet missed', '0.0%', '0.0%', '1'],
      ['Dry flagged', '0.0%', '0.0%', '1'],
    ]);
  });
});

test('--rows keeps the order, separates stations and needs no sensor columns', () => {
  const file = [
    INPUTS,
    'A,2022-01-01T01:00Z,15,50,0,5,10,2000',
    '"B, north",2022-01-01T01:00Z,15,50,0,5,,',
    'A,2022-01-01T02:00+02:00,15,50,3,5,10,2000',
    'C,2022-01-01 01:00,,95,0,,,',
    'D,2022-01-01T01:00Z,2,95,0,5,10,2000',
  ];
  expect(run(file.join('\n'), ['--rows']).split('\n')).toEqual([
    'station,time,road,status',
    'A,2022-01-01T01:00Z,wet,CAUTION',
    '"B, north",2022-01-01T01:00Z,dry,GO',
    'A,2022-01-01T02:00+02:00,wet,RISKY',
    'C,2022-01-01 01:00,dry,',
    'D,2022-01-01T01:00Z,ice_risk,RISKY',
  ]);
});

describe('a fault is named', () => {
  const good = row(0, 10, 60, 0, 'dry');
  test.each([
    ['', [], 'is empty'],
    [csv([]), [], 'a header but no rows'],
    [`${INPUTS}\n`, [], 'missing: state (--rows does not need it)'],
    [csv([good]).replace('tempC', 'tempF'), [], 'missing: tempC'],
    [`${INPUTS},tempC`, ['--rows'], 'tempC appears twice'],
    [csv([good, row(1, 'warm', 60, 0, 'dry')]), [], 'line 3: tempC is "warm"'],
    [csv([row(0, -999, 60, 0, 'dry')]), [], 'tempC is "-999"; expected a number from -90 to 60'],
    [csv([row(0, '1,5', 60, 0, 'dry')]), [], 'line 2: 10 cells under 9 columns'],
    [csv([row(0, 10, 60, 0, 'moist')]), [], 'line 2: state is "moist"'],
    [csv([row(0, 10, 60, 0, 'dry', '')]), [], 'line 2: station is ""'],
    [csv([good.replace(stamp(0), '01/02/2022 07:00')]), [], 'time is "01/02/2022 07:00"'],
    [csv([good.replace(stamp(0), '2022-02-30T07:00Z')]), [], 'time is "2022-02-30T07:00Z"'],
    [csv([good, good]), [], 'lines 2 and 3: station A has two rows within one hour'],
    [csv([`"${good}`]), [], 'Quote Not Closed'],
    [csv([good]), [], 'nothing to score'],
    [csv(ROWS), ['--from', '2023-01-01'], 'no row falls on the chosen dates'],
    [csv(ROWS), ['--from', 'May'], '--from is "May"'],
    [csv(ROWS), ['--days', 'all'], '--days is "all"'],
    [csv(ROWS), ['--row'], "Unknown option '--row'"],
  ])('%#', (content, args, message) => {
    expect(() => run(content, args)).toThrow(InputError);
    expect(() => run(content, args)).toThrow(message);
  });

  test('in a cut-off archive', () => {
    expect(() => run(gzipSync(csv(ROWS)).subarray(0, 60), [], 'cut.csv.gz')).toThrow(
      'unexpected end of file',
    );
  });
});

test('the command finds FILE in the caller’s folder, and fails with a message', () => {
  writeFileSync(join(folder, 'here.csv'), csv(ROWS));
  const command = file =>
    spawnSync(process.execPath, [require.resolve('tsx/cli'), join(__dirname, 'main.js'), file], {
      env: { ...process.env, INIT_CWD: folder },
      encoding: 'utf8',
    });
  const found = command('here.csv');
  expect([found.status, figures(found.stdout.trim())]).toEqual([0, FIGURES]);
  const absent = command('absent.csv');
  expect([absent.status, absent.stdout]).toEqual([1, '']);
  expect(absent.stderr).toMatch(/^backtest: cannot read .*absent\.csv.*no such file/);
});

import fc from 'fast-check';
import * as v from 'valibot';
import { T0 } from '../../../test/hours';
import { forecast } from '../../../tools/standin/openMeteo.js';
import { conditions } from '../../utils/format/conditions';
import { outlook } from '../../utils/forecast/outlook';
import { timeline } from '../../utils/forecast/timeline';
import { headline } from '../../utils/format/reasons';
import { clockTime } from '../../utils/format/time';
import { createJudge } from '../../utils/risk/assess';
import { HOUR } from '../../utils/time/durations';
import { ReplySchema, toForecast, VARIABLES } from './reply';

const parse = body => toForecast(v.parse(ReplySchema, body), T0);
const stamps = (...hours) => hours.map(h => (T0 + h * HOUR) / 1000);

test('rain, its probability and gusts come from the next stamp, or the last one', () => {
  const hourly = {
    time: stamps(0, 1, 2),
    temperature_2m: [10, 11, 12],
    precipitation: [1, 4, 0],
    precipitation_probability: [10, 90, 20],
    wind_gusts_10m: [5, 60, null],
  };
  const rows = parse({ hourly }).hours.map(h => [
    (h.time - T0) / HOUR,
    h.tempC,
    h.precipMm,
    h.precipProbPct,
    h.gustKmh,
  ]);
  expect(rows).toEqual([
    [-1, null, 1, 10, 5],
    [0, 10, 4, 90, 60],
    [1, 11, 0, 20, null],
    [2, 12, 0, 20, null],
  ]);
});

test('before a gap, rain is unknown', () => {
  const { hours } = parse({ hourly: { time: stamps(0, 3), precipitation: [0, 2] } });
  expect(hours.map(h => [(h.time - T0) / HOUR, h.precipMm])).toEqual([
    [-1, 0],
    [0, null],
    [2, 2],
    [3, 2],
  ]);
});

test.each([
  [3, 95, 95],
  [95, 61, 95],
  [66, 80, 66],
  [95, 73, 73],
  [null, 61, 61],
])('of codes %s and %s the hour gets %s', (start, end, worse) => {
  expect(
    parse({ hourly: { time: stamps(0, 1), weather_code: [start, end] } }).hours[1].weatherCode,
  ).toBe(worse);
});

test("ISO stamps are the place's wall clock, and absent variables are missing", () => {
  const { hours } = parse({
    utc_offset_seconds: 7200,
    hourly: { time: ['2026-06-10T09:00'], temperature_2m: [-0] },
  });
  expect(hours[1]).toMatchObject({ time: T0, visibilityM: null, gustKmh: null, isDay: null });
});

test('a slight overshoot in fog is read as the worst case, and does not spoil the reply', () => {
  const hourly = { time: stamps(0), relative_humidity_2m: [103], visibility: [-240] };
  expect(parse({ hourly }).hours[1]).toMatchObject({ humidityPct: 100, visibilityM: 0 });
});

test.each([
  [
    'imperial units',
    { hourly_units: { temperature_2m: '°F' }, hourly: { time: stamps(0), temperature_2m: [33] } },
  ],
  ['uneven columns', { hourly: { time: stamps(0, 1), temperature_2m: [10] } }],
  ['stamps out of order', { hourly: { time: stamps(1, 0), temperature_2m: [10, 10] } }],
  ['a negative gust', { hourly: { time: stamps(0), wind_gusts_10m: [-5] } }],
  ['a number as text', { hourly: { time: stamps(0), wind_gusts_10m: ['80'] } }],
  ['no values', { hourly: { time: stamps(0) } }],
  ['an error body', { error: true, reason: 'No' }],
])('%s spoil the reply', (_, body) => {
  expect(v.safeParse(ReplySchema, body).success).toBe(false);
});

test('10,000 mutated replies: no crash, and no GO from missing or impossible values', () => {
  const query = {
    latitude: 45.5,
    longitude: 9.2,
    hourly: VARIABLES,
    past_hours: 2,
    forecast_hours: 4,
    timeformat: 'unixtime',
    timezone: 'auto',
  };
  const whole = JSON.stringify(
    forecast(new URLSearchParams(query), { now: () => T0, weather: () => ({}) }).body,
  );
  const junk = fc.constantFrom(
    null,
    null,
    null,
    undefined,
    '15',
    '',
    true,
    [],
    {},
    [1],
    -1,
    -9999,
    9999,
    1e21,
    0.5,
    0,
    101,
  );
  const column = fc.constantFrom('time', ...VARIABLES);
  const mutation = fc.oneof(
    {
      weight: 5,
      arbitrary: fc.tuple(column, fc.nat(5), junk).map(
        ([name, i, value]) =>
          ({ hourly }) =>
            hourly?.[name]?.splice?.(i, 1, value),
      ),
    },
    fc.tuple(column, fc.nat(5)).map(
      ([name, i]) =>
        ({ hourly }) =>
          hourly?.[name]?.splice?.(i, 1),
    ),
    fc.tuple(column, junk).map(
      ([name, value]) =>
        ({ hourly }) =>
          hourly?.[name]?.fill?.(value),
    ),
    fc.tuple(column, junk).map(
      ([name, value]) =>
        body =>
          (body.hourly = { ...body.hourly, [name]: structuredClone(value) }),
    ),
    fc.tuple(fc.constantFrom(...Object.keys(JSON.parse(whole))), junk).map(
      ([name, value]) =>
        body =>
          (body[name] = value),
    ),
  );
  const within = (value, min, max) => typeof value === 'number' && value >= min && value <= max;
  const units = { speedUnit: 'mph', tempUnit: 'F' };
  const counts = { refused: 0, go: 0, other: 0 };

  const samples = fc.sample(
    fc.tuple(fc.array(mutation, { minLength: 1, maxLength: 3 }), fc.nat(whole.length * 10)),
    { seed: 7, numRuns: 10_000, unbiased: true },
  );
  for (const [mutations, cutAt] of samples) {
    const mutated = JSON.parse(whole);
    mutations.forEach(mutate => mutate(mutated));
    const text = JSON.stringify(mutated);
    // What is not JSON arrives as a string.
    const body = cutAt < text.length ? text.slice(0, cutAt) : JSON.parse(text);
    const result = v.safeParse(ReplySchema, body);
    if (!result.success) {
      counts.refused++;
      continue;
    }
    const parsed = toForecast(result.output, T0);
    const judge = createJudge(parsed.hours, 'naked');
    outlook(timeline(parsed, judge, T0));
    const now = judge(T0);
    const words = now && [
      headline(now, units),
      ...Object.values(conditions(now, units)),
      clockTime(T0, { zone: parsed.zone, hour12: false }),
    ];
    expect(String(words)).not.toMatch(/NaN|undefined|Invalid/);
    counts[now?.status === 'GO' ? 'go' : 'other']++;
    if (now?.status === 'GO') {
      const { hourly } = body;
      const sound =
        within(hourly.temperature_2m[2], 5, 34) &&
        within(hourly.wind_speed_10m[2], 0, 25) &&
        within(hourly.precipitation[3], 0, 0.2) &&
        within(hourly.wind_gusts_10m?.[3] ?? 0, 0, 35) &&
        within(hourly.relative_humidity_2m?.[2] ?? 0, 0, 110) &&
        within(hourly.visibility?.[2] ?? 1000, 1000, 1e6);
      expect(sound || text).toBe(true);
    }
  }
  expect(Math.min(...Object.values(counts))).toBeGreaterThan(100);
});

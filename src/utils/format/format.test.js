import { HOUR, MINUTE } from '../time/durations';
import { describeRules } from './rules';
import { age, clockTime, dayTime, foreignOffset, timeSpan } from './time';
import { distance, height, rain, speed, temperature, visibility } from './units';

const METRIC = { speedUnit: 'kmh', tempUnit: 'C' };
const BRITISH = { speedUnit: 'mph', tempUnit: 'C' };
const AMERICAN = { speedUnit: 'mph', tempUnit: 'F' };

test.each([
  [METRIC, ['40 km/h', '0°C', '100 km', '2757 m', '150 m', '2.4 km', '0.1 mm']],
  [BRITISH, ['25 mph', '0°C', '62 mi', '9045 ft', '164 yd', '1.5 mi', '0.1 mm']],
  [AMERICAN, ['25 mph', '31°F', '62 mi', '9045 ft', '164 yd', '1.5 mi', '0.004 in']],
])('values in %j', (u, expected) => {
  expect([
    speed(40, u),
    temperature(-0.4, u),
    distance(100, u),
    height(2757, u),
    visibility(150, u),
    visibility(2400, u),
    rain(0.1, u),
  ]).toEqual(expected);
});

const noon = Date.parse('2026-07-01T12:00Z');
const london = { name: 'Europe/London', offsetS: 3600 };
const clock = { zone: london, now: noon, hour12: false };

test("a zone that the device does not know uses the reply's offset", () => {
  const zone = { name: 'Asia/Nowhere', offsetS: 19800 };
  expect(clockTime(noon, { ...clock, zone, hour12: true })).toBe('5:30 PM');
  expect(foreignOffset(zone, london, noon)).toBe('UTC+5:30');
  expect(foreignOffset({ name: 'Europe/Lisbon', offsetS: 0 }, london, noon)).toBeNull();
});

test('a zone is read correctly on a phone that forces 24-hour times', () => {
  const { DateTimeFormat } = Intl;
  const forced = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { ...options, hour12: false }),
    );
  const times = ['America/Denver', 'Africa/Accra'].map(name =>
    clockTime(noon, { ...clock, zone: { name, offsetS: 3600 } }),
  );
  forced.mockRestore();
  expect(times).toEqual(['06:00', '12:00']);
});

test('days are named from the local calendar', () => {
  expect([10, 11, 35].map(h => dayTime(noon + h * HOUR, clock))).toEqual([
    '23:00',
    'tomorrow 00:00',
    'Friday 00:00',
  ]);
  expect(timeSpan(noon + 3 * HOUR, noon + 11 * HOUR, clock)).toBe('16:00–00:00');
});

test('ages', () => {
  expect([0, 42 * MINUTE, 3 * HOUR + MINUTE, 50 * HOUR].map(age)).toEqual([
    'just now',
    '42 min ago',
    '3 h 1 min ago',
    '2 days ago',
  ]);
});

test('the rules are described for the bike and the units', () => {
  expect(describeRules('touring', METRIC)[0].levels[0]).toEqual([
    'CAUTION',
    'Gusts from 38.5 km/h, or wind from 27.5 km/h',
  ]);
  expect(JSON.stringify(describeRules('naked', AMERICAN))).not.toMatch(
    /°C|km|\bmm\b|NaN|undefined/,
  );
});

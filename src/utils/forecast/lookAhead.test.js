import { hoursFrom, repeat, T0 } from '../../../test/hours';
import { outlookText } from '../format/outlook';
import { createJudge } from '../risk/assess';
import { HOUR, MINUTE } from '../time/durations';
import { isStale } from './freshness';
import { outlook } from './outlook';
import { rideHome } from './rideHome';
import { timeline } from './timeline';

const KINDS = {
  g: {},
  c: { gustKmh: 40 },
  C: { gustKmh: 40, windKmh: 30 },
  r: { gustKmh: 60 },
  '?': { tempC: null, windKmh: null },
};
const judgeOf = (pattern, start = T0) =>
  createJudge(
    hoursFrom(
      start,
      [...pattern].map(kind => KINDS[kind]),
    ),
    'naked',
  );

test.each([
  ['gggc', 'Good until 10:00'],
  ['gcggg', 'Good until 08:00'],
  ['gg?gg', 'Good until 09:00, then no data'],
  ['g'.repeat(60), 'Good for the next 48 hours'],
  ['rgcgggr', 'Next GO: 10:00–13:00'],
  ['?ggr', 'Next GO: 08:00–10:00'],
  ['rgrCCrcccr', 'No good window ahead. Least bad: 13:00–16:00 (CAUTION)'],
  ['r'.repeat(60), 'No better in the next 48 hours'],
  ['r?g?', 'No data for the coming hours'],
])('%s from 07:00 reads "%s"', (pattern, text) => {
  const now = T0 + 20 * MINUTE;
  const slots = timeline({ hours: [{ time: T0 - 5 * HOUR }] }, judgeOf(pattern), now);
  expect(
    outlookText(outlook(slots), { zone: { name: 'UTC', offsetS: 0 }, now, hour12: false }),
  ).toBe(text);
});

describe('the ride home', () => {
  const london = { name: 'Europe/London', offsetS: 0 };
  const at = (hour, now, pattern = 'g'.repeat(40)) => {
    const judge = judgeOf(pattern, Date.parse(now.replace(/:\d\dZ/, ':00Z')));
    return new Date(rideHome(judge, london, hour, Date.parse(now)).time).toISOString();
  };

  test("is today's until that hour ends", () => {
    expect(at(18, '2026-01-05T18:59Z')).toBe('2026-01-05T18:00:00.000Z');
    expect(at(18, '2026-01-05T19:00Z')).toBe('2026-01-06T18:00:00.000Z');
  });

  test('moves on when its hour is skipped, and takes the worse when it is repeated', () => {
    expect(at(1, '2026-03-28T22:00Z')).toBe('2026-03-29T01:00:00.000Z');
    expect(at(1, '2026-10-24T23:00Z', 'gggg')).toBe('2026-10-25T00:00:00.000Z');
    expect(at(1, '2026-10-24T23:00Z', 'ggrg')).toBe('2026-10-25T01:00:00.000Z');
  });

  test('has no verdict beyond the forecast', () => {
    expect(
      rideHome(createJudge(hoursFrom(T0, repeat(2)), 'naked'), london, 18, T0).assessment,
    ).toBeNull();
  });
});

test('a forecast is stale after three hours, or when the clock was set back', () => {
  expect([0, 3 * HOUR, 3 * HOUR + MINUTE, -HOUR].map(later => isStale(T0, T0 + later))).toEqual([
    false,
    false,
    true,
    true,
  ]);
});

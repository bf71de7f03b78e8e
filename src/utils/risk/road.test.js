import fc from 'fast-check';
import { hoursUntilT0, MILD, repeat, T0 } from '../../../test/hours';
import { baseRoadStates } from '../../../tools/backtest/baseRule';
import { HOUR } from '../time/durations';
import { createJudge } from './assess';
import { roadStates } from './road';
import { isFrozen } from './weatherCodes';

const road = (state, cause = null, hoursAgo = null) => ({ state, cause, hoursAgo });
const DRY = road('dry');
const last = changes => roadStates(hoursUntilT0(changes)).at(-1);
const verdict = changes => createJudge(hoursUntilT0(changes), 'naked')(T0);
/** One hour of `fall`, then `count` hours without, all in the same air. */
const after = (fall, count, air) => last([{ ...air, ...fall }, ...repeat(count, air)]);

describe('with no precipitation', () => {
  test.each([
    [15, 100, DRY],
    [2, 60, DRY],
    [-10, 89, DRY],
    [3, 90, road('ice_risk', 'frost')],
    [3.1, 94, DRY],
    [4, 95, road('wet', 'frost')],
    [5, 100, DRY],
    [null, 100, DRY],
    [2, null, DRY],
  ])('%s °C at %s per cent', (tempC, humidityPct, expected) => {
    expect(last(repeat(25, { tempC, humidityPct }))).toEqual(expected);
  });
});

describe('rain', () => {
  test.each([0.1, 0.2])('%s mm in mild air evaporates as it falls', precipMm => {
    expect(roadStates(hoursUntilT0([{ precipMm, windKmh: 0 }, {}]))).toEqual([DRY, DRY]);
  });

  test('steady drizzle in damp air wets the road', () => {
    const drizzle = repeat(6, { precipMm: 0.2, tempC: 12, humidityPct: 98 });
    expect(last(drizzle)).toEqual(road('wet', 'rain'));
    expect(verdict(drizzle).status).toBe('CAUTION');
  });

  test('a downpour lingers in cool, humid, calm air', () => {
    const air = { tempC: 10, humidityPct: 90, windKmh: 3 };
    expect(after({ precipMm: 15 }, 3, air)).toEqual(road('wet', 'earlierRain', 3));
    expect(after({ precipMm: 15 }, 7, air)).toEqual(DRY);
  });

  test('a shower is gone in two hours on a warm, breezy day', () => {
    const air = { tempC: 22, humidityPct: 55, windKmh: 20 };
    expect(after({ precipMm: 2 }, 1, air)).toEqual(road('wet', 'earlierRain', 1));
    expect(after({ precipMm: 2 }, 2, air)).toEqual(DRY);
  });

  test('wind dries the road sooner', () => {
    const air = { tempC: 10, humidityPct: 90 };
    expect(after({ precipMm: 2 }, 5, { ...air, windKmh: 0 }).state).toBe('wet');
    expect(after({ precipMm: 2 }, 5, { ...air, windKmh: 30 }).state).toBe('dry');
  });

  test('saturated air keeps the road wet until the rain is a day old', () => {
    const fog = { tempC: 10, humidityPct: 100 };
    expect(after({ precipMm: 5 }, 24, fog)).toEqual(road('wet', 'earlierRain', 24));
    expect(after({ precipMm: 5 }, 25, fog)).toEqual(DRY);
  });
});

describe('ice', () => {
  test.each([
    [2, 85],
    [0.3, 50],
  ])('%s mm that froze overnight is still ice at 2 °C', (precipMm, nightHumidityPct) => {
    const night = [
      { precipMm, tempC: 4, humidityPct: 95 },
      ...[4, 3, 2, 1, -1, 0.5].map(tempC => ({ tempC, humidityPct: nightHumidityPct })),
      { tempC: 2, humidityPct: 85 },
    ];
    expect(last(night)).toEqual(road('ice_risk', 'earlierRain', 7));
    expect(verdict(night).status).toBe('RISKY');
  });

  test('frozen water outlasts liquid water', () => {
    expect(after({ precipMm: 1 }, 12, { tempC: -1, humidityPct: 75 }).state).toBe('ice_risk');
    expect(after({ precipMm: 1 }, 12, { tempC: 1, humidityPct: 75 }).state).toBe('dry');
  });

  test.each([
    [73, 'snow'],
    [85, 'snow'],
    [56, 'rain'],
    [67, 'rain'],
  ])('code %s is ice from %s at any temperature', (weatherCode, cause) => {
    expect(last([{ weatherCode, tempC: 3.5, precipMm: 1 }])).toEqual(road('ice_risk', cause));
    expect(last([{ weatherCode, tempC: null, precipMm: null }])).toEqual(road('ice_risk', cause));
  });

  test('snow stays as ice in the cold and as water in a thaw', () => {
    const snow = { weatherCode: 71, precipMm: 0 };
    expect(after(snow, 4, { tempC: 1, humidityPct: 85 })).toEqual(
      road('ice_risk', 'earlierSnow', 4),
    );
    expect(after(snow, 2, { tempC: 6, humidityPct: 85 })).toEqual(road('wet', 'earlierSnow', 2));
  });
});

describe('broken history', () => {
  test('no hours give no roads', () => {
    expect(roadStates([])).toEqual([]);
  });

  test('an unknown temperature leaves rain wet, not frozen', () => {
    expect(after({ precipMm: 3 }, 3, { tempC: null, humidityPct: 90 })).toEqual(
      road('wet', 'earlierRain', 3),
    );
  });

  test('an unknown humidity dries the road slowly', () => {
    expect(after({ precipMm: 3 }, 3, { humidityPct: null }).state).toBe('wet');
    expect(after({ precipMm: 3 }, 5, { humidityPct: null }).state).toBe('dry');
  });

  test('a gap counts towards the age of the rain, and dries nothing', () => {
    const hours = hoursUntilT0([{ precipMm: 10 }, ...repeat(6, { humidityPct: 80 })]);
    expect(roadStates([hours[0], hours[6]])[1]).toEqual(road('wet', 'earlierRain', 6));
  });
});

describe('in any weather', () => {
  const RANK = { dry: 0, wet: 1, ice_risk: 2 };
  const orNull = arbitrary => fc.option(arbitrary, { freq: 12 });
  const tenths = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map(n => n / 10);
  const rarely = (usual, other) => fc.oneof({ arbitrary: fc.constant(usual), weight: 7 }, other);
  const weather = fc.record({
    step: rarely(1, fc.integer({ min: 1, max: 12 })),
    tempC: orNull(fc.oneof(tenths(-4, 8), tenths(-20, 35))),
    humidityPct: orNull(fc.oneof(tenths(95, 100), tenths(75, 100), tenths(10, 100))),
    precipMm: orNull(rarely(0, fc.oneof(tenths(0, 0.4), tenths(0, 20)))),
    windKmh: orNull(tenths(0, 60)),
    weatherCode: orNull(rarely(3, fc.constantFrom(0, 3, 45, 51, 56, 61, 73, 95))),
  });
  // Whole days of saturated air are what keeps old water on the road.
  const histories = fc
    .tuple(fc.array(weather, { minLength: 1, maxLength: 50, size: 'max' }), fc.boolean())
    .map(([list, foggy]) => {
      let time = T0;
      return list.map(({ step, ...values }) => {
        time += step * HOUR;
        return { ...MILD, ...values, time, ...(foggy && { humidityPct: 99.5 }) };
      });
    });
  const always = check =>
    fc.assert(
      fc.property(histories, fc.nat(), tenths(0.1, 30), (hours, n, extra) => {
        check(hours, n % hours.length, extra);
      }),
      { seed: 20211001, numRuns: 400 },
    );
  const states = hours => roadStates(hours).map(({ state }) => state);
  const raised = (hours, i, field, extra) =>
    hours.map((hour, j) => (j === i ? { ...hour, [field]: hour[field] + extra } : hour));
  const milderAt = (these, those) => these.findIndex((state, i) => RANK[state] < RANK[those[i]]);

  test('the model is never milder than the base rule', () => {
    always(hours => expect(milderAt(states(hours), baseRoadStates(hours))).toBe(-1));
  });

  test('more rain never improves any hour', () => {
    always((hours, i, extra) =>
      expect(milderAt(states(raised(hours, i, 'precipMm', extra)), states(hours))).toBe(-1),
    );
  });

  test('wind does not change its own hour', () => {
    always((hours, i, extra) =>
      expect(states(raised(hours, i, 'windKmh', extra))[i]).toBe(states(hours)[i]),
    );
  });

  test('a day of history gives the same road as all of it', () => {
    always(hours => {
      const day = hours.filter(hour => hour.time >= hours.at(-1).time - 24 * HOUR);
      expect(roadStates(day).at(-1)).toEqual(roadStates(hours).at(-1));
    });
  });

  test('the cause names what last fell, and when', () => {
    always((hours, i) => {
      const { state, cause, hoursAgo } = roadStates(hours)[i];
      const fell = hours
        .slice(0, i + 1)
        .findLast(hour => hour.precipMm > 0 || isFrozen(hour.weatherCode));
      const age = fell ? (hours[i].time - fell.time) / HOUR : Infinity;
      const snowed = fell?.weatherCode === 73;
      if (state === 'dry') {
        expect([cause, hoursAgo]).toEqual([null, null]);
      } else if (age === 0) {
        expect([cause, hoursAgo]).toEqual([snowed ? 'snow' : 'rain', null]);
      } else if (cause === 'frost') {
        expect(hours[i].humidityPct).toBeGreaterThanOrEqual(90);
      } else {
        expect([cause, hoursAgo]).toEqual([snowed ? 'earlierSnow' : 'earlierRain', age]);
      }
    });
  });
});

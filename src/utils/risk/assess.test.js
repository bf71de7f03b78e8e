import fc from 'fast-check';
import { bike, check, history, tenths } from '../../../test/arbitraries';
import { hoursUntilT0, repeat, T0 } from '../../../test/hours';
import { furtherReasons, headline, reasonText } from '../format/reasons';
import { HOUR } from '../time/durations';
import { createJudge } from './assess';
import { heatIndexC } from './heatIndex';
import { SEVERITY } from './status';
import { windChillC } from './windChill';

const METRIC = { speedUnit: 'kmh', tempUnit: 'C' };
const after = (changes, type = 'naked') => createJudge(hoursUntilT0(changes), type)(T0);
const said = ({ status, reasons }) => [
  status,
  ...reasons.map(reason => reasonText(reason, METRIC)),
];

test.each([
  [{}, ['GO']],
  [{ gustKmh: 34.9, windKmh: 24.9 }, ['GO']],
  [{ gustKmh: 49.6, windKmh: 26.4 }, ['CAUTION', 'Gusts 49.6 km/h', 'Wind 26 km/h']],
  [{ gustKmh: 35 }, ['CAUTION', 'Gusts 35 km/h']],
  [{ gustKmh: 40, windKmh: 35 }, ['RISKY', 'Wind 35 km/h', 'Gusts 40 km/h']],
  [{ precipMm: 0.2, precipProbPct: 59 }, ['GO']],
  [{ precipMm: 0.3 }, ['CAUTION', 'Rain 0.3 mm/h', 'Wet road']],
  [{ precipMm: 2.5 }, ['RISKY', 'Rain 2.5 mm/h', 'Wet road']],
  [{ precipProbPct: 60 }, ['CAUTION', '60% chance of rain']],
  [{ visibilityM: 1000 }, ['GO']],
  [{ visibilityM: 200 }, ['CAUTION', 'Visibility 200 m']],
  [{ visibilityM: 199 }, ['RISKY', 'Visibility 199 m']],
  [{ tempC: 5 }, ['GO']],
  [{ tempC: 4 }, ['CAUTION', 'Cold: 4°C']],
  [{ tempC: -0.2 }, ['RISKY', 'Freezing: 0°C']],
  [{ tempC: 2, humidityPct: 95 }, ['RISKY', 'Ice risk: damp air near freezing', 'Cold: 2°C']],
  [{ gustKmh: null, precipProbPct: null, visibilityM: null }, ['GO', 'Gust not reported']],
  [{ windKmh: null }, ['CAUTION', 'Wind not reported']],
  [{ tempC: null, humidityPct: 99 }, ['CAUTION', 'Temperature not reported']],
  [{ precipMm: null }, ['CAUTION', 'Rain not reported']],
  [{ isDay: false }, ['GO', 'Dark outside']],
  [{ tempC: 46, humidityPct: 10 }, ['RISKY', 'Heat: 46°C']],
  [{ tempC: 34, humidityPct: null }, ['CAUTION', 'Heat: 34°C']],
  [{ tempC: 30, humidityPct: 40 }, ['GO']],
  [{ tempC: 33, humidityPct: 80 }, ['CAUTION', 'Humid heat: feels like 48°C']],
  [{ tempC: 34, humidityPct: 60 }, ['RISKY', 'Humid heat: feels like 42°C']],
  [
    { weatherCode: 95, precipMm: 0.1, precipProbPct: 45, gustKmh: 32 },
    ['RISKY', 'Thunder and lightning'],
  ],
  [{ weatherCode: 95, precipProbPct: 19 }, ['CAUTION', 'Thunder and lightning']],
  [{ weatherCode: 95, precipProbPct: null }, ['RISKY', 'Thunder and lightning']],
  [{ weatherCode: 96 }, ['RISKY', 'Thunder and lightning']],
])('%j is %j', (change, expected) => {
  expect(said(after([change]))).toEqual(expected);
});

test.each([
  [{ gustKmh: 55 }, 'RISKY'],
  [{ gustKmh: 54.9 }, 'CAUTION'],
  [{ windKmh: 27.5 }, 'CAUTION'],
  [{ gustKmh: 36 }, 'GO'],
])('touring with %j is %s', (change, status) => {
  expect(after([change], 'touring').status).toBe(status);
});

test.each([56, 57, 66, 67, 71, 73, 75, 77, 85, 86])(
  'code %i is RISKY on an icy road',
  weatherCode => {
    expect(after([{ weatherCode, precipMm: 1, tempC: 3.5 }])).toMatchObject({
      status: 'RISKY',
      road: 'ice_risk',
    });
  },
);

test('with wind and temperature both missing there is no status, and what is known is still said', () => {
  const assessment = after([{ windKmh: null, tempC: null, gustKmh: 70 }]);
  expect(assessment.status).toBeNull();
  expect(headline(assessment, METRIC)).toBe('Wind and temperature not reported');
  expect(furtherReasons(assessment).map(reason => reason.code)).toEqual(['gust']);
});

test('flooding counts the last 24 hours and no more', () => {
  const flood = (mm, dryHours) =>
    after([{ precipMm: mm }, ...repeat(dryHours)]).reasons.find(reason => reason.code === 'flood')
      ?.severity;
  expect(said(after([...repeat(8, { precipMm: 15 }), {}, {}])).slice(0, 2)).toEqual([
    'RISKY',
    'Flooding possible: 120 mm of rain in 24 h',
  ]);
  expect([flood(64.4, 2), flood(64.5, 2), flood(115.6, 23), flood(115.6, 24)]).toEqual([
    undefined,
    'CAUTION',
    'RISKY',
    undefined,
  ]);
});

test('hours are picked by the clock, and a gap is no data', () => {
  const hours = hoursUntilT0(repeat(4)).filter((_, i) => i !== 1);
  const judge = createJudge(hours, 'naked');
  const picked = [-3.1, -2.5, -1.5, -0.5, 0.99, 1].map(h => judge(T0 + h * HOUR)?.hour ?? null);
  expect(picked).toEqual([null, hours[0], null, hours[1], hours[2], null]);
});

test.each([
  [0, 50, -8],
  [-5, 50, -15],
  [-10, 20, -18],
])('wind chill at %i°C and %i km/h is %i', (tempC, kmh, felt) => {
  expect(Math.round(windChillC(tempC, 0, kmh))).toBe(felt);
});

test('wind chill adds the wind, and stops at 10°C', () => {
  expect([
    windChillC(5, 0, 50),
    windChillC(5, 50, 50),
    windChillC(10, 0, 50),
    windChillC(null, 0, 50),
  ]).toEqual([-1.3, -3.4, null, null]);
});

test.each([
  [96, 65, 121],
  [90, 70, 106],
  [100, 40, 109],
  [84, 95, 101],
  [100, 10, 94],
])('heat index at %i°F and %i%% is %i', (f, humidity, index) => {
  expect(Math.round(heatIndexC((f - 32) / 1.8, humidity) * 1.8 + 32)).toBe(index);
});

describe('for any weather', () => {
  const FACTORS = {
    scooter: 85,
    naked: 100,
    sport: 100,
    cruiser: 105,
    adventure: 95,
    touring: 110,
  };

  /** The base rules, written out a second time as the yardstick. */
  function baseSeverity(hours, type) {
    const known = Object.entries(hours.at(-1)).map(([name, value]) => [name, value ?? NaN]);
    const { tempC, humidityPct, precipMm, precipProbPct, windKmh, gustKmh, visibilityM } =
      Object.fromEntries(known);
    const f = limit => (limit * FACTORS[type]) / 100;
    const rain = Math.max(precipMm || 0, hours.at(-2)?.precipMm ?? 0);
    const ice = tempC <= 3 && (rain > 0 || humidityPct >= 90);
    if (
      gustKmh >= f(50) ||
      windKmh >= f(35) ||
      precipMm >= 2.5 ||
      visibilityM < 200 ||
      tempC <= 0 ||
      ice
    ) {
      return 2;
    }
    return Number(
      gustKmh >= f(35) ||
        windKmh >= f(25) ||
        rain > 0.2 ||
        precipProbPct >= 60 ||
        visibilityM < 1000 ||
        tempC < 5,
    );
  }

  test('no verdict is milder than the base rules, and every warning has a reason in words', () => {
    check(
      fc.property(history, bike, (changes, type) => {
        const assessment = after(changes, type);
        const { status, reasons, hour } = assessment;
        expect(said(assessment).join()).not.toMatch(/NaN|undefined|null.*null/);
        expect(status === null).toBe(hour.windKmh === null && hour.tempC === null);
        if (status) {
          expect(SEVERITY[status]).toBeGreaterThanOrEqual(
            baseSeverity(hoursUntilT0(changes), type),
          );
          expect(reasons[0]?.severity ?? 'GO').toBe(status);
          expect(status === 'GO' && [hour.windKmh, hour.tempC, hour.precipMm].includes(null)).toBe(
            false,
          );
        }
      }),
      3000,
    );
  });

  test.each([
    ['windKmh', 1],
    ['gustKmh', 1],
    ['precipMm', 1],
    ['precipProbPct', 1],
    ['visibilityM', -30],
  ])('worse %s never improves a verdict', (field, sign) => {
    check(
      fc.property(history, bike, tenths(0, 30), (changes, type, more) => {
        const before = after(changes, type);
        fc.pre(before.status !== null && before.hour[field] !== null);
        const worse = { ...changes.at(-1), [field]: Math.max(0, before.hour[field] + sign * more) };
        const { status } = after([...changes.slice(0, -1), worse], type);
        expect(SEVERITY[status]).toBeGreaterThanOrEqual(SEVERITY[before.status]);
      }),
    );
  });
});

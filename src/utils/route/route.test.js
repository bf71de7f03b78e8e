import fc from 'fast-check';
import { check, waypoints } from '../../../test/arbitraries';
import { hoursFrom, repeat, T0 } from '../../../test/hours';
import { spotKey, toCell } from '../geo/grid';
import { distanceKm } from '../geo/sphere';
import { createJudge } from '../risk/assess';
import { HOUR, MINUTE } from '../time/durations';
import { bestDeparture, judgeDepartures, stepSpeed } from './departures';
import { routeGeometry } from './geometry';
import { planRoute } from './itinerary';
import { googleMapsUrl } from './mapsUrl';
import { certainStatus, createCourse, judgeRide, listedPoints } from './ride';
import { lengthKm, reversed, sampleRoute } from './sample';

const place = (name, lat, lon) => ({ name, label: name, cell: toCell(lat, lon), elevationM: null });
const forecastsFor = (samples, changesAt) =>
  Object.fromEntries(
    samples.map((sample, i) => [
      spotKey(sample.spot),
      { hours: hoursFrom(T0, changesAt(sample, i)) },
    ]),
  );

test('sampling keeps every stop, leaves no gap over 25 km, and stays on the grid', () => {
  check(
    fc.property(waypoints, places => {
      const samples = sampleRoute(places);
      expect(samples.filter(s => s.name).map(s => [s.name, s.spot.cell])).toEqual(
        places.map(p => [p.name, p.cell]),
      );
      samples.slice(1).forEach((sample, i) => {
        const step = distanceKm(samples[i].at, sample.at);
        expect(step).toBeLessThanOrEqual(25.0001);
        expect(sample.km - samples[i].km).toBeCloseTo(step, 3);
        expect(`${sample.spot.cell.lat},${sample.spot.cell.lon}`).toMatch(
          /^-?\d+(\.\d)?,-?\d+(\.\d)?$/,
        );
        expect(Math.abs(sample.spot.cell.lon)).toBeLessThanOrEqual(180);
      });
    }),
    200,
  );
});

test('the date line is crossed the short way, on the map too', () => {
  const samples = sampleRoute([place('A', 0, 179.5), place('B', 0, -179.5)]);
  expect(samples.map(s => s.spot.cell.lon)).toEqual([179.5, 179.7, 179.9, -179.9, -179.7, -179.5]);
  const { points } = judgeRide(createCourse(samples, {}, 'naked'), T0, 60);
  expect(routeGeometry(points, points).line.at(-1)).toEqual([180.5, 0]);
});

test('which routes are refused', () => {
  const home = place('Home', 45.46, 9.19);
  const refusal = (start, stops, destination, position = home.cell) =>
    planRoute({ start, stops, destination }, position).refusal;
  expect(refusal(home, [], place('Work', 45.49, 9.21))).toBeUndefined();
  expect(refusal('here', [place('A', 45.8, 9.1), place('B', 45.7, 9.7)], 'here')).toBeUndefined();
  expect(refusal(home, [], { ...home })).toBe('samePlace');
  expect(refusal('here', [], 'here')).toBe('samePlace');
  expect(refusal('here', [], home, null)).toBe('noPosition');
  expect(refusal(place('A', 0, 0), [], place('B', 8.9, 0))).toBeUndefined();
  expect(refusal(place('A', 0, 0), [], place('B', 9.1, 0))).toBe('tooLong');
  expect(refusal(place('A', 10, 0), [], place('B', -10, 180))).toBe('tooLong');
});

test('a 40 km band of ice is found and listed wherever it lies on 900 km', () => {
  const samples = sampleRoute([place('A', 40, 9), place('B', 48.1, 9)]);
  for (let from = 0; from < 860; from += 7) {
    const ice = ({ km }) =>
      repeat(20, km >= from && km <= from + 40 ? { tempC: 1, humidityPct: 96 } : {});
    const ride = judgeRide(createCourse(samples, forecastsFor(samples, ice), 'naked'), T0, 60);
    expect(ride.worst.assessment).toMatchObject({ status: 'RISKY', road: 'ice_risk' });
    expect(listedPoints(ride)).toContain(ride.worst);
    expect(listedPoints(ride)).toHaveLength(12);
  }
});

test('travel time counts from the start, not from the last stop', () => {
  const samples = sampleRoute([place('A', 45, 9), place('B', 46, 9), place('C', 47, 9)]);
  const course = createCourse(
    samples,
    forecastsFor(samples, () => [{}, {}, {}, { gustKmh: 60 }]),
    'naked',
  );
  const ride = judgeRide(course, T0, 60);
  expect(Math.round((ride.arriveAt - T0) / MINUTE)).toBe(222);
  expect(Math.round(ride.worst.place.km)).toBe(200);
  expect(
    reversed(course)
      .map(point => point.name)
      .filter(Boolean),
  ).toEqual(['C', 'B', 'A']);
});

test('every departure equals a full analysis, and the best a brute-force search', () => {
  const KINDS = [
    {},
    {},
    {},
    {},
    { isDay: false },
    { gustKmh: 40 },
    { gustKmh: 60 },
    { precipMm: 3 },
    { tempC: null, windKmh: null },
  ];
  const spells = fc.array(fc.tuple(fc.constantFrom(...KINDS), fc.integer({ min: 3, max: 14 })), {
    minLength: 4,
    maxLength: 12,
  });
  const RANK = { GO: 0, CAUTION: 1, RISKY: 2 };
  check(
    fc.property(
      waypoints,
      spells,
      fc.integer({ min: 30, max: 120 }),
      fc.nat(59),
      (places, weather, speed, minute) => {
        const samples = sampleRoute(places);
        const changes = weather.flatMap(([kind, length]) => repeat(length, kind));
        const forecasts = forecastsFor(samples, (_, i) => changes.slice(i % 3));
        const now = T0 + minute * MINUTE;
        const hours = Array.from({ length: 48 }, (_, i) => T0 + i * HOUR);
        const rides = judgeDepartures(createCourse(samples, forecasts, 'naked'), hours, now, speed);

        const plain = [now, ...hours.slice(1)].map(departAt => {
          const all = samples.map(({ spot, km }) =>
            createJudge(
              forecasts[spotKey(spot)].hours,
              'naked',
            )(departAt + Math.round((km / speed) * HOUR)),
          );
          const known = all.filter(one => one?.status);
          const risk = Math.max(-1, ...known.map(one => RANK[one.status]));
          return {
            departAt,
            risk,
            whole: known.length === all.length,
            dark: all.filter(one => one?.hour.isDay === false).length,
          };
        });
        expect(rides.map(certainStatus)).toEqual(
          plain.map(({ risk, whole }) => (risk > 0 || whole ? Object.keys(RANK)[risk] : null)),
        );
        const [best] = plain
          .filter(one => one.whole)
          .sort((a, b) => a.risk - b.risk || a.dark - b.dark || a.departAt - b.departAt);
        expect(bestDeparture(rides)?.departAt).toBe(best?.departAt);

        const listed = listedPoints(rides[0]);
        expect(listed.length).toBeLessThanOrEqual(12);
        expect(listed.filter(point => point.place.name)).toHaveLength(places.length);
        expect(rides[0].status === 'GO' || !rides[0].worst || listed.includes(rides[0].worst)).toBe(
          true,
        );
        expect(lengthKm(reversed(samples))).toBe(lengthKm(samples));
      },
    ),
    60,
  );
});

test("speed steps to round numbers in the rider's unit, within limits", () => {
  const kmh = { speedUnit: 'kmh' };
  expect([
    stepSpeed(60, 1, kmh),
    stepSpeed(64.4, -1, kmh),
    stepSpeed(20, -1, kmh),
    stepSpeed(130, 1, kmh),
  ]).toEqual([70, 60, null, null]);
  const mph = { speedUnit: 'mph' };
  expect(stepSpeed(stepSpeed(60, 1, mph), 1, mph) / 1.609344).toBeCloseTo(45);
});

test('Google Maps gets names as text, and no origin for the current location', () => {
  const stops = [place('A|B & C#1', 0, 0), place('東京', 0, 0)];
  const query = itinerary =>
    Object.fromEntries(new URL(googleMapsUrl(itinerary, toCell(45.46, 9.19))).searchParams);
  expect(query({ start: 'here', stops, destination: 'here' })).toEqual({
    api: '1',
    waypoints: 'A B & C#1|東京',
    destination: '45.5,9.2',
    travelmode: 'driving',
  });
});

import { hoursUntilT0 } from '../../test/hours';
import { baseRoadStates } from './baseRule';

test.each([
  [[{ precipMm: 0.2 }], 'dry'],
  [[{ precipMm: 0.3 }], 'wet'],
  [[{ precipMm: 0.3 }, {}], 'wet'],
  [[{ precipMm: 20 }, {}, {}], 'dry'],
  [[{ precipMm: 0.1 }, { tempC: 3 }], 'ice_risk'],
  [[{ tempC: 3, humidityPct: 90 }], 'ice_risk'],
  [[{ tempC: 3, humidityPct: 89 }], 'dry'],
  [[{ tempC: null, humidityPct: 100 }], 'dry'],
])('%j ends %s', (changes, state) => {
  expect(baseRoadStates(hoursUntilT0(changes)).at(-1)).toBe(state);
});

test('the hour before a gap is not the previous hour', () => {
  const [rainy, , now] = hoursUntilT0([{ precipMm: 5 }, {}, {}]);
  expect(baseRoadStates([rainy, now])).toEqual(['wet', 'dry']);
});

import { withStandIn } from '../../../test/standIn';
import { spotAt, toCell } from '../../utils/geo/grid';
import { lengthKm, sampleRoute } from '../../utils/route/sample';
import { config } from '../config';
import { cacheStore } from '../device/storage';
import { MAX_CACHED_PLACES, readForecast, writeForecast } from './forecastCache';
import { fetchForecasts, fetchReplies } from './openMeteo';

const standIn = withStandIn();
const spot = (lat, elevationM = null) => ({ cell: toCell(lat, 9.19), elevationM });

test('1000 km with three stops takes two requests, with rounded coordinates only', async () => {
  const samples = sampleRoute(
    [40.02, 42.37, 44.81, 46.55, 48.93].map((lat, i) => ({
      ...spot(lat, i ? 100 * i : null),
      name: 'Stop',
    })),
  );
  const { bySpot } = await fetchForecasts(samples.map(sample => sample.spot));
  expect(Math.round(lengthKm(samples))).toBe(990);
  expect(Object.keys(bySpot)).toHaveLength(samples.length);
  expect(standIn.requests.map(url => url.searchParams.get('elevation'))).toEqual([
    null,
    '100,200,300,400',
  ]);
  expect(standIn.requests.map(url => url.search).join()).not.toMatch(/\d\.\d\d/);
});

test('one spoilt place costs only itself; a short list cannot be matched at all', async () => {
  standIn.scenario.tamper = ({ body }) => ({ status: 200, body: [{}, body[1]] });
  expect(Object.keys((await fetchForecasts([spot(45), spot(46), spot(46)])).bySpot)).toEqual([
    '46.0,9.2',
  ]);
  await expect(fetchForecasts([spot(45), spot(46), spot(47)])).rejects.toMatchObject({
    kind: 'malformed',
  });
});

test('after a 429 the second request is not sent', async () => {
  standIn.scenario.tamper = () => ({ status: 429, body: {} });
  await expect(fetchForecasts([spot(45), spot(46, 900)])).rejects.toMatchObject({ kind: 'busy' });
  expect(standIn.requests).toHaveLength(1);
});

test('the stand-in, like the provider, refuses a sixth request at once', async () => {
  standIn.scenario.delayMs = () => 200;
  const results = await Promise.allSettled(
    [1, 2, 3, 4, 5, 6].map(lat => fetchReplies([spot(lat)])),
  );
  expect(results.map(result => result.reason?.kind).filter(Boolean)).toEqual(['busy']);
});

describe('the cache', () => {
  const store = async at => writeForecast(at, (await fetchReplies([at]))[0], 1000);

  test('keeps only the most recent places', async () => {
    for (let lat = 1; lat <= 10; lat++) {
      await store(spot(lat));
    }
    expect((await cacheStore.getAllKeys()).filter(key => key.startsWith('forecast/'))).toHaveLength(
      MAX_CACHED_PLACES,
    );
    expect(await readForecast(spot(4))).toBeNull();
    expect((await readForecast(spot(5))).hours).toHaveLength(97);
  });

  test("never serves another source's weather, or a damaged entry", async () => {
    const here = spotAt(toCell(45.5, 9.2));
    await store(here);
    config.forecastUrl += '?other';
    expect(await readForecast(here)).toBeNull();
    await cacheStore.setItem('forecast/45.5,9.2', '{"version":1,"da');
    expect(await readForecast(here)).toBeNull();
  });
});

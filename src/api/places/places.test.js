import { withStandIn } from '../../../test/standIn';
import { MAPBOX_TOKEN } from '../../../tools/standin/mapbox.js';
import { toCell } from '../../utils/geo/grid';
import { config } from '../config';
import { searchMapbox, storable, townIn } from './mapbox';
import { searchOpenMeteo } from './openMeteo';

const standIn = withStandIn();

test('Open-Meteo results are rounded and told apart, and bad ones are left out', async () => {
  const result = {
    name: 'Hollywood',
    latitude: 34.72425,
    longitude: -85.97248,
    country: 'United States',
    admin1: 'Alabama',
  };
  const results = [
    { ...result, admin2: 'Jackson', elevation: 193 },
    { ...result, admin2: 'Jefferson', elevation: 9999 },
    { ...result, latitude: 'north' },
  ];
  standIn.scenario.tamper = () => ({ status: 200, body: { results } });
  expect(await searchOpenMeteo('Hollywood')).toMatchObject([
    {
      label: 'Hollywood, Jackson, Alabama, United States',
      cell: { lat: 34.7, lon: -86 },
      elevationM: 193,
    },
    { label: 'Hollywood, Jefferson, Alabama, United States', elevationM: null },
  ]);
});

describe('Mapbox', () => {
  beforeEach(() => {
    config.mapboxToken = MAPBOX_TOKEN;
  });

  test('a result is temporary until it is fetched again as permanent', async () => {
    const [found] = await searchMapbox('Milan; Italy');
    expect(found).toMatchObject({
      label: 'Milan, Lombardy, Italy',
      cell: { lat: 45.5, lon: 9.2 },
      temporary: true,
    });
    expect(await storable(found)).toEqual({ ...found, temporary: undefined });
    expect(standIn.requests.map(url => url.searchParams.get('permanent'))).toEqual([null, 'true']);
    standIn.scenario.mayStorePlaces = false;
    await expect(storable(found)).rejects.toMatchObject({ kind: 'denied' });
  });

  test('the reverse lookup asks for a town, from the rounded cell', async () => {
    expect(await townIn(toCell(45.4642, 9.19))).toBe('Milan');
    expect(standIn.requests[0].search).toContain('longitude=9.2&latitude=45.5&types=place');
  });

  test('401, 422 and 429 are told apart and not retried', async () => {
    await expect(searchMapbox('x'.repeat(300))).rejects.toMatchObject({ kind: 'rejected' });
    config.mapboxToken = 'pk.wrong';
    await expect(searchMapbox('Milan')).rejects.toMatchObject({ kind: 'denied' });
    standIn.scenario.tamper = () => ({ status: 429, body: { message: 'Too Many Requests' } });
    await expect(searchMapbox('Milan')).rejects.toMatchObject({ kind: 'busy' });
    expect(standIn.requests).toHaveLength(3);
  });
});

import { positionQuery } from '../../api/device/usePosition';
import { createQueryClient } from '../../api/queryClient';
import { prefetchForecast, seedWeather } from '../../api/weather/useForecast';
import { cellKey, spotAt } from '../../utils/geo/grid';

/**
 * Asks for the position and fresh weather, so that the answers travel while the screens load.
 * @param {import('./launch').Launch} launch
 */
export function startFetching(launch) {
  const { spot, settings } = launch;
  const client = createQueryClient();
  seedWeather(client, launch);
  if (settings.disclaimerAccepted && settings.bike) {
    if (spot) {
      prefetchForecast(client, spot);
    }
    if (!settings.place) {
      // Now reports a failure, from the query's state.
      client.fetchQuery(positionQuery).then(
        cell => {
          if (!spot || cellKey(cell) !== cellKey(spot.cell)) {
            prefetchForecast(client, spotAt(cell));
          }
        },
        () => {},
      );
    }
  }
  return client;
}

/** @import { QueryClient } from '@tanstack/react-query' */
/** @import { Cell, Forecast, Spot } from '../../utils/types' */
/** @import { Reply } from './reply' */
import { queryOptions, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { REFRESH_AFTER } from '../../utils/forecast/freshness';
import { spotKey } from '../../utils/geo/grid';
import { MINUTE } from '../../utils/time/durations';
import { kindOf } from '../problem';
import {
  clearCache,
  readForecast,
  readLastCell,
  writeForecast,
  writeLastCell,
} from './forecastCache';
import { fetchReplies } from './openMeteo';
import { toForecast } from './reply';

/** @typedef {(Spot & { temporary?: boolean }) | null} Target */

/** A cache that cannot be written costs only a slower launch. */
const ignore = () => {};

/** @param {Target} spot */
const liveQuery = spot =>
  queryOptions({
    queryKey: ['weather', 'live', spot && spotKey(spot)],
    queryFn: spot
      ? async ({ signal }) => {
          const reply = /** @type {Reply} */ ((await fetchReplies([spot], signal))[0]);
          const fetchedAt = Date.now();
          if (!spot.temporary) {
            writeForecast(spot, reply, fetchedAt).catch(ignore);
          }
          return toForecast(reply, fetchedAt);
        }
      : skipToken,
    structuralSharing: false,
    staleTime: REFRESH_AFTER,
    // The launch's request may have just failed.
    retryOnMount: false,
  });

/** @param {Target} spot */
const cachedQuery = spot =>
  queryOptions({
    queryKey: ['weather', 'cached', spot && spotKey(spot)],
    queryFn: spot ? () => readForecast(spot) : skipToken,
    structuralSharing: false,
    // Anything newer in storage came through the live query, which is read first.
    staleTime: Infinity,
    refetchOnReconnect: false,
  });

const lastCellQuery = queryOptions({
  queryKey: ['weather', 'lastCell'],
  queryFn: readLastCell,
  staleTime: 'static',
  gcTime: Infinity,
});

/** The newest forecast held for a spot, without asking the network. @param {Target} spot */
export function useKnownForecast(spot) {
  const live = useQuery({ ...liveQuery(spot), enabled: false }).data;
  const cached = useQuery({ ...cachedQuery(spot), enabled: !live }).data;
  return live ?? cached ?? null;
}

/** A spot's forecast, kept up to date. A failed update leaves the last one standing. @param {Target} spot */
export function useForecast(spot) {
  const { error, isFetching, refetch } = useQuery({
    ...liveQuery(spot),
    refetchOnWindowFocus: 'always',
    refetchInterval: ({ state }) => (kindOf(state.error) === 'offline' ? MINUTE : REFRESH_AFTER),
  });
  return { forecast: useKnownForecast(spot), problem: kindOf(error), isFetching, refetch };
}

/**
 * The cell to show until a position arrives, and when none does.
 * @param {Cell | null} shown The rider's present cell, once it has a forecast.
 */
export function useLastCell(shown) {
  const client = useQueryClient();
  const last = useQuery(lastCellQuery).data ?? null;
  useEffect(() => {
    if (shown) {
      client.setQueryData(lastCellQuery.queryKey, shown);
      writeLastCell(shown).catch(ignore);
    }
  }, [client, shown]);
  return last;
}

/**
 * Hands over what the launch screen has already read.
 * @param {QueryClient} client
 * @param {{ lastCell: Cell | null, spot: Spot | null, forecast: Forecast | null }} launch
 */
export function seedWeather(client, { lastCell, spot, forecast }) {
  client.setQueryData(lastCellQuery.queryKey, lastCell);
  if (spot && forecast) {
    client.setQueryData(cachedQuery(spot).queryKey, forecast);
  }
}

/** @param {QueryClient} client @param {Spot} spot */
export const prefetchForecast = (client, spot) => client.prefetchQuery(liveQuery(spot));

/** Forgets all weather, stored and in memory. @param {QueryClient} client */
export async function forgetWeather(client) {
  await clearCache();
  client.resetQueries({ queryKey: ['weather'] });
}

/** @import { Spot } from '../../utils/types' */
import { skipToken, useQuery } from '@tanstack/react-query';
import { REFRESH_AFTER } from '../../utils/forecast/freshness';
import { spotKey } from '../../utils/geo/grid';
import { kindOf } from '../problem';
import { fetchForecasts } from './openMeteo';

/**
 * A route's weather. It is held in memory, and only while that route is on the screen.
 * @param {Spot[] | null} spots
 * @param {boolean} watched Each spot counts against the quota, so an unwatched route is not updated.
 */
export function useRouteForecasts(spots, watched) {
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['weather', 'route', spots?.map(spotKey).join(' ')],
    queryFn: spots ? ({ signal }) => fetchForecasts(spots, signal) : skipToken,
    enabled: watched,
    staleTime: REFRESH_AFTER,
    refetchInterval: REFRESH_AFTER,
    gcTime: 0,
    structuralSharing: false,
  });
  return { weather: data ?? null, problem: kindOf(error), isFetching, refetch };
}

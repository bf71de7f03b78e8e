import { queryOptions, useQuery } from '@tanstack/react-query';
import { REFRESH_AFTER } from '../../utils/forecast/freshness';
import { kindOf } from '../problem';
import { locator } from './location';

/** One query for the whole app, so that requests for the position never overlap. */
export const positionQuery = queryOptions({ queryKey: ['position'], queryFn: locator.getCell });

/** The rider's cell; null until found, and again when it no longer can be. @param {boolean} enabled */
export function usePosition(enabled) {
  const { data, error, errorUpdatedAt, dataUpdatedAt, refetch } = useQuery({
    ...positionQuery,
    enabled,
    refetchInterval: REFRESH_AFTER,
    // The launch has just asked.
    refetchOnMount: false,
    retryOnMount: false,
  });
  // With no earlier position, `error` is cleared for as long as another attempt takes.
  const problem = kindOf(error) ?? (errorUpdatedAt > dataUpdatedAt ? 'timeout' : null);
  return {
    cell: enabled && !problem ? (data ?? null) : null,
    problem: enabled ? problem : null,
    refetch,
  };
}

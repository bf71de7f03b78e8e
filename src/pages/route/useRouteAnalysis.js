/** @import { Itinerary } from '../../utils/types' */
/** @import { Field } from './useDraft' */
import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { startTransition, useCallback, useMemo, useState } from 'react';
import { useOnline } from '../../api/device/useOnline';
import { positionQuery } from '../../api/device/usePosition';
import { useRouteForecasts } from '../../api/weather/useRouteForecasts';
import { spotKey } from '../../utils/geo/grid';
import { planRoute, waypointsOf } from '../../utils/route/itinerary';

/**
 * `plan` is null while the rider's position is being found.
 * @typedef {{ fields: Field[], itinerary: Itinerary, plan: ReturnType<typeof planRoute> | null }} Request
 */

/** Whether the tab is showing, noted without holding up the change of tab. */
function useWatched() {
  const [watched, setWatched] = useState(false);
  useFocusEffect(
    useCallback(() => {
      startTransition(() => setWatched(true));
      return () => startTransition(() => setWatched(false));
    }, []),
  );
  return watched;
}

/**
 * The analysis of the draft as it stands. It belongs to the fields it was asked for, so any edit
 * ends it, and a late position or forecast cannot bring it back.
 * @param {Field[]} fields
 */
export function useRouteAnalysis(fields) {
  const client = useQueryClient();
  const online = useOnline();
  const [last, setLast] = useState(/** @type {Request | null} */ (null));
  const request = last?.fields === fields ? last : null;
  const samples = request?.plan?.samples;
  const spots = samples?.map(sample => sample.spot) ?? null;
  const { weather, problem, isFetching, refetch } = useRouteForecasts(spots, useWatched());

  const asked = request?.itinerary;
  const result = useMemo(
    () => (asked && samples && weather ? { itinerary: asked, samples, weather } : null),
    [asked, samples, weather],
  );

  /** @param {Itinerary} itinerary @param {Field[]} [from] */
  async function analyse(itinerary, from = fields) {
    const again = from === request?.fields && samples;
    if (!again) {
      setLast({ fields: from, itinerary, plan: null });
    } else if (problem || !online || spots?.some(spot => !weather?.bySpot[spotKey(spot)])) {
      refetch({ cancelRefetch: false });
    }
    const position = waypointsOf(itinerary).includes('here')
      ? await client.fetchQuery(positionQuery).catch(() => null)
      : null;
    const plan = planRoute(itinerary, position);
    setLast(current => (current?.fields === from ? { ...current, plan } : current));
  }

  return {
    analyse,
    refusal: request?.plan?.refusal,
    problem: isFetching && !weather ? null : problem,
    offline: !online || problem === 'offline',
    waiting: !!request && (!request.plan || (isFetching && !weather)),
    result,
  };
}

/** @typedef {NonNullable<ReturnType<typeof useRouteAnalysis>['result']>} Analysed */

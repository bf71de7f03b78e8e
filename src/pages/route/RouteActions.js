/** @import { Analysed } from './useRouteAnalysis' */
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { Linking } from 'react-native';
import { EXPLANATION, kindOf } from '../../api/problem';
import { Button } from '../../components/base/Button';
import { ErrorText, Hint } from '../../components/base/Notice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectRoutes } from '../../redux/routesSlice';
import { saveRoute } from '../../redux/saveRoute';
import { itineraryKey } from '../../utils/route/itinerary';
import { googleMapsUrl } from '../../utils/route/mapsUrl';

/** @param {unknown} error */
function saveFailure(error) {
  const kind = kindOf(error);
  return kind === 'denied' || kind === 'rejected'
    ? "Couldn't save the route: Mapbox does not allow this app to store these places."
    : kind && `Couldn't save the route. ${EXPLANATION[kind]}`;
}

/** @param {{ analysed: Analysed }} props */
export function RouteActions({ analysed: { itinerary, samples } }) {
  const dispatch = useAppDispatch();
  const routes = useAppSelector(selectRoutes);
  const saved = useMemo(
    () => routes.map(itineraryKey).includes(itineraryKey(itinerary)),
    [routes, itinerary],
  );
  const saving = useMutation({ mutationFn: () => dispatch(saveRoute(itinerary)) });
  const url = googleMapsUrl(itinerary, samples[samples.length - 1].spot.cell);
  const opening = useMutation({ mutationFn: () => Linking.openURL(url) });
  return (
    <>
      <Button
        main
        icon="open-in-new"
        label="Open in Google Maps"
        testID="open-google-maps"
        onPress={() => opening.mutate()}
      />
      {itinerary.destination === 'here' && (
        <Hint>Google Maps gets only an approximate destination.</Hint>
      )}
      <ErrorText>{opening.isError && "Couldn't open Google Maps or a browser."}</ErrorText>
      <Button
        icon={saved ? 'check' : 'bookmark-outline'}
        label={saved ? 'Route saved' : 'Save route'}
        testID="save-route"
        disabled={saved || saving.isPending}
        onPress={() => saving.mutate()}
      />
      <ErrorText>{saveFailure(saving.error)}</ErrorText>
    </>
  );
}

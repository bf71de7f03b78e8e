/** @import { TabProps } from '../navigation/routes' */
import { useCallback, useState } from 'react';
import { RefreshControl } from 'react-native';
import { locator } from '../../api/device/location';
import { EXPLANATION } from '../../api/problem';
import { Button } from '../../components/base/Button';
import { Notice } from '../../components/base/Notice';
import { Page } from '../../components/base/Page';
import { Waiting } from '../../components/base/Waiting';
import { Credit } from '../../components/weather/Credit';
import { Freshness } from '../../components/weather/Freshness';
import { HourVerdict } from './HourVerdict';
import { NowDetails } from './NowDetails';
import { NowHeader } from './NowHeader';

import { useNowPlace } from './useNowPlace';
import { useVerdicts } from './useVerdicts';
import { WindChillSheet } from './WindChillSheet';
import { ZoneNote } from './ZoneNote';

/** @param {TabProps<'Now'>} props */
export function NowPage({ navigation, route }) {
  const now = useNowPlace();
  const { name, place, spot, elsewhere, problem, locationProblem, refresh } = now;
  const verdicts = useVerdicts(now.forecast);
  const present = verdicts?.slots[0].assessment ?? null;
  const [pulling, setPulling] = useState(false);

  const pickPlace = () => navigation.navigate('Place');
  const setRideHome = useCallback(() => navigation.navigate('RideHome'), [navigation]);
  const openHour = useCallback(
    (/** @type {number} */ time) =>
      spot && navigation.navigate('HourDetail', { spot, name, time, elsewhere }),
    [navigation, spot, name, elsewhere],
  );
  const pull = () => {
    setPulling(true);
    refresh().then(() => setPulling(false));
  };

  return (
    <Page refreshControl={<RefreshControl refreshing={pulling} onRefresh={pull} />}>
      <NowHeader
        name={name}
        own={!place}
        busy={now.isFetching}
        onPickPlace={pickPlace}
        onRefresh={refresh}
      >
        {verdicts && (
          <>
            <Freshness
              fetchedAt={verdicts.forecast.fetchedAt}
              notice={verdicts.forecast.notice}
              now={verdicts.clock.now}
              failed={problem !== null}
              offline={now.offline}
            />
            <ZoneNote name={name} offset={verdicts.foreignOffset} />
          </>
        )}
      </NowHeader>

      {verdicts && (
        <HourVerdict
          testID="decision"
          assessment={present}
          stale={verdicts.stale}
          elsewhere={elsewhere}
          onPress={() => navigation.setParams({ windChill: true })}
        />
      )}
      {locationProblem && (
        <Notice
          icon="crosshairs-off"
          title="Location off"
          detail={
            locationProblem === 'denied'
              ? 'Allow approximate location, or search for a place.'
              : "Your position couldn't be found. Try again, or search for a place."
          }
        >
          <Button main icon="magnify" label="Search for a place" onPress={pickPlace} />
          {locationProblem === 'denied' && locator.openSettings ? (
            <Button label="Open settings" onPress={locator.openSettings} />
          ) : (
            <Button label="Try again" onPress={refresh} />
          )}
        </Notice>
      )}
      {problem && !present && (
        <Notice
          title={verdicts ? 'No current forecast' : "Couldn't update"}
          detail={EXPLANATION[problem]}
        >
          <Button main label="Try again" onPress={refresh} />
        </Notice>
      )}
      {!verdicts && !problem && !locationProblem && (
        <Waiting label={spot ? 'Getting the forecast…' : 'Finding your position…'}>
          {!spot && <Button icon="magnify" label="Search for a place" onPress={pickPlace} />}
        </Waiting>
      )}
      {place?.temporary && (
        <Notice
          icon="information-outline"
          title="This place won't be remembered"
          detail="Mapbox has not allowed this app to store it, so it lasts until the app closes."
        />
      )}

      {verdicts && (
        <>
          <NowDetails
            verdicts={verdicts}
            greyed={verdicts.stale || elsewhere}
            onOpenHour={openHour}
            onSetRideHome={setRideHome}
          />
          <Credit sources={['weather', place?.source, now.namedByMapbox && 'mapbox']} />
        </>
      )}
      {present && route.params?.windChill && (
        <WindChillSheet
          hour={present.hour}
          onClose={() => navigation.setParams({ windChill: false })}
        />
      )}
    </Page>
  );
}

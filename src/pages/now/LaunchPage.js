/** @import { BikeType, Forecast, Place, Spot } from '../../utils/types' */
import { Page } from '../../components/base/Page';
import { Freshness } from '../../components/weather/Freshness';
import { isStale } from '../../utils/forecast/freshness';
import { cellLabel } from '../../utils/geo/grid';
import { createJudge } from '../../utils/risk/assess';
import { HourVerdict } from './HourVerdict';
import { NowHeader } from './NowHeader';

const notYet = () => {};

/**
 * The top of Now, drawn from the cache before the rest of the app has loaded. Keep its imports few.
 * @param {{ forecast: Forecast, spot: Spot, place: Place | null, bike: BikeType, onPress: () => void }} props
 */
export function LaunchPage({ forecast, spot, place, bike, onPress }) {
  const now = Date.now();
  return (
    <Page>
      <NowHeader
        name={place?.name ?? cellLabel(spot.cell)}
        own={!place}
        busy
        onPickPlace={notYet}
        onRefresh={notYet}
      >
        <Freshness fetchedAt={forecast.fetchedAt} notice={forecast.notice} now={now} />
      </NowHeader>
      <HourVerdict
        testID="decision"
        assessment={createJudge(forecast.hours, bike)(now)}
        stale={isStale(forecast.fetchedAt, now)}
        onPress={onPress}
      />
    </Page>
  );
}

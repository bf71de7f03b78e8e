/** @import { StackProps } from '../navigation/routes' */
import { View } from 'react-native';
import { useKnownForecast } from '../../api/weather/useForecast';
import { Notice } from '../../components/base/Notice';
import { Page } from '../../components/base/Page';
import { Text } from '../../components/base/Text';
import { Conditions, FurtherReasons } from '../../components/weather/Conditions';
import { Credit } from '../../components/weather/Credit';
import { Freshness } from '../../components/weather/Freshness';
import { capitalised } from '../../utils/format/text';
import { dayTime } from '../../utils/format/time';
import { HourVerdict } from './HourVerdict';
import { useVerdicts } from './useVerdicts';
import { ZoneNote } from './ZoneNote';

/** @param {StackProps<'HourDetail'>} props */
export function HourDetailPage({ navigation, route }) {
  const { spot, name, time, elsewhere } = route.params;
  const verdicts = useVerdicts(useKnownForecast(spot));
  const assessment = verdicts?.judge(time);
  return (
    <Page
      testID="hour-detail"
      title={verdicts ? capitalised(dayTime(time, verdicts.clock)) : name}
      onBack={navigation.goBack}
    >
      {verdicts && assessment ? (
        <>
          <View>
            <Text bold>{name}</Text>
            <Freshness
              fetchedAt={verdicts.forecast.fetchedAt}
              notice={verdicts.forecast.notice}
              now={verdicts.clock.now}
            />
            <ZoneNote name={name} offset={verdicts.foreignOffset} />
          </View>
          <HourVerdict assessment={assessment} stale={verdicts.stale} elsewhere={elsewhere} />
          <FurtherReasons assessment={assessment} />
          <Conditions assessment={assessment} greyed={verdicts.stale || elsewhere} />
          <Credit sources={['weather']} />
        </>
      ) : (
        <Notice
          title="No data"
          detail="The forecast does not cover this hour. Go back and refresh."
        />
      )}
    </Page>
  );
}

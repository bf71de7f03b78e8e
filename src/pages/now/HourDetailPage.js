/** @import { StackProps } from '../navigation/routes' */
import { View } from 'react-native';
import { useKnownForecast } from '../../api/weather/useForecast';
import { Notice } from '../../components/base/Notice';
import { Page } from '../../components/base/Page';
import { Text } from '../../components/base/Text';
import { useUnits } from '../../components/theme/Display';
import { DecisionBox } from '../../components/verdict/DecisionBox';
import { Conditions, FurtherReasons } from '../../components/weather/Conditions';
import { Credit } from '../../components/weather/Credit';
import { Freshness, STALE_NOTE } from '../../components/weather/Freshness';
import { headline } from '../../utils/format/reasons';
import { capitalised } from '../../utils/format/text';
import { dayTime } from '../../utils/format/time';
import { useVerdicts } from './useVerdicts';
import { ZoneNote } from './ZoneNote';

/** @param {StackProps<'HourDetail'>} props */
export function HourDetailPage({ navigation, route }) {
  const { spot, name, time } = route.params;
  const units = useUnits();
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
          <DecisionBox
            status={assessment.status}
            reason={headline(assessment, units)}
            notes={[verdicts.stale && STALE_NOTE]}
            greyed={verdicts.stale}
          />
          <FurtherReasons assessment={assessment} />
          <Conditions assessment={assessment} greyed={verdicts.stale} />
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

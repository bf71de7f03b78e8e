/** @import { Assessment, BikeType } from '../../utils/types' */
import { View } from 'react-native';
import { conditions } from '../../utils/format/conditions';
import { furtherReasons } from '../../utils/format/reasons';
import { compass } from '../../utils/format/units';
import { WIND_LIMITS } from '../../utils/risk/thresholds';
import { Group, Section } from '../base/Group';
import { FactRow } from '../base/ListRow';
import { useUnits } from '../theme/Display';
import { layout } from '../theme/layout';
import { ReasonList } from '../verdict/ReasonList';
import { WindGauge } from './WindGauge';

/** The reasons that the decision box has no room for. @param {{ assessment: Assessment }} props */
export function FurtherReasons({ assessment }) {
  const reasons = furtherReasons(assessment);
  return (
    reasons.length > 0 && (
      <Group>
        <View style={[layout.cell, layout.tight]}>
          <ReasonList reasons={reasons} />
        </View>
      </Group>
    )
  );
}

/**
 * The figures behind an hour's verdict.
 * @param {{ assessment: Assessment, bike: BikeType, greyed: boolean, roadTestID?: string }} props
 */
export function Conditions({ assessment, bike, greyed, roadTestID }) {
  const told = conditions(assessment, useUnits());
  const { windKmh, gustKmh, windFromDeg } = assessment.hour;
  const wind = windFromDeg === null || !windKmh ? 'Wind' : `Wind, ${compass(windFromDeg)}`;
  return (
    <Section title={`Conditions for your ${bike === 'scooter' ? bike : `${bike} bike`}`}>
      <Group>
        <WindGauge name={wind} kmh={windKmh} limit={WIND_LIMITS[bike].wind} greyed={greyed} />
        <WindGauge name="Gust" kmh={gustKmh} limit={WIND_LIMITS[bike].gust} greyed={greyed} />
        <FactRow name="Road" value={told.road} testID={roadTestID} />
        <FactRow name="Temperature" value={told.temperature} />
        <FactRow name="Rain" value={told.rain} />
        <FactRow name="Chance of rain" value={told.rainChance} />
        <FactRow name="Visibility" value={told.visibility} />
        <FactRow name="Humidity" value={told.humidity} />
      </Group>
    </Section>
  );
}

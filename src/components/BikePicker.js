/** @import { BikeType } from '../utils/types' */
import { capitalised } from '../utils/format/text';
import { BIKE_TYPES } from '../utils/risk/thresholds';
import { Group } from './base/Group';
import { ListRow } from './base/ListRow';

/** @type {Record<BikeType, string>} */
const DESCRIPTIONS = {
  scooter: 'Light, with small wheels',
  naked: 'Upright, with no fairing',
  sport: 'Low, with a full fairing',
  touring: 'Heavy and steady',
  adventure: 'Tall, often with luggage',
  cruiser: 'Long and low',
};

/** @param {{ value: BikeType | null, onPick: (bike: BikeType) => void }} props */
export function BikePicker({ value, onPick }) {
  return (
    <Group role="radiogroup" aria-label="Bike type">
      {BIKE_TYPES.map(bike => (
        <ListRow
          key={bike}
          role="radio"
          aria-checked={bike === value}
          testID={`bike-${bike}`}
          title={capitalised(bike)}
          detail={DESCRIPTIONS[bike]}
          trailing={bike === value ? 'check' : value ? null : 'chevron-right'}
          onPress={() => onPick(bike)}
        />
      ))}
    </Group>
  );
}

/** @import { Place, PlaceSearch } from '../utils/types' */
import { View } from 'react-native';
import { Group } from './base/Group';
import { ListRow } from './base/ListRow';
import { TextField } from './base/TextField';
import { Text } from './base/Text';
import { layout } from './theme/layout';
import { Credit } from './weather/Credit';

/** "Lombardy, Italy" for Milan. @param {Place} place */
const whereabouts = ({ name, label }) =>
  label.startsWith(name) ? label.slice(name.length).replace(/^,\s*/, '') : label;

/**
 * A text field with its suggestions.
 * @param {React.ComponentProps<typeof TextField> & {
 *   search: PlaceSearch, onPick: (place: Place) => void, onPickHere?: (() => void) | false,
 * }} props
 */
export function PlaceField({ search, onPick, onPickHere, ...field }) {
  const { places, message, source, submit } = search;
  return (
    <View style={layout.tight}>
      <TextField
        placeholder="Town or place"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        selectTextOnFocus
        onSubmitEditing={submit}
        {...field}
      />
      {!!message && (
        <Text variant="small" muted aria-live="polite">
          {message}
        </Text>
      )}
      {(places.length > 0 || onPickHere) && (
        <Group>
          {places.map((place, i) => (
            <ListRow
              key={i}
              testID="place-suggestion"
              aria-label={place.label}
              icon="map-marker-outline"
              title={place.name}
              detail={whereabouts(place)}
              trailing={null}
              onPress={() => onPick(place)}
            />
          ))}
          {onPickHere && (
            <ListRow
              icon="crosshairs-gps"
              title="Use my location"
              trailing={null}
              onPress={onPickHere}
            />
          )}
        </Group>
      )}
      {places.length > 0 && <Credit sources={[source]} />}
    </View>
  );
}

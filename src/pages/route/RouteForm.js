/** @import { Field, useDraft } from './useDraft' */
import { Keyboard, View } from 'react-native';
import { usePlaceSearch } from '../../api/places/usePlaceSearch';
import { Button, IconButton } from '../../components/base/Button';
import { PlaceField } from '../../components/PlaceField';
import { layout } from '../../components/theme/layout';

/** @typedef {ReturnType<typeof useDraft>} Draft */

/** @param {{ draft: Draft }} props */
export function RouteForm({ draft }) {
  return (
    <View style={layout.stack}>
      {draft.fields.map((field, index) => (
        <WaypointField key={field.key} draft={draft} field={field} index={index} />
      ))}
      <View style={layout.wrap}>
        {draft.canAddStop && (
          <Button icon="plus" label="Add stop" testID="add-stop" onPress={draft.addStop} />
        )}
        <Button icon="swap-vertical" label="Swap ends" onPress={draft.reverse} />
      </View>
    </View>
  );
}

/** @param {{ draft: Draft, field: Field, index: number }} props */
function WaypointField({ draft, field: { key, text, value }, index }) {
  const search = usePlaceSearch(value ? '' : text);
  const end = index === 0 ? 'Start' : index === draft.fields.length - 1 ? 'Destination' : null;

  /** @param {import('../../utils/types').Waypoint} picked */
  const pick = picked => {
    draft.pick(key, picked);
    Keyboard.dismiss();
  };
  const trailing = end ? (
    value !== 'here' && (
      <IconButton
        icon="crosshairs-gps"
        label={`${end}: use my location`}
        onPress={() => pick('here')}
      />
    )
  ) : (
    <IconButton icon="close" label={`Remove stop ${index}`} onPress={() => draft.remove(key)} />
  );
  return (
    <PlaceField
      label={end ?? `Stop ${index}`}
      testID={`route-${end?.toLowerCase() ?? 'stop'}`}
      value={text}
      onChangeText={typed => draft.type(key, typed)}
      search={search}
      picked={value !== 'here' && value}
      onPick={pick}
      trailing={trailing}
    />
  );
}

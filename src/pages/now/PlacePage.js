/** @import { Place } from '../../utils/types' */
/** @import { StackProps } from '../navigation/routes' */
import { useState } from 'react';
import { usePlaceSearch } from '../../api/places/usePlaceSearch';
import { Page } from '../../components/base/Page';
import { PlaceField } from '../../components/PlaceField';
import { useAppDispatch } from '../../redux/hooks';
import { pickPlace } from '../../redux/pickPlace';

/** @param {StackProps<'Place'>} props */
export function PlacePage({ navigation }) {
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const search = usePlaceSearch(text);

  /** @param {Place | null} place */
  const pick = place => {
    dispatch(pickPlace(place));
    navigation.goBack();
  };
  return (
    <Page title="Place" onBack={navigation.goBack}>
      <PlaceField
        autoFocus
        label="Search for a place"
        testID="place-search"
        value={text}
        onChangeText={setText}
        search={search}
        onPick={pick}
        onPickHere={() => pick(null)}
      />
    </Page>
  );
}

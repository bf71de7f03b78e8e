import { Page } from '../../components/base/Page';
import { Text } from '../../components/base/Text';
import { BikePicker } from '../../components/BikePicker';
import { useAppDispatch } from '../../redux/hooks';
import { bikePicked } from '../../redux/settingsSlice';

export function BikePage() {
  const dispatch = useAppDispatch();
  return (
    <Page title="What do you ride?">
      <Text>Wind moves some bikes more than others. You can change this in Settings.</Text>
      <BikePicker value={null} onPick={bike => dispatch(bikePicked(bike))} />
    </Page>
  );
}

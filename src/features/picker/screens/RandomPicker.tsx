import { reportFailure } from '../../../components/common/toast';
import { setWish, useJournal } from '../../../store/journal';
import { updateSettings, useSettings } from '../../../store/settings';
import type { ScreenProps } from '../../../types/routes';
import { usePick } from '../hooks/usePick';
import { RandomPickerView } from './RandomPicker.view';

export function RandomPicker({ navigation }: ScreenProps<'RandomPicker'>) {
  const options = useSettings();
  const statuses = useJournal(state => state.statuses);
  const { pick, pickAgain } = usePick(options);
  return (
    <RandomPickerView
      options={options}
      pick={pick}
      statuses={statuses}
      onOptions={changes => reportFailure(updateSettings(changes))}
      onPickAgain={pickAgain}
      onWish={(iso2, wished) => reportFailure(setWish(iso2, wished))}
      onDetails={iso2 => navigation.navigate('CountryDetail', { iso2 })}
      onClose={navigation.goBack}
    />
  );
}

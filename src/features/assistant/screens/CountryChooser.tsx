import { useCallback } from 'react';
import { chooseCountry } from '../../../store/chats';
import { useJournal } from '../../../store/journal';
import type { ScreenProps } from '../../../types/routes';
import { CountryChooserView } from './CountryChooser.view';

export function CountryChooser({ navigation }: ScreenProps<'CountryChooser'>) {
  const statuses = useJournal(state => state.statuses);
  const choose = useCallback(
    (countryIso2: string) => {
      chooseCountry(countryIso2);
      navigation.popTo('Tabs', { screen: 'Assistant' });
    },
    [navigation],
  );
  return (
    <CountryChooserView
      statuses={statuses}
      onChoose={choose}
      onBack={navigation.goBack}
    />
  );
}

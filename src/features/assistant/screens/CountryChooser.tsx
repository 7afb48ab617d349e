import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { CountrySearch } from '../../../components/common/CountrySearch';
import { chooseCountry } from '../../../store/chats';
import { useJournal } from '../../../store/journal';
import type { ScreenProps } from '../../../types/routes';

export function CountryChooser({ navigation }: ScreenProps<'CountryChooser'>) {
  const { t } = useTranslation();
  const statuses = useJournal(state => state.statuses);
  const choose = useCallback(
    (countryIso2: string) => {
      chooseCountry(countryIso2);
      navigation.popTo('Tabs', { screen: 'Assistant' });
    },
    [navigation],
  );
  return (
    <CountrySearch
      title={t('assistant.chooseCountry')}
      statuses={statuses}
      onChoose={choose}
      onBack={navigation.goBack}
    />
  );
}

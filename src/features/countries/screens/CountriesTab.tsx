import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { NO_FILTERS } from '../../../domain/search';
import { useJournalSoon } from '../../../hooks/useJournalSoon';
import { CountriesTabView } from './CountriesTab.view';

export function CountriesTab() {
  const navigation = useNavigation();
  const statuses = useJournalSoon('statuses');
  const [filters, setFilters] = useState(NO_FILTERS);
  const openCountry = useCallback(
    (iso2: string) => {
      Keyboard.dismiss();
      navigation.navigate('CountryDetail', { iso2 });
    },
    [navigation],
  );
  const changeFilters = useCallback(
    (changes: Partial<typeof filters>) =>
      setFilters(old => ({ ...old, ...changes })),
    [],
  );
  return (
    <CountriesTabView
      filters={filters}
      statuses={statuses}
      onFilter={changeFilters}
      onOpen={openCountry}
    />
  );
}

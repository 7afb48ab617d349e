import {
  useFocusEffect,
  useNavigation,
  useRoute,
  useScrollToTop,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { CountryListRef } from '../../../components/common/CountryList';
import type { Field } from '../../../components/ui/TextField';
import { NO_FILTERS } from '../../../domain/search';
import { useKeyboardShown } from '../../../hooks/useKeyboardShown';
import { useSelectionBack } from '../../../hooks/useSelectionBack';
import { useJournal } from '../../../store/journal';
import {
  startSelecting,
  stopSelecting,
  toggleSelected,
  useSelection,
} from '../../../store/selection';
import type { StackRoutes, TabRoutes } from '../../../types/routes';
import { CountriesTabView } from './CountriesTab.view';

export function CountriesTab() {
  const navigation =
    useNavigation<NavigationProp<StackRoutes & TabRoutes, 'Countries'>>();
  const statuses = useJournal(journal => journal.statuses);
  const selected = useSelection(selection => selection.codes);
  const selecting = selected !== null;
  const search = useRef<Field>(null);
  const list: CountryListRef = useRef(null);
  useScrollToTop(list);
  useSelectionBack();

  const { continent, status } =
    useRoute<RouteProp<TabRoutes, 'Countries'>>().params ?? {};
  const [filters, setFilters] = useState(NO_FILTERS);
  useEffect(() => {
    if (continent || status) {
      setFilters({
        query: '',
        continent: continent ?? 'all',
        status: status ?? 'all',
      });
      // Cleared, so that asking for the same filters again is a change.
      navigation.setParams({ continent: undefined, status: undefined });
    }
  }, [continent, status, navigation]);
  const changeFilters = useCallback(
    (changes: Partial<typeof filters>) =>
      setFilters(old => ({ ...old, ...changes })),
    [],
  );

  // A trip is typed in name by name, each replacing the last, with one tap for each.
  useFocusEffect(
    useCallback(() => {
      if (selecting && useSelection.getState().codes?.length === 0) {
        search.current?.selectAll();
      }
    }, [selecting]),
  );

  const searching = filters.query !== '';
  const choose = useCallback(
    (iso2: string) => {
      if (selecting) {
        toggleSelected(iso2);
        if (searching) {
          search.current?.selectAll();
        }
      } else {
        Keyboard.dismiss();
        navigation.navigate('CountryDetail', { iso2 });
      }
    },
    [selecting, searching, navigation],
  );

  return (
    <CountriesTabView
      filters={filters}
      statuses={statuses}
      selected={selected}
      keyboardShown={useKeyboardShown()}
      search={search}
      list={list}
      onFilter={changeFilters}
      onChoose={choose}
      onSelect={startSelecting}
      onCancel={() => {
        Keyboard.dismiss();
        stopSelecting();
      }}
      onContinue={() => {
        Keyboard.dismiss();
        navigation.navigate('TripSheet');
      }}
    />
  );
}

import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useShowCountries } from '../../../hooks/useShowCountries';
import { useJournal } from '../../../store/journal';
import type { Counted } from '../components/StatLines';
import { StatsTabView } from './StatsTab.view';

export function StatsTab() {
  const navigation = useNavigation();
  const statuses = useJournal(journal => journal.statuses);
  const stampCount = useJournal(({ visits }) =>
    visits.reduce((sum, visit) => sum + visit.stampCount, 0),
  );
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);
  const showCountries = useShowCountries();
  const openCount = useCallback(
    (counted: Counted) =>
      counted === 'stamps'
        ? navigation.navigate('AllStamps')
        : showCountries({ status: counted }),
    [navigation, showCountries],
  );
  return (
    <StatsTabView
      statuses={statuses}
      stampCount={stampCount}
      scroller={scroller}
      onShowCountries={showCountries}
      onOpenCount={openCount}
    />
  );
}

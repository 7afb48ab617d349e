import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useShowCountries } from '../../../hooks/useShowCountries';
import { useJournal } from '../../../store/journal';
import { StatsTabView } from './StatsTab.view';

export function StatsTab() {
  const navigation = useNavigation();
  const statuses = useJournal(journal => journal.statuses);
  const stampCount = useJournal(({ visits }) =>
    visits.reduce((sum, visit) => sum + visit.stampCount, 0),
  );
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);
  return (
    <StatsTabView
      statuses={statuses}
      stampCount={stampCount}
      scroller={scroller}
      onShowCountries={useShowCountries()}
      onShowStamps={() => navigation.navigate('AllStamps')}
    />
  );
}

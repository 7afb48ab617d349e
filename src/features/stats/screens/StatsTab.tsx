import { useNavigation } from '@react-navigation/native';
import { useJournal } from '../../../store/journal';
import { StatsTabView } from './StatsTab.view';

export function StatsTab() {
  const navigation = useNavigation();
  const statuses = useJournal(state => state.statuses);
  const stampCount = useJournal(state =>
    state.visits.reduce((sum, visit) => sum + visit.stampCount, 0),
  );
  return (
    <StatsTabView
      statuses={statuses}
      stampCount={stampCount}
      onBrowse={() => navigation.navigate('Tabs', { screen: 'Countries' })}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useJournalSoon } from '../../../hooks/useJournalSoon';
import { StatsTabView } from './StatsTab.view';

export function StatsTab() {
  const navigation = useNavigation();
  const statuses = useJournalSoon('statuses');
  const stampCount = useJournalSoon('visits').reduce(
    (sum, visit) => sum + visit.stampCount,
    0,
  );
  return (
    <StatsTabView
      statuses={statuses}
      stampCount={stampCount}
      onBrowse={() => navigation.navigate('Tabs', { screen: 'Countries' })}
    />
  );
}

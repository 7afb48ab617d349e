import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { FirstStampPrompt } from '../../../components/common/FirstStampPrompt';
import { Screen } from '../../../components/common/Screen';
import { VisitedMap } from '../../../components/common/VisitedMap';
import { Card } from '../../../components/ui/Card';
import { measureProgress } from '../../../domain/progress';
import type { Statuses } from '../../../domain/status';
import type { TabRoutes } from '../../../types/routes';
import { ProgressRing } from '../components/ProgressRing';
import {
  ContinentLine,
  CountLine,
  type Counted,
} from '../components/StatLines';
import { useStyles } from './StatsTab.styles';

interface Props {
  statuses: Statuses;
  stampCount: number;
  scroller?: Ref<ScrollView>;
  onShowCountries: (filters?: TabRoutes['Countries']) => void;
  onOpenCount: (counted: Counted) => void;
}

export function StatsTabView(props: Props) {
  const { statuses, stampCount, onShowCountries } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const progress = measureProgress(statuses);
  const counts = [
    ['visited', t('status.visited'), progress.visited],
    ['wish', t('status.wish'), progress.wish],
    ['stamps', t('stamps.title'), stampCount],
  ] as const;

  return (
    <Screen scrolls scroller={props.scroller} title={t('tab.Stats')}>
      <Card style={styles.summary}>
        <ProgressRing
          percent={progress.percent}
          caption={t('stats.ofTheWorld')}
        />
        <View style={styles.counts}>
          {counts.map(([counted, label, value]) => (
            <CountLine
              key={counted}
              counted={counted}
              label={label}
              value={value}
              onOpen={props.onOpenCount}
            />
          ))}
        </View>
      </Card>
      {stampCount === 0 && (
        <FirstStampPrompt
          title={t('stats.empty')}
          onBrowse={() => onShowCountries()}
        />
      )}
      <View style={styles.map}>
        <VisitedMap statuses={statuses} />
      </View>
      <Card style={styles.continents}>
        {progress.continents.map(share => (
          <ContinentLine
            key={share.continent}
            {...share}
            label={t(`continent.${share.continent}`)}
            onOpen={onShowCountries}
          />
        ))}
      </Card>
    </Screen>
  );
}

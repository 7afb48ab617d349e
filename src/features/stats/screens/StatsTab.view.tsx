import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FirstStampPrompt } from '../../../components/common/FirstStampPrompt';
import { Screen } from '../../../components/common/Screen';
import { VisitedMap } from '../../../components/common/VisitedMap';
import { Card } from '../../../components/ui/Card';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { measureProgress } from '../../../domain/progress';
import type { Statuses } from '../../../domain/status';
import { ProgressRing } from '../components/ProgressRing';
import { useStyles } from './StatsTab.styles';

interface Props {
  statuses: Statuses;
  stampCount: number;
  onBrowse: () => void;
}

export function StatsTabView({ statuses, stampCount, onBrowse }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const progress = measureProgress(statuses);
  const counts = [
    {
      id: 'visited',
      label: t('status.visited'),
      value: progress.visited,
      color: 'primary',
    },
    {
      id: 'wish',
      label: t('status.wish'),
      value: progress.wish,
      color: 'wishText',
    },
    {
      id: 'stamps',
      label: t('stamps.title'),
      value: stampCount,
      color: 'text',
    },
  ] as const;

  return (
    <Screen scrolls title={t('tab.Stats')}>
      <Card style={styles.summary}>
        <ProgressRing
          percent={progress.percent}
          caption={t('stats.ofTheWorld')}
        />
        <View style={styles.counts}>
          {counts.map(({ id, label, value, color }) => (
            <View key={id} accessible style={styles.line}>
              <Text variant="detail" color="textSecondary" style={styles.name}>
                {label}
              </Text>
              <Text testID={`count-${id}`} variant="headline" color={color}>
                {value}
              </Text>
            </View>
          ))}
        </View>
      </Card>
      {stampCount === 0 && (
        <FirstStampPrompt title={t('stats.empty')} onBrowse={onBrowse} />
      )}
      <View style={styles.map}>
        <VisitedMap statuses={statuses} />
      </View>
      <Card style={styles.continents}>
        {progress.continents.map(({ continent, visited, total }) => (
          <View key={continent} style={styles.continent}>
            <View accessible style={styles.line}>
              <Text variant="label" style={styles.name}>
                {t(`continent.${continent}`)}
              </Text>
              <Text
                testID={`count-${continent}`}
                variant="detail"
                color="textSecondary"
              >
                {`${visited} / ${total}`}
              </Text>
            </View>
            <ProgressBar
              label={t(`continent.${continent}`)}
              value={visited}
              total={total}
            />
          </View>
        ))}
      </Card>
    </Screen>
  );
}

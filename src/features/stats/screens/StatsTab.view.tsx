import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { FirstStampPrompt } from '../../../components/common/FirstStampPrompt';
import { Screen } from '../../../components/common/Screen';
import { VisitedMap } from '../../../components/common/VisitedMap';
import { Card } from '../../../components/ui/Card';
import { Chevron } from '../../../components/ui/Chevron';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { measureProgress } from '../../../domain/progress';
import type { Statuses } from '../../../domain/status';
import type { TabRoutes } from '../../../types/routes';
import { ProgressRing } from '../components/ProgressRing';
import { useStyles } from './StatsTab.styles';

interface Props {
  statuses: Statuses;
  stampCount: number;
  scroller?: Ref<ScrollView>;
  onShowCountries: (filters?: TabRoutes['Countries']) => void;
  onShowStamps: () => void;
}

export function StatsTabView(props: Props) {
  const { statuses, stampCount, onShowCountries } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const progress = measureProgress(statuses);
  const counts = [
    {
      id: 'visited',
      label: t('status.visited'),
      value: progress.visited,
      color: 'primary',
      open: () => onShowCountries({ status: 'visited' }),
    },
    {
      id: 'wish',
      label: t('status.wish'),
      value: progress.wish,
      color: 'wishText',
      open: () => onShowCountries({ status: 'wish' }),
    },
    {
      id: 'stamps',
      label: t('stamps.title'),
      value: stampCount,
      color: 'text',
      open: props.onShowStamps,
    },
  ] as const;

  return (
    <Screen scrolls scroller={props.scroller} title={t('tab.Stats')}>
      <Card style={styles.summary}>
        <ProgressRing
          percent={progress.percent}
          caption={t('stats.ofTheWorld')}
        />
        <View style={styles.counts}>
          {counts.map(({ id, label, value, color, open }) => (
            <Touchable
              key={id}
              onPress={open}
              style={[styles.line, styles.target]}
            >
              <Text variant="detail" color="textSecondary" style={styles.name}>
                {label}
              </Text>
              <Text testID={`count-${id}`} variant="headline" color={color}>
                {value}
              </Text>
              <Chevron />
            </Touchable>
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
        {progress.continents.map(({ continent, visited, total }) => (
          <Touchable
            key={continent}
            aria-label={`${t(`continent.${continent}`)} ${visited} / ${total}`}
            onPress={() => onShowCountries({ continent })}
            style={[styles.continent, styles.target]}
          >
            <View style={styles.line}>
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
          </Touchable>
        ))}
      </Card>
    </Screen>
  );
}

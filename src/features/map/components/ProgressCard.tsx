import List from 'lucide-react-native/icons/list';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { formatPercent, type Progress } from '../../../domain/progress';
import { floatingShadow, space } from '../../../theme/measures';

interface Props {
  progress: Progress;
  onOpenList: () => void;
}

export const ProgressCard = memo(({ progress, onOpenList }: Props) => {
  const { t } = useTranslation();
  const { visited, total, percent } = progress;
  return (
    <Card style={styles.card}>
      <View style={styles.progress}>
        <View style={styles.figures}>
          <Text variant="detail" color="textSecondary" style={styles.count}>
            <Text variant="tabTitle" color="primary">
              {visited}
            </Text>
            {t('map.outOf', { total })}
          </Text>
          <Text variant="rowTitle">{formatPercent(percent)}</Text>
        </View>
        <ProgressBar label={t('map.progress')} value={visited} total={total} />
        {visited === 0 && (
          <Text variant="caption" color="textSecondary">
            {t('map.hint')}
          </Text>
        )}
      </View>
      <IconButton
        label={t('map.list')}
        icon={List}
        color="textSecondary"
        onPress={onOpenList}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    boxShadow: floatingShadow,
  },
  progress: {
    flex: 1,
    gap: 6,
    margin: space.xs,
    marginLeft: 12,
    marginBottom: space.row,
  },
  figures: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: space.s,
  },
  count: { flexShrink: 1, lineHeight: 28 },
});

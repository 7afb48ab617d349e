import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/measures';
import { Text } from '../ui/Text';

export function LengthCounter({
  length,
  limit,
}: {
  length: number;
  limit: number;
}) {
  const { t } = useTranslation();
  const over = length > limit;
  return (
    <View style={styles.row}>
      {over && (
        <Text
          role="alert"
          variant="caption"
          color="danger"
          style={styles.problem}
        >
          {t('common.tooLong', { limit })}
        </Text>
      )}
      <Text variant="caption" color={over ? 'danger' : 'textSecondary'}>
        {`${length} / ${limit}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.s },
  problem: { flex: 1 },
});

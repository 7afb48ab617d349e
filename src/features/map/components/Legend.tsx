import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FILL } from '../../../components/common/map/colors';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { STATUSES } from '../../../domain/status';
import { floatingShadow, space } from '../../../theme/measures';
import { usePalette } from '../../../theme/ThemeProvider';

export function Legend() {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Card role="group" aria-label={t('map.legend')} style={styles.card}>
      {STATUSES.map(status => (
        <View key={status} style={styles.row}>
          <View
            style={[styles.swatch, { backgroundColor: palette[FILL[status]] }]}
          />
          <Text variant="badge">{t(`status.${status}`)}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.row, gap: 2, boxShadow: floatingShadow },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});

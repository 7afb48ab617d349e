import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FILL } from '../../../components/common/map/colors';
import { Text } from '../../../components/ui/Text';
import { STATUSES } from '../../../domain/status';
import { floatingShadow, radius, space } from '../../../theme/measures';
import { themedStyles } from '../../../theme/themedStyles';
import { usePalette } from '../../../theme/ThemeProvider';

export const Legend = memo(() => {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View role="group" aria-label={t('map.legend')} style={styles.strip}>
      {[...STATUSES, 'other' as const].map(tone => (
        <View key={tone} style={styles.entry}>
          <View
            style={[styles.swatch, { backgroundColor: palette[FILL[tone]] }]}
          />
          <Text variant="tabLabel">
            {t(tone === 'other' ? 'map.other' : `status.${tone}`)}
          </Text>
        </View>
      ))}
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.s,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.badge,
    backgroundColor: palette.card,
    boxShadow: floatingShadow,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  swatch: {
    width: 10,
    height: 10,
    borderRadius: 3,
    borderWidth: 0.5,
    borderColor: palette.inputBorder,
  },
}));

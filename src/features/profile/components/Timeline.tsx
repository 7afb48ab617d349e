import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { getCountry } from '../../../domain/catalogue';
import { nameIn } from '../../../domain/language';
import { buildTimeline, type Visit } from '../../../domain/timeline';
import { useLanguage } from '../../../i18n/useLanguage';
import { space } from '../../../theme/measures';
import { themedStyles } from '../../../theme/themedStyles';

interface Props {
  visits: Visit[];
  onOpenYear?: (year: string) => void;
}

export const Timeline = memo(({ visits }: Props) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {buildTimeline(visits).map(({ year, countries }) => (
        <View key={year} accessible testID="timeline-year" style={styles.year}>
          <View style={styles.heading}>
            <Text variant="rowTitle" color="primary">
              {year}
            </Text>
            <Text variant="label">
              {t('profile.newCountries', { count: countries.length })}
            </Text>
          </View>
          <Text variant="detail" color="textSecondary">
            {countries
              .map(iso2 => nameIn(getCountry(iso2), language))
              .join(t('common.listSeparator'))}
          </Text>
        </View>
      ))}
    </Card>
  );
});

const useStyles = themedStyles(palette => ({
  card: { gap: 14 },
  year: {
    paddingLeft: 12,
    borderLeftWidth: 3,
    borderLeftColor: palette.primary,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
}));

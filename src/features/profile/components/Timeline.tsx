import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Chevron } from '../../../components/ui/Chevron';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { getCountry } from '../../../domain/catalogue';
import { nameIn } from '../../../domain/language';
import { buildTimeline, type Visit } from '../../../domain/timeline';
import { useLanguage } from '../../../i18n/useLanguage';
import { size, space } from '../../../theme/measures';
import { themedStyles } from '../../../theme/themedStyles';

interface YearProps {
  year: string;
  count: number;
  names: string;
  onOpen: (year: string) => void;
}

// Given only texts and numbers, so that a save redraws only its own year.
const Year = memo(({ year, count, names, onOpen }: YearProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      testID="timeline-year"
      accessibilityHint={t('journal.openYear')}
      onPress={() => onOpen(year)}
      style={styles.year}
    >
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="rowTitle" color="primary">
            {year}
          </Text>
          <Text variant="label">{t('profile.newCountries', { count })}</Text>
        </View>
        <Text variant="detail" color="textSecondary">
          {names}
        </Text>
      </View>
      <Chevron />
    </Touchable>
  );
});

interface Props {
  visits: Visit[];
  onOpenYear: (year: string) => void;
}

export const Timeline = memo(({ visits, onOpenYear }: Props) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const separator = t('common.listSeparator');
  return (
    <Card style={styles.card}>
      {buildTimeline(visits).map(({ year, countries }) => (
        <Year
          key={year}
          year={year}
          count={countries.length}
          names={countries
            .map(iso2 => nameIn(getCountry(iso2), language))
            .join(separator)}
          onOpen={onOpenYear}
        />
      ))}
    </Card>
  );
});

const useStyles = themedStyles(palette => ({
  card: { gap: 14 },
  texts: { flex: 1 },
  year: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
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

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Country } from '../../domain/catalogue';
import { nameIn } from '../../domain/language';
import type { CountryStatus } from '../../domain/status';
import { useLanguage } from '../../i18n/useLanguage';
import { space } from '../../theme/measures';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Flag } from './Flag';

export function CountryCard({
  country,
  status,
}: {
  country: Country;
  status: CountryStatus;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card testID="country-card" style={styles.card}>
      <Flag country={country} size={52} />
      <View style={styles.texts}>
        <Text variant="headline">{nameIn(country, language)}</Text>
        <View style={styles.facts}>
          <Text variant="detail" color="textSecondary">
            {t(`continent.${country.continent}`)}
          </Text>
          <Badge tone={status} label={t(`status.${status}`)} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.m,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: '60%', gap: space.xs },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
  },
});

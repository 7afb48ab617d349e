import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceChips } from '../../../components/ui/ChoiceChips';
import { CONTINENTS } from '../../../domain/catalogue';
import type { CountryFilters } from '../../../domain/search';
import { STATUSES } from '../../../domain/status';
import { space } from '../../../theme/measures';
import { themedStyles } from '../../../theme/themedStyles';

interface Props extends Omit<CountryFilters, 'query'> {
  onFilter: (changes: Partial<CountryFilters>) => void;
}

export const FilterChips = memo(({ continent, status, onFilter }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.rows}>
      <ChoiceChips
        label={t('common.continent')}
        options={['all', ...CONTINENTS]}
        chosen={continent}
        labelOf={option =>
          t(option === 'all' ? 'common.all' : `continent.${option}`)
        }
        onChoose={option => onFilter({ continent: option })}
      />
      <ChoiceChips
        label={t('countries.status')}
        options={['all', ...STATUSES]}
        chosen={status}
        labelOf={option =>
          t(option === 'all' ? 'common.all' : `status.${option}`)
        }
        onChoose={option => onFilter({ status: option })}
      />
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  rows: {
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
}));

import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Country } from '../../domain/catalogue';
import { nameIn } from '../../domain/language';
import {
  statusOf,
  type CountryStatus,
  type Statuses,
} from '../../domain/status';
import { useLanguage } from '../../i18n/useLanguage';
import { Badge } from '../ui/Badge';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Row';
import { CardList } from './CardList';
import { Flag } from './Flag';

interface RowProps {
  country: Country;
  status: CountryStatus;
  onChoose: (iso2: string) => void;
}

const CountryRow = memo(({ country, status, onChoose }: RowProps) => {
  const { t } = useTranslation();
  return (
    <Row
      testID={`country-${country.iso2}`}
      title={nameIn(country, useLanguage())}
      leading={<Flag country={country} />}
      trailing={<Badge tone={status} label={t(`status.${status}`)} />}
      onPress={() => onChoose(country.iso2)}
    />
  );
});

interface Props {
  countries: readonly Country[];
  statuses: Statuses;
  /** The list returns to its top when this changes. */
  filters: unknown;
  onChoose: (iso2: string) => void;
  onClearFilters: () => void;
}

export function CountryList({
  countries,
  statuses,
  filters,
  onChoose,
  onClearFilters,
}: Props) {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Country>>(null);
  useEffect(() => list.current?.scrollToTop(), [filters]);
  const renderItem = useCallback(
    ({ item }: { item: Country }) => (
      <CountryRow
        country={item}
        status={statusOf(statuses, item.iso2)}
        onChoose={onChoose}
      />
    ),
    [statuses, onChoose],
  );
  return (
    <CardList
      ref={list}
      testID="country-list"
      data={countries}
      renderItem={renderItem}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={t('countries.noMatch')}
          action={{
            label: t('countries.clearFilters'),
            onPress: onClearFilters,
          }}
        />
      }
    />
  );
}

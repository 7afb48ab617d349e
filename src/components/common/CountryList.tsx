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
  name: string;
  status: CountryStatus;
  statusLabel: string;
  onChoose: (iso2: string) => void;
}

// Its words come from the list, since a translation hook in every row is slow to mount.
const CountryRow = memo(
  ({ country, name, status, statusLabel, onChoose }: RowProps) => (
    <Row
      testID={`country-${country.iso2}`}
      title={name}
      leading={<Flag country={country} />}
      trailing={<Badge tone={status} label={statusLabel} />}
      onPress={() => onChoose(country.iso2)}
    />
  ),
);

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
  const language = useLanguage();
  const list = useRef<FlashListRef<Country>>(null);
  useEffect(() => list.current?.scrollToTop(), [filters]);
  const renderItem = useCallback(
    ({ item }: { item: Country }) => (
      <CountryRow
        country={item}
        name={nameIn(item, language)}
        status={statusOf(statuses, item.iso2)}
        statusLabel={t(`status.${statusOf(statuses, item.iso2)}`)}
        onChoose={onChoose}
      />
    ),
    [statuses, language, t, onChoose],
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

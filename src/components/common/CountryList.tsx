import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useCallback, useEffect, useRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { COUNTRIES, type Country } from '../../domain/catalogue';
import { nameIn } from '../../domain/language';
import { findOtherLand } from '../../domain/search';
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
import { Tick } from './Tick';

interface RowProps {
  country: Country;
  name: string;
  status: CountryStatus;
  statusLabel: string;
  /** Undefined unless countries are being selected. */
  checked: boolean | undefined;
  onChoose: (iso2: string) => void;
}

// Its words come from the list, since a translation hook in every row is slow to mount.
const CountryRow = memo(
  ({ country, name, status, statusLabel, checked, onChoose }: RowProps) => (
    <Row
      testID={`country-${country.iso2}`}
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      title={name}
      leading={
        <>
          {checked !== undefined && <Tick checked={checked} />}
          <Flag country={country} />
        </>
      }
      trailing={<Badge tone={status} label={statusLabel} />}
      onPress={() => onChoose(country.iso2)}
    />
  ),
);

function NoMatch({ query, onClear }: { query: string; onClear: () => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const land = findOtherLand(query, language);
  return (
    <EmptyState
      icon={SearchX}
      title={
        land
          ? t('map.otherLand', {
              name: nameIn(land, language),
              total: COUNTRIES.length,
            })
          : t('countries.noMatch')
      }
      action={{ label: t('countries.clearFilters'), onPress: onClear }}
    />
  );
}

export type CountryListRef = RefObject<FlashListRef<Country> | null>;

interface Props {
  countries: readonly Country[];
  statuses: Statuses;
  query?: string;
  /** The list returns to its top when this or the query changes. */
  filters?: unknown;
  /** Turns the rows into checkboxes. */
  selected?: readonly string[] | null;
  ref?: CountryListRef;
  onChoose: (iso2: string) => void;
  onClearFilters: () => void;
}

export function CountryList(props: Props) {
  const { statuses, query = '', filters, selected, onChoose } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const ownRef: CountryListRef = useRef(null);
  const list = props.ref ?? ownRef;
  useEffect(() => list.current?.scrollToTop(), [list, query, filters]);
  const renderItem = useCallback(
    ({ item }: { item: Country }) => (
      <CountryRow
        country={item}
        name={nameIn(item, language)}
        status={statusOf(statuses, item.iso2)}
        statusLabel={t(`status.${statusOf(statuses, item.iso2)}`)}
        checked={selected?.includes(item.iso2)}
        onChoose={onChoose}
      />
    ),
    [statuses, selected, language, t, onChoose],
  );
  return (
    <CardList
      ref={list}
      testID="country-list"
      data={props.countries}
      renderItem={renderItem}
      ListEmptyComponent={
        <NoMatch query={query} onClear={props.onClearFilters} />
      }
    />
  );
}

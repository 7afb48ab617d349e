import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { CountryList } from '../../../components/common/CountryList';
import { Screen } from '../../../components/common/Screen';
import { SearchField } from '../../../components/common/SearchField';
import {
  filterCountries,
  NO_FILTERS,
  type CountryFilters,
} from '../../../domain/search';
import type { Statuses } from '../../../domain/status';
import { useLanguage } from '../../../i18n/useLanguage';
import { FilterChips } from '../components/FilterChips';

interface Props {
  filters: CountryFilters;
  statuses: Statuses;
  onFilter: (changes: Partial<CountryFilters>) => void;
  onOpen: (iso2: string) => void;
}

export function CountriesTabView({
  filters,
  statuses,
  onFilter,
  onOpen,
}: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const countries = useMemo(
    () => filterCountries(filters, language, statuses),
    [filters, language, statuses],
  );
  return (
    <Screen title={t('tab.Countries')}>
      <SearchField
        query={filters.query}
        onChange={query => onFilter({ query })}
      />
      <FilterChips
        continent={filters.continent}
        status={filters.status}
        onFilter={onFilter}
      />
      <CountryList
        countries={countries}
        statuses={statuses}
        filters={filters}
        onChoose={onOpen}
        onClearFilters={() => onFilter(NO_FILTERS)}
      />
    </Screen>
  );
}

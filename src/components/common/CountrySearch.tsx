import { useMemo, useState } from 'react';
import { CountryList } from './CountryList';
import { Screen } from './Screen';
import { SearchField } from './SearchField';
import { searchCountries } from '../../domain/search';
import type { Statuses } from '../../domain/status';
import { useLanguage } from '../../i18n/useLanguage';

interface Props {
  title: string;
  statuses: Statuses;
  onChoose: (iso2: string) => void;
  onBack: () => void;
}

/** A page for choosing one country. */
export function CountrySearch({ title, statuses, onChoose, onBack }: Props) {
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const countries = useMemo(
    () => searchCountries(query, language),
    [query, language],
  );
  return (
    <Screen title={title} onBack={onBack}>
      <SearchField query={query} onChange={setQuery} />
      <CountryList
        countries={countries}
        statuses={statuses}
        query={query}
        onChoose={onChoose}
        onClearFilters={() => setQuery('')}
      />
    </Screen>
  );
}

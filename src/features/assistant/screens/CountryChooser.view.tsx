import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CountryList } from '../../../components/common/CountryList';
import { Screen } from '../../../components/common/Screen';
import { SearchField } from '../../../components/common/SearchField';
import { searchCountries } from '../../../domain/search';
import type { Statuses } from '../../../domain/status';
import { useLanguage } from '../../../i18n/useLanguage';

interface Props {
  statuses: Statuses;
  onChoose: (iso2: string) => void;
  onBack: () => void;
}

export function CountryChooserView({ statuses, onChoose, onBack }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const countries = useMemo(
    () => searchCountries(query, language),
    [query, language],
  );
  return (
    <Screen title={t('assistant.chooseCountry')} onBack={onBack}>
      <SearchField query={query} onChange={setQuery} />
      <CountryList
        countries={countries}
        statuses={statuses}
        filters={query}
        onChoose={onChoose}
        onClearFilters={() => setQuery('')}
      />
    </Screen>
  );
}

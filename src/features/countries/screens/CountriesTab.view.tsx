import { useMemo, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import {
  CountryList,
  type CountryListRef,
} from '../../../components/common/CountryList';
import { Screen } from '../../../components/common/Screen';
import { SearchField } from '../../../components/common/SearchField';
import { SelectionBar } from '../../../components/common/SelectionBar';
import { Text } from '../../../components/ui/Text';
import type { Field } from '../../../components/ui/TextField';
import { Touchable } from '../../../components/ui/Touchable';
import {
  filterCountries,
  NO_FILTERS,
  type CountryFilters,
} from '../../../domain/search';
import type { Statuses } from '../../../domain/status';
import { useLanguage } from '../../../i18n/useLanguage';
import { size, space } from '../../../theme/measures';
import { FilterChips } from '../components/FilterChips';

interface Props {
  filters: CountryFilters;
  statuses: Statuses;
  /** Null unless countries are being selected. */
  selected: readonly string[] | null;
  keyboardShown?: boolean;
  search?: Ref<Field>;
  list?: CountryListRef;
  onFilter: (changes: Partial<CountryFilters>) => void;
  onChoose: (iso2: string) => void;
  onSelect: () => void;
  onCancel: () => void;
  onContinue: () => void;
}

export function CountriesTabView(props: Props) {
  const { filters, statuses, selected, onFilter } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const countries = useMemo(
    () => filterCountries(filters, language, statuses),
    [filters, language, statuses],
  );
  const selectButton = (
    <Touchable
      aria-label={t('trip.selectLabel')}
      onPress={props.onSelect}
      style={styles.select}
    >
      {/* Any larger, it would break the title on a small phone. */}
      <Text variant="label" color="primary" maxFontSizeMultiplier={1.3}>
        {t('trip.select')}
      </Text>
    </Touchable>
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen title={t('tab.Countries')} actions={!selected && selectButton}>
        <SearchField
          ref={props.search}
          query={filters.query}
          onChange={query => onFilter({ query })}
        />
        {/* With the chips, the bar and a keyboard, a small phone has no room for a row. */}
        {!(selected && props.keyboardShown) && (
          <FilterChips
            continent={filters.continent}
            status={filters.status}
            onFilter={onFilter}
          />
        )}
        <CountryList
          ref={props.list}
          countries={countries}
          statuses={statuses}
          query={filters.query}
          filters={filters}
          selected={selected}
          onChoose={props.onChoose}
          onClearFilters={() => onFilter(NO_FILTERS)}
        />
        {selected && (
          <SelectionBar
            count={selected.length}
            onCancel={props.onCancel}
            onContinue={props.onContinue}
          />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  select: {
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.m,
  },
});

import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '../../../components/common/CardList';
import { FirstStampPrompt } from '../../../components/common/FirstStampPrompt';
import { LoadFailed } from '../../../components/common/LoadFailed';
import { Screen } from '../../../components/common/Screen';
import { ChoiceChips } from '../../../components/ui/ChoiceChips';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { getCountry } from '../../../domain/catalogue';
import { nameIn } from '../../../domain/language';
import type { Stamp } from '../../../domain/stamp';
import { withYearHeadings, type StampYear } from '../../../domain/timeline';
import { formatVisit } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { space } from '../../../theme/measures';
import { themedStyles } from '../../../theme/themedStyles';
import { JournalRow } from '../components/JournalRow';

/** A string is a year's heading. */
type Entry = Stamp | string;

const kindOf = (entry: Entry) => typeof entry;

interface Props {
  /** The one year shown, or undefined for all. */
  year: string | undefined;
  years: StampYear[];
  /** Undefined while they load. */
  stamps: Stamp[] | undefined;
  onRetryLoad?: () => void;
  onEndReached: () => void;
  onChooseYear: (year: string | undefined) => void;
  onOpen: (iso2: string) => void;
  onBrowse: () => void;
  onBack: () => void;
}

export function AllStampsView(props: Props) {
  const { year, years, stamps, onOpen } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const entries = useMemo(() => stamps && withYearHeadings(stamps), [stamps]);
  const list = useRef<FlashListRef<Entry>>(null);
  useEffect(() => list.current?.scrollToTop(), [year]);

  const renderItem = useCallback(
    ({ item }: { item: Entry }) =>
      typeof item === 'string' ? (
        <SectionTitle
          title={item}
          count={years.find(each => each.year === item)?.stampCount}
        />
      ) : (
        <JournalRow
          country={getCountry(item.countryIso2)}
          name={nameIn(getCountry(item.countryIso2), language)}
          date={formatVisit(t, item)}
          note={item.note}
          onOpen={onOpen}
        />
      ),
    [years, language, t, onOpen],
  );

  return (
    <Screen title={t('journal.title')} onBack={props.onBack}>
      <View style={styles.years}>
        <ChoiceChips
          label={t('stamps.year')}
          options={['all', ...years.map(each => each.year)]}
          chosen={year ?? 'all'}
          labelOf={option => (option === 'all' ? t('common.all') : option)}
          onChoose={option =>
            props.onChooseYear(option === 'all' ? undefined : option)
          }
        />
      </View>
      {props.onRetryLoad && (
        <View style={styles.failure}>
          <LoadFailed onRetry={props.onRetryLoad} />
        </View>
      )}
      <CardList
        ref={list}
        testID="journal"
        data={entries}
        renderItem={renderItem}
        getItemType={kindOf}
        onEndReached={props.onEndReached}
        onEndReachedThreshold={3}
        ListEmptyComponent={
          stamps && (
            <FirstStampPrompt
              title={
                year ? t('journal.noneInYear', { year }) : t('stamps.none')
              }
              onBrowse={props.onBrowse}
            />
          )
        }
      />
    </Screen>
  );
}

const useStyles = themedStyles(palette => ({
  failure: { padding: space.m, paddingBottom: 0 },
  years: {
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
}));

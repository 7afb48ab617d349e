import StampIcon from 'lucide-react-native/icons/stamp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LoadFailed } from '../../../components/common/LoadFailed';
import { Screen } from '../../../components/common/Screen';
import { SwipeList } from '../../../components/common/SwipeList';
import { EmptyState } from '../../../components/ui/EmptyState';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import type { Country } from '../../../domain/catalogue';
import { nameIn } from '../../../domain/language';
import type { Stamp } from '../../../domain/stamp';
import type { CountryStatus } from '../../../domain/status';
import { useLanguage } from '../../../i18n/useLanguage';
import { space } from '../../../theme/measures';
import {
  CountrySummary,
  type CountryActions,
} from '../components/CountrySummary';
import { StampRow } from '../components/StampRow';

interface Props {
  country: Country;
  status: CountryStatus;
  stampCount: number;
  /** Undefined while they load. */
  stamps: Stamp[] | undefined;
  onEndReached: () => void;
  onRetryLoad?: () => void;
  onBack: () => void;
  actions: CountryActions;
  onEdit: (stamp: Stamp) => void;
  onDelete: (stamp: Stamp) => void;
}

export function CountryDetailView(props: Props) {
  const { country, status, stamps } = props;
  const { t } = useTranslation();
  const header = (
    <View style={styles.header}>
      <CountrySummary
        country={country}
        status={status}
        actions={props.actions}
      />
      <SectionTitle title={t('stamps.title')} count={props.stampCount} />
      {props.onRetryLoad && <LoadFailed onRetry={props.onRetryLoad} />}
      {status !== 'visited' && (
        <EmptyState
          icon={StampIcon}
          title={t('stamps.none')}
          detail={t('stamps.noneDetail')}
        />
      )}
    </View>
  );
  return (
    <Screen title={nameIn(country, useLanguage())} onBack={props.onBack}>
      <SwipeList
        testID="stamp-list"
        data={stamps}
        onEndReached={props.onEndReached}
        onEndReachedThreshold={3}
        ListHeaderComponent={header}
        onDelete={props.onDelete}
        renderRow={stamp => (
          <StampRow
            stamp={stamp}
            t={t}
            onEdit={props.onEdit}
            onDelete={props.onDelete}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.row, paddingBottom: space.row },
});

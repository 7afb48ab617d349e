import MapPin from 'lucide-react-native/icons/map-pin';
import Sparkles from 'lucide-react-native/icons/sparkles';
import StampIcon from 'lucide-react-native/icons/stamp';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountryCard } from '../../../components/common/CountryCard';
import { LoadFailed } from '../../../components/common/LoadFailed';
import { Screen } from '../../../components/common/Screen';
import { SwipeList } from '../../../components/common/SwipeList';
import { WishButton } from '../../../components/common/WishButton';
import { Button } from '../../../components/ui/Button';
import { ButtonPair } from '../../../components/ui/ButtonPair';
import { EmptyState } from '../../../components/ui/EmptyState';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import type { Country } from '../../../domain/catalogue';
import { nameIn } from '../../../domain/language';
import type { Stamp } from '../../../domain/stamp';
import type { CountryStatus } from '../../../domain/status';
import { useLanguage } from '../../../i18n/useLanguage';
import { StampRow } from '../components/StampRow';
import { styles } from './CountryDetail.styles';

interface Props {
  country: Country;
  status: CountryStatus;
  stampCount: number;
  /** Undefined while they load. */
  stamps: Stamp[] | undefined;
  onEndReached: () => void;
  onRetryLoad?: () => void;
  onBack: () => void;
  onStamp: () => void;
  onWish: (wished: boolean) => void;
  onAsk: () => void;
  onShowOnMap: () => void;
  onEdit: (stamp: Stamp) => void;
  onDelete: (stamp: Stamp) => void;
}

export function CountryDetailView(props: Props) {
  const { country, status, stamps } = props;
  const { t } = useTranslation();
  const header = (
    <View style={styles.header}>
      <CountryCard country={country} status={status} />
      <Button
        icon={StampIcon}
        label={t('stamps.add')}
        onPress={props.onStamp}
      />
      <WishButton status={status} onWish={props.onWish} />
      <ButtonPair>
        <Button
          kind="outline"
          icon={Sparkles}
          label={t('countries.askAssistant')}
          onPress={props.onAsk}
        />
        <Button
          kind="outline"
          icon={MapPin}
          label={t('countries.showOnMap')}
          onPress={props.onShowOnMap}
        />
      </ButtonPair>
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
            onEdit={props.onEdit}
            onDelete={props.onDelete}
          />
        )}
      />
    </Screen>
  );
}

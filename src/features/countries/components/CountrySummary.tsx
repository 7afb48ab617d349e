import MapPin from 'lucide-react-native/icons/map-pin';
import Sparkles from 'lucide-react-native/icons/sparkles';
import StampIcon from 'lucide-react-native/icons/stamp';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { CountryCard } from '../../../components/common/CountryCard';
import { WishButton } from '../../../components/common/WishButton';
import { Button } from '../../../components/ui/Button';
import { ButtonPair } from '../../../components/ui/ButtonPair';
import type { Country } from '../../../domain/catalogue';
import type { CountryStatus } from '../../../domain/status';

export interface CountryActions {
  onStamp: () => void;
  onWish: (wished: boolean) => void;
  onAsk: () => void;
  onShowOnMap: () => void;
}

interface Props {
  country: Country;
  status: CountryStatus;
  actions: CountryActions;
}

/** All that stands above a country's stamps, and is not redrawn when they arrive. */
export const CountrySummary = memo(({ country, status, actions }: Props) => {
  const { t } = useTranslation();
  return (
    <>
      <CountryCard country={country} status={status} />
      <Button
        icon={StampIcon}
        label={t('stamps.add')}
        onPress={actions.onStamp}
      />
      <WishButton status={status} onWish={actions.onWish} />
      <ButtonPair>
        <Button
          kind="outline"
          icon={Sparkles}
          label={t('countries.askAssistant')}
          onPress={actions.onAsk}
        />
        <Button
          kind="outline"
          icon={MapPin}
          label={t('countries.showOnMap')}
          onPress={actions.onShowOnMap}
        />
      </ButtonPair>
    </>
  );
});

import Dices from 'lucide-react-native/icons/dices';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountryCard } from '../../../components/common/CountryCard';
import { Sheet } from '../../../components/common/Sheet';
import { WishButton } from '../../../components/common/WishButton';
import { Button } from '../../../components/ui/Button';
import { ButtonPair } from '../../../components/ui/ButtonPair';
import { ChoiceChips } from '../../../components/ui/ChoiceChips';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Toggle } from '../../../components/ui/Toggle';
import { CONTINENTS, type Country } from '../../../domain/catalogue';
import type { PickerOptions } from '../../../domain/picker';
import { statusOf, type Statuses } from '../../../domain/status';
import { SpinningStamp } from '../components/SpinningStamp';
import { styles } from './RandomPicker.styles';

interface Props {
  options: PickerOptions;
  pick: Country | 'spinning' | 'none';
  statuses: Statuses;
  onOptions: (changes: Partial<PickerOptions>) => void;
  onPickAgain: () => void;
  onWish: (iso2: string, wished: boolean) => void;
  onDetails: (iso2: string) => void;
  onClose: () => void;
}

export function RandomPickerView(props: Props) {
  const { options, pick, statuses, onOptions } = props;
  const { t } = useTranslation();
  const country = typeof pick === 'object' ? pick : undefined;
  return (
    <Sheet
      title={t('picker.title')}
      onClose={props.onClose}
      footer={
        <ButtonPair>
          <Button
            kind="outline"
            label={t('picker.details')}
            disabled={!country}
            onPress={() => country && props.onDetails(country.iso2)}
            style={styles.action}
          />
          <Button
            icon={Dices}
            label={t('picker.pickAgain')}
            disabled={!country}
            onPress={props.onPickAgain}
          />
        </ButtonPair>
      }
    >
      <ChoiceChips
        label={t('common.continent')}
        options={['any', ...CONTINENTS]}
        chosen={options.pickerContinent}
        labelOf={option =>
          t(option === 'any' ? 'picker.any' : `continent.${option}`)
        }
        onChoose={pickerContinent => onOptions({ pickerContinent })}
        wrap
      />
      <Toggle
        label={t('picker.excludeVisited')}
        on={options.pickerExcludeVisited}
        onChange={pickerExcludeVisited => onOptions({ pickerExcludeVisited })}
      />
      <View aria-live="polite" style={styles.stage}>
        {pick === 'spinning' && <SpinningStamp />}
        {pick === 'none' && (
          <EmptyState icon={Trophy} title={t('picker.allStamped')} />
        )}
        {country && (
          <>
            <CountryCard
              country={country}
              status={statusOf(statuses, country.iso2)}
            />
            <WishButton
              status={statusOf(statuses, country.iso2)}
              onWish={wished => props.onWish(country.iso2, wished)}
            />
          </>
        )}
      </View>
    </Sheet>
  );
}

import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import { useTranslation } from 'react-i18next';
import type { CountryStatus } from '../../domain/status';
import { Button } from '../ui/Button';

interface Props {
  status: CountryStatus;
  onWish: (wished: boolean) => void;
}

/** Absent for a visited country. */
export function WishButton({ status, onWish }: Props) {
  const { t } = useTranslation();
  const wished = status === 'wish';
  return status === 'visited' ? null : (
    <Button
      kind="outline"
      icon={wished ? HeartOff : Heart}
      label={t(wished ? 'common.removeWish' : 'common.addWish')}
      onPress={() => onWish(!wished)}
    />
  );
}

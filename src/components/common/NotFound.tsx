import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from './Screen';

export function NotFound({ onLeave }: { onLeave: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen scrolls title={t('common.notFound')} onBack={onLeave}>
      <EmptyState
        icon={MapPinOff}
        title={t('common.notFoundDetail')}
        action={{ label: t('common.goToMap'), onPress: onLeave }}
      />
    </Screen>
  );
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../../components/common/Screen';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import type { StorageProblem } from '../../../domain/storageProblem';

interface Props {
  problem: StorageProblem | 'crash';
  /** The ways on, besides Retry. */
  offers: { label: string; onPress: () => void; destroys?: boolean }[];
  busy: boolean;
  onRetry: () => void;
}

export function RescueView({ problem, offers, busy, onRetry }: Props) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen scrolls title={t('common.appName')}>
      <EmptyState
        icon={CircleAlert}
        title={t(`storage.${problem}`)}
        detail={t(`storage.${problem}Detail`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
      {offers.map(({ label, onPress, destroys }) => (
        <Button
          key={label}
          kind={destroys ? 'dangerOutline' : 'outline'}
          label={label}
          disabled={busy}
          onPress={onPress}
        />
      ))}
      {/* No tab bar is here to keep clear of the home bar. */}
      <View style={{ height: bottom }} />
    </Screen>
  );
}

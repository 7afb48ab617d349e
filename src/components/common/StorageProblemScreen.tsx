import Database from 'lucide-react-native/icons/database';
import { useTranslation } from 'react-i18next';
import type { StorageProblem } from '../../domain/storageProblem';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from './Screen';

interface Props {
  problem: StorageProblem;
  onRetry: () => void;
}

export function StorageProblemScreen({ problem, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <Screen scrolls title={t('common.appName')}>
      <EmptyState
        icon={Database}
        title={t(`storage.${problem}`)}
        detail={t(`storage.${problem}Detail`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/common/ConfirmDialog';
import { showToast } from '../../../components/common/toast';
import type { WritePhase } from '../hooks/useClosingWrite';

/**
 * Watches every way out of a sheet, Android's Back included. It asks before edits are
 * dropped, and refuses while a write may yet land or fail.
 */
export function LeaveGuard({
  hasEdits,
  phase,
}: {
  hasEdits: boolean;
  phase: WritePhase;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  usePreventRemove(
    phase === 'writing' || (phase === 'idle' && hasEdits),
    ({ data }) =>
      phase === 'writing'
        ? showToast(t('stamps.cannotClose'), 'info')
        : setHeldBack(data.action),
  );
  return (
    heldBack && (
      <ConfirmDialog
        title={t('stamps.discardTitle')}
        detail={t('stamps.discardDetail')}
        confirmLabel={t('stamps.discard')}
        cancelLabel={t('stamps.keepEditing')}
        onConfirm={() => navigation.dispatch(heldBack)}
        onCancel={() => setHeldBack(null)}
      />
    )
  );
}

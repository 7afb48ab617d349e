import { useTranslation } from 'react-i18next';
import { useBackup } from '../../../hooks/useBackup';
import { loadStores } from '../../../store/lifecycle';
import { RescueView } from './Rescue.view';

/** In place of screens that failed to draw. The database is still open. */
export function CrashRescue({ onRedraw }: { onRedraw: () => void }) {
  const { t } = useTranslation();
  const { busy, dialog, save, run } = useBackup();
  return (
    <>
      <RescueView
        problem="crash"
        offers={[{ label: t('backup.save'), onPress: save }]}
        busy={busy}
        onRetry={() => run(() => loadStores().then(onRedraw))}
      />
      {dialog}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import {
  reportFailure,
  showSaveFailed,
  showToast,
} from '../../../components/common/toast';
import { countHeld } from '../../../domain/backup/merge';
import type { StorageProblem } from '../../../domain/storageProblem';
import { useBackup } from '../../../hooks/useBackup';
import { describeHeld } from '../../../i18n/describeBackup';
import { saveUnopenedFile, startAfresh } from '../../../store/backup';
import { startApp } from '../../../store/lifecycle';
import { RescueView } from './Rescue.view';

/** In place of the app, when the database does not open. */
export function StorageRescue({ problem }: { problem: StorageProblem }) {
  const { t } = useTranslation();
  const { busy, dialog, run, ask, choose, reportRestore } = useBackup();

  const saveFile = () =>
    run(async () => {
      const saved = await saveUnopenedFile();
      if (saved === 'failed') {
        showSaveFailed();
      } else if (saved) {
        showToast(t('storage.fileSaved'));
      }
    });

  const restore = () =>
    choose(backup =>
      ask(
        {
          title: t('backup.restoreTitle'),
          detail: `${describeHeld(t, countHeld(backup))}\n${t('storage.deletesFile')}`,
          confirmLabel: t('storage.restoreConfirm'),
        },
        () => reportRestore(startAfresh(backup)),
      ),
    );

  const afresh = () =>
    ask(
      {
        title: t('storage.afreshTitle'),
        detail: t('storage.deletesFile'),
        confirmLabel: t('storage.afreshConfirm'),
      },
      () => reportFailure(startAfresh()),
    );

  // With any other problem the file may be sound, and cannot be reached.
  const offers =
    problem === 'corrupt' || problem === 'newer'
      ? [
          { label: t(`storage.${problem}Save`), onPress: saveFile },
          { label: t('backup.restore'), onPress: restore },
          { label: t('storage.afresh'), onPress: afresh, destroys: true },
        ]
      : [];
  return (
    <>
      <RescueView
        problem={problem}
        offers={offers}
        busy={busy}
        onRetry={() => run(startApp)}
      />
      {dialog}
    </>
  );
}

import { useRef, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../components/common/ConfirmDialog';
import {
  reportFailure,
  showSaveFailed,
  showToast,
} from '../components/common/toast';
import { BackupError, type Contents } from '../domain/backup/format';
import {
  describeChanges,
  describeFault,
  describeHeld,
} from '../i18n/describeBackup';
import { chooseBackup, previewRestore, saveBackup } from '../store/backup';
import { logFailure } from '../store/logFailure';

type Dialog = Omit<ComponentProps<typeof ConfirmDialog>, 'onCancel'>;

/** Saving and restoring, one job at a time, with the dialog that they speak through. */
export function useBackup() {
  const { t, i18n } = useTranslation();
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const [busy, setBusy] = useState(false);
  // State would come too late for a second press in the same frame.
  const running = useRef(false);

  async function run(job: () => Promise<unknown>) {
    if (running.current) {
      return;
    }
    running.current = true;
    setDialog(null);
    setBusy(true);
    try {
      await job();
    } catch (error) {
      logFailure('read for a restore', error);
      showToast(t('common.loadFailed'), 'error');
    }
    running.current = false;
    setBusy(false);
  }

  const tell = (title: string, lines: string[]) =>
    setDialog({ title, detail: lines.join('\n'), cancelLabel: t('common.ok') });

  const ask = (question: Dialog, job: () => Promise<unknown>) =>
    setDialog({ ...question, onConfirm: () => run(job) });

  async function reportRestore(write: Promise<boolean>) {
    if (await reportFailure(write)) {
      // Not this render's `t`: the backup may have changed the language.
      showToast(i18n.t('backup.restored'));
    }
  }

  async function offerMerge(backup: Contents) {
    const { summary, restore } = await previewRestore(backup);
    const held = describeHeld(t, summary.held);
    const changes = describeChanges(t, summary);
    if (changes.length === 0) {
      return tell(t('backup.nothingNew'), [held, t('backup.allHere')]);
    }
    ask(
      {
        title: t('backup.restoreTitle'),
        detail: [held, ...changes, t('backup.keepsYours')].join('\n'),
        confirmLabel: t('backup.restoreConfirm'),
        confirmKind: 'primary',
      },
      () => reportRestore(restore()),
    );
  }

  /** Has the traveller choose a file, and hands on a sound one. */
  const choose = (offer: (backup: Contents) => unknown) =>
    run(async () => {
      const backup = await chooseBackup();
      if (backup instanceof BackupError) {
        tell(t('backup.refused'), [
          describeFault(t, backup.fault),
          t('backup.unchanged'),
        ]);
      } else if (backup) {
        await offer(backup);
      }
    });

  const save = () =>
    run(async () => {
      const saved = await saveBackup();
      if (saved === 'failed') {
        showSaveFailed();
      } else if (saved?.leftOut) {
        tell(t('backup.saved'), [
          t('backup.leftOut', { count: saved.leftOut }),
        ]);
      } else if (saved) {
        showToast(t('backup.saved'));
      }
    });

  return {
    busy,
    dialog: dialog && (
      <ConfirmDialog {...dialog} onCancel={() => setDialog(null)} />
    ),
    save,
    restore: () => choose(offerMerge),
    run,
    ask,
    choose,
    reportRestore,
  };
}

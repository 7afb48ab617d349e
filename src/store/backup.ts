// Files that the traveller saves and restores. A file dialog that is closed gives null.
import {
  deleteDatabaseFile,
  saveDatabaseFile,
  saveJsonFile,
  withChosenFile,
} from '../db/files';
import {
  BackupError,
  SIZE_LIMIT_MB,
  type Contents,
} from '../domain/backup/format';
import { planMerge, summarise, type Merge } from '../domain/backup/merge';
import { readBackup } from '../domain/backup/read';
import { writeBackup } from '../domain/backup/write';
import { reloadChats } from './chats';
import { commit, repository } from './database';
import { loadJournal } from './journal';
import { startApp, useLifecycle } from './lifecycle';
import { logFailure } from './logFailure';
import { keepLastView } from './mapView';
import { loadSettings } from './settings';
import { today } from './today';

const fileName = (ending: string) => `country-visits-${today()}.${ending}`;

function failedToSave(error: unknown) {
  logFailure('file save', error);
  return 'failed' as const;
}

/** Gives the number of stored rows that had to be left out. */
export async function saveBackup() {
  try {
    const { text, leftOut } = await writeBackup(
      await repository.readContents(),
      new Date(),
    );
    return (await saveJsonFile(fileName('json'), text)) ? { leftOut } : null;
  } catch (error) {
    return failedToSave(error);
  }
}

export async function chooseBackup() {
  try {
    return await withChosenFile(async file => {
      if (file.size > SIZE_LIMIT_MB * 1024 * 1024) {
        throw new BackupError({ kind: 'tooLarge' });
      }
      return readBackup(await file.text());
    });
  } catch (error) {
    if (error instanceof BackupError) {
      return error;
    }
    logFailure('file read', error);
    return new BackupError({ kind: 'unreadable' });
  }
}

const restore = (plan: () => Merge | Promise<Merge>) =>
  commit(
    async () => repository.saveMerge(await plan()),
    () => Promise.all([loadSettings(), loadJournal(), reloadChats()]),
  );

const planFor = async (backup: Contents) =>
  planMerge(await repository.readContents(), backup);

/** What restoring would do, and the way to do it. */
export async function previewRestore(backup: Contents) {
  const merge = await planFor(backup);
  return {
    summary: summarise(backup, merge),
    restore: () => restore(() => merge),
  };
}

/** For a database that does not open. */
export const saveUnopenedFile = () =>
  saveDatabaseFile(fileName('db')).then(saved => saved || null, failedToSave);

/** Deletes a database that does not open, and starts with none or with the backup. */
export async function startAfresh(backup?: Contents) {
  if (!(await commit(deleteDatabaseFile, () => keepLastView(null)))) {
    return false;
  }
  await startApp();
  return (
    useLifecycle.getState().phase === 'ready' &&
    (!backup || restore(() => planFor(backup)))
  );
}

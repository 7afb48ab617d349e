// The system's file dialogs, and the database as a file. A dialog that is closed gives false or null.
import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
  saveDocuments,
} from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';
import { DATABASE_NAME, type ChosenFile } from './driver';

/** The dialog saves a copy of a file, which waits here meanwhile. */
const OUTBOX = `${Dirs.CacheDir}/outbox`;
// Where react-native-sqlite-storage puts it, on Android and on iOS.
const DATABASE = `${Dirs.DatabaseDir ?? `${Dirs.LibraryDir}/LocalDatabase`}/${DATABASE_NAME}`;

function nullIfClosed(error: unknown) {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

async function remove(path: string) {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}

/** An app that is ended with the dialog open leaves its file behind. */
export const emptyOutbox = () => remove(OUTBOX);

async function save(
  fileName: string,
  mimeType: string,
  write: (path: string) => Promise<void>,
) {
  const path = `${OUTBOX}/${fileName}`;
  await emptyOutbox();
  try {
    await FileSystem.mkdir(OUTBOX);
    await write(path);
    const saved = await saveDocuments({
      sourceUris: [encodeURI(`file://${path}`)],
      fileName,
      mimeType,
      copy: true,
    }).catch(nullIfClosed);
    if (saved?.[0].error) {
      throw new Error(saved[0].error);
    }
    return saved !== null;
  } finally {
    await emptyOutbox();
  }
}

export const saveJsonFile = (name: string, text: string) =>
  save(name, 'application/json', path => FileSystem.writeFile(path, text));

export const saveDatabaseFile = (name: string) =>
  save(name, 'application/octet-stream', path => FileSystem.cp(DATABASE, path));

export async function deleteDatabaseFile() {
  for (const ending of ['-journal', '-wal', '-shm', '']) {
    await remove(DATABASE + ending);
  }
}

/** Offers every type, since a mail program may have renamed the file. */
export async function withChosenFile<Result>(
  read: (file: ChosenFile) => Promise<Result>,
) {
  // Opened where it is: by default iOS would leave a copy in the app's folder.
  const [file] = (await pick({ mode: 'open' }).catch(nullIfClosed)) ?? [];
  if (!file) {
    return null;
  }
  try {
    return await read({
      size: file.size ?? 0,
      text: () => FileSystem.readFile(file.uri),
    });
  } finally {
    await releaseSecureAccess([file.uri]);
  }
}

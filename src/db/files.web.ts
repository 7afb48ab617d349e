import { sqliteWorker } from './browser/sqliteWorker.web';
import type { ChosenFile } from './driver';

/** Safari starts a download some time after the click. */
const DOWNLOAD_START_MS = 30_000;

function download(name: string, content: BlobPart, type: string) {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  return true;
}

export const saveJsonFile = async (name: string, text: string) =>
  download(name, text, 'application/json');

export async function saveDatabaseFile(name: string) {
  const bytes = await sqliteWorker().sqlite.readFile();
  return download(
    name,
    new Uint8Array(bytes ?? []),
    'application/octet-stream',
  );
}

export const deleteDatabaseFile = () => sqliteWorker().sqlite.deleteFile();

// Unlike File.text(), a FileReader heeds a UTF-16 byte order mark.
const textOf = (file: File) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsText(file);
  });

export async function withChosenFile<Result>(
  read: (file: ChosenFile) => Promise<Result>,
) {
  // Safari sends no events to an input outside the page.
  const input = document.body.appendChild(document.createElement('input'));
  input.type = 'file';
  input.hidden = true;
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  return file ? read({ size: file.size, text: () => textOf(file) }) : null;
}

// Reads and writes a browser's journal behind the app's back.
import { expect, type Page } from '@playwright/test';

/** A page of the same origin that does not start the app. */
const leaveApp = (page: Page, site: string) => page.goto(`${site}/icon.svg`);

/**
 * Runs in the page. SQLite's pool keeps each file under a random name, after a header
 * with its real name and its kind.
 */
async function exchangePoolFile(given?: string) {
  const [name, headerSize, kindAt, mainDatabase] = [
    '/journal.db\0',
    4096,
    512,
    0x100,
  ] as const;
  let folder = await navigator.storage.getDirectory();
  for (const part of ['journal', '.opaque']) {
    folder = await folder.getDirectoryHandle(part, { create: true });
  }
  const handles = [];
  for await (const handle of folder.values()) {
    handles.push(handle as FileSystemFileHandle);
  }
  if (given === undefined) {
    for (const handle of handles) {
      const file = await handle.getFile();
      if ((await file.slice(0, name.length).text()) === name) {
        const bytes = new Uint8Array(
          await file.slice(headerSize).arrayBuffer(),
        );
        return btoa(Array.from(bytes, n => String.fromCharCode(n)).join(''));
      }
    }
    return '';
  }
  await Promise.all(handles.map(handle => folder.removeEntry(handle.name)));
  const header = new Uint8Array(headerSize);
  new TextEncoder().encodeInto(name, header);
  new DataView(header.buffer).setUint32(kindAt, mainDatabase);
  const handle = await folder.getFileHandle('given', { create: true });
  const writer = await handle.createWritable();
  await writer.write(header);
  await writer.write(Uint8Array.from(atob(given), char => char.charCodeAt(0)));
  await writer.close();
  return given;
}

/** Puts a file where the browser build keeps its database, or with none reads the one there. */
export async function storedFile(page: Page, file?: Buffer, site = '') {
  await leaveApp(page, site);
  let base64 = '';
  // The app's worker takes a moment to let go of its files.
  await expect(async () => {
    base64 = await page.evaluate(exchangePoolFile, file?.toString('base64'));
  }).toPass({ timeout: 10_000 });
  return Buffer.from(base64, 'base64');
}

/** The same for IndexedDB, where version 0.1.0 kept the file. With none there, it is empty. */
export async function releasedFile(page: Page, file?: Buffer, site = '') {
  await leaveApp(page, site);
  const base64 = await page.evaluate(
    given =>
      new Promise<string>(resolve => {
        const opening = indexedDB.open('country-visit-tracker');
        opening.onupgradeneeded = () =>
          given === undefined
            ? opening.transaction?.abort()
            : opening.result.createObjectStore('files');
        opening.onerror = () => resolve('');
        opening.onsuccess = () => {
          const transaction = opening.result.transaction('files', 'readwrite');
          const files = transaction.objectStore('files');
          if (given !== undefined) {
            files.put(
              Uint8Array.from(atob(given), char => char.charCodeAt(0)),
              'journal.db',
            );
          }
          const reading = files.get('journal.db');
          transaction.oncomplete = () => {
            opening.result.close();
            resolve(
              btoa(
                Array.from<number, string>(reading.result, byte =>
                  String.fromCharCode(byte),
                ).join(''),
              ),
            );
          };
        };
      }),
    file?.toString('base64'),
  );
  return Buffer.from(base64, 'base64');
}

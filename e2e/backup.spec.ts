import { readFileSync } from 'node:fs';
import { journalFile, storedFile, TRAVELLER } from '../scripts/sampleJournal';
import { button, expect, openWith, shown, test } from './support/app';

async function saveBackup(page) {
  const downloading = page.waitForEvent('download');
  await button(page, 'Save a backup').tap();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(
    /^country-visits-\d{4}-\d\d-\d\d\.json$/,
  );
  await expect(shown(page, 'Backup saved')).toBeVisible();
  return readFileSync(await download.path(), 'utf8');
}

async function choose(page, buffer, name = 'Restore a backup') {
  const choosing = page.waitForEvent('filechooser');
  await button(page, name).tap();
  await (
    await choosing
  ).setFiles({ name: 'renamed.txt', mimeType: 'text/plain', buffer });
}

const undated = text => text.replace(/"savedAt": .*/, '');

test('a backup saved in one browser brings the journal to an empty one', async ({
  page,
}) => {
  await openWith(page, { ...TRAVELLER, theme: 'dark' }, '/profile');
  const backup = await saveBackup(page);

  await openWith(page, {}, '/profile');
  await choose(
    page,
    Buffer.from(`\ufeff${backup}`),
    'Have a backup? Restore it',
  );
  await expect(page.getByRole('dialog')).toContainText(
    'adds 24 stamps, 9 wishes, 1 chat',
  );
  await button(page, 'Restore').tap();
  await expect(page.getByTestId('recent-stamp')).toHaveCount(10);
  await page.reload();
  expect(undated(await saveBackup(page))).toBe(undated(backup));

  await choose(page, Buffer.from(`\ufeff${backup}`, 'utf16le'));
  await expect(shown(page, 'Nothing to add')).toBeVisible();
  await button(page, 'OK').tap();
  await choose(page, Buffer.from(backup.slice(0, 999)));
  await expect(page.getByRole('dialog')).toContainText('It is cut off');
});

test('a damaged database is saved, and then replaced by a backup', async ({
  page,
}) => {
  await openWith(page, TRAVELLER, '/profile');
  const backup = await saveBackup(page);
  const damaged = journalFile(TRAVELLER).fill(0xff, 4096, 4400);
  await storedFile(page, damaged);
  await page.goto('/stats');

  const downloading = page.waitForEvent('download');
  await button(page, 'Save the damaged file').tap();
  expect(readFileSync(await (await downloading).path()).equals(damaged)).toBe(
    true,
  );
  await choose(page, Buffer.from(backup));
  await button(page, 'Delete and restore').tap();
  await expect(page.getByTestId('count-stamps')).toHaveText('24');
});

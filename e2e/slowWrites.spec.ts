import { button, expect, shown, test } from './support/app';

/** Keeps the next commit from the disk for 11 s. */
const holdStorage = page =>
  page.workers()[0].evaluate(() => {
    const files = FileSystemSyncAccessHandle.prototype;
    const { flush } = files;
    files.flush = function () {
      files.flush = flush;
      for (const end = Date.now() + 11_000; Date.now() < end;);
      flush.call(this);
    };
  });

test('a save that takes 11 s says that it is still saving, and then lands once', async ({
  page,
}) => {
  await page.goto('/country/FR');
  await button(page, 'Stamp visit').tap();
  await page.getByLabel('Note').fill('Paris');
  await holdStorage(page);
  await button(page, 'Save').tap();
  await expect(shown(page, 'Still saving…')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Stamped!', {
    timeout: 20_000,
  });
  await expect(shown(page, 'Still saving…')).toHaveCount(0);
  await page.reload();
  await expect(page.getByTestId('stamp')).toHaveCount(1);
});

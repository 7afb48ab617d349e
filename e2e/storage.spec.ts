import { journalFile, storedFile, TRAVELLER } from '../scripts/sampleJournal';
import {
  button,
  expect,
  expectStats,
  shown,
  stampVisit,
  test,
} from './support/app';

test('a second tab waits for the first, and overwrites nothing', async ({
  page,
  context,
}) => {
  await page.goto('/country/FR');
  await stampVisit(page, '2023-05-14');
  const second = await context.newPage();
  await second.goto('/country/JP');
  await expect(shown(second, 'Open in another tab')).toBeVisible();

  await page.bringToFront();
  await stampVisit(page, '2024-01-02');
  await page.close();
  await button(second, 'Retry').tap();
  await stampVisit(second, '2024-04-01');
  await second.goto('/stats');
  await expect(second.getByTestId('count-stamps')).toHaveText('3');
});

test('a write that the browser refuses keeps the sheet, and changes nothing', async ({
  page,
}) => {
  const starting = page.waitForEvent('worker');
  await page.goto('/country/FR');
  const worker = await starting;
  await button(page, 'Stamp visit').tap();
  await page.getByLabel('Note').fill('Paris');
  await worker.evaluate(() => {
    const { write } = FileSystemSyncAccessHandle.prototype;
    let writes = 0;
    // Part of the way through the commit.
    FileSystemSyncAccessHandle.prototype.write = function (...args) {
      if (++writes === 5) {
        throw new DOMException('Full', 'QuotaExceededError');
      }
      return write.apply(this, args);
    };
  });
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toHaveText("Couldn't save — try again");
  await expect(page.getByLabel('Note')).toHaveValue('Paris');

  // The next write must not carry the failed one with it.
  await button(page, 'Close').tap();
  await button(page, 'Discard').tap();
  await button(page, 'Add to wish list').tap();
  await expect(button(page, 'Remove from wish list')).toBeVisible();
  await page.goto('/stats');
  await expectStats(page, '0%', 0, 1);
});

for (const { fault, spoil, message } of [
  {
    fault: 'a bad header',
    spoil: file => file.fill('junk', 0, 100),
    message: 'is damaged',
  },
  {
    fault: 'a bad page',
    spoil: file => file.fill(0xff, 4096, 4400),
    message: 'is damaged',
  },
  {
    fault: 'a later version',
    spoil: file => file.fill(9, 63, 64),
    message: 'is from a newer version',
  },
]) {
  test(`a database with ${fault} is left as it is`, async ({ page }) => {
    const file = spoil(journalFile(TRAVELLER));
    await storedFile(page, file);
    await page.goto('/');
    await button(page, 'Retry').tap();
    await expect(shown(page, `Your travel data ${message}`)).toBeVisible();
    expect((await storedFile(page)).equals(file)).toBe(true);
  });
}

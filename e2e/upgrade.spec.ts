// The journal that version 0.1.0 left in IndexedDB, and what stays in the browser's profile.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { releasedFile, storedFile } from '../scripts/browserStorage';
import { chromiumOptions } from '../scripts/chromium';
import { journalFile, TRAVELLER } from '../scripts/sampleJournal';
import { button, expect, shown, stampVisit, test } from './support/app';
import { keepTapsSingle } from './support/singleTaps';

const VERSION_1 = readFileSync(
  path.join(__dirname, '../__tests__/fixtures/journal-v1.db'),
);
const WORKER = '**/sqlite.worker*';

async function expectStamps(page, count) {
  await page.goto('/stats');
  await expect(page.getByTestId('count-stamps')).toHaveText(String(count));
}

/** Runs in the worker. From its nth step on disk nothing more is done, as if it were killed. */
function dieAt(steps) {
  const files = FileSystemSyncAccessHandle.prototype;
  for (const [owner, name] of [
    [files, 'write'],
    [files, 'truncate'],
    [files, 'flush'],
    [IDBObjectStore.prototype, 'put'],
    [IDBFactory.prototype, 'deleteDatabase'],
  ]) {
    const real = owner[name];
    owner[name] = function (...args) {
      if (--steps > 0) {
        return real.apply(this, args);
      }
      if (steps === 0 && name === 'write') {
        real.call(
          this,
          new Uint8Array(args[0]).slice(0, args[0].byteLength / 2),
          args[1],
        );
      }
      throw new Error('Killed');
    };
  }
}

test('the released journal moves over once, whole', async ({ page }) => {
  await releasedFile(page, VERSION_1);
  await expectStamps(page, 4);
  expect(await releasedFile(page)).toHaveLength(0);
  const moved = await storedFile(page);
  for (const text of ['Best time to visit Peru?', '要帶多少現金？']) {
    expect(moved.includes(text)).toBe(true);
  }

  // As a cached copy of the old site would leave it.
  await releasedFile(page, journalFile({}));
  await expectStamps(page, 4);
});

test('killed in the middle of the move or the migration, it loses nothing', async ({
  browser,
  baseURL,
}) => {
  test.slow();
  let killed = true;
  let step = 0;
  while (killed) {
    step += 3;
    const page = await browser.newPage({ baseURL });
    await releasedFile(page, VERSION_1);
    await page.route(WORKER, async route => {
      const response = await route.fetch();
      await route.fulfill({
        response,
        body: `(${dieAt})(${step});${await response.text()}`,
      });
    });
    await page.goto('/stats');
    const opened = page.getByTestId('count-stamps');
    await expect(opened.or(button(page, 'Retry'))).toBeVisible();
    killed = !(await opened.isVisible());

    await page.unroute(WORKER);
    await expectStamps(page, 4);
    expect(await releasedFile(page)).toHaveLength(0);
    await page.close();
  }
  expect(step).toBeGreaterThan(20);
});

test('a released file that is no database stays until the traveller lets it go', async ({
  page,
}) => {
  const damaged = Buffer.from(VERSION_1).fill('junk', 0, 100);
  await releasedFile(page, damaged);
  await page.goto('/stats');
  const downloading = page.waitForEvent('download');
  await button(page, 'Save the damaged file').tap();
  expect(readFileSync(await (await downloading).path()).equals(damaged)).toBe(
    true,
  );
  expect((await releasedFile(page)).equals(damaged)).toBe(true);

  await page.goto('/stats');
  await button(page, 'Start afresh').tap();
  await button(page, 'Delete and start afresh').tap();
  await expect(page.getByTestId('count-stamps')).toHaveText('0');
  expect(await releasedFile(page)).toHaveLength(0);
});

test("after an erase, no note is in the browser's profile folder", async ({
  baseURL,
}, { outputDir }) => {
  const profile = path.join(outputDir, 'profile');
  async function inBrowser(visit) {
    const context = await chromium.launchPersistentContext(profile, {
      ...chromiumOptions,
      baseURL,
      hasTouch: true,
    });
    const page = await context.newPage();
    await keepTapsSingle(page);
    await visit(page);
    await context.close();
  }
  const filesWith = text =>
    readdirSync(profile, { recursive: true, withFileTypes: true })
      .filter(entry => entry.isFile())
      .map(entry => path.join(entry.parentPath, entry.name))
      .filter(file => {
        const bytes = readFileSync(file);
        return bytes.includes(text) || bytes.includes(text, 0, 'utf16le');
      });

  await inBrowser(async page => {
    // The old version stored the whole file again at each save.
    await releasedFile(
      page,
      journalFile({ stamps: [['FR', '2020-01-01', 'Cherry blossom']] }),
    );
    await releasedFile(page, journalFile(TRAVELLER));
  });
  expect(filesWith('Cherry blossom')).not.toEqual([]);

  await inBrowser(async page => {
    await page.goto('/country/IT');
    await stampVisit(page, '2023-05-14', 'Secret picnic');
  });
  expect(filesWith('Secret picnic')).not.toEqual([]);

  await inBrowser(async page => {
    await page.goto('/profile');
    for (const name of ['Erase all data', 'Continue', 'Erase everything']) {
      await button(page, name).tap();
    }
    await expect(shown(page, 'All data erased')).toBeVisible();
  });
  expect(
    ['Cherry blossom', 'Secret picnic', 'Inca Trail'].flatMap(filesWith),
  ).toEqual([]);
});

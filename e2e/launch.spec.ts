import { TRAVELLER } from '../scripts/sampleJournal';
import { button, expect, openWith, shown, test } from './support/app';

const PARTS = {
  "the page's script": '**/assets/index-*.js',
  "the screens' code": '**/assets/runApp-*.js',
  "SQLite's worker": '**/assets/sqlite.worker-*.js',
  "SQLite's WebAssembly": '**/assets/*.wasm',
};

for (const [part, address] of Object.entries(PARTS)) {
  test(`a failed download of ${part} says so, and Retry works`, async ({
    browser,
    baseURL,
  }) => {
    // Not the usual page, which fails a test at the first error.
    const page = await browser.newPage({ baseURL });
    await page.route(address, route => route.abort());
    await openWith(page, TRAVELLER, '/stats');
    await button(page, 'Retry').click();
    await expect(shown(page, "The app couldn't be downloaded")).toBeVisible();
    await page.unroute(address);
    await button(page, 'Retry').click({ delay: 500 });
    await expect(page.getByTestId('count-stamps')).toHaveText('24');
    await page.close();
  });

  test(`a slow download of ${part} shows a sign`, async ({ page }) => {
    let release;
    const held = new Promise(resolve => (release = resolve));
    await page.route(address, route => held.then(() => route.continue()));
    await page.goto('/stats', { waitUntil: 'commit' });
    await expect(shown(page, 'Opening your journal…')).toBeVisible();
    release();
    await expect(page.getByTestId('count-stamps')).toHaveText('0');
    await expect(shown(page, 'Opening your journal…')).toHaveCount(0);
  });
}

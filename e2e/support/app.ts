import { test as base, expect, type Page } from '@playwright/test';
import { journalFile, storedFile } from '../../scripts/sampleJournal';
import { keepTapsSingle } from './singleTaps';
import { fingersOn } from './touch';

export { expect };

/** Fails any test in which the app throws, or asks another host for anything. */
export const test = base.extend<{ allowedOrigins: string[] }>({
  allowedOrigins: [[], { option: true }],
  page: async ({ page, context, baseURL, allowedOrigins }, run) => {
    const faults = [];
    page.on('pageerror', error => faults.push(error.message));
    context.on('request', request => {
      const url = request.url();
      if (
        ![baseURL, 'data:', ...allowedOrigins].some(start =>
          url.startsWith(start),
        )
      ) {
        faults.push(`Asked for ${url}`);
      }
    });
    await keepTapsSingle(page);
    await run(page);
    expect(faults).toEqual([]);
  },
});

export const button = (within, name) =>
  within.getByRole('button', { name, exact: true });
export const openTab = (page: Page, name) =>
  page.getByRole('tab', { name }).tap();
export const shown = (page: Page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** Opens the app on a journal that is there already. */
export async function openWith(page: Page, journal, address = '/map') {
  await storedFile(page, journalFile(journal));
  await page.goto(address);
}

/** From Country Detail, and back to it. */
export async function stampVisit(page: Page, date, note?) {
  await button(page, 'Stamp visit').tap();
  await page.getByLabel('Visit date').fill(date);
  if (note) {
    await page.getByLabel('Note').fill(note);
  }
  await button(page, 'Save').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function expectStats(page: Page, percent, visited, wish) {
  await openTab(page, 'Stats');
  await expect(page.getByTestId('world-percent')).toHaveText(percent);
  await expect(page.getByTestId('count-visited')).toHaveText(String(visited));
  await expect(page.getByTestId('count-wish')).toHaveText(String(wish));
}

/** Drags a finger leftwards across an element. */
export async function swipeAway(page: Page, element) {
  const { x, y, width, height } = await element.boundingBox();
  const from = { x: x + width * 0.7, y: y + height / 2 };
  await (await fingersOn(page)).drag(from, { ...from, x: from.x - 150 });
}

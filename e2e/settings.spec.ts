import { storedFile, TRAVELLER } from '../scripts/sampleJournal';
import { palettes } from '../src/theme/palette';
import {
  button,
  expect,
  expectStats,
  openTab,
  openWith,
  shown,
  test,
} from './support/app';
import { fingersOn } from './support/touch';
import { fillOf } from './support/map';

const rgb = hex =>
  `rgb(${[1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16)).join(', ')})`;

/** Runs in the page: every background, fill and stroke in the app. */
function paints() {
  return [...document.querySelectorAll('#root *')].flatMap(element => {
    const { backgroundColor, fill, stroke } = getComputedStyle(element);
    return [backgroundColor, fill, stroke];
  });
}

const {
  page: lightPage,
  card,
  primary,
  mapSea,
  mapUnexplored,
  divider,
} = palettes.light;
const LIGHT = [lightPage, card, primary, mapSea, mapUnexplored, divider].map(
  rgb,
);
const lightAmong = colors => LIGHT.filter(color => colors.includes(color));

test('check 11: Dark redraws every screen at once, and is the first frame after a restart', async ({
  page,
}) => {
  await openWith(page, { ...TRAVELLER, theme: 'light' });
  for (const tab of ['Countries', 'Assistant', 'Stats', 'Profile']) {
    await openTab(page, tab);
  }
  expect(lightAmong(await page.evaluate(paints))).toEqual(LIGHT);
  await button(page, 'Dark').tap();
  await expect
    .poll(async () => lightAmong(await page.evaluate(paints)))
    .toEqual([]);
  await button(page, '繁體中文').tap();
  await openTab(page, '地圖');
  expect(await fillOf(page, 'FR')).toBe(palettes.dark.primary);

  await page.addInitScript(`
    window.seen = { paints: new Set(), text: '' };
    requestAnimationFrame(function look() {
      (${paints})().forEach(paint => seen.paints.add(paint));
      seen.text += document.querySelector('#root')?.textContent ?? '';
      requestAnimationFrame(look);
    });`);
  await page.reload();
  await page.waitForFunction('seen.text.includes("地圖")');
  expect(lightAmong(await page.evaluate('[...seen.paints]'))).toEqual([]);
  expect(await page.evaluate('seen.text')).not.toContain('Stats');
});

test('System follows the browser live', async ({ page }) => {
  await page.goto('/stats');
  await expect(shown(page, 'Stamp your first country')).toBeVisible();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect
    .poll(async () => lightAmong(await page.evaluate(paints)))
    .toEqual([]);
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'language', { value: 'zh-HK' });
    window.dispatchEvent(new Event('languagechange'));
  });
  await expect(shown(page, '蓋下你的第一個印章')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'zh-Hant');
});

test('a double tap on the edge of Continue leaves the second question waiting', async ({
  page,
}) => {
  await openWith(page, TRAVELLER, '/profile');
  await button(page, 'Erase all data').tap();
  const { x, y, width, height } = await button(page, 'Continue').boundingBox();
  const fingers = await fingersOn(page);
  await fingers.doubleTap({ x: x + width / 2, y: y + height - 4 }, 120);
  await page.waitForTimeout(500);
  await expect(button(page, 'Erase everything')).toBeVisible();
  await expect(page.getByTestId('recent-stamp')).toHaveCount(10);
});

test('check 12: erasing asks twice, and leaves the first run and no trace', async ({
  page,
}) => {
  await openWith(page, { ...TRAVELLER, theme: 'dark' }, '/profile');
  await button(page, 'Erase all data').tap();
  await button(page, 'Continue').tap();
  await button(page, 'Cancel').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByTestId('recent-stamp')).toHaveCount(10);

  for (const name of ['Erase all data', 'Continue', 'Erase everything']) {
    await button(page, name).tap();
  }
  await expect(
    shown(page, 'Your journey starts with the first stamp'),
  ).toBeVisible();
  await expectStats(page, '0%', 0, 0);
  await expect(shown(page, 'Stamp your first country')).toBeVisible();
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
  expect((await storedFile(page)).toString()).not.toMatch(/Lyon|Kyoto|Peru/);
});

test("Settings are one tap from the top of Profile, and its tab's button leads back", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openWith(page, TRAVELLER, '/profile');
  await button(page, 'Settings').tap();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeInViewport({
    ratio: 1,
  });
  await expect(button(page, '简体中文')).toBeInViewport({ ratio: 1 });
  await openTab(page, 'Profile');
  await expect(button(page, 'All stamps')).toBeInViewport({ ratio: 1 });
});

import { COUNTRIES } from '../src/domain/catalogue';
import { button, expect, openTab, openWith, shown, test } from './support/app';

const rows = page =>
  page.getByTestId(/^country-[A-Z]{2}$/).filter({ visible: true });

test('check 7: 日本, typed through an input method, lists Japan; with Europe, nothing', async ({
  page,
  context,
}) => {
  await page.goto('/profile');
  await button(page, '简体中文').tap();
  await openTab(page, '国家/地区');
  const field = page.getByLabel('搜索国家/地区');
  await field.tap();
  const session = await context.newCDPSession(page);
  for (const text of ['r', 'ri', 'ri b', 'ri ben']) {
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await session.send('Input.insertText', { text: '日本' });
  await expect(field).toHaveValue('日本');
  await expect(rows(page)).toHaveText([/日本/]);

  await button(page, '欧洲').tap();
  await expect(shown(page, '没有匹配的国家/地区')).toBeVisible();
  await button(page, '清除筛选').tap();
  await expect(field).toHaveValue('');
  await expect(page.getByTestId('country-AL')).toBeInViewport();
});

test('the query, filters and scroll position survive Country Detail and other tabs', async ({
  page,
}) => {
  await page.goto('/countries');
  await page.getByLabel('Search countries').fill('a');
  await button(page, 'Africa').tap();
  await rows(page).first().hover();
  await page.mouse.wheel(0, 1500);
  const row = page.getByTestId('country-KE');
  await row.hover();
  const place = await row.boundingBox();

  await row.tap();
  await button(page, 'Add to wish list').tap();
  await button(page, 'Back').tap();
  await expect(row).toContainText('Wish');
  await expect.poll(() => row.boundingBox()).toEqual(place);
  await openTab(page, 'Stats');
  await openTab(page, 'Countries');
  await expect.poll(() => row.boundingBox()).toEqual(place);
  await expect(page.getByLabel('Search countries')).toHaveValue('a');

  await button(page, 'Asia').tap();
  await expect(page.getByTestId('country-AF')).toBeInViewport();
});

test('check 8: with all of Oceania stamped, the picker says so', async ({
  page,
}) => {
  const oceania = COUNTRIES.filter(country => country.continent === 'OC');
  await openWith(page, {
    stamps: oceania.map(({ iso2 }) => [iso2, '2020-01-01']),
  });
  await button(page, 'Surprise me').tap();
  const sheet = page.getByRole('dialog');
  await button(sheet, 'Oceania').tap();
  await expect(
    sheet.getByRole('switch', { name: 'Exclude visited' }),
  ).toBeChecked();
  await expect(
    shown(page, 'Every country here is stamped — change the filter'),
  ).toBeVisible();

  await button(sheet, 'South America').tap();
  await button(sheet, 'Add to wish list').tap();
  await button(sheet, 'Details').tap();
  await expect(
    page.getByTestId('country-card').filter({ visible: true }),
  ).toContainText('South AmericaWish');
});

test("Surprise me, Details and the browser's Back keep the suggestion", async ({
  page,
}) => {
  await page.goto('/map');
  await button(page, 'Surprise me').tap();
  const card = page.getByRole('dialog').getByTestId('country-card');
  const suggestion = await card.textContent();
  await button(page, 'Details').tap();
  await expect(button(page, 'Stamp visit')).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Pick again')).toBeEnabled();
  await expect(card).toHaveText(suggestion);
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const [tab, top] of [
    ['Countries', 'country-AF'],
    ['Stats', 'world-percent'],
  ]) {
    test(`tapping ${tab} again scrolls it to its top`, async ({ page }) => {
      await page.goto(`/${tab.toLowerCase()}`);
      await page.getByTestId(top).hover();
      await page.mouse.wheel(0, 900);
      await expect(page.getByTestId(top)).not.toBeInViewport();
      await openTab(page, tab);
      await expect(page.getByTestId(top)).toBeInViewport();
    });
  }
});

test('reduced motion skips the spin', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/map');
  await button(page, 'Surprise me').tap();
  const card = page.getByTestId('country-card');
  const first = await card.elementHandle();
  const name = await card.textContent();
  await button(page, 'Pick again').tap();
  await expect(card).not.toHaveText(name);
  // A spin would have taken the card away.
  expect(await first.evaluate(element => element.isConnected)).toBe(true);
});

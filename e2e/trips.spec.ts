import { getCountry } from '../src/domain/catalogue';
import {
  button,
  expect,
  expectStats,
  openTab,
  openWith,
  shown,
  test,
} from './support/app';
import {
  countTaps,
  enterTrips,
  HISTORY,
  INTERRAIL,
  typeInto,
} from './support/history';
import { tapCountry } from './support/map';

/** Each starts a selection, and gives the way to add a country to it. */
const WAYS = {
  async map(page) {
    await button(page, 'World').tap();
    await button(page, 'Stamp countries').tap();
    return iso2 => tapCountry(page, iso2);
  },
  async list(page) {
    await openTab(page, 'Countries');
    await button(page, 'Select countries to stamp').tap();
    return async iso2 => {
      const search = page.getByLabel('Search countries');
      await typeInto(search, getCountry(iso2).names.en);
      await page.getByTestId(`country-${iso2}`).tap();
    };
  },
};

/** Counted from launch. */
async function tapsToEnter(page, way, history) {
  const taps = await countTaps(page);
  await page.goto('/');
  await enterTrips(page, history, await WAYS[way](page));
  const count = await taps();
  test.info().annotations.push({ type: 'taps', description: `${count}` });
  return count;
}

for (const way of Object.keys(WAYS)) {
  test(`by the ${way}, an eight-country trip takes at most 13 taps`, async ({
    page,
  }) => {
    expect(await tapsToEnter(page, way, [INTERRAIL])).toBeLessThanOrEqual(13);
    await expect(page.getByRole('alert')).toHaveText('Stamped!');
    await expect(shown(page, '8 of 199 countries · 4.0%')).toBeVisible();
    await openTab(page, 'Profile');
    await expect(page.getByTestId('recent-stamp')).toHaveText(
      Array(8).fill(/2 Aug 2019/),
    );
  });

  test(`by the ${way}, 42 countries with 46 stamps on 24 dates take at most 130 taps`, async ({
    page,
  }) => {
    test.slow();
    expect(HISTORY).toHaveLength(24);
    expect(await tapsToEnter(page, way, HISTORY)).toBeLessThanOrEqual(130);
    await expectStats(page, '21.1%', 42, 0);
    await expect(page.getByTestId('count-stamps')).toHaveText('46');

    await page.getByTestId('count-stamps').tap();
    for (const [year, stamps] of [
      ['2023', [/Spain14 May 2023/, /Italy14 May 2023/]],
      ['2013', [/IndiaNov 2013/]],
      ['1998', [/France1998/]],
    ]) {
      await button(page, year).tap();
      await expect(page.getByTestId('journal-stamp')).toHaveText(stamps);
    }
  });
}

test("a stamp is moved, and the browser's history holds no trace of the chooser", async ({
  page,
}) => {
  await openWith(
    page,
    { stamps: [['AU', '2019-08-02', 'Wien']] },
    '/country/AU',
  );
  await page.getByTestId('stamp').tap();
  await page.getByLabel('Note').fill('Vienna');
  await button(page, 'Move to another country').tap();
  await page.goBack();
  await button(page, 'Move to another country').tap();
  await page.getByLabel('Search countries').fill('austria');
  await page.getByTestId('country-AT').tap();
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toHaveText('Stamp moved to Austria');
  await expect(page).toHaveURL('/country/AU');
  await page.goto('/country/AT');
  await expect(page.getByTestId('stamp')).toHaveText('2 Aug 2019Vienna');
});

test("the browser's Forward does not reopen a trip that was saved", async ({
  page,
}) => {
  await tapsToEnter(page, 'list', [['2004', ['JP']]]);
  await expect(page).toHaveURL('/countries');
  await page.goForward();
  await expect(page).toHaveURL('/countries');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a tap on the year readies it for another, and other keys do nothing', async ({
  page,
}) => {
  await page.goto('/country/FR');
  await button(page, 'Stamp visit').tap();
  await button(page, 'Month').tap();
  await page.keyboard.type('2004');
  await typeInto(page.getByLabel('Year of visit'), '1x99-8');
  await button(page, 'Jul').tap();
  await button(page, 'Save').tap();
  await expect(page.getByTestId('stamp')).toHaveText('Jul 1998');
});

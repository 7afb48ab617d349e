import { palettes } from '../src/theme/palette';
import {
  button,
  expect,
  expectStats,
  openTab,
  openWith,
  shown,
  stampVisit,
  swipeAway,
  test,
} from './support/app';
import { codesFilled, tapCountry } from './support/map';

test('check 1: the first run shows no progress', async ({ page }) => {
  await page.goto('/');
  await expectStats(page, '0%', 0, 0);
  await expect(
    page.getByRole('progressbar').and(page.locator('[aria-valuenow="0"]')),
  ).toHaveCount(6);
  await expect(shown(page, 'Stamp your first country')).toBeVisible();
  await button(page, 'Browse countries').tap();
  await expect(shown(page, 'Afghanistan')).toBeVisible();
});

test('check 2: France is tapped, stamped, filled and counted, and stays so', async ({
  page,
}) => {
  await page.goto('/');
  await tapCountry(page, 'FR');
  await stampVisit(page, '2023-05-14');
  await expect(page.getByRole('alert')).toHaveText('Stamped!');
  await button(page, 'Back').tap();
  await expect
    .poll(() => codesFilled(page, palettes.light.primary))
    .toEqual(['FR']);
  await expectStats(page, '0.5%', 1, 0);

  await page.reload();
  await expectStats(page, '0.5%', 1, 0);
  await openTab(page, 'Map');
  await expect
    .poll(() => codesFilled(page, palettes.light.primary))
    .toEqual(['FR']);
});

for (const [timezoneId, today, tomorrow] of [
  ['Pacific/Kiritimati', '2024-01-02', '2024-01-03'],
  ['Pacific/Pago_Pago', '2023-12-31', '2024-01-01'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('check 3: tomorrow disables Save, with the reason', async ({
      page,
    }) => {
      await page.clock.install({ time: '2024-01-01T10:30:00Z' });
      await page.goto('/country/FR');
      await button(page, 'Stamp visit').tap();
      await expect(page.getByLabel('Visit date')).toHaveValue(today);
      await page.getByLabel('Visit date').fill(tomorrow);
      await expect(button(page, 'Save')).toBeDisabled();
      await expect(page.getByRole('alert')).toHaveText(
        "The date can't be later than today",
      );

      // Kiritimati skipped this day.
      await page.getByLabel('Visit date').fill('1994-12-31');
      await button(page, 'Save').tap();
      await expect(page.getByTestId('stamp')).toHaveText('31 Dec 1994');
    });
  });
}

test('check 4: a repeat visit is listed, and counts once', async ({ page }) => {
  await openWith(page, { stamps: [['FR', '2023-05-14']] }, '/country/FR');
  await stampVisit(page, '2024-01-02');
  await expect(page.getByTestId('stamp')).toHaveText([
    '2 Jan 2024',
    '14 May 2023',
  ]);
  await button(page, 'Back').tap();
  await expectStats(page, '0.5%', 1, 0);
  await openTab(page, 'Profile');
  await expect(page.getByTestId('recent-stamp')).toHaveText([
    /France2 Jan 2024/,
    /France14 May 2023/,
  ]);
});

test('check 5: stamping a wish moves it to visited', async ({ page }) => {
  await openWith(page, { wishes: ['JP', 'PE'] }, '/country/JP');
  await stampVisit(page, '2024-04-01');
  await expect(page.getByRole('alert')).toHaveText(
    'Moved from wish list to visited',
  );
  await button(page, 'Back').tap();
  await expectStats(page, '0.5%', 1, 1);
});

test('check 6: swiping away the last stamp leaves the country unexplored', async ({
  page,
}) => {
  await openWith(page, { stamps: [['JP', '2024-04-01']] }, '/country/JP');
  await swipeAway(page, page.getByTestId('stamp'));
  await button(page, 'Delete').tap();
  await expect(page.getByTestId('country-card')).toContainText('Unexplored');
  await button(page, 'Back').tap();
  await openTab(page, 'Stats');
  await expect(page.getByTestId('count-AS')).toHaveText('0 / 51');
});

test('a date is typed digit by digit', async ({ page }) => {
  await page.goto('/country/FR');
  await button(page, 'Stamp visit').tap();
  await page.getByLabel('Visit date').focus();
  // The same digits in day-first and month-first order.
  await page.keyboard.type('05051965');
  await button(page, 'Save').tap();
  await expect(page.getByTestId('stamp')).toHaveText('5 May 1965');
});

test("the browser's Back asks before it drops a note", async ({ page }) => {
  await page.goto('/country/FR');
  await button(page, 'Stamp visit').tap();
  await page.getByLabel('Note').fill('Paris');
  await page.goBack();
  await button(page, 'Keep editing').tap();
  await button(page, 'Save').tap();
  await expect(page.getByTestId('stamp')).toContainText('Paris');
  await expect(page).toHaveURL('/country/FR');
});

test.describe('in a wide window, with a mouse', () => {
  test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false });

  async function drag(page, element, dx, dy) {
    await element.hover();
    const { x, y, width, height } = await element.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width / 2 + dx, y + height / 2 + dy, {
      steps: 10,
    });
    await page.mouse.up();
  }

  test('the app is a column in which rows swipe and sheets drag shut', async ({
    page,
  }) => {
    await openWith(page, { stamps: [['JP', '2024-04-01']] }, '/country/JP');
    expect(await page.locator('#root').boundingBox()).toMatchObject({
      x: 425,
      width: 430,
    });
    await drag(page, page.getByTestId('stamp'), -120, 0);
    await button(page, 'Cancel').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);

    await page.getByTestId('stamp').click();
    await drag(page, shown(page, 'Edit stamp · Japan'), 0, 150);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('a row of chips scrolls with the wheel', async ({ page }) => {
    await page.goto('/countries');
    await button(page, 'Asia').hover();
    await expect(button(page, 'Oceania')).not.toBeInViewport();
    await page.mouse.wheel(0, 400);
    await expect(button(page, 'Oceania')).toBeInViewport({ ratio: 1 });
  });
});

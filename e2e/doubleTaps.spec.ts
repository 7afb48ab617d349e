import { TRAVELLER } from '../scripts/sampleJournal';
import { LANGUAGES } from '../src/domain/language';
import { common, profile } from '../src/i18n/strings';
import { button, expect, openWith, shown, test } from './support/app';
import { doubleText } from './support/layoutFaults';
import { fingersOn } from './support/touch';

async function middleOf(control) {
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Apart from any tap before it, and with time afterwards for a wrong second tap to show. */
async function doubleTap(page, spot, gap) {
  await page.waitForTimeout(450);
  await (await fingersOn(page)).doubleTap(spot, gap);
  await page.waitForTimeout(500);
}

const SIX_STAMPS = {
  stamps: [1, 2, 3, 4, 5, 6].map(month => ['FR', `2020-0${month}-01`]),
};

for (const gap of [120, 250]) {
  test.describe(`with ${gap} ms between its taps, a double tap`, () => {
    for (const [wishes, offer] of [
      [[], 'Add to wish list'],
      [['PE'], 'Remove from wish list'],
    ]) {
      test(`on a search result leaves "${offer}" unpressed`, async ({
        page,
      }) => {
        await openWith(page, { wishes }, '/country/PE');
        const wishButton = await middleOf(button(page, offer));
        await page.goto('/countries');
        await page.getByLabel('Search countries').fill('peru');
        await expect(page.getByTestId('country-AF')).toBeHidden();
        const row = await page.getByTestId('country-PE').boundingBox();
        const y = Math.min(wishButton.y, row.y + row.height - 4);
        await doubleTap(page, { ...wishButton, y }, gap);
        await expect(button(page, offer)).toBeVisible();
      });
    }

    test('on "Stamp visit" leaves the sheet open', async ({ page }) => {
      await page.goto('/country/PE');
      await doubleTap(page, await middleOf(button(page, 'Stamp visit')), gap);
      await expect(button(page, 'Save')).toBeVisible();
    });

    test('on "Add to wish list" leaves a wish', async ({ page }) => {
      await page.goto('/country/PE');
      const spot = await middleOf(button(page, 'Add to wish list'));
      await doubleTap(page, spot, gap);
      await expect(button(page, 'Remove from wish list')).toBeVisible();
    });

    test('on Delete opens no other stamp', async ({ page }) => {
      await openWith(page, SIX_STAMPS, '/country/FR');
      await page.getByTestId('stamp').first().tap();
      await button(page, 'Delete stamp').tap();
      await doubleTap(page, await middleOf(button(page, 'Delete')), gap);
      await expect(page.getByTestId('stamp')).toHaveCount(5);
      await expect(page.getByRole('dialog')).toHaveCount(0);
    });

    test('above a sheet keeps the note, and the question open', async ({
      page,
    }) => {
      // Tall enough for the dialog's Discard to lie above the sheet.
      await page.setViewportSize({ width: 390, height: 1400 });
      await page.goto('/country/PE');
      await button(page, 'Stamp visit').tap();
      await page.getByLabel('Note').fill('Cusco');
      await button(page, 'Close').tap();
      const discard = await middleOf(button(page, 'Discard'));
      await button(page, 'Keep editing').tap();
      await expect(button(page, 'Discard')).toBeHidden();
      await doubleTap(page, discard, gap);
      await button(page, 'Keep editing').tap();
      await expect(page.getByLabel('Note')).toHaveValue('Cusco');
    });

    test('on "Erase everything" changes no setting', async ({ page }) => {
      await page.goto('/profile');
      const english = await middleOf(button(page, 'English'));
      await button(page, 'Erase all data').tap();
      await button(page, 'Continue').tap();
      // The dialog moves half as far as the window grows. This puts its button over the chip.
      const { y } = await middleOf(button(page, 'Erase everything'));
      const height = Math.round(844 + 2 * (english.y - y));
      await page.setViewportSize({ width: 390, height });
      await doubleTap(page, english, gap);
      await expect(shown(page, 'All data erased')).toBeVisible();
      await expect(page.getByRole('button', { pressed: true })).toHaveText([
        'System',
        'System',
      ]);
    });
  });
}

test('a quick tap somewhere else counts', async ({ page }) => {
  await page.goto('/countries');
  const europe = await middleOf(button(page, 'Europe'));
  const wish = await middleOf(button(page, 'Wish'));
  const fingers = await fingersOn(page);
  await Promise.all([fingers.tap(europe), fingers.tap(wish)]);
  await expect(page.getByRole('button', { pressed: true })).toHaveText([
    'Europe',
    'Wish',
  ]);
});

test('a key counts at once after a tap, and after a key', async ({ page }) => {
  await page.goto('/map');
  await button(page, 'Surprise me').tap();
  const toggle = page.getByRole('switch');
  await toggle.tap();
  await expect(toggle).not.toBeChecked();
  await toggle.press('Enter');
  await expect(toggle).toBeChecked();
  await toggle.press('Enter');
  await expect(toggle).not.toBeChecked();
});

test('Cancel has the focus in both erase questions', async ({ page }) => {
  await openWith(page, TRAVELLER, '/profile');
  await button(page, 'Erase all data').press('Enter');
  await expect(button(page, 'Cancel')).toBeFocused();
  await button(page, 'Continue').press('Enter');
  await expect(button(page, 'Erase everything')).toBeVisible();
  await expect(button(page, 'Cancel')).toBeFocused();
});

test('a slow double tap on the edge of Continue erases nothing', async ({
  page,
}) => {
  await openWith(page, TRAVELLER, '/profile');
  for (const gap of [500, 700]) {
    await button(page, 'Erase all data').tap();
    const box = await button(page, 'Continue').boundingBox();
    const edge = { x: box.x + box.width / 2, y: box.y + box.height - 1 };
    await doubleTap(page, edge, gap);
    await expect(page.getByTestId('recent-stamp')).toHaveCount(10);
  }
});

for (const [column, language] of LANGUAGES.entries()) {
  test(`in ${language}, "Erase everything" lies clear of where Continue was, at any size`, async ({
    page,
  }) => {
    const control = phrase => button(page, phrase[column]);
    await openWith(page, { ...TRAVELLER, language }, '/profile');
    for (const [width, height, large] of [
      [390, 844, false],
      [320, 568, false],
      [568, 320, false],
      [320, 568, true],
    ]) {
      await page.setViewportSize({ width, height });
      await control(profile.erase).tap();
      await expect(control(profile.eraseContinue)).toBeVisible();
      if (large) {
        await page.evaluate(doubleText);
      }
      const first = await control(profile.eraseContinue).boundingBox();
      await control(profile.eraseContinue).tap();
      await expect(control(profile.eraseConfirm)).toBeInViewport({ ratio: 1 });
      const second = await control(profile.eraseConfirm).boundingBox();
      expect(second.y - (first.y + first.height)).toBeGreaterThan(7);
      await control(common.cancel).tap();
    }
  });
}

test('a double tap selects no label, in what it presses or in what that uncovers', async ({
  page,
}) => {
  const selected = () => page.evaluate(() => String(getSelection()));
  await page.goto('/countries');
  await button(page, 'Select countries to stamp').tap();
  await page.getByTestId('country-AL').tap();
  await button(page, 'Continue').tap();
  await doubleTap(
    page,
    await middleOf(button(page, 'Save and add another trip')),
    250,
  );
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await selected()).toBe('');
  await page.getByRole('tab', { name: 'Stats' }).getByText('Stats').dblclick();
  expect(await selected()).toBe('');
});

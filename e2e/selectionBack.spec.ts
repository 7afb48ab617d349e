import { button, expect, openTab, test } from './support/app';

const BEFORE = 'data:text/plain,before';
const cancel = page => button(page, 'Cancel').filter({ visible: true });

const START = {
  Map: page => button(page, 'Stamp countries').tap(),
  async Countries(page) {
    await openTab(page, 'Countries');
    await button(page, 'Select countries to stamp').tap();
  },
};

async function expectTab(page, tab, { selecting }) {
  await expect(page).toHaveURL(
    `/${tab.toLowerCase()}${selecting ? '?selecting=true' : ''}`,
  );
  await expect(page.getByRole('tab', { selected: true })).toHaveText(tab);
  await expect(cancel(page)).toHaveCount(selecting ? 1 : 0);
}

/** Back goes on as if there had been no selection: to the map, and then away. */
async function expectNoTrace(page, tab) {
  await expectTab(page, tab, { selecting: false });
  if (tab !== 'Map') {
    await page.goBack();
    await expectTab(page, 'Map', { selecting: false });
  }
  await page.goBack();
  await expect(page).toHaveURL(BEFORE);
}

test.beforeEach(async ({ page }) => {
  await page.goto(BEFORE);
  await page.goto('/');
});

for (const from of Object.keys(START)) {
  for (const tab of Object.keys(START)) {
    for (const [way, end] of Object.entries({
      Back: page => page.goBack(),
      Cancel: page => cancel(page).tap(),
      async Save(page) {
        await openTab(page, 'Countries');
        await page.getByTestId('country-AL').tap();
        await openTab(page, tab);
        await button(page, 'Continue').filter({ visible: true }).tap();
        await button(page, 'Save').tap();
      },
    })) {
      test(`${way} on ${tab} ends a selection from ${from}`, async ({
        page,
      }) => {
        await START[from](page);
        await openTab(page, tab);
        await expectTab(page, tab, { selecting: true });
        await end(page);
        await expectNoTrace(page, tab);
      });
    }
  }
}

test('Back from the sheet or another tab keeps the selection, and Forward starts none', async ({
  page,
}) => {
  await START.Countries(page);
  await page.getByTestId('country-AL').tap();
  await button(page, 'Continue').filter({ visible: true }).tap();
  await expect(page).toHaveURL('/trip');
  await page.goBack();
  await expectTab(page, 'Countries', { selecting: true });
  await expect(page.getByTestId('country-AL')).toBeChecked();

  await openTab(page, 'Stats');
  await expect(page).toHaveURL('/stats');
  await page.goBack();
  await expectTab(page, 'Map', { selecting: true });

  await page.goBack();
  await expectTab(page, 'Map', { selecting: false });
  await page.goForward();
  await expectNoTrace(page, 'Map');
});

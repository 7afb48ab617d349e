import AxeBuilder from '@axe-core/playwright';
import { TRAVELLER } from '../scripts/sampleJournal';
import { button, expect, openWith, test } from './support/app';
import { doubleText, findLayoutFaults } from './support/layoutFaults';
import { visitEveryScreen } from './support/screens';

test.describe.configure({ timeout: 180_000 });

for (const theme of ['light', 'dark']) {
  test(`axe finds nothing serious on any screen in the ${theme} theme`, async ({
    page,
  }) => {
    await openWith(page, { ...TRAVELLER, theme });
    await visitEveryScreen(page, 'en', async screen => {
      // A dialog fades in. Until it has, it is faint and react-native-web gives it no role.
      await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
      await page.evaluate(() =>
        Promise.allSettled(document.getAnimations().map(each => each.finished)),
      );
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
        );
      expect.soft(serious, screen).toEqual([]);
    });
  });
}

for (const [language, textScale] of [
  ['en', 1],
  ['en', 2],
  ['zh-Hant', 1],
  ['zh-Hans', 2],
]) {
  test(`at 320 wide in ${language} with text ×${textScale}, nothing is clipped and targets are 48`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openWith(page, { ...TRAVELLER, language });
    await visitEveryScreen(page, language, async screen => {
      await expect
        .configure({ soft: true, timeout: 3000 })
        .poll(async () => {
          if (textScale === 2) {
            await page.evaluate(doubleText);
          }
          return page.evaluate(findLayoutFaults);
        }, screen)
        .toEqual([]);
      if (process.env.E2E_SCREENSHOTS) {
        await page.screenshot({
          path: test.info().outputPath(`${screen}.png`),
        });
      }
    });
  });
}

test('a country is found, stamped and unstamped with the keyboard alone', async ({
  page,
}) => {
  async function tabTo(control) {
    await expect(control).toBeVisible();
    await expect(async () => {
      await page.keyboard.press('Tab');
      expect(
        await control.evaluate(element => element === document.activeElement),
      ).toBe(true);
    }).toPass({ intervals: [0], timeout: 10_000 });
  }
  await page.goto('/countries');
  await tabTo(page.getByLabel('Search countries'));
  await page.keyboard.type('france');
  for (const control of [
    page.getByTestId('country-FR'),
    button(page, 'Stamp visit'),
    button(page, 'Save'),
    page.getByTestId('stamp'),
    button(page, 'Delete stamp'),
    button(page, 'Delete'),
  ]) {
    await tabTo(control);
    await page.keyboard.press('Enter');
  }
  await expect(page.getByRole('alert')).toHaveText('Stamp deleted');
});

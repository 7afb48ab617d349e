import fc from 'fast-check';
import { COUNTRIES } from '../src/domain/catalogue';
import { button, expect, test } from './support/app';
import { restingCamera, spotOf } from './support/map';

const slips = fc.sample(
  fc.record({ degrees: fc.nat(359), tenths: fc.integer({ min: 25, max: 50 }) }),
  { seed: 1, numRuns: COUNTRIES.length, unbiased: true },
);
const BATCH = 50;

for (let first = 0; first < COUNTRIES.length; first += BATCH) {
  const batch = COUNTRIES.slice(first, first + BATCH);
  test(`${batch[0].iso2} to ${batch.at(-1).iso2}, once shown, open from within 5 pt`, async ({
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ reducedMotion: 'reduce' });
    for (const [index, { iso2, centroid }] of batch.entries()) {
      await page.goto(`/country/${iso2}`);
      await button(page, 'Show on map').tap();
      await expect(page.getByTestId(`outline-${iso2}`)).toBeAttached();
      const { x, y } = await spotOf(page, centroid);
      const { degrees, tenths } = slips[first + index];
      const angle = (degrees * Math.PI) / 180;
      await page.touchscreen.tap(
        x + (tenths / 10) * Math.cos(angle),
        y + (tenths / 10) * Math.sin(angle),
      );
      await expect(page).toHaveURL(`/country/${iso2}`);
    }
  });
}

for (const locale of ['en-GB', 'zh-TW']) {
  test.describe(locale, () => {
    test.use({ locale });
    test('each name, in its real font, fits the room kept for it', async ({
      page,
    }) => {
      for (const place of [
        'lat=46&lng=15&zoom=9',
        'lat=5&lng=20&zoom=5',
        'lat=15&lng=-64&zoom=30',
      ]) {
        await page.goto(`/map?${place}`);
        await restingCamera(page);
        await page.evaluate(() => document.fonts.ready);
        const names = page.locator('svg[data-testid^="name-"]');
        expect(await names.count()).toBeGreaterThan(8);
        const cut = await names.evaluateAll((all: SVGSVGElement[]) =>
          all
            .filter(name => name.getBBox().width > name.clientWidth - 1)
            .map(name => name.textContent),
        );
        expect(cut).toEqual([]);
      }
    });
  });
}

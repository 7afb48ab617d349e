import fc from 'fast-check';
import { COUNTRIES, findCountry } from '../src/domain/catalogue';
import { palettes } from '../src/theme/palette';
import { button, expect, openWith, test } from './support/app';
import {
  codesFilled,
  codesNamed,
  restingCamera,
  spotOf,
  tapCountry,
} from './support/map';
import { fingersOn } from './support/touch';

const slips = fc.sample(
  fc.record({ degrees: fc.nat(359), tenths: fc.integer({ min: 25, max: 50 }) }),
  { seed: 1, numRuns: COUNTRIES.length, unbiased: true },
);
const BATCH = 20;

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
      await expect(page.getByTestId(`outline-${iso2}`).first()).toBeAttached();
      await expect(page.getByTestId(`name-${iso2}`)).toBeInViewport({
        ratio: 1,
      });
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
            .filter(name => name.getBBox().width > name.clientWidth)
            .map(name => name.textContent),
        );
        expect(cut).toEqual([]);
      }
    });
  });
}

test.describe('the name of', () => {
  for (const iso2 of ['SG', 'VA', 'MT', 'AG']) {
    test(`${iso2} opens its country, and not the land under it`, async ({
      page,
    }) => {
      await page.goto(`/country/${iso2}`);
      await button(page, 'Show on map').tap();
      await page.waitForTimeout(500);
      await restingCamera(page);
      const { x, y, width, height } = await page
        .getByTestId(`name-${iso2}`)
        .boundingBox();
      await page.touchscreen.tap(x + width * 0.85, y + height / 2);
      await expect(page).toHaveURL(`/country/${iso2}`);
    });
  }
});

test("Europe's chip names at least 20 of its countries, Italy among them", async ({
  page,
}) => {
  await page.goto('/map');
  await button(page, 'Europe').tap();
  await restingCamera(page);
  const named = (await codesNamed(page)).filter(
    code => findCountry(code)?.continent === 'EU',
  );
  expect(named.length).toBeGreaterThanOrEqual(20);
  expect(named).toContain('IT');
});

test('a drag east from Fiji reaches Samoa and Hawaii, filled, named and tappable', async ({
  page,
}) => {
  await openWith(
    page,
    { stamps: ['FJ', 'US'].map(iso2 => [iso2, '2020-01-01']) },
    '/map?lat=0&lng=170&zoom=6',
  );
  await restingCamera(page);
  await (await fingersOn(page)).drag({ x: 300, y: 400 }, { x: 160, y: 400 });
  await restingCamera(page);
  expect(await codesFilled(page, palettes.light.primary)).toEqual(
    expect.arrayContaining(['FJ', 'US']),
  );
  expect(await codesNamed(page)).toEqual(expect.arrayContaining(['FJ', 'WS']));
  const { x, y } = await spotOf(page, { lat: 19.6, lng: -155.5 });
  await page.touchscreen.tap(x, y);
  await expect(page).toHaveURL('/country/US');
  await button(page, 'Back').tap();
  await tapCountry(page, 'WS');
  await expect(page).toHaveURL('/country/WS');
});

test.describe('in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });
  test('the map opens on Japan, and later where it was left', async ({
    page,
  }) => {
    await page.goto('/map');
    await expect(page.getByTestId('name-JP')).toBeInViewport();
    await button(page, 'Africa').tap();
    const left = await spotOf(page, { lat: 0, lng: 20 });
    await page.reload();
    const found = await spotOf(page, { lat: 0, lng: 20 });
    expect(Math.hypot(found.x - left.x, found.y - left.y)).toBeLessThan(1);
  });
});

test('an address with a bad number shows the whole world', async ({ page }) => {
  await page.goto('/map?lat=north&lng=7&zoom=16');
  expect((await restingCamera(page)).zoom).toBeCloseTo(1);
});

import { getCountry } from '../src/domain/catalogue';
import { button, expect, openTab, test } from './support/app';
import {
  mapPointAt,
  paintedCamera,
  restingCamera,
  spotOf,
  tapCountry,
} from './support/map';
import { astride, fingersOn } from './support/touch';

const ALPS = '/map?lat=46&lng=10&zoom=8';
const MIDDLE = { x: 195, y: 400 };

async function open(page, address) {
  await page.goto(address);
  await restingCamera(page);
  return fingersOn(page);
}

async function expectUnder(page, spot, point) {
  await expect
    .poll(async () => {
      const { x, y, zoom } = await paintedCamera(page);
      return Math.hypot(
        x + point.x * zoom - spot.x,
        y + point.y * zoom - spot.y,
      );
    })
    .toBeLessThan(1);
}

async function expectNothingOpened(page) {
  await page.waitForTimeout(400);
  await expect(page).toHaveURL(/\/map/);
}

test('the point stays under a pinch that moves, and under the finger that is left', async ({
  page,
}) => {
  const fingers = await open(page, ALPS);
  const point = await mapPointAt(page, MIDDLE);
  const dot = await page.getByTestId('dot-LI').boundingBox();
  await fingers.down(...astride(MIDDLE, 80));
  await fingers.move(astride({ x: 220, y: 450 }, 200));
  await expectUnder(page, { x: 220, y: 450 }, point);
  expect((await paintedCamera(page)).zoom).toBeCloseTo(20, 1);
  expect((await page.getByTestId('dot-LI').boundingBox()).width).toBeCloseTo(
    dot.width,
    1,
  );

  await fingers.liftLast();
  await fingers.move([{ x: 80, y: 350 }]);
  await page.waitForTimeout(150);
  await fingers.up();
  await restingCamera(page);
  await expectUnder(page, { x: 180, y: 350 }, point);
  await expectNothingOpened(page);
  await tapCountry(page, 'LI');
  await expect(page).toHaveURL(/country\/LI/);
});

test('a fling glides, and the touch that stops it opens nothing', async ({
  page,
}) => {
  const fingers = await open(page, '/map?lat=50&lng=60&zoom=16');
  const start = await paintedCamera(page);
  await fingers.flick({ x: 340, y: 400 }, { x: 100, y: 400 });
  await page.waitForFunction(
    past =>
      document
        .querySelector('[data-testid="map-camera"]')
        .getBoundingClientRect().x < past,
    start.x - 260,
  );
  await fingers.down(MIDDLE);
  await page.waitForTimeout(100);
  const stopped = await paintedCamera(page);
  await fingers.up();
  expect(await restingCamera(page)).toEqual(stopped);
  await expectNothingOpened(page);
});

test('the limits give way and spring back', async ({ page }) => {
  const fingers = await open(page, '/map');
  const world = await paintedCamera(page);
  await fingers.down(...astride(MIDDLE, 300));
  await fingers.move(astride(MIDDLE, 60));
  const { zoom } = await paintedCamera(page);
  expect(zoom).toBeLessThan(0.9);
  expect(zoom).toBeGreaterThan(0.6);
  await fingers.up();
  await expect.poll(() => paintedCamera(page)).toEqual(world);

  await fingers.drag({ x: 10, y: 400 }, { x: 380, y: 400 });
  await expect.poll(async () => (await paintedCamera(page)).x).toBeCloseTo(195);

  await open(page, '/map?lat=46&lng=10&zoom=50');
  await fingers.pinch(MIDDLE, 60, 300);
  await expect
    .poll(async () => (await paintedCamera(page)).zoom)
    .toBeCloseTo(64);
});

test('a double tap, the wheel and the buttons zoom, and a mouse drags and clicks', async ({
  page,
}) => {
  const fingers = await open(page, ALPS);
  const spot = { x: 120, y: 330 };
  const point = await mapPointAt(page, spot);
  const expectZoom = zoom =>
    expect.poll(async () => (await paintedCamera(page)).zoom).toBeCloseTo(zoom);
  await fingers.tap(spot, 2);
  await expectZoom(16);
  await page.mouse.move(spot.x, spot.y);
  await page.mouse.wheel(0, 250);
  await expectZoom(8);
  await expectUnder(page, spot, point);

  await page.mouse.down();
  await page.mouse.move(160, 380, { steps: 4 });
  await page.waitForTimeout(150);
  await page.mouse.up();
  await expectUnder(page, { x: 160, y: 380 }, point);
  await button(page, 'Zoom in').click();
  await expectZoom(16);
  await button(page, 'Zoom out').click();
  await expectZoom(8);
  await expectNothingOpened(page);
  const { x, y } = await spotOf(page, getCountry('DE').centroid);
  await page.mouse.click(x, y);
  await expect(page).toHaveURL(/country\/DE/);
});

test('the view survives Country Detail, other tabs, the theme and a rotation', async ({
  page,
}) => {
  const fingers = await open(page, ALPS);
  await fingers.drag(MIDDLE, { x: 230, y: 430 });
  const view = await restingCamera(page);
  await tapCountry(page, 'FR');
  await button(page, 'Back').tap();
  await openTab(page, 'Stats');
  await page.emulateMedia({ colorScheme: 'dark' });
  await openTab(page, 'Map');
  expect(await restingCamera(page)).toEqual(view);

  const centre = async () => {
    const { x, y, width, height } = await page
      .getByTestId('world-map')
      .boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  };
  const point = await mapPointAt(page, await centre());
  await page.setViewportSize({ width: 844, height: 390 });
  await restingCamera(page);
  await expectUnder(page, await centre(), point);
});

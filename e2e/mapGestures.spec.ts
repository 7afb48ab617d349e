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
  const fingers = await open(page, '/map?lat=46&lng=10&zoom=16');
  const point = await mapPointAt(page, MIDDLE);
  const name = await page.getByTestId('name-CH').boundingBox();
  await fingers.down(...astride(MIDDLE, 80));
  await fingers.move(astride({ x: 220, y: 450 }, 200));
  await expectUnder(page, { x: 220, y: 450 }, point);
  expect((await paintedCamera(page)).zoom).toBeCloseTo(40, 1);
  expect((await page.getByTestId('name-CH').boundingBox()).width).toBeCloseTo(
    name.width,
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
  await button(page, 'World').tap();
  const world = await restingCamera(page);
  await fingers.down(...astride(MIDDLE, 300));
  await fingers.move(astride(MIDDLE, 60));
  const { zoom } = await paintedCamera(page);
  expect(zoom).toBeLessThan(0.9);
  expect(zoom).toBeGreaterThan(0.6);
  await fingers.up();
  await expect.poll(() => paintedCamera(page)).toEqual(world);

  await fingers.drag({ x: 200, y: 200 }, { x: 200, y: 660 });
  const { height } = await page.getByTestId('world-map').boundingBox();
  await expect
    .poll(async () => (await paintedCamera(page)).y)
    .toBeCloseTo(height / 2);

  await open(page, '/map?lat=46&lng=10&zoom=100');
  await fingers.pinch(MIDDLE, 60, 300);
  await expect
    .poll(async () => (await paintedCamera(page)).zoom)
    .toBeCloseTo(128);
  await expect(button(page, 'Zoom in')).toBeDisabled();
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

test('an unhurried double tap zooms, and opens nothing', async ({ page }) => {
  const fingers = await open(page, '/map?lat=63&lng=26&zoom=8');
  await fingers.doubleTap(MIDDLE, 260);
  await expect
    .poll(async () => (await paintedCamera(page)).zoom)
    .toBeCloseTo(16);
  await expectNothingOpened(page);
});

test('the second tap on "Show on map" does not land on the map', async ({
  page,
}) => {
  await page.goto('/country/KZ');
  const { x, y, width, height } = await button(
    page,
    'Show on map',
  ).boundingBox();
  await (
    await fingersOn(page)
  ).doubleTap({ x: x + width / 2, y: y + height / 2 }, 200);
  await restingCamera(page);
  await expectNothingOpened(page);
});

test('a tap counts once a glide has all but stopped', async ({ page }) => {
  const fingers = await open(page, '/map?lat=60&lng=100&zoom=16');
  await fingers.flick({ x: 240, y: 400 }, { x: 180, y: 400 });
  await page.waitForTimeout(600);
  await fingers.tap(MIDDLE);
  await expect(page).toHaveURL('/country/RU');
});

/** Lists the tiles that are added or changed from here on. */
async function watchTiles(page) {
  await page.getByTestId('map-camera').evaluate(camera => {
    window.drawn = new Set();
    const note = node => {
      const square = node.closest('svg')?.previousSibling?.dataset?.testid;
      if (
        square &&
        !node.closest('svg').querySelector('[data-testid^="outline"]')
      ) {
        window.drawn.add(square);
      }
    };
    new MutationObserver(changes =>
      changes.forEach(({ target, addedNodes }) =>
        [target, ...addedNodes].forEach(note),
      ),
    ).observe(camera, { subtree: true, childList: true, attributes: true });
  });
  return () => page.evaluate(() => [...window.drawn].sort());
}

test('a small pan draws nothing, and a picked country only its own tiles', async ({
  page,
}) => {
  const fingers = await open(page, ALPS);
  const drawn = await watchTiles(page);
  await fingers.drag(MIDDLE, { x: MIDDLE.x + 14, y: MIDDLE.y + 14 });
  await restingCamera(page);
  expect(await drawn()).toEqual([]);

  await button(page, 'Stamp countries').tap();
  await tapCountry(page, 'PL');
  await restingCamera(page);
  const holding = await page
    .locator('svg:has([data-testid~="PL"])')
    .evaluateAll(tiles =>
      tiles.map(tile => tile.previousSibling.dataset.testid).sort(),
    );
  expect(holding.length).toBeGreaterThan(0);
  expect(await drawn()).toEqual(holding);
});

test('a long drag has sharp tiles under all of the view before the finger lifts', async ({
  page,
}) => {
  const fingers = await open(page, ALPS);
  await fingers.down({ x: 370, y: 560 });
  await fingers.move([{ x: 20, y: 180 }], 60);
  const bare = await page.evaluate(() => {
    const tiles = [
      ...document.querySelectorAll('[data-testid^="tile-6/"]'),
    ].map(tile => tile.getBoundingClientRect());
    return [1, 195, 389]
      .flatMap(x => [1, 260, 520, 780].map(y => [x, y]))
      .filter(
        ([x, y]) =>
          !tiles.some(
            t => t.left <= x && x <= t.right && t.top <= y && y <= t.bottom,
          ),
      );
  });
  await fingers.up();
  expect(bare).toEqual([]);
});

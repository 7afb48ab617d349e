import { expect, type Page } from '@playwright/test';
import { getCountry } from '../../src/domain/catalogue';
import type { Point } from '../../src/domain/map/geometry';
import { project, type LatLng } from '../../src/domain/map/projection';
import type { Spot } from './touch';

/** Where the map's top left corner is in the window, and its scale, as painted. */
export function paintedCamera(page: Page) {
  return page.getByTestId('map-camera').evaluate(camera => {
    const { x, y } = camera.getBoundingClientRect();
    return { x, y, zoom: new DOMMatrix(getComputedStyle(camera).transform).a };
  });
}

/** Waits until the map has stopped and is drawn at its true size. */
export async function restingCamera(page: Page) {
  await expect(page.getByTestId('world-map')).toBeVisible();
  let last = '';
  await expect
    .poll(
      async () => {
        const before = last;
        last = JSON.stringify(await paintedCamera(page));
        return last === before && Math.abs((await stretch(page)) - 1) < 0.001;
      },
      { intervals: [100] },
    )
    .toBe(true);
  return paintedCamera(page);
}

/** The sheet's size on the screen over the size that it was drawn at: 1 is sharp. */
export function stretch(page: Page) {
  return page
    .getByTestId('map-sheet')
    .evaluate((sheet: HTMLElement) =>
      sheet.offsetWidth
        ? sheet.getBoundingClientRect().width / sheet.offsetWidth
        : 1,
    );
}

export async function mapPointAt(page: Page, spot: Spot): Promise<Point> {
  const { x, y, zoom } = await paintedCamera(page);
  return { x: (spot.x - x) / zoom, y: (spot.y - y) / zoom };
}

/** Where a place is in the window, once the map is at rest. */
export async function spotOf(page: Page, place: LatLng): Promise<Spot> {
  const { x, y, zoom } = await restingCamera(page);
  const point = project(place);
  return { x: x + point.x * zoom, y: y + point.y * zoom };
}

/** Taps a country's label point, which has to be in view. Needs `hasTouch`. */
export async function tapCountry(page: Page, iso2: string) {
  const { x, y } = await spotOf(page, getCountry(iso2).centroid);
  await page.touchscreen.tap(x, y);
}

/** A country's fill on the Map tab, written as the palette writes it. It has to be in view. */
export function fillOf(page: Page, iso2: string) {
  return page.getByTestId(`land-${iso2}`).getAttribute('fill');
}

/** The codes of the lands drawn in a colour on the Map tab. */
export function codesFilled(page: Page, fill: string) {
  return page
    .locator(`[data-testid^="land-"][fill="${fill}"]`)
    .evaluateAll(paths =>
      paths.map(path => path.getAttribute('data-testid')!.replace('land-', '')),
    );
}

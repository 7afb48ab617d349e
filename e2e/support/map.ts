import { expect, type Page } from '@playwright/test';
import { getCountry } from '../../src/domain/catalogue';
import type { Point } from '../../src/domain/map/geometry';
import {
  nearestX,
  project,
  type LatLng,
} from '../../src/domain/map/projection';
import type { Spot } from './touch';

/** Where the map's top left corner is in the window, and its scale, as painted. */
export function paintedCamera(page: Page) {
  return page.getByTestId('map-camera').evaluate(camera => {
    const { x, y } = camera.getBoundingClientRect();
    return { x, y, zoom: new DOMMatrix(getComputedStyle(camera).transform).a };
  });
}

/** Waits until the map has stopped, and its tiles and names have caught up. */
export async function restingCamera(page: Page) {
  const map = page.getByTestId('world-map');
  await expect(map).toBeVisible();
  await map.evaluate(
    surface =>
      new Promise<void>(resolve => {
        let quietFrames = 0;
        const watcher = new MutationObserver(() => (quietFrames = 0));
        watcher.observe(surface, {
          subtree: true,
          childList: true,
          attributes: true,
        });
        const count = () => {
          if (++quietFrames < 8) {
            requestAnimationFrame(count);
          } else {
            watcher.disconnect();
            resolve();
          }
        };
        count();
      }),
  );
  return paintedCamera(page);
}

export async function mapPointAt(page: Page, spot: Spot): Promise<Point> {
  const { x, y, zoom } = await paintedCamera(page);
  return { x: (spot.x - x) / zoom, y: (spot.y - y) / zoom };
}

/** Where a place is in the window, once the map is at rest. */
export async function spotOf(page: Page, place: LatLng): Promise<Spot> {
  const { x, y, zoom } = await restingCamera(page);
  const point = project(place);
  const middle = (page.viewportSize()!.width / 2 - x) / zoom;
  return { x: x + nearestX(point.x, middle) * zoom, y: y + point.y * zoom };
}

/** Taps a country's label point, which has to be in view. Needs `hasTouch`. */
export async function tapCountry(page: Page, iso2: string) {
  const { x, y } = await spotOf(page, getCountry(iso2).centroid);
  await page.touchscreen.tap(x, y);
}

/** A country's fill on the Map tab, written as the palette writes it. It has to be in view. */
export function fillOf(page: Page, iso2: string) {
  return page
    .getByTestId('world-map')
    .locator(`path[data-testid~="${iso2}"]`)
    .evaluateAll(paths =>
      [...new Set(paths.map(path => path.getAttribute('fill')))].join(),
    );
}

/** The codes of the lands drawn in a colour on the Map tab. */
export function codesFilled(page: Page, fill: string) {
  return page
    .getByTestId('world-map')
    .locator(`[data-testid^="lands "][fill="${fill}"]`)
    .evaluateAll(paths => [
      ...new Set(
        paths.flatMap(path =>
          path.getAttribute('data-testid')!.split(' ').slice(1),
        ),
      ),
    ]);
}

/** The codes of the lands that are named. */
export function codesNamed(page: Page) {
  return page
    .locator('[data-testid^="name-"]')
    .evaluateAll(names =>
      names.map(name =>
        name.getAttribute('data-testid')!.slice('name-'.length),
      ),
    );
}

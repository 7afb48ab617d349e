// The Map tab as measured on three screens, and views to try on them.
import fc from 'fast-check';
import { WORLD_HEIGHT, WORLD_WIDTH } from '../src/domain/map/projection';

const stage = (width, height, top, bottom) => ({
  width,
  height,
  clear: [0, top, width, bottom],
  buttons: [width - 66, bottom - 106, width - 16, bottom - 8],
});

export const phone = stage(390, 787, 128, 696);
export const smallPhone = stage(320, 511, 128, 420);
export const onItsSide = stage(844, 333, 76, 264);

export const between = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map(n => n / 100);

/** Over three laps of the world. */
export const anyCamera = (minZoom = 1, maxZoom = 128) =>
  fc.record({
    x: between(-WORLD_WIDTH, 2 * WORLD_WIDTH),
    y: between(0, Math.floor(WORLD_HEIGHT)),
    zoom: between(Math.log2(minZoom), Math.log2(maxZoom)).map(n => 2 ** n),
  });

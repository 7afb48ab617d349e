// A picture of whose land each point is, for measuring the room that a name has.
import type { Box } from '../../src/domain/map/geometry';
import {
  WORLD_HEIGHT,
  WORLD_WIDTH,
  wrapX,
} from '../../src/domain/map/projection';
import type { Polygon } from './atlas';
import { sourceLands } from './source';

/** Pixels to a map unit. */
const SCALE = 16;
const WIDTH = WORLD_WIDTH * SCALE;

const codes = [undefined, ...sourceLands.keys()];
const pixels = new Uint16Array(WIDTH * Math.ceil(WORLD_HEIGHT * SCALE));

function fill(polygon: Polygon, owner: number) {
  const crossings = new Map<number, number[]>();
  for (const ring of polygon) {
    ring.slice(1).forEach(([x1, y1], index) => {
      const [x0, y0] = ring[index];
      const end = Math.round(Math.max(y0, y1) * SCALE);
      for (let row = Math.round(Math.min(y0, y1) * SCALE); row < end; row++) {
        const x = x0 + ((x1 - x0) * ((row + 0.5) / SCALE - y0)) / (y1 - y0);
        crossings.set(row, [
          ...(crossings.get(row) ?? []),
          Math.round(x * SCALE),
        ]);
      }
    });
  }
  for (const [row, xs] of crossings) {
    xs.sort((a, b) => a - b);
    for (let index = 0; index < xs.length; index += 2) {
      pixels.fill(owner, row * WIDTH + xs[index], row * WIDTH + xs[index + 1]);
    }
  }
}
sourceLands.forEach((polygons, code) =>
  polygons.forEach(polygon => fill(polygon, codes.indexOf(code))),
);

export const ownerAt = (x: number, y: number) =>
  codes[
    pixels[Math.floor(y * SCALE) * WIDTH + Math.floor(wrapX(x) * SCALE)] ?? 0
  ];

const ACROSS = 15;
const DOWN = 5;

/** How much of a box is a land's own, and how much its neighbours'. The rest is sea. */
export function sharesOf([left, top, right, bottom]: Box, code: string) {
  const shares = { own: 0, others: 0 };
  for (let row = 0.5; row < DOWN; row++) {
    for (let column = 0.5; column < ACROSS; column++) {
      const owner = ownerAt(
        left + ((right - left) * column) / ACROSS,
        top + ((bottom - top) * row) / DOWN,
      );
      if (owner) {
        shares[owner === code ? 'own' : 'others'] += 1 / (ACROSS * DOWN);
      }
    }
  }
  return shares;
}

import polylabel from 'polylabel';
import { distance, type Point } from '../../src/domain/map/geometry';
import { GRID } from '../../src/domain/map/pathData';
import { project, unproject } from '../../src/domain/map/projection';
import { areaOf } from './measure';
import { sourceLands, type Rings } from './source';

// The atlas gives the Vatican no area, and puts it a kilometre west.
const VATICAN = project({ lat: 41.9022, lng: 12.4534 });
// Kiribati's largest atoll lies beyond the cut, at the far side from the rest of Oceania.
const GILBERT_ISLANDS = project({ lat: 1, lng: 173 });

function innermost(rings: Rings) {
  const pole = polylabel(rings as [number, number][][], 0.5);
  const point: Point = { x: pole[0] / GRID, y: pole[1] / GRID };
  return { rings, point };
}

/** A land's largest polygon, and the point farthest inside it. */
export function heartland(code: string) {
  const [best] = sourceLands
    .get(code)!
    .map(innermost)
    .filter(
      ({ point }) => code !== 'KI' || distance(point, GILBERT_ISLANDS) < 2,
    )
    .sort((a, b) => areaOf(b.rings[0]) - areaOf(a.rings[0]));
  return code === 'VA' ? { ...best, point: VATICAN } : best;
}

export function labelPoint(iso2: string) {
  const { lat, lng } = unproject(heartland(iso2).point);
  return { lat: +lat.toFixed(4), lng: +lng.toFixed(4) };
}

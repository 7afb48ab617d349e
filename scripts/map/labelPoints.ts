import polylabel from 'polylabel';
import { distance, type Point } from '../../src/domain/map/geometry';
import { project, unproject } from '../../src/domain/map/projection';
import type { Polygon } from './atlas';
import { areaOf, sourceLands } from './source';

// The atlas gives the Vatican next to no area.
const VATICAN = project({ lat: 41.9022, lng: 12.4534 });
// Kiribati's largest atoll lies far to the east of where its people live.
const TARAWA = project({ lat: 1.4, lng: 173 });

/** The point farthest inside a polygon. */
export function innermost(polygon: Polygon): Point {
  const [x, y] = polylabel(polygon, Math.sqrt(areaOf(polygon)) / 100 || 1);
  return { x, y };
}

/** A land's largest polygon, and its label point. */
export function heartland(code: string) {
  const polygon = sourceLands
    .get(code)!
    .find(([[[x, y]]]) => code !== 'KI' || distance({ x, y }, TARAWA) < 0.5)!;
  return { polygon, point: code === 'VA' ? VATICAN : innermost(polygon) };
}

export function labelPoint(iso2: string) {
  const { lat, lng } = unproject(heartland(iso2).point);
  return { lat: +lat.toFixed(4), lng: +lng.toFixed(4) };
}

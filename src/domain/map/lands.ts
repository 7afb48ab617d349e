import coarseBorders from '../../assets/map/coarse-borders.json';
import lands from '../../assets/map/lands.json';
import { findCountry, type CountryNames } from '../catalogue';
import type { Box, Point } from './geometry';

/** One of the 199, or other land such as Greenland. Measures are in map units. */
export interface Land {
  code: string;
  names: CountryNames;
  isCountry: boolean;
  /** The label point. */
  anchor: Point;
  /** The side of a square as large as its main polygon. */
  size: number;
  /** How wide its name may be without seeming to name a neighbour. */
  room: number;
  /** Its main polygon and the islands near it. */
  frame: Box;
  /** All of it, its farthest islands included. */
  extent: Box;
  /** Path data of its coarse shape. */
  d: string;
}

// JSON has arrays where Land has tuples, and names only for other land.
export const LANDS: readonly Land[] = (lands as unknown as Land[]).map(land => {
  const country = findCountry(land.code);
  return { ...land, names: country?.names ?? land.names, isCountry: !!country };
});

export const COARSE_BORDERS = coarseBorders.join('');

const byCode = new Map(LANDS.map(land => [land.code, land]));

/** For a code that is known to be on the map. */
export const getLand = (code: string) => byCode.get(code)!;

import lands from '../../assets/map/lands.json';
import { findCountry, type CountryNames } from '../catalogue';
import type { Box, Point } from './geometry';
import type { Spot } from './spot';

/** One of the 199, or other land such as Greenland. Measures are in map units. */
export interface Land {
  code: string;
  names: CountryNames;
  isCountry: boolean;
  /** The label point. */
  anchor: Point;
  /** The side of a square as large as its main polygon. */
  size: number;
  /** All of it but its smallest outlying islands. It may run on into the next lap. */
  frame: Box;
  /** Best first. */
  spots: readonly Spot[];
}

/** The countries and then other land, each from the largest down. */
// JSON has arrays where Land has tuples, and names only for other land.
export const LANDS: readonly Land[] = (lands as unknown as Land[]).map(land => {
  const country = findCountry(land.code);
  return { ...land, names: country?.names ?? land.names, isCountry: !!country };
});

const byCode = new Map(LANDS.map(land => [land.code, land]));

/** For a code that is known to be on the map. */
export const getLand = (code: string) => byCode.get(code)!;

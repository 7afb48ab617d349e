import borders from '../../assets/map/borders.json';
import polygons from '../../assets/map/polygons.json';
import { boxAround, union, type Box } from './geometry';
import type { Land } from './lands';

/** A polygon or a stretch of border, with its path data at two levels of detail. */
export type Piece = readonly [
  code: string,
  box: Box,
  /** Empty for an islet too small to show. */
  medium: string,
  fine: string,
];

export const POLYGONS = polygons as unknown as readonly Piece[];
export const BORDERS = borders as unknown as readonly Piece[];

/** The box around all of a land, its farthest islands included. */
export const extentOf = ({ code, anchor }: Land) =>
  union([
    boxAround(anchor, 0),
    ...POLYGONS.filter(piece => piece[0] === code).map(piece => piece[1]),
  ]);

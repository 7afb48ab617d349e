// The finer shapes. Each is unpacked when it is first needed, and then kept.
import borders from '../../assets/map/borders.json';
import polygons from '../../assets/map/polygons.json';
import { overlaps, type Box, type Ring } from './geometry';
import { unpackLine } from './packedLine';
import { FINEST, writePath } from './pathData';

/** A polygon's rings, or a stretch of border. */
export type Piece = readonly [box: Box, firstLevel: number, ...lines: string[]];

export const BORDERS = borders as unknown as readonly Piece[];
export const POLYGONS = polygons as unknown as Record<string, readonly Piece[]>;

export const piecesIn = (pieces: readonly Piece[], box: Box, level: number) =>
  pieces.filter(piece => piece[1] <= level && overlaps(piece[0], box));

const unpack = (piece: Piece, level: number) =>
  (piece.slice(2) as string[])
    .map(line => unpackLine(line, level))
    .filter(line => line.length > 0);

const rings = new Map<Piece, Ring[]>();

/** In grid steps, at full detail. */
export function ringsOf(piece: Piece) {
  if (!rings.has(piece)) {
    rings.set(piece, unpack(piece, FINEST));
  }
  return rings.get(piece)!;
}

const paths = new Map<Piece, string[]>();

/** Path data, with `end` after each line. */
export function pathOf(piece: Piece, level: number, end: 'z' | '') {
  const byLevel = paths.get(piece) ?? [];
  paths.set(piece, byLevel);
  return (byLevel[level] ??= unpack(piece, level)
    .map(line => writePath(line) + end)
    .join(''));
}

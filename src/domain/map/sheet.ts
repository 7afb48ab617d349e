import { toMap, type Camera, type Size } from './camera';
import { grow, intersection, overlaps, type Box } from './geometry';
import { COARSE_BORDERS, LANDS, type Land } from './lands';
import { COARSE_UP_TO, levelAt } from './pathData';
import { BORDERS, pathOf, piecesIn, POLYGONS, type Piece } from './pieces';
import { WORLD_HEIGHT, WORLD_WIDTH } from './projection';

/** A part of the map, drawn once for one zoom and then moved as a bitmap. */
export interface Sheet {
  /** Map units. Each side is a whole number of points from the view's corner. */
  box: Box;
  zoom: number;
}

/** Drawn beyond each side of the view, as a share of the view. */
const MARGIN = 0.25;
/** Points. */
const MARKER_MARGIN = 40;

/** With room for the islands that lie across the cut. */
const WHOLE_MAP: Box = [-1, 0, WORLD_WIDTH + 1, Math.ceil(WORLD_HEIGHT)];

/** The whole world, drawn once. */
export const BACKDROP: Sheet = { box: WHOLE_MAP, zoom: COARSE_UP_TO };

/** The map units that the view shows, with a margin in shares of the view. */
export function viewBox(camera: Camera, view: Size, margin: number): Box {
  'worklet';
  const x = Math.round(view.width * margin);
  const y = Math.round(view.height * margin);
  const from = toMap(camera, view, { x: -x, y: -y });
  const to = toMap(camera, view, { x: view.width + x, y: view.height + y });
  return [from.x, from.y, to.x, to.y];
}

/** The part of a sheet that holds a box, still on the sheet's grid of whole points. */
export function cutOut({ box, zoom }: Sheet, wanted: Box): Sheet {
  const snap = (side: number, round: (points: number) => number) =>
    box[side % 2] + round((wanted[side] - box[side % 2]) * zoom) / zoom;
  const snapped: Box = [
    snap(0, Math.floor),
    snap(1, Math.floor),
    snap(2, Math.ceil),
    snap(3, Math.ceil),
  ];
  return { box: intersection(box, snapped), zoom };
}

export function sheetFor(camera: Camera, view: Size): Sheet {
  const box = viewBox(camera, view, MARGIN);
  return cutOut({ box, zoom: camera.zoom }, WHOLE_MAP);
}

/** Where dots and names are shown: little more than the view, as each costs time in a pinch. */
export function markedArea(camera: Camera, view: Size): Sheet {
  const box = grow(viewBox(camera, view, 0), MARKER_MARGIN / camera.zoom);
  return { box, zoom: camera.zoom };
}

/** Points. */
export function sheetSize({ box, zoom }: Sheet): Size {
  return {
    width: Math.round((box[2] - box[0]) * zoom),
    height: Math.round((box[3] - box[1]) * zoom),
  };
}

/** The share of the map in view that a sheet covers, from 0 to 1. */
export function coverage(sheet: Sheet, camera: Camera, view: Size) {
  'worklet';
  const area = (box: Box) =>
    Math.max(0, box[2] - box[0]) * Math.max(0, box[3] - box[1]);
  const shown = intersection(viewBox(camera, view, 0), WHOLE_MAP);
  return area(shown) > 0
    ? area(intersection(shown, sheet.box)) / area(shown)
    : 1;
}

export interface Drawing {
  shapes: { land: Land; d: string }[];
  borders: string;
}

const COARSE_DRAWING: Drawing = {
  shapes: LANDS.map(land => ({ land, d: land.d })),
  borders: COARSE_BORDERS,
};

/** Path data for what lies on a sheet, in as much detail as its zoom can show. */
export function drawingOf(sheet: Sheet): Drawing {
  if (sheet.zoom <= COARSE_UP_TO) {
    return COARSE_DRAWING;
  }
  const level = levelAt(sheet.zoom);
  const draw = (pieces: readonly Piece[], end: 'z' | '') =>
    piecesIn(pieces, sheet.box, level)
      .map(piece => pathOf(piece, level, end))
      .join('');
  return {
    shapes: LANDS.filter(({ extent }) => overlaps(extent, sheet.box)).map(
      land => ({ land, d: draw(POLYGONS[land.code], 'z') }),
    ),
    borders: draw(BORDERS, ''),
  };
}

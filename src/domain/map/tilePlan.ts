// Which tiles a view needs, and the next few to draw. A tile is never drawn twice while it is in use.
import { viewBox, type Camera, type Size } from './camera';
import { drawTile, type Drawing } from './drawing';
import { distance, middleOf, overlaps, type Box } from './geometry';
import { depthOf, levelFor, tileSize } from './levels';
import { boxOfSquare, squaresIn } from './tiers';

interface Slot {
  key: string;
  level: number;
  column: number;
  row: number;
  /** Map units. */
  box: Box;
}

export interface Tile extends Slot {
  drawing: Drawing;
}

/** Points around the view that are drawn ahead of a drag. */
const AHEAD = 72;
/** Points around the view beyond which a tile is let go. */
const BEHIND = 160;
/** Points around the view that coarse tiles cover, for a fling or a pinch that outruns the sharp ones. */
const FAR_AHEAD = 280;
/** A tile this many levels finer than the view is too small to be worth its memory. */
const MOST_LEVELS_FINER = 3;
/** The work allowed in a frame, in characters of path data. A tile's pixels count for some too. */
const FRAME_BUDGET = 6000;
const COST_OF_A_SQUARE_POINT = 0.1;
const COST_OF_OPEN_SEA = 400;

function slotsIn(area: Box, level: number): Slot[] {
  const middle = middleOf(area);
  return squaresIn(area, depthOf(level))
    .map(square => {
      const { column, row } = square;
      const box = boxOfSquare(square);
      return {
        key: `${level}/${column}/${row}`,
        level,
        column,
        row,
        box,
        away: distance(middleOf(box), middle),
      };
    })
    .sort((a, b) => a.away - b.away);
}

/** Every fourth level, so that a pinch seldom changes it. */
const coarseUnder = (level: number) =>
  Math.max(0, 4 * Math.floor((level - 2) / 4));

/** `camera` is where the view is, and `goal` where a flight will end, or the same. */
export function planTiles(camera: Camera, goal: Camera, view: Size) {
  const level = levelFor(goal.zoom);
  const viewLevel = levelFor(camera.zoom);
  const coarse = coarseUnder(viewLevel);
  // A flight through other levels is over before they could be drawn.
  const stops =
    viewLevel === level && camera !== goal ? [camera, goal] : [goal];
  const sharp = (margin: number) =>
    stops.flatMap(stop => slotsIn(viewBox(stop, view, margin), level));
  const area = viewBox(camera, view);
  return {
    level,
    coarse,
    viewLevel,
    inView: slotsIn(area, viewLevel),
    underlay: slotsIn(area, coarse),
    needed: sharp(0),
    spare: [
      ...sharp(AHEAD),
      ...slotsIn(viewBox(camera, view, FAR_AHEAD), coarse),
    ],
    keptAreas: stops.map(stop => viewBox(stop, view, BEHIND)),
    coarseArea: viewBox(camera, view, FAR_AHEAD + BEHIND),
  };
}
export type TilePlan = ReturnType<typeof planTiles>;

const draw = (slot: Slot): Tile => ({
  ...slot,
  drawing: drawTile(slot.level, slot.column, slot.row),
});

/** All that is in view, for the first frame. */
export const firstTiles = (plan: TilePlan) => plan.needed.map(draw);

const leastCost = (level: number) =>
  tileSize(level) ** 2 * COST_OF_A_SQUARE_POINT;

function costOf({ level, drawing: { shapes, lakes, borders } }: Tile) {
  return shapes.length === 0
    ? COST_OF_OPEN_SEA
    : shapes.reduce(
        (sum, { d }) => sum + d.length,
        leastCost(level) + lakes.length + borders.length,
      );
}

/** One frame's work. Gives the same list back when there is none left. */
export function nextTiles(
  shown: readonly Tile[],
  plan: TilePlan,
): readonly Tile[] {
  const have = new Set(shown.map(tile => tile.key));
  const lacking = (slots: Slot[]) => slots.filter(slot => !have.has(slot.key));
  const underlayFirst = lacking(plan.inView).length > 0;

  const added: Tile[] = [];
  let spent = 0;
  for (const slot of [
    ...(underlayFirst ? plan.underlay : []),
    ...plan.needed,
    ...plan.spare,
  ]) {
    if (spent + leastCost(slot.level) > FRAME_BUDGET && added.length > 0) {
      break;
    }
    if (!have.has(slot.key)) {
      const tile = draw(slot);
      spent += costOf(tile);
      if (spent > FRAME_BUDGET && added.length > 0) {
        break;
      }
      added.push(tile);
      have.add(slot.key);
    }
  }

  // A tile of another level stays for as long as it fills a gap in view.
  const holes = lacking(plan.inView);
  const isInUse = ({ key, level, box }: Tile) =>
    plan.inView.some(slot => slot.key === key) ||
    (level === plan.level &&
      plan.keptAreas.some(area => overlaps(area, box))) ||
    (level === plan.coarse && overlaps(plan.coarseArea, box)) ||
    (level <= plan.viewLevel + MOST_LEVELS_FINER &&
      holes.some(hole => overlaps(hole.box, box)));
  const kept = shown.filter(isInUse);
  return added.length > 0 || kept.length < shown.length
    ? [...kept, ...added]
    : shown;
}

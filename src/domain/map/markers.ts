// The dots and names that a view calls for, and the next few to show.
import { viewBox, type Camera } from './camera';
import { dottedAt } from './dots';
import type { Stage } from './framing';
import { distance } from './geometry';
import type { Label, Wording } from './label';
import { placeLabels, type Motion } from './placeLabels';
import type { Land } from './lands';
import { WORLD_WIDTH } from './projection';

export interface PlacedDot {
  key: string;
  land: Land;
  /** Of its label point, on one lap. */
  x: number;
}

export interface Markers {
  dots: readonly PlacedDot[];
  labels: readonly Label[];
}

/** All that decides the markers, but for the camera. */
export interface Setting extends Wording {
  stage: Stage;
  isMarked: (land: Land) => boolean;
  /** Always named while it is in view. */
  pinned: Land | null;
}

/** Points around the view in which dots are ready. */
const DOT_MARGIN = 60;
/** New or changed markers in a frame. */
const MARKERS_AT_ONCE = { dots: 5, labels: 3 };

function dotsIn(dotted: readonly Land[], camera: Camera, stage: Stage) {
  const [left, top, right, bottom] = viewBox(camera, stage, DOT_MARGIN);
  const dots: PlacedDot[] = [];
  for (const land of dotted) {
    const { x, y } = land.anchor;
    const lastLap =
      y < top || y > bottom ? -Infinity : (right - x) / WORLD_WIDTH;
    for (let lap = Math.ceil((left - x) / WORLD_WIDTH); lap <= lastLap; lap++) {
      dots.push({ key: land.code + lap, land, x: x + lap * WORLD_WIDTH });
    }
  }
  return dots;
}

export function planMarkers(
  camera: Camera,
  setting: Setting,
  kept: readonly Label[],
  motion: Motion,
): Markers {
  const dotted = dottedAt(camera.zoom, setting.isMarked);
  return {
    dots: dotsIn(dotted, camera, setting.stage),
    labels: placeLabels({ ...setting, camera, dotted, kept, motion }),
  };
}

/** Drops what is no longer wanted, and takes a few of what is new. Gives `shown` back if nothing changes. */
function approach<Item>(
  shown: readonly Item[],
  wanted: readonly Item[],
  most: number,
  keyOf: (item: Item) => unknown,
  isSame: (a: Item, b: Item) => boolean = () => true,
) {
  const before = new Map(shown.map(item => [keyOf(item), item]));
  let changes = 0;
  const next = wanted
    .map(item => {
      const old = before.get(keyOf(item));
      return (old && isSame(old, item)) || ++changes > most ? old : item;
    })
    .filter(item => item !== undefined);
  return changes === 0 && next.length === shown.length ? shown : next;
}

const isSameLabel = (a: Label, b: Label) =>
  a.text === b.text &&
  a.inside === b.inside &&
  a.box[0] === b.box[0] &&
  a.box[1] === b.box[1] &&
  distance(a.at, b.at) === 0;

/** One frame's work. */
export const nextMarkers = (shown: Markers, wanted: Markers): Markers => ({
  dots: approach(shown.dots, wanted.dots, MARKERS_AT_ONCE.dots, dot => dot.key),
  labels: approach(
    shown.labels,
    wanted.labels,
    MARKERS_AT_ONCE.labels,
    label => label.land,
    isSameLabel,
  ),
});

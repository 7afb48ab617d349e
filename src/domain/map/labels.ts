// Each name gets the zoom from which it shows. That depends on no camera, so a pan
// never reshuffles names, and they cannot overlap even in the middle of a pinch.
import { nameIn, type Language } from '../language';
import { DOT_RADIUS, DOTTED, hasDot } from './dots';
import { boxAround, clamp, type Box } from './geometry';
import { setName } from './labelText';
import { LANDS, type Land } from './lands';

interface Marker {
  land: Land;
  /** Points from the land's label point. */
  box: Box;
  fromZoom: number;
}

export interface Label extends Marker {
  lines: string[];
}

/** The world view is the traveller's picture, and stays free of names. */
export const LABELS_FROM = 1.5;
/** From here a name shows however little room its land gives it. */
const ANYWAY_FROM = { country: 10, other: 24 };
/** Before that, it waits for room, and for its land to be this many points across. */
const LEAST_SIZE = 11;
const DOT_LABELS_FROM = 3.5;
/** A worse place is taken only if the name then shows this many times sooner. */
const WORTH_MOVING = 1.6;

/** The zooms between which two markers overlap along one axis. */
function clash(gap: number, low: number, high: number) {
  const step = gap || 1e-9;
  return step > 0 ? [low / step, high / step] : [high / step, low / step];
}

/** The zoom from which a box at a land's label point stays clear of a marker. */
function clearFrom(land: Land, box: Box, other: Marker) {
  const [xFrom, xTo] = clash(
    other.land.anchor.x - land.anchor.x,
    box[0] - other.box[2],
    box[2] - other.box[0],
  );
  if (xTo <= other.fromZoom) {
    return 0;
  }
  const [yFrom, yTo] = clash(
    other.land.anchor.y - land.anchor.y,
    box[1] - other.box[3],
    box[3] - other.box[1],
  );
  const until = Math.min(xTo, yTo);
  return until > Math.max(xFrom, yFrom, other.fromZoom) ? until : 0;
}

/** Best first: around a dot, or centred on the label point and then shifted off it. */
function placesFor(land: Land, width: number, height: number): Box[] {
  const at = (x: number, y: number): Box => [x, y, x + width, y + height];
  const gap = hasDot(land) ? Math.ceil(DOT_RADIUS) : -3;
  const around = [
    at(-width / 2, gap),
    at(-width / 2, -gap - height),
    at(gap, -height / 2),
    at(-gap - width, -height / 2),
  ];
  return hasDot(land) ? around : [at(-width / 2, -height / 2), ...around];
}

function roomFrom(land: Land, width: number) {
  const seen = hasDot(land) ? DOT_LABELS_FROM : LEAST_SIZE / land.size;
  const anyway = ANYWAY_FROM[land.isCountry ? 'country' : 'other'];
  return clamp(Math.max(seen, width / land.room), LABELS_FROM, anyway);
}

const byImportance = (a: Land, b: Land) =>
  Number(b.isCountry) - Number(a.isCountry) || b.size - a.size;

function placeAll(language: Language, fontScale: number): Label[] {
  const taken: Marker[] = DOTTED.map(land => ({
    land,
    box: boxAround({ x: 0, y: 0 }, DOT_RADIUS),
    fromZoom: 0,
  }));
  return [...LANDS].sort(byImportance).map(land => {
    const { lines, width, height } = setName(nameIn(land, language), fontScale);
    const label = placesFor(land, width, height)
      .map(box => ({
        land,
        lines,
        box,
        fromZoom: taken.reduce(
          (zoom, other) => Math.max(zoom, clearFrom(land, box, other)),
          roomFrom(land, width),
        ),
      }))
      .reduce((a, b) => (b.fromZoom * WORTH_MOVING < a.fromZoom ? b : a));
    taken.push(label);
    return label;
  });
}

let placed: { key: string; labels: Label[] } | undefined;

/** Every land's label. The same objects come back until the language or text size changes. */
export function placeLabels(language: Language, fontScale: number) {
  const key = `${language} ${fontScale}`;
  if (placed?.key !== key) {
    placed = { key, labels: placeAll(language, fontScale) };
  }
  return placed.labels;
}

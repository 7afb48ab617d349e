// Each name gets the zoom from which it shows. That depends on no camera, so a pan
// never reshuffles names, and they cannot overlap even in the middle of a pinch.
import { nameIn, type Language } from '../language';
import { DOT_RADIUS, DOTTED, hasDot } from './dots';
import { boxAround, clamp, union, type Box } from './geometry';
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

/** The zoom from which a box at a land's label point stays clear of a marker. */
function clearFrom({ anchor }: Land, box: Box, other: Marker) {
  // Along each axis the two overlap between two zooms. They clash where those ranges meet.
  const apartX = other.land.anchor.x - anchor.x || 1e-9;
  const apartY = other.land.anchor.y - anchor.y || 1e-9;
  const x0 = (box[0] - other.box[2]) / apartX;
  const x1 = (box[2] - other.box[0]) / apartX;
  const y0 = (box[1] - other.box[3]) / apartY;
  const y1 = (box[3] - other.box[1]) / apartY;
  const from = Math.max(Math.min(x0, x1), Math.min(y0, y1), other.fromZoom);
  const until = Math.min(Math.max(x0, x1), Math.max(y0, y1));
  return until > from ? until : 0;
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

/** The markers that come within a box of a land's label point at this zoom or beyond. */
function markersNear(
  { anchor }: Land,
  reach: Box,
  zoom: number,
  all: Marker[],
) {
  return all.filter(({ land, box, fromZoom }) => {
    const both = fromZoom > zoom ? fromZoom : zoom;
    const x = (land.anchor.x - anchor.x) * both;
    const y = (land.anchor.y - anchor.y) * both;
    return (
      (x > 0 ? x + box[0] < reach[2] : x + box[2] > reach[0]) &&
      (y > 0 ? y + box[1] < reach[3] : y + box[3] > reach[1])
    );
  });
}

function placeAll(language: Language, fontScale: number): Label[] {
  const taken: Marker[] = DOTTED.map(land => ({
    land,
    box: boxAround({ x: 0, y: 0 }, DOT_RADIUS),
    fromZoom: 0,
  }));
  return [...LANDS].sort(byImportance).map(land => {
    const { lines, width, height } = setName(nameIn(land, language), fontScale);
    const earliest = roomFrom(land, width);
    const places = placesFor(land, width, height);
    const near = markersNear(land, union(places), earliest, taken);
    const label = places
      .map(box => ({
        land,
        lines,
        box,
        fromZoom: Math.max(
          earliest,
          ...near.map(other => clearFrom(land, box, other)),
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

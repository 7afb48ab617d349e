// Where one land's name can stand at a zoom.
import { nameIn, type Language } from '../language';
import type { Camera } from './camera';
import { DOT_RADIUS, dotScale, isSpeck } from './dotSize';
import { clamp, offset, type Box, type Point } from './geometry';
import { setName, type SetName } from './labelText';
import type { Land } from './lands';
import { nearestLap } from './projection';
import { LONG, SIDES, SQUAT } from './spot';

export interface Label {
  land: Land;
  text: SetName;
  /** A map point, on the lap in view. */
  at: Point;
  /** Points from there. */
  box: Box;
  /** It lies on its own land alone, so it needs no halo. */
  inside: boolean;
  /** Any farther out, it has no room here. */
  fromZoom: number;
}

export interface Wording {
  language: Language;
  fontScale: number;
}

export interface NamingView extends Wording {
  camera: Camera;
  dotted: readonly Land[];
  /** Named first, and whether or not it has room. */
  pinned: Land | null;
}

/** The world view is the traveller's picture, and stays free of names. */
const LABELS_FROM = 1.5;
/** Points across that a land must be to be worth a name. */
const LEAST_SIZE = { country: 3, other: 9 };
/** A speck is named from here if there is sea beside it. */
const SPECKS_FROM = 3;
/** From here a land is named even if its name must lie on its neighbours. */
const ANYWAY_FROM = { speck: 12, larger: 48 };

export function labelAt(
  land: Land,
  text: SetName,
  at: Point,
  side: number,
  gap: number,
  fromZoom: number,
  inside = false,
): Label {
  const x = SIDES[side].x * (text.width / 2 + gap);
  const y = SIDES[side].y * (text.height / 2 + gap);
  const box = offset(
    [-text.width / 2, -text.height / 2, text.width / 2, text.height / 2],
    { x, y },
  );
  return { land, text, at, box, inside, fromZoom };
}

/** Offers the labels that a land has room for at this zoom, best first, until one is accepted. */
export function firstLabel(
  land: Land,
  view: NamingView,
  accept: (label: Label) => boolean,
) {
  const { camera } = view;
  const texts = setName(nameIn(land, view.language), view.fontScale);
  const hasDot = view.dotted.includes(land);
  const gap = hasDot ? Math.ceil(DOT_RADIUS * dotScale(camera.zoom)) + 1 : 0;

  // Off shore there is always room for large type, which far out would crowd out other names.
  const offShoreTexts =
    camera.zoom < ANYWAY_FROM.speck ? texts.slice(-1) : texts;

  for (const spot of land.spots) {
    const [x, y, side, longRoom, squatRoom, longInside, squatInside] = spot;
    for (const text of side ? offShoreTexts : texts) {
      const squatness = clamp(
        (text.height / text.width - LONG) / (SQUAT - LONG),
        0,
        1,
      );
      const zoomFor = (long: number, squat: number) =>
        text.width / (long + (squat - long) * squatness);
      const insideFrom = zoomFor(longInside, squatInside);
      const inside = camera.zoom >= insideFrom;
      const fromZoom = inside ? insideFrom : zoomFor(longRoom, squatRoom);
      if (camera.zoom >= fromZoom) {
        const label = labelAt(
          land,
          text,
          nearestLap({ x, y }, camera),
          side,
          gap,
          fromZoom,
          inside,
        );
        if (accept(label)) {
          return label;
        }
      }
    }
  }

  const anywayFrom =
    land === view.pinned ? 0 : ANYWAY_FROM[isSpeck(land) ? 'speck' : 'larger'];
  return camera.zoom < anywayFrom
    ? undefined
    : SIDES.map((_, side) =>
        labelAt(
          land,
          texts[texts.length - 1],
          nearestLap(land.anchor, camera),
          side,
          gap,
          anywayFrom,
        ),
      ).find(accept);
}

export const isWorthNaming = (land: Land, zoom: number) =>
  zoom >= LABELS_FROM &&
  (isSpeck(land)
    ? zoom >= (land.isCountry ? SPECKS_FROM : 2 * ANYWAY_FROM.speck)
    : land.size * zoom >= LEAST_SIZE[land.isCountry ? 'country' : 'other']);

/** A label's box, in points from the map's own corner. */
export const placedBox = ({ box, at }: Label, zoom: number) =>
  offset(box, { x: at.x * zoom, y: at.y * zoom });

// Chooses the names for a view. Each is a target for its land, so none lies on another country's middle.
import { nameIn, type Language } from '../language';
import { boxOnMap, type Camera } from './camera';
import { DOT_RADIUS, dotScale, isSpeck } from './dotSize';
import type { Stage } from './framing';
import {
  boxAround,
  clamp,
  contains,
  grow,
  middleOf,
  offset,
  overlaps,
  type Box,
  type Point,
} from './geometry';
import { setName, type SetName } from './labelText';
import { LANDS, type Land } from './lands';
import { nearestLap } from './projection';
import { findRoomInView } from './roomInView';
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

export type Motion = 'resting' | 'panning' | 'zooming';

export interface Wording {
  language: Language;
  fontScale: number;
}

export interface LabelView extends Wording {
  camera: Camera;
  stage: Stage;
  dotted: readonly Land[];
  /** Named first, and whether or not it has room. */
  pinned: Land | null;
  /** Labels that stay where they are if they can, so that a pan does not shuffle them. */
  kept: readonly Label[];
  /** While the map zooms, names only leave. Only at rest is there time to search the shapes for room. */
  motion: Motion;
}

/** The world view is the traveller's picture, and stays free of names. */
const LABELS_FROM = 1.5;
/** Points across that a land must be to be worth a name. */
const LEAST_SIZE = { country: 3, other: 9 };
/** A speck is named from here if there is sea beside it. */
const SPECKS_FROM = 3;
/** From here a land is named even if its name must lie on its neighbours. */
const ANYWAY_FROM = { speck: 12, larger: 48 };
/** Points across. So large a land has better places for its name than a shore, or the view's edge. */
const SPACIOUS = 180;
const EDGE_ROOM = 16;

function labelAt(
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

/** The labels that a land has room for at this zoom, best first, until one is accepted. */
function firstLabel(
  land: Land,
  view: LabelView,
  accept: (label: Label) => boolean,
) {
  const { camera } = view;
  const texts = setName(nameIn(land, view.language), view.fontScale);
  const hasDot = view.dotted.includes(land);
  const gap = hasDot ? Math.ceil(DOT_RADIUS * dotScale(camera.zoom)) + 1 : 0;

  for (const [
    x,
    y,
    side,
    longRoom,
    squatRoom,
    longInside,
    squatInside,
  ] of land.spots) {
    // Off shore there is always room for large type, which would crowd out other names.
    for (const text of side && camera.zoom < ANYWAY_FROM.speck
      ? texts.slice(-1)
      : texts) {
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

const isWorthNaming = (land: Land, zoom: number) =>
  zoom >= LABELS_FROM &&
  (isSpeck(land)
    ? zoom >= (land.isCountry ? SPECKS_FROM : 2 * ANYWAY_FROM.speck)
    : land.size * zoom >= LEAST_SIZE[land.isCountry ? 'country' : 'other']);

/** A label's box, in points from the map's own corner. */
export const placedBox = ({ box, at }: Label, zoom: number) =>
  offset(box, { x: at.x * zoom, y: at.y * zoom });

export function placeLabels(view: LabelView): Label[] {
  const { camera, stage, pinned, dotted } = view;
  const { zoom } = camera;
  const corner = {
    x: camera.x * zoom - stage.width / 2,
    y: camera.y * zoom - stage.height / 2,
  };
  const clear = offset(grow(stage.clear, -1), corner);
  const area = boxOnMap(camera, stage, [0, 0, stage.width, stage.height]);
  const near = LANDS.filter(({ frame }) => {
    const middle = middleOf(frame);
    return overlaps(
      area,
      offset(frame, { x: nearestLap(middle, camera).x - middle.x, y: 0 }),
    );
  });

  const taken: { box: Box; owner?: Land }[] = stage.buttons
    ? [{ box: offset(stage.buttons, corner) }]
    : [];
  for (const land of near) {
    const { x, y } = nearestLap(land.anchor, camera);
    const spot = { x: x * zoom, y: y * zoom };
    if (dotted.includes(land)) {
      taken.push({ box: boxAround(spot, DOT_RADIUS * dotScale(zoom) - 1) });
    } else if (land.isCountry) {
      taken.push({ box: boxAround(spot, 0), owner: land });
    }
  }

  const labels = new Map<Land, Label>();
  const isFree = (label: Label, box: Box) =>
    !taken.some(
      other => other.owner !== label.land && overlaps(other.box, box),
    );
  const fits = (label: Label) => {
    const box = placedBox(label, zoom);
    return contains(clear, box) && isFree(label, box);
  };
  const put = (label: Label | undefined) => {
    if (label) {
      labels.set(label.land, label);
      taken.push({ box: grow(placedBox(label, zoom), -0.5) });
    }
  };

  if (pinned) {
    put(
      firstLabel(pinned, view, fits) ??
        firstLabel(pinned, view, label =>
          contains(clear, placedBox(label, zoom)),
        ),
    );
  }
  const stillDue = view.kept.filter(
    ({ land, fromZoom }) => zoom >= fromZoom && isWorthNaming(land, zoom),
  );
  for (const label of stillDue) {
    put(!labels.has(label.land) && fits(label) ? label : undefined);
  }
  const unnamed = () =>
    near.filter(land => !labels.has(land) && isWorthNaming(land, zoom));
  const roomFor = findRoomInView(camera, stage);
  const labelInView = (land: Land) => {
    const [text] = setName(nameIn(land, view.language), view.fontScale);
    return roomFor(land, text)
      .map(({ at, inside }) =>
        labelAt(land, text, at, 0, 0, 0.9 * zoom, inside),
      )
      .find(fits);
  };
  const isWellInside = (label: Label) =>
    label.inside &&
    contains(grow(clear, -EDGE_ROOM), placedBox(label, zoom)) &&
    fits(label);

  if (view.motion === 'resting') {
    for (const land of unnamed()) {
      const spacious =
        land.size * zoom < SPACIOUS
          ? undefined
          : (firstLabel(land, view, isWellInside) ?? labelInView(land));
      put(spacious ?? firstLabel(land, view, fits) ?? labelInView(land));
    }
  } else {
    if (view.motion === 'panning') {
      unnamed().forEach(land => put(firstLabel(land, view, fits)));
    }
    // Under the fingers a name slides out of the view, and does not vanish at its edge.
    for (const label of stillDue) {
      const box = placedBox(label, zoom);
      const leaving =
        !contains(clear, box) &&
        overlaps(area, boxAround(label.at, label.text.width / zoom));
      put(
        !labels.has(label.land) && leaving && isFree(label, box)
          ? label
          : undefined,
      );
    }
  }
  return [...labels.values()];
}

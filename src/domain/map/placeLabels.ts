// Chooses the names for a view. Each is a target for its land, so none lies on another country's middle.
import { nameIn } from '../language';
import { viewBox } from './camera';
import { DOT_RADIUS, dotScale } from './dotSize';
import type { Stage } from './framing';
import {
  boxAround,
  contains,
  grow,
  middleOf,
  offset,
  overlaps,
  type Box,
} from './geometry';
import {
  firstLabel,
  isWorthNaming,
  labelAt,
  placedBox,
  type Label,
  type NamingView,
} from './label';
import { setName } from './labelText';
import { LANDS, type Land } from './lands';
import { nearestLap } from './projection';
import { findRoomInView } from './roomInView';

export type Motion = 'resting' | 'panning' | 'zooming';

interface LabelView extends NamingView {
  stage: Stage;
  /** Labels that stay where they are if they can, so that a pan does not shuffle them. */
  kept: readonly Label[];
  /** While the map zooms, names only leave. Only at rest is there time to search the shapes for room. */
  motion: Motion;
}

/** Points across. So large a land has better places for its name than a shore, or the view's edge. */
const SPACIOUS = 180;
const EDGE_ROOM = 16;

export function placeLabels(view: LabelView): Label[] {
  const { camera, stage, pinned, dotted } = view;
  const { zoom } = camera;
  const corner = {
    x: camera.x * zoom - stage.width / 2,
    y: camera.y * zoom - stage.height / 2,
  };
  const clear = offset(grow(stage.clear, -1), corner);
  const area = viewBox(camera, stage);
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

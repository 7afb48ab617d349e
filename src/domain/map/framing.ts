import type { Continent } from '../catalogue';
import {
  keepOnMap,
  pin,
  type Camera,
  type Size,
  type ZoomRange,
} from './camera';
import { hasDot } from './dots';
import { clamp, grow, type Box } from './geometry';
import { getLand } from './lands';
import { project, WORLD_HEIGHT, WORLD_WIDTH, type LatLng } from './projection';

/** The map's view, and the part of it that no overlay covers, in points. */
export interface Stage extends Size {
  clear: Box;
}

export type Region = 'world' | Continent;

/** What the map is asked to show. A place's zoom is in widths of the view. */
export type Subject =
  { region: Region } | { country: string } | { place: LatLng; zoom: number };

export const WORLD: Subject = { region: 'world' };

export const MAX_ZOOM = 64;

/** Any closer, and a small country is shown with nothing around it to say where it is. */
const CLOSEST_FRAME = 48;
const CLOSEST_DOT_FRAME = 24;
/** Points. */
const COUNTRY_MARGIN = 28;

const between = (
  west: number,
  south: number,
  east: number,
  north: number,
): Box => {
  const topLeft = project({ lat: north, lng: west });
  const bottomRight = project({ lat: south, lng: east });
  return [topLeft.x, topLeft.y, bottomRight.x, bottomRight.y];
};

const REGIONS: Record<Region, Box> = {
  world: [0, 0, WORLD_WIDTH, WORLD_HEIGHT],
  AF: between(-27, -37, 61, 39),
  AS: between(24, -12, 148, 56),
  EU: between(-25, 34, 42, 71),
  NA: between(-140, 6, -51, 71),
  SA: between(-85, -56, -32, 14),
  OC: between(111, -48, -169.01, 12),
};

function fit(box: Box, stage: Stage, clear: Box, range: ZoomRange): Camera {
  const zoom = Math.min(
    (clear[2] - clear[0]) / (box[2] - box[0]),
    (clear[3] - clear[1]) / (box[3] - box[1]),
  );
  const middle = (of: Box) => ({
    x: (of[0] + of[2]) / 2,
    y: (of[1] + of[3]) / 2,
  });
  return keepOnMap(
    pin(middle(box), middle(clear), clamp(zoom, range.min, range.max), stage),
  );
}

export function worldCamera(stage: Stage) {
  const widthFilled = stage.width / WORLD_WIDTH;
  // Large text can leave almost nothing clear; the world then lies partly under it.
  const smallest = Math.min(stage.width, stage.height) / WORLD_WIDTH / 2;
  return fit(REGIONS.world, stage, stage.clear, {
    min: smallest,
    max: widthFilled,
  });
}

export function zoomRange(stage: Stage): ZoomRange {
  return {
    min: worldCamera(stage).zoom,
    max: (MAX_ZOOM * stage.width) / WORLD_WIDTH,
  };
}

export function cameraFor(subject: Subject, stage: Stage): Camera {
  const { min, max } = zoomRange(stage);
  if ('place' in subject) {
    const zoom = (subject.zoom * stage.width) / WORLD_WIDTH;
    return keepOnMap({
      ...project(subject.place),
      zoom: clamp(zoom, min, max),
    });
  }
  if ('region' in subject) {
    return subject.region === 'world'
      ? worldCamera(stage)
      : fit(REGIONS[subject.region], stage, stage.clear, { min, max });
  }
  const land = getLand(subject.country);
  const closest = hasDot(land) ? CLOSEST_DOT_FRAME : CLOSEST_FRAME;
  return fit(land.frame, stage, grow(stage.clear, -COUNTRY_MARGIN), {
    min,
    max: Math.min(max, closest),
  });
}

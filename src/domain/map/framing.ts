import type { Continent } from '../catalogue';
import {
  keepOnMap,
  pin,
  type Camera,
  type Size,
  type ZoomRange,
} from './camera';
import { clamp, grow, middleOf, type Box } from './geometry';
import { getLand } from './lands';
import {
  nearestX,
  project,
  unproject,
  WORLD_HEIGHT,
  WORLD_WIDTH,
  type LatLng,
} from './projection';

/** The map's view, in points. */
export interface Stage extends Size {
  /** The part between the overlays. */
  clear: Box;
  /** What stands in that part all the same. */
  buttons?: Box;
}

export type Region = 'world' | Continent;

/** Its zoom is in widths of the view. */
export interface Place {
  place: LatLng;
  zoom: number;
}

/** What the map is asked to show. A meridian is shown from pole to pole, filling the height. */
export type Subject =
  { region: Region } | { country: string } | { meridian: number } | Place;

export const WORLD: Subject = { region: 'world' };

export const MAX_ZOOM = 128;

/** Any closer, and a small country is shown with nothing around it to say where it is. */
const CLOSEST_FRAME = 48;
/** Of the clear part's height. */
const COUNTRY_MARGIN = 0.04;

function between(
  west: number,
  south: number,
  east: number,
  north: number,
): Box {
  const topLeft = project({ lat: north, lng: west });
  const bottomRight = project({ lat: south, lng: east });
  return [
    topLeft.x,
    topLeft.y,
    nearestX(bottomRight.x, topLeft.x + WORLD_WIDTH / 2),
    bottomRight.y,
  ];
}

const REGIONS: Record<Region, Box> = {
  world: [0, 0, WORLD_WIDTH, WORLD_HEIGHT],
  AF: between(-26, -36, 60, 38),
  AS: between(29, -11, 146, 54),
  EU: between(-21, 35, 36, 69),
  NA: between(-126, 6, -53, 60),
  SA: between(-85, -56, -32, 14),
  OC: between(113, -48, -167, 11),
};

/** Where a region stands in a view that is too tall for it: 0 is the top. Below Europe is not sea but Africa. */
const standing = (region: Region) => (region === 'EU' ? 0.72 : 0.5);

function fit(
  box: Box,
  stage: Stage,
  clear: Box,
  range: ZoomRange,
  down = 0.5,
): Camera {
  const zoom = Math.min(
    (clear[2] - clear[0]) / (box[2] - box[0]),
    (clear[3] - clear[1]) / (box[3] - box[1]),
  );
  const hook = (of: Box) => ({
    x: middleOf(of).x,
    y: of[1] + (of[3] - of[1]) * down,
  });
  return keepOnMap(
    pin(hook(box), hook(clear), clamp(zoom, range.min, range.max), stage),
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

/** The end of the zoom's range that a camera is at, if any. The margin is for rounding. */
export function limitAt({ zoom }: Camera, stage: Stage) {
  const { min, max } = zoomRange(stage);
  return zoom > max * 0.999 ? 'max' : zoom < min * 1.001 ? 'min' : null;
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
  if ('meridian' in subject) {
    const { x } = project({ lat: 0, lng: subject.meridian });
    return { x, y: WORLD_HEIGHT / 2, zoom: stage.height / WORLD_HEIGHT };
  }
  if ('region' in subject) {
    const { region } = subject;
    return region === 'world'
      ? worldCamera(stage)
      : fit(
          REGIONS[region],
          stage,
          stage.clear,
          { min, max },
          standing(region),
        );
  }
  const [left, top, right, bottom] = stage.clear;
  const [buttonsLeft, buttonsTop] = stage.buttons ?? [right, bottom];
  const within = (room: Box) =>
    fit(
      getLand(subject.country).frame,
      stage,
      grow(room, -COUNTRY_MARGIN * (bottom - top)),
      { min, max: Math.min(max, CLOSEST_FRAME) },
    );
  const aboveButtons = within([left, top, right, buttonsTop]);
  const besideButtons = within([left, top, buttonsLeft, bottom]);
  return besideButtons.zoom > aboveButtons.zoom ? besideButtons : aboveButtons;
}

/** The subject that brings a camera back. */
export const placeOf = (camera: Camera, view: Size): Place => ({
  place: unproject(camera),
  zoom: (camera.zoom * WORLD_WIDTH) / view.width,
});

/** The traveller's part of the world. Winter's offset, since summer time lies an hour to the east. */
export function homeMeridian(year: number) {
  const minutesWest = Math.max(
    ...[0, 6].map(month => new Date(year, month).getTimezoneOffset()),
  );
  return { meridian: -minutesWest / 4 };
}

// Worklets: each is defined before its first use, as the Babel plugin requires.
import { clamp, distance, type Box, type Point } from './geometry';
import { WORLD_HEIGHT } from './projection';

/** The map point at the middle of the view, and the screen points to a map unit. `x` runs on from lap to lap. */
export interface Camera extends Point {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface ZoomRange {
  min: number;
  max: number;
}

/** Points. The further a drag goes past the edge, beyond about this, the less it gives. */
const EDGE_GIVE = 40;
/** The same for a pinch, as a natural logarithm of the zoom. */
const ZOOM_GIVE = 0.15;

export function toMap(camera: Camera, view: Size, onScreen: Point): Point {
  'worklet';
  return {
    x: camera.x + (onScreen.x - view.width / 2) / camera.zoom,
    y: camera.y + (onScreen.y - view.height / 2) / camera.zoom,
  };
}

export function toScreen(camera: Camera, view: Size, onMap: Point): Point {
  'worklet';
  return {
    x: (onMap.x - camera.x) * camera.zoom + view.width / 2,
    y: (onMap.y - camera.y) * camera.zoom + view.height / 2,
  };
}

/** The map units under a box on the screen. */
export function boxOnMap(camera: Camera, view: Size, onScreen: Box): Box {
  const from = toMap(camera, view, { x: onScreen[0], y: onScreen[1] });
  const to = toMap(camera, view, { x: onScreen[2], y: onScreen[3] });
  return [from.x, from.y, to.x, to.y];
}

/** The map units in view, with a margin in points. */
export const viewBox = (camera: Camera, view: Size, margin = 0) =>
  boxOnMap(camera, view, [
    -margin,
    -margin,
    view.width + margin,
    view.height + margin,
  ]);

/** Within so many points of pan, and such a share of the zoom. */
export function isNear(
  a: Camera,
  b: Camera,
  within: { pan: number; zoom: number },
) {
  'worklet';
  return (
    distance(a, b) * a.zoom < within.pan &&
    Math.abs(Math.log(a.zoom / b.zoom)) <= within.zoom
  );
}

/** The camera that shows a map point at a screen point. */
export function pin(
  onMap: Point,
  onScreen: Point,
  zoom: number,
  view: Size,
): Camera {
  'worklet';
  return {
    x: onMap.x - (onScreen.x - view.width / 2) / zoom,
    y: onMap.y - (onScreen.y - view.height / 2) / zoom,
    zoom,
  };
}

/** The middle of the view stays on the map: any country can get there, and the map cannot leave. */
export function keepOnMap({ x, y, zoom }: Camera): Camera {
  'worklet';
  return { x, y: clamp(y, 0, WORLD_HEIGHT), zoom };
}

/** Moves the view by screen points, within hard limits. */
export function shift({ x, y, zoom }: Camera, by: Point) {
  'worklet';
  return keepOnMap({ x: x + by.x / zoom, y: y + by.y / zoom, zoom });
}

/** Zooms about a screen point, within hard limits. */
export function zoomAbout(
  camera: Camera,
  view: Size,
  focus: Point,
  factor: number,
  range: ZoomRange,
) {
  'worklet';
  const zoom = clamp(camera.zoom * factor, range.min, range.max);
  return keepOnMap(pin(toMap(camera, view, focus), focus, zoom, view));
}

/** Adds a step that counts for less and less beyond the limits, and as much on the way back. */
function softStep(
  value: number,
  step: number,
  min: number,
  max: number,
  give: number,
) {
  'worklet';
  const shown = value - clamp(value, min, max);
  const pulled = Math.sign(shown) * give * Math.expm1(Math.abs(shown) / give);
  const next = value - shown + pulled + step;
  const over = next - clamp(next, min, max);
  return (
    next - over + Math.sign(over) * give * Math.log1p(Math.abs(over) / give)
  );
}

/** Drags the map by screen points, with soft limits. */
export function drag({ x, y, zoom }: Camera, dx: number, dy: number): Camera {
  'worklet';
  const give = EDGE_GIVE / zoom;
  return {
    x: x - dx / zoom,
    y: softStep(y, -dy / zoom, 0, WORLD_HEIGHT, give),
    zoom,
  };
}

/** Scales the map, with soft limits, while what was under `from` moves under `to`. */
export function pinch(
  camera: Camera,
  view: Size,
  from: Point,
  to: Point,
  factor: number,
  range: ZoomRange,
) {
  'worklet';
  const level = softStep(
    Math.log(camera.zoom),
    Math.log(factor),
    Math.log(range.min),
    Math.log(range.max),
    ZOOM_GIVE,
  );
  return pin(toMap(camera, view, from), to, Math.exp(level), view);
}

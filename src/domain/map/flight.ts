import { drag, keepOnMap, type Camera } from './camera';
import { clamp, distance, type Point } from './geometry';
import { nearestX, WORLD_WIDTH } from './projection';

/** Every move that the fingers do not make: a fling, a spring back, a zoom or a long hop. */
export interface Flight {
  from: Camera;
  to: Camera;
  /** Milliseconds. */
  duration: number;
  /** A glide starts at full speed and dies away; the others ease in and out. */
  glides: boolean;
  /** How far it backs away half way, as an addition to 1 / zoom. */
  lift: number;
}

/** Milliseconds in which a fling loses 63% of its speed, and how many of those it lasts. */
const GLIDE_DECAY = 280;
const GLIDE_DECAYS = 4;
/** Points a second. */
const FASTEST_FLING = 4000;
const SHORT_MOVE = 280;

export function stayAt(camera: Camera): Flight {
  'worklet';
  return { from: camera, to: camera, duration: 0, glides: false, lift: 0 };
}

/** A step that answers at once: a double tap, a zoom button, a spring back. */
export function stepTo(from: Camera, to: Camera): Flight {
  'worklet';
  return { from, to, duration: SHORT_MOVE, glides: true, lift: 0 };
}

/** A trip to somewhere else, the short way round, which backs away far enough to keep its bearings. */
export function hopTo(from: Camera, goal: Camera): Flight {
  'worklet';
  const to = { ...goal, x: nearestX(goal.x, from.x) };
  const widest = 1 / Math.min(from.zoom, to.zoom);
  const lift = Math.max(0, distance(from, to) / WORLD_WIDTH - widest);
  const levels = Math.abs(Math.log2(to.zoom / from.zoom));
  const duration = clamp(400 + 50 * levels + 600 * lift, 400, 700);
  return { from, to, duration, glides: false, lift };
}

/** Carries on at the finger's speed. At a pole it runs over a little, and ends sooner. */
export function fling(from: Camera, velocity: Point): Flight {
  'worklet';
  const speed = Math.hypot(velocity.x, velocity.y);
  const seconds = (GLIDE_DECAY / 1000) * Math.min(1, FASTEST_FLING / speed);
  const to = drag(from, velocity.x * seconds, velocity.y * seconds);
  const share = (distance(from, to) * from.zoom) / (speed * seconds);
  const duration = GLIDE_DECAY * GLIDE_DECAYS * share;
  return { from, to, duration, glides: true, lift: 0 };
}

/** The way back for a camera beyond the map's edge, or null. */
export function springBack(from: Camera): Flight | null {
  'worklet';
  const to = keepOnMap(from);
  return distance(from, to) > 0 ? stepTo(from, to) : null;
}

/** The camera after a share of the flight's time. */
export function cameraDuring(flight: Flight, time: number): Camera {
  'worklet';
  const { from, to } = flight;
  if (time >= 1) {
    return to;
  }
  const progress = flight.glides
    ? Math.expm1(-GLIDE_DECAYS * time) / Math.expm1(-GLIDE_DECAYS)
    : (1 - Math.cos(Math.PI * time)) / 2;
  const span = 1 / (from.zoom * (to.zoom / from.zoom) ** progress);
  // Moving in step with the span keeps one point still, as a pinch does.
  const spanChange = 1 / to.zoom - 1 / from.zoom;
  const along =
    flight.lift === 0 && Math.abs(spanChange) > 1e-9
      ? (span - 1 / from.zoom) / spanChange
      : progress;
  return {
    x: from.x + (to.x - from.x) * along,
    y: from.y + (to.y - from.y) * along,
    zoom: 1 / (span + flight.lift * Math.sin(Math.PI * progress)),
  };
}

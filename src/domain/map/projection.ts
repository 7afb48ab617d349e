import type { Point } from './geometry';

export interface LatLng {
  lat: number;
  lng: number;
}

/** Map units are points at zoom 1, where the world spans a 390 pt screen. */
export const WORLD_WIDTH = 390;

/** Each lap of the world starts in the Bering Strait, which keeps Russia and Fiji whole. */
const CUT_LNG = -169;
const NORTH_LAT = 84;
const SOUTH_LAT = -57;

const RADIAN = Math.PI / 180;
const RADIUS = WORLD_WIDTH / (2 * Math.PI);

const miller = (lat: number) =>
  1.25 * RADIUS * Math.log(Math.tan(Math.PI / 4 + 0.4 * lat * RADIAN));

const EQUATOR_Y = miller(NORTH_LAT);
export const WORLD_HEIGHT = EQUATOR_Y - miller(SOUTH_LAT);

/** The same place on the first lap. */
export const wrapX = (x: number) =>
  x - WORLD_WIDTH * Math.floor(x / WORLD_WIDTH);

/** The same place, on the lap that brings it nearest to `to`. */
export function nearestX(x: number, to: number) {
  'worklet';
  return x + WORLD_WIDTH * Math.round((to - x) / WORLD_WIDTH);
}

export const nearestLap = ({ x, y }: Point, to: Point): Point => ({
  x: nearestX(x, to.x),
  y,
});

/** Miller's cylindrical projection. */
export function project({ lat, lng }: LatLng): Point {
  const eastOfCut = lng - CUT_LNG + (lng < CUT_LNG ? 360 : 0);
  return { x: eastOfCut * RADIAN * RADIUS, y: EQUATOR_Y - miller(lat) };
}

export function unproject({ x, y }: Point): LatLng {
  const lng = wrapX(x) / RADIUS / RADIAN + CUT_LNG;
  const stretched = Math.exp((EQUATOR_Y - y) / (1.25 * RADIUS));
  return {
    lat: (Math.atan(stretched) - Math.PI / 4) / 0.4 / RADIAN,
    lng: lng > 180 ? lng - 360 : lng,
  };
}

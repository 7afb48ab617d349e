import { dotScale } from '../../../domain/map/dots';
import type { Point } from '../../../domain/map/geometry';
import { onPixel } from './onPixel';

/** Points from the map's top left corner, and the marker's own scale. */
export function markerPlace(at: Point, zoom: number, isDot: boolean) {
  'worklet';
  return {
    x: onPixel(at.x * zoom),
    y: onPixel(at.y * zoom),
    scale: isDot ? dotScale(zoom) : 1,
  };
}

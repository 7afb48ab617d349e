import type { ReactNode } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import { dotScale } from '../../../domain/map/dotSize';
import type { Point } from '../../../domain/map/geometry';
import { onPixel } from './layerStyles';

export interface MarkerProps extends Point {
  zoom: DerivedValue<number>;
  /** Shrinks with the dots on the world view. */
  isDot?: boolean;
  children: ReactNode;
}

/** Points from the map's top left corner, and the marker's own scale. */
export function markerPlace(at: Point, zoom: number, isDot: boolean) {
  'worklet';
  return {
    x: onPixel(at.x * zoom),
    y: onPixel(at.y * zoom),
    scale: isDot ? dotScale(zoom) : 1,
  };
}

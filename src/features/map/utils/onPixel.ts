import { PixelRatio } from 'react-native';

const PIXELS_TO_A_POINT = PixelRatio.get();

/** Text that is moved by a part of a pixel blurs. PixelRatio's own rounding is no worklet. */
export function onPixel(points: number) {
  'worklet';
  return Math.round(points * PIXELS_TO_A_POINT) / PIXELS_TO_A_POINT;
}

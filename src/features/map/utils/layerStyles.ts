import { PixelRatio, Platform, StyleSheet } from 'react-native';

export const layerStyles = StyleSheet.create({
  /** Has no size, so a transform works about its corner and no rounding is magnified. */
  origin: { position: 'absolute', left: 0, top: 0, width: 0, height: 0 },
  /** A phone moves a view's picture without redrawing it. A browser has to be asked. */
  moving: Platform.select<object>({
    web: { willChange: 'transform' },
    default: {},
  }),
});

/**
 * Scales about the origin, then moves it to x, y. Plain `scale` shrinks depth as well,
 * and at 1/64 Android takes the matrix for singular and drops it.
 */
export function placement(x: number, y: number, scale: number) {
  'worklet';
  return {
    transform: [
      { translateX: x },
      { translateY: y },
      { scaleX: scale },
      { scaleY: scale },
    ],
  };
}

const PIXELS_TO_A_POINT = PixelRatio.get();

/** Text that is moved by a part of a pixel blurs. PixelRatio's own rounding is no worklet. */
export function onPixel(points: number) {
  'worklet';
  return Math.round(points * PIXELS_TO_A_POINT) / PIXELS_TO_A_POINT;
}

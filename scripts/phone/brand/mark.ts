import { palettes } from '../../../src/theme/palette';

export const ICON_BACKGROUND = palettes.light.primary;
const INK = palettes.light.onPrimary;

// A rubber stamp with a globe for its handle, on Android's 108-unit icon canvas.
// Launchers show the middle 72 units, and never crop the middle circle of 66.
const STROKE = 2.6;
const GLOBE =
  'M40.5,41.5 a13.5,13.5 0 1 0 27,0 a13.5,13.5 0 1 0 -27,0 z ' +
  'M48.4,41.5 a5.6,13.5 0 1 0 11.2,0 a5.6,13.5 0 1 0 -11.2,0 z ' +
  'M40.5,41.5 h27';
const STAMP =
  'M50,54 h8 c0,5 1,8.5 4.5,8.5 h5.5 a6,6 0 0 1 6,6 v2.5 a1.5,1.5 0 0 1 -1.5,1.5 ' +
  'h-37 a1.5,1.5 0 0 1 -1.5,-1.5 v-2.5 a6,6 0 0 1 6,-6 h5.5 c3.5,0 4.5,-3.5 4.5,-8.5 z ' +
  'M38.5,75 h31 a1.75,1.75 0 0 1 0,3.5 h-31 a1.75,1.75 0 0 1 0,-3.5 z';

const CORNER_RADIUS = { square: 0, rounded: 16, round: 36 };
export type IconShape = keyof typeof CORNER_RADIUS;

export function iconSvg(shape: IconShape) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72">
  <rect x="18" y="18" width="72" height="72" rx="${CORNER_RADIUS[shape]}" fill="${ICON_BACKGROUND}"/>
  <path d="${GLOBE}" fill="none" stroke="${INK}" stroke-width="${STROKE}"/>
  <path d="${STAMP}" fill="${INK}"/>
</svg>
`;
}

/** The mark alone, which serves as both the adaptive and the monochrome layer. */
export const markVectorDrawable = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <path android:pathData="${GLOBE}" android:strokeColor="${INK}" android:strokeWidth="${STROKE}" />
    <path android:pathData="${STAMP}" android:fillColor="${INK}" />
</vector>
`;

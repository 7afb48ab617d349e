import { palettes, type Palette } from '../../../src/theme/palette';
import { ANDROID_RES, IOS_APP } from '../paths';
import {
  ICON_BACKGROUND,
  iconSvg,
  markVectorDrawable,
  type IconShape,
} from './mark';

const CATALOG = `${IOS_APP}/Images.xcassets`;
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_ICONS = [2, 3].map(scale => ({
  scale,
  filename: `LaunchIcon@${scale}x.png`,
}));

export interface Bitmap {
  file: string;
  pixels: number;
  shape: IconShape;
}

export const bitmaps: Bitmap[] = [
  // Only Android 7 uses these. Later versions draw the vector.
  ...Object.entries(DENSITIES).map<Bitmap>(([density, scale]) => ({
    file: `${ANDROID_RES}/mipmap-${density}/ic_launcher.png`,
    pixels: 48 * scale,
    shape: 'round',
  })),
  // Xcode derives every other size from this one.
  {
    file: `${CATALOG}/AppIcon.appiconset/AppIcon.png`,
    pixels: 1024,
    shape: 'square',
  },
  ...LAUNCH_ICONS.map<Bitmap>(({ scale, filename }) => ({
    file: `${CATALOG}/LaunchIcon.imageset/${filename}`,
    pixels: 108 * scale,
    shape: 'rounded',
  })),
];

const androidColors = (palette: Palette) => `<resources>
    <color name="page">${palette.page}</color>
    <color name="primary">${palette.primary}</color>
    <color name="icon_background">${ICON_BACKGROUND}</color>
</resources>
`;

function iosColor(hex: string) {
  const [red, green, blue] = [1, 3, 5].map(at => `0x${hex.slice(at, at + 2)}`);
  const components = { red, green, blue, alpha: '1.000' };
  return { idiom: 'universal', color: { 'color-space': 'srgb', components } };
}

function catalogEntry(contents: object) {
  const info = { author: 'xcode', version: 1 };
  return `${JSON.stringify({ ...contents, info }, null, 2)}\n`;
}

/** The text files made from the mark and the app's palette, by path. */
export const textFiles: Record<string, string> = {
  'web/public/icon.svg': iconSvg('rounded'),
  [`${ANDROID_RES}/drawable/icon_mark.xml`]: markVectorDrawable,
  [`${ANDROID_RES}/values/colors.xml`]: androidColors(palettes.light),
  [`${ANDROID_RES}/values-night/colors.xml`]: androidColors(palettes.dark),
  [`${CATALOG}/AppIcon.appiconset/Contents.json`]: catalogEntry({
    images: [
      {
        filename: 'AppIcon.png',
        idiom: 'universal',
        platform: 'ios',
        size: '1024x1024',
      },
    ],
  }),
  [`${CATALOG}/LaunchIcon.imageset/Contents.json`]: catalogEntry({
    images: LAUNCH_ICONS.map(({ scale, filename }) => ({
      filename,
      idiom: 'universal',
      scale: `${scale}x`,
    })),
  }),
  [`${CATALOG}/Page.colorset/Contents.json`]: catalogEntry({
    colors: [
      iosColor(palettes.light.page),
      {
        appearances: [{ appearance: 'luminosity', value: 'dark' }],
        ...iosColor(palettes.dark.page),
      },
    ],
  }),
};

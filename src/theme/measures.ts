import { Platform, type TextStyle } from 'react-native';

export const space = { xs: 4, s: 8, row: 10, m: 16, sheet: 20, l: 24, xl: 32 };
export const radius = { badge: 6, card: 12, sheet: 20, pill: 999 };
export const size = { target: 48, button: 52, header: 52, bar: 6 };
export const motion = { enter: 250, exit: 160, toast: 2500 };

/** Only for what floats; cards have a border instead. */
export const floatingShadow = '0 2px 8px rgba(0, 0, 0, 0.08)';

// Pretendard has no Han glyphs. A phone falls back to its own font unasked.
export const fontFamily = Platform.select({
  web: '"Pretendard Std", system-ui, sans-serif',
  default: 'Pretendard Std',
});

const face = (
  fontSize: number,
  lineHeight: number,
  fontWeight: TextStyle['fontWeight'],
) => ({ fontFamily, fontSize, lineHeight, fontWeight });

export const typeScale = {
  display: face(32, 38, '700'),
  headline: face(24, 30, '700'),
  tabTitle: face(22, 28, '700'),
  title: face(18, 24, '700'),
  button: face(16, 22, '700'),
  body: face(16, 23, '400'),
  rowTitle: face(15, 21, '700'),
  label: face(14, 20, '600'),
  detail: face(14, 20, '400'),
  caption: face(12, 17, '400'),
  badge: face(12, 17, '600'),
  tabLabel: face(11, 14, '600'),
};
export type TypeVariant = keyof typeof typeScale;

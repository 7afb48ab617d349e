import assert from 'node:assert/strict';
import app from '../../../app.json';
import { version } from '../../../package.json';
import { readText } from '../paths';

/** What both phone projects must agree on. */
export const identity = {
  id: 'app.countryvisittracker',
  component: app.name,
  displayName: app.displayName,
  version,
  fontFamily: 'Pretendard Std',
};

export const FONTS = Object.entries({
  400: 'Regular',
  500: 'Medium',
  600: 'SemiBold',
  700: 'Bold',
}).map(([weight, face]) => ({
  weight,
  file: `src/assets/fonts/PretendardStd-${face}.otf`,
}));

export function assertContains(file: string, text: string) {
  assert.ok(readText(file).includes(text), `${file} lacks: ${text}`);
}

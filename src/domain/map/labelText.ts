export const LABEL_FONT_SIZE = 11;
export const LABEL_LINE_HEIGHT = 13;
export const LABEL_HALO = 1.5;

// In ems, at or a little above Pretendard SemiBold's widest of each group.
const GROUPS = {
  'fijlrtI .,’()-': 0.37,
  'ABCDEFGHJKLNOPQRSTUVXYZ&': 0.74,
  mwMW: 1,
};
const WIDTHS = new Map(
  Object.entries(GROUPS).flatMap(([letters, width]) =>
    letters.split('').map(letter => [letter, width] as const),
  ),
);
const FIRST_HAN = '\u2E80';

const widthOf = (line: string) =>
  line
    .split('')
    .reduce(
      (sum, letter) =>
        sum + (WIDTHS.get(letter) ?? (letter < FIRST_HAN ? 0.6 : 1)),
      0,
    );

/** Ems. A wider name takes two lines if it has a space to break at. */
const WIDEST_LINE = 6;

function linesOf(name: string) {
  const words = name.split(' ');
  if (words.length === 1 || widthOf(name) <= WIDEST_LINE) {
    return [name];
  }
  const widest = (lines: string[]) => Math.max(...lines.map(widthOf));
  return words
    .slice(1)
    .map((_, last) => [
      words.slice(0, last + 1).join(' '),
      words.slice(last + 1).join(' '),
    ])
    .reduce((a, b) => (widest(b) < widest(a) ? b : a));
}

/** A name's lines and the points that they take, halo included. */
export function setName(name: string, fontScale: number) {
  const lines = linesOf(name);
  const ems = Math.max(...lines.map(widthOf));
  // Even sizes keep a centred label on whole points.
  const outer = (inner: number) =>
    2 * Math.ceil((inner * fontScale) / 2 + LABEL_HALO);
  return {
    lines,
    width: outer(ems * LABEL_FONT_SIZE),
    height: outer(lines.length * LABEL_LINE_HEIGHT),
  };
}

/** The smaller is for a land that has no room for the larger. */
const LABEL_FONT_SIZES = [11.5, 9.5];
/** Ems. */
export const LABEL_LINE_HEIGHT = 1.1;
/** Points. */
export const LABEL_HALO = 1;

// In ems, about Pretendard SemiBold's widest of each group.
const GROUPS = {
  'ijlI .,’': 0.26,
  'frt()-': 0.38,
  'ABCDEFGHJKLNOPQRSTUVXYZ&': 0.7,
  mwMW: 0.9,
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
        sum + (WIDTHS.get(letter) ?? (letter < FIRST_HAN ? 0.585 : 1)),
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

/** A name's lines, and the points that they take with their halo. */
export interface SetName {
  lines: string[];
  fontSize: number;
  width: number;
  height: number;
}

// Even sizes keep a centred label on whole points.
const withHalo = (points: number) => 2 * Math.round(points / 2 + LABEL_HALO);

const alreadySet = new Map<string, SetName[]>();

/** The name in each size of type. */
export function setName(name: string, fontScale: number) {
  const key = name + fontScale;
  if (!alreadySet.has(key)) {
    const lines = linesOf(name);
    const ems = Math.max(...lines.map(widthOf));
    alreadySet.set(
      key,
      LABEL_FONT_SIZES.map(size => size * fontScale).map(fontSize => ({
        lines,
        fontSize,
        width: withHalo(ems * fontSize),
        height: withHalo(lines.length * LABEL_LINE_HEIGHT * fontSize),
      })),
    );
  }
  return alreadySet.get(key)!;
}

export const LABEL_FONT_SIZE = 11;
export const LABEL_LINE_HEIGHT = 13;
export const LABEL_HALO = 1.5;

const HAN = /[\u2E80-\uFFEF]/;

// In ems, at or a little above Pretendard SemiBold's widest of each group.
function letterWidth(letter: string) {
  if (HAN.test(letter) || /[mwMW]/.test(letter)) {
    return 1;
  }
  if (/[fijlrtI .,’'()-]/.test(letter)) {
    return 0.37;
  }
  return /[A-Z&]/.test(letter) ? 0.74 : 0.6;
}

const widthOf = (line: string) =>
  [...line].reduce((sum, letter) => sum + letterWidth(letter), 0);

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

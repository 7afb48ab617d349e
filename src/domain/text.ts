/** Every text limit counts code points, so a character outside the BMP is one. */
export function countCodePoints(text: string) {
  return Array.from(text).length;
}

// What belongs to the code point before it: a joiner, a variation selector, a
// keycap, a skin tone, a subdivision flag's tags or a combining accent.
const EXTENDS_PREVIOUS =
  /[\u200d\ufe0f\u20e3\u0300-\u036f\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]/u;
const FLAG_HALF = /[\u{1f1e6}-\u{1f1ff}]/u;

// Hermes has no Intl.Segmenter.
function splitsEmoji(points: string[], at: number) {
  let halves = 0;
  while (FLAG_HALF.test(points[at - 1 - halves] ?? '')) {
    halves++;
  }
  return (
    EXTENDS_PREVIOUS.test(points[at]) ||
    points[at - 1] === '\u200d' ||
    (halves % 2 === 1 && FLAG_HALF.test(points[at]))
  );
}

/** Cuts to at most `limit` code points, the ellipsis included, between emoji. */
export function shorten(text: string, limit: number) {
  const points = Array.from(text);
  if (points.length <= limit) {
    return text;
  }
  let end = limit - 1;
  while (end > 0 && splitsEmoji(points, end)) {
    end--;
  }
  return `${points.slice(0, end).join('').trimEnd()}…`;
}

/** Typed or pasted text as it is stored. SQLite drivers end a string at a NUL. */
export function tidy(text: string) {
  return text.replace(/\r\n?/g, '\n').split('\0').join('').trim();
}

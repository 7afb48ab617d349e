/* eslint-disable no-bitwise */
// A line of whole numbers as text, in the manner of Google's encoded polylines: each step
// from the vertex before is a signed number in five-bit groups.
import type { Ring } from './geometry';

const FIRST_CHARACTER = 63;
const MORE = 32;

function packNumber(signed: number) {
  let text = '';
  let rest = (signed << 1) ^ (signed >> 31);
  for (; rest >= MORE; rest >>= 5) {
    text += String.fromCharCode(FIRST_CHARACTER + MORE + (rest % MORE));
  }
  return text + String.fromCharCode(FIRST_CHARACTER + rest);
}

export const packLine = (line: Ring) =>
  line
    .map((value, index) => packNumber(value - (line[index - 2] ?? 0)))
    .join('');

export function unpackLine(text: string): Ring {
  const line: number[] = [];
  for (
    let index = 0, bits = 0, shift = 0, count = 0;
    index < text.length;
    index++
  ) {
    const group = text.charCodeAt(index) - FIRST_CHARACTER;
    bits |= (group & (MORE - 1)) << shift;
    shift += 5;
    if (group < MORE) {
      line[count] =
        ((bits >> 1) ^ -(bits & 1)) + (count < 2 ? 0 : line[count - 2]);
      count++;
      bits = shift = 0;
    }
  }
  return line;
}

/* eslint-disable no-bitwise */
// A line as text, in the manner of Google's encoded polylines: each step is a signed
// number in five-bit groups. The x step also carries the first level that draws the
// vertex, so that one copy serves every level.

const FIRST_CHARACTER = 63;
const MORE = 32;
const LEVEL_BITS = 2;

export type Vertex = readonly [x: number, y: number, level: number];

function packNumber(signed: number) {
  let text = '';
  let rest = (signed << 1) ^ (signed >> 31);
  for (; rest >= MORE; rest >>= 5) {
    text += String.fromCharCode(FIRST_CHARACTER + MORE + (rest % MORE));
  }
  return text + String.fromCharCode(FIRST_CHARACTER + rest);
}

export function packLine(vertices: readonly Vertex[]) {
  return vertices
    .map(([x, y, level], index) => {
      const [lastX, lastY] = vertices[index - 1] ?? [0, 0];
      return (
        packNumber(((x - lastX) << LEVEL_BITS) | level) + packNumber(y - lastY)
      );
    })
    .join('');
}

/** The vertices that a level draws, as x0, y0, x1, y1, … */
export function unpackLine(text: string, level: number) {
  const line: number[] = [];
  let x = 0;
  let y = 0;
  let drawn: boolean | null = null;
  for (let index = 0, bits = 0, shift = 0; index < text.length; index++) {
    const group = text.charCodeAt(index) - FIRST_CHARACTER;
    bits |= (group & (MORE - 1)) << shift;
    shift += 5;
    if (group < MORE) {
      const signed = (bits >> 1) ^ -(bits & 1);
      bits = shift = 0;
      if (drawn === null) {
        x += signed >> LEVEL_BITS;
        drawn = (signed & ((1 << LEVEL_BITS) - 1)) <= level;
      } else {
        y += signed;
        if (drawn) {
          line.push(x, y);
        }
        drawn = null;
      }
    }
  }
  return line;
}

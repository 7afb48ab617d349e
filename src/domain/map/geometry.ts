export interface Point {
  x: number;
  y: number;
}

export type Box = readonly [
  left: number,
  top: number,
  right: number,
  bottom: number,
];

/** An outline, or a stretch of border, as x0, y0, x1, y1, … */
export type Ring = readonly number[];

export function clamp(value: number, min: number, max: number) {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function distance(a: Point, b: Point) {
  'worklet';
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

export function boxAround({ x, y }: Point, reach: number): Box {
  return [x - reach, y - reach, x + reach, y + reach];
}

export function grow(box: Box, by: number): Box {
  return [box[0] - by, box[1] - by, box[2] + by, box[3] + by];
}

export function overlaps(a: Box, b: Box) {
  'worklet';
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

export function union(boxes: readonly Box[]): Box {
  const side = (index: number) => boxes.map(box => box[index]);
  return [
    Math.min(...side(0)),
    Math.min(...side(1)),
    Math.max(...side(2)),
    Math.max(...side(3)),
  ];
}

export function contains(outer: Box, inner: Box) {
  return (
    outer[0] <= inner[0] &&
    outer[1] <= inner[1] &&
    outer[2] >= inner[2] &&
    outer[3] >= inner[3]
  );
}

export function offset(box: Box, { x, y }: Point): Box {
  return [box[0] + x, box[1] + y, box[2] + x, box[3] + y];
}

export function middleOf(box: Box): Point {
  return { x: (box[0] + box[2]) / 2, y: (box[1] + box[3]) / 2 };
}

export function boundsOf(ring: Ring): Box {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (let index = 0; index < ring.length; index += 2) {
    const x = ring[index];
    const y = ring[index + 1];
    left = x < left ? x : left;
    right = x > right ? x : right;
    top = y < top ? y : top;
    bottom = y > bottom ? y : bottom;
  }
  return [left, top, right, bottom];
}

/** Positive for a ring that runs clockwise on the screen. */
export function signedArea(ring: Ring) {
  let twice = 0;
  for (let to = 0, from = ring.length - 2; to < ring.length; to += 2) {
    twice += ring[from] * ring[to + 1] - ring[to] * ring[from + 1];
    from = to;
  }
  return twice / 2;
}

/** By the even-odd rule, so a point in a hole is outside. */
export function encloses(rings: readonly Ring[], { x, y }: Point) {
  let inside = false;
  for (const ring of rings) {
    for (let to = 0, from = ring.length - 2; to < ring.length; to += 2) {
      const y0 = ring[from + 1];
      const y1 = ring[to + 1];
      if (
        y0 > y !== y1 > y &&
        x < ring[from] + ((ring[to] - ring[from]) * (y - y0)) / (y1 - y0)
      ) {
        inside = !inside;
      }
      from = to;
    }
  }
  return inside;
}

export function distanceToEdge(rings: readonly Ring[], { x, y }: Point) {
  let leastSquared = Infinity;
  for (const ring of rings) {
    for (let to = 0, from = ring.length - 2; to < ring.length; to += 2) {
      const edgeX = ring[to] - ring[from];
      const edgeY = ring[to + 1] - ring[from + 1];
      const awayX = x - ring[from];
      const awayY = y - ring[from + 1];
      const share =
        (awayX * edgeX + awayY * edgeY) / (edgeX * edgeX + edgeY * edgeY || 1);
      const along = share < 0 ? 0 : share > 1 ? 1 : share;
      const offX = awayX - along * edgeX;
      const offY = awayY - along * edgeY;
      leastSquared = Math.min(leastSquared, offX * offX + offY * offY);
      from = to;
    }
  }
  return Math.sqrt(leastSquared);
}

import fc from 'fast-check';
import { holds } from '../../../../test-support/properties';
import { readAddress } from '../address';
import { clipRings, lineOf } from '../clip';
import { distanceToEdge, encloses } from '../geometry';
import { packLine, unpackLine } from '../packedLine';
import { project, unproject } from '../projection';

const between = (min, max) => fc.double({ min, max, noNaN: true });

test('projecting can be undone', () => {
  holds(
    fc.property(between(-85, 85), between(-179.9, 179.9), (lat, lng) => {
      const back = unproject(project({ lat, lng }));
      expect(back.lat).toBeCloseTo(lat, 8);
      expect(back.lng).toBeCloseTo(lng, 8);
    }),
  );
});

test('a packed line unpacks to itself', () => {
  holds(
    fc.property(fc.array(fc.integer({ min: -200000, max: 200000 })), line => {
      expect(unpackLine(packLine(line))).toEqual(line);
    }),
  );
});

test('a ring cut to a box encloses the same points there', () => {
  // Far apart, so that rounding a cut to whole steps moves no edge past the point.
  const corner = fc.integer({ min: -50, max: 50 }).map(n => n * 1e6);
  const inside = fc.integer({ min: -2e7, max: 2e7 });
  holds(
    fc.property(
      fc.array(fc.tuple(corner, corner), { minLength: 3 }),
      inside,
      inside,
      (corners, x, y) => {
        const ring = corners.flat();
        fc.pre(distanceToEdge([ring], { x, y }) > 2);
        const cut = clipRings([lineOf(ring)], [-21e6, -21e6, 21e6, 21e6]);
        expect(encloses(cut, { x, y })).toBe(encloses([ring], { x, y }));
      },
    ),
  );
});

test('a square with a hole encloses only what lies between its rings', () => {
  const square = r => [-r, -r, r, -r, r, r, -r, r];
  const offEdge = fc.integer({ min: -14, max: 14 }).map(n => n + 0.5);
  holds(
    fc.property(offEdge, offEdge, (x, y) => {
      const out = Math.max(Math.abs(x), Math.abs(y));
      expect(encloses([square(10), square(4)], { x, y })).toBe(
        out > 4 && out < 10,
      );
      expect(distanceToEdge([square(20)], { x, y })).toBeCloseTo(20 - out);
    }),
  );
});

test('an address needs a real place, and a zoom that is positive or left out', () => {
  expect(readAddress({ lat: '43.7', lng: '7.4' })).toEqual({
    place: { lat: 43.7, lng: 7.4 },
    zoom: 1,
  });
  for (const bad of [
    { lat: '' },
    { lat: '91' },
    { lng: 'east' },
    { lng: undefined },
    { zoom: '0' },
    { zoom: 'Infinity' },
  ]) {
    expect(readAddress({ lat: '1', lng: '2', zoom: '3', ...bad })).toBeNull();
  }
});

import fc from 'fast-check';
import { holds } from '../../../../test-support/properties';
import { COUNTRIES } from '../../catalogue';
import { drag, keepOnMap, pinch, toMap, toScreen, zoomAbout } from '../camera';
import { cameraDuring, fling, hopTo, springBack, stepTo } from '../flight';
import { cameraFor } from '../framing';
import { distance } from '../geometry';
import { getLand } from '../lands';
import { locate } from '../locate';
import { WORLD_HEIGHT, WORLD_WIDTH } from '../projection';
import { coverage, sheetFor } from '../sheet';

const between = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map(n => n / 100);

const phone = { width: 390, height: 790, clear: [0, 140, 390, 694] };
const smallPhone = { width: 320, height: 510, clear: [0, 140, 320, 414] };
const onItsSide = { width: 844, height: 335, clear: [0, 92, 844, 327] };
const range = { min: 1, max: 64 };
const cameras = fc.record({
  x: between(0, WORLD_WIDTH),
  y: between(0, Math.floor(WORLD_HEIGHT)),
  zoom: between(2, 32),
});
const spots = fc.record({ x: between(0, 390), y: between(0, 790) });

test('the point under the fingers stays under them in a pinch that moves', () => {
  holds(
    fc.property(
      cameras,
      spots,
      spots,
      between(0.5, 2),
      (camera, from, to, factor) => {
        const after = pinch(camera, phone, from, to, factor, range);
        expect(
          distance(toScreen(after, phone, toMap(camera, phone, from)), to),
        ).toBeCloseTo(0);
        expect(after.zoom).toBeCloseTo(camera.zoom * factor);
      },
    ),
  );
});

test('a drag past the edge gives way, and dragging back retraces it', () => {
  holds(
    fc.property(
      cameras,
      between(-900, 900),
      between(-900, 900),
      (camera, dx, dy) => {
        const after = drag(camera, dx, dy);
        expect(distance(after, keepOnMap(after)) * camera.zoom).toBeLessThan(
          200,
        );
        expect(distance(drag(after, -dx, -dy), camera)).toBeCloseTo(0);
      },
    ),
  );
});

test('no fling loses the map', () => {
  holds(
    fc.property(
      cameras,
      between(200, 20000),
      between(-20000, 20000),
      (camera, x, y) => {
        const { to, duration } = fling(camera, { x, y });
        const rest = springBack(to)?.to ?? to;
        expect(rest).toEqual(keepOnMap(rest));
        expect(duration).toBeLessThan(1200);
      },
    ),
  );
});

test('a double tap holds its point still all the way', () => {
  const camera = { x: 200, y: 90, zoom: 8 };
  holds(
    fc.property(spots, between(0, 1), (spot, time) => {
      const step = stepTo(camera, zoomAbout(camera, phone, spot, 2, range));
      const under = toMap(cameraDuring(step, time), phone, spot);
      expect(distance(under, toMap(camera, phone, spot))).toBeCloseTo(0);
    }),
  );
});

test('a hop starts and ends without a jump', () => {
  holds(
    fc.property(cameras, cameras, (from, to) => {
      expect(distance(cameraDuring(hopTo(from, to), 0), from)).toBeCloseTo(0);
      expect(distance(cameraDuring(hopTo(from, to), 0.99999), to)).toBeCloseTo(
        0,
      );
    }),
  );
});

test('a sheet covers the view, and its size does not grow with zoom', () => {
  holds(
    fc.property(cameras, camera => {
      const sheet = sheetFor(camera, phone);
      expect(coverage(sheet, camera, phone)).toBeCloseTo(1);
      expect((sheet.box[2] - sheet.box[0]) * sheet.zoom).toBeLessThan(
        1.51 * phone.width,
      );
    }),
  );
});

describe.each([phone, smallPhone, onItsSide])(
  'on a $width pt screen',
  stage => {
    const isClear = (camera, code) => {
      const { x, y } = toScreen(camera, stage, getLand(code).anchor);
      const [left, top, right, bottom] = stage.clear;
      return x >= left && x <= right && y >= top && y <= bottom;
    };

    test('each country, once shown, opens from 5 pt around its label point', () => {
      const missed = COUNTRIES.filter(({ iso2 }) => {
        const camera = cameraFor({ country: iso2 }, stage);
        const { x, y } = getLand(iso2).anchor;
        const off = 5 / camera.zoom;
        const taps = Array.from({ length: 12 }, (_, hour) => ({
          x: x + off * Math.cos((hour * Math.PI) / 6),
          y: y + off * Math.sin((hour * Math.PI) / 6),
        }));
        return (
          !isClear(camera, iso2) ||
          taps.some(tap => locate(tap, camera.zoom)?.code !== iso2)
        );
      });
      expect(missed.map(({ iso2 }) => iso2)).toEqual([]);
    });

    test("each continent's frame holds its countries, but for Russia", () => {
      const outside = COUNTRIES.filter(
        ({ iso2, continent }) =>
          !isClear(cameraFor({ region: continent }, stage), iso2),
      );
      expect(
        outside.map(({ iso2 }) => iso2).filter(code => code !== 'RU'),
      ).toEqual([]);
    });
  },
);

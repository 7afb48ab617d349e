import fc from 'fast-check';
import { holds } from '../../../../test-support/properties';
import {
  anyCamera,
  between,
  onItsSide,
  phone,
  smallPhone,
} from '../../../../test-support/stages';
import { COUNTRIES } from '../../catalogue';
import { drag, keepOnMap, pinch, toMap, toScreen, zoomAbout } from '../camera';
import { cameraDuring, fling, hopTo, springBack, stepTo } from '../flight';
import { cameraFor } from '../framing';
import { distance } from '../geometry';
import { getLand } from '../lands';
import { locate } from '../locate';
import { nearestLap, project, WORLD_WIDTH } from '../projection';

const range = { min: 1, max: 64 };
const cameras = anyCamera(2, 32);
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

test('a hop starts and ends without a jump, and takes the short way round', () => {
  holds(
    fc.property(cameras, cameras, (from, to) => {
      expect(distance(cameraDuring(hopTo(from, to), 0), from)).toBeCloseTo(0);
      expect(
        distance(cameraDuring(hopTo(from, to), 0.99999), nearestLap(to, from)),
      ).toBeCloseTo(0);
      expect(Math.abs(hopTo(from, to).to.x - from.x)).toBeLessThanOrEqual(
        WORLD_WIDTH / 2,
      );
    }),
  );
});

describe.each([phone, smallPhone, onItsSide])(
  'on a $width pt screen',
  stage => {
    const isClear = (camera, code, point = getLand(code).anchor) => {
      const { x, y } = toScreen(camera, stage, nearestLap(point, camera));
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

    test.each([
      ['Anchorage', 'US', 61.2, -149.9],
      ['Honolulu', 'US', 21.3, -157.9],
      ['Kiritimati', 'KI', 1.9, -157.4],
      ['Kanton', 'KI', -2.8, -171.7],
    ])('%s is in the frame of %s', (_name, country, lat, lng) => {
      const camera = cameraFor({ country }, stage);
      expect(isClear(camera, country, project({ lat, lng }))).toBe(true);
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

import fc from 'fast-check';
import { holds } from '../../../../test-support/properties';
import { anyCamera, between, phone } from '../../../../test-support/stages';
import { COUNTRIES } from '../../catalogue';
import { drawTile } from '../drawing';
import { getLand } from '../lands';
import { depthOf, levelFor, zoomOf } from '../levels';
import { project } from '../projection';
import { columnsAt, squaresIn } from '../tiers';
import { firstTiles, nextTiles, planTiles } from '../tilePlan';

const planFor = camera => planTiles(camera, camera, phone);
const keysOf = tiles => tiles.map(tile => tile.key);

/** Every frame's tiles, until there is nothing left to do. */
function framesTo(camera, tiles = []) {
  const plan = planFor(camera);
  const frames = [tiles];
  for (let next; (next = nextTiles(frames.at(-1), plan)) !== frames.at(-1);) {
    frames.push(next);
  }
  return frames;
}

function drawingAt({ x, y }, zoom) {
  const level = levelFor(zoom);
  const [{ column, row }] = squaresIn([x, y, x, y], depthOf(level));
  return drawTile(level, column, row);
}

test('a tile is never stretched by more than an eighth, nor shrunk by a quarter', () => {
  holds(
    fc.property(anyCamera(), ({ zoom }) => {
      const stretch = zoom / zoomOf(levelFor(zoom));
      expect(stretch).toBeLessThan(1.125);
      expect(stretch).toBeGreaterThan(0.75);
    }),
  );
});

test('from any view to any other, the tiles catch up a few to a frame, and do not pile up', () => {
  holds(
    fc.property(anyCamera(), anyCamera(), (from, to) => {
      const frames = framesTo(to, framesTo(from).at(-1));
      frames.slice(1).forEach((tiles, index) => {
        const drawn = tiles.filter(
          tile =>
            !frames[index].includes(tile) && tile.drawing.shapes.length > 0,
        );
        expect(drawn.length).toBeLessThanOrEqual(4);
      });
      expect(keysOf(frames.at(-1))).toEqual(
        expect.arrayContaining(keysOf(planFor(to).needed)),
      );
      expect(frames.at(-1).length).toBeLessThan(130);
    }),
    40,
  );
});

test('a drag finds its tiles ready, and draws none twice', () => {
  holds(
    fc.property(
      anyCamera(),
      between(-60, 60),
      between(-60, 60),
      (camera, dx, dy) => {
        const before = framesTo(camera).at(-1);
        const moved = {
          ...camera,
          x: camera.x + dx / camera.zoom,
          y: camera.y + dy / camera.zoom,
        };
        expect(keysOf(before)).toEqual(
          expect.arrayContaining(keysOf(planFor(moved).needed)),
        );
        const redrawn = framesTo(moved, before)
          .at(-1)
          .filter(
            tile => !before.includes(tile) && keysOf(before).includes(tile.key),
          );
        expect(redrawn).toEqual([]);
      },
    ),
    40,
  );
});

test('in a zoom, an old tile stays until the new ones cover it', () => {
  const camera = { ...project({ lat: 46, lng: 10 }), zoom: 8 };
  const closer = { ...camera, zoom: 20 };
  const covers = (outer, { box }) =>
    outer.box[0] <= box[0] &&
    outer.box[1] <= box[1] &&
    outer.box[2] >= box[2] &&
    outer.box[3] >= box[3];
  for (const tiles of framesTo(closer, firstTiles(planFor(camera)))) {
    const sharpEnough = tiles.filter(tile => tile.level >= levelFor(8));
    expect(
      planFor(closer).needed.filter(
        slot => !sharpEnough.some(tile => covers(tile, slot)),
      ),
    ).toEqual([]);
  }
});

test('a flight sets off on the sharp tiles that it has', () => {
  const camera = { ...project({ lat: 46, lng: 10 }), zoom: 8 };
  const sharp = firstTiles(planFor(camera));
  const flight = planTiles(camera, { ...camera, x: 300, zoom: 3 }, phone);
  expect(nextTiles(sharp, flight)).toEqual(expect.arrayContaining(sharp));
});

test('each lap of the world is drawn alike', () => {
  expect(drawTile(6, -1, 4)).toEqual(drawTile(6, columnsAt(3) - 1, 4));
});

test('every country has a shape at full zoom, and remote islands are drawn', () => {
  const isDrawn = (code, at, zoom) =>
    drawingAt(at, zoom).shapes.some(({ land }) => land.code === code);
  expect(
    COUNTRIES.map(({ iso2 }) => iso2).filter(
      code => !isDrawn(code, getLand(code).anchor, 128),
    ),
  ).toEqual([]);
  expect(isDrawn('MV', project({ lat: -0.6, lng: 73.1 }), 8)).toBe(true);
  expect(isDrawn('KI', project({ lat: -2.8, lng: -171.7 }), 8)).toBe(true);
});

test('large lakes are water', () => {
  expect(drawingAt(project({ lat: -1, lng: 33 }), 16).lakes).not.toBe('');
  expect(drawingAt(project({ lat: 24, lng: 10 }), 16).lakes).toBe('');
});

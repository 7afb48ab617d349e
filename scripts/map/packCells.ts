import {
  clipBorders,
  clipRings,
  lineOf,
  type Line,
} from '../../src/domain/map/clip';
import type { Ring } from '../../src/domain/map/geometry';
import { packLine } from '../../src/domain/map/packedLine';
import { WORLD_HEIGHT, WORLD_WIDTH } from '../../src/domain/map/projection';
import { cutBox, squaresIn, type Tier } from '../../src/domain/map/tiers';
import { isletsFor } from './islets';
import { simplifyFor } from './simplify';

/** A tier's cells, row by row, in the form that src/domain/map/cells.ts reads. */
export function packCells(tier: Tier) {
  const { lands, lakes, borders } = simplifyFor(tier);
  const islets = isletsFor(tier);
  // The cells at both ends of a lap also hold what reaches in from the next one.
  const onEachLap = (lines: Ring[]): Line[] =>
    [-1, 0, 1].flatMap(lap =>
      lines.map(line =>
        lineOf(
          line.map((value, index) =>
            index % 2 ? value : value + lap * WORLD_WIDTH * tier.grid,
          ),
        ),
      ),
    );
  const layers = [
    ...[...lands].map(([name, rings]) => ({
      name,
      lines: onEachLap([...rings, ...(islets.get(name) ?? [])]),
      clip: clipRings,
    })),
    { name: 'lakes', lines: onEachLap(lakes), clip: clipRings },
    { name: 'borders', lines: onEachLap(borders), clip: clipBorders },
  ];

  return squaresIn([0, 0, WORLD_WIDTH - 0.001, WORLD_HEIGHT], tier.depth).map(
    square => {
      const box = cutBox(square, tier);
      return layers
        .map(({ name, lines, clip }) => [
          name,
          ...clip(lines, box).map(packLine),
        ])
        .filter(layer => layer.length > 1)
        .map(layer => layer.join(' '))
        .join(',');
    },
  );
}

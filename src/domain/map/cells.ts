// Unpacks the stored shapes, one cell at a time. A cell is text: layers parted by commas, each
// a name and its packed lines parted by spaces. A line of one vertex is an islet too small to draw.
import packedCells from '../../assets/map/cells.json';
import { lineOf, type Line } from './clip';
import { getLand, type Land } from './lands';
import { unpackLine } from './packedLine';
import { columnsAt, onFirstLap, TIERS, type Square } from './tiers';

export interface Cell {
  lands: { land: Land; rings: Line[] }[];
  lakes: Line[];
  borders: Line[];
}

function unpackCell(text: string) {
  const cell: Cell = { lands: [], lakes: [], borders: [] };
  for (const layer of text ? text.split(',') : []) {
    const [name, ...packed] = layer.split(' ');
    const lines = packed.map(line => lineOf(unpackLine(line)));
    if (name === 'lakes' || name === 'borders') {
      cell[name] = lines;
    } else {
      cell.lands.push({ land: getLand(name), rings: lines });
    }
  }
  return cell;
}

/** A few views' worth, so that memory does not grow with travel. */
const CELLS_KEPT = 64;
const recent = new Map<number, Cell>();

/** The square has to be at a tier's own depth. Its shapes are those of the first lap. */
export function cellAt(square: Square) {
  const { depth, column, row } = onFirstLap(square);
  const tier = TIERS.findIndex(each => each.depth === depth);
  const index = row * columnsAt(depth) + column;
  const key = index * TIERS.length + tier;
  const cell =
    recent.get(key) ?? unpackCell((packedCells as string[][])[tier][index]);
  recent.delete(key);
  recent.set(key, cell);
  if (recent.size > CELLS_KEPT) {
    recent.delete(recent.keys().next().value!);
  }
  return cell;
}

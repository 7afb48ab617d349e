import { shallow } from 'zustand/shallow';

/** Rows that were read again, with the old object for each that is the same, so that its view is not redrawn. */
export function keepUnchanged<Row extends { id: string }>(
  old: readonly Row[],
  fresh: readonly Row[],
) {
  const known = new Map(old.map(row => [row.id, row]));
  return fresh.map(row => {
    const before = known.get(row.id);
    return before && shallow(before, row) ? before : row;
  });
}

// The countries picked to be stamped together, on the map or in the list.
import type { Precision } from '../domain/dates';
import { createInSight } from './createInSight';

interface Selection {
  /** In the order of picking, and null outside the mode. */
  codes: readonly string[] | null;
  /** How closely the last trip was dated, when this one follows straight on. */
  lastPrecision: Precision | null;
}

export const useSelection = createInSight<Selection>(() => ({
  codes: null,
  lastPrecision: null,
}));

export const startSelecting = () =>
  useSelection.setState({ codes: [], lastPrecision: null });
export const selectNextTrip = (lastPrecision: Precision) =>
  useSelection.setState({ codes: [], lastPrecision });
export const stopSelecting = () => useSelection.setState({ codes: null });

export function toggleSelected(iso2: string) {
  useSelection.setState(({ codes }) => ({
    codes:
      codes &&
      (codes.includes(iso2)
        ? codes.filter(code => code !== iso2)
        : [...codes, iso2]),
  }));
}

// The countries picked to be stamped together, on the map or in the list.
import { create } from 'zustand';

/** `codes` is in the order of picking, and null outside the mode. */
export const useSelection = create<{ codes: readonly string[] | null }>(() => ({
  codes: null,
}));

export const startSelecting = () => useSelection.setState({ codes: [] });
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

import { StyleSheet } from 'react-native';
import type { Palette } from './palette';
import { usePalette } from './ThemeProvider';

/** Returns a hook that gives plain styles made of the current tokens, built once for each scheme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (palette: Palette) => T,
) {
  const built = new WeakMap<Palette, T>();
  return function useStyles() {
    const palette = usePalette();
    if (!built.has(palette)) {
      built.set(palette, StyleSheet.create(build(palette)));
    }
    return built.get(palette)!;
  };
}

import { StyleSheet } from 'react-native';
import { palettes, type Palette, type Scheme } from './palette';
import { useScheme } from './ThemeProvider';

/** Returns a hook that gives the current scheme's styles, each built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (palette: Palette) => T,
) {
  const built: Partial<Record<Scheme, T>> = {};
  return function useStyles() {
    const scheme = useScheme();
    return (built[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  };
}

import { StyledProvider, useStyled, useTheme } from '@gluestack-style/react';
import type { ReactNode } from 'react';
import { gluestackConfig } from './gluestackConfig';
import type { Palette, Scheme } from './palette';

export function ThemeProvider(props: { scheme: Scheme; children: ReactNode }) {
  return (
    <StyledProvider config={gluestackConfig} colorMode={props.scheme}>
      {props.children}
    </StyledProvider>
  );
}

// Not useColorMode, which changes a frame late and never unsubscribes.
export const useScheme = (): Scheme => useTheme().themes[0];

/** The current scheme's colour tokens. */
export const usePalette = (): Palette =>
  useStyled().config.themes[useScheme()].colors;

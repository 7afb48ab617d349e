import { StyledProvider } from '@gluestack-style/react';
import { createContext, useContext, type ReactNode } from 'react';
import { gluestackConfig } from './gluestackConfig';
import { palettes, type Scheme } from './palette';

const SchemeContext = createContext<Scheme>('light');

export function ThemeProvider(props: { scheme: Scheme; children: ReactNode }) {
  return (
    <StyledProvider config={gluestackConfig} colorMode={props.scheme}>
      <SchemeContext value={props.scheme}>{props.children}</SchemeContext>
    </StyledProvider>
  );
}

export const useScheme = () => useContext(SchemeContext);
export const usePalette = () => palettes[useScheme()];

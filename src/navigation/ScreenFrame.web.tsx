import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

const fill = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
} as const;

/** Keeps the keyboard's focus out of a screen that shows behind a sheet. */
export function ScreenFrame({ children }: { children: ReactElement }) {
  return (
    <div inert={!useIsFocused()} style={fill}>
      {children}
    </div>
  );
}

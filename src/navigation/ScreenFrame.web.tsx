import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { CSSProperties, ReactElement } from 'react';
import { usePlace } from './navigatorState';
import { SHEETS } from './stackScreens';

/** Otherwise the stack gives a covered screen `display: none`, which loses its scroll position. */
export const pagePresentation: NativeStackNavigationOptions['presentation'] =
  'transparentModal';

const shown: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
};
const hidden: CSSProperties = { ...shown, visibility: 'hidden' };

/** Keeps a covered screen laid out, but out of sight and out of the keyboard's reach. */
export function ScreenFrame({ children }: { children: ReactElement }) {
  const { place, frontPlace, frontName } = usePlace();
  const behindSheet =
    place === frontPlace - 1 && SHEETS.some(name => name === frontName);
  return (
    <div
      inert={behindSheet}
      style={behindSheet || place === frontPlace ? shown : hidden}
    >
      {children}
    </div>
  );
}

import { useNavigationState, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { CSSProperties, ReactElement } from 'react';

/** Otherwise the stack gives a covered screen `display: none`, which loses its scroll position. */
export const pagePresentation: NativeStackNavigationOptions['presentation'] =
  'transparentModal';

const SHEETS = ['StampSheet', 'RandomPicker'];

const shown: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
};
const hidden: CSSProperties = { ...shown, visibility: 'hidden' };

/** Keeps a covered screen laid out, but out of sight and out of the keyboard's reach. */
export function ScreenFrame({ children }: { children: ReactElement }) {
  const { key } = useRoute();
  const cover = useNavigationState(({ routes, index }) => {
    if (routes[index].key === key) {
      return 'none';
    }
    return routes[index - 1]?.key === key && SHEETS.includes(routes[index].name)
      ? 'sheet'
      : 'page';
  });
  return (
    <div inert={cover === 'sheet'} style={cover === 'page' ? hidden : shown}>
      {children}
    </div>
  );
}

import {
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import {
  useCallback,
  useSyncExternalStore,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { SHEETS } from './stackScreens';

const shown: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
};
const hidden: CSSProperties = { ...shown, contentVisibility: 'hidden' };

/** Whether nothing but sheets lies above this screen in its navigator. */
function useInSight() {
  const navigation = useNavigation();
  const { key } = useRoute();
  // Not useNavigationState, which misses a change that a parent navigator asks for.
  return useSyncExternalStore(
    useCallback(
      onChange => navigation.addListener('state', onChange),
      [navigation],
    ),
    () => {
      const { routes, index } = navigation.getState()!;
      const place = routes.findIndex(route => route.key === key);
      return (
        place <= index &&
        routes
          .slice(place + 1, index + 1)
          .every(route => SHEETS.some(name => name === route.name))
      );
    },
  );
}

/** Keeps a covered screen's layout and scroll position, but not in sight or in the keyboard's reach. */
export function ScreenFrame({ children }: { children: ReactElement }) {
  const focused = useIsFocused();
  const inSight = useInSight();
  return (
    <div
      inert={inSight && !focused}
      style={inSight || focused ? shown : hidden}
    >
      {children}
    </div>
  );
}

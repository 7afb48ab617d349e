import {
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { createStore, useStore } from 'zustand';
import { SightContext } from '../store/createInSight';
import { Cover } from './Cover';
import { SHEETS } from './stackScreens';

/** Whether nothing but sheets lies above this screen in its navigator. */
function useUncovered() {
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

/**
 * Tells what is inside a screen whether it can be seen. This stands in for `freezeOnBlur`,
 * which does nothing in a browser or for tabs that stay attached.
 */
export function ScreenFrame({ children }: { children: ReactElement }) {
  const focused = useIsFocused();
  const uncovered = useUncovered();
  const navigatorInSight = useStore(useContext(SightContext));
  const inSight = focused || (uncovered && navigatorInSight);
  const navigation = useNavigation();
  const [sight] = useState(() => {
    const store = createStore(() => inSight);
    // The focus is known a render sooner, so a screen that gets it catches up in that one.
    const getState = () => navigation.isFocused() || store.getState();
    return { ...store, getState };
  });
  useLayoutEffect(() => sight.setState(inSight), [sight, inSight]);
  return (
    <SightContext value={sight}>
      <Cover focused={focused} inSight={inSight}>
        {children}
      </Cover>
    </SightContext>
  );
}

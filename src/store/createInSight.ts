import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useSyncExternalStore,
} from 'react';
import { createStore } from 'zustand';

/** Whether the screen around a component can be seen. Navigation provides it. */
export const SightContext = createContext(createStore(() => true));

/**
 * Like zustand's `create`, but a covered screen is frozen: it is not drawn again for each
 * change, only once as it comes back into sight.
 */
export function createInSight<State>(initial: () => State) {
  const store = createStore(initial);
  function useInSight<Part>(select: (state: State) => Part) {
    const sight = useContext(SightContext);
    const subscribe = useCallback(
      (onChange: () => void) => {
        const stops = [store.subscribe(onChange), sight.subscribe(onChange)];
        return () => stops.forEach(stop => stop());
      },
      [sight],
    );
    const seen = useRef(store.getState());
    return useSyncExternalStore(subscribe, () => {
      if (sight.getState()) {
        seen.current = store.getState();
      }
      return select(seen.current);
    });
  }
  return Object.assign(useInSight, store);
}

import {
  createContext,
  useCallback,
  useContext,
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
        const tell = () => sight.getState() && onChange();
        const stops = [store.subscribe(tell), sight.subscribe(tell)];
        return () => stops.forEach(stop => stop());
      },
      [sight],
    );
    return useSyncExternalStore(subscribe, () => select(store.getState()));
  }
  return Object.assign(useInSight, store);
}

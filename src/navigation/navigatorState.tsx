import { useRoute, type NavigationState } from '@react-navigation/native';
import { createContext, useContext, type ReactNode } from 'react';

// Not useNavigationState, which misses a change that a parent navigator asks for.
const StateContext = createContext<NavigationState | null>(null);

/** A navigator's `layout`. */
export function shareState(props: {
  state: NavigationState;
  children: ReactNode;
}) {
  return <StateContext value={props.state}>{props.children}</StateContext>;
}

/** This screen's place in its navigator, and the screen in front there. */
export function usePlace() {
  const { key } = useRoute();
  const { routes, index } = useContext(StateContext)!;
  return {
    place: routes.findIndex(route => route.key === key),
    frontPlace: index,
    frontName: routes[index].name,
  };
}

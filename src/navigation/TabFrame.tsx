import {
  Fragment,
  startTransition,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { useLifecycle } from '../store/lifecycle';
import { usePlace } from './navigatorState';
import { ScreenFrame } from './ScreenFrame';

/** The map has the first second to itself; then one more tab is built at each step. */
const FIRST_PAUSE_MS = 1000;
const STEP_MS = 400;

/** Builds a tab when it is opened or, before that, in the background. */
export function TabFrame({ children }: { children: ReactNode }) {
  const { place, frontPlace } = usePlace();
  const selected = place === frontPlace;
  const [built, setBuilt] = useState(selected);
  const erasures = useLifecycle(state => state.erasures);
  if (selected && !built) {
    setBuilt(true);
  }

  useEffect(() => {
    const build = () => startTransition(() => setBuilt(true));
    const timer = setTimeout(build, FIRST_PAUSE_MS + place * STEP_MS);
    return () => clearTimeout(timer);
  }, [place]);

  return (
    <ScreenFrame>
      {/* An erase also drops what a tab holds for itself: a search, a draft, the map's view. */}
      <Fragment key={erasures}>{built && children}</Fragment>
    </ScreenFrame>
  );
}

import { useEffect, useState, type ComponentType } from 'react';

type Screens = typeof import('./laterScreens');

/** Long enough for the map to paint first. */
const PRELOAD_AFTER_MS = 1000;

let screens: Screens | undefined;
const load = async () => (screens = await import('./laterScreens'));
setTimeout(load, PRELOAD_AFTER_MS);

// Not React.lazy, which holds even loaded code back for 300 ms.
function waitingFor(name: keyof Screens) {
  return function LaterScreen(props: object) {
    const [loaded, setLoaded] = useState(screens);
    useEffect(() => void load().then(setLoaded), []);
    const Screen = loaded?.[name] as ComponentType | undefined;
    return Screen ? <Screen {...props} /> : null;
  };
}

const components: Partial<Record<keyof Screens, ComponentType>> = {};

export const laterScreen = (name: keyof Screens) =>
  (components[name] ??= waitingFor(name));

import * as screens from './laterScreens';

/** For a route's `getComponent`, so that a screen's code is not run at launch. */
export const laterScreen = <Name extends keyof typeof screens>(name: Name) =>
  screens[name];

import type { ReactElement } from 'react';

/** A phone's navigator keeps covered screens out of reach by itself. */
export const ScreenFrame = ({ children }: { children: ReactElement }) =>
  children;

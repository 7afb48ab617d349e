import type { ReactElement } from 'react';

interface CoverProps {
  focused: boolean;
  inSight: boolean;
  children: ReactElement;
}

/** A phone's navigator keeps covered screens out of reach by itself. */
export const Cover = ({ children }: CoverProps) => children;

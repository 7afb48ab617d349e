import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

export const pagePresentation: NativeStackNavigationOptions['presentation'] =
  'card';

/** A phone's navigator keeps covered screens out of reach by itself. */
export const ScreenFrame = ({ children }: { children: ReactElement }) =>
  children;

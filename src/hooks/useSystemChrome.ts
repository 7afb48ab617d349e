import { useLayoutEffect } from 'react';
import { Appearance, StatusBar } from 'react-native';
import type { Settings } from '../domain/settings';
import type { Scheme } from '../theme/palette';

/** Carries the theme to what the OS draws: the status bar, the keyboard and the date picker. */
export function useSystemChrome(theme: Settings['theme'], scheme: Scheme) {
  useLayoutEffect(() => {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);
  useLayoutEffect(() => {
    StatusBar.setBarStyle(scheme === 'dark' ? 'light-content' : 'dark-content');
  }, [scheme]);
}

import { useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { i18n } from '../i18n/i18n';
import { useSettings } from '../store/settings';
import type { Scheme } from '../theme/palette';
import { useSystemChrome } from './useSystemChrome';
import { useSystemLanguage } from './useSystemLanguage';

/** Applies the chosen language and gives the scheme, following the system where the choice is System. */
export function useLook(): Scheme {
  const theme = useSettings(state => state.theme);
  const language = useSettings(state => state.language);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const systemLanguage = useSystemLanguage();
  const scheme = theme === 'system' ? systemScheme : theme;
  const shownLanguage = language === 'system' ? systemLanguage : language;

  useLayoutEffect(() => {
    // Even a change to the same language would redraw every text.
    if (i18n.language !== shownLanguage) {
      void i18n.changeLanguage(shownLanguage);
    }
  }, [shownLanguage]);
  useSystemChrome(theme, scheme);
  return scheme;
}

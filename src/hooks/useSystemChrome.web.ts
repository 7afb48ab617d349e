import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Settings } from '../domain/settings';
import type { Scheme } from '../theme/palette';

/** Carries the theme and language to what the browser draws: the page, its controls and its fonts. */
export function useSystemChrome(_theme: Settings['theme'], scheme: Scheme) {
  const { t, i18n } = useTranslation();
  useLayoutEffect(() => {
    document.documentElement.dataset.scheme = scheme;
    // gluestack sets this itself, but a frame late.
    document.body.dataset.themeId = scheme;
  }, [scheme]);
  useLayoutEffect(() => {
    document.documentElement.lang = i18n.language;
    document.title = t('common.appName');
  }, [i18n.language, t]);
}

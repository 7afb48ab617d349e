import { useSyncExternalStore } from 'react';
import type { Language } from '../domain/language';
import { i18n } from './i18n';

function subscribe(onChange: () => void) {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

// Not by way of useTranslation, which copies the whole of i18next for each component.
export const useLanguage = () =>
  useSyncExternalStore(subscribe, () => i18n.language as Language);

import { useSyncExternalStore } from 'react';
import { languageOfLocale } from '../domain/language';

function subscribe(onChange: () => void) {
  window.addEventListener('languagechange', onChange);
  return () => window.removeEventListener('languagechange', onChange);
}

// Not react-native-localize, which gives a tag with no region another language's.
function readLanguage() {
  const { language, script, region } = new Intl.Locale(navigator.language);
  return languageOfLocale({
    languageCode: language,
    scriptCode: script,
    countryCode: region,
  });
}

export const useSystemLanguage = () =>
  useSyncExternalStore(subscribe, readLanguage);

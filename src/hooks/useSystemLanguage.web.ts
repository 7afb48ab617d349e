import { useSyncExternalStore } from 'react';
import { languageOfLocale } from '../domain/language';

function subscribe(onChange: () => void) {
  window.addEventListener('languagechange', onChange);
  return () => window.removeEventListener('languagechange', onChange);
}

// An older form puts the language after zh, as in zh-yue-HK.
const LANGUAGE_TAG =
  /^(?:zh-(?=[a-z]{3}\b))?([a-z]+)(?:-([A-Z][a-z]{3}))?(?:-([A-Z]{2}))?/;

// Not react-native-localize, which gives a tag with no region another language's,
// nor Intl.Locale, which throws on tags that browsers do report.
function readLanguage() {
  const [, language, script, region] =
    LANGUAGE_TAG.exec(navigator.language) ?? [];
  return languageOfLocale({
    languageCode: language,
    scriptCode: script,
    countryCode: region,
  });
}

export const useSystemLanguage = () =>
  useSyncExternalStore(subscribe, readLanguage);

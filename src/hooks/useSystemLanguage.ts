import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getLocales } from 'react-native-localize';
import { languageOfLocale } from '../domain/language';

// The language is changed in the phone's settings, so look again on coming back.
function subscribe(onChange: () => void) {
  const listener = AppState.addEventListener('change', onChange);
  return () => listener.remove();
}

export const useSystemLanguage = () =>
  useSyncExternalStore(subscribe, () => languageOfLocale(getLocales()[0]));

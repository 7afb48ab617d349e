import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES } from '../domain/language';
import type { Phrases } from './phrases';
import * as strings from './strings';

type Strings = typeof strings;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: {
        [Area in keyof Strings]: {
          [Key in keyof Strings[Area]]: Extract<
            Strings[Area][Key],
            readonly string[]
          >[0];
        };
      };
    };
  }
}

function textsInColumn(column: number) {
  return Object.fromEntries(
    Object.entries<Phrases>(strings).flatMap(([area, phrases]) =>
      Object.entries(phrases).map(([key, phrase]) => [
        `${area}.${key}`,
        phrase[column],
      ]),
    ),
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  load: 'currentOnly',
  fallbackLng: false,
  initAsync: false,
  resources: Object.fromEntries(
    LANGUAGES.map((language, column) => [
      language,
      { translation: textsInColumn(column) },
    ]),
  ),
  // Texts are only ever shown as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});

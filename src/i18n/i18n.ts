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

function mapValues<From, To>(
  record: Record<string, From>,
  convert: (value: From) => To,
) {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, convert(value)]),
  );
}

const textsInColumn = (column: number) =>
  mapValues(strings, (phrases: Phrases) =>
    mapValues(phrases, phrase => phrase[column]),
  );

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

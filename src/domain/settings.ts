import { CONTINENTS, type Continent } from './catalogue';
import { LANGUAGES } from './language';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;

export interface Settings {
  theme: (typeof THEME_CHOICES)[number];
  language: (typeof LANGUAGE_CHOICES)[number];
  pickerContinent: Continent | 'any';
  pickerExcludeVisited: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  language: 'system',
  pickerContinent: 'any',
  pickerExcludeVisited: true,
};

export const SETTING_CHOICES = {
  theme: THEME_CHOICES,
  language: LANGUAGE_CHOICES,
  pickerContinent: ['any', ...CONTINENTS],
  pickerExcludeVisited: [true, false],
} as const;

/** What is stored, with the default in place of anything missing or unknown. */
export function knownSettings(stored: Record<string, unknown>) {
  return Object.fromEntries(
    Object.entries(DEFAULT_SETTINGS).map(([name, fallback]) => [
      name,
      SETTING_CHOICES[name as keyof Settings].find(
        choice => choice === stored[name],
      ) ?? fallback,
    ]),
  ) as unknown as Settings;
}

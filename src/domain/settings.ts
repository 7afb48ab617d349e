import type { Continent } from './catalogue';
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

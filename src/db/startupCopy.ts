// SQLite holds the settings. This copy of two of them is ready before it opens.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  LANGUAGE_CHOICES,
  THEME_CHOICES,
  type Settings,
} from '../domain/settings';

export type Look = Pick<Settings, 'theme' | 'language'>;

export async function readStartupCopy(): Promise<Look> {
  const stored = await AsyncStorage.getMany(['theme', 'language']);
  return {
    theme: THEME_CHOICES.find(choice => choice === stored.theme) ?? 'system',
    language:
      LANGUAGE_CHOICES.find(choice => choice === stored.language) ?? 'system',
  };
}

/** A default is stored as nothing, so an erase leaves nothing. */
export async function writeStartupCopy({ theme, language }: Look) {
  for (const [key, value] of Object.entries({ theme, language })) {
    await (value === 'system'
      ? AsyncStorage.removeItem(key)
      : AsyncStorage.setItem(key, value));
  }
}

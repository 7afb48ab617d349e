// SQLite holds the settings. This copy of two of them is ready before it opens.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { knownSettings, type Settings } from '../domain/settings';

type Look = Pick<Settings, 'theme' | 'language'>;

export const readStartupCopy = async () =>
  knownSettings(await AsyncStorage.getMany(['theme', 'language']));

/** A default is stored as nothing, so an erase leaves nothing. */
export async function writeStartupCopy({ theme, language }: Look) {
  for (const [key, value] of Object.entries({ theme, language })) {
    await (value === 'system'
      ? AsyncStorage.removeItem(key)
      : AsyncStorage.setItem(key, value));
  }
}

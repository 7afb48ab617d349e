import { create } from 'zustand';
import { readStartupCopy, writeStartupCopy } from '../db/startupCopy';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { commit, repository } from './database';

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

// The copy only sets the first frame's look, and is rewritten at each start, so its
// failures are of no concern.
const ignore = () => undefined;

export async function loadStartupLook() {
  await readStartupCopy().then(useSettings.setState, ignore);
}

export async function loadSettings() {
  const settings = await repository.readSettings();
  useSettings.setState(settings);
  writeStartupCopy(settings).catch(ignore);
}

export function updateSettings(changes: Partial<Settings>) {
  return commit(() => repository.updateSettings(changes), loadSettings);
}

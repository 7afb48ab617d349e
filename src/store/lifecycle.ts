// The two moments at which every store starts afresh: launch, and "Erase all data".
import { create } from 'zustand';
import { problemBehind, type StorageProblem } from '../domain/storageProblem';
import { resetChats } from './chatState';
import { commit, openDatabase, repository } from './database';
import { loadJournal } from './journal';
import { stopSelecting } from './selection';
import { loadSettings, loadStartupLook } from './settings';

interface Lifecycle {
  /** While `starting`, not even the theme is known. */
  phase: 'starting' | 'opening' | 'ready' | { problem: StorageProblem };
  /** Counts erasures, so that screens can drop what they hold. */
  erasures: number;
}

export const useLifecycle = create<Lifecycle>(() => ({
  phase: 'starting',
  erasures: 0,
}));

function loadStores() {
  resetChats();
  return Promise.all([loadSettings(), loadJournal()]);
}

export async function startApp() {
  await loadStartupLook();
  useLifecycle.setState({ phase: 'opening' });
  try {
    await openDatabase();
    await loadStores();
    useLifecycle.setState({ phase: 'ready' });
  } catch (error) {
    useLifecycle.setState({ phase: { problem: problemBehind(error) } });
  }
}

export function eraseAllData() {
  return commit(repository.eraseAll, async () => {
    stopSelecting();
    await loadStores();
    useLifecycle.setState(old => ({ erasures: old.erasures + 1 }));
  });
}

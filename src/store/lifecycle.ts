// The moments at which every store starts afresh: launch, an erase, and Retry after a crash.
import { create } from 'zustand';
import { problemBehind, type StorageProblem } from '../domain/storageProblem';
import { resetChats } from './chatState';
import { commit, openDatabase, repository } from './database';
import { loadJournal } from './journal';
import { logFailure } from './logFailure';
import { keepLastView, loadLastView } from './mapView';
import { loadSettings, loadStartupLook } from './settings';

/** A launch that takes longer shows a sign. web/page.css waits as long. */
const SLOW_LAUNCH_MS = 1000;

interface Lifecycle {
  phase: 'idle' | 'opening' | 'slow' | 'ready' | { problem: StorageProblem };
  /** Whether the theme and language have been read. */
  lookKnown: boolean;
  /** Counts erasures, so that screens can drop what they hold. */
  erasures: number;
}

export const useLifecycle = create<Lifecycle>(() => ({
  phase: 'idle',
  lookKnown: false,
  erasures: 0,
}));

const enter = (phase: Lifecycle['phase']) => useLifecycle.setState({ phase });

export function loadStores() {
  resetChats();
  return Promise.all([loadSettings(), loadJournal()]);
}

async function openAndLoad(look: Promise<void>) {
  // The stored settings must come after their copy.
  await Promise.all([openDatabase(), look, loadLastView()]);
  try {
    await loadStores();
  } catch (error) {
    await repository.close();
    throw error;
  }
}

/** Does nothing while the app is starting or running. */
export async function startApp() {
  const { phase } = useLifecycle.getState();
  if (phase !== 'idle' && typeof phase !== 'object') {
    return;
  }
  enter('opening');
  const timer = setTimeout(() => enter('slow'), SLOW_LAUNCH_MS);
  const look = loadStartupLook().then(() =>
    useLifecycle.setState({ lookKnown: true }),
  );
  try {
    await openAndLoad(look);
    enter('ready');
  } catch (error) {
    logFailure('launch', error);
    await look;
    enter({ problem: problemBehind(error) });
  }
  clearTimeout(timer);
}

export async function eraseAllData() {
  const erased = await commit(repository.eraseAll, async () => {
    await Promise.all([loadStores(), keepLastView(null)]);
    useLifecycle.setState(old => ({ erasures: old.erasures + 1 }));
  });
  return erased && commit(repository.dropOldCopies);
}

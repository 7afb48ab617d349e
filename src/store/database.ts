import { create } from 'zustand';
import { openRepository } from '../db/openRepository';
import type { Repository } from '../db/repository';
import { logFailure } from './logFailure';

/** A write that takes longer is said to be still saving. */
const SLOW_WRITE_MS = 2000;

type Step = () => unknown;

/** Set before any screen is shown. */
export let repository: Repository;

export const useWrites = create<{
  slowCount: number;
  /** The refreshes that failed, so that what is stored is not all on screen. */
  unshown: Step[];
}>(() => ({ slowCount: 0, unshown: [] }));

export async function openDatabase() {
  repository = await openRepository();
}

async function show(refresh: Step) {
  try {
    await refresh();
  } catch (error) {
    logFailure('read after a write', error);
    useWrites.setState(old => ({ unshown: [...old.unshown, refresh] }));
  }
}

export async function retryUnshown() {
  const { unshown } = useWrites.getState();
  useWrites.setState({ unshown: [] });
  for (const refresh of unshown) {
    await show(refresh);
  }
}

/**
 * Runs a write, then the reads that put it on screen. True exactly when the write
 * landed: it never gives up on one that still may. `refresh` can be run again later.
 */
export async function commit(write: Step, refresh: Step = () => {}) {
  let slow = 0;
  const timer = setTimeout(() => {
    slow = 1;
    useWrites.setState(old => ({ slowCount: old.slowCount + 1 }));
  }, SLOW_WRITE_MS);
  try {
    await write();
    await show(refresh);
    return true;
  } catch (error) {
    logFailure('write', error);
    return false;
  } finally {
    clearTimeout(timer);
    useWrites.setState(old => ({ slowCount: old.slowCount - slow }));
  }
}

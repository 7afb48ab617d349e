import { startTransition, useEffect, useState } from 'react';
import { useJournal } from '../store/journal';

type Journal = ReturnType<typeof useJournal.getState>;

/**
 * Part of the journal, for a tab. Saves are made on screens that cover the tabs, so
 * a tab catches up in the background, after the screen in view is painted.
 */
export function useJournalSoon<Key extends keyof Journal>(key: Key) {
  const [value, setValue] = useState(() => useJournal.getState()[key]);
  useEffect(() => {
    const catchUp = () =>
      startTransition(() => setValue(useJournal.getState()[key]));
    catchUp();
    return useJournal.subscribe(
      (now, before) => now[key] !== before[key] && catchUp(),
    );
  }, [key]);
  return value;
}

import { useCallback } from 'react';
import { loadStamps, useJournal } from '../store/journal';
import { useLoad } from './useLoad';

/** A country's stamps, newest first; undefined until they are read. */
export function useStamps(iso2: string) {
  const stamps = useJournal(state => state.stampsByCountry[iso2]);
  const retryLoad = useLoad(useCallback(() => loadStamps(iso2), [iso2]));
  return { stamps, retryLoad };
}

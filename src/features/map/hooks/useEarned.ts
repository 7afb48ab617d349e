import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { getLand } from '../../../domain/map/lands';
import { clearJustEarned, useJournal } from '../../../store/journal';
import { RIPPLE_DURATION } from '../components/Ripple';

/** The newly stamped country, for a moment once the map is in sight again. */
export function useEarned() {
  const justEarned = useJournal(journal => journal.justEarned);
  const code = useIsFocused() ? justEarned : null;
  useEffect(() => {
    if (code) {
      const timer = setTimeout(clearJustEarned, RIPPLE_DURATION);
      return () => clearTimeout(timer);
    }
  }, [code]);
  return code ? getLand(code) : null;
}

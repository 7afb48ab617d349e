import { useCallback, useState } from 'react';
import type { StampYear } from '../../../domain/timeline';
import { useLoad } from '../../../hooks/useLoad';
import { repository } from '../../../store/database';
import { useJournal } from '../../../store/journal';

/** The years that have stamps, read afresh after a write. */
export function useStampYears() {
  const visits = useJournal(journal => journal.visits);
  const [years, setYears] = useState<StampYear[]>([]);
  const retryLoad = useLoad(
    useCallback(
      async () =>
        setYears(visits.length ? await repository.readStampYears() : []),
      [visits],
    ),
  );
  return { years, retryLoad };
}

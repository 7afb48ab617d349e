import { useCallback, useMemo, useState } from 'react';
import type { Stamp, StampFilter } from '../domain/stamp';
import { repository } from '../store/database';
import { useJournal } from '../store/journal';
import { keepUnchanged } from '../store/keepUnchanged';
import { useLoad } from './useLoad';

const PAGE = 100;

/** Stamps, newest first, a page at a time and afresh after a write. Undefined until they are read. */
export function useStamps({ id, iso2, year }: StampFilter) {
  const version = useJournal(({ visits }) =>
    iso2 ? visits.find(visit => visit.iso2 === iso2) : visits,
  );
  const [stamps, setStamps] = useState<Stamp[]>();
  const [wanted, setWanted] = useState(PAGE);
  // Pages add up only while the stamps behind them stay the same.
  const list = useMemo(
    () => ({ filter: { id, iso2, year }, version, read: [] as Stamp[] }),
    [id, iso2, year, version],
  );

  const retryLoad = useLoad(
    useCallback(async () => {
      const { filter, read } = list;
      const page = { offset: read.length, limit: wanted - read.length };
      const all = [...read, ...(await repository.readStamps(filter, page))];
      list.read = all;
      setStamps(old =>
        old && page.offset === 0 ? keepUnchanged(old, all) : all,
      );
    }, [list, wanted]),
  );
  const loadMore = useCallback(
    () => setWanted(old => (list.read.length === old ? old + PAGE : old)),
    [list],
  );
  return { stamps, loadMore, retryLoad };
}

// Stamps and wishes. The state is only ever what was read back from the database.
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { Overview } from '../db/sqlite/journalTables';
import { checkStamp, type Stamp, type StampFields } from '../domain/stamp';
import { deriveStatuses, statusOf, type Statuses } from '../domain/status';
import { tidy } from '../domain/text';
import { commit, repository } from './database';
import { today } from './today';

interface Journal extends Overview {
  statuses: Statuses;
  /** The stamps of each country that has been opened. */
  stampsByCountry: Record<string, Stamp[] | undefined>;
  /** A country's first stamp that the map has yet to mark. */
  justEarned: string | null;
}

export const useJournal = create<Journal>(() => ({
  visits: [],
  wishes: [],
  recent: [],
  lastSavedDate: null,
  statuses: new Map(),
  stampsByCountry: {},
  justEarned: null,
}));

function showOverview(
  overview: Overview,
  stampsByCountry: Journal['stampsByCountry'],
) {
  const statuses = deriveStatuses(
    overview.visits.map(visit => visit.iso2),
    overview.wishes.map(wish => wish.countryIso2),
  );
  useJournal.setState(old => ({
    ...overview,
    stampsByCountry,
    // The same object while no status changes, so that the map has nothing to redraw.
    statuses: shallow(old.statuses, statuses) ? old.statuses : statuses,
    justEarned:
      statuses.get(old.justEarned ?? '') === 'visited' ? old.justEarned : null,
  }));
}

export async function loadJournal() {
  showOverview(await repository.readOverview(), {});
  clearJustEarned();
}

export async function loadStamps(iso2: string) {
  // Once read, every write keeps them fresh.
  if (useJournal.getState().stampsByCountry[iso2]) {
    return;
  }
  const stamps = await repository.readStamps(iso2);
  useJournal.setState(old => ({
    stampsByCountry: { ...old.stampsByCountry, [iso2]: stamps },
  }));
}

async function reloadCountry(iso2: string) {
  const [overview, stamps] = await Promise.all([
    repository.readOverview(),
    repository.readStamps(iso2),
  ]);
  showOverview(overview, {
    ...useJournal.getState().stampsByCountry,
    [iso2]: stamps,
  });
}

export interface StampDraft extends StampFields {
  /** Fixed when the sheet opens, so that saving again writes the same stamp. */
  id: string;
  countryIso2: string;
}

export async function saveStamp(draft: StampDraft) {
  const { id, countryIso2, visitDate } = draft;
  const { statuses, stampsByCountry } = useJournal.getState();
  const stored = stampsByCountry[countryIso2]?.find(stamp => stamp.id === id);
  if (!checkStamp(draft, today(), stored?.visitDate).valid) {
    return 'invalid';
  }
  const before = statusOf(statuses, countryIso2);
  const now = new Date().toISOString();
  const saved = await commit(async () => {
    const note = tidy(draft.note) || null;
    await repository.saveStamp({
      id,
      countryIso2,
      visitDate,
      precision: 'day',
      note,
      createdAt: now,
      updatedAt: now,
    });
    await reloadCountry(countryIso2);
    if (before !== 'visited') {
      useJournal.setState({ justEarned: countryIso2 });
    }
  });
  if (!saved) {
    return 'failed';
  }
  return before === 'wish' ? 'moved' : 'stamped';
}

export function deleteStamp({ id, countryIso2 }: Stamp) {
  return commit(async () => {
    await repository.deleteStamp(id);
    await reloadCountry(countryIso2);
  });
}

export function setWish(iso2: string, wished: boolean) {
  return commit(async () => {
    await (wished
      ? repository.addWish({
          countryIso2: iso2,
          addedAt: new Date().toISOString(),
        })
      : repository.removeWish(iso2));
    await reloadCountry(iso2);
  });
}

export const clearJustEarned = () => useJournal.setState({ justEarned: null });

export const useStatus = (iso2: string) =>
  useJournal(state => statusOf(state.statuses, iso2));

import { RECENT_LIMIT, type Stamp, type WishItem } from '../../domain/stamp';
import type { Visit } from '../../domain/timeline';
import type { SqlDriver } from '../driver';

/** All that the tabs show. Its size does not grow with the number of stamps. */
export interface Overview {
  /** In the order of their codes, as are the wishes. */
  visits: Visit[];
  wishes: WishItem[];
  recent: Stamp[];
  lastSavedDate: string | null;
}

/** Stamps come newest first: by visit date, then creation time, then insertion. */
export interface JournalTables {
  readOverview(): Promise<Overview>;
  readStamps(iso2: string): Promise<Stamp[]>;
  /** Adds the stamp, or edits the one with its id, and drops the country's wish. */
  saveStamp(stamp: Stamp): Promise<void>;
  deleteStamp(id: string): Promise<void>;
  /** Does nothing for a visited country. */
  addWish(wish: WishItem): Promise<void>;
  removeWish(iso2: string): Promise<void>;
}

const STAMP_COLUMNS =
  'id, countryIso2, visitDate, precision, note, createdAt, updatedAt';
const NEWEST_FIRST = 'ORDER BY visitDate DESC, createdAt DESC, seq DESC';
const DELETE_WISH = 'DELETE FROM wishes WHERE countryIso2 = ?';

export function journalTables({ query, transact }: SqlDriver): JournalTables {
  return {
    async readOverview() {
      const [visits, wishes, recent, lastSaved] = await Promise.all([
        query(
          `SELECT countryIso2 AS iso2, COUNT(*) AS stampCount, MIN(visitDate) AS firstDate
           FROM stamps GROUP BY countryIso2 ORDER BY countryIso2`,
        ),
        query('SELECT countryIso2, addedAt FROM wishes ORDER BY countryIso2'),
        query(
          `SELECT ${STAMP_COLUMNS} FROM stamps ${NEWEST_FIRST} LIMIT ${RECENT_LIMIT}`,
        ),
        query(
          'SELECT visitDate FROM stamps ORDER BY updatedAt DESC, seq DESC LIMIT 1',
        ),
      ]);
      return {
        visits: visits as Visit[],
        wishes: wishes as WishItem[],
        recent: recent as Stamp[],
        lastSavedDate: (lastSaved as Stamp[])[0]?.visitDate ?? null,
      };
    },

    readStamps: iso2 =>
      query(
        `SELECT ${STAMP_COLUMNS} FROM stamps WHERE countryIso2 = ? ${NEWEST_FIRST}`,
        [iso2],
      ) as Promise<Stamp[]>,

    saveStamp: ({
      id,
      countryIso2,
      visitDate,
      precision,
      note,
      createdAt,
      updatedAt,
    }) =>
      transact([
        [
          'UPDATE stamps SET visitDate = ?, note = ?, updatedAt = ? WHERE id = ?',
          [visitDate, note, updatedAt, id],
        ],
        [
          `INSERT OR IGNORE INTO stamps (${STAMP_COLUMNS}) VALUES (?, ?, ?, ?, ?, ?, ?)`,
          [id, countryIso2, visitDate, precision, note, createdAt, updatedAt],
        ],
        [DELETE_WISH, [countryIso2]],
      ]),

    deleteStamp: id => transact([['DELETE FROM stamps WHERE id = ?', [id]]]),

    addWish: ({ countryIso2, addedAt }) =>
      transact([
        [
          `INSERT OR IGNORE INTO wishes (countryIso2, addedAt) SELECT ?, ?
           WHERE NOT EXISTS (SELECT 1 FROM stamps WHERE countryIso2 = ?)`,
          [countryIso2, addedAt, countryIso2],
        ],
      ]),

    removeWish: iso2 => transact([[DELETE_WISH, [iso2]]]),
  };
}

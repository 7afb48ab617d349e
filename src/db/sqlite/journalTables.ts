import { COUNTRIES } from '../../domain/catalogue';
import { PRECISIONS, type VisitDate } from '../../domain/dates';
import { isWish } from '../../domain/records';
import {
  RECENT_LIMIT,
  type Stamp,
  type StampFilter,
  type WishItem,
} from '../../domain/stamp';
import type { StampYear, Visit } from '../../domain/timeline';
import type { SqlDriver, Statement } from '../driver';

/** All that the tabs show. Its size does not grow with the number of stamps. */
export interface Overview {
  visits: Visit[];
  wishes: WishItem[];
  recent: Stamp[];
  /** The date of the stamp that was added last. */
  lastAdded: VisitDate | null;
}

export interface JournalTables {
  /** Given `codes`, it holds only those countries' visits and wishes. */
  readOverview(codes?: readonly string[]): Promise<Overview>;
  readWishes(codes?: readonly string[]): Promise<WishItem[]>;
  /** Newest first: by visit date, then creation time, then insertion. */
  readStamps(
    filter?: StampFilter,
    page?: { offset: number; limit: number },
  ): Promise<Stamp[]>;
  /** The years that have stamps, newest first. */
  readStampYears(): Promise<StampYear[]>;
  /** Adds each stamp, or edits the one with its id, and drops its country's wish. */
  saveStamps(stamps: readonly Stamp[]): Promise<void>;
  deleteStamp(id: string): Promise<void>;
  /** Does nothing for a visited country. */
  addWish(wish: WishItem): Promise<void>;
  removeWish(iso2: string): Promise<void>;
}

const STAMP_COLUMNS =
  'id, countryIso2, visitDate, precision, note, createdAt, updatedAt';
const DELETE_WISH = 'DELETE FROM wishes WHERE countryIso2 = ?';

const quoted = (words: readonly string[]) => `'${words.join("','")}'`;

// `isStamp` in SQL, so that counts and pages skip the same rows. The plus keeps the
// planner from the index of countries.
const KNOWN = `+countryIso2 IN (${quoted(COUNTRIES.map(({ iso2 }) => iso2))})
  AND precision IN (${quoted(PRECISIONS)})
  AND visitDate = date(visitDate, '+0 days')
  AND 'blob' NOT IN (typeof(id), typeof(note), typeof(createdAt), typeof(updatedAt))`;

function stampCondition({ id, iso2, year }: StampFilter = {}): Statement {
  if (id) {
    return ['id = ?', [id]];
  }
  if (iso2) {
    return ['countryIso2 = ?', [iso2]];
  }
  return year
    ? ['visitDate BETWEEN ? AND ?', [`${year}-01-01`, `${year}-12-31`]]
    : ['1'];
}

const amongCountries = (codes?: readonly string[]) =>
  codes ? `countryIso2 IN (${codes.map(() => '?')})` : '1';

const saveStatements = (stamp: Stamp): Statement[] => {
  const { id, countryIso2, visitDate, precision, note } = stamp;
  const fields = [countryIso2, visitDate, precision, note];
  return [
    [
      `UPDATE stamps SET countryIso2 = ?, visitDate = ?, precision = ?, note = ?,
       updatedAt = ? WHERE id = ?`,
      [...fields, stamp.updatedAt, id],
    ],
    [
      `INSERT OR IGNORE INTO stamps (${STAMP_COLUMNS}) VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [id, ...fields, stamp.createdAt, stamp.updatedAt],
    ],
    [DELETE_WISH, [countryIso2]],
  ];
};

export function journalTables({ query, transact }: SqlDriver): JournalTables {
  const readWishes: JournalTables['readWishes'] = async codes =>
    (
      await query(
        `SELECT countryIso2, addedAt FROM wishes WHERE ${amongCountries(codes)}
         ORDER BY countryIso2`,
        codes && [...codes],
      )
    ).filter(isWish);

  const readStamps: JournalTables['readStamps'] = (filter, page) => {
    const [condition, params] = stampCondition(filter);
    return query(
      `SELECT ${STAMP_COLUMNS} FROM stamps WHERE ${condition} AND ${KNOWN}
       ORDER BY visitDate DESC, createdAt DESC, seq DESC
       ${page ? `LIMIT ${page.limit} OFFSET ${page.offset}` : ''}`,
      params,
    ) as Promise<Stamp[]>;
  };

  return {
    readWishes,
    readStamps,

    async readOverview(codes) {
      const [visits, wishes, recent, [lastAdded = null]] = await Promise.all([
        query(
          `SELECT countryIso2 AS iso2, COUNT(*) AS stampCount, MIN(visitDate) AS firstDate
           FROM stamps WHERE ${amongCountries(codes)} AND ${KNOWN}
           GROUP BY countryIso2 ORDER BY countryIso2`,
          codes && [...codes],
        ) as Promise<Visit[]>,
        readWishes(codes),
        readStamps({}, { offset: 0, limit: RECENT_LIMIT }),
        query(
          `SELECT visitDate, precision FROM stamps WHERE ${KNOWN}
           ORDER BY seq DESC LIMIT 1`,
        ) as Promise<VisitDate[]>,
      ]);
      return { visits, wishes, recent, lastAdded };
    },

    readStampYears: () =>
      query(
        `SELECT substr(visitDate, 1, 4) AS year, COUNT(*) AS stampCount
         FROM stamps WHERE ${KNOWN} GROUP BY year ORDER BY year DESC`,
      ) as Promise<StampYear[]>,

    saveStamps: stamps => transact(stamps.flatMap(saveStatements)),

    deleteStamp: id => transact([['DELETE FROM stamps WHERE id = ?', [id]]]),

    addWish: ({ countryIso2, addedAt }) =>
      transact([
        [
          `INSERT OR IGNORE INTO wishes (countryIso2, addedAt) SELECT ?, ?
           WHERE NOT EXISTS (SELECT 1 FROM stamps WHERE countryIso2 = ? AND ${KNOWN})`,
          [countryIso2, addedAt, countryIso2],
        ],
      ]),

    removeWish: iso2 => transact([[DELETE_WISH, [iso2]]]),
  };
}

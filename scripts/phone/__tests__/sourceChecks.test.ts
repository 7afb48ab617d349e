import { missingApisIn } from '../checks/hermes';
import { newerFeaturesIn, sqlIn } from '../checks/sql';

describe('APIs that Hermes lacks', () => {
  test.each([
    ['stamps?.toSorted()', '.toSorted'],
    ['Object.groupBy(stamps, year)', 'Object.groupBy'],
    ['new Intl.PluralRules("en")', 'Intl.PluralRules'],
    ['fetch(url, { signal: AbortSignal.timeout(1) })', 'AbortSignal.timeout'],
    ['structuredClone(stamp)', 'structuredClone'],
  ])('finds %s', (code, name) => {
    expect(missingApisIn('a.ts', code)).toEqual([name]);
  });

  test('ignores comments, strings and local names', () => {
    const code = `// toSorted
      const document = 'Intl.Segmenter';
      export const view = <Text>{document}</Text>;`;
    expect(missingApisIn('a.tsx', code)).toEqual([]);
  });
});

describe('SQL past 3.9', () => {
  const featuresOf = (sql: string) =>
    sqlIn('a.ts', `run(\`${sql}\`)`).flatMap(newerFeaturesIn);

  test.each([
    ['INSERT INTO t VALUES (?) ON CONFLICT (a) DO NOTHING', 'UPSERT'],
    ['DELETE FROM t RETURNING a', 'RETURNING'],
    ['SELECT row_number() OVER (ORDER BY a) FROM t', 'window function'],
    ['CREATE TABLE t (a TEXT) STRICT', 'STRICT table'],
    ['SELECT a FROM t WHERE (a, b) > (?, ?)', 'row value'],
    ['ALTER TABLE t RENAME COLUMN a TO b', 'RENAME or DROP COLUMN'],
    ['ALTER TABLE ${table} DROP a', 'RENAME or DROP COLUMN'],
    ['update t set a = true', 'TRUE or FALSE'],
    ['SELECT a FROM t ORDER BY a NULLS LAST', 'NULLS FIRST or LAST'],
    ['CREATE TABLE t (a GENERATED ALWAYS AS (1))', 'generated column'],
    ['UPDATE t SET a = u.a FROM u', 'UPDATE FROM'],
    ['SELECT a FROM t RIGHT JOIN u', 'RIGHT or FULL JOIN'],
    ['SELECT a IS DISTINCT FROM b', 'IS DISTINCT FROM'],
    ['WITH u AS MATERIALIZED (SELECT 1) SELECT 1', 'MATERIALIZED'],
    ['VACUUM INTO ?', 'VACUUM INTO'],
    ['SELECT name FROM sqlite_schema', 'sqlite_schema'],
    ['SELECT json_extract(a, ?) FROM t', 'JSON'],
    ['SELECT iif(a, 1, 0) FROM t', 'newer function'],
  ])('finds %s', (sql, feature) => {
    expect(featuresOf(sql)).toEqual([feature]);
  });

  test.each([
    "INSERT OR REPLACE INTO t (a, b) VALUES (?, 'true')",
    'CREATE TABLE t (a TEXT UNIQUE ON CONFLICT IGNORE)',
    'UPDATE t SET a = (SELECT max(a) FROM u)',
    'ALTER TABLE t RENAME TO u',
  ])('accepts %s', sql => {
    expect(featuresOf(sql)).toEqual([]);
  });
});

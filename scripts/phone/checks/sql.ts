import { scanSource } from './sourceScan';

// Android 7 has SQLite 3.9. The drivers in the tests and the browser accept all of these.
const AFTER_SQLITE_3_9 = {
  UPSERT: /\bON\s+CONFLICT\s*(\(|DO\b)/i,
  RETURNING: /\bRETURNING\b/i,
  'window function': /\)\s*(OVER\b|FILTER\s*\()/i,
  'STRICT table': /[),]\s*STRICT\b/i,
  'row value': /\(\s*[\w.]+(\s*,\s*[\w.]+)+\s*\)\s*([<>=!]+|(NOT\s+)?IN\b)/i,
  'RENAME or DROP COLUMN':
    /\bALTER\s+TABLE\s+\S+\s+(DROP|RENAME(?!\s+TO\b))\b/i,
  'TRUE or FALSE': /\b(TRUE|FALSE)\b/i,
  'NULLS FIRST or LAST': /\bNULLS\s+(FIRST|LAST)\b/i,
  'generated column': /\bGENERATED\s+ALWAYS\b/i,
  'UPDATE FROM': /\bUPDATE\s+\S+\s+SET\b[^()]*\bFROM\b/i,
  'RIGHT or FULL JOIN': /\b(RIGHT|FULL)\s+(OUTER\s+)?JOIN\b/i,
  'IS DISTINCT FROM': /\bDISTINCT\s+FROM\b/i,
  MATERIALIZED: /\bMATERIALIZED\b/i,
  'VACUUM INTO': /\bVACUUM\s+INTO\b/i,
  sqlite_schema: /\bsqlite_schema\b/i,
  JSON: /\bjsonb?(_\w+)?\s*\(|->/i,
  'newer function':
    /\b(iif|unixepoch|format|concat(_ws)?|string_agg|octet_length|pragma_\w+)\s*\(/i,
};

const SQL_KEYWORD =
  /\b(SELECT|INSERT|REPLACE|UPDATE|DELETE|CREATE|ALTER|DROP|PRAGMA|VACUUM|WHERE|ORDER BY|ON CONFLICT)\b/i;

/** The SQL in a source file, without the text inside its quotes. */
export function sqlIn(file: string, code: string) {
  return scanSource(file, code)
    .strings.filter(text => SQL_KEYWORD.test(text))
    .map(sql => sql.replace(/'[^']*'|--.*/g, ''));
}

export function newerFeaturesIn(sql: string) {
  return Object.entries(AFTER_SQLITE_3_9)
    .filter(([, pattern]) => pattern.test(sql))
    .map(([feature]) => feature);
}

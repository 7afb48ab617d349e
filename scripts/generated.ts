import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const projectRoot = path.resolve(__dirname, '..');

/** Writes a generated file. With CHECK_GENERATED set, fails if it is stale instead. */
export function emitGenerated(relativePath: string, content: string) {
  const file = path.join(projectRoot, relativePath);
  if (!process.env.CHECK_GENERATED) {
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, content);
  } else if (readFileSync(file, 'utf8') !== content) {
    console.error(`${relativePath} is stale: run "npm run data".`);
    process.exitCode = 1;
  }
}

/** A JSON array with one row to a line, so that a diff shows what changed. */
export function jsonRows(rows: readonly unknown[]) {
  return `[\n${rows.map(row => JSON.stringify(row)).join(',\n')}\n]\n`;
}

import path from 'node:path';
import { buildSync } from 'esbuild';

const [outfile = path.join(__dirname, '../dist/relay.cjs')] =
  process.argv.slice(2);

buildSync({
  entryPoints: [path.join(__dirname, 'main.ts')],
  outfile,
  bundle: true,
  platform: 'node',
  target: 'node20',
  logLevel: 'info',
});

// Builds and serves what the browser tests need: the site on its stand-in, and the site on a relay.
import { execSync } from 'node:child_process';
import { serveSite } from '../scripts/serveSite';
import { RELAY_PORT, RELAY_SITE_PORT, SITE_PORT } from './support/ports';

function build(folder: string, relayAddress: string) {
  // Set here, these outrank a developer's .env.
  const settings = {
    ASSISTANT_RELAY_URL: relayAddress,
    ASSISTANT_STAND_IN: 'instant',
  };
  execSync(`npm run -s build:web -- --outDir ../${folder} --logLevel error`, {
    env: { ...process.env, ...settings },
    stdio: 'inherit',
  });
  return folder;
}

void serveSite(
  build('dist/e2e/relay', `http://127.0.0.1:${RELAY_PORT}`),
  RELAY_SITE_PORT,
);
void serveSite(build('dist/e2e/stand-in', ''), SITE_PORT);

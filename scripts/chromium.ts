import { execFileSync } from 'node:child_process';

/** Playwright's launch options for the machine's own Chromium: the one in CHROMIUM, or on the PATH. */
export const chromiumOptions = {
  executablePath:
    process.env.CHROMIUM ??
    execFileSync('which', ['chromium']).toString().trim(),
};

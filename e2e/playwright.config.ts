import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '../scripts/chromium';
import { SITE_PORT } from './support/ports';

// Set this to test a site that is served already.
const ownSite = process.env.E2E_SITE;
const builtSite = `http://127.0.0.1:${SITE_PORT}`;

export default defineConfig({
  testDir: '.',
  outputDir: process.env.E2E_OUTPUT ?? '../test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: ownSite ?? builtSite,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    launchOptions: chromiumOptions,
  },
  webServer: ownSite
    ? undefined
    : {
        command: 'npx tsx e2e/serve.ts',
        cwd: '..',
        url: builtSite,
        timeout: 300_000,
      },
});

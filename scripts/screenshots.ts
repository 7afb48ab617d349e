// Takes the README's pictures from the built site.
import path from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { chromiumOptions } from './chromium';
import { projectRoot } from './generated';
import { journalFile, storedFile, TRAVELLER } from './sampleJournal';
import { serveSite } from './serveSite';

interface Picture {
  address: string;
  /** A button to press first. */
  press?: string;
  theme?: string;
  language?: string;
}

const PICTURES: Record<string, Picture> = {
  map: { address: '/map' },
  'europe-dark': { address: '/map', press: 'Europe', theme: 'dark' },
  country: { address: '/country/FR' },
  stats: { address: '/stats' },
  'countries-chinese': {
    address: '/countries',
    press: '已去过',
    language: 'zh-Hans',
  },
  'stamp-sheet': { address: '/country/NO', press: 'Stamp visit' },
  picker: { address: '/map', press: 'Surprise me' },
  'profile-chinese-dark': {
    address: '/profile',
    theme: 'dark',
    language: 'zh-Hant',
  },
};

/** Outlasts the longest animation. */
const SETTLE_MS = 2000;

async function take(
  page: Page,
  name: string,
  { address, press, ...look }: Picture,
) {
  await storedFile(page, journalFile({ ...TRAVELLER, ...look }));
  await page.goto(address);
  if (press) {
    await page.getByRole('button', { name: press, exact: true }).tap();
  }
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({
    path: path.join(projectRoot, `docs/screenshots/${name}.png`),
  });
}

async function main() {
  const site = await serveSite(path.join(projectRoot, 'dist/web'));
  const browser = await chromium.launch(chromiumOptions);
  try {
    const page = await browser.newPage({
      baseURL: site.url,
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 2,
      hasTouch: true,
    });
    for (const [name, picture] of Object.entries(PICTURES)) {
      await take(page, name, picture);
    }
  } finally {
    await browser.close();
    site.close();
  }
}

void main();

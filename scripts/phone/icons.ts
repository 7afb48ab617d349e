// Draws the app's icon and launch colours for Android, iOS and the browser.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { chromiumOptions } from '../chromium';
import { bitmaps, textFiles } from './brand/files';
import { iconSvg } from './brand/mark';
import { inProject } from './paths';

function write(file: string, content: string | Buffer) {
  mkdirSync(path.dirname(inProject(file)), { recursive: true });
  writeFileSync(inProject(file), content);
  console.log(file);
}

async function drawIcons() {
  Object.entries(textFiles).forEach(([file, text]) => write(file, text));

  const browser = await chromium.launch(chromiumOptions);
  const page = await browser.newPage();
  for (const { file, pixels, shape } of bitmaps) {
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(
      `<body style="margin: 0; display: grid">${iconSvg(shape)}</body>`,
    );
    // The App Store refuses an icon with an alpha channel.
    write(file, await page.screenshot({ omitBackground: shape !== 'square' }));
  }
  await browser.close();
}

void drawIcons();

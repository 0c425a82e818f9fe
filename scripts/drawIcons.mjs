// Draws the app's icons from assets/mark.svg. Run it after changing the mark.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './chromium.mjs';
import { ROOT } from './run.mjs';

const ICONS = [
  { file: 'assets/icon.png', size: 1024, zoom: 1.15, ground: '#111318' },
  // Android masks an adaptive icon to its middle two thirds.
  { file: 'assets/adaptive-icon.png', size: 1024, zoom: 0.85 },
  { file: 'assets/splash.png', size: 512, zoom: 1.4 },
  { file: 'public/favicon.png', size: 64, zoom: 1.4 },
  // A maskable icon keeps its middle four fifths.
  { file: 'public/icon-192.png', size: 192, zoom: 1.15, ground: '#111318' },
  { file: 'public/icon-512.png', size: 512, zoom: 1.15, ground: '#111318' },
];

const mark = readFileSync(join(ROOT, 'assets', 'mark.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });
for (const { file, size, zoom, ground } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0;overflow:hidden;background:${ground ?? 'none'}"><div style="scale:${zoom};line-height:0">${mark}</div>`,
  );
  await page.screenshot({ path: join(ROOT, file), omitBackground: !ground });
}
await browser.close();

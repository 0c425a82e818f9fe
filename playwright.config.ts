import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/chromium.mjs';

const port = process.env.E2E_PORT ?? '8228';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'flows', testDir: 'e2e' },
    { name: 'screenshots', testDir: 'e2e', testMatch: '*.shots.ts', timeout: 600_000 },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 1_800_000 },
  ],
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    colorScheme: 'dark',
    // Every test starts in an empty browser, which would copy the whole app each time. offline.spec.ts allows it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
  webServer: { command: `npx tsx scripts/cli.ts serve --port ${port}`, url: baseURL },
});

import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from './dev/server/chromium.mts';

const port = Number(process.env.TEST_PREVIEW_PORT ?? 8090);

export default defineConfig({
  fullyParallel: true,
  workers: process.env.TEST_WORKER_COUNT ? Number(process.env.TEST_WORKER_COUNT) : '100%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
    viewport: { width: 1194, height: 834 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.test.ts' },
    { name: 'screenshots', testDir: 'test/screenshots', testMatch: '*.test.ts' },
  ],
  webServer: { command: `node dev/server/serveStaticPreview.mts ${port}`, port, timeout: 900_000 },
});

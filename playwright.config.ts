import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './tools/web/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 360, height: 640 },
    locale: 'en-GB',
    timezoneId: 'Europe/Prague',
    actionTimeout: 20_000,
    // Caching the whole app for every test is slow; the offline tests switch it back on.
    serviceWorkers: 'block',
  },
});

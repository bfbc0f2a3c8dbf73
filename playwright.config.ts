import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './tools/web/chromium';

/**
 * A full Chromium starts two pages for each window's address bar, which cost every test a second of CPU. Only the last
 * `--disable-features` counts, so those of Playwright's own that keep a run quiet and repeatable are named again.
 */
const UNWANTED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];
/** Most pages are closed before an optimising compiler has paid for itself. */
const QUICK_COMPILERS = '--js-flags=--no-turbofan --no-maglev --liftoff-only';
const { executablePath, args } = chromiumOptions('chromium-headless-shell');

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: availableParallelism(),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: {
      executablePath,
      args: [...args, QUICK_COMPILERS, `--disable-features=${UNWANTED_FEATURES.join()}`],
    },
    viewport: { width: 360, height: 640 },
    locale: 'en-GB',
    timezoneId: 'Europe/Prague',
    actionTimeout: 20_000,
    // Caching the whole app for every test is slow; the offline tests switch it back on.
    serviceWorkers: 'block',
  },
});

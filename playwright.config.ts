import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/find-chromium.cjs';

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 1180, height: 820 },
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
});

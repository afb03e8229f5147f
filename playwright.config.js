import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/processes/findProgram.js';
import { PREVIEW_URL } from './dev/processes/metro.js';

export default defineConfig({
  outputDir: 'output/playwright',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Africa/Nairobi',
    colorScheme: 'dark',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'main', testDir: 'test/browser', testIgnore: 'screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'test/browser/screenshots',
      timeout: 600_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});

import { defineConfig } from '@playwright/test';

import { createLaunchOptions } from './e2e/support/chromium';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
const SCREENSHOT_FILES = '**/*.screenshots.ts';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: createLaunchOptions(),
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    // Without a GPU, the mascot's animation takes a whole core.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tests', testMatch: '**/*.test.ts' },
    { name: 'light', testMatch: SCREENSHOT_FILES },
    { name: 'dark', testMatch: SCREENSHOT_FILES, use: { colorScheme: 'dark' } },
    { name: 'german', testMatch: SCREENSHOT_FILES, use: { locale: 'de-DE', viewport: SMALL_PHONE_VIEWPORT } },
  ],
});

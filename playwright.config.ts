import { defineConfig } from '@playwright/test';
import { PREVIEW_URL } from './dev/addresses';
import { getChromiumLaunchOptions } from './dev/stack/chromium';

export default defineConfig({
  testDir: 'tests/e2e',
  // *.screens.ts only reaches states for `npm run screenshots`.
  testMatch: process.env.SCREENSHOT_DIRECTORY ? /\.(spec|screens)\.ts$/ : /\.spec\.ts$/,
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: process.env.SCREENSHOT_DIRECTORY ? 2 : 1,
    colorScheme: 'dark',
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});

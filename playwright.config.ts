import { defineConfig } from '@playwright/test';
import which from 'which';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  which.sync('chromium', { nothrow: true }) ??
  which.sync('chromium-browser');

export default defineConfig({
  globalSetup: './e2e/support/startPreview.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath, args: ['--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.capture.ts',
      timeout: 600_000,
      // Sheets and skeletons are then captured at rest.
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});

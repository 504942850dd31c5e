import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A busy machine can stretch a double click, or outlast Undo's five seconds.
  retries: process.env.CI ? 1 : 0,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    // Nothing in Legua may depend on the browser's language or zone, so both are foreign.
    locale: 'en-US',
    timezoneId: 'America/Santiago',
    serviceWorkers: 'block',
  },
});

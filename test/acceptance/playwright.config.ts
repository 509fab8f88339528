import { defineConfig } from '@playwright/test';
import { getRuntimePath } from '../../dev/environment/paths';
import { TEST_PORTS } from '../../dev/environment/test-ports';
import { getChromiumLaunchOptions } from '../support/chromium';

export default defineConfig({
  testDir: '.',
  testMatch: '**/*.spec.ts',
  globalSetup: './support/start-product.ts',
  outputDir: getRuntimePath(TEST_PORTS, 'playwright'),
  reporter: 'list',
  // All tests share one set of emulators, which each test erases.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  // The reporter lists a test that passes only on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 25_000 },
  use: { locale: 'en-GB', actionTimeout: 25_000, launchOptions: getChromiumLaunchOptions() },
});

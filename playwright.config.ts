import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions, PHONE } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'webkit/**',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { launchOptions: chromiumLaunchOptions(), viewport: PHONE },
});

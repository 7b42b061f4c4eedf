import { defineConfig } from '@playwright/test';
import chromium from '../../playwright.config';

// Playwright only runs the tests here: the browser is the system's WebKitGTK, driven over WebDriver.
export default defineConfig({
  ...chromium,
  testDir: '.',
  testIgnore: [],
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  outputDir: '../../test-results',
});

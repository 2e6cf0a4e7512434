import { defineConfig } from '@playwright/test';
import { OUTPUT_DIRECTORY } from './tests/e2e/support/run-paths';

const ENGLISH_PHONE = { locale: 'en', viewport: { width: 390, height: 844 } };
const SMALL_VIETNAMESE_PHONE = { locale: 'vi', viewport: { width: 360, height: 640 } };

export default defineConfig({
  globalSetup: './tests/e2e/support/global-setup.ts',
  outputDir: OUTPUT_DIRECTORY,
  reporter: 'list',
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    deviceScaleFactor: 2,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e', use: { ...ENGLISH_PHONE, deviceScaleFactor: 1 } },
    { name: 'screenshots-en', testDir: 'tests/screenshots', use: ENGLISH_PHONE },
    { name: 'screenshots-vi', testDir: 'tests/screenshots', use: SMALL_VIETNAMESE_PHONE },
  ],
});

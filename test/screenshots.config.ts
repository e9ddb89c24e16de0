import { defineConfig } from '@playwright/test';
import browserTests from '../playwright.config';

export default defineConfig(browserTests, {
  testDir: '.',
  testMatch: '*.shots.ts',
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  timeout: 900_000,
});

import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './support/browser';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../artifacts/test-results',
  fullyParallel: true,
  forbidOnly: true,
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  // Chromium draws in software in CI, so a print render alone can take many seconds.
  timeout: 300_000,
  expect: { timeout: 45_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: getLaunchOptions(),
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testMatch: '**/*.spec.ts' },
    { name: 'screens-en', testMatch: '**/*.screens.ts', timeout: 900_000 },
    {
      name: 'screens-ja',
      testMatch: '**/*.screens.ts',
      timeout: 900_000,
      use: { locale: 'ja-JP' },
    },
  ],
});

import {defineConfig} from '@playwright/test';
import {launchOptions} from './support/chromium';

export default defineConfig({
  // The tests share one set of emulators and its clock.
  workers: 1,
  forbidOnly: true,
  timeout: 240_000,
  expect: {timeout: 20_000},
  outputDir: '../.local/test-results',
  reporter: [['list'], ['json']],
  use: {launchOptions: launchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure'},
  projects: [
    {name: 'e2e', testDir: 'e2e'},
    {name: 'screens', testDir: 'screens'},
  ],
});

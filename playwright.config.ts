import {defineConfig} from '@playwright/test';
import {runFolder} from './dev/backend/environment';
import {launchOptions, phoneOptions} from './test/support/browser';

export default defineConfig({
  testDir: 'test/acceptance',
  outputDir: `${runFolder}/acceptance`,
  // The tests share one backend and its switches.
  workers: 1,
  timeout: 120_000,
  expect: {timeout: 25_000},
  reporter: 'list',
  use: {
    ...phoneOptions,
    launchOptions: launchOptions(),
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
  },
});

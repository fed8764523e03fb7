import { resolve } from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './chromium';

export const SHARED_CONFIG: PlaywrightTestConfig = {
  globalSetup: resolve(__dirname, 'globalSetup.ts'),
  outputDir: resolve(__dirname, '../../test-results'),
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
};

import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { createLaunchOptions } from './e2e/support/chromium';
import { PHONE_VIEWPORT } from './e2e/support/viewports';

/** A page lives for seconds, too briefly to repay the CPU time of V8's optimising compilers. */
const BASELINE_COMPILER_ONLY = '--js-flags=--max-opt=1';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '../test-results',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: Boolean(process.env.CI),
  timeout: 240_000,
  expect: { timeout: 40_000 },
  reporter: 'list',
  use: {
    launchOptions: createLaunchOptions([BASELINE_COMPILER_ONLY]),
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'America/Sao_Paulo',
    contextOptions: { reducedMotion: 'reduce' },
    // `page.route` does not see the requests that a service worker answers.
    serviceWorkers: 'block',
    actionTimeout: 40_000,
    screenshot: 'only-on-failure',
  },
});

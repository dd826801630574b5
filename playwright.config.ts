import { defineConfig } from '@playwright/test';
import { findChromium } from './test/e2e/support/chromium';
import { STACK_INFO_PATH, urls } from './test/e2e/support/testStack';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  // The clock, the jobs and the outbox are global to the stack, so tests must not overlap.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  projects: [
    { name: 'flows', testIgnore: 'screens/**' },
    // Last, because the demo family that it seeds would slow every later run of the jobs.
    { name: 'screens', testMatch: 'screens/*.spec.ts', timeout: 600_000 },
  ],
  use: {
    baseURL: urls.app,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
  webServer: {
    command: 'npm run test:e2e:stack',
    url: urls.app + STACK_INFO_PATH,
    reuseExistingServer: true,
    timeout: 240_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 60_000 },
  },
});

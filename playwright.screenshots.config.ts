import { defineConfig } from '@playwright/test';
import testConfig from './playwright.config';

export default defineConfig({
  ...testConfig,
  projects: [{ name: 'screenshots', testMatch: 'screens/screenshots.ts', timeout: 1_800_000 }],
});

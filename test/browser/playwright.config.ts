import { defineConfig } from '@playwright/test';

import { launchOptions } from './chromium';

const PORT = 8099;

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  workers: '100%',
  // A toast lasts 5 s, which a busy machine can overrun.
  retries: process.env.CI ? 1 : 0,
  // The first page load waits for Metro to build the bundle.
  timeout: 180_000,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 15_000,
    launchOptions,
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    cwd: '../..',
    port: PORT,
    timeout: 120_000,
  },
});

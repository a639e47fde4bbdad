import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './scripts/web-build';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/serve.ts',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 120_000,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${process.env.E2E_PORT ?? 4173}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: chromiumOptions(),
  },
});

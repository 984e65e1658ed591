import { defineConfig } from '@playwright/test';

import { browserOptions } from './scripts/browser';

const PORT = process.env.PORT ?? '8391';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: browserOptions(),
  },
  webServer: { command: 'npm run serve', port: Number(PORT), env: { PORT } },
});

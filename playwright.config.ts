import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './test/support/chromium';

// Tests and the browser must agree on which day it is.
process.env.TZ = PHONE_CONTEXT_OPTIONS.timezoneId;

const port = Number(process.env.E2E_PORT ?? 8093);

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: `http://localhost:${port}`,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npm run -s build --workspace dev && npm run -s serve --workspace dev -- --port ${port}`,
    cwd: __dirname,
    port,
    timeout: 600_000,
  },
});

import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './dev/chromium';

const { env } = process;
const previewPort = env.PREVIEW_PORT ?? '8092';
const baseURL = `http://localhost:${previewPort}`;
// Software WebGL takes time in proportion to the pixel count.
const deviceScaleFactor = Number(env.SCREENSHOT_SCALE ?? 1);

export default defineConfig({
  // The tests share one server and move its clock.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(env.CI),
  // Software WebGL on a small machine can miss a timeout; the report still lists such a test as flaky.
  retries: env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    launchOptions: chromiumLaunchOptions,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots-metric', testDir: 'tests/screenshots', use: { deviceScaleFactor } },
    { name: 'screenshots-imperial', testDir: 'tests/screenshots', use: { deviceScaleFactor } },
  ],
  globalSetup: './tests/e2e/support/globalSetup.ts',
  webServer: {
    command: 'npm run dev -- --fresh --release',
    url: `${baseURL}/api/readyz`,
    timeout: 600_000,
    // Setting PREVIEW_PORT runs the tests against a development server that is already up.
    reuseExistingServer: env.PREVIEW_PORT !== undefined,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    env: {
      PREVIEW_PORT: previewPort,
      METRO_PORT: '8091',
      HTTP_LISTEN_ADDRESS: '127.0.0.1:8090',
      DATABASE_URL: env.E2E_DATABASE_URL ?? 'postgres://localhost:5432/offing_e2e',
      GRID_DIRECTORY: `${__dirname}/.data/e2e-grids`,
      NOAA_FIXTURES_DIRECTORY: '',
      // Reaches tomorrow morning in California at any time of day.
      FORECAST_HORIZON_HOURS: env.FORECAST_HORIZON_HOURS ?? '36',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  },
});

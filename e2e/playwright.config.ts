import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';
import which from 'which';

import { APP_PORT, SERVER_PORT, SERVER_URL } from './support/environment';

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost/foyer_dev');
databaseUrl.pathname += '_e2e';

// The headless shell opens no browser window for each test, which takes far less CPU.
const chromiumPath =
  process.env.CHROMIUM_PATH ??
  which.sync('chromium-headless-shell', { nothrow: true }) ??
  which.sync('chromium');

export default defineConfig({
  outputDir: 'output/results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  // Tests also wait for timers, so it takes an extra worker to keep the cores busy.
  workers: Math.min(4, availableParallelism() + 1),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'acceptance', testDir: 'acceptance' },
    // Each tap waits for animations to end. The other two projects run with them.
    { name: 'flows', testDir: 'flows', use: { reducedMotion: 'reduce' } },
    { name: 'screenshots', testDir: 'screenshots' },
  ],
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    // Far from the branches' zone, so that any use of the phone's own zone fails a test.
    timezoneId: 'America/Los_Angeles',
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      args: [
        // Phones do not hint fonts.
        '--font-render-hinting=none',
        // Without a GPU, Chromium emulates one, which is slower than its software compositor.
        '--disable-gpu',
        // The pages of a context share one renderer, which support/sharedContext.ts keeps alive.
        '--process-per-site',
        // Streaming would parse the compiled bundle again, and no page lives long enough to repay
        // the optimizing compilers.
        '--js-flags=--no-script-streaming --max-opt=1',
      ],
    },
  },
  webServer: [
    {
      command: `.venv/bin/python -m dev.database --reset && .venv/bin/python -m uvicorn dev.main:app --port ${SERVER_PORT} --timeout-keep-alive 120 --log-level warning`,
      cwd: '../backend',
      env: { DATABASE_URL: databaseUrl.href, PUBLIC_URL: SERVER_URL, DEV_SKIP_CLOCK_JOBS: '1' },
      url: `${SERVER_URL}/health`,
      timeout: 180_000,
    },
    {
      command: `npx sirv frontend/dev/dist --single --maxage 3600 --quiet --port ${APP_PORT}`,
      cwd: '..',
      env: { PORT: String(APP_PORT) },
      port: APP_PORT,
    },
  ],
});

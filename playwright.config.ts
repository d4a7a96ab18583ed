import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import { getDevelopmentPorts } from './dev/scripts/developmentPorts';
import { findChromium } from './e2e/findChromium';

/** One Metro process serves the bundle to all workers. */
const MAX_WORKER_COUNT = 4;

const { previewPort } = getDevelopmentPorts(process.env);
const baseURL = `http://127.0.0.1:${previewPort}`;

// Workers inherit the variable, and a concurrent run gets its own directory.
process.env.PLAYWRIGHT_RUN_ID ??= String(process.pid);

export default defineConfig({
  outputDir: `test-results/${process.env.PLAYWRIGHT_RUN_ID}`,
  globalSetup: './e2e/buildBundle.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Without a GPU, Chromium's emulation of one is slower than its software renderer.
      args: ['--disable-background-networking', '--disable-gpu'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/flows', fullyParallel: true },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2 },
      workers: 1,
    },
  ],
  webServer: {
    command: 'npm run dev',
    url: `${baseURL}/status`,
    reuseExistingServer: true,
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
});

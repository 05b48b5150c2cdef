import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { MOST_BROWSER_WORKERS } from './dev/stack/ports';
import { findChromium } from './dev/stack/prerequisites';

export default defineConfig({
  testDir: 'playwright',
  // Each worker starts a stack of its own, where its tests take turns with the database and the clock.
  workers: Math.min(availableParallelism(), MOST_BROWSER_WORKERS),
  // A failure costs a new worker, and so a new stack.
  maxFailures: 10,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-gpu',
        // No request leaves this machine.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        '--no-proxy-server',
      ],
    },
  },
  projects: [
    { name: 'journeys', testMatch: '*.spec.ts', testIgnore: 'accessibility.spec.ts' },
    { name: 'accessibility', testMatch: 'accessibility.spec.ts', fullyParallel: true },
    { name: 'screenshots', testMatch: 'screenshots.ts', fullyParallel: true },
    { name: 'screen-times', testMatch: 'screenTimes.ts' },
  ],
});

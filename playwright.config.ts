import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/stack/prerequisites';

const ACCEPTANCE = /acceptance \d+:/;
const specs = { testMatch: '*.spec.ts', testIgnore: 'accessibility.spec.ts' };

export default defineConfig({
  testDir: 'playwright',
  globalSetup: './playwright/support/globalSetup.ts',
  // The tests take turns with one database and one clock.
  workers: 1,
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
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'acceptance', ...specs, grep: ACCEPTANCE },
    { name: 'journeys', ...specs, grepInvert: ACCEPTANCE },
    { name: 'accessibility', testMatch: 'accessibility.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
    { name: 'screen-times', testMatch: 'screenTimes.ts' },
  ],
});

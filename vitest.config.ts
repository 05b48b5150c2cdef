import { defineConfig } from 'vitest/config';

const COMMANDS = 'test/commands/**/*.test.ts';

const onEmulator = {
  env: { METADATA_SERVER_DETECTION: 'none' },
  // `npm test` shares the cores between these and other checks.
  testTimeout: 900_000,
  hookTimeout: 180_000,
};

export default defineConfig({
  test: {
    projects: [
      {
        resolve: { alias: { '@': `${import.meta.dirname}/apps/mobile/src` } },
        test: {
          name: 'unit',
          include: ['{apps,packages}/*/src/**/*.test.ts', '{dev,scripts}/**/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      // Projects start in the order of their names, so the long simulation is not left for last.
      { test: { ...onEmulator, name: 'emulator', include: ['test/**/*.test.ts'], exclude: [COMMANDS] } },
      // These files share their modules, which spares loading the server for each: they must mock none.
      { test: { ...onEmulator, name: 'emulator-commands', include: [COMMANDS], isolate: false } },
    ],
  },
});

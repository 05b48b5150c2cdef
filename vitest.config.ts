import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        resolve: { alias: { '@': `${import.meta.dirname}/apps/mobile/src` } },
        test: { name: 'unit', include: ['{apps,packages}/*/src/**/*.test.ts', '{dev,scripts}/**/*.test.ts'] },
      },
      {
        test: {
          name: 'emulator',
          include: ['test/**/*.test.ts'],
          env: { METADATA_SERVER_DETECTION: 'none' },
          testTimeout: 180_000,
          hookTimeout: 180_000,
        },
      },
    ],
  },
});

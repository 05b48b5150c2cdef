/** Packages that ship fonts, ES modules or untranspiled React Native code. */
const TRANSFORMED = [
  '@?(jest-)?react-native',
  '@?expo',
  '@?firebase',
  '@mdi/font',
  '@react-navigation',
  'gifted-charts-core',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/native'],
  testMatch: ['**/*.test.tsx'],
  fakeTimers: { enableGlobally: true },
  setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

export default {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/test/native/globalSetup.js',
  testTimeout: 180_000,
  maxWorkers: 2,
};

import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'test/**', 'playwright/**'];
const tooling = ['**/dev/**', '**/test/**', '**/bench/**', '**/playwright/**', '@lepta/dev-*'];
const apps = ['@lepta/mobile', '@lepta/backoffice', '@lepta/functions', '**/apps/**'];

/** Imports run one way: dev, test, bench → apps → client, ui → domain. */
const layer = (folder, group) => ({
  files: [`${folder}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group, message: 'Imports run one way: see docs/architecture.md.' }] },
    ],
  },
});

/** The server's folders, lowest first. */
const SERVER = [
  'core',
  'auth',
  'directory',
  'cashFlow',
  'transfers',
  'portfolio',
  'tax',
  'papers',
  'collections',
  'businesses',
  'migrations',
  'investing',
  'autoInvest',
  'market',
  'autoBuy',
  'baskets',
  'servicing',
  'loans',
  'wallet',
  'standingWithdrawal',
  'cashOut',
  'account',
  'identity',
  'staff',
  'bank',
  'underwriting',
  'stats',
  'reports',
  'audit',
];
const BANK = ['payouts', 'payments', 'statements', 'tax'];

/** Within `parent`, each folder imports only those listed before it, and the shared files. */
const oneWay = (parent, folders, shared = []) =>
  folders.map((folder, index) => ({
    target: `${parent}/${folder}`,
    from: parent,
    except: [...shared, ...folders.slice(0, index + 1)],
    message: 'Subjects depend one way: see docs/architecture.md.',
  }));

/** The phone app's features, lowest first. A feature imports only from the rows before its own. */
const phoneFeatures = [
  ['stats'],
  ['auth', 'identity', 'lock', 'myLoan', 'notifications', 'offline', 'portfolio', 'statements'],
  ['business', 'history', 'money', 'returns', 'update'],
  ['documents', 'loans', 'wallet', 'yearlyLimit'],
  ['application', 'autoInvest', 'loanDetail', 'market', 'positionDetail', 'profile', 'schedule'],
  ['basket', 'rescheduling', 'standingWithdrawal', 'tax'],
  ['cashOut'],
  ['home'],
];

const phoneLayer = (folder, group) => layer(`apps/mobile/${folder}`, [...tooling, ...apps, '..', ...group]);
const phoneScreens = ['@/createApp', '@/screens/*', '@/navigation/*', '!@/navigation/routes'];

/** navigation → screens → features → the shared folders. Another folder is reached by `@/`, never by `../`. */
const phoneLayers = [
  phoneLayer('src', [...phoneScreens, '@/features/*']),
  phoneLayer('src/screens', phoneScreens),
  { ...phoneLayer('src', []), files: ['apps/mobile/src/createApp.tsx', 'apps/mobile/src/navigation/**'] },
  ...phoneFeatures.flatMap((row, level) => {
    const lower = phoneFeatures.slice(0, level).flat();
    const forbidden = [...phoneScreens, '@/features/*', ...lower.map((name) => `!@/features/${name}`)];
    return row.map((name) => phoneLayer(`src/features/${name}`, forbidden));
  }),
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.dev', '.cache', 'test-results', 'playwright-report']),
  expo,
  {
    // TypeScript checks these, and far faster.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parser: typescript.parser },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.recommended.map(({ rules }) => rules)),
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['apps/functions/src/**/*.ts'],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...oneWay('apps/functions/src', SERVER),
            ...oneWay('apps/functions/src/bank', BANK, [
              'exchangeFile.ts',
              'statement.ts',
              'records.ts',
              'allowance.ts',
            ]),
          ],
        },
      ],
    },
  },
  layer('apps', [...tooling, ...apps]),
  phoneLayers,
  layer('packages/client', [...tooling, ...apps, '@lepta/ui']),
  layer('packages/ui', [...tooling, ...apps, '@lepta/client', 'firebase*']),
  layer('packages/domain', [...tooling, ...apps, '@lepta/*', 'react*', 'firebase*', 'node:*']),
  {
    files: ['packages/domain/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
        { object: 'Math', property: 'random', message: 'Rules are pure.' },
      ],
    },
  },
);

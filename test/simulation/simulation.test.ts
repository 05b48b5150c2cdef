import { expect } from 'vitest';
import { test } from '../support/platform';
import { Coverage } from './coverage';
import { simulate } from './simulate';

test('trading under faults, over a new year and a leap day, breaks no rule', async ({ metered }) => {
  const coverage = new Coverage();
  const reaching = [
    '2027-12-31',
    '2028-01-01',
    '2028-02-29',
    'invest',
    'withdraw',
    'buyOffer',
    'answer lost',
  ];
  await simulate(metered.connection, { seed: 1, steps: 1000, reaching }, coverage);

  expect(reaching.filter((name) => !coverage.has(name))).toEqual([]);
});

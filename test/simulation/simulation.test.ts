import { expect } from 'vitest';
import { test } from '../support/platform';
import { Coverage } from './coverage';
import { simulate } from './simulate';

test('half a year of trading under faults breaks no rule', async ({ metered }) => {
  const coverage = new Coverage();
  await simulate(metered.connection, 1, 1000, coverage);

  expect([...coverage.commands.keys()]).toEqual(
    expect.arrayContaining(['invest', 'withdraw', 'confirmStatement']),
  );
  expect([...coverage.dates.keys()]).toEqual(['2027-12-31', '2028-01-01', '2028-02-29']);
  expect(coverage.faults.get('answer lost')).toBeGreaterThan(0);
});

import { isIssued, sum } from '@lepta/domain';
import { expect } from 'vitest';
import { test } from '../support/platform';
import { turnoverByRows } from '../support/reports';
import { openFrozen, readFrozen } from './frozen';
import { migrateInSmallPages } from './migrating';

test('format 1 has its money in full, and its loans and clients from the upgrade', async ({ metered }) => {
  const frozen = readFrozen(1);
  const platform = await openFrozen(frozen, metered.connection);
  const reportOn = (period) => platform.call(frozen.people.treasurer, 'periodReport', period);
  await migrateInSmallPages(platform);
  await platform.sweep();
  const { store } = platform;
  const loans = (await store.list(store.collection('loans'))).filter(isIssued);
  await platform.passDays(1);

  const [february, march] = [
    { from: '2027-02-01', to: '2027-02-28' },
    { from: '2027-03-01', to: '2027-03-16' },
  ];
  const unknown = { opening: null, closing: null };
  expect(await reportOn(february)).toMatchObject({
    accounts: await turnoverByRows(platform, february),
    loans: unknown,
    clients: unknown,
  });
  const issued = { count: loans.length, principal: sum(loans.map(({ amount }) => amount)) };
  expect(await reportOn(march)).toMatchObject({
    accounts: await turnoverByRows(platform, march),
    loans: { opening: null, closing: { issued } },
    clients: { opening: null, closing: { countedLateOn: null } },
  });
  expect(await platform.backend.audit()).toEqual([]);
});

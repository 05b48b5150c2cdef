import { incomeTax, sum } from '@lepta/domain';
import { expect } from 'vitest';
import { test } from '../support/platform';
import { passTo } from '../support/servicing';
import { openFrozen, readFrozen } from './frozen';
import { migrateInSmallPages } from './migrating';

test('format 1: people are taxed from the upgrade, a half-paid installment included', async ({ metered }) => {
  const frozen = readFrozen(1);
  const platform = await openFrozen(frozen, metered.connection);
  await migrateInSmallPages(platform);
  await platform.sweep();
  await passTo(platform, '2027-03-23');

  const { store } = platform;
  const rows = await store.list(store.collection('transactions').where('type', '==', 'interest'));
  const taxable = rows.filter(
    ({ id, userId }) => !(`transactions/${id}` in frozen.documents) && userId !== frozen.people.company.id,
  );
  expect(rows.filter(({ tax }) => tax !== undefined)).toEqual(taxable);
  expect(taxable.map(({ loanId }) => loanId)).toContain(frozen.loans.halfPaid);

  const base = sum(taxable.filter(({ day }) => day < '2027-03-23').map(({ amount }) => amount));
  expect(await store.list(store.collection('taxPeriods'))).toMatchObject([{ id: '2027-03-01', base }]);
  for (const record of await store.list(store.collection('taxRecords')))
    expect(record.tax + record.shortfall).toBe(incomeTax(record.base, { resident: true }));
  expect((await store.need('wallets', frozen.people.company.id)).heldByCompany).toBe(true);
  expect(await platform.backend.audit()).toEqual([]);
});

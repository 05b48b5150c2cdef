import { incomeTax, sum } from '@lepta/domain';
import { expect } from 'vitest';
import { addStaff } from '../../dev/driver/people';
import { payOff } from '../../dev/driver/servicing';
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

test('format 1: a recovery to a replaced account is in its owner’s tax', async ({ metered }) => {
  const platform = await openFrozen(readFrozen(1), metered.connection);
  await migrateInSmallPages(platform);
  await platform.sweep();
  const { store } = platform;
  const former = (await store.list(store.collection('wallets'))).find(({ replaced }) => replaced);
  const [{ loanId }] = await store.list(store.collection('positions').where('investorId', '==', former.id));
  await payOff(platform, await addStaff(platform), loanId);
  await passTo(platform, '2027-03-23');

  const { inn } = await store.need('profiles', former.id);
  const rows = await store.list(store.collection('transactions').where('userId', '==', former.id));
  const base = sum(rows.map(({ amount, tax }) => (tax === undefined ? 0 : amount)));
  expect(base).toBeGreaterThan(0);
  expect(await store.list(store.collection('taxRecords').where('inn', '==', inn))).toMatchObject([
    { base, tax: incomeTax(base, { resident: true }) },
  ]);
  expect((await store.need('wallets', former.id)).tax).toBe(0);
  expect(await platform.backend.audit()).toEqual([]);
});

import { rubles, transferKey } from '@lepta/domain';
import { expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { paidIn, paidOut, statementFile, uploadStatement } from '../../dev/driver/statements';
import { byHand, stranger, test } from '../support/bank';

/** How many records each of these searches finds. */
async function counts({ store }, name, searches) {
  const records = await store.list(store.collection(name));
  return searches.map(
    (typed) => records.filter(({ searchKeys }) => searchKeys.includes(transferKey(typed))).length,
  );
}

test('a payment is found by what staff typed, and then by what the bank adds', async ({ platform, desk }) => {
  const { investor } = desk;
  const line = { ...paidIn(investor, rubles(1500.5), investor.reference), number: '417' };
  await byHand(platform, desk, line);
  const typed = [investor.name, '1 500,50', '№ 417', line.payer.account, investor.inn, investor.reference];
  expect(await counts(platform, 'bankPayments', typed)).toEqual([1, 1, 1, 1, 0, 0]);

  await desk.import([line, { ...paidIn(stranger, 7, ''), number: '1' }], 0);
  expect(await counts(platform, 'bankPayments', typed)).toEqual([1, 1, 1, 1, 1, 1]);
});

test('a payout is found by its payee, sum, reference and order', async ({ platform, desk }) => {
  const { id, reference, payee } = await desk.withdrawal(rubles(700));
  const typed = [payee.name, payee.inn, '700', reference, '№ 1'];
  expect(await counts(platform, 'payouts', typed)).toEqual([1, 1, 1, 1, 0]);
  await callSeconded(platform, desk.staff, 'createBatch', { payoutIds: [id] });
  expect(await counts(platform, 'payouts', typed)).toEqual([1, 1, 1, 1, 1]);
});

test('a batch counts each payout off once, however it ends', async ({ platform, desk }) => {
  const { store } = platform;
  const payouts = [await desk.withdrawal(100), await desk.withdrawal(200), await desk.withdrawal(400)];
  const [, marked, failed] = payouts;
  const payoutIds = payouts.map(({ id }) => id);
  const { batchId } = await callSeconded(platform, desk.staff, 'createBatch', { payoutIds });
  const unpaid = async () => (await store.need('payoutBatches', batchId)).unpaid;
  expect(await unpaid()).toBe(3);

  await Promise.all([
    platform.call(desk.staff, 'settlePayout', { payoutId: marked.id, date: platform.today }),
    platform.call(desk.colleague, 'failPayout', { payoutId: failed.id, cause: 'Отказ' }),
  ]);
  expect(await unpaid()).toBe(1);
  expect(await store.list(store.collection('auditTrail').where('command', '==', 'failPayout'))).toMatchObject(
    [{ amount: failed.amount, record: { id: failed.id } }],
  );

  for (let round = 0; round < 2; round++) await desk.import(payouts.map(paidOut), 700);
  expect(await unpaid()).toBe(0);
});

test('a statement’s rows show what the import did, not what the preview foresaw', async ({
  platform,
  desk,
}) => {
  const line = paidIn(desk.investor, 100, desk.investor.reference);
  const file = await statementFile(platform, [line, paidIn(stranger, 7, '')]);
  const { id: importId, sample } = await uploadStatement(platform, desk.staff, file);
  expect(sample).toMatchObject([{ outcome: 'deposit' }, { outcome: 'unmatched' }]);

  await byHand(platform, desk, line);
  await platform.call(desk.staff, 'confirmStatement', { importId });
  await platform.backend.finishJobs();
  expect((await platform.store.need('statementImports', importId)).sample).toMatchObject([
    { amount: 7, outcome: 'unmatched' },
    { amount: 100, outcome: 'known' },
  ]);
});

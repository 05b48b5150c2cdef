import { DAY, rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { deposit, repay, settlePayout } from '../../dev/driver/money';
import { paidIn } from '../../dev/driver/statements';
import { test } from '../support/bank';
import { outcomesOf, refusalOf } from '../support/platform';
import { arrangeFundedLoan, arrangeIssuedLoan } from '../support/servicing';

const batchOf = (platform, staff, payouts) =>
  platform.call(staff, 'createBatch', { payoutIds: payouts.map(({ id }) => id) });

test('a batch is exported once someone else approves it, without what has been paid', async ({
  platform,
  desk,
}) => {
  const { staff, colleague } = desk;
  const [paid, unpaid] = [await desk.withdrawal(100), await desk.withdrawal(102_410)];
  const batch = await batchOf(platform, staff, [paid, unpaid]);

  expect(await refusalOf(platform.call(staff, 'exportBatch', batch))).toEqual({
    reason: 'batch-not-approved',
  });
  expect(await refusalOf(platform.call(staff, 'approveBatch', batch))).toEqual({ reason: 'own-proposal' });
  await platform.call(colleague, 'approveBatch', batch);
  await settlePayout(platform, staff, paid.id);

  const { fileName, base64 } = await platform.call(staff, 'exportBatch', batch);
  const lines = new TextDecoder('windows-1251').decode(Buffer.from(base64, 'base64')).split('\r\n');
  expect(fileName).toBe('1c_to_kl.txt');
  expect(
    lines.filter((line) => /^(Номер|Сумма|ПлательщикСчет|ПолучательСчет|НазначениеПлатежа)=/.test(line)),
  ).toEqual([
    'Номер=2',
    'Сумма=1024.10',
    `ПлательщикСчет=${desk.operator.bank.account}`,
    `ПолучательСчет=${unpaid.payee.account}`,
    `НазначениеПлатежа=${unpaid.reference} Вывод средств инвестора. НДС не облагается`,
  ]);
  platform.now += DAY;
  expect((await platform.call(staff, 'exportBatch', batch)).base64).toBe(base64);
});

test('a payout is in one batch at a time, and a declined batch frees it', async ({ platform, desk }) => {
  const { staff, colleague } = desk;
  const payout = await desk.withdrawal();
  expect(await outcomesOf([staff, colleague].map((who) => batchOf(platform, who, [payout, payout])))).toEqual(
    { done: 1, 'payout-not-queued': 1 },
  );

  const { batchId } = await platform.store.need('payouts', payout.id);
  await platform.call(staff, 'declineBatch', { batchId });
  const next = await batchOf(platform, staff, [payout, payout]);
  expect(await platform.store.need('payoutBatches', next.batchId)).toMatchObject({
    number: 2,
    count: 1,
    total: payout.amount,
  });
});

test('a frozen client’s withdrawal does not reach the bank', async ({ platform, desk }) => {
  const batch = await batchOf(platform, desk.staff, [await desk.withdrawal()]);
  await platform.call(desk.colleague, 'approveBatch', batch);
  await platform.call(desk.staff, 'freezeClient', { userId: desk.investor.id, cause: 'Украден телефон' });

  expect(await refusalOf(platform.call(desk.staff, 'exportBatch', batch))).toEqual({
    reason: 'payee-frozen',
    payee: desk.investor.name,
  });
});

test('reconciliation accounts for every kopeck in the bank', async ({ platform, desk }) => {
  const reconcile = async () =>
    platform.store.need(
      'reconciliations',
      (await platform.call(desk.staff, 'reconcile', {})).reconciliationId,
    );
  expect(await refusalOf(reconcile())).toEqual({ reason: 'no-statement' });

  await arrangeFundedLoan(platform, desk.staff, [rubles(300)]);
  const loan = await arrangeIssuedLoan(platform, desk.staff, [rubles(200)]);
  await repay(platform, desk.staff, loan.id, 40);
  await desk.withdrawal(500);
  await desk.import([
    paidIn(desk.investor, rubles(900), desk.investor.reference),
    paidIn(desk.investor, 6, ''),
  ]);
  platform.now += DAY;
  await deposit(platform, desk.staff, desk.investor, 7);

  expect(await reconcile()).toMatchObject({
    date: '2027-03-01',
    bankBalance: 70_546,
    movedSince: 7,
    claims: {
      wallets: 90_007,
      reservations: 30_000,
      loanAccounts: 40,
      payouts: 500,
      unmatched: 6,
      operator: -50_000,
    },
    difference: 0,
  });
});

test('the daily reconciliation shows an entry that the bank never saw, until it is reversed', async ({
  platform,
  desk,
}) => {
  const paymentId = await deposit(platform, desk.staff, desk.investor, 900);
  await desk.import([], 0);
  await platform.sweep('reconcileDaily');
  expect(await platform.store.need('reconciliations', platform.today)).toMatchObject({ difference: -900 });

  await platform.call(desk.staff, 'reversePayment', { paymentId, cause: 'Не поступало' });
  const against = (bank) => platform.call(desk.staff, 'reconcile', { bank });
  expect(await against(null)).toMatchObject({ difference: 0 });
  expect(await against({ date: platform.today, bankBalance: 5 })).toMatchObject({ difference: 5 });
});

import { addDays, rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { bankDetails } from '../../dev/driver/fictional';
import type { Platform } from '../../dev/driver/platform';
import { paidIn } from '../../dev/driver/statements';
import { saveAccount } from '../../dev/driver/money';
import { stranger, test } from '../support/bank';
import { arrangeIssuedLoan } from '../support/servicing';

const cause = 'Банк не исполнил';
const WAITS = { status: 'awaits-approval' };

/** A true deposit, asked for back, in a batch that has gone to the bank. */
async function exportedWithdrawal(platform: Platform, desk, amount: number) {
  const { staff, investor } = desk;
  await desk.import([paidIn(investor, amount, investor.reference)]);
  await saveAccount(platform, investor);
  const { payoutId } = await platform.confirm(investor, 'withdraw', { amount });
  const batch = await callSeconded(platform, staff, 'createBatch', { payoutIds: [payoutId] });
  await platform.call(staff, 'exportBatch', batch);
  return payoutId;
}

const makeUp = (platform: Platform, { staff, investor }, amount: number) =>
  platform.call(staff, 'recordPayment', {
    to: 'investor',
    targetId: investor.id,
    amount,
    date: addDays(platform.today, -30),
    number: '1',
    payerAccount: bankDetails().account,
  });

test('one member cannot give back a large exported order, by failing it or by reversing its settlement', async ({
  platform,
  desk,
}) => {
  const { staff, colleague } = desk;
  const payoutId = await exportedWithdrawal(platform, desk, rubles(5_000_000));
  const failure = await platform.call(staff, 'failPayout', { payoutId, cause });
  await platform.call(staff, 'settlePayout', { payoutId, date: platform.today });
  const reversal = await platform.call(staff, 'reversePayment', { paymentId: payoutId, cause });
  expect([failure, reversal, await desk.available()]).toMatchObject([WAITS, WAITS, 0]);

  expect(await platform.call(colleague, 'approveProposal', failure)).toMatchObject({ status: 'lapsed' });
  await platform.call(colleague, 'approveProposal', reversal);
  expect(await desk.available()).toBe(rubles(5_000_000));
});

test('failing an exported order counts toward the day’s limit', async ({ platform, desk }) => {
  const payoutId = await exportedWithdrawal(platform, desk, rubles(600_000));
  expect(await platform.call(desk.staff, 'failPayout', { payoutId, cause })).toBeNull();
  expect(await makeUp(platform, desk, rubles(600_000))).toMatchObject(WAITS);
});

test('a false settlement does not hide a deposit made up under a date before any statement', async ({
  platform,
  desk,
}) => {
  const amount = rubles(70_000);
  const payoutId = await exportedWithdrawal(platform, desk, amount);
  await platform.call(desk.staff, 'settlePayout', { payoutId, date: platform.today });
  await makeUp(platform, desk, amount);

  expect(await platform.call(desk.staff, 'reconcile', {})).toMatchObject({
    difference: 0,
    unconfirmed: amount,
  });
});

test('one member cannot repay a loan with a stranger’s transfer', async ({ platform, desk }) => {
  const { staff } = desk;
  const loan = {
    to: 'loan',
    targetId: (await arrangeIssuedLoan(platform, staff, [rubles(500_000)])).id,
  } as const;
  const [typed, waiting] = [rubles(900), rubles(800)].map((amount) => paidIn(stranger, amount, 'Перевод'));
  const { amount, number, payer } = typed;
  const entry = { amount, number, payerAccount: payer.account, date: platform.today };
  await platform.call(staff, 'recordPayment', { ...entry, ...loan });
  await desk.import([typed, waiting]);

  const [first, second] = (await desk.unmatched()).sort((a, b) => b.amount - a.amount);
  expect(first).toMatchObject({ amount, cause: 'entered-for-another' });
  expect(await platform.call(staff, 'assignPayment', { paymentId: second.id, ...loan })).toMatchObject(WAITS);
});

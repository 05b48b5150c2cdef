import { randomUUID } from 'node:crypto';
import { rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { bankDetails } from '../../dev/driver/fictional';
import { deposit, enterPayment, settlePayout } from '../../dev/driver/money';
import { paidOut } from '../../dev/driver/statements';
import { test as base } from '../support/bank';
import { outcomesOf, refusalOf, times } from '../support/platform';
import { bankCharge } from '../support/reports';

const FUNDS = rubles(1_000);

/** The operator's funds lie beside far more of a client's money. */
const test = base.extend({
  fees: async ({ platform, desk: { staff, investor } }, provide) => {
    const account = bankDetails('company', 77);
    await deposit(platform, staff, investor, rubles(50_000));
    await enterPayment(platform, staff, { to: 'operator', amount: FUNDS });
    await callSeconded(platform, staff, 'proposeFeeAccount', account);
    await provide({
      account,
      order: async (amount, requestId = randomUUID()) =>
        (await platform.call(staff, 'payOutFees', { amount, requestId })).payoutId,
      batch: (payoutId) => callSeconded(platform, staff, 'createBatch', { payoutIds: [payoutId] }),
      report: () => platform.call(staff, 'periodReport', { from: platform.today, to: platform.today }),
    });
  },
});

test('the account needs two people, and is not the one for clients’ money', async ({ platform, desk }) => {
  const { staff, operator } = desk;
  const pooled = platform.call(staff, 'proposeFeeAccount', operator.bank);
  expect(await refusalOf(pooled)).toEqual({ reason: 'fee-account-is-pooled' });

  const proposal = await platform.call(staff, 'proposeFeeAccount', bankDetails('company', 77));
  expect(await refusalOf(platform.call(staff, 'approveProposal', proposal))).toEqual({
    reason: 'own-proposal',
  });
  expect(await refusalOf(platform.call(staff, 'payOutFees', { amount: 1 }))).toEqual({
    reason: 'no-fee-account',
  });
});

test('fees go out once, through a batch and a statement', async ({ platform, desk, fees }) => {
  const requestId = randomUUID();
  const payoutId = await fees.order(rubles(400), requestId);
  expect(await fees.order(rubles(400), requestId)).toBe(payoutId);
  await platform.call(desk.staff, 'exportBatch', await fees.batch(payoutId));
  await desk.import([paidOut(await platform.store.need('payouts', payoutId))]);

  expect(await platform.store.need('payouts', payoutId)).toMatchObject({
    status: 'settled',
    payee: { account: fees.account.account, inn: desk.operator.inn },
  });
  const published = await platform.store.need('settings', 'operator');
  expect(JSON.stringify(published)).not.toContain(fees.account.account);
  expect(await fees.report()).toMatchObject({
    operator: { paidOut: -rubles(400), bankCharges: 0 },
    accounts: { operator: { closing: rubles(600) }, payouts: { closing: 0 } },
  });
});

test('fees that the bank sends back come off what was paid out', async ({ platform, desk, fees }) => {
  const payout = await platform.store.need('payouts', await fees.order(rubles(400)));
  const back = { payer: payout.payee, amount: payout.amount, number: '7', purpose: payout.reference };
  await desk.import([paidOut(payout), back]);
  const [{ id: paymentId }] = await desk.unmatched();
  const before = (await fees.report()).operator;

  await callSeconded(platform, desk.staff, 'assignPayment', {
    paymentId,
    to: 'operator',
    targetId: 'operator',
  });
  expect((await fees.report()).operator).toEqual({ ...before, paidIn: FUNDS, paidOut: 0 });
  await callSeconded(platform, desk.staff, 'reversePayment', { paymentId, cause: 'Ошибка' });
  expect((await fees.report()).operator).toEqual({ ...before, paidOut: -rubles(400) });
});

test('requests made at once share the funds', async ({ desk, fees }) => {
  expect(await refusalOf(fees.order(FUNDS + 1))).toEqual({ reason: 'above-operator-funds', funds: FUNDS });
  expect(await outcomesOf(times(3, () => fees.order(rubles(600))))).toEqual({
    done: 1,
    'above-operator-funds': 2,
  });
  expect(await desk.house('operator')).toBe(rubles(400));
});

test('a bank charge after the request stops the payout at every step', async ({ platform, desk, fees }) => {
  const [batched, queued] = [await fees.order(rubles(700)), await fees.order(rubles(300))];
  const batch = await fees.batch(batched);
  await desk.import([bankCharge(rubles(90))]);

  const short = { reason: 'operator-funds-short', short: rubles(90) };
  expect(await platform.call(desk.staff, 'checkPayouts', {})).toEqual({ [queued]: short });
  expect(await refusalOf(fees.batch(queued))).toEqual(short);
  expect(await refusalOf(settlePayout(platform, desk.staff, batched))).toEqual(short);
  expect(await refusalOf(platform.call(desk.staff, 'exportBatch', batch))).toEqual(short);

  await callSeconded(platform, desk.staff, 'failPayout', { payoutId: queued, cause: 'Не хватает средств' });
  await platform.call(desk.staff, 'exportBatch', batch);
  expect((await fees.report()).operator).toMatchObject({ paidOut: -rubles(700), recovered: 0 });
});

test('a payout does not go to an account that has been replaced', async ({ platform, desk, fees }) => {
  const batch = await fees.batch(await fees.order(FUNDS));
  await callSeconded(platform, desk.staff, 'proposeFeeAccount', bankDetails('company', 78));
  expect(await refusalOf(platform.call(desk.staff, 'exportBatch', batch))).toEqual({
    reason: 'fee-account-changed',
  });
});

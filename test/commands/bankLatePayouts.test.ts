import { rubles } from '@lepta/domain';
import { describe, expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { repay, settlePayout } from '../../dev/driver/money';
import { paidIn, paidOut } from '../../dev/driver/statements';
import { test } from '../support/bank';
import { arrangeFundedLoan, arrangeIssuedLoan } from '../support/servicing';

/** Fails a payout, and returns the line with which the bank pays it all the same. */
async function failed(platform, { staff }, payoutId) {
  await platform.call(staff, 'failPayout', { payoutId, cause: 'Отказ' });
  return paidOut(await platform.store.need('payouts', payoutId));
}

describe('when the bank pays a payout that staff had failed', () => {
  test('a withdrawal leaves the wallet again, once', async ({ platform, desk }) => {
    const line = await failed(platform, desk, (await desk.withdrawal(1000)).id);
    await desk.import([paidIn(desk.investor, 5000, desk.investor.reference)]);

    expect((await desk.import([line])).outcomes).toEqual({ payout: { count: 1, amount: 1000 } });
    expect([await desk.available(), await desk.house('operator')]).toEqual([5000, 0]);
    await desk.import([line, line], 6000);
    expect([await desk.available(), await desk.house('operator')]).toEqual([5000, -1000]);
  });

  test('a second withdrawal of the same money is stopped', async ({ platform, desk }) => {
    const line = await failed(platform, desk, (await desk.withdrawal(1000)).id);
    const { payoutId } = await platform.confirm(desk.investor, 'withdraw', { amount: 1000 });

    expect((await desk.import([line])).outcomes).toEqual({ payout: { count: 1, amount: 1000 } });
    expect(await platform.store.need('payouts', payoutId)).toMatchObject({ status: 'failed' });
    expect([await desk.available(), await desk.house('operator')]).toEqual([0, 0]);
  });

  test('a second withdrawal that the same statement pays first is owed', async ({ platform, desk }) => {
    const { store } = platform;
    const line = await failed(platform, desk, (await desk.withdrawal(1000)).id);
    const { payoutId } = await platform.confirm(desk.investor, 'withdraw', { amount: 1000 });
    await desk.import([paidOut(await store.need('payouts', payoutId)), line]);

    expect(await store.need('payouts', payoutId)).toMatchObject({ status: 'settled' });
    expect(await store.need('wallets', desk.investor.id)).toMatchObject({ available: 0, debt: 1000 });
  });

  test('what has been spent since falls on the operator', async ({ platform, desk }) => {
    const payout = await desk.withdrawal(1000);
    await settlePayout(platform, desk.staff, payout.id);
    await callSeconded(platform, desk.staff, 'reversePayment', {
      paymentId: payout.id,
      cause: 'Не оплачено',
    });
    const spent = await platform.confirm(desk.investor, 'withdraw', { amount: 300 });
    await settlePayout(platform, desk.staff, spent.payoutId);

    expect((await desk.import([paidOut(payout)])).outcomes).toEqual({ charge: { count: 1, amount: 1000 } });
    expect([await desk.available(), await desk.house('operator')]).toEqual([0, -300]);
    await desk.import([paidOut(payout), paidOut(payout)], 1000);
    expect(await desk.house('operator')).toBe(-1300);
  });

  test('a loan is issued, and a second order for it is stopped', async ({ platform, desk }) => {
    const { id: loanId } = await arrangeFundedLoan(platform, desk.staff, [rubles(1000)]);
    const order = async () => (await platform.call(desk.staff, 'orderLoanPayout', { loanId })).payoutId;
    const payoutId = await order();
    const line = await failed(platform, desk, payoutId);
    const secondId = await order();
    await desk.import([line]);

    expect(await platform.store.need('loans', loanId)).toMatchObject({ status: 'active', payoutId });
    expect(await platform.store.need('payouts', secondId)).toMatchObject({ status: 'failed' });
  });

  test('an excess cannot be sent a second time', async ({ platform, desk }) => {
    const { store } = platform;
    const loan = await arrangeIssuedLoan(platform, desk.staff, [rubles(1000)]);
    await repay(platform, desk.staff, loan.id, rubles(1001));
    const [excess] = await store.list(store.collection('payouts').where('kind', '==', 'excess'));
    await desk.import([await failed(platform, desk, excess.id)]);

    expect(await store.need('loans', loan.id)).toMatchObject({ servicing: { waiting: 0 } });
  });

  test('a second order for an excess is stopped', async ({ platform, desk }) => {
    const { store } = platform;
    const { id: loanId } = await arrangeIssuedLoan(platform, desk.staff, [rubles(1000)]);
    await repay(platform, desk.staff, loanId, rubles(1001));
    const [excess] = await store.list(store.collection('payouts').where('kind', '==', 'excess'));
    const line = await failed(platform, desk, excess.id);
    const { payoutId } = await platform.call(desk.staff, 'returnExcess', { loanId });
    const funds = await desk.house('operator');
    await desk.import([line]);

    expect(await store.need('payouts', payoutId)).toMatchObject({ status: 'failed' });
    expect([await desk.house('payouts'), await desk.house('operator')]).toEqual([0, funds]);
  });

  test('returned money leaves the unmatched queue', async ({ platform, desk }) => {
    const transfer = paidIn(desk.investor, 500, 'Без кода');
    await desk.import([transfer]);
    const [{ id: paymentId }] = await desk.unmatched();
    const { payoutId } = await platform.call(desk.staff, 'returnPayment', { paymentId, ...transfer.payer });
    await desk.import([await failed(platform, desk, payoutId)]);

    expect([await desk.unmatched(), await desk.house('operator')]).toEqual([[], 0]);
  });

  test('a second order to return the payment is stopped', async ({ platform, desk }) => {
    const transfer = paidIn(desk.investor, 500, 'Без кода');
    await desk.import([transfer]);
    const [{ id: paymentId }] = await desk.unmatched();
    async function exportReturn() {
      const { payoutId } = await platform.call(desk.staff, 'returnPayment', { paymentId, ...transfer.payer });
      const batch = await callSeconded(platform, desk.staff, 'createBatch', { payoutIds: [payoutId] });
      await platform.call(desk.staff, 'exportBatch', batch);
      return payoutId;
    }
    const line = await failed(platform, desk, await exportReturn());
    const secondId = await exportReturn();

    expect((await desk.import([line])).outcomes).toEqual({ payout: { count: 1, amount: 500 } });
    const second = await platform.store.need('payouts', secondId);
    expect(second.status).toBe('failed');
    expect([await desk.unmatched(), await desk.house('payouts'), await desk.house('operator')]).toEqual([
      [],
      0,
      0,
    ]);
    await platform.sweep('deliverAlerts');
    expect(platform.inbox.at(-1).text).toContain(`Order 2 (${second.reference})`);
  });
});

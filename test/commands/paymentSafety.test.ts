import { DAY, rubles } from '@lepta/domain';
import { describe, expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { invest } from '../../dev/driver/investing';
import { publishLoan } from '../../dev/driver/loans';
import { deposit, repay, saveAccount } from '../../dev/driver/money';
import { addBorrower, addInvestor } from '../../dev/driver/people';
import { paidIn, paidOut } from '../../dev/driver/statements';
import { byHand, stranger } from '../support/bank';
import { FIRST, FIRST_NET, test } from '../support/liveLoan';
import { outcomesOf, refusalOf, times } from '../support/platform';
import { noticesTo, passTo } from '../support/servicing';

const cause = 'Ошибка ввода';
const SUM = rubles(50_000);
const waits = { status: 'awaits-approval' };
const nothingToSpend = { reason: 'insufficient-balance', available: 0 };

test('a treasurer cannot reverse a deposit, assign it to their own wallet and withdraw it', async ({
  platform,
  desk,
}) => {
  const { colleague: thief, staff, investor } = desk;
  const amount = rubles(5_000_000);
  const own = await addInvestor(platform, staff);
  await saveAccount(platform, own);
  const paymentId = (await desk.import([paidIn(investor, amount, investor.reference)])).sample[0].id;
  const reverse = () => platform.call(thief, 'reversePayment', { paymentId, cause });
  const assign = () => platform.call(thief, 'assignPayment', { paymentId, to: 'investor', targetId: own.id });
  const withdraw = () => platform.confirm(own, 'withdraw', { amount });
  const approve = (proposal) => platform.call(staff, 'approveProposal', proposal);

  const reversal = await reverse();
  expect(await refusalOf(assign())).toEqual({ reason: 'payment-already-resolved' });
  expect(await desk.available()).toBe(amount);

  await approve(reversal);
  const assignment = await assign();
  expect(await refusalOf(withdraw())).toEqual(nothingToSpend);

  // Even with a colleague who approves everything, going round again does not multiply the money.
  await approve(assignment);
  await withdraw();
  await approve(await reverse());
  await approve(await assign());
  await withdraw();
  expect([await desk.house('payouts'), await desk.house('operator')]).toEqual([amount, 0]);
});

describe('a hand entry made by mistake, which the client has asked to withdraw', () => {
  async function mistake({ store }, desk) {
    const payout = await desk.withdrawal(SUM);
    const entries = await store.list(store.collection('bankPayments').where('status', '==', 'credited'));
    const wallet = () => store.need('wallets', desk.investor.id);
    return {
      payout,
      wallet,
      reversal: { paymentId: entries.find(({ amount }) => amount === SUM).id, cause },
    };
  }

  test('stops the withdrawal, once, and costs nothing', async ({ platform, desk }) => {
    const { payout, reversal } = await mistake(platform, desk);
    expect(await platform.call(desk.staff, 'previewPayment', reversal)).toMatchObject({
      before: { wallet: 0, withdrawals: SUM },
      after: { wallet: 0, withdrawals: 0, grounds: [] },
    });
    const reverse = (requestId) => platform.call(desk.staff, 'reversePayment', { ...reversal, requestId });
    expect(await outcomesOf(times(2, () => reverse('same')))).toEqual({ done: 2 });
    expect(await refusalOf(reverse('another'))).toEqual({ reason: 'payment-not-reversible' });

    expect(await platform.store.need('payouts', payout.id)).toMatchObject({ status: 'failed' });
    expect([await desk.available(), await desk.house('operator'), await desk.house('bank')]).toEqual([
      0, 0, 0,
    ]);
  });

  test('is owed once the order is exported, until it fails, and again if it is paid after all', async ({
    platform,
    desk,
  }) => {
    const { staff, colleague } = desk;
    const { payout, wallet, reversal } = await mistake(platform, desk);
    const batch = await callSeconded(platform, staff, 'createBatch', { payoutIds: [payout.id] });
    await platform.call(staff, 'exportBatch', batch);

    const proposal = await platform.call(staff, 'reversePayment', reversal);
    const approvals = times(2, () => platform.call(colleague, 'approveProposal', proposal));
    expect(await outcomesOf(approvals)).toEqual({ done: 1, 'already-decided': 1 });
    expect([(await wallet()).debt, await desk.house('operator')]).toEqual([SUM, -SUM]);
    expect(await noticesTo(platform, desk.investor.id)).toContainEqual({ kind: 'debt-arose', amount: SUM });

    await platform.call(staff, 'failPayout', { payoutId: payout.id, cause });
    expect([await wallet(), await desk.house('operator')]).toMatchObject([{ available: 0, debt: 0 }, 0]);

    await desk.import([paidOut(payout)]);
    await deposit(platform, staff, desk.investor, SUM + 1);
    expect([await wallet(), await desk.house('operator')]).toMatchObject([{ available: 1, debt: 0 }, 0]);
  });

  test('takes later receipts, which cannot be spent meanwhile, and keeps the account open', async ({
    platform,
    desk,
    loan,
  }) => {
    const { staff, investor } = desk;
    const { payout, wallet, reversal } = await mistake(platform, desk);
    await desk.import([paidOut(payout)]);
    await callSeconded(platform, staff, 'reversePayment', reversal);
    await passTo(platform, '2027-04-01');
    const raising = await publishLoan(platform, staff, await addBorrower(platform, staff));
    await loan.pay(FIRST);

    expect(await wallet()).toMatchObject({ available: FIRST_NET.credited, debt: SUM });
    expect(await refusalOf(platform.confirm(investor, 'withdraw', { amount: rubles(100) }))).toEqual(
      nothingToSpend,
    );
    expect(await refusalOf(invest(platform, investor, raising.id, rubles(100)))).toEqual(nothingToSpend);
    expect(await platform.call(investor, 'reviewClosing', {})).toContainEqual({
      kind: 'debt',
      amount: SUM - FIRST_NET.settled,
    });

    await Promise.all(times(2, () => platform.backend.sweeps.collectDebts.run()));
    expect(await wallet()).toMatchObject({ available: 0, debt: SUM - FIRST_NET.settled });
    expect(await loan.operatorLoss()).toBe(SUM - FIRST_NET.settled);
  });
});

test('a reversal or a back-dated entry that leaves holders ahead needs two people', async ({
  platform,
  desk,
  loan,
}) => {
  await passTo(platform, '2027-04-01');
  const paymentId = await repay(platform, desk.staff, loan.id, FIRST);
  expect(await platform.call(desk.staff, 'reversePayment', { paymentId, cause })).toMatchObject(waits);

  const { number, payer } = paidIn(stranger, 1, '');
  const payoff = { to: 'loan', targetId: loan.id, amount: rubles(36_524), date: '2027-03-02' };
  const reply = await platform.call(desk.staff, 'recordPayment', {
    ...payoff,
    number,
    payerAccount: payer.account,
  });
  // Holders have had 31 days of interest, and the borrower owed one.
  expect((await platform.store.need('approvals', reply.approvalId)).after).toMatchObject({
    operatorLoss: rubles(30 * 24),
    grounds: ['operator-pays'],
  });
});

test('someone else’s transfer reaches a wallet neither by hand entry nor by one member', async ({
  platform,
  desk,
}) => {
  const { staff, investor } = desk;
  const payer = await addInvestor(platform, staff);
  const transfers = [paidIn(payer, 500, 'Перевод'), paidIn(stranger, 700, investor.reference)];
  for (const transfer of transfers) await byHand(platform, desk, transfer);
  await desk.import(transfers, 0);

  const raised = (await desk.unmatched()).sort((a, b) => a.amount - b.amount);
  expect(raised).toMatchObject([
    { cause: 'entered-for-another', target: { id: payer.id } },
    { cause: 'entered-for-another', target: null },
  ]);
  const assignment = { paymentId: raised[1].id, to: 'investor', targetId: investor.id };
  expect(await platform.call(staff, 'assignPayment', assignment)).toMatchObject(waits);
});

test('reconciliation names what was entered by hand after the statement', async ({ platform, desk }) => {
  await desk.import([paidIn(desk.investor, 500, desk.investor.reference)]);
  platform.now += DAY;
  await deposit(platform, desk.staff, desk.investor, SUM);
  expect(await platform.call(desk.staff, 'reconcile', {})).toMatchObject({ difference: 0, unconfirmed: SUM });
});

test('and an entry that a hand settlement offsets', async ({ platform, desk }) => {
  const { staff, investor } = desk;
  await desk.import([paidIn(investor, SUM, investor.reference)]);
  const { id: payoutId } = await desk.withdrawal(SUM);
  await callSeconded(platform, staff, 'settlePayout', { payoutId, date: platform.today });
  expect(await platform.call(staff, 'reconcile', {})).toMatchObject({ difference: 0, unconfirmed: SUM });
});

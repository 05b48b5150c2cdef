import { rubles } from '@lepta/domain';
import { describe, expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { applyForLoan, publishLoan } from '../../dev/driver/loans';
import { bankDetails } from '../../dev/driver/fictional';
import { deposit, leaveMoneyBehind, repay, saveAccount, settlePayout } from '../../dev/driver/money';
import { addApplicant, addBorrower, addInvestor, addStaff, setUpOperator } from '../../dev/driver/people';
import type { Actor } from '../../dev/driver/platform';
import { paidIn } from '../../dev/driver/statements';
import { test } from '../support/bank';
import { outcomesOf, refusalOf, times } from '../support/platform';
import { arrangeIssuedLoan, availableTo, noticesTo, passTo } from '../support/servicing';

describe('closing an account', () => {
  test('money blocks it in the wallet, in reserve and on its way to the bank', async ({ platform }) => {
    const staff = await addStaff(platform);
    await setUpOperator(platform, staff);
    const investor = await addInvestor(platform, staff);
    const { id: loanId } = await publishLoan(platform, staff, await addBorrower(platform, staff));
    const close = () => refusalOf(platform.call(investor, 'closeAccount', {}));

    await deposit(platform, staff, investor, rubles(1000));
    await platform.confirm(investor, 'invest', { loanId, amount: rubles(400) });
    expect(await close()).toEqual({
      reason: 'closing-blocked',
      blocks: [
        { kind: 'balance', amount: rubles(600) },
        { kind: 'reserved', amount: rubles(400) },
      ],
    });

    await platform.confirm(investor, 'cancelReservation', { loanId });
    await saveAccount(platform, investor);
    const { payoutId } = await platform.confirm(investor, 'withdraw', { amount: rubles(1000) });
    expect(await close()).toMatchObject({ blocks: [{ kind: 'payouts', amount: rubles(1000) }] });

    await settlePayout(platform, staff, payoutId);
    expect(await close()).toBeNull();
  });

  test('a loan blocks both sides, and after a default the investor until collection ends', async ({
    platform,
  }) => {
    const staff = await addStaff(platform);
    await setUpOperator(platform, staff);
    const investor = await addInvestor(platform, staff);
    const borrower = await addBorrower(platform, staff);
    const { id: loanId } = await arrangeIssuedLoan(platform, staff, [[investor, rubles(1000)]], { borrower });
    const blocksOf = (client: Actor) => platform.call(client, 'reviewClosing', {});
    expect(await blocksOf(investor)).toEqual([{ kind: 'positions', count: 1 }]);

    await platform.passDays(125);
    expect(await blocksOf(investor)).toEqual([{ kind: 'collections', count: 1 }]);

    await platform.call(staff, 'endCollection', { loanId });
    await platform.backend.finishJobs();
    expect(await blocksOf(investor)).toEqual([]);
    expect(await blocksOf(borrower)).toEqual([{ kind: 'loans', count: 1 }]);
  });

  test('an open application and a freeze block it', async ({ platform }) => {
    const staff = await addStaff(platform);
    const borrower = await addBorrower(platform, staff);
    expect(await platform.call(borrower, 'reviewClosing', {})).toEqual([]);
    await applyForLoan(platform, borrower);
    await platform.call(staff, 'freezeClient', { userId: borrower.id, cause: 'Запрос банка' });
    expect(await platform.call(borrower, 'reviewClosing', {})).toEqual([
      { kind: 'frozen' },
      { kind: 'loans', count: 1 },
    ]);
  });

  test('the records stay, and the same person can start afresh', async ({ platform }) => {
    const staff = await addStaff(platform);
    const old = await addInvestor(platform, staff);
    await platform.call(old, 'closeAccount', {});

    expect(await refusalOf(platform.call(old, 'reviewClosing', {}))).toEqual({ reason: 'signed-out' });
    expect((await platform.store.need('users', old.id)).closedAt).not.toBeNull();
    expect(await platform.store.get('profiles', old.id)).toMatchObject({ inn: old.inn });
    const fresh = await addInvestor(platform, staff, { identifier: old.identifier, inn: old.inn });
    expect(fresh.id).not.toBe(old.id);
  });

  test('a new account takes over the year’s limit, and a recovery that came after closing', async ({
    platform,
  }) => {
    const staff = await addStaff(platform);
    const old = await addInvestor(platform, staff);
    const { id: loanId } = await arrangeIssuedLoan(platform, staff, [[old, rubles(599_000)]]);
    await platform.call(old, 'declareOtherInvestments', { amount: rubles(900) });
    await passTo(platform, '2027-07-01');
    await platform.call(staff, 'endCollection', { loanId });
    await platform.backend.finishJobs();
    await platform.call(old, 'closeAccount', {});
    await repay(platform, staff, loanId, rubles(1000));
    await platform.backend.finishJobs();

    const fresh = await addInvestor(platform, staff, { inn: old.inn });
    const next = await publishLoan(platform, staff, await addBorrower(platform, staff));
    expect(
      await refusalOf(platform.confirm(fresh, 'invest', { loanId: next.id, amount: rubles(200) })),
    ).toEqual({ reason: 'yearly-limit', remaining: rubles(100) });
    expect([await availableTo(platform, old), await availableTo(platform, fresh)]).toEqual([0, rubles(1000)]);
  });

  test('a pending identity check can no longer be approved', async ({ platform }) => {
    const staff = await addStaff(platform);
    const applicant = await addApplicant(platform, 'investor');
    await platform.call(applicant, 'closeAccount', {});
    expect(await refusalOf(platform.call(staff, 'approveKyc', { userId: applicant.id }))).not.toBeNull();
    expect(await platform.store.get('wallets', applicant.id)).toBeNull();
  });

  test('a deposit at the same moment never lands in a closed account', async ({ platform }) => {
    const staff = await addStaff(platform);
    await setUpOperator(platform, staff);
    const investor = await addInvestor(platform, staff);
    const outcomes = await outcomesOf([
      platform.call(investor, 'closeAccount', {}),
      deposit(platform, staff, investor, rubles(1000)),
    ]);
    const { closedAt } = await platform.store.need('users', investor.id);
    expect(outcomes.done).toBe(1);
    expect((await platform.store.need('wallets', investor.id)).available).toBe(closedAt ? 0 : rubles(1000));
  });
});

describe('money that reaches a closed wallet', () => {
  test('a recovery is forwarded once, and the owner is told', async ({ platform, desk, metered }) => {
    const { staff, investor: old } = desk;
    const { id: loanId } = await arrangeIssuedLoan(platform, staff, [[old, rubles(5000)]]);
    await passTo(platform, '2027-07-01');
    await platform.call(staff, 'endCollection', { loanId });
    await platform.backend.finishJobs();
    await platform.call(old, 'closeAccount', {});
    const fresh = await addInvestor(platform, staff, { inn: old.inn });
    await repay(platform, staff, loanId, rubles(1000));
    await platform.backend.finishJobs();

    await Promise.all(times(3, () => platform.sweep('forwardLateMoney')));

    expect([await desk.available(old.id), await desk.available(fresh.id)]).toEqual([0, rubles(1000)]);
    expect(await noticesTo(platform, fresh.id)).toEqual([
      { kind: 'identity-approved' },
      { kind: 'deposit', amount: rubles(1000) },
    ]);
    expect(await metered.measure(platform.backend.sweeps.forwardLateMoney.run)).toMatchObject({
      reads: 1,
      writes: 0,
    });
  });

  test('a withdrawal that the payee’s bank sends back is suggested for the new account', async ({
    platform,
    desk,
  }) => {
    const { staff, investor: old } = desk;
    const payout = await desk.withdrawal();
    await settlePayout(platform, staff, payout.id);
    await platform.call(old, 'closeAccount', {});
    const fresh = await addInvestor(platform, staff, { inn: old.inn });
    await desk.import([paidIn(old, payout.amount, `Возврат ${payout.reference}`)]);

    expect(await desk.unmatched()).toMatchObject([{ cause: 'returned-payout', target: { id: fresh.id } }]);
  });

  test('an owner who has not returned is told once, and paid once to their last account', async ({
    platform,
    desk,
  }) => {
    const { staff, colleague, investor } = desk;
    const pay = (member) => platform.call(member, 'payClosedWallet', { userId: investor.id });
    await leaveMoneyBehind(platform, staff, investor, 700);
    await platform.sweep('tellOfMoneyLeftBehind', 'tellOfMoneyLeftBehind', 'deliverNotices');
    expect(platform.inbox.filter(({ text }) => text.includes('закрытом кошельке'))).toMatchObject([
      { to: investor.identifier },
    ]);

    expect(await outcomesOf([pay(staff), pay(colleague)])).toEqual({ done: 1, 'nothing-left-behind': 1 });
    const { store } = platform;
    const { bankAccount: account } = await store.need('profiles', investor.id);
    expect(await store.list(store.collection('payouts').where('status', '==', 'queued'))).toMatchObject([
      { amount: 700, payee: { account, inn: investor.inn } },
    ]);
  });

  test('staff cannot pay out a wallet that is open', async ({ platform, desk }) => {
    await deposit(platform, desk.staff, desk.investor, 700);
    const payment = platform.call(desk.staff, 'payClosedWallet', { userId: desk.investor.id });
    expect(await refusalOf(payment)).toEqual({ reason: 'nothing-left-behind' });
  });

  test('a company’s reversed withdrawal goes to the latest of its accounts', async ({ platform, desk }) => {
    const { staff } = desk;
    const first = await addInvestor(platform, staff, { company: {} });
    const reopen = () => addInvestor(platform, staff, { company: { inn: first.inn } });
    await deposit(platform, staff, first, 700);
    await saveAccount(platform, first, bankDetails('company'));
    const { payoutId } = await platform.confirm(first, 'withdraw', { amount: 700 });
    await settlePayout(platform, staff, payoutId);
    await platform.call(first, 'closeAccount', {});
    await platform.call(await reopen(), 'closeAccount', {});
    const third = await reopen();

    await callSeconded(platform, staff, 'reversePayment', { paymentId: payoutId, cause: 'Не оплачено' });
    await platform.sweep('forwardLateMoney');

    expect([await desk.available(first.id), await desk.available(third.id)]).toEqual([0, 700]);
    expect(await desk.house('operator')).toBe(0);
  });
});

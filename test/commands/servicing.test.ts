import { portfolioFigures, resultOf, rubles } from '@lepta/domain';
import { describe, expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { repay, settlePayout } from '../../dev/driver/money';
import { addInvestor, addStaff, setUpOperator } from '../../dev/driver/people';
import type { Platform } from '../../dev/driver/platform';
import { issueLoan, payDue, payOff, readIssuedLoan } from '../../dev/driver/servicing';
import { outcomesOf, refusalOf, test, times } from '../support/platform';
import {
  arrangeFundedLoan,
  availableTo,
  noticesTo,
  passTo,
  positionIdOf,
  storedRows,
} from '../support/servicing';

/** Of 36,500 ₽ at 24%, a day's interest is 24 ₽. The first installment is 744 ₽, due on 1 April. */
const FIRST = rubles(744);
/** The investor's fifth of it, less 13%. */
const FIRST_NET = 148_80 - 19_34;

async function funded(platform: Platform, originationFeePercent = 0) {
  const staff = await addStaff(platform);
  await setUpOperator(platform, staff, { tariff: { originationFeePercent } });
  const investor = await addInvestor(platform, staff);
  const loan = await arrangeFundedLoan(platform, staff, [[investor, rubles(7_300)], rubles(29_200)], {
    termMonths: 3,
    scheduleType: 'bullet',
  });
  const loanId = loan.id;
  return {
    staff,
    investor,
    loanId,
    loan: () => platform.store.need('loans', loanId),
    position: () => platform.store.need('positions', positionIdOf(loan, investor)),
    summary: () => platform.store.need('summaries', investor.id),
    installments: async () => (await storedRows(platform, loanId)).map(({ status }) => status),
    told: async (userId = loan.borrowerId) => (await noticesTo(platform, userId)).map(({ kind }) => kind),
    payouts: (kind: string) =>
      platform.store.list(platform.store.collection('payouts').where('kind', '==', kind)),
    async pay(amount: number, date?: string) {
      const paymentId = await repay(platform, staff, loanId, amount, date);
      await platform.backend.finishJobs();
      return paymentId;
    },
  };
}

async function issued(platform: Platform) {
  const book = await funded(platform);
  await issueLoan(platform, book.staff, book.loanId);
  return book;
}

const operatorFunds = async ({ store }: Platform) => (await store.need('houseAccounts', 'operator')).balance;

describe('issue', () => {
  test('turns reservations into positions, and pays the borrower less the fee', async ({ platform }) => {
    const { staff, investor, loanId, ...book } = await funded(platform, 2);
    const before = await operatorFunds(platform);
    expect(await issueLoan(platform, staff, loanId)).toMatchObject({
      status: 'active',
      issuedAt: '2027-03-01',
      cohortYear: 2027,
      nextDueDate: '2027-04-01',
    });
    expect(await book.payouts('loan')).toMatchObject([{ amount: rubles(35_770), status: 'settled' }]);
    expect((await operatorFunds(platform)) - before).toBe(rubles(730));
    const wallet = await platform.store.need('wallets', investor.id);
    expect(wallet.reserved).toBe(0);
    expect(portfolioFigures(wallet, await book.summary(), platform.today)).toEqual({
      value: rubles(7_300),
      rate: 26.82,
      overdue: 0,
      incomeThisMonth: 0,
    });
  });

  test('of orders and a cancellation at once, one wins', async ({ platform }) => {
    const { staff, loanId } = await funded(platform);
    const outcomes = await outcomesOf([
      ...times(2, () => platform.call(staff, 'orderLoanPayout', { loanId })),
      platform.call(staff, 'cancelFundedLoan', { loanId, reason: 'Заёмщик отказался' }),
    ]);
    expect(outcomes.done).toBe(1);
  });

  test('a payout in flight stops cancellation; once it fails, the sweep refunds everyone', async ({
    platform,
  }) => {
    const { staff, investor, loanId, ...book } = await funded(platform);
    await platform.passDays(9);
    const { payoutId } = await platform.call(staff, 'orderLoanPayout', { loanId });
    await platform.passDays(2);
    expect(await refusalOf(platform.call(staff, 'cancelFundedLoan', { loanId, reason: 'Отказ' }))).toEqual({
      reason: 'loan-payout-in-flight',
    });

    await platform.call(staff, 'failPayout', { payoutId, cause: 'Счёт закрыт' });
    expect(await book.loan()).toMatchObject({ status: 'funded', payoutId: null });
    expect(await book.told()).toContain('loan-payout-failed');
    await platform.passDays(7);
    expect(await book.loan()).toMatchObject({ status: 'cancelled', cancelledBecause: 'not-issued' });
    expect(await availableTo(platform, investor)).toBe(rubles(7_300));
  });

  test('interest starts on the bank’s date', async ({ platform }) => {
    const { staff, loanId, loan } = await funded(platform);
    const { payoutId } = await platform.call(staff, 'orderLoanPayout', { loanId });
    await platform.passDays(3);
    await settlePayout(platform, staff, payoutId, '2027-03-02');
    expect(await loan()).toMatchObject({ issuedAt: '2027-03-02', nextDueDate: '2027-04-02' });
  });
});

describe('payments', () => {
  test('paid on time to the end, a holder gets the principal and each month’s interest', async ({
    platform,
  }) => {
    const { staff, investor, loanId, ...book } = await issued(platform);
    for (const day of ['2027-04-01', '2027-05-01', '2027-06-01']) {
      await passTo(platform, day);
      await payDue(platform, staff, loanId);
    }
    expect([(await book.loan()).status, (await book.position()).status]).toEqual(['repaid', 'repaid']);
    // The tax of April and May is settled in rubles, and that of June is still in kopecks.
    expect(await availableTo(platform, investor)).toBe(7_741_60 - 38_00 - 19_34);
    expect(resultOf(await book.summary()).net).toBe(441_60);
  });

  test('an early payment needs no reminder, and reaches holders once, on its due date', async ({
    platform,
  }) => {
    const { investor, ...book } = await issued(platform);
    await book.pay(FIRST);
    await passTo(platform, '2027-03-31');
    expect(await availableTo(platform, investor)).toBe(0);
    expect(await book.told()).not.toContain('installment-due');
    await Promise.all([platform.passDays(1), platform.sweep()]);
    expect(await availableTo(platform, investor)).toBe(FIRST_NET);
  });

  test('the borrower is reminded once, of what is still to pay', async ({ platform }) => {
    const book = await issued(platform);
    const { borrowerId } = await book.loan();
    await book.pay(rubles(44));
    await passTo(platform, '2027-03-28');
    expect(await book.told()).not.toContain('installment-due');
    await platform.passDays(1);
    await platform.passDays(1);
    expect(
      (await noticesTo(platform, borrowerId)).filter(({ kind }) => kind === 'installment-due'),
    ).toMatchObject([{ dueDate: '2027-04-01', amount: rubles(700) }]);
  });

  test('a missed installment is late, then the loan is overdue, until the arrears are paid', async ({
    platform,
  }) => {
    const { staff, investor, loanId, ...book } = await issued(platform);
    await passTo(platform, '2027-04-02');
    expect([(await book.loan()).status, await book.installments()]).toEqual([
      'active',
      ['late', 'scheduled', 'scheduled'],
    ]);
    await platform.passDays(1);
    expect(await book.position()).toMatchObject({ status: 'active', group: 'overdue' });
    await platform.passDays(1);
    expect(await book.told(investor.id)).toEqual(['identity-approved', 'loan-funded', 'loan-overdue']);

    await payDue(platform, staff, loanId);
    expect([(await book.loan()).status, (await book.position()).group]).toEqual(['active', 'active']);
  });

  test('an excess over the payoff goes back, and again if the bank fails it', async ({ platform }) => {
    const { staff, investor, loanId, ...book } = await issued(platform);
    await platform.passDays(10);
    await book.pay(rubles(37_000));
    expect(await availableTo(platform, investor)).toBe(rubles(7_348) - 6_24);
    expect(await book.installments()).toEqual(['paid']);
    expect(await refusalOf(platform.call(staff, 'returnExcess', { loanId }))).toEqual({
      reason: 'no-excess',
    });

    const [excess] = await book.payouts('excess');
    await platform.call(staff, 'failPayout', { payoutId: excess!.id, cause: 'Счёт закрыт' });
    await platform.call(staff, 'returnExcess', { loanId });
    expect((await book.payouts('excess')).map(({ amount }) => amount)).toEqual([rubles(260), rubles(260)]);
  });

  test('a loan takes no payment before issue, or once repaid', async ({ platform }) => {
    const { staff, loanId, pay } = await funded(platform);
    expect(await refusalOf(pay(FIRST))).toEqual({ reason: 'loan-takes-no-payments' });
    await issueLoan(platform, staff, loanId);
    await payOff(platform, staff, loanId);
    expect(await refusalOf(pay(FIRST))).toEqual({ reason: 'loan-takes-no-payments' });
  });

  test('a reversal takes back what waits, and the operator bears what holders got', async ({ platform }) => {
    const { staff, investor, loanId, pay } = await issued(platform);
    await passTo(platform, '2027-04-01');
    const before = await operatorFunds(platform);
    const paymentId = await pay(rubles(1_000));
    await callSeconded(platform, staff, 'reversePayment', { paymentId, cause: 'Ошибка ввода' });
    expect((await readIssuedLoan(platform, loanId)).servicing.waiting).toBe(0);
    expect(before - (await operatorFunds(platform))).toBe(FIRST);
    expect(await availableTo(platform, investor)).toBe(FIRST_NET);
  });

  test('a mistyped sum cannot be reversed while its excess is on its way to the borrower', async ({
    platform,
  }) => {
    const { staff, pay, payouts } = await issued(platform);
    const paymentId = await pay(rubles(744_000));
    const reverse = () =>
      callSeconded(platform, staff, 'reversePayment', { paymentId, cause: 'Ошибка ввода' });
    expect(await refusalOf(reverse())).toEqual({ reason: 'excess-in-flight' });
    await platform.call(staff, 'failPayout', {
      payoutId: (await payouts('excess'))[0]!.id,
      cause: 'Ошибка ввода',
    });
    expect(await reverse()).toMatchObject({ operatorLoss: rubles(36_500) });
  });
});

describe('default', () => {
  test('comes 90 days after the oldest unpaid date, and recovering everything repays the loan', async ({
    platform,
  }) => {
    const { staff, investor, loanId, ...book } = await issued(platform);
    await passTo(platform, '2027-06-29');
    expect(await book.installments()).toEqual(['late', 'late', 'late']);
    await platform.passDays(1);
    expect(await book.installments()).toEqual(['written_off', 'written_off', 'written_off']);
    expect(await book.told(investor.id)).toContain('loan-defaulted');
    const wallet = await platform.store.need('wallets', investor.id);
    expect(portfolioFigures(wallet, await book.summary(), platform.today)).toMatchObject({
      value: 0,
      rate: -100,
    });

    await book.pay(rubles(10_000));
    expect(resultOf(await book.summary())).toMatchObject({ interest: 0, losses: rubles(5_300) });
    await payOff(platform, staff, loanId);
    expect(resultOf(await book.summary())).toMatchObject({ interest: 441_60, losses: 0 });
    expect((await book.position()).status).toBe('repaid');
  });

  test('staff post it sooner, keep notes, and end collection', async ({ platform }) => {
    const { staff, investor, loanId, pay, summary, told } = await issued(platform);
    const postDefault = () => platform.call(staff, 'postDefault', { loanId, reason: 'Банкротство' });
    const note = (date: string) =>
      platform.call(staff, 'addCollectionNote', { loanId, date, text: 'Подан иск' });
    const end = () => platform.call(staff, 'endCollection', { loanId });
    expect(await refusalOf(postDefault())).toEqual({ reason: 'loan-not-overdue' });
    await passTo(platform, '2027-04-10');
    await postDefault();
    await note('2027-04-09');
    expect(await refusalOf(note('2027-04-11'))).toEqual({ reason: 'note-date-out-of-range' });
    const notes = await platform.store.list(platform.store.collection('collectionNotes'));
    expect(notes.map(({ text }) => text).sort()).toEqual(['Банкротство', 'Подан иск']);

    await pay(rubles(3));
    expect(await availableTo(platform, investor)).toBe(0);
    await end();
    await platform.backend.finishJobs();
    expect(await availableTo(platform, investor)).toBe(60);
    expect(resultOf(await summary())).toMatchObject({ income: 0, losses: rubles(7_300) - 60 });
    expect(await told(investor.id)).toContain('collection-ended');
    expect(await refusalOf(end())).toEqual({ reason: 'loan-not-in-collection' });
  });
});

import { describe, expect, test } from 'vitest';
import { rubles } from '../money';
import { advanceLoan, applyPayment, startServicing } from '../servicing/events';
import { billFor } from './bill';
import { applicationForm } from './forms';
import type { Loan, PublishedLoan } from './model';
import { newLoan } from './newLoan';
import { milestonesOf } from './progress';
import { loanCost } from './terms';

const company = { id: 'c', ownerUserId: 'c', name: 'ООО «Пример»' };
const applied: Loan = {
  ...newLoan('l', company, { amount: rubles(500_000), termMonths: 3, purpose: 'Склад' }, 1),
  status: 'review',
};
const published = {
  ...applied,
  rate: 24,
  scheduleType: 'annuity',
  termsOfferedAt: 2,
  termsAcceptedAt: 3,
  publishedAt: 4,
} as PublishedLoan;
const issued = startServicing({ ...published, fundedAt: 5 }, '2027-01-31');

test('the form reads an application as people type it', () => {
  expect(applicationForm.parse({ amount: '1 500 000 руб.', termMonths: ' 18', purpose: 'Печь ' })).toEqual({
    amount: rubles(1_500_000),
    termMonths: 18,
    purpose: 'Печь',
  });
  expect(
    applicationForm.safeParse({ amount: '499 999,99', termMonths: '37', purpose: '' }).error?.issues,
  ).toHaveLength(3);
});

test('the calculator adds up the real schedule', () => {
  expect(loanCost(issued)).toMatchObject({
    firstPayment: 173_377_34,
    lastPayment: 172_635_71,
    interest: 19_390_39,
    total: 519_390_39,
  });
});

test('milestones end where a loan stopped', () => {
  const states = (loan: Loan) => milestonesOf(loan).map(({ state }) => state);
  expect(states(applied)).toEqual(['done', 'current', ...Array(5).fill('upcoming')]);
  expect(states({ ...applied, status: 'rejected' })).toEqual(['done', 'failed']);
  expect(milestonesOf({ ...published, status: 'cancelled' }).at(-1)).toMatchObject({
    name: 'funded',
    state: 'failed',
  });
  const repaid = applyPayment(issued, { amount: rubles(600_000), date: '2027-02-01' }, '2027-02-01').loan;
  expect(states(repaid)).toEqual(Array(7).fill('done'));
});

describe('a bill', () => {
  const pay = (loan: typeof issued, amount: number, date: string) =>
    applyPayment(loan, { amount, date }, date);

  test('counts money waiting toward the oldest installments', () => {
    const { loan } = pay(issued, rubles(200_000), '2027-02-10');
    expect(billFor(loan, 1, '2027-02-10')).toMatchObject({ covered: 173_377_34, toPay: 0 });
    expect(billFor(loan, 2, '2027-02-10')).toMatchObject({
      covered: 26_622_66,
      toPay: 146_754_68,
      owedBefore: 0,
    });
    expect(billFor(loan, 3, '2027-02-10')).toMatchObject({ toPay: 172_635_71, owedBefore: 146_754_68 });
  });

  test('for arrears makes the loan active again, with nothing over', () => {
    const { loan } = advanceLoan(issued, '2027-04-05');
    const after = pay(loan, billFor(loan, 'arrears', '2027-04-05').toPay, '2027-04-05').loan;
    expect(after).toMatchObject({ status: 'active', servicing: { paidInstallments: 2, waiting: 0 } });
  });

  test.each([
    ['a payoff', 'payoff', '2027-02-15'],
    ['anything after a default', 2, '2027-07-01'],
  ] as const)('for %s ends the loan to the kopeck', (_, payable, date) => {
    const { loan } = advanceLoan(pay(issued, rubles(1000), '2027-02-01').loan, date);
    expect(pay(loan, billFor(loan, payable, date).toPay, date)).toMatchObject({
      loan: { status: 'repaid' },
      excess: 0,
    });
  });
});

import { describe, expect, test } from 'vitest';
import { rubles } from '../money';
import { later, paying } from '../servicing/fixtures';
import { recordsAtIssue } from '../servicing/records';
import { reviseLoan } from '../servicing/revision';
import { BUILT_IN_CALENDAR } from '../workingDays';
import { billFor } from './bill';
import { applicationForm } from './forms';
import type { Loan, PublishedLoan } from './model';
import { newLoan } from './newLoan';
import { milestonesOf } from './progress';
import { lateChargeRateOf, loanCost } from './terms';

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
const issued = reviseLoan(
  recordsAtIssue({ ...published, fundedAt: 5, lateChargeRate: 0.1 }, '2027-01-31', BUILT_IN_CALENDAR),
  {},
  '2027-01-31',
);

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
  expect(loanCost(issued.records.loan)).toMatchObject({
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
  const repaid = paying(issued, rubles(600_000), '2027-02-01').records.loan;
  expect(states(repaid)).toEqual(Array(7).fill('done'));
});

test.each([
  [24, 0.1, 0.1],
  [36.5, 0.1, 0.1],
  [60, 0.1, 0.17],
  [60, 0, 0],
])('at %d%% a year, a tariff of %d%% a day gives a late charge of %d%%', (rate, lateChargeRate, charged) => {
  expect(lateChargeRateOf({ ...applied, rate }, { lateChargeRate })).toBe(charged);
});

describe('a bill', () => {
  const bill = ({ state }, payable) => billFor(state, payable, BUILT_IN_CALENDAR);

  test('counts money waiting toward the oldest installments', () => {
    const loan = paying(issued, rubles(200_000), '2027-02-10');
    expect(bill(loan, 1)).toMatchObject({ covered: 173_377_34, toPay: 0 });
    expect(bill(loan, 2)).toMatchObject({ covered: 26_622_66, toPay: 146_754_68, owedBefore: 0 });
    expect(bill(loan, 3)).toMatchObject({ toPay: 172_635_71, owedBefore: 146_754_68 });
  });

  test('for arrears makes the loan active again, with nothing over', () => {
    const loan = later(issued, '2027-04-05');
    const { state } = paying(loan, bill(loan, 'arrears').toPay, '2027-04-05');
    expect(state).toMatchObject({ status: 'active', waiting: 0, lateCharge: 0, unpaid: { length: 1 } });
  });

  test.each([
    ['a payoff', 'payoff', '2027-02-15'],
    ['the arrears on every installment', 'arrears', '2027-05-13'],
    ['anything after a default', 2, '2027-07-01'],
  ] as const)('for %s ends the loan to the kopeck', (_, payable, date) => {
    const loan = later(paying(issued, rubles(1000), '2027-02-01'), date);
    expect(bill(loan, payable).toPay).toBe(loan.state.payoff);
    expect(paying(loan, loan.state.payoff, date).state).toMatchObject({
      status: 'repaid',
      excess: 0,
      payoff: 0,
    });
  });
});

import { describe, expect, test } from 'vitest';
import { rubles } from '../money';
import { BUILT_IN_CALENDAR } from '../workingDays';
import { rowsOf } from './debt';
import { repaymentUses, shortfallAfter } from './repayments';
import { replayLoan } from './replay';
import { totalOf } from './schedule';

/** Due on the 10th, from Saturday 10 April. Each installment has 100,000 ₽ of principal. */
const terms = {
  amount: rubles(1_000_000),
  rate: 24,
  termMonths: 10,
  issuedAt: '2027-03-10',
  scheduleType: 'equalPrincipal',
  lateChargeRate: 0.1,
};
const FIRST = 120_383_56;
const SECOND = 117_753_42;
const pay = (date, amount) => ({ kind: 'payment', date, amount });
const ask = (date, amount, reduce = 'term', more = {}) => ({
  kind: 'prepayment',
  date,
  amount,
  reduce,
  ...more,
});
const on = (today, ...events) => replayLoan(terms, events, today);
const statuses = (state) => rowsOf(state, BUILT_IN_CALENDAR).map(({ kind, status }) => `${status} ${kind}`);

describe('lateness', () => {
  test.each([
    ['2027-04-12', 'active', 'scheduled', 0],
    ['2027-04-13', 'active', 'late', 120_38],
    ['2027-04-14', 'overdue', 'late', 240_77],
  ])('counts from the pay-by day: on %s the loan is %s', (today, status, first, lateCharge) => {
    expect(on(today)).toMatchObject({ status, lateCharge });
    expect(statuses(on(today))[0]).toBe(`${first} installment`);
  });

  test('ends in default after 90 days, where the charge stops and interest goes on', () => {
    expect(on('2027-07-10').status).toBe('overdue');
    const [first, next] = [on('2027-07-11'), on('2027-07-12')];
    expect(first).toMatchObject({ status: 'default', unpaid: [], writtenOff: { length: 10 } });
    expect(next).toMatchObject({ lateCharge: first.lateCharge, payoff: first.payoff + 657_53 });
  });

  test('a posted default lapses if the loan was not overdue that day', () => {
    const posted = { kind: 'default', date: '2027-04-20' };
    expect(on('2027-04-21', posted).defaulted).toMatchObject({ date: '2027-04-20', posted: true });
    expect(on('2027-04-21', posted, pay('2027-04-19', FIRST)).status).toBe('active');
  });

  test('recoveries pay principal, then interest, then the charge', () => {
    const { interest, lateCharge } = on('2027-08-01');
    const after = (amount) => on('2027-09-01', pay('2027-08-01', terms.amount + amount));
    expect(after(1)).toMatchObject({ status: 'default', principalOutstanding: 0, interest: interest - 1 });
    expect(after(interest + 1)).toMatchObject({ status: 'repaid', payoff: lateCharge - 1 });
  });
});

describe('the late charge', () => {
  const late = pay('2027-04-22', FIRST);

  test('makes no loan overdue, and is paid by a sum that equals it', () => {
    expect(on('2027-04-30', late)).toMatchObject({ status: 'active', lateCharge: 1_203_84 });
    const events = [late, pay('2027-04-26', SECOND), pay('2027-04-28', 1_203_84)];
    expect(on('2027-04-30', ...events)).toMatchObject({ lateCharge: 0, waiting: SECOND });
    expect(repaymentUses(events, on('2027-04-30', ...events))).toMatchObject([
      { principal: 100_000_00, interest: 20_383_56 },
      { waiting: SECOND },
      { charge: 1_203_84 },
    ]);
  });

  test('takes only the excess of money that covers the next installment', () => {
    expect(on('2027-04-30', pay('2027-04-22', FIRST + SECOND + 3_84))).toMatchObject({
      lateCharge: 1_200_00,
      waiting: SECOND,
    });
  });

  test('is paid on the day when a prepayment leaves just that much', () => {
    const events = [late, ask('2027-04-26', rubles(50_000)), pay('2027-04-26', rubles(50_000) + 1_203_84)];
    expect(on('2027-04-26', ...events)).toMatchObject({ lateCharge: 0, waiting: 0 });
    expect(on('2027-04-30', ...events, pay('2027-04-30', 5))).toMatchObject({ lateCharge: 0, waiting: 5 });
  });

  test('is waived no further than it is owed', () => {
    const waiver = { kind: 'waiver', date: '2027-04-23', amount: 1_203_84 };
    expect(on('2027-04-30', late, waiver).lateCharge).toBe(0);
    expect(on('2027-04-30', pay('2027-04-12', FIRST), waiver).lateCharge).toBe(0);
  });
});

describe('a payoff', () => {
  test('that comes a day late leaves that day’s interest, as one installment', () => {
    const state = on('2027-03-26', pay('2027-03-26', on('2027-03-25').payoff));
    expect(state).toMatchObject({ status: 'active', payoff: 657_54, unpaid: [{ dueDate: '2027-04-10' }] });
    expect(shortfallAfter(state, '2027-03-26')).toBe(657_54);
  });

  test('on Friday is not undone by Saturday’s installment, and shows as one row', () => {
    const ahead = pay('2027-04-01', FIRST);
    const state = on('2027-04-12', ahead, pay('2027-04-09', on('2027-04-09', ahead).payoff + 5));
    expect(state).toMatchObject({ repaidAt: '2027-04-09', excess: 5 });
    expect(statuses(state)).toEqual(['paid payoff']);
  });

  test('that falls short of a last installment already due leaves the rest due', () => {
    const state = replayLoan(
      { ...terms, termMonths: 1 },
      [pay('2027-04-20', rubles(1_000_000))],
      '2027-04-21',
    );
    expect(state).toMatchObject({
      status: 'overdue',
      unpaid: [{ dueDate: '2027-04-10', principal: 20_383_56, interest: 0 }],
    });
  });
});

describe('a prepayment', () => {
  const sum = 306_575_34;

  test.each([
    ['term', 7, 100_000_00],
    ['payment', 10, 70_000_00],
  ])('reduces the %s', (reduce, length, principal) => {
    const { unpaid } = on('2027-03-21', ask('2027-03-15', sum, reduce), pay('2027-03-20', sum));
    expect(unpaid).toHaveLength(length);
    expect(unpaid[0]).toEqual({ dueDate: '2027-04-10', principal, interest: 9_665_75 });
  });

  test.each([
    ['on the 14th day after', ask('2027-03-11', sum), sum, 0],
    ['on the 15th', ask('2027-03-10', sum), sum, sum],
    ['once it is withdrawn', ask('2027-03-20', sum, 'term', { withdrawnOn: '2027-03-25' }), sum, sum],
    ['as exactly the next installment', ask('2027-03-20', rubles(50_000)), FIRST, FIRST],
  ])('paid for %s', (_, request, amount, waiting) => {
    expect(on('2027-03-25', request, pay('2027-03-25', amount)).waiting).toBe(waiting);
  });

  test('pays carried interest first, and keeps the months that are interest only', () => {
    const agreed = { kind: 'restructuring', date: '2027-03-15', months: 12, holidayMonths: 2 };
    const { unpaid } = on('2027-03-21', agreed, ask('2027-03-20', sum), pay('2027-03-20', sum));
    expect(unpaid.map(({ principal }) => principal)).toEqual([0, 0, ...Array(7).fill(100_000_00)]);
  });

  test('cuts a term whose installments would be too small to share', () => {
    const nearlyAll = on('2027-03-20').payoff - rubles(350);
    expect(
      on('2027-03-20', ask('2027-03-20', nearlyAll, 'payment'), pay('2027-03-20', nearlyAll)).unpaid,
    ).toHaveLength(3);
  });
});

test('a restructuring after the last due date starts from the loan’s latest monthly date', () => {
  const agreed = { kind: 'restructuring', date: '2027-06-15', months: 2, holidayMonths: 0 };
  const state = replayLoan({ ...terms, termMonths: 1 }, [agreed], '2027-06-15');
  expect(state).toMatchObject({
    status: 'active',
    unpaid: [{ dueDate: '2027-07-10' }, { dueDate: '2027-08-10' }],
  });
});

test('a restructuring ends a default that a correction has put before it, and the end of its collection', () => {
  const agreed = { kind: 'restructuring', date: '2027-08-02', months: 6, holidayMonths: 0 };
  expect(on('2027-08-02', { kind: 'collection-end', date: '2027-08-01' }, agreed)).toMatchObject({
    status: 'active',
    collectionEndedAt: null,
  });
});

test('a schedule on record stands, whatever the formula would give', () => {
  const { schedule } = on('2027-03-10');
  const installments = schedule.installments.map((each) => ({ ...each, interest: 1 }));
  const state = replayLoan(terms, [], '2027-03-11', BUILT_IN_CALENDAR, [{ ...schedule, installments }]);
  expect(totalOf(state.unpaid[0])).toBe(100_000_01);
});

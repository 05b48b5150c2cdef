import { expect, test } from 'vitest';
import { earlyRepaymentLoss, quotePurchase } from '../market/pricing';
import { rubles, sum } from '../money';
import { following, issuedLoan, later, paying, positionIn } from '../servicing/fixtures';
import { reviseLoan, type Revision } from '../servicing/revision';
import { totalOf } from '../servicing/schedule';
import { BUILT_IN_CALENDAR } from '../workingDays';
import { contributionOf } from './contribution';
import { paymentsByMonth, positionResult, upcomingReceipts } from './figures';
import { isPaidAhead, positionPayments } from './position';
import { recoveryOf } from './recovery';

const loan = issuedLoan();
const { schedule } = loan.state;
const after = (...changes: Revision[]) => changes.reduce(following, positionIn(loan, rubles(10_000)));

test('an installment is expected through its pay-by day, on the calendar that staff keep', () => {
  const totals = contributionOf(after(), schedule);
  const amount = totals.expected['2027-02-28'];
  const mondayOff = { years: { 2027: { off: ['03-01'], working: [] } } };
  const seenOn = (today: string, calendar = BUILT_IN_CALENDAR) => ({
    ...paymentsByMonth(totals, today, calendar)[0],
    next: upcomingReceipts(totals, today, calendar)[0].date,
  });
  const inTime = { overdue: 0, expected: amount, next: '2027-02-28' };
  expect(seenOn('2027-03-01')).toMatchObject(inTime);
  expect(seenOn('2027-03-02', mondayOff)).toMatchObject(inTime);
  expect(seenOn('2027-03-02')).toMatchObject({ overdue: amount, expected: 0, next: '2027-03-31' });
});

test('a defaulted position has what was recovered and what is left, and no installments to come', () => {
  const lost = later(loan, '2027-05-30');
  const position = after(lost, paying(lost, rubles(300_000), '2027-07-01'));
  expect(recoveryOf(after(), schedule)).toBeNull();
  expect(recoveryOf(position, schedule)).toEqual({
    defaultedAt: '2027-05-30',
    owed: rubles(10_000),
    recovered: rubles(6_000),
    left: rubles(4_000),
  });
  expect(positionPayments(position, schedule, '2027-07-01', BUILT_IN_CALENDAR)).toMatchObject([
    { status: 'received' },
  ]);
});

test('an installment that is credited on the day of the default is no recovery', () => {
  const amount = totalOf(schedule.installments[0]);
  const paid = later(loan, '2027-04-05', { kind: 'payment', date: '2027-04-02', amount });
  const position = after(paid, later(paid, '2027-04-05', { kind: 'default', date: '2027-04-05' }));
  expect(position.received).toMatchObject([{ date: '2027-04-05' }]);
  expect(recoveryOf(position, schedule)).toMatchObject({ recovered: 0, owed: position.principalOutstanding });
});

test('after a payoff is reversed, a position awaits only the interest that it has not had', () => {
  const repaid = paying(loan, later(loan, '2027-03-01').state.payoff, '2027-03-01');
  const position = after(repaid, reviseLoan(repaid.records, { events: [] }, '2027-03-01'));
  expect(position).toMatchObject({ status: 'active', principalOutstanding: 0 });
  expect([isPaidAhead(after(repaid)), isPaidAhead(position)]).toEqual([false, true]);

  const payments = positionPayments(position, schedule, '2027-03-02', BUILT_IN_CALENDAR);
  expect(payments).toMatchObject([
    { status: 'received', principal: rubles(10_000) },
    { status: 'scheduled', date: '2027-03-31', principal: 0 },
    { status: 'scheduled', date: '2027-04-30', principal: 0 },
  ]);
  expect(positionResult(position).net).toBe(payments[0].interest);
});

test('above par, a payoff costs a buyer the premium alone, though a restructuring carried interest', () => {
  const date = '2027-04-15';
  const restructured = later(loan, date, { kind: 'restructuring', date, months: 12, holidayMonths: 2 });
  const quoteAt = (price: number) =>
    quotePurchase(after(restructured), restructured.state.schedule, price, '2027-04-20');
  const repaid = paying(restructured, later(restructured, '2027-04-20').state.payoff, '2027-04-20');
  const lost = quoteAt(105).total - sum(after(restructured, repaid).received.map(totalOf));

  expect(restructured.state.schedule.plan.carried).toBeGreaterThan(0);
  expect(earlyRepaymentLoss(quoteAt(105))).toBe(rubles(500));
  expect(Math.abs(lost - rubles(500))).toBeLessThanOrEqual(1);
  expect(earlyRepaymentLoss(quoteAt(95))).toBe(0);
});

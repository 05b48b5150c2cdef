import { expect, test } from 'vitest';
import { rubles } from '../money';
import { following, issuedLoan, later, paying, positionIn } from '../servicing/fixtures';
import { BUILT_IN_CALENDAR } from '../workingDays';
import { accumulate, contributionOf } from './contribution';
import {
  macroShares,
  overdueAmount,
  ownDefaultRates,
  paymentsByMonth,
  portfolioFigures,
  portfolioRate,
  positionGroups,
  positionRate,
  receiptsByDay,
  resultOf,
} from './figures';
import { positionPayments, sellPosition } from './position';
import { isFoundBy, keywordsOf } from './search';

const loan = issuedLoan({ scheduleType: 'bullet' });
const position = positionIn(loan, rubles(10_000));
const { schedule } = loan.state;
const wallet = (A: number, C: number) => ({ principalByMacro: { A, B: 0, C, D: 0 } });

test('an empty portfolio has no rate', () => {
  expect(portfolioFigures(wallet(0, 0), {}, '2027-03-01')).toEqual({
    value: 0,
    rate: null,
    overdue: 0,
    incomeThisMonth: 0,
  });
  expect(macroShares(wallet(0, 0))).toEqual([]);
});

test('macro shares are parts of the outstanding principal', () => {
  expect(macroShares(wallet(300, 100)).map(({ macroRating, share }) => [macroRating, share])).toEqual([
    ['A', 75],
    ['C', 25],
  ]);
});

test('a 24% loan compounds to about 26.8% at par', () => {
  expect(positionRate(position, schedule)).toBeCloseTo(26.8, 1);
});

test('a late installment stays on its due date, and a payment is dated when it is credited', () => {
  // It falls due on a Sunday, so Monday is still in time.
  expect(overdueAmount(contributionOf(position, schedule), '2027-03-01')).toBe(0);
  expect(overdueAmount(contributionOf(position, schedule), '2027-03-02')).toBe(184_10);

  const paid = following(
    position,
    later(loan, '2027-03-02', { kind: 'payment', amount: 9_205_48, date: '2027-02-28' }),
  );
  const totals = contributionOf(paid, schedule);
  expect(receiptsByDay(totals)).toEqual([{ date: '2027-03-02', amount: 184_10, tax: 0 }]);
  expect(resultOf(totals, '2027-03').income).toBe(184_10);
  expect(paymentsByMonth(totals, '2027-03-02', BUILT_IN_CALENDAR)).toEqual([
    { month: '2027-03', received: 184_10, overdue: 0, expected: 203_83 },
    { month: '2027-04', received: 0, overdue: 0, expected: 10_197_26 },
  ]);
  expect(
    positionPayments(paid, schedule, '2027-04-01', BUILT_IN_CALENDAR).map(({ status }) => status),
  ).toEqual(['received', 'late', 'scheduled']);
});

test('an own default rate has its overdue share, which a summary from an earlier release leaves unknown', () => {
  const totals = contributionOf(following(position, later(loan, '2027-03-20')), schedule);
  expect(ownDefaultRates(totals)).toEqual({ 2027: { defaulted: 0, overdue: 100 } });
  const saved = { ...totals, cohorts: { 2027: { lent: rubles(10_000) } } };
  expect(ownDefaultRates(saved)).toEqual({ 2027: { defaulted: 0, overdue: null } });
});

test('a default is a loss in its month, and a recovery undoes part of it in its own', () => {
  const change = later(loan, '2027-05-30');
  const lost = following(position, change);
  expect(positionRate(lost, schedule)).toBe(-100);

  const recovery = paying(change, rubles(125_000), '2028-01-10');
  const totals = contributionOf(following(lost, recovery), schedule);
  expect(resultOf(totals, '2027')).toMatchObject({ income: 0, losses: rubles(10_000) });
  expect(resultOf(totals, '2028')).toMatchObject({ income: 0, losses: -rubles(2_500) });
  expect(ownDefaultRates(totals)).toEqual({ 2027: { defaulted: 75, overdue: 0 } });
  expect(positionGroups(totals)).toEqual([{ group: 'default', count: 1, principal: rubles(7_500) }]);
});

const traded = (purchasedAt, date, price) =>
  sellPosition(
    { ...position, purchasedAt },
    { date, principal: rubles(10_000), price: rubles(price), interest: 0, fee: 0 },
  );
const rateOf = (...positions) =>
  portfolioRate(positions.reduce((totals, each) => accumulate(totals, contributionOf(each, schedule)), {}));

test('money that never stayed overnight has no rate, whatever it gained or lost', () => {
  const [loss, gain] = [
    traded('2027-02-01', '2027-02-01', 9_950),
    traded('2027-02-03', '2027-02-03', 10_100),
  ];
  const payoff = { date: position.purchasedAt, principal: rubles(10_000), interest: 0 };
  const repaid = {
    ...position,
    status: 'repaid',
    group: 'repaid',
    purchasePrice: rubles(10_500),
    received: [payoff],
  };
  expect([loss, gain, repaid].map((each) => positionRate(each, schedule))).toEqual([null, null, null]);
  expect(rateOf(loss, gain, repaid)).toBeNull();
  expect(portfolioRate({ traded: { '2027-02-01': -50_00 } })).toBeNull();
});

test('one night is enough for a rate, and a same-day loss then lowers it', () => {
  expect(rateOf(traded('2027-02-01', '2027-02-02', 9_990))).toBe(-30.59);
  expect(rateOf(position, traded('2027-02-01', '2027-02-01', 9_950))).toBeLessThan(rateOf(position));
});

test.each(['хлеб', 'хл тёп', 'ТЕПЛ', ' ооо «Тёплый ', 'Те\u0308плыи\u0306'])(
  'a search for "%s" finds the borrower',
  (typed) => {
    expect(isFoundBy(position.companyName, keywordsOf(typed))).toBe(true);
  },
);

test.each(['тёплый дом', 'леб', 'constructor'])('a search for "%s" does not', (typed) => {
  expect(isFoundBy(position.companyName, keywordsOf(typed))).toBe(false);
});

test('a spelt-out legal form is found by the initials that the list shows', () => {
  expect(isFoundBy('Общество с ограниченной ответственностью «Луч»', keywordsOf('ООО Луч'))).toBe(true);
});

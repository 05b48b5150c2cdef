import { expect, test } from 'vitest';
import { forecastTurns, turnAfter } from './turns';

test.each([
  ['month', '2027-01-31', '2027-01-31', '2027-02-28'],
  ['month', '2027-01-31', '2027-02-28', '2027-03-31'],
  ['month', '2027-12-30', '2028-01-30', '2028-02-29'],
  ['month', '2027-01-15', '2027-06-20', '2027-07-15'],
  ['week', '2027-12-27', '2027-12-27', '2028-01-03'],
  ['week', '2027-03-01', '2027-03-24', '2027-03-29'],
] as const)('each %s from %s, the date after %s is %s', (every, startedOn, day, next) => {
  expect(turnAfter({ every, startedOn }, day)).toBe(next);
});

test('a forecast carries a small sum over, and counts a payment only after its last day', () => {
  const order = { every: 'week', startedOn: '2027-03-01', nextOn: '2027-03-08' } as const;
  const receipts = [
    { payBy: '2027-03-05', principal: 500_00, income: 60_00 },
    { payBy: '2027-03-15', principal: 700_00, income: 30_00 },
    { payBy: '2027-03-29', principal: 900_00, income: 400_00 },
  ];
  const amounts = (sends: 'income' | 'repayments') =>
    forecastTurns({ ...order, sends }, 10_00, receipts).map(({ amount }) => amount);
  expect(amounts('repayments')).toEqual([570_00, 0, 730_00, 0, 1300_00, 0]);
  expect(amounts('income')).toEqual([0, 0, 100_00, 0, 400_00, 0]);
});

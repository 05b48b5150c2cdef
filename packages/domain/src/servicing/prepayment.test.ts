import { expect, test } from 'vitest';
import { startOfMoscowDay } from '../calendar';
import { rubles } from '../money';
import { issuedLoan, later, paying } from './fixtures';
import { planPrepayment, prepaymentRange } from './prepayment';
import { totalOf } from './schedule';

test.each([60, 99])(
  'the least prepayment that is taken saves interest, even on a long annuity at %d%%',
  (rate) => {
    const issued = issuedLoan({ amount: rubles(1_000_000), rate, termMonths: 36, issuedAt: '2027-02-15' });
    const { records, state } = paying(issued, totalOf(issued.state.unpaid[0]), '2027-03-15');
    const request = { amount: prepaymentRange(records, state).minimum, reduce: 'payment' };
    expect(
      planPrepayment(records, request, startOfMoscowDay('2027-03-15')).quote.interestSaved,
    ).toBeGreaterThan(0);
  },
);

test('on the day that arrears are restructured, the sum to send covers them too', () => {
  const date = '2027-03-15';
  const { records } = later(issuedLoan(), date, { kind: 'restructuring', date, months: 6, holidayMonths: 0 });
  const plan = planPrepayment(
    records,
    { amount: rubles(200_000), reduce: 'payment' },
    startOfMoscowDay(date),
  );
  expect(plan).toMatchObject({ quote: { toSend: rubles(200_000) + 173_377_34 }, after: { waiting: 0 } });
});

test('a restructured term can be shortened from the next day', () => {
  const date = '2027-03-15';
  const { records } = later(issuedLoan(), date, {
    kind: 'restructuring',
    date,
    months: 12,
    holidayMonths: 0,
  });
  const planOn = (day) =>
    planPrepayment(records, { amount: rubles(200_000), reduce: 'term' }, startOfMoscowDay(day));
  expect(planOn(date)).toEqual({ reason: 'term-set-today' });
  expect(planOn('2027-03-16').after.unpaid.length).toBeLessThan(12);
});

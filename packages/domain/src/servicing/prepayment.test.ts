import { expect, test } from 'vitest';
import { startOfMoscowDay } from '../calendar';
import { rubles } from '../money';
import { issuedLoan, paying } from './fixtures';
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

import { expect, test } from 'vitest';
import { rubles } from '../money';
import { issuedLoan, later, paying } from './fixtures';
import { shortfallAfter } from './repayments';
import { reviseLoan } from './revision';

test('holders hear of a restructuring once, however corrections redraw its schedule', () => {
  const date = '2027-03-10';
  const agreed = later(issuedLoan(), date, { kind: 'restructuring', date, months: 12, holidayMonths: 0 });
  const backDated = paying(agreed, rubles(200_000), '2027-03-09');
  const asked = later(agreed, date, { kind: 'prepayment', date, amount: rubles(100_000), reduce: 'term' });
  const prepaid = paying(asked, rubles(100_000), '2027-03-12');
  const reversed = reviseLoan(prepaid.records, { events: asked.records.journal.events }, '2027-03-13');
  expect([agreed, backDated, prepaid, reversed].map(({ step }) => step?.news)).toEqual([
    'loan-restructured',
    'loan-rescheduled',
    'loan-rescheduled',
    'loan-rescheduled',
  ]);
});

test('a repayment entered late is short of a later installment only if some of it waits for that one', () => {
  const [date, dueDate] = ['2027-02-26', '2027-02-28'];
  const amount = rubles(100_000);
  const shortOn = (loan) =>
    shortfallAfter(later(loan, dueDate, { kind: 'payment', date, amount }).state, date);
  const asked = later(issuedLoan(), date, { kind: 'prepayment', date, amount, reduce: 'term' });
  expect([shortOn(asked), shortOn(issuedLoan())]).toEqual([0, 73_377_34]);
});

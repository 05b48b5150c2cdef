import { describe, expect, test } from 'vitest';
import { rubles } from '../money';
import { withoutPayment } from './repayments';
import { replayLoan } from './replay';

/** A day's interest on the whole loan is 1,000 ₽. */
const terms = {
  amount: rubles(1_000_000),
  rate: 36.5,
  termMonths: 10,
  issuedAt: '2027-01-15',
  scheduleType: 'bullet',
};
const UPGRADE = '2027-09-01';

const opening = (fields) => ({
  kind: 'opening',
  date: UPGRADE,
  applied: [],
  unapplied: 0,
  lastPaidAt: null,
  reversed: 0,
  defaulted: null,
  collectionEndedAt: null,
  ...fields,
});
const applied = (kind, date, principal, interest) => [
  { kind, date, dueDate: date, principal, interest, charge: 0 },
];
const pay = (date, amount) => ({ kind: 'payment', date, amount });
const reversing = (event, amount) => withoutPayment([event], 'an earlier row', amount);
const defaulted = { date: '2027-05-16', posted: false, interest: 0, interestFrom: terms.issuedAt };

describe('a migrated loan', () => {
  test('keeps the date of its other recoveries when one is reversed', () => {
    const recovered = opening({
      applied: applied('recovery', '2027-06-01', rubles(901_000), 0),
      defaulted: { ...defaulted, interest: rubles(137_000), interestFrom: '2027-06-01' },
    });
    expect(replayLoan(terms, reversing(recovered, rubles(1_000)), UPGRADE)).toMatchObject({
      principalOutstanding: rubles(100_000),
      interest: rubles(137_000 + 92 * 100),
    });
  });

  test('keeps the date of its payoff when a small part of that is reversed', () => {
    const repaid = opening({
      date: '2027-02-04',
      applied: applied('payoff', '2027-01-25', terms.amount, rubles(10_000)),
    });
    expect(replayLoan(terms, reversing(repaid, rubles(1_000)), '2027-02-04').payoff).toBe(rubles(1_010));
  });

  test('is not closed by a back-dated payment before the rest of the money came', () => {
    const waiting = opening({ date: '2027-02-10', unapplied: rubles(600_000), lastPaidAt: '2027-02-04' });
    expect(replayLoan(terms, [waiting, pay('2027-01-25', rubles(420_000))], '2027-02-10')).toMatchObject({
      repaidAt: '2027-02-04',
      excess: 0,
    });
  });

  test('stays out of collection when a back-dated payment does not lift its default', () => {
    const ended = opening({ defaulted, collectionEndedAt: '2027-08-01' });
    expect(replayLoan(terms, [ended, pay('2027-03-01', rubles(1))], UPGRADE)).toMatchObject({
      status: 'default',
      collectionEndedAt: '2027-08-01',
    });
  });

  test('keeps a default that came on the day of the upgrade', () => {
    const state = replayLoan(
      terms,
      [opening({ date: '2027-02-17', defaulted: { ...defaulted, date: '2027-02-17' } })],
      UPGRADE,
    );
    expect(state.defaulted.date).toBe('2027-02-17');
  });
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, daysBetween, earlierDay, laterDay } from '../calendar';
import { issuedLoan, later } from './fixtures';
import { anyLife } from './randomLives';
import { withoutPayment } from './repayments';
import { replayLoan } from './replay';
import { reviseLoan } from './revision';

const RUNS = { seed: 2027, numRuns: 100 };

/** Enters each event on its own day or up to `delay` days later, and none after `today`. */
function entering(loan, events, today, delay = () => 0) {
  for (const event of events) {
    const day = earlierDay(today, addDays(laterDay(loan.state.today, event.date), delay()));
    // The borrower's own requests carry the time at which they were made. The time of a payment's entry is staff's.
    const { length } = loan.records.journal.events;
    loan = later(loan, day, event.kind === 'payment' ? { ...event, enteredAt: length } : event);
  }
  return loan;
}

test('the order and the day in which events are entered never change the debt', () => {
  fc.assert(
    fc.property(anyLife, fc.gen(), ({ terms, events, today }, any) => {
      const debt = replayLoan(terms, events, today);
      const shuffled = any(fc.shuffledSubarray, events, { minLength: events.length });
      const entered = entering(issuedLoan(terms), shuffled, today, () => any(fc.nat, 30));

      expect(replayLoan(terms, shuffled, today)).toEqual(debt);
      expect(later(entered, today).state).toMatchObject(debt);
    }),
    RUNS,
  );
});

test('a payment and its reversal change nothing for the borrower, whatever happens between them', () => {
  fc.assert(
    fc.property(anyLife, fc.gen(), ({ terms, events, today }, any) => {
      const date = addDays(terms.issuedAt, any(fc.nat, daysBetween(terms.issuedAt, today)));
      const wrong = { kind: 'payment', id: 'wrong', date, amount: 1 + any(fc.nat, 2 * terms.amount) };
      const reversedAfter = any(fc.nat, events.length);
      const before = events.slice(0, reversedAfter).toSpliced(any(fc.nat, reversedAfter), 0, wrong);

      const { records, state } = entering(issuedLoan(terms), before, today);
      const edit = { events: withoutPayment(records.journal.events, wrong.id, wrong.amount) };
      const after = entering(reviseLoan(records, edit, state.today), events.slice(reversedAfter), today);

      expect(later(after, today).state).toMatchObject(replayLoan(terms, events, today));
    }),
    RUNS,
  );
});

test('what has been paid by the end of a day stays as it is, whatever later days bring', () => {
  fc.assert(
    fc.property(anyLife, ({ terms, events, today }) => {
      const { applied } = replayLoan(terms, events, addDays(today, 1));
      for (const day of events.flatMap(({ date }) => [date, addDays(date, 1)]))
        expect(replayLoan(terms, events, day).applied).toEqual(applied.filter(({ date }) => date <= day));
    }),
    RUNS,
  );
});

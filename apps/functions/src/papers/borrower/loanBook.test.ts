import { addDays, daysBetween, eventsOfKind, rubles, stateOn, sum, totalOf } from '@lepta/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { issuedLoan } from '../../../../../packages/domain/src/servicing/fixtures';
import { anyLife } from '../../../../../packages/domain/src/servicing/randomLives';
import { loanBook } from './loanBook';
import { monthsOf } from './months';
import { closingPrice, moneyHeld, NO_TURNOVER } from './turnover';

function bookOf(terms, events, returns = []) {
  const { records } = issuedLoan(terms);
  const lived = {
    ...records,
    loan: { ...records.loan, fee: 15_000_00 },
    journal: { ...records.journal, events },
  };
  return { records: lived, book: loanBook(lived, { earlierPayments: [], returns }) };
}

test('whatever a loan lives through, its periods join up and every ruble is accounted for', () => {
  const cuts = fc.array(fc.nat(), { maxLength: 4 });
  fc.assert(
    fc.property(anyLife, fc.nat(12), cuts, ({ terms, events: entered, today }, reversed, offsets) => {
      const events = entered.filter((event) => event !== eventsOfKind(entered, 'payment')[reversed]);
      const { excess } = stateOn(bookOf(terms, events).records, today);
      const { records, book } = bookOf(terms, events, [{ date: today, amount: excess }]);
      const days = daysBetween(terms.issuedAt, today) + 1;
      const ends = new Set(
        [...offsets.map((offset) => addDays(terms.issuedAt, offset % days)), today].sort(),
      );

      let [from, balance] = ['2000-01-01', NO_TURNOVER.closing];
      for (const to of ends) {
        const { opening, accrued, paid, flows, closing } = book.turnover({ from, to });
        const operations = book.operations({ from, to });
        const listed = (wanted) =>
          sum(operations.filter(({ kind }) => kind === wanted).map(({ amount }) => amount));
        const sent = eventsOfKind(events, 'payment').filter(({ date }) => date >= from && date <= to);

        expect(opening).toEqual(balance);
        expect(closingPrice(closing)).toBe(stateOn(records, to).payoff);
        for (const part of ['principal', 'interest', 'charge']) {
          expect(Math.min(accrued[part], paid[part], closing[part])).toBeGreaterThanOrEqual(0);
          expect(opening[part] + accrued[part] - paid[part] - (part === 'charge' ? flows.waived : 0)).toBe(
            closing[part],
          );
          expect(sum(operations.map(({ parts }) => parts?.[part] ?? 0))).toBe(paid[part]);
        }
        expect(flows.transferred).toBe(sum(sent.map(({ amount }) => amount)));
        expect(moneyHeld(opening) + flows.transferred - totalOf(paid) - flows.returned).toBe(
          moneyHeld(closing),
        );
        for (const [kind, amount] of Object.entries(flows)) expect(listed(kind)).toBe(amount);
        expect(listed('paidOut') + flows.fee).toBe(accrued.principal);
        [from, balance] = [addDays(to, 1), closing];
      }

      // A late charge outlives the loan until it is paid or waived.
      const { repaidAt, lateCharge: charge } = stateOn(records, today);
      if (repaidAt) expect(balance).toEqual({ ...NO_TURNOVER.closing, charge });
    }),
    { numRuns: 300 },
  );
});

test('interest belongs to the month in which it accrues, and a payment to the month of its bank date', () => {
  const terms = { issuedAt: '2027-03-10', amount: rubles(365_000), rate: 10, scheduleType: 'bullet' };
  const { book } = bookOf(terms, [{ kind: 'payment', date: '2027-03-31', amount: rubles(3_100) }]);
  expect(monthsOf({ from: '2027-03-01', to: '2027-05-05' }).map(book.turnover)).toMatchObject([
    { accrued: { interest: rubles(2_100) }, paid: { interest: 0 }, closing: { waiting: rubles(3_100) } },
    { accrued: { interest: rubles(3_000) }, paid: { interest: rubles(3_100) }, closing: { waiting: 0 } },
    { accrued: { interest: rubles(500) }, closing: { interest: rubles(2_500) } },
  ]);
});

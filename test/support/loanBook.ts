import { addDays, dueNow, macroOf, RATINGS, rubles, SCHEDULE_TYPES, type Revision } from '@lepta/domain';
import fc from 'fast-check';
import { inChunks } from '../../apps/functions/src/core/jobs/chunks';
import type { Platform } from '../../dev/driver/platform';
import { issuedLoan, later, paying } from '../../packages/domain/src/servicing/fixtures';

const anyStory = fc.record({
  age: fc.oneof(fc.nat(400), fc.nat(1400)),
  amount: fc.integer({ min: rubles(500_000), max: rubles(30_000_000) }),
  rate: fc.integer({ min: 1200, max: 4500 }).map((points) => points / 100),
  termMonths: fc.integer({ min: 3, max: 24 }),
  scheduleType: fc.constantFrom(...SCHEDULE_TYPES),
  rating: fc.constantFrom(...RATINGS),
  /** What the borrower does after so many installments. */
  turn: fc.constantFrom('none', 'none', 'payoff', 'restructure', 'stop', 'recoverPart', 'recoverAll'),
  turnAfter: fc.nat(8),
});

/** Loans of the last four years, in every state, as they stand on `today`. */
export const randomBook = (size: number, today: string): Revision[] =>
  fc.sample(anyStory, { seed: 7, numRuns: size, unbiased: true }).map((story, index) => {
    const { age, turn, turnAfter, ...terms } = story;
    const id = `loan${index}`;
    let life = issuedLoan({
      ...terms,
      id,
      macroRating: macroOf(terms.rating),
      issuedAt: addDays(today, -age),
    });
    for (let paid = 0; life.state.unpaid[0]?.dueDate <= today; paid++) {
      const date = life.state.unpaid[0].dueDate;
      const move = paid === turnAfter ? turn : 'none';
      life = later(life, date);
      if (move === 'none') life = paying(life, dueNow(life.state), date);
      else if (move === 'payoff') life = paying(life, life.state.payoff, date);
      else if (move === 'restructure')
        life = later(life, date, { kind: 'restructuring', date, months: 12, holidayMonths: 2 });
      else {
        const recoveredOn = addDays(date, 150);
        if (move === 'stop' || recoveredOn > today) break;
        const { payoff } = later(life, recoveredOn).state;
        life = paying(life, move === 'recoverAll' ? payoff : Math.floor(payoff / 3), recoveredOn);
      }
    }
    return later(life, today);
  });

/** Stores their records, with no ledger behind them. */
export async function keepBook({ store }: Platform, book: Revision[]) {
  for (const chunk of inChunks(book, 100))
    await store.guarded((work) => {
      for (const { records } of chunk) {
        work.set('loans', records.loan);
        work.set('loanJournals', records.journal);
        for (const schedule of records.schedules) work.set('schedules', schedule);
      }
    });
}

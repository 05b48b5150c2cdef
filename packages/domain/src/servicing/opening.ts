import { earlierDay, laterDay, type Day } from '../calendar';
import { sum, type Kopecks } from '../money';
import type { LoanEvent, OpeningEvent } from './events';
import type { RunningDebt } from './runningDebt';
import { totalOf } from './schedule';

export const receivedBefore = ({ applied, unapplied, reversed }: OpeningEvent): Kopecks =>
  sum(applied.map(totalOf)) + unapplied - reversed;

interface Opened {
  /** The day from which to replay. It is before the opening if a correction reaches back that far. */
  from: Day;
  /** What the opening holds and the debt does not yet, to be replayed among the loan's events. */
  rest: LoanEvent[];
}

/** Sets a new debt to its opening state, less what has since been reversed. */
export function open(debt: RunningDebt, opening: OpeningEvent, firstPaidAt?: Day): Opened {
  const kept = [...opening.applied];
  const received = receivedBefore(opening);
  while (kept.length > 0 && sum(kept.map(totalOf)) > received) kept.pop();
  const undone = opening.applied.slice(kept.length);

  const spent = sum(kept.map(totalOf));
  debt.waiting = spent;
  for (const { kind, date, ...parts } of kept) {
    debt.apply(kind, date, parts);
    if (kind === 'installment') debt.unpaid.shift();
    if (kind === 'payoff') debt.unpaid = [];
  }
  let settledAt = kept.at(-1)?.date ?? debt.terms.issuedAt;

  const { defaulted, collectionEndedAt, lastPaidAt } = opening;
  // A payment made before the default decides it again, unless a recovery has been built on it.
  if (defaulted && (!firstPaidAt || firstPaidAt > defaulted.date || kept.at(-1)?.kind === 'recovery')) {
    debt.defaulted = {
      ...defaulted,
      interest: defaulted.interest + sum(undone.map((each) => each.interest)),
    };
    settledAt = [defaulted.date, defaulted.interestFrom].reduce(laterDay, settledAt);
  }
  if (debt.principal + debt.interestOn(settledAt) === 0) debt.repaidAt = settledAt;

  // What is left of a sum that a reversal has undone was there on the day when that sum was applied.
  const undoneAt = undone[0]?.date;
  const rest: LoanEvent[] = [
    { kind: 'payment', date: undoneAt ?? lastPaidAt ?? opening.date, amount: received - spent },
  ];
  if (collectionEndedAt) rest.push({ kind: 'collection-end', date: collectionEndedAt });
  const corrected = [firstPaidAt, undoneAt].filter((date) => date !== undefined);
  return { from: laterDay(settledAt, corrected.reduce(earlierDay, opening.date)), rest };
}

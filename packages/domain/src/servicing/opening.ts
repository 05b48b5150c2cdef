import { earlierDay, laterDay, type Day } from '../calendar';
import { sum, type Kopecks } from '../money';
import type { OpeningEvent } from './events';
import type { RunningDebt } from './runningDebt';
import { totalOf } from './schedule';

export const receivedBefore = ({ applied, unapplied, reversed }: OpeningEvent): Kopecks =>
  sum(applied.map(totalOf)) + unapplied - reversed;

/**
 * Sets a new debt to its opening state, less what has since been reversed, and returns the day from which to
 * replay it. That is earlier than the opening if a payment has come to light that was made before it.
 */
export function open(debt: RunningDebt, opening: OpeningEvent, firstPaidAt: Day = opening.date): Day {
  const kept = [...opening.applied];
  const received = receivedBefore(opening);
  while (kept.length > 0 && sum(kept.map(totalOf)) > received) kept.pop();
  const undone = opening.applied.slice(kept.length);

  debt.waiting = received;
  for (const { kind, date, ...parts } of kept) {
    debt.apply(kind, date, parts);
    if (kind === 'installment') debt.unpaid.shift();
    if (kind === 'payoff') debt.unpaid = [];
  }
  let settledAt = kept.at(-1)?.date ?? debt.terms.issuedAt;

  const { defaulted } = opening;
  // A payment made before the default decides it again, unless a recovery has been built on it.
  if (defaulted && (firstPaidAt > defaulted.date || kept.at(-1)?.kind === 'recovery')) {
    debt.defaulted = {
      ...defaulted,
      interest: defaulted.interest + sum(undone.map((each) => each.interest)),
    };
    debt.collectionEndedAt = opening.collectionEndedAt;
    settledAt = [defaulted.date, defaulted.interestFrom].reduce(laterDay, settledAt);
  }
  if (debt.principal + debt.interestOn(settledAt) === 0) debt.repaidAt = settledAt;
  return laterDay(settledAt, earlierDay(firstPaidAt, opening.date));
}

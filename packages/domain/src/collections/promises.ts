import { earlierDay, moscowDay, type Day } from '../calendar';
import { sum } from '../money';
import { eventsOfKind } from '../servicing/events';
import { stateOn, type LoanRecords } from '../servicing/records';
import type { LoanState } from '../servicing/state';
import type { JudgedPromise, PromiseToPay } from './model';

export const isPastPayBy = ({ payBy, today }: LoanState): boolean => payBy !== null && payBy < today;

/** Whether any of these days ended with nothing late. Only an event clears arrears. */
export function wasCured(records: LoanRecords, from: Day, to: Day): boolean {
  const days = records.journal.events.map(({ date }) => date).filter((date) => date > from && date <= to);
  return [...new Set([from, ...days])].some((date) => !isPastPayBy(stateOn(records, date)));
}

/**
 * Money counts by the bank's date, from the day of the call through the promised day, unless it was in the books
 * before the call. Clearing the arrears in that time keeps a promise of any sum.
 */
export function judgePromise(promise: PromiseToPay, records: LoanRecords, today: Day): JudgedPromise {
  const { amount, by, madeAt } = promise;
  const madeOn = moscowDay(madeAt);
  const payments = eventsOfKind(records.journal.events, 'payment').filter(
    ({ date, enteredAt = 0 }) => date >= madeOn && date <= by && enteredAt >= madeAt,
  );
  const paid = sum(payments.map((payment) => payment.amount));
  const isKept = paid >= amount || wasCured(records, madeOn, earlierDay(by, today));
  return { amount, by, madeAt, paid, status: isKept ? 'kept' : today > by ? 'broken' : 'open' };
}

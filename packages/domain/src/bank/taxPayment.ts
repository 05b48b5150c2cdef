import { laterDay, type Day } from '../calendar';
import { dottedDate } from '../format';
import { sum, type Kopecks } from '../money';
import type { TaxPeriod, TaxSpan } from '../tax/model';
import { addWorkingDays, type WorkingCalendar } from '../workingDays';
import type { Payout } from './model';

/** `01–22.03.2027`. */
export const taxPeriodName = ({ from, to }: TaxSpan): string => `${from.slice(8)}–${dottedDate(to)}`;

/** What an order of tax leaves on the operator's tax account, once it has settled. */
export const taxLeftBy = ({ amount, paidAgain = 0, sentBack = 0 }: Payout): Kopecks =>
  amount + paidAgain - sentBack;

/** What all the payouts of one period come to. */
export function taxPaymentOf(
  payouts: readonly Payout[],
): Pick<TaxPeriod, 'sent' | 'paid' | 'paidOn' | 'payoutId'> {
  const standing = payouts
    .filter((payout) => payout.status !== 'failed' && taxLeftBy(payout) > 0)
    .sort((a, b) => a.createdAt - b.createdAt);
  const paid = sum(standing.filter(({ settledOn }) => settledOn).map(taxLeftBy));
  // Of two orders for the same tax, the first to be paid sets the day, whichever comes back.
  const days = payouts.flatMap(({ settledOn, paidTwice }) => (settledOn && !paidTwice ? settledOn : []));
  return {
    sent: sum(standing.map(taxLeftBy)),
    paid,
    paidOn: paid > 0 && days.length > 0 ? days.reduce(laterDay) : null,
    payoutId: standing.at(-1)?.id ?? null,
  };
}

const REMINDER_WORKING_DAYS = 2;

/** Whether staff should be reminded of a deadline. */
export function taxUrgency(deadline: Day, today: Day, calendar: WorkingCalendar): 'near' | 'missed' | null {
  if (today > deadline) return 'missed';
  return addWorkingDays(today, REMINDER_WORKING_DAYS, calendar) >= deadline ? 'near' : null;
}

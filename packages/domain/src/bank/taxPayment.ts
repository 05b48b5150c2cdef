import { laterDay, type Day } from '../calendar';
import { dottedDate } from '../format';
import { sum } from '../money';
import type { TaxPeriod, TaxSpan } from '../tax/model';
import { addWorkingDays, type WorkingCalendar } from '../workingDays';
import type { Payout } from './model';

/** `01–22.03.2027`. */
export const taxPeriodName = ({ from, to }: TaxSpan): string => `${from.slice(8)}–${dottedDate(to)}`;

/** What all the payouts of one period come to. */
export function taxPaymentOf(
  payouts: readonly Payout[],
): Pick<TaxPeriod, 'sent' | 'paid' | 'paidOn' | 'payoutId'> {
  const standing = payouts
    .filter(({ status, sentBack }) => status !== 'failed' && !sentBack)
    .sort((a, b) => a.createdAt - b.createdAt);
  const days = standing.flatMap(({ settledOn, paidTwice }) => (settledOn && !paidTwice ? settledOn : []));
  return {
    sent: sum(standing.map(({ amount }) => amount)),
    paid: sum(standing.map(({ amount, settledOn }) => (settledOn ? amount : 0))),
    paidOn: days.length > 0 ? days.reduce(laterDay) : null,
    payoutId: standing.at(-1)?.id ?? null,
  };
}

const REMINDER_WORKING_DAYS = 2;

/** Whether staff should be reminded of a deadline. */
export function taxUrgency(deadline: Day, today: Day, calendar: WorkingCalendar): 'near' | 'missed' | null {
  if (today > deadline) return 'missed';
  return addWorkingDays(today, REMINDER_WORKING_DAYS, calendar) >= deadline ? 'near' : null;
}

import type { Day, Kopecks, TaxPeriod } from '@lepta/domain';

export type TaxStanding =
  'running' | 'closing' | 'incomplete' | 'nothing' | 'due' | 'sent' | 'overdue' | 'paid' | 'paidLate';

/** What the bank has yet to pay of a period. A closing period's sum is not known. */
export const unpaidOf = ({ status, payable, paid }: TaxPeriod): Kopecks =>
  status === 'closing' ? 0 : payable - paid;

/** From the day `leftOutFrom`, periods lack some wallet's tax. */
export function standingOf(period: TaxPeriod, today: Day, leftOutFrom?: Day): TaxStanding {
  const { status, payable, sent, paidOn, deadline } = period;
  if (unpaidOf(period) > 0) {
    if (today > deadline) return 'overdue';
    return sent < payable ? 'due' : 'sent';
  }
  if (status !== 'closed') return status;
  if (leftOutFrom && period.to >= leftOutFrom) return 'incomplete';
  if (!paidOn) return 'nothing';
  return paidOn > deadline ? 'paidLate' : 'paid';
}

import type { Day } from '../calendar';
import { sum, type Kopecks } from '../money';
import { totalOf } from './schedule';
import type { LoanState } from './state';

/** The figures by which one schedule of a loan is compared with another. */
export interface Outlook {
  monthsLeft: number;
  nextPayment: Kopecks;
  lastDueDate: Day | null;
  /** Paid and still to pay, if the rest comes on time. */
  totalInterest: Kopecks;
}

export const outlookOf = ({ unpaid, applied }: LoanState): Outlook => ({
  monthsLeft: unpaid.length,
  nextPayment: unpaid[0] ? totalOf(unpaid[0]) : 0,
  lastDueDate: unpaid.at(-1)?.dueDate ?? null,
  totalInterest: sum([...applied, ...unpaid].map(({ interest }) => interest)),
});

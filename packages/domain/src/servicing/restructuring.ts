import { moscowDay, type Day, type Instant } from '../calendar';
import type { Kopecks } from '../money';
import type { ServicingRefusal } from './contract';
import { isOnSchedule } from './debt';
import type { RestructuringEvent } from './events';
import { outlookOf, type Outlook } from './outlook';
import { stateOn, type LoanRecords } from './records';
import type { LoanState } from './state';

export const RESTRUCTURING_LIMITS = { months: 36, holidayMonths: 6, offerDays: 14, requestsADay: 3 } as const;

export type NewTerm = Pick<RestructuringEvent, 'months' | 'holidayMonths'>;

/** The latest talks about a loan's restructuring. By loan id. Its borrower and staff read it. */
export interface Restructuring extends NewTerm {
  id: string;
  borrowerId: string;
  companyName: string;
  /** Staff decline, and the borrower withdraws. */
  status: 'asked' | 'offered' | 'accepted' | 'declined' | 'withdrawn';
  /** Why the borrower asked, or why staff declined. */
  reason: string | null;
  /** The last day on which an offer can be accepted. */
  lastDay: Day | null;
  updatedAt: Instant;
}

export const isOnOffer = ({ status, lastDay }: Restructuring, today: Day): boolean =>
  status === 'offered' && lastDay !== null && today <= lastDay;

export const isUnderTalks = (talks: Restructuring, today: Day): boolean =>
  talks.status === 'asked' || isOnOffer(talks, today);

/** What the borrower agrees to. */
export interface RestructuringQuote extends NewTerm, Outlook {
  /** Interest owed today, which joins the first new installment. */
  carried: Kopecks;
  /** It stays owed. */
  lateCharge: Kopecks;
}

interface PlannedRestructuring {
  event: RestructuringEvent;
  quote: RestructuringQuote;
  before: LoanState;
  after: LoanState;
}

/** The loan as it would be if this were accepted now. */
export function planRestructuring(
  records: LoanRecords,
  { months, holidayMonths }: NewTerm,
  now: Instant,
): PlannedRestructuring | ServicingRefusal {
  const date = moscowDay(now);
  const before = stateOn(records, date);
  if (!isOnSchedule(before)) return { reason: 'loan-not-on-schedule' };
  const event: RestructuringEvent = { kind: 'restructuring', date, enteredAt: now, months, holidayMonths };
  const after = stateOn(records, date, [event]);
  const quote = {
    months,
    holidayMonths,
    carried: before.interest,
    lateCharge: after.lateCharge,
    ...outlookOf(after),
  };
  return { event, quote, before, after };
}

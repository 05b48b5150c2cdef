import { DAY, startOfMoscowDay, type Instant } from '../calendar';
import { ISSUE_WITHIN_DAYS } from '../servicing/debt';
import { addWorkingDays, type WorkingCalendar } from '../workingDays';
import type { Loan, LoanFile } from './model';

/** After a failed payout, the borrower has at least this long to correct the account. */
const CORRECT_WITHIN_WORKING_DAYS = 3;

/** When a funded loan is cancelled, unless its payout is in flight. Null until it is funded. */
export function payoutDeadline(
  { fundedAt }: Pick<Loan, 'fundedAt'>,
  { payoutFailedOn }: Pick<LoanFile, 'payoutFailedOn'>,
  calendar: WorkingCalendar,
): Instant | null {
  if (fundedAt === null) return null;
  const usual = fundedAt + ISSUE_WITHIN_DAYS * DAY;
  if (!payoutFailedOn) return usual;
  const lastDay = addWorkingDays(payoutFailedOn, CORRECT_WITHIN_WORKING_DAYS, calendar);
  return Math.max(usual, startOfMoscowDay(lastDay) + DAY - 1);
}

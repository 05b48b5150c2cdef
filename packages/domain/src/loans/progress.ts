import { addDays, DAY, moscowDay, startOfMoscowDay, type Day, type Instant } from '../calendar';
import { refuse } from '../commands/refusal';
import { LOAN_LIMITS } from './limits';
import type { Loan, LoanStatus } from './model';

/** A loan's status, with `review` split by whose move it is. */
export type LoanStage = LoanStatus | 'offered' | 'accepted';

export function stageOf({ status, termsOfferedAt, termsAcceptedAt }: Loan): LoanStage {
  if (status !== 'review' || termsOfferedAt === null) return status;
  return termsAcceptedAt === null ? 'offered' : 'accepted';
}

/** The borrower may name another account from acceptance until a payout is on its way. */
export const canChangePayoutAccount = (loan: Loan): boolean =>
  ['accepted', 'fundraising', 'funded'].includes(stageOf(loan)) && loan.payoutId === null;

/** When fundraising ends: after the usual time, or as `lastDay` does in Moscow. */
export function fundraisingDeadline(now: Instant, lastDay: Day | null): Instant {
  const { usual, max } = LOAN_LIMITS.fundraisingDays;
  if (lastDay === null) return now + usual * DAY;
  const earliest = addDays(moscowDay(now), 1);
  const latest = addDays(moscowDay(now), max);
  if (lastDay < earliest || lastDay > latest) refuse({ reason: 'deadline-out-of-range', earliest, latest });
  return startOfMoscowDay(lastDay) + DAY - 1;
}

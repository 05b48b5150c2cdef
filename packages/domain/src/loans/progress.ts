import { addDays, DAY, moscowDay, startOfMoscowDay, type Day, type Instant } from '../calendar';
import { refuse } from '../commands/refusal';
import { LOAN_LIMITS } from './limits';
import type { Loan, LoanStatus } from './model';

type ReviewStage = 'review' | 'offered' | 'accepted';

export function reviewStageOf({ termsOfferedAt, termsAcceptedAt }: Loan): ReviewStage {
  if (termsOfferedAt === null) return 'review';
  return termsAcceptedAt === null ? 'offered' : 'accepted';
}

/** A loan's status, with `review` split by whose move it is. */
export const stageOf = (loan: Loan): LoanStatus | ReviewStage =>
  loan.status === 'review' ? reviewStageOf(loan) : loan.status;

/** The borrower overpaid, and the bank failed the transfer that was to send the excess back. */
export const holdsExcess = ({ status, servicing }: Loan): boolean =>
  status === 'repaid' && !!servicing?.waiting;

/** The borrower may name another account while money is to be sent to it and is not yet on its way. */
export const canChangePayoutAccount = (loan: Loan): boolean =>
  holdsExcess(loan) ||
  (['accepted', 'fundraising', 'funded'].includes(stageOf(loan)) && loan.payoutId === null);

interface Milestone {
  name: 'applied' | 'reviewed' | 'accepted' | 'published' | 'funded' | 'issued' | 'repaid';
  reachedAt: Instant | Day | null;
  state: 'done' | 'current' | 'upcoming' | 'failed';
}

/** A loan's way from application to repayment. One that has stopped ends at the step that it failed. */
export function milestonesOf(loan: Loan): Milestone[] {
  const steps: [Milestone['name'], Milestone['reachedAt']][] = [
    ['applied', loan.createdAt],
    ['reviewed', loan.termsOfferedAt],
    ['accepted', loan.termsAcceptedAt],
    ['published', loan.publishedAt],
    ['funded', loan.fundedAt],
    ['issued', loan.issuedAt],
    ['repaid', loan.servicing?.repaidAt ?? null],
  ];
  const next = steps.findIndex(([, reachedAt]) => reachedAt === null);
  const stopped = ['rejected', 'cancelled', 'default'].includes(loan.status);
  return steps.slice(0, stopped ? next + 1 : undefined).map(([name, reachedAt], index) => {
    if (index === next) return { name, reachedAt, state: stopped ? 'failed' : 'current' };
    return { name, reachedAt, state: reachedAt === null ? 'upcoming' : 'done' };
  });
}

/** When fundraising ends: after the usual time, or as `lastDay` does in Moscow. */
export function fundraisingDeadline(now: Instant, lastDay: Day | null): Instant {
  const { usual, max } = LOAN_LIMITS.fundraisingDays;
  if (lastDay === null) return now + usual * DAY;
  const earliest = addDays(moscowDay(now), 1);
  const latest = addDays(moscowDay(now), max);
  if (lastDay < earliest || lastDay > latest) refuse({ reason: 'deadline-out-of-range', earliest, latest });
  return startOfMoscowDay(lastDay) + DAY - 1;
}

import { isDeepStrictEqual } from 'node:util';
import {
  installmentStatus,
  loanQueue,
  installmentId,
  totalOf,
  type IssuedLoan,
  type LoanChange,
  type StepTask,
} from '@lepta/domain';
import { enqueue } from '../core/jobs/handler';
import { notify } from '../core/messaging/notify';
import type { Work } from '../core/store/work';
import { payBorrower } from './borrowerPayouts';
import { arrearsNotice } from './notices';

function markInstallments(work: Work, before: IssuedLoan, { loan, installments }: LoanChange): void {
  for (let number = 1; number <= loan.termMonths; number++) {
    const status = installmentStatus(loan, number);
    if (status !== installmentStatus(before, number))
      work.update('repayments', installmentId(loan.id, number), { status });
  }
  for (const { number, interest, paidAt } of installments)
    work.update('repayments', installmentId(loan.id, number), { interest, paidAt });
}

function kindOf(change: LoanChange): StepTask['kind'] {
  if (totalOf(change) > 0) return 'payout';
  return change.loan.status === 'default' ? 'default' : 'overdue';
}

/** Drafts what an event did to a loan that `work` has read, and the job that takes it to the holders. */
export async function recordChange(work: Work, before: IssuedLoan, change: LoanChange): Promise<void> {
  const { loan, step, excess } = change;
  if (!step && isDeepStrictEqual(loan, before)) return;
  const { id: loanId, borrowerId, companyName, status, principalOutstanding, nextDueDate, servicing } = loan;
  work.update('loans', loanId, { status, principalOutstanding, nextDueDate, servicing });
  markInstallments(work, before, change);

  const notice = arrearsNotice(before.status, status);
  if (notice) notify(work, borrowerId, { kind: notice, loanId, companyName });
  if (step) enqueue(work, loanQueue(loanId), { kind: kindOf(change), loanId, step }, loan.investorsCount);
  if (excess > 0) await payBorrower(work, loan, 'excess', excess);
}

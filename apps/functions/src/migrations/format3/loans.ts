import { monthsPassedBy, standingAfter, type LoanFile, type Position } from '@lepta/domain';
import { overEach, type Pass } from '../../core/formats/migration';
import type { Work } from '../../core/store/work';
import { signContract } from '../../papers/contractSigning';
import { EARLIER_ASSIGNMENT_CLAUSES, EARLIER_LOAN_CLAUSES } from './clauses';

/**
 * The day of a failed payout was not kept, so its working days run from the upgrade. An earlier reason for
 * cancelling was not written for the borrower, and stays in the audit trail.
 */
async function completeFile(work: Work, file: LoanFile): Promise<void> {
  if (Object.hasOwn(file, 'cancelReason')) return;
  const awaitsAccount =
    file.payoutFailure !== null && (await work.need('loans', file.id)).status === 'funded';
  work.update('loanFiles', file.id, {
    payoutFailedOn: awaitsAccount ? work.today : null,
    cancelReason: null,
  });
}

async function recordAssignment(
  work: Work,
  { id, source, investorId, terms, purchasedAt }: Position,
): Promise<void> {
  if (source !== 'secondary' || (await work.get('contracts', id))) return;
  // Nothing traded while an installment was due, so all that had fallen due by the purchase were paid.
  const standing = standingAfter(monthsPassedBy(terms.issuedAt, purchasedAt), terms);
  const purchase = { standing, schedules: 1 };
  await signContract(work, { id, signerId: investorId, clauses: EARLIER_ASSIGNMENT_CLAUSES, purchase });
}

export const filesAndContracts: Pass[] = [
  overEach('loanFiles', completeFile),
  overEach('loans', async (work, { id, borrowerId, termsAcceptedAt }) => {
    if (termsAcceptedAt !== null && !(await work.get('contracts', id)))
      await signContract(work, { id, signerId: borrowerId, clauses: EARLIER_LOAN_CLAUSES });
  }),
  overEach('positions', recordAssignment),
];

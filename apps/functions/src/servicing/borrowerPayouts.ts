import assert from 'node:assert';
import { isIssued, refuse, type Kopecks, type Payout, type Revision } from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import { notifyAndSend } from '../core/messaging/notify';
import type { Work } from '../core/store/work';
import { idleFundedLoan } from './cancel';
import { requireEligibleBorrower } from './eligibility';
import { payBorrower, requirePayoutAccount } from './payBorrower';
import { editJournal } from './revise';

/** Records that this much of a loan's excess has left its account or, if negative, has come back to it. */
export const countAsReturned = (work: Work, loanId: string, amount: Kopecks): Promise<Revision> =>
  editJournal(work, loanId, ({ returned }) => ({ returned: returned + amount }));

export const orderLoanPayout: Handler<'orderLoanPayout'> = async (work, { loanId }) => {
  const loan = await idleFundedLoan(work, loanId);
  await requireEligibleBorrower(work, loan);
  await requirePayoutAccount(work, loan);
  const payoutId = await payBorrower(work, loan, 'loan', loan.amount - loan.fee);
  work.update('loans', loanId, { payoutId });
  work.update('loanFiles', loanId, { payoutFailure: null });
  return { payoutId };
};

export const returnExcess: Handler<'returnExcess'> = async (work, { loanId }) => {
  const loan = await work.need('loans', loanId);
  if (loan.status !== 'repaid' || !loan.servicing?.waiting) refuse({ reason: 'no-excess' });
  await requirePayoutAccount(work, loan);
  const payoutId = await payBorrower(work, loan, 'excess', loan.servicing.waiting);
  await countAsReturned(work, loanId, loan.servicing.waiting);
  work.update('loanFiles', loanId, { payoutFailure: null });
  return { payoutId };
};

/** The loan stays funded, or its excess waits on its account again, and the borrower can correct the account. */
export async function loanPayoutFailed(work: Work, payout: Payout, cause: string): Promise<void> {
  assert(payout.loanId, 'Not a payout to a borrower');
  const loan = await work.need('loans', payout.loanId);
  const { id: loanId, borrowerId, companyName } = loan;
  if (isIssued(loan)) {
    await countAsReturned(work, loanId, -payout.amount);
  } else {
    work.update('loans', loanId, { payoutId: null });
    work.update('loanFiles', loanId, { payoutFailedOn: work.today });
  }
  work.update('loanFiles', loanId, { payoutFailure: cause });
  notifyAndSend(work, borrowerId, { kind: 'loan-payout-failed', loanId, companyName });
}

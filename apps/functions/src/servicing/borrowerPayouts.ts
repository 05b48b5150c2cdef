import assert from 'node:assert';
import { isIssued, refuse, type Kopecks, type Loan, type Payout } from '@lepta/domain';
import { queuePayout } from '../transfers/queuePayout';
import type { Handler } from '../core/commands/handlers';
import { notify } from '../core/messaging/notify';
import type { Work } from '../core/store/work';
import { idleFundedLoan } from './cancel';

export async function payBorrower(
  work: Work,
  loan: Loan,
  kind: 'loan' | 'excess',
  amount: Kopecks,
): Promise<string> {
  const { payoutAccount, companyInn } = await work.need('loanFiles', loan.id);
  assert(payoutAccount, 'A loan is published only once its borrower has named an account');
  const payee = { ...payoutAccount, name: loan.companyName, inn: companyInn };
  return queuePayout(work, { kind, amount, payee, userId: loan.borrowerId, loanId: loan.id });
}

export const orderLoanPayout: Handler<'orderLoanPayout'> = async (work, { loanId }) => {
  const loan = await idleFundedLoan(work, loanId);
  const payoutId = await payBorrower(work, loan, 'loan', loan.amount - loan.fee);
  work.update('loans', loanId, { payoutId });
  work.update('loanFiles', loanId, { payoutFailure: null });
  return { payoutId };
};

export const returnExcess: Handler<'returnExcess'> = async (work, { loanId }) => {
  const loan = await work.need('loans', loanId);
  if (loan.status !== 'repaid' || !loan.servicing?.waiting) refuse({ reason: 'no-excess' });
  const payoutId = await payBorrower(work, loan, 'excess', loan.servicing.waiting);
  work.update('loans', loanId, { servicing: { ...loan.servicing, waiting: 0 } });
  work.update('loanFiles', loanId, { payoutFailure: null });
  return { payoutId };
};

/** The loan stays funded, or its excess waits on its account again, and the borrower can correct the account. */
export async function loanPayoutFailed(work: Work, payout: Payout, cause: string): Promise<void> {
  assert(payout.loanId, 'Not a payout to a borrower');
  const loan = await work.need('loans', payout.loanId);
  const { id: loanId, borrowerId, companyName } = loan;
  if (isIssued(loan)) work.add('loans', loanId, { servicing: { waiting: payout.amount } });
  else work.update('loans', loanId, { payoutId: null });
  work.update('loanFiles', loanId, { payoutFailure: cause });
  notify(work, borrowerId, { kind: 'loan-payout-failed', loanId, companyName });
}

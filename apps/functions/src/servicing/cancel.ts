import { refuse, type Loan } from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import { cancelByStaff } from '../investing/cancel';
import type { Work } from '../core/store/work';

/** A funded loan with no payout in flight. */
export async function idleFundedLoan(work: Work, loanId: string): Promise<Loan> {
  const loan = await work.need('loans', loanId);
  if (loan.status !== 'funded') refuse({ reason: 'loan-not-funded' });
  if (loan.payoutId) refuse({ reason: 'loan-payout-in-flight' });
  return loan;
}

export const cancelFundedLoan: Handler<'cancelFundedLoan'> = async (work, { loanId, reason }) => {
  await cancelByStaff(work, await idleFundedLoan(work, loanId), reason);
  return null;
};

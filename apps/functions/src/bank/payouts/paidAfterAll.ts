import { availableOf, loanAccountOf, type Kopecks, type Payout } from '@lepta/domain';
import { post, postUnlessZero } from '../../core/ledger/post';
import { notify } from '../../core/messaging/notify';
import type { Work } from '../../core/store/work';
import { countAsReturned } from '../../servicing/borrowerPayouts';

/** Makes a failed payout its loan's own again, if the loan still waits for one, and stops any later order. */
export async function reinstateLoanPayout(work: Work, payout: Payout): Promise<boolean> {
  const loan = payout.loanId ? await work.need('loans', payout.loanId) : null;
  if (loan?.status !== 'funded') return false;
  if (loan.payoutId) {
    const failure = `Заём выдан по поручению ${payout.reference}`;
    work.update('payouts', loan.payoutId, { status: 'failed', failure });
  }
  work.update('loans', loan.id, { payoutId: payout.id });
  work.update('loanFiles', loan.id, { payoutFailure: null });
  return true;
}

/** Moves what a payout's failure gave back to the operator, as far as it is still there, and returns how much. */
export async function takeRefundBack(work: Work, payout: Payout): Promise<Kopecks> {
  const { id: payoutId, kind, userId, loanId, returnedPaymentId, rowId: linkedId } = payout;
  const row = { type: 'correction', to: 'operator', loanId, linkedId } as const;
  let amount = 0;
  if (kind === 'withdrawal' && userId) {
    amount = Math.min(payout.amount, (await work.need('wallets', userId)).available);
    postUnlessZero(work, { ...row, type: 'withdrawal', amount, from: availableOf(userId) });
    notify(work, userId, { kind: 'withdrawal-settled', amount: payout.amount });
  } else if (kind === 'excess' && loanId) {
    // All of it has reached the borrower. The revision has the operator put back what the account did not hold.
    post(work, { ...row, type: 'payout', amount: payout.amount, from: loanAccountOf(loanId) });
    const { records, state } = await countAsReturned(work, loanId, payout.amount);
    const overpaid = Math.max(0, records.journal.returned - state.excess);
    amount = Math.max(0, payout.amount - overpaid);
  } else if (
    returnedPaymentId &&
    (await work.need('bankPayments', returnedPaymentId)).status === 'unmatched'
  ) {
    amount = payout.amount;
    postUnlessZero(work, { ...row, amount, from: 'unmatched' });
    work.update('bankPayments', returnedPaymentId, { status: 'returned', payoutId });
  }
  return amount;
}

import { loanQueue, type Loan } from '@lepta/domain';
import { recordLoan } from '../businesses/record';
import { commitEach } from '../core/jobs/commitEach';
import { enqueue } from '../core/jobs/handler';
import { notify, notifyAndSend } from '../core/messaging/notify';
import type { Work } from '../core/store/work';
import type { Sweep } from '../core/sweeps';
import { overHeldReservations } from './heldReservations';
import { release } from './reservations';

/** Cancels a loan that has not been issued, which `work` must have read. A job refunds its investors. */
export async function cancelLoan(
  work: Work,
  loan: Loan,
  because: NonNullable<Loan['cancelledBecause']>,
): Promise<void> {
  const { id: loanId, borrowerId, companyName } = loan;
  work.update('loans', loanId, { status: 'cancelled', cancelledBecause: because });
  await recordLoan(work, loanId);
  if (because !== 'withdrawn')
    notifyAndSend(work, borrowerId, { kind: 'loan-cancelled', loanId, companyName });
  if (loan.raised > 0) enqueue(work, loanQueue(loanId), { kind: 'refund', loanId }, loan.investorsCount);
}

/** Any investor reads the loan, so the reason goes in its file, for the borrower. */
export async function cancelByStaff(work: Work, loan: Loan, cancelReason: string): Promise<void> {
  await cancelLoan(work, loan, 'staff');
  work.update('loanFiles', loan.id, { cancelReason });
}

export const refund = overHeldReservations((work, held) => {
  for (const reservation of held) {
    const { investorId, loanId, companyName } = reservation;
    release(work, reservation, 'refunded');
    notify(work, investorId, { kind: 'loan-cancelled', loanId, companyName });
  }
});

export const cancelUnfundedLoans: Sweep = {
  schedule: 'everyMinute',
  run: (context) =>
    commitEach(
      context,
      context.store
        .collection('loans')
        .where('status', '==', 'fundraising')
        .where('fundraisingEndsAt', '<=', context.now)
        .orderBy('fundraisingEndsAt'),
      async (work, { id }) => {
        const loan = await work.need('loans', id);
        if (loan.status === 'fundraising') await cancelLoan(work, loan, 'deadline');
      },
    ),
};

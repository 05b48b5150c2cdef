import { loanQueue, type Reservation } from '@lepta/domain';
import { recordLoan } from '../businesses/record';
import { enqueue } from '../core/jobs/handler';
import { notify } from '../core/messaging/notify';
import { derivedId } from '../core/store/ids';
import type { Work } from '../core/store/work';
import { overHeldReservations } from './heldReservations';

export async function markFunded(work: Work, loanId: string): Promise<void> {
  const { borrowerId, companyName, investorsCount } = await work.need('loans', loanId);
  work.update('loans', loanId, { status: 'funded', fundedAt: work.now });
  await recordLoan(work, loanId);
  notify(work, borrowerId, { kind: 'loan-funded', loanId, companyName });
  enqueue(work, loanQueue(loanId), { kind: 'announce-funding', loanId }, investorsCount);
}

const noticeId = ({ id }: Reservation): string => derivedId('loan-funded', id);

export const announceFunding = overHeldReservations(async (work, held) => {
  await work.load(held.map((reservation) => ['notifications', noticeId(reservation)]));
  for (const reservation of held) {
    const { investorId, loanId, companyName } = reservation;
    const id = noticeId(reservation);
    if (!work.peek('notifications', id))
      notify(work, investorId, { kind: 'loan-funded', loanId, companyName }, id);
  }
});

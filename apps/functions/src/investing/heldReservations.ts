import type { InvestingTask, Reservation } from '@lepta/domain';
import type { JobHandler } from '../core/jobs/handler';
import type { ItemFacts } from '../core/jobs/setAside';
import { walkJob } from '../core/jobs/walkJob';
import type { Work } from '../core/store/work';

export const describeReservation = ({
  investorId,
  loanId,
  companyName,
  amount,
}: Reservation): Partial<ItemFacts> => ({
  userId: investorId,
  loanId,
  name: companyName,
  held: () => ({ reservation: amount }),
});

/** A job that works through a loan's held reservations, a chunk to a commit. */
export const overHeldReservations =
  (apply: (work: Work, held: Reservation[]) => void | Promise<void>): JobHandler<InvestingTask> =>
  (context, job) =>
    walkJob(context, job, {
      collection: 'reservations',
      where: (all) => all.where('loanId', '==', job.task.loanId).where('status', '==', 'held'),
      describe: describeReservation,
      apply: (work, found) =>
        apply(
          work,
          found.filter(({ status }) => status === 'held'),
        ),
    });

import type { InvestingTask, Reservation } from '@lepta/domain';
import { walkPage } from '../core/jobs/chunks';
import type { JobHandler } from '../core/jobs/handler';
import type { Work } from '../core/store/work';

/** A job that works through a loan's held reservations, a chunk to a commit. */
export const overHeldReservations =
  (apply: (work: Work, held: Reservation[]) => void | Promise<void>): JobHandler<InvestingTask> =>
  (context, { task, cursor }) =>
    walkPage(context, {
      collection: 'reservations',
      where: (all) => all.where('loanId', '==', task.loanId).where('status', '==', 'held'),
      cursor,
      apply: (work, found) =>
        apply(
          work,
          found.filter(({ status }) => status === 'held'),
        ),
    });

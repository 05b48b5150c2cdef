import {
  availableOf,
  buildSchedule,
  loanAccountOf,
  receiptOf,
  takeStep,
  type Installment,
  type Position,
  type StepTask,
} from '@lepta/domain';
import { walkPage } from '../jobs/chunks';
import type { JobHandler, JobOf } from '../jobs/handler';
import { postUnlessZero } from '../ledger/post';
import { keepOfferInStep } from '../market/offers';
import { notify } from '../messaging/notify';
import { derivedId } from '../store/ids';
import type { Work } from '../store/work';
import { arrearsNotice } from './notices';
import { changePosition } from './positions';

function follow(work: Work, job: JobOf<StepTask>, position: Position, schedule: Installment[]): void {
  const { id: positionId, investorId, loanId, companyName, lo } = position;
  const { step } = job.task;
  const receipt = receiptOf(position, step, work.today);
  const after = takeStep(position, step, receipt);
  // While a position stays active its later installments are the same before and after, so they are left out.
  const staysActive = position.status === 'active' && after.status === 'active';
  changePosition(work, position, after, staysActive ? schedule.slice(0, step.paidInstallments) : schedule);
  keepOfferInStep(work, position, after);

  const row = { from: loanAccountOf(loanId), to: availableOf(investorId), loanId, positionId, companyName };
  for (const type of ['principal', 'interest'] as const)
    postUnlessZero(work, { ...row, id: derivedId(job.id, lo, type), type, amount: receipt[type] });

  const notice = arrearsNotice(position.group, step.status);
  if (notice) notify(work, investorId, { kind: notice, loanId, companyName }, derivedId(job.id, lo));
}

/** Takes one step of a loan to each position that has not been sold. It reads nothing but the positions. */
export const handStepToHolders: JobHandler<StepTask> = (context, job) => {
  const { loanId, step } = job.task;
  let schedule: Installment[] | undefined;
  return walkPage(context, {
    collection: 'positions',
    where: (all) => all.where('loanId', '==', loanId).where('sale', '==', null),
    cursor: job.cursor,
    apply(work, positions) {
      for (const position of positions) {
        if (position.step < step.number)
          follow(work, job, position, (schedule ??= buildSchedule(position.terms)));
      }
    },
  });
};

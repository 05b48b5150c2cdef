import assert from 'node:assert';
import {
  availableOf,
  buildSchedule,
  isIssued,
  loanAccountOf,
  loanPartOf,
  receiptOf,
  takeStep,
  type Installment,
  type Position,
  type StepTask,
} from '@lepta/domain';
import { walkPage } from '../core/jobs/chunks';
import type { JobHandler, JobOf } from '../core/jobs/handler';
import { postUnlessZero } from '../core/ledger/post';
import { keepOfferInStep } from '../market/offers';
import { notify } from '../core/messaging/notify';
import { derivedId } from '../core/store/ids';
import type { Work } from '../core/store/work';
import { arrearsNotice } from './notices';
import { changePosition } from '../portfolio/positions';

function follow(work: Work, job: JobOf<StepTask>, position: Position, schedule: Installment[]): void {
  const { id: positionId, investorId, loanId, companyName, lo } = position;
  const { step } = job.task;
  const receipt = receiptOf(position, step, work.today);
  const after = takeStep(position, step, receipt);
  // While a position stays active its later installments are the same before and after, so they are left out.
  const staysActive = position.status === 'active' && after.status === 'active';
  changePosition(work, position, after, staysActive ? schedule.slice(0, step.paidInstallments) : schedule);
  keepOfferInStep(work, position, after);

  const [from, to] = [loanAccountOf(loanId), availableOf(investorId)];
  for (const type of ['principal', 'interest'] as const) {
    const id = derivedId(job.id, lo, type);
    postUnlessZero(work, { id, type, amount: receipt[type], from, to, loanId, positionId, companyName });
  }

  const notice = arrearsNotice(position.group, step.status);
  if (notice) notify(work, investorId, { kind: notice, loanId, companyName }, derivedId(job.id, lo));
}

/** What a position has beside its loan's part, which is half of the document and is not fetched for each. */
const OWN_FIELDS = [
  'id',
  'investorId',
  'lo',
  'hi',
  'source',
  'createdAt',
  'purchasedAt',
  'purchasePrice',
  'principalBought',
  'interestBought',
  'status',
  'group',
  'step',
  'paidInstallments',
  'principalOutstanding',
  'received',
  'defaultedAt',
  'offer',
  'sale',
] as const;

/** Takes one step of a loan to each position that has not been sold. Of a holder it reads only the position. */
export const distribute: JobHandler<StepTask> = async (context, job) => {
  const { loanId, step } = job.task;
  const loan = await context.store.need('loans', loanId);
  assert(isIssued(loan));
  const [shared, schedule] = [loanPartOf(loan), buildSchedule(loan)];
  return walkPage(context, {
    collection: 'positions',
    where: (all) => all.where('loanId', '==', loanId).where('sale', '==', null),
    fields: OWN_FIELDS,
    cursor: job.cursor,
    apply(work, positions) {
      for (const own of positions)
        if (own.step < step.number) follow(work, job, Object.assign({}, shared, own), schedule);
    },
  });
};

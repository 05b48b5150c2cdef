import assert from 'node:assert';
import {
  availableOf,
  gatheredFrom,
  isIssued,
  loanAccountOf,
  loanPartOf,
  loanQueue,
  receiptOf,
  takeStep,
  taxAtCredit,
  type Day,
  type Kopecks,
  type LoanStep,
  type Position,
  type Receipt,
  type Schedule,
  type StepTask,
  type WorkingCalendar,
} from '@lepta/domain';
import { borrowerName } from '../core/borrowerName';
import type { JobHandler, JobOf } from '../core/jobs/handler';
import { walkJob } from '../core/jobs/walkJob';
import { post } from '../core/ledger/post';
import { keepOfferInStep } from '../market/offers';
import { notify } from '../core/messaging/notify';
import { derivedId } from '../core/store/ids';
import type { Reader } from '../core/store/store';
import type { Work } from '../core/store/work';
import { arrearsNotice } from './notices';
import { changePosition } from '../portfolio/positions';
import { readCalendar, scheduleOf } from '../portfolio/schedules';
import { withhold, withholdsOn } from '../tax/credit';

/** The versions of the schedule that positions stand on before a step, and after it. */
type Versions = Record<'before' | 'after', Schedule>;

const versionsOf = async (reader: Reader, { loanId, step }: StepTask): Promise<Versions> => ({
  before: await scheduleOf(reader, { loanId, scheduleVersion: step.earlierVersion }),
  after: await scheduleOf(reader, { loanId, ...step }),
});

/** Where only whole installments are paid, the later ones are the same before and after, and can be left out. */
function changedPart({ before, after }: Versions, position: Position, next: Position): Versions {
  const isPlain = ({ status, ahead }: Position): boolean =>
    status === 'active' && !ahead.principal && !ahead.interest;
  if (before !== after || !isPlain(position) || !isPlain(next)) return { before, after };
  const paid = {
    ...after,
    installments: after.installments.slice(0, Math.max(position.paidInstallments, next.paidInstallments)),
  };
  return { before: paid, after: paid };
}

const ROW_TYPES = { principal: 'principal', interest: 'interest', charge: 'lateCharge' } as const;

function taxed(receipt: Receipt): Receipt {
  const { date, interest, charge = 0 } = receipt;
  if (interest + charge === 0) return receipt;
  return { ...receipt, tax: taxAtCredit(interest, date) + taxAtCredit(charge, date) };
}

function follow(
  work: Work,
  job: JobOf<StepTask>,
  position: Position,
  versions: Versions,
  { withholding, calendar }: { withholding: boolean; calendar: WorkingCalendar | undefined },
): void {
  const { id: positionId, investorId, loanId, companyName, lo } = position;
  const { step } = job.task;
  assert(position.step === step.number - 1, 'The position has not taken the step before');
  assert(typeof investorId === 'string' && investorId, 'The position has no owner');
  const gross = receiptOf(position, step, work.today);
  const receipt = withholding && !position.heldByCompany ? taxed(gross) : gross;
  const { interest, charge = 0, tax } = receipt;
  const next = takeStep(position, step, receipt);
  const { before, after } = changedPart(versions, position, next);
  changePosition(work, { position, schedule: before }, { position: next, schedule: after }, calendar);
  keepOfferInStep(work, position, { position: next, schedule: versions.after });

  const [from, to] = [loanAccountOf(loanId), availableOf(investorId)];
  for (const part of ['principal', 'interest', 'charge'] as const) {
    const [type, amount] = [ROW_TYPES[part], receipt[part]];
    if (amount)
      post(work, {
        id: derivedId(job.id, lo, type),
        type,
        amount,
        from,
        to,
        loanId,
        positionId,
        companyName,
        tax: tax === undefined || part === 'principal' ? undefined : taxAtCredit(amount, work.today),
      });
  }
  if (tax !== undefined)
    withhold(work, position, { rowId: derivedId(job.id, lo, 'tax'), base: interest + charge, tax });
  work.add('wallets', investorId, { gathered: gatheredFrom(receipt) });

  const kind = arrearsNotice(position.group, step.status) ?? step.news;
  if (kind) notify(work, investorId, { kind, loanId, companyName }, derivedId(job.id, lo));
}

/** Drafts, in order, each step that the loan's other positions have taken and this one has not. */
export async function catchUp(work: Work, loanId: string, positionId: string): Promise<void> {
  const finished = await work.list(
    work.collection('jobs').where('queue', '==', loanQueue(loanId)).where('status', '==', 'done'),
  );
  const distributions = finished
    .flatMap(({ task, ...job }) => ('step' in task ? { ...job, task } : []))
    .sort((a, b) => a.task.step.number - b.task.step.number);
  const withholding = await withholdsOn(work, work.today);
  const calendar = await readCalendar(work);
  for (const job of distributions) {
    const position = await work.need('positions', positionId);
    if (position.status === 'sold' || position.step >= job.task.step.number) continue;
    follow(work, job, position, await versionsOf(work, job.task), { withholding, calendar });
  }
}

/** Principal is counted from where the position stands, so a later step's figure replaces an earlier one's. */
function heldFor(position: Position, step: LoanStep, today: Day): Record<string, Kopecks> {
  const { principal, interest, charge = 0 } = receiptOf(position, step, today);
  return { principal, [`step${step.number}`]: interest + charge };
}

/** What a position has beside its loan's part, which is half of the document and is not fetched for each. */
const OWN_FIELDS = [
  'id',
  'investorId',
  'heldByCompany',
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
  'scheduleVersion',
  'paidInstallments',
  'monthsLeft',
  'nextDueDate',
  'ahead',
  'restructured',
  'principalOutstanding',
  'received',
  'accruedByMonth',
  'writtenDownByMonth',
  'defaultedAt',
  'offer',
  'partSales',
  'sale',
] as const;

/** Takes one step of a loan to each position that has not been sold. Of a holder it reads only the position. */
export const distribute: JobHandler<StepTask> = async (context, job) => {
  const { loanId, step } = job.task;
  const records = context.store.scratch();
  const loan = await records.need('loans', loanId);
  assert(isIssued(loan));
  const shared = loanPartOf({ ...loan, companyName: await borrowerName(records, loan) });
  const versions = await versionsOf(records, job.task);
  const withholding = await withholdsOn(records, context.today);
  return walkJob(context, job, {
    collection: 'positions',
    where: (all) => all.where('loanId', '==', loanId).where('sale', '==', null),
    fields: OWN_FIELDS,
    describe: (own) => ({
      userId: own.investorId,
      loanId,
      name: shared.companyName,
      held: () => heldFor({ ...own, ...shared }, step, context.today),
    }),
    async apply(work, positions) {
      if (job.retrying) return catchUp(work, loanId, job.retrying.recordId);
      const calendar = positions.some(({ group }) => group === 'overdue')
        ? await readCalendar(records)
        : undefined;
      for (const own of positions) {
        if (own.step >= step.number) continue;
        follow(work, job, Object.assign({}, shared, own), versions, { withholding, calendar });
      }
    },
  });
};

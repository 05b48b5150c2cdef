import {
  checkFilters,
  isInArrears,
  isPublished,
  isRaising,
  JOB_STALLS_AFTER,
  type AutoInvestSettings,
  type AutoInvestTask,
  type BusinessMarks,
  type PublishedLoan,
} from '@lepta/domain';
import { allocate } from '../investing/allocation';
import { inChunks } from '../core/jobs/chunks';
import type { JobHandler, JobOf } from '../core/jobs/handler';
import type { Context } from '../core/services';
import { derivedId } from '../core/store/ids';
import { requireSoundLoan, setOrderAside } from './faults';
import { openLoans } from './openLoans';
import { autoOrder, isSoundStrategy, type AutoOutcome } from './order';
import { Shortlist } from './shortlist';
import { autoInvestInLoan, enabledAmong, goOnToMarket } from './triggers';

/** Each step has to read every candidate's settings to put them in order, so steps are long. */
const GROUPS_A_STEP = 200;
const LONGEST_STEP = JOB_STALLS_AFTER / 2;

async function loansOf(context: Context, { loanId }: AutoInvestTask): Promise<PublishedLoan[]> {
  if (!loanId) return context.store.list(openLoans(context));
  const loan = await context.store.get('loans', loanId);
  return loan && isPublished(loan) && isRaising(loan, context.now) ? [loan] : [];
}

async function candidatesOf(
  { store, services }: Context,
  { investorIds }: AutoInvestTask,
): Promise<AutoInvestSettings[]> {
  if (investorIds) return enabledAmong(store.scratch(), investorIds);
  const enabled: AutoInvestSettings[] = [];
  const switchedOn = store.collection('autoInvestSettings').where('enabled', '==', true);
  for await (const page of store.pages(switchedOn, services.tuning.pageSize)) enabled.push(...page);
  return enabled;
}

const placeOf = (loan: PublishedLoan): string => `${loan.fundraisingEndsAt} ${loan.id} `;

/** Sorts by loan, then by a hash of loan and investor, so nobody is always first. It is also the cursor. */
const turnOf = (loan: PublishedLoan, investorId: string): string =>
  placeOf(loan) + derivedId(loan.id, investorId);

/** Offers a loan to one group. To the run, a loan that is set aside is no longer open. */
async function offer(
  context: Context,
  job: JobOf<AutoInvestTask>,
  loan: PublishedLoan,
  marks: BusinessMarks | null,
  group: { id: string }[],
): Promise<AutoOutcome[]> {
  const endings = await allocate(
    context.services,
    group.map(({ id }) => autoOrder(loan, marks, id)),
  );
  const outcomes = endings.flatMap((ending) => (ending.status === 'fulfilled' ? ending.value : []));
  for (const [index, { id: investorId }] of group.entries()) {
    const ending = endings[index];
    if (ending?.status !== 'rejected') continue;
    const atFault = await setOrderAside(context, job, { loan, investorId }, ending.reason);
    if (atFault === 'loan') return [...outcomes, { loanWasOpen: false }];
  }
  return outcomes;
}

const run: JobHandler<AutoInvestTask> = async (context, job) => {
  const { services } = context;
  const loans = await loansOf(context, job.task);
  const candidates = loans.length > 0 ? await candidatesOf(context, job.task) : [];

  const shortlist = new Shortlist(context);
  const progress = { cursor: job.cursor ?? '', processed: 0 };
  let groups = 0;
  for (const loan of loans) {
    const afterLastTurn = `${placeOf(loan)}~`;
    if (afterLastTurn <= progress.cursor) continue;
    // Damaged settings go on to an order, which reports them.
    const willing = candidates.filter(
      (settings) => !isSoundStrategy(settings) || !checkFilters(settings, loan),
    );
    const line = (loans.length > 1 ? await shortlist.forLoan(loan, willing) : willing)
      .map(({ id }) => ({ id, turn: turnOf(loan, id) }))
      .filter(({ turn }) => turn > progress.cursor)
      .sort((a, b) => (a.turn < b.turn ? -1 : 1));
    const marks = line.length > 0 ? await context.store.get('businessMarks', loan.businessId) : null;
    for (const group of inChunks(isInArrears(marks, context.today) ? [] : line, services.tuning.chunkSize)) {
      if (groups === GROUPS_A_STEP) return progress;
      groups++;
      const outcomes = await offer(context, job, loan, marks, group);
      for (const { wallet } of outcomes) if (wallet) shortlist.remember(wallet);
      progress.cursor = group.at(-1)?.turn ?? progress.cursor;
      progress.processed += group.length;
      if (outcomes.some(({ loanWasOpen }) => !loanWasOpen)) break;
    }
    progress.cursor = afterLastTurn;
    if ((await services.clock()) > context.now + LONGEST_STEP) return progress;
  }
  await context.store.guarded((work) => goOnToMarket(work, job.task));
  return { ...progress, cursor: null };
};

/** A retry offers an investor the loans that are open today, or a loan to everyone. */
export const runAutoInvest: JobHandler<AutoInvestTask> = async (context, job) => {
  if (!job.retrying) return run(context, job);
  const { collection, recordId } = job.retrying;
  if (collection !== 'loans')
    return run(context, { ...job, task: { ...job.task, loanId: null, investorIds: [recordId] } });
  await requireSoundLoan(context.store, recordId);
  await context.store.guarded((work) => autoInvestInLoan(work, recordId));
  return { cursor: null, processed: 1 };
};

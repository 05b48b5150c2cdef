import {
  checkFilters,
  decideAutoPurchase,
  isPublished,
  isRaising,
  type AutoInvestSettings,
  type AutoInvestTask,
  type Buyer,
  type PublishedLoan,
} from '@lepta/domain';
import { allocate, isBrokenOrder } from '../investing/allocation';
import { inChunks } from '../jobs/chunks';
import type { JobHandler } from '../jobs/handler';
import type { Context, Services } from '../services';
import { derivedId } from '../store/ids';
import { openLoans } from './openLoans';
import { autoOrder, type AutoOutcome } from './order';
import { enabledAmong } from './triggers';

/** Each step has to read every candidate's settings to put them in order, so steps are long. */
const GROUPS_A_STEP = 200;

async function loansOf(context: Context, { loanId }: AutoInvestTask): Promise<PublishedLoan[]> {
  if (!loanId) return context.store.list(openLoans(context));
  const loan = await context.store.get('loans', loanId);
  return loan && isPublished(loan) && isRaising(loan, context.now) ? [loan] : [];
}

async function candidatesOf(
  { store }: Context,
  { investorIds }: AutoInvestTask,
): Promise<AutoInvestSettings[]> {
  if (investorIds) return enabledAmong(store.scratch(), investorIds);
  const enabled: AutoInvestSettings[] = [];
  for await (const page of store.pages(store.collection('autoInvestSettings').where('enabled', '==', true)))
    enabled.push(...page);
  return enabled;
}

/** Sorts by loan, then by a hash of loan and investor, so nobody is always first. It is also the cursor. */
const turnOf = (loan: PublishedLoan, investorId: string): string =>
  `${loan.fundraisingEndsAt} ${loan.id} ${derivedId(loan.id, investorId)}`;

/** Offers a loan to one group. An investor whose documents are broken must not hold up the whole queue. */
async function offer(services: Services, loanId: string, group: { id: string }[]): Promise<AutoOutcome[]> {
  const orders = group.map(({ id }) => autoOrder(loanId, id));
  return (await allocate(services, loanId, orders)).flatMap((ending, index) => {
    if (ending.status === 'fulfilled') return ending.value;
    if (!isBrokenOrder(ending.reason)) throw ending.reason;
    const fields = { loanId, uid: group[index]?.id, cause: String(ending.reason) };
    services.log.error('Auto-invest passed over an investor', fields);
    return [];
  });
}

export const runAutoInvest: JobHandler<AutoInvestTask> = async (context, job) => {
  const { services, now } = context;
  const loans = await loansOf(context, job.task);
  const candidates = loans.length > 0 ? await candidatesOf(context, job.task) : [];

  // Remembering each investor spares reading them again for loans that they cannot buy.
  const lastSeen = new Map<string, Buyer>();
  function mightBuy(settings: AutoInvestSettings, loan: PublishedLoan): boolean {
    const buyer = lastSeen.get(settings.id);
    if (!buyer) return !checkFilters(settings, loan);
    return !decideAutoPurchase(settings, buyer, { loan, own: false, reservation: null }, now).skip;
  }

  const progress = { cursor: job.cursor ?? '', processed: 0 };
  let groups = 0;
  for (const loan of loans) {
    const line = candidates
      .filter((settings) => mightBuy(settings, loan))
      .map(({ id }) => ({ id, turn: turnOf(loan, id) }))
      .filter(({ turn }) => turn > progress.cursor)
      .sort((a, b) => (a.turn < b.turn ? -1 : 1));
    for (const group of inChunks(line, services.tuning.chunkSize)) {
      if (groups++ === GROUPS_A_STEP) return progress;
      const outcomes = await offer(services, loan.id, group);
      for (const { buyer } of outcomes) if (buyer) lastSeen.set(buyer.wallet.id, buyer);
      progress.cursor = group.at(-1)?.turn ?? progress.cursor;
      progress.processed += group.length;
      if (outcomes.some(({ loanWasOpen }) => !loanWasOpen)) break;
    }
  }
  return { ...progress, cursor: null };
};

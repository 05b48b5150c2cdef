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
import pMap from 'p-map';
import { allocate, isBrokenOrder } from '../investing/allocation';
import { inChunks } from '../jobs/chunks';
import type { JobHandler } from '../jobs/handler';
import type { Context, Services } from '../services';
import { derivedId } from '../store/ids';
import { openLoans } from './openLoans';
import { autoOrder } from './order';
import { enabledAmong } from './triggers';

/** Each step has to read every candidate's settings to put them in order, so steps are long. */
const GROUPS_A_STEP = 200;

interface Candidate {
  settings: AutoInvestSettings;
  /** As this step last saw them, which spares reading them again for loans that they cannot buy. */
  buyer?: Buyer;
}

async function loansOf(context: Context, { loanId }: AutoInvestTask): Promise<PublishedLoan[]> {
  if (!loanId) return context.store.list(openLoans(context));
  const loan = await context.store.get('loans', loanId);
  return loan && isPublished(loan) && isRaising(loan, context.now) ? [loan] : [];
}

async function candidatesOf({ store }: Context, { investorIds }: AutoInvestTask): Promise<Candidate[]> {
  const found = investorIds
    ? await enabledAmong(store.scratch(), investorIds)
    : store.scan(store.collection('autoInvestSettings').where('enabled', '==', true));
  return pMap(found, (settings) => ({ settings }));
}

const mightBuy = ({ now }: Context, loan: PublishedLoan, { settings, buyer }: Candidate): boolean =>
  buyer
    ? !decideAutoPurchase(settings, buyer, { loan, own: false, reservation: null }, now).skip
    : !checkFilters(settings, loan);

/** Sorts by loan, then by a hash of loan and investor, so nobody is always first. It is also the cursor. */
const turnOf = (loan: PublishedLoan, { settings }: Candidate): string =>
  `${loan.fundraisingEndsAt} ${loan.id} ${derivedId(loan.id, settings.id)}`;

/** Offers the loan to one group, and says whether it is still open. */
async function offer(services: Services, loanId: string, group: Candidate[]): Promise<boolean> {
  const endings = await allocate(
    services,
    loanId,
    group.map(({ settings }) => autoOrder(loanId, settings.id)),
  );
  for (const [index, candidate] of group.entries()) {
    const ending = endings[index];
    if (ending?.status === 'rejected') {
      if (!isBrokenOrder(ending.reason)) throw ending.reason;
      services.log.error('Auto-invest passed over an investor', {
        loanId,
        uid: candidate.settings.id,
        cause: String(ending.reason),
      });
    } else if (ending?.value === 'loan-closed') return false;
    else if (ending?.value !== 'not-investing') candidate.buyer = ending?.value;
  }
  return true;
}

export const runAutoInvest: JobHandler<AutoInvestTask> = async (context, job) => {
  const { services } = context;
  const loans = await loansOf(context, job.task);
  const candidates = loans.length > 0 ? await candidatesOf(context, job.task) : [];
  let cursor = job.cursor ?? '';
  let processed = 0;
  let groups = 0;

  for (const loan of loans) {
    const line = candidates
      .filter((candidate) => mightBuy(context, loan, candidate))
      .map((candidate) => ({ candidate, turn: turnOf(loan, candidate) }))
      .filter(({ turn }) => turn > cursor)
      .sort((a, b) => (a.turn < b.turn ? -1 : 1));
    for (const group of inChunks(line, services.tuning.chunkSize)) {
      if (groups++ === GROUPS_A_STEP) return { cursor, processed };
      cursor = group.at(-1)?.turn ?? cursor;
      processed += group.length;
      if (
        !(await offer(
          services,
          loan.id,
          group.map(({ candidate }) => candidate),
        ))
      )
        break;
    }
  }
  return { cursor: null, processed };
};

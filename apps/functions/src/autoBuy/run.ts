import { JOB_STALLS_AFTER, type AutoBuyTask, type Kopecks, type MarketOffer } from '@lepta/domain';
import { AUTO_INVEST_QUEUE, isInvestingForAll, queueMatch } from '../autoInvest/triggers';
import { isolatingFaults } from '../core/jobs/faults';
import { enqueue, type JobHandler, type JobOf } from '../core/jobs/handler';
import type { Context } from '../core/services';
import type { Work } from '../core/store/work';
import type { Buyers } from './buyers';
import { cleanOffer } from './decide';
import { requireSoundOffer, setBuyerAside, setOfferAside } from './faults';
import { placeOrders, sellInGroups } from './orders';
import { scopeOf } from './scope';

const LONGEST_TURN = JOB_STALLS_AFTER / 2;

interface Match {
  context: Context;
  job: JobOf<AutoBuyTask>;
  buyers: Buyers;
  /** Borrowers' records and schedules, read once. They only spare orders, which read their own. */
  records: Work;
}

/** Commits one group's orders, and returns the principal that others could still buy. */
async function commitGroup(
  { context, buyers }: Match,
  offer: MarketOffer,
  group: string[],
  buyersAtFault: Map<string, unknown>,
): Promise<Kopecks> {
  let left = offer.principalOutstanding;
  async function commit(buyerIds: readonly string[]): Promise<void> {
    const done = await context.store.guarded(async (work) => ({
      work,
      left: await placeOrders(work, offer, buyerIds),
    }));
    buyers.remember(done.work, buyerIds);
    ({ left } = done);
  }
  await isolatingFaults(group, commit, async (buyerId, fault) => {
    // A damaged offer is not blamed on each of its buyers.
    await requireSoundOffer(context, offer.id);
    buyersAtFault.set(buyerId, fault);
    buyers.drop(buyerId);
  });
  return left;
}

/** It returns false if it broke off for auto-invest, whose large commits would keep losing to its small ones. */
async function sell(match: Match, offer: MarketOffer): Promise<boolean> {
  const { context, job, buyers, records } = match;
  const buyersAtFault = new Map<string, unknown>();
  let givesWay = false;
  try {
    const clean = buyers.mightWant(offer) && (await cleanOffer(records, offer));
    if (!clean) return true;
    await sellInGroups(clean, buyers, context.services.tuning.chunkSize, async (group) => {
      givesWay = !job.retrying && (await isInvestingForAll(context.store.scratch()));
      return givesWay ? 0 : commitGroup(match, offer, group, buyersAtFault);
    });
  } catch (fault) {
    await setOfferAside(context, job, offer, fault);
  }
  for (const [buyerId, fault] of buyersAtFault) await setBuyerAside(context, job, buyerId, fault);
  return !givesWay;
}

/** Drafts the job that carries on for this one: once, however many workers run it. */
const handOn = (
  { store }: Context,
  { id, task }: JobOf<AutoBuyTask>,
  draft: (work: Work) => void,
): Promise<void> =>
  store.guarded(async (work) => {
    const stored = await work.need('jobs', id);
    if (stored.status === 'done' || 'handedOn' in stored.task) return;
    work.update('jobs', id, { task: { ...task, handedOn: true } });
    draft(work);
  });

/** It keeps no cursor: the rest of a long job goes to the end of the queue, so a new offer never waits long. */
async function run(context: Context, job: JobOf<AutoBuyTask>): Promise<number> {
  const { store, services } = context;
  const { offers, buyers } = await scopeOf(context, job);
  const match = { context, job, buyers, records: store.scratch() };
  let processed = 0;
  for await (const offer of offers) {
    const rest = { ...job.task, from: { id: offer.id, yieldToMaturity: Number(offer.yieldToMaturity) } };
    if (processed > 0 && !job.retrying && (await services.clock()) > context.now + LONGEST_TURN) {
      await handOn(context, job, (work) => queueMatch(work, rest));
      break;
    }
    if (!(await sell(match, offer))) {
      await handOn(context, job, (work) => enqueue(work, AUTO_INVEST_QUEUE, rest));
      break;
    }
    processed++;
  }
  return processed;
}

/** A retry shows an investor the offers that stand today, or an offer to everyone. */
export const runAutoBuy: JobHandler<AutoBuyTask> = async (context, job) => {
  let { task } = job;
  if (job.queue === AUTO_INVEST_QUEUE) {
    // It has only waited there for the run that it gave way to.
    await handOn(context, job, (work) => queueMatch(work, task));
    return { cursor: null, processed: 0 };
  }
  if (job.retrying?.collection === 'marketOffers') {
    await requireSoundOffer(context, job.retrying.recordId);
    task = { kind: 'auto-buy', offerIds: [job.retrying.recordId], investorIds: null };
  } else if (job.retrying) {
    task = { kind: 'auto-buy', offerIds: null, investorIds: [job.retrying.recordId] };
  }
  return { cursor: null, processed: await run(context, { ...job, task }) };
};

import {
  cashedOut,
  cashOutLastDay,
  cashOutPrice,
  MINUTE,
  SECOND,
  sum,
  type Asking,
  type CashOut,
  type CashOutEnd,
  type CashOutTask,
  type Kopecks,
  type Wallet,
} from '@lepta/domain';
import { autoInvestFor } from '../autoInvest/triggers';
import { commitEach } from '../core/jobs/commitEach';
import { isQueueBusy, type JobHandler } from '../core/jobs/handler';
import { notify } from '../core/messaging/notify';
import type { Store } from '../core/store/store';
import type { Work } from '../core/store/work';
import type { Sweep } from '../core/sweeps';
import { cashOutQueue, queueCashOut } from '../transfers/cashOuts';
import { activePositions, asCandidates, tallyLots } from './holdings';
import { chooseLots, inSellingOrder, type Lot } from './lots';
import { draftChanges, OFFERS_A_COMMIT, openOffers, withdrawSomeOffers, type Change } from './offers';
import { finish, sendWhatIsDue } from './sending';

/** A review reads every position, so a large portfolio gets fewer of them. */
const REST_A_POSITION = SECOND;
const LONGEST_REST = 30 * MINUTE;

/** What counts towards the sum so far. */
const gatheredBy = (cashOut: CashOut, { available, debt = 0 }: Wallet): Kopecks =>
  cashedOut(cashOut) + available - debt;

/** What should be on the market today. */
interface Survey {
  round: number;
  gathered: Kopecks;
  asking: Asking;
  positionsRead: number;
  lots: Lot[];
  changes: Change[];
  end: CashOutEnd | null;
}

async function holdsNothing(work: Work, { id, reserved }: Wallet): Promise<boolean> {
  const { active, overdue, default: lost } = (await work.get('summaries', id))?.groups ?? {};
  return reserved + sum([active, overdue, lost].map((group) => group?.principal ?? 0)) === 0;
}

async function survey(work: Work, id: string): Promise<Survey> {
  const cashOut = await work.need('cashOuts', id);
  const { userId, amount, floorPercent, feePercent, worstCase, sold, createdAt } = cashOut;
  const [wallet, positions, offers] = await Promise.all([
    work.need('wallets', userId),
    activePositions(work, userId),
    work.list(openOffers(work, id)),
  ]);
  const mine = work.collection('marketOffers').where('sellerId', '==', userId);
  const withdrawn = await work.list(
    mine.where('status', '==', 'withdrawn').where('closedAt', '>=', createdAt).orderBy('closedAt', 'desc'),
  );
  const managed = new Set(offers.map(({ positionId }) => positionId));
  const keptByOwner = new Set(withdrawn.flatMap((offer) => (offer.cashOutId ? [] : offer.positionId)));
  const free = positions.filter((each) =>
    each.offer ? managed.has(each.id) : each.createdAt <= createdAt && !keptByOwner.has(each.id),
  );
  const floor = { pricePercent: floorPercent, feePercent };
  const candidates = inSellingOrder(await asCandidates(work, userId, free), floor, work.today);

  const gathered = gatheredBy(cashOut, wallet);
  const asking = { pricePercent: cashOutPrice(cashOut, work.today), feePercent };
  // Proceeds that the investor spends again are not raised twice over.
  const leftToRaise = (cashOut.mostToRaise ?? Infinity) - sold.proceeds;
  const lots = chooseLots(candidates, asking, work.today, {
    need: Math.min((amount ?? Infinity) - gathered, leftToRaise),
    maxLoss: Math.max(0, worstCase.loss - sold.loss),
  });
  const wanted = new Map(lots.map(({ position, sale }) => [position.id, sale.principal]));
  const changes = candidates
    .map((candidate) => ({ ...candidate, principal: wanted.get(candidate.position.id) ?? 0 }))
    .filter(({ position: { offer }, listed, principal, waits }) =>
      offer ? listed !== principal || offer.pricePercent !== asking.pricePercent : principal > 0 && !waits,
    );

  let end: CashOutEnd | null = null;
  if (lots.length === 0 && !wallet.held) {
    if (candidates.length > 0) end = 'loss-limit';
    else end = amount === null && (await holdsNothing(work, wallet)) ? 'reached' : 'nothing-left';
  }
  const round = cashOut.review?.round ?? 0;
  return { round, gathered, asking, positionsRead: positions.length, lots, changes, end };
}

function record(work: Work, cashOut: CashOut, seen: Survey, putOff: readonly Change[]): void {
  const { id, userId, floorPercent } = cashOut;
  const { pricePercent } = seen.asking;
  const late = new Set(putOff.map(({ position }) => position.id));
  const isWaiting = ({ position, waits, listed, sale }: Lot): boolean =>
    listed !== sale.principal && (waits || late.has(position.id));
  work.update('cashOuts', id, {
    pricePercent,
    listed: tallyLots(seen.lots.filter((lot) => !isWaiting(lot))),
    waiting: tallyLots(seen.lots.filter(isWaiting)),
    review: {
      round: seen.round + 1,
      day: work.today,
      gathered: putOff.length > 0 ? null : seen.gathered,
      notBefore: work.now + Math.min(LONGEST_REST, seen.positionsRead * REST_A_POSITION),
    },
  });
  if (pricePercent === floorPercent && cashOut.pricePercent !== floorPercent) {
    const lastDay = cashOutLastDay(cashOut);
    notify(work, userId, { kind: 'cash-out-at-floor', cashOutId: id, pricePercent, lastDay });
  }
}

/** Decides from one reading of the portfolio, and then commits a chunk at a time. */
async function review(store: Store, id: string): Promise<void> {
  const seen = await store.atOneInstant((work) => survey(work, id));
  const whileCurrent = <Result>(
    draft: (work: Work, cashOut: CashOut) => Result | Promise<Result>,
  ): Promise<Result | null> =>
    store.guarded(async (work) => {
      const cashOut = await work.need('cashOuts', id);
      if (cashOut.status !== 'running' || (cashOut.review?.round ?? 0) !== seen.round) return null;
      work.guard('cashOuts', id);
      return draft(work, cashOut);
    });

  const putOff: Change[] = [];
  for (let from = 0; from < seen.changes.length; from += OFFERS_A_COMMIT) {
    const chunk = seen.changes.slice(from, from + OFFERS_A_COMMIT);
    const rest = await whileCurrent((work) => draftChanges(work, id, chunk, seen.asking));
    if (!rest) return;
    putOff.push(...rest);
  }
  await whileCurrent((work, cashOut) =>
    seen.end ? finish(work, cashOut, seen.end) : record(work, cashOut, seen, putOff),
  );
}

export const runCashOut: JobHandler<CashOutTask> = async ({ store }, { task: { cashOutId } }) => {
  if (await store.guarded((work) => sendWhatIsDue(work, cashOutId))) await review(store, cashOutId);

  const { status, userId } = await store.need('cashOuts', cashOutId);
  if (status === 'ended') {
    while ((await store.guarded((work) => withdrawSomeOffers(work, cashOutId))) > 0);
    await store.guarded((work) => autoInvestFor(work, [userId]));
  }
  return { cursor: null, processed: 1 };
};

async function needsReview(store: Store, work: Work, cashOut: CashOut): Promise<boolean> {
  const { id, userId, review: last, listed } = cashOut;
  if (await isQueueBusy(work, cashOutQueue(userId))) return false;
  if (last?.day !== work.today) return true;
  if (work.now < last.notBefore) return false;
  return (
    last.gathered !== gatheredBy(cashOut, await work.need('wallets', userId)) ||
    listed.count !== (await store.count(openOffers(store, id)))
  );
}

/** Sales and repayments credit a wallet without reading it, so the clock looks for their money. */
export const advanceCashOuts: Sweep = {
  schedule: 'everyTwoMinutes',
  run: (context) =>
    commitEach(
      context,
      context.store.collection('cashOuts').where('status', '==', 'running'),
      async (work, { id }) => {
        const running = await sendWhatIsDue(work, id);
        if (running && (await needsReview(context.store, work, running))) queueCashOut(work, running);
      },
    ),
};

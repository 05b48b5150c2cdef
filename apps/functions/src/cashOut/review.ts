import { CASH_OUT, cashOutLastDay, MINUTE, SECOND, type CashOut, type CashOutTask } from '@lepta/domain';
import { autoInvestFor } from '../autoInvest/triggers';
import { inChunks } from '../core/jobs/chunks';
import { commitEach } from '../core/jobs/commitEach';
import { isQueueBusy, type JobHandler } from '../core/jobs/handler';
import { notify } from '../core/messaging/notify';
import type { Store } from '../core/store/store';
import type { Work } from '../core/store/work';
import type { Sweep } from '../core/sweeps';
import { cashOutQueue, queueCashOut } from '../transfers/cashOuts';
import { tallyLots } from './holdings';
import type { Lot } from './lots';
import { draftChanges, OFFERS_A_COMMIT, openOffers, withdrawSomeOffers, type Change } from './offers';
import { finish, sendWhatIsDue } from './sending';
import { gatheredBy, survey, type Survey } from './survey';

/** A review reads every position, so a large portfolio gets fewer of them. */
const REST_A_POSITION = SECOND;
const LONGEST_REST = 30 * MINUTE;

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
      positions: seen.positionsRead,
      sold: seen.sold,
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
  for (const chunk of inChunks(seen.changes, OFFERS_A_COMMIT)) {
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
  const active = (await work.get('summaries', userId))?.groups?.active?.count ?? 0;
  return (
    last.positions !== Math.min(active, CASH_OUT.maxPositions) ||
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

import {
  availableOf,
  gatheredWithin,
  heldOf,
  type BasketLeg,
  type BasketTask,
  type LegOutcome,
} from '@lepta/domain';
import { describeError } from '../core/describeError';
import { isolatingFaults } from '../core/jobs/faults';
import type { JobHandler } from '../core/jobs/handler';
import { postUnlessZero } from '../core/ledger/post';
import { notify } from '../core/messaging/notify';
import { derivedId } from '../core/store/ids';
import type { Work } from '../core/store/work';
import { buyLeg, loadLegs, skipped } from './legs';

/** Each locks its loan, or its offer and seller, until the commit. */
const LEGS_A_COMMIT = 50;

/** Writes a leg's outcome in the receipt. The last one releases what is left. */
async function settle(work: Work, basketId: string, index: number, outcome: LegOutcome): Promise<void> {
  const { investorId, total, ...basket } = await work.need('baskets', basketId);
  const legs = basket.legs.map((leg, at) => (at === index ? { ...leg, outcome } : leg));
  const spent = basket.spent + (outcome.status === 'bought' ? outcome.cost : 0);
  work.update('baskets', basketId, { legs, spent });
  if (legs.some((leg) => !leg.outcome)) return;

  const returned = total - spent;
  work.update('baskets', basketId, { status: 'done', returned, finishedAt: work.now });
  const { standing } = await work.need('wallets', investorId);
  work.update('wallets', investorId, { basketId: null });
  if (standing) work.add('wallets', investorId, { gathered: gatheredWithin(returned, basket.gathered) });
  postUnlessZero(work, {
    id: derivedId('release', basketId),
    type: 'release',
    amount: returned,
    from: heldOf(investorId),
    to: availableOf(investorId),
    linkedId: basketId,
  });
  notify(work, investorId, { kind: 'basket-done', basketId, amount: spent, returned });
}

const waitingIn = (legs: BasketLeg[]): [index: number, leg: BasketLeg][] =>
  [...legs.entries()].filter(([, { outcome }]) => !outcome);

/** A leg's purchase and its outcome are one commit, so a repeated, doubled or stale step finds nothing to do. */
export const fillBasket: JobHandler<BasketTask> = async ({ store, services }, { task, cursor }) => {
  const { basketId } = task;
  const { investorId, legs } = await store.need('baskets', basketId);
  const waiting = waitingIn(legs).map(([index]) => index);
  const next = waiting.slice(0, Math.min(LEGS_A_COMMIT, services.tuning.chunkSize));

  const stillWaiting = async (work: Work, indexes: readonly number[]): Promise<Map<number, BasketLeg>> =>
    new Map(waitingIn((await work.need('baskets', basketId)).legs).filter(([at]) => indexes.includes(at)));

  // A payout locks it before the wallet, so a leg does too.
  const summary = ['summaries', investorId] as const;
  await isolatingFaults(
    next,
    (indexes) =>
      store.transact(async (work) => {
        const due = await stillWaiting(work, indexes);
        await loadLegs(work, [...due.values()], investorId);
        for (const [index, leg] of due)
          await settle(work, basketId, index, await buyLeg(work, leg, investorId));
      }, summary),
    (index, fault) => {
      services.log.error('A leg of a basket failed', { basketId, index, cause: describeError(fault) });
      return store.transact(async (work) => {
        if ((await stillWaiting(work, [index])).size > 0)
          await settle(work, basketId, index, skipped('failed'));
      });
    },
  );
  const settled = legs.length - waiting.length + next.length;
  return { cursor: settled < legs.length ? String(settled) : null, processed: settled - Number(cursor) };
};

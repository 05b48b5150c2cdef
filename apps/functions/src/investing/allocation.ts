import { reservationId } from '@lepta/domain';
import { openContext } from '../context';
import { inChunks } from '../jobs/chunks';
import type { Services } from '../services';
import { Contention } from '../store/store';
import type { Work } from '../store/work';
import { loadOwners } from './prospects';

const ATTEMPTS_BEFORE_HALVING = 6;

type Keys = Parameters<Work['load']>[0];

/** One investor's claim on a loan, manual or automatic. */
export interface Order<Result> {
  /** What `place` will read, so that a whole group's documents come in one round trip. */
  reads: Keys;
  /** Decides and drafts. It sees the loan and the wallet as the orders before it left them. */
  place(work: Work): Promise<Result>;
}

/** What every investment reads. */
export const investmentKeys = (loanId: string, investorId: string): Keys => [
  ['loans', loanId],
  ['loanFiles', loanId],
  ['wallets', investorId],
  ['reservations', reservationId(loanId, investorId)],
];

/** An order threw, and may have left half of its writes in the draft. */
export class BrokenOrder extends Error {}

async function placeAll<Result>(
  work: Work,
  loanId: string,
  orders: readonly Order<Result>[],
): Promise<Result[]> {
  await work.load(orders.flatMap(({ reads }) => reads));
  await loadOwners(work, [loanId]);
  const results: Result[] = [];
  try {
    for (const order of orders) results.push(await order.place(work));
  } catch (cause) {
    throw new BrokenOrder(String(cause), { cause });
  }
  return results;
}

/**
 * Commits a group of orders on one loan as one guarded batch, and tells how each ended. A group that keeps
 * conflicting, or holds a broken order, is halved until the cause stands alone.
 */
export async function allocate<Result>(
  services: Services,
  loanId: string,
  orders: readonly Order<Result>[],
): Promise<PromiseSettledResult<Result>[]> {
  const divisible = orders.length > 1;
  try {
    const { store } = await openContext(services);
    const attempts = divisible ? ATTEMPTS_BEFORE_HALVING : undefined;
    const results = await store.guarded((work) => placeAll(work, loanId, orders), attempts);
    return results.map((value) => ({ status: 'fulfilled', value }));
  } catch (reason) {
    if (!divisible || !(reason instanceof Contention || reason instanceof BrokenOrder))
      return orders.map(() => ({ status: 'rejected', reason }));

    const settled: PromiseSettledResult<Result>[] = [];
    for (const half of inChunks(orders, Math.ceil(orders.length / 2)))
      settled.push(...(await allocate(services, loanId, half)));
    return settled;
  }
}

import { reservationId } from '@lepta/domain';
import { openContext } from '../core/context';
import { inChunks } from '../core/jobs/chunks';
import { isRecordFault } from '../core/jobs/faults';
import type { Services } from '../core/services';
import { Contention } from '../core/store/store';
import type { Work } from '../core/store/work';

const ATTEMPTS_BEFORE_HALVING = 6;

type Keys = Parameters<Work['load']>[0];

/** One investment in a loan, manual or automatic, or its cancellation. */
export interface Order<Result> {
  /** What `place` will read, so that a whole group's documents come in one consistent round trip. */
  reads: Keys;
  /** What those documents show must be read as well. A group fetches that in a second round trip. */
  furtherReads?(work: Work): Keys;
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

export async function placeAll<Result>(work: Work, orders: readonly Order<Result>[]): Promise<Result[]> {
  await work.load(orders.flatMap(({ reads }) => reads));
  await work.load(orders.flatMap((order) => order.furtherReads?.(work) ?? []));
  const results: Result[] = [];
  for (const order of orders) results.push(await order.place(work));
  return results;
}

/**
 * Commits a group of orders on one loan as one guarded batch, and tells how each ended. A group that keeps
 * conflicting, or holds a broken order, is halved until the cause stands alone. `onDecided` sees the whole
 * group's work just before each commit.
 */
export async function allocate<Result>(
  services: Services,
  orders: readonly Order<Result>[],
  onDecided?: (work: Work) => void,
): Promise<PromiseSettledResult<Result>[]> {
  const divisible = orders.length > 1;
  try {
    const { store } = await openContext(services);
    const attempts = divisible ? ATTEMPTS_BEFORE_HALVING : undefined;
    const results = await store.guarded(async (work) => {
      const placed = await placeAll(work, orders);
      onDecided?.(work);
      return placed;
    }, attempts);
    return results.map((value) => ({ status: 'fulfilled', value }));
  } catch (reason) {
    if (!divisible || !(reason instanceof Contention || isRecordFault(reason)))
      return orders.map(() => ({ status: 'rejected', reason }));

    const settled: PromiseSettledResult<Result>[] = [];
    for (const half of inChunks(orders, Math.ceil(orders.length / 2)))
      settled.push(...(await allocate(services, half)));
    return settled;
  }
}

import { SOLE_ENTRY_LIMIT, type Kopecks, type Payout } from '@lepta/domain';
import { rateLimit, takeTurn } from '../core/commands/rateLimit';
import type { Work } from '../core/store/work';

interface Allowance {
  fits: boolean;
  /** Counts the sum, for an action that is carried out alone. */
  spend(): Promise<unknown>;
}

/** Whether a member of staff may still direct so much today with no second member. */
export async function soleAllowance(work: Work, staffId: string, amount: Kopecks): Promise<Allowance> {
  if (amount === 0) return { fits: true, spend: async () => {} };
  const limit = rateLimit('sole-credits', staffId, work.today, SOLE_ENTRY_LIMIT);
  const directed = (await work.get('rateCounters', limit.id))?.count ?? 0;
  return { fits: directed + amount <= limit.max, spend: () => takeTurn(work, [limit], amount) };
}

/** The bank may have paid an exported order, so giving its money back is a credit on one member's word. */
export async function sumWithBank(work: Work, { batchId, amount }: Payout): Promise<Kopecks> {
  return batchId && (await work.need('payoutBatches', batchId)).exportedAt ? amount : 0;
}

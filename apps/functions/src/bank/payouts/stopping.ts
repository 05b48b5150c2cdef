import { isInFlight, stillOwed, sum, type Kopecks, type Payout, type Wallet } from '@lepta/domain';
import type { Work } from '../../core/store/work';

export const totalOf = (payouts: readonly Payout[]): Kopecks => sum(payouts.map(({ amount }) => amount));

/**
 * A wallet's withdrawals in flight, and those to stop so that it can give `amount` back: the newest first, until
 * they make up what is short. An order that was exported may be with the bank already.
 */
export async function chooseToStop(
  work: Work,
  wallet: Wallet,
  amount: Kopecks,
): Promise<{ inFlight: Payout[]; stopped: Payout[] }> {
  const listed = await work.list(
    work.collection('payouts').where('userId', '==', wallet.id).where('status', 'in', ['queued', 'batched']),
  );
  // An earlier line of the same statement may have settled one.
  const inFlight = listed.filter(isInFlight);
  const short = stillOwed({ ...wallet, available: wallet.available - amount });
  const stopped: Payout[] = [];
  for (const payout of inFlight.toSorted((a, b) => b.createdAt - a.createdAt)) {
    if (totalOf(stopped) >= short) break;
    const batch = payout.batchId ? await work.get('payoutBatches', payout.batchId) : null;
    if (!batch?.exportedAt) stopped.push(payout);
  }
  return { inFlight, stopped };
}

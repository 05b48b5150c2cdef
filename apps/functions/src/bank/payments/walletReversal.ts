import {
  availableOf,
  stillOwed,
  sum,
  walletChange,
  type Kopecks,
  type PaymentChange,
  type Payout,
} from '@lepta/domain';
import { postUnlessZero } from '../../core/ledger/post';
import { notify } from '../../core/messaging/notify';
import type { Work } from '../../core/store/work';
import type { Reversal } from '../../servicing/payments';
import { addDebt } from '../../wallet/debts';
import { fail } from '../payouts/settlement';
import { withLoss } from './figures';

/** What a reversal would do, and how to draft it. */
export interface Undoing extends PaymentChange {
  draft(): void | Promise<void>;
}

const STOPPED = 'Остановлена: зачисление сторнировано';

const totalOf = (payouts: readonly Payout[]): Kopecks => sum(payouts.map(({ amount }) => amount));

/** The newest first, until they make up what is short. An order that was exported may be with the bank already. */
async function chooseToStop(work: Work, withdrawals: readonly Payout[], short: Kopecks): Promise<Payout[]> {
  const chosen: Payout[] = [];
  for (const payout of withdrawals.toSorted((a, b) => b.createdAt - a.createdAt)) {
    if (totalOf(chosen) >= short) break;
    const batch = payout.batchId ? await work.get('payoutBatches', payout.batchId) : null;
    if (!batch?.exportedAt) chosen.push(payout);
  }
  return chosen;
}

/** Takes a deposit back from the wallet, then from its withdrawals. The operator covers the rest, and is owed it. */
export async function undoDeposit(work: Work, userId: string, reversal: Reversal): Promise<Undoing> {
  const { amount, linkedId } = reversal;
  const wallet = await work.need('wallets', userId);
  const inFlight = await work.list(
    work.collection('payouts').where('userId', '==', userId).where('status', 'in', ['queued', 'batched']),
  );
  const stopped = await chooseToStop(
    work,
    inFlight,
    stillOwed({ ...wallet, available: wallet.available - amount }),
  );
  const change = walletChange(wallet, totalOf(stopped) - amount);
  const { before, after } = withLoss(change, (change.after.debt ?? 0) - stillOwed(wallet));
  if (inFlight.length > 0) {
    before.withdrawals = totalOf(inFlight);
    after.withdrawals = totalOf(inFlight) - totalOf(stopped);
  }

  async function draft(): Promise<void> {
    for (const payout of stopped) await fail(work, payout, STOPPED);
    const taken = Math.min(amount, (await work.need('wallets', userId)).available);
    postUnlessZero(work, { ...reversal, type: 'reversal', amount: taken, from: availableOf(userId) });
    postUnlessZero(work, { ...reversal, type: 'correction', amount: amount - taken, from: 'operator' });
    notify(work, userId, { kind: 'deposit-reversed', amount });
    await addDebt(work, userId, amount - taken, linkedId);
  }
  return { before, after, draft };
}

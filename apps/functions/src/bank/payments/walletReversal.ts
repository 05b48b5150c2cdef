import { availableOf, stillOwed, walletChange, type PaymentChange } from '@lepta/domain';
import { postUnlessZero } from '../../core/ledger/post';
import { notify } from '../../core/messaging/notify';
import type { Work } from '../../core/store/work';
import type { Reversal } from '../../servicing/payments';
import { freeExcessTax } from '../../tax/settle';
import { addDebt } from '../../wallet/debts';
import { fail } from '../payouts/settlement';
import { chooseToStop, totalOf } from '../payouts/stopping';
import { withLoss } from './figures';

/** What a reversal would do, and how to draft it. */
export interface Undoing extends PaymentChange {
  draft(): void | Promise<void>;
}

const STOPPED = 'Остановлена: зачисление сторнировано';

/** Takes a deposit back from the wallet, then from its withdrawals. The operator covers the rest, and is owed it. */
export async function undoDeposit(work: Work, userId: string, reversal: Reversal): Promise<Undoing> {
  const { amount, linkedId } = reversal;
  const wallet = await work.need('wallets', userId);
  const { inFlight, stopped } = await chooseToStop(work, wallet, amount);
  const change = walletChange(wallet, totalOf(stopped) - amount);
  const { before, after } = withLoss(change, (change.after.debt ?? 0) - stillOwed(wallet));
  if (inFlight.length > 0) {
    before.withdrawals = totalOf(inFlight);
    after.withdrawals = totalOf(inFlight) - totalOf(stopped);
  }

  async function draft(): Promise<void> {
    for (const payout of stopped) await fail(work, payout, STOPPED, 'deposit-reversed');
    await freeExcessTax(work, userId, amount);
    const taken = Math.min(amount, (await work.need('wallets', userId)).available);
    postUnlessZero(work, { ...reversal, type: 'reversal', amount: taken, from: availableOf(userId) });
    postUnlessZero(work, { ...reversal, type: 'correction', amount: amount - taken, from: 'operator' });
    notify(work, userId, { kind: 'deposit-reversed', amount });
    await addDebt(work, userId, amount - taken, linkedId);
  }
  return { before, after, draft };
}

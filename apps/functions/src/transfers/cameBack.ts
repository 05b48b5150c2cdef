import type { Kopecks, Payout, WithdrawalFailure } from '@lepta/domain';
import type { Work } from '../core/store/work';

/** After these the investor no longer wants the money out, or it is not theirs. */
const UNWANTED: readonly WithdrawalFailure[] = ['client-asked', 'deposit-reversed', 'paid-earlier'];

/** Keeps a withdrawal's refund from auto-invest, which would lend it for years. A cash-out switches that off itself. */
export function keepRefund(work: Work, userId: string, payout: Payout, failure: WithdrawalFailure): void {
  if (payout.origin === 'cash-out' || UNWANTED.includes(failure)) return;
  work.update('payouts', payout.id, { refundKept: true });
  work.add('wallets', userId, { cameBack: payout.amount });
}

/** Stops keeping so much of such refunds, or all of them. */
export async function releaseRefunds(work: Work, userId: string, amount: Kopecks = Infinity): Promise<void> {
  const cameBack = (await work.get('wallets', userId))?.cameBack;
  if (cameBack) work.update('wallets', userId, { cameBack: Math.max(0, cameBack - amount) });
}

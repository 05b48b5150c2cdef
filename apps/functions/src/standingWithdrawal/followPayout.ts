import {
  gatheredWithin,
  partSent,
  type Payout,
  type StandingTurn,
  type WithdrawalFailure,
} from '@lepta/domain';
import type { Work } from '../core/store/work';

/**
 * Notes that a standing withdrawal's payout came back, or was paid after all. Money that came back goes again on
 * the next date, unless the investor asked for it, or has stopped or changed the order since. Tells whether it does.
 */
export async function followStandingPayout(
  work: Work,
  { id, userId, origin, amount, createdAt }: Payout,
  failure: WithdrawalFailure | null,
): Promise<boolean> {
  if (origin !== 'standing' || !userId) return false;
  const order = await work.need('standingWithdrawals', userId);
  const turn = order.turns.find(({ payoutId }) => payoutId === id);
  const outcome = failure ? 'returned' : 'sent';
  if (!turn || turn.outcome === outcome) return false;

  const { standing, gathered } = await work.need('wallets', userId);
  const goesAgain = !!standing && !!failure && failure !== 'client-asked' && order.confirmedAt < createdAt;
  if (goesAgain) {
    work.add('wallets', userId, {
      gathered: standing === 'income' ? { income: amount } : { principal: amount },
    });
  } else if (standing && turn.goesAgain) {
    const left = Math.max(0, partSent(standing, gathered) - amount);
    work.update('wallets', userId, { gathered: gatheredWithin(left, gathered) });
  }
  const followed: StandingTurn = { ...turn, outcome, goesAgain };
  work.update('standingWithdrawals', userId, {
    turns: order.turns.map((each) => (each === turn ? followed : each)),
  });
  return goesAgain;
}

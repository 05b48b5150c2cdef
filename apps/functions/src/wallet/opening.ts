import { availableOf, emptyWallet, investedThisYear, yearOf } from '@lepta/domain';
import { postUnlessZero } from '../ledger/post';
import type { Work } from '../store/work';

/**
 * Someone who returns after closing an account keeps its use of the yearly limit, and gets any money that
 * reached it since, such as a late recovery.
 */
export async function openWallet(work: Work, userId: string, closedUserId: string | null): Promise<void> {
  work.create('wallets', emptyWallet(userId));
  if (!closedUserId) return;
  const closed = await work.need('wallets', closedUserId);
  work.update('wallets', userId, {
    carriedByYear: { [yearOf(work.today)]: investedThisYear(closed, work.today).here },
    declaredByYear: closed.declaredByYear,
  });
  const amount = closed.available;
  postUnlessZero(work, { type: 'withdrawal', amount, from: availableOf(closedUserId), to: 'operator' });
  postUnlessZero(work, { type: 'deposit', amount, from: 'operator', to: availableOf(userId) });
}

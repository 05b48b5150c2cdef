import { emptyWallet, investedThisYear, yearOf } from '@lepta/domain';
import type { Work } from '../core/store/work';
import { succeedForTax } from '../tax/carry';
import { carryDebt } from './debts';
import { handOver } from './lateMoney';

/** Someone who returns after closing an account keeps its use of the yearly limit, its tax year and its money. */
export async function openWallet(work: Work, userId: string, closedUserId: string | null): Promise<void> {
  work.create('wallets', emptyWallet(userId));
  if ((await work.need('users', userId)).kind === 'company')
    work.update('wallets', userId, { heldByCompany: true });
  if (!closedUserId) return;
  const closed = await work.need('wallets', closedUserId);
  work.update('wallets', userId, {
    carriedByYear: { [yearOf(work.today)]: investedThisYear(closed, work.today).here },
    declaredByYear: closed.declaredByYear,
  });
  work.update('wallets', closedUserId, { closed: false, replaced: true });
  succeedForTax(work, closed, userId);
  await handOver(work, closed, userId);
  await carryDebt(work, closedUserId, userId);
}

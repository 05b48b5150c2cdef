import type { Transaction } from '@lepta/domain';
import { differences, Tally } from '../../apps/functions/src/core/ledger/differences';
import type { Mirror } from './mirror';

/** A basket's legs are paid from held money, so their rows name no user. */
export const ownerOf = ({ userId, from }: Transaction) => userId ?? from.split(':')[1];

/** Once the jobs have ended, all that was held has been spent or released, just as the receipts say. */
export function heldMoney(mirror: Mirror) {
  const [rows, receipts] = [new Tally(), new Tally()];
  for (const row of mirror.all('transactions')) {
    const { id, type, from, amount, linkedId, loanId } = row;
    if (type !== 'hold' && !from.startsWith('held:')) continue;
    rows.add(`${ownerOf(row)} ${type} ${loanId ?? linkedId ?? id}`, amount);
    rows.add(`${ownerOf(row)} still holds`, type === 'hold' ? amount : -amount);
  }
  for (const { id, investorId, total, returned, legs } of mirror.all('baskets')) {
    receipts.add(`${investorId} hold ${id}`, total);
    receipts.add(`${investorId} release ${id}`, returned);
    for (const { loanId, offer, cost, outcome } of legs) {
      // So a leg that cost more than was quoted differs from its row.
      if (outcome.status === 'bought')
        receipts.add(`${investorId} ${offer ? 'buy' : 'invest'} ${loanId}`, Math.min(cost, outcome.cost));
    }
  }
  return differences('held money', Object.fromEntries(receipts), Object.fromEntries(rows));
}

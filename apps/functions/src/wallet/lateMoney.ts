import { availableOf, type Wallet } from '@lepta/domain';
import { autoInvestFor } from '../autoInvest/triggers';
import { carryTax } from '../tax/carry';
import { latestAccountOf } from '../transfers/latestAccount';
import { commitEach } from '../core/jobs/commitEach';
import { post } from '../core/ledger/post';
import { notify } from '../core/messaging/notify';
import type { Work } from '../core/store/work';
import type { Sweep } from '../core/sweeps';

/** Moves what has reached a closed wallet to its owner's new one. It takes two rows, one for each history. */
export async function handOver(work: Work, { id, available: amount }: Wallet, userId: string): Promise<void> {
  await carryTax(work, id, userId);
  if (amount === 0) return;
  post(work, { type: 'withdrawal', amount, from: availableOf(id), to: 'operator' });
  post(work, { type: 'deposit', amount, from: 'operator', to: availableOf(userId) });
  notify(work, userId, { kind: 'deposit', amount });
}

/** A recovery, or a withdrawal that comes back, can reach a wallet long after another has replaced it. */
export const forwardLateMoney: Sweep = {
  schedule: 'everyHour',
  run: (context) =>
    commitEach(
      context,
      context.store
        .collection('wallets')
        .where('replaced', '==', true)
        .where('available', '>', 0)
        .orderBy('available'),
      async (work, { id }) => {
        const userId = await latestAccountOf(work, id);
        await handOver(work, await work.need('wallets', id), userId);
        await autoInvestFor(work, [userId]);
      },
    ),
};

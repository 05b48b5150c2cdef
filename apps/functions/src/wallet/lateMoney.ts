import { availableOf, innRecordId, type Wallet } from '@lepta/domain';
import { autoInvestFor } from '../autoInvest/triggers';
import { ownerOf } from '../transfers/owners';
import { commitEach } from '../core/jobs/commitEach';
import { post } from '../core/ledger/post';
import { notify } from '../core/messaging/notify';
import type { Work } from '../core/store/work';
import type { Sweep } from '../core/sweeps';

/** Moves what has reached a closed wallet to its owner's new one. It takes two rows, one for each history. */
export function handOver(work: Work, { id, available: amount }: Wallet, userId: string): void {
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
        const { inn } = await ownerOf(work, id);
        const { userId } = await work.need('innClaims', innRecordId('investor', inn));
        handOver(work, await work.need('wallets', id), userId);
        await autoInvestFor(work, [userId]);
      },
    ),
};

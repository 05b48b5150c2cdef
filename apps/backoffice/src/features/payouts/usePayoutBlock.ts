import { clientsBy, clientsHeldOn, payoutsForNextBatch, useCommandQuery, useList } from '@lepta/client';
import { heldUntil, type Payout, type RefusalReason, type ResultOf } from '@lepta/domain';
import { useNow, useStaff, useToday } from '../../hooks';

export type PayoutBlock = 'frozen' | 'held' | 'unfit' | 'inDebt' | 'uncovered';

/** The blocks that only the server can tell. A freeze and a hold are followed live. */
export const CHECKED_BLOCKS: Partial<Record<RefusalReason, PayoutBlock>> = {
  'payee-account-unfit': 'unfit',
  'treasury-changed': 'unfit',
  'borrower-in-debt': 'inDebt',
  'fee-account-changed': 'unfit',
  'fee-account-is-pooled': 'unfit',
  'operator-funds-short': 'uncovered',
};

/** Why queued payouts cannot go into a batch, by id. It is asked again whenever the queue changes. */
export function useBatchRefusals(): ResultOf<'checkPayouts'> {
  const queued = useList(useStaff().mayCall('checkPayouts') ? payoutsForNextBatch() : null).data ?? [];
  const ids = queued.map(({ id }) => id);
  return useCommandQuery('checkPayouts', ids.length > 0 ? {} : null, ids).data ?? {};
}

/** Tells what keeps a payout from going to the bank now, if anything. */
export function usePayoutBlock(): (payout: Payout) => PayoutBlock | null {
  const now = useNow();
  const frozen = useList(clientsBy({ role: null, status: 'frozen' }, 'desc')).data;
  const held = useList(clientsHeldOn(useToday())).data;
  const refusals = useBatchRefusals();
  return ({ id, userId }) => {
    if (frozen?.some((user) => user.id === userId)) return 'frozen';
    if (held?.some((user) => user.id === userId && heldUntil(user, now))) return 'held';
    const refusal = refusals[id];
    return (refusal && CHECKED_BLOCKS[refusal.reason]) ?? null;
  };
}

import { clientsBy, clientsHeldOn, useList } from '@lepta/client';
import { heldUntil, type Payout } from '@lepta/domain';
import { useNow, useToday } from '../../hooks';

export type PayoutBlock = 'frozen' | 'held';

/** Tells what about its client keeps a payout from going to the bank now, if anything. */
export function usePayoutBlock(): (payout: Payout) => PayoutBlock | null {
  const now = useNow();
  const frozen = useList(clientsBy({ role: null, status: 'frozen' }, 'desc')).data;
  const held = useList(clientsHeldOn(useToday())).data;
  return ({ userId }) => {
    if (frozen?.some(({ id }) => id === userId)) return 'frozen';
    return held?.some((user) => user.id === userId && heldUntil(user, now)) ? 'held' : null;
  };
}

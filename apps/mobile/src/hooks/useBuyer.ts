import { emptyWallet, type Buyer } from '@lepta/domain';
import type { Loadable } from '@lepta/ui';
import { useMe } from './useMe';
import { useWallet } from './useWallet';

/** The signed-in investor, as the limits see them. One who is not yet approved has an empty wallet. */
export function useBuyer(): Loadable<Buyer> {
  const { id, investorType } = useMe();
  const { data: wallet, isError, isPaused, refetch } = useWallet();
  const data = wallet === undefined ? undefined : { investorType, wallet: wallet ?? emptyWallet(id) };
  return { data, isError, isPaused, refetch };
}

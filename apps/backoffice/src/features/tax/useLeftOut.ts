import { useList, walletsLeftOut } from '@lepta/client';
import type { Day } from '@lepta/domain';

/** How many wallets the closing has set aside, and the first day whose tax that leaves out. */
export function useLeftOut(): { wallets: number; from: Day | undefined } {
  const items = useList(walletsLeftOut()).data ?? [];
  const [from] = items.flatMap(({ missed }) => missed[0]?.cursor ?? []).sort();
  return { wallets: items.length, from };
}

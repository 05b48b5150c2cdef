import { autoMarketPurchasesOf, autoPurchasesOf, usePagedList } from '@lepta/client';
import type { Position, Reservation } from '@lepta/domain';
import type { Pageable } from '@lepta/ui';
import { useMe } from '@/hooks';

/** What auto-invest has reserved in new loans and bought on the market, as one list, newest first. */
export function usePurchases(): Pageable & { purchases: (Reservation | Position)[] } {
  const { id } = useMe();
  const lists = [usePagedList(autoPurchasesOf(id)), usePagedList(autoMarketPurchasesOf(id))];
  const unfinished = lists.filter(({ hasNextPage }) => hasNextPage);
  // Past the end of what one list has loaded, the other's rows would have gaps between them.
  const completeFrom = Math.max(...unfinished.map(({ data }) => data?.at(-1)?.createdAt ?? 0));
  return {
    purchases: lists
      .flatMap<Reservation | Position>(({ data }) => data ?? [])
      .filter(({ createdAt }) => createdAt >= completeFrom)
      .sort((one, other) => other.createdAt - one.createdAt),
    hasNextPage: unfinished.length > 0,
    isFetchingNextPage: lists.some((list) => list.isFetchingNextPage),
    isPaused: lists.some((list) => list.isPaused),
    fetchNextPage: () => Promise.all(unfinished.map((list) => list.fetchNextPage())),
  };
}

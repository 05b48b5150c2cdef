import { offersOf, usePagedList } from '@lepta/client';
import { isFoundBy, keywordsOf, type MarketOffer } from '@lepta/domain';
import { useDeferredValue, useEffect, useMemo } from 'react';
import type { ListSource } from '@/components';
import { useMe } from '@/hooks';

interface MyOffers {
  /** Whatever the search. */
  loaded: MarketOffer[];
  found: ListSource<MarketOffer>;
  searching: boolean;
}

/**
 * Any investor reads an open offer, so it holds no keywords: they would name a proprietor. A search reads every
 * page instead, as `whole` does, and matches the names that the seller sees.
 */
export function useMyOffers(status: MarketOffer['status'], search: string, whole: boolean): MyOffers {
  const list = usePagedList(offersOf(useMe().id, status));
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = list;
  const typed = useDeferredValue(search);
  const keywords = useMemo(() => keywordsOf(typed), [typed]);
  const searching = keywords.length > 0;

  const needsMore = (whole || searching) && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (needsMore) void fetchNextPage();
  }, [needsMore, fetchNextPage, data?.length]);

  const matching = useMemo(
    () => (searching ? data?.filter(({ companyName }) => isFoundBy(companyName, keywords)) : data),
    [data, keywords, searching],
  );
  return { loaded: data ?? [], found: { ...list, data: matching }, searching };
}

import { historyOf, usePagedList } from '@lepta/client';
import { historyEntries, unfoldedTypes, type HistoryEntry, type HistoryFilter } from '@lepta/domain';
import { loadedTogether } from '@lepta/ui';
import { type ListSource } from '@/components';
import { useMe, useSummary } from '@/hooks';
import { useTrades } from './useTrades';

export function useHistory(filter: HistoryFilter): ListSource<HistoryEntry> {
  const { id } = useMe();
  const types = unfoldedTypes(filter.kind);
  const summary = useSummary();
  const pages = usePagedList(types.length > 0 ? historyOf(id, types, filter.period) : null);
  const { hasNextPage, isFetchingNextPage, fetchNextPage } = pages;
  const trades = useTrades(filter.kind === 'trades' ? (pages.data ?? []) : []);
  const listed = filter.kind === 'trades' ? loadedTogether(pages, trades, (_, rows) => rows) : pages;
  const entries = loadedTogether(
    types.length > 0 ? listed : { ...summary, data: [] },
    summary,
    (rows, totals) => historyEntries({ rows, hasMore: hasNextPage }, totals ?? {}, filter),
  );
  return { ...entries, hasNextPage, isFetchingNextPage, fetchNextPage };
}

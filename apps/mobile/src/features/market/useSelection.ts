import { unlistedPositionsOf, usePagedList, type PagedList } from '@lepta/client';
import { listingRefusal, MAX_POSITIONS_LISTED, type Day, type Position } from '@lepta/domain';
import { useState } from 'react';
import { useMe } from '@/hooks';

interface Selection {
  list: PagedList<Position>;
  chosen: Position[];
  /** Whether no more can be chosen. */
  full: boolean;
  toggle(id: string, on: boolean): void;
  toggleAll(): void;
}

/** Which of the investor's unlisted positions are to be sold together. */
export function useSelection(today: Day): Selection {
  const list = usePagedList(unlistedPositionsOf(useMe().id));
  const [ids, setIds] = useState<string[]>([]);
  const sellable = (list.data ?? []).filter((position) => !listingRefusal(position, today));
  const chosen = sellable.filter(({ id }) => ids.includes(id));
  const most = sellable.slice(0, MAX_POSITIONS_LISTED);
  const full = chosen.length >= most.length;
  return {
    list,
    chosen,
    full,
    toggle: (id, on) => setIds(on ? [...ids, id] : ids.filter((each) => each !== id)),
    toggleAll: () => setIds(full ? [] : most.map(({ id }) => id)),
  };
}

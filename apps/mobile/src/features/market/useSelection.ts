import { positionById, unlistedPositionsOf, useDocument, usePagedList, type PagedList } from '@lepta/client';
import { listingRefusal, MAX_POSITIONS_LISTED, type Day, type Position } from '@lepta/domain';
import { useMemo, useState } from 'react';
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

/** The picked positions as they stand now. One that has left the list stops the sale, so only the first is read. */
export function useLatest(picked: Position[], unlisted: Position[] | undefined): Position[] {
  const missing = picked.find(({ id }) => !unlisted?.some((each) => each.id === id));
  const left = useDocument(missing ? positionById(missing.id) : null).data;
  return useMemo(() => {
    const known = [...(unlisted ?? []), left];
    return picked.map((position) => known.find((each) => each?.id === position.id) ?? position);
  }, [picked, unlisted, left]);
}

import { heldReservationsOf, positionsIn, positionsMatching, usePagedList } from '@lepta/client';
import { positionKeyword, type Position, type Reservation } from '@lepta/domain';
import { useEffect, useState } from 'react';
import { type ListSource } from '@/components';
import { useMe } from '@/hooks';
import type { HoldingGroupName } from './holdingGroups';

const TYPING_PAUSE = 250;

/** What is in one group or, while there is a search, the matching positions of every status. */
export function useHoldings(
  holdingGroup: HoldingGroupName,
  search: string,
): ListSource<Position | Reservation> {
  const { id } = useMe();
  const [keyword, setKeyword] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setKeyword(positionKeyword(search)), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [search]);

  const inGroup = holdingGroup === 'reserved' ? null : positionsIn(id, holdingGroup);
  const wanted = keyword ? positionsMatching(id, keyword) : inGroup;
  const positions = usePagedList(wanted);
  const reservations = usePagedList(wanted ? null : heldReservationsOf(id));
  return wanted ? positions : reservations;
}

import { heldReservationsOf, positionsIn, positionsMatching, useList, usePagedList } from '@lepta/client';
import { isFoundBy, keywordsOf, type Position, type Reservation } from '@lepta/domain';
import { loadedTogether } from '@lepta/ui';
import { useEffect, useState } from 'react';
import { type ListSource } from '@/components';
import { useMe } from '@/hooks';
import type { HoldingGroupName } from './holdingGroups';

const TYPING_PAUSE = 250;

type Holdings = ListSource<Position | Reservation>;

function useGroup(userId: string, group: HoldingGroupName | null): Holdings {
  const positions = usePagedList(group && group !== 'reserved' ? positionsIn(userId, group) : null);
  const reservations = usePagedList(group === 'reserved' ? heldReservationsOf(userId) : null);
  return group === 'reserved' ? reservations : positions;
}

/** There is at most one reservation for each loan that awaits issue, so they are all read and matched here. */
function useFound(userId: string, typed: string | null): Holdings {
  const positions = usePagedList(typed ? positionsMatching(userId, typed) : null);
  const reservations = useList(typed ? heldReservationsOf(userId) : null);
  const keywords = keywordsOf(typed ?? '');
  const { hasNextPage, isFetchingNextPage, fetchNextPage } = positions;
  const found = loadedTogether(reservations, positions, (held, matching) => [
    ...held.filter(({ companyName }) => isFoundBy(companyName, keywords)),
    ...matching,
  ]);
  return { ...found, hasNextPage, isFetchingNextPage, fetchNextPage };
}

/** What is in one group or, while there is a search, the matching reservations and positions of every status. */
export function useHoldings(group: HoldingGroupName, search: string): { list: Holdings; searching: boolean } {
  const { id } = useMe();
  const [typed, setTyped] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setTyped(search), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [search]);

  const searching = keywordsOf(typed).length > 0;
  const inGroup = useGroup(id, searching ? null : group);
  const found = useFound(id, searching ? typed : null);
  return { list: searching ? found : inGroup, searching };
}

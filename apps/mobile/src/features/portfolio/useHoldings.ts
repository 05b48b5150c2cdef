import { heldReservationsOf, positionsIn, positionsMatching, usePagedList } from '@lepta/client';
import { positionKeyword, type Position, type Reservation } from '@lepta/domain';
import { useEffect, useState } from 'react';
import { type ListSource } from '@/components';
import { useMe } from '@/hooks';
import type { ShelfName } from './shelves';

const TYPING_PAUSE = 250;

/** What is on one shelf or, while there is a search, the matching positions of every status. */
export function useHoldings(shelf: ShelfName, search: string): ListSource<Position | Reservation> {
  const { id } = useMe();
  const [keyword, setKeyword] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setKeyword(positionKeyword(search)), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [search]);

  const shelved = shelf === 'reserved' ? null : positionsIn(id, shelf);
  const wanted = keyword ? positionsMatching(id, keyword) : shelved;
  const positions = usePagedList(wanted);
  const reservations = usePagedList(wanted ? null : heldReservationsOf(id));
  return wanted ? positions : reservations;
}

import { positionGroups, type Kopecks, type PositionGroup } from '@lepta/domain';
import type { Portfolio } from './usePortfolio';

export type ShelfName = PositionGroup | 'reserved';

/** A group of positions, or the reservations that will become positions. Those are not counted. */
export interface Shelf {
  group: ShelfName;
  principal: Kopecks;
  count?: number;
}

/** Those that hold anything. */
export const shelvesOf = ({ totals, wallet }: Portfolio): Shelf[] => [
  ...positionGroups(totals),
  ...(wallet.reserved > 0 ? [{ group: 'reserved' as const, principal: wallet.reserved }] : []),
];

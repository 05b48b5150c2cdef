import { positionGroups, type Kopecks, type PositionGroup } from '@lepta/domain';
import type { Portfolio } from './usePortfolio';

export type HoldingGroupName = PositionGroup | 'reserved';

/** A group of positions, or the reservations that will become positions. Those are not counted. */
export interface HoldingGroup {
  group: HoldingGroupName;
  principal: Kopecks;
  count?: number;
}

/** Those that hold anything. */
export const holdingGroupsOf = ({ totals, wallet }: Portfolio): HoldingGroup[] => [
  ...positionGroups(totals),
  ...(wallet.reserved > 0 ? [{ group: 'reserved' as const, principal: wallet.reserved }] : []),
];

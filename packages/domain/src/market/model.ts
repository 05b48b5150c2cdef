import type { Instant } from '../calendar';
import type { Percent } from '../money';

export interface MarketOffer {
  id: string;
  positionId: string;
  loanId: string;
  sellerId: string;
  pricePercent: Percent;
  status: 'open' | 'sold' | 'withdrawn';
  createdAt: Instant;
}

export type MarketTask = never;

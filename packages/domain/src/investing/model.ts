import type { Instant } from '../calendar';
import type { MacroRating, Rating } from '../loans/model';
import type { Kopecks, Percent } from '../money';

/** An investor's money held for one loan until it is issued. Top-ups add to it. */
export interface Reservation {
  id: string;
  investorId: string;
  loanId: string;
  companyName: string;
  rating: Rating;
  macroRating: MacroRating;
  rate: Percent;
  termMonths: number;
  amount: Kopecks;
  /** Year → the part charged to that year's limit. */
  chargedByYear: Record<string, Kopecks>;
  source: 'primary' | 'auto';
  status: 'held' | 'cancelled' | 'refunded' | 'issued';
  createdAt: Instant;
}

export const reservationId = (loanId: string, investorId: string): string => `${investorId}_${loanId}`;

export type InvestingTask = { kind: 'announce-funding'; loanId: string } | { kind: 'refund'; loanId: string };

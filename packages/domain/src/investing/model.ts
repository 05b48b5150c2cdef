import type { Instant } from '../calendar';
import type { MacroRating, Rating } from '../loans/model';
import type { Kopecks, Percent } from '../money';

/** An investor's money held for one loan until it is issued. Top-ups add to it. */
export interface Reservation {
  id: string;
  investorId: string;
  /** No tax is withheld from a company. */
  heldByCompany?: true;
  loanId: string;
  businessId: string;
  companyName: string;
  rating: Rating;
  macroRating: MacroRating;
  rate: Percent;
  termMonths: number;
  amount: Kopecks;
  /** Year → the part charged to that year's limit. */
  chargedByYear: Record<string, Kopecks>;
  /** How it began. */
  source: 'primary' | 'auto';
  /** What the investor has added to an automatic one. It is left out when there is none. */
  addedByHand?: Kopecks;
  status: 'held' | 'cancelled' | 'refunded' | 'issued';
  createdAt: Instant;
}

export const reservationId = (loanId: string, investorId: string): string => `${investorId}_${loanId}`;

/** The part of a reservation that auto-invest put in. */
export const automaticPart = ({ source, amount, addedByHand = 0 }: Reservation): Kopecks =>
  source === 'auto' ? amount - addedByHand : 0;

export type InvestingTask = { kind: 'announce-funding'; loanId: string } | { kind: 'refund'; loanId: string };

import type { Day } from '../calendar';
import type { MacroRating, Rating } from '../loans/model';
import type { Kopecks, Percent } from '../money';

export interface Position {
  id: string;
  investorId: string;
  loanId: string;
  companyName: string;
  rating: Rating;
  macroRating: MacroRating;
  rate: Percent;
  /** Its slice `[lo, hi)` of the loan amount. */
  lo: Kopecks;
  hi: Kopecks;
  principalOutstanding: Kopecks;
  purchasePrice: Kopecks;
  purchasedAt: Day;
  source: 'primary' | 'auto' | 'secondary';
  status: 'active' | 'repaid' | 'default' | 'sold';
}

/** An investor's running totals over all positions. By uid. */
export interface Summary {
  id: string;
  /** Day → net kopecks, received and scheduled. */
  flows?: Record<Day, Kopecks>;
}

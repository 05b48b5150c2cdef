import type { Instant } from '../calendar';
import type { MacroRating } from '../loans/model';
import type { Kopecks } from '../money';
import type { Gathered, StandingTerms } from '../standingWithdrawal/model';
import type { WalletTax } from '../tax/model';

/**
 * By uid. The figures that limits are tested against stand beside the balances, so one read serves a
 * purchase and one precondition guards it.
 */
export interface Wallet extends WalletTax {
  id: string;
  userId: string;
  /** Its reservations and positions repeat this, so that a payment to them reads no wallet. */
  heldByCompany?: true;
  available: Kopecks;
  reserved: Kopecks;
  /** What the basket that is being filled may still spend. */
  held?: Kopecks;
  /** That basket. An investor has one at a time. */
  basketId?: string | null;
  /** What a correction could not take back. It has the first call on `available`. */
  debt?: Kopecks;
  /** Whether `debt` is above zero, for the sweep's query. */
  inDebt?: boolean;
  /** The outstanding principal of active positions. It sums to the portfolio value. */
  principalByMacro: Record<MacroRating, Kopecks>;
  /** Held reservations. It sums to `reserved`. */
  reservedByMacro: Record<MacroRating, Kopecks>;
  /** The same by borrower. Outstanding principal by borrower can be a long list, so it is in the summary. */
  reservedByBusiness?: Record<string, Kopecks>;
  /** The borrowers that auto-invest must skip, in the order in which they were blocked. */
  blockedBusinessIds?: string[];
  /** Year → cash paid for reservations and market purchases, less refunds. */
  investedByYear: Record<string, Kopecks>;
  /** Year → the same, in an account that the investor has since closed. */
  carriedByYear?: Record<string, Kopecks>;
  /** Year → what the investor declared as invested on other platforms. */
  declaredByYear: Record<string, Kopecks>;
  /** What the owner's standing withdrawal sends, while it runs. */
  standing?: StandingTerms['sends'] | null;
  /** Since that withdrawal began or last paid. Receipts add to it without a read, so without one it means nothing. */
  gathered?: Gathered;
  /** Of withdrawals that failed. Auto-invest leaves it until it is withdrawn or spent, or its settings are saved. */
  cameBack?: Kopecks;
  /** The owner's cash-out, while it runs. */
  cashOutId?: string | null;
  /** When the investor last bought or sold far from par. */
  tradedOffParAt?: Instant;
  /** Its account is closed, and its owner has no other. */
  closed?: boolean;
  /** The sum that the owner of a closed wallet was last told is in it. */
  ownerToldOf?: Kopecks;
  /** Its account is closed, and its owner has a later one. */
  replaced?: true;
}

export const emptyWallet = (userId: string): Wallet => ({
  id: userId,
  userId,
  available: 0,
  reserved: 0,
  principalByMacro: { A: 0, B: 0, C: 0, D: 0 },
  reservedByMacro: { A: 0, B: 0, C: 0, D: 0 },
  investedByYear: {},
  declaredByYear: {},
});

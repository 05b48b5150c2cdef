import type { Day, Instant, Month } from '../calendar';
import type { MacroRating, Rating } from '../loans/model';
import type { Kopecks, Percent } from '../money';
import type { Standing } from '../servicing/holders';
import type { LoanTerms } from '../servicing/schedule';
import type { Slice } from '../servicing/slices';

/** The statuses, with positions in overdue loans set apart from the other active ones. */
export const POSITION_GROUPS = ['active', 'overdue', 'default', 'repaid', 'sold'] as const;
export type PositionGroup = (typeof POSITION_GROUPS)[number];

/** A slice of a loan at one point of its life: with its schedule, enough to derive every payment still to come. */
export interface Claim extends Slice, Standing {
  loanId: string;
  terms: LoanTerms;
  principalOutstanding: Kopecks;
}

/** A payment to a holder, dated when it was credited. */
export interface Receipt {
  date: Day;
  principal: Kopecks;
  interest: Kopecks;
  /** A late charge. It is left out when there is none. */
  charge?: Kopecks;
  /** Withheld from the interest and the charge, which are gross. It is left out when they are not taxable. */
  tax?: Kopecks;
}

/** The buyer paid `price` for the principal, and the accrued `interest` on top. */
export interface Sale extends Omit<Receipt, 'charge' | 'tax'> {
  price: Kopecks;
  fee: Kopecks;
}

/** What a position sold in parts on one day, added up, so that its list grows by days and not by buyers. */
export interface PartSale extends Sale {
  /** How it stood before: the end of its slice, its receipts, and the schedules that its loan had had. */
  hi: Kopecks;
  receipts: number;
  schedules: number;
}

/** How a position stood at the end of each month before its latest change. */
export interface MonthEnds {
  /** Accrued interest, from the month of its purchase on. */
  accruedByMonth?: Kopecks[];
  /** Only the months in which some principal did not count. */
  writtenDownByMonth?: Record<Month, Kopecks>;
}

export interface Position extends Claim, MonthEnds {
  id: string;
  investorId: string;
  /** No tax is withheld from a company. */
  heldByCompany?: true;
  businessId: string;
  companyName: string;
  /** What a search by the borrower's name matches. A query can ask for many keys of a map, but one item of a list. */
  keywords: Record<string, true>;
  rating: Rating;
  macroRating: MacroRating;
  rate: Percent;
  /** All cash paid, with accrued interest. */
  purchasePrice: Kopecks;
  principalBought: Kopecks;
  interestBought: Kopecks;
  purchasedAt: Day;
  source: 'primary' | 'auto' | 'secondary';
  /** Auto-invest bought it on the market. */
  automatic?: true;
  status: 'active' | 'repaid' | 'default' | 'sold';
  group: PositionGroup;
  /** The number of the last loan step that it has taken. */
  step: number;
  received: Receipt[];
  defaultedAt: Day | null;
  /** Its open offer on the market. One with a `lo` covers only the slice from there on. */
  offer: { id: string; pricePercent: Percent; lo?: Kopecks } | null;
  /** Oldest first. It is left out when there are none. */
  partSales?: PartSale[];
  /** The sale of all that was left of it. */
  sale: Sale | null;
  createdAt: Instant;
}

/** Fees and losses are positive. A recovery is a negative loss. */
export interface Earnings {
  interest: Kopecks;
  lateCharges: Kopecks;
  /** Premiums and discounts realised, and the results of sales. */
  trading: Kopecks;
  fees: Kopecks;
  losses: Kopecks;
}

/** What positions added to their owner's value in a month. */
export interface ValueChange {
  /** Received and accrued, in thousandths of a kopeck. */
  milliInterest: number;
  trading: Kopecks;
  losses: Kopecks;
  /** Of positions that last changed in this month: the interest a year that runs on from its start. */
  yearly?: Kopecks;
  /** And their overdue principal, by the oldest unpaid due date. */
  overdue?: Record<Day, Kopecks>;
}

/** Sums over positions. A key that is missing stands for zero. */
export interface Totals {
  /** Net proceeds of sales, less purchases. */
  traded?: Record<Day, Kopecks>;
  /** Before tax. */
  received?: Record<Day, Kopecks>;
  /** The tax that was withheld from those receipts. */
  withheld?: Record<Day, Kopecks>;
  /** Unpaid installments of active positions, on their due dates. */
  expected?: Record<Day, Kopecks>;
  earned?: Record<Month, Partial<Earnings>>;
  valued?: Record<Month, Partial<ValueChange>>;
  /** By year of issue: principal bought and not sold on, and principal outstanding that is overdue or in default. */
  cohorts?: Record<string, { lent?: Kopecks; overdue?: Kopecks; defaulted?: Kopecks }>;
  groups?: Partial<Record<PositionGroup, { count?: number; principal?: Kopecks }>>;
  /** Outstanding principal by borrower, defaults included. */
  principalByBusiness?: Record<string, Kopecks>;
  /** How many positions were sold or repaid on the day of their purchase. */
  endedSameDay?: number;
}

/** Sums over the ledger rows that belong to no loan. */
export interface LedgerTotals {
  /** Deposits less withdrawals, net of those that were undone. */
  putIn?: Record<Day, Kopecks>;
  /** Tax taken beside what receipts withheld, less tax returned. */
  taxSettled?: Kopecks;
}

/** An investor's running totals. By uid. With the wallet and the calendar it gives every figure of Home. */
export interface Summary extends Totals, LedgerTotals {
  id: string;
  /** If set, its maps by day and by borrower hold only the changes since then: see `wholeSummary`. */
  archivedAt?: Instant;
}

/** A summary's maps by day and by borrower, as of `archivedAt`. By uid. No payment writes it. */
export interface SummaryArchive {
  id: string;
  archivedAt: Instant;
  /** JSON, which is several times smaller and quicker to read than Firestore's maps. */
  packed: string;
}

import type { Payee } from '../bank/model';
import type { Day, Instant } from '../calendar';
import type { Kopecks } from '../money';

/** A person's year, with that of any account that they have closed. A figure that is missing is zero. */
export interface TaxYear {
  /** Taxable interest and late charges. */
  base?: Kopecks;
  /** Less what was returned. */
  withheld?: Kopecks;
  /** The parts of those two that are in the register. */
  closedBase?: Kopecks;
  closedTax?: Kopecks;
  /** What was still owed when the year ended. It is reported, and no longer taken. */
  unwithheld?: Kopecks;
}

/** The part of a wallet that is about income tax. */
export interface WalletTax {
  /** Withheld, and waiting for its period to close. */
  tax?: Kopecks;
  taxYears?: Record<string, TaxYear>;
  /** Year → whether its owner is a tax resident from that year on. Before the first entry they are. */
  residentFrom?: Record<string, boolean>;
  /** The year for which compliance has found that they are not. */
  foundNonResidentIn?: number | null;
  /** The last day whose credits are in the register. */
  taxClosedThrough?: Day;
  /** The owner's closed accounts, whose credits count in this wallet's years. */
  formerIds?: string[];
}

export const TAX_SETTINGS_ID = 'current';

/** `taxSettings/current`. */
export interface TaxSettings {
  id: string;
  /** The first and the last day on which credits are taxed. Null leaves that end open. */
  startsOn: Day | null;
  endsOn: Day | null;
  treasury: (Payee & { kpp: string }) | null;
}

/** A period's days, both included. */
export interface TaxSpan {
  id: string;
  year: number;
  from: Day;
  to: Day;
}

/** A period that has ended. Its sums grow while it is closing, and later if a wallet that was set aside joins it. */
export interface TaxPeriod extends TaxSpan {
  /** It is stored while it is still `running` only if it is the year's last. */
  status: 'running' | 'closing' | 'closed';
  deadline: Day;
  /** How many records it has, and their sums. */
  investors: number;
  base: Kopecks;
  tax: Kopecks;
  shortfall: Kopecks;
  /** Tax of earlier periods that the operator's funds returned: the records whose tax is below zero. */
  refunded: Kopecks;
  /** What the operator's funds paid ahead: for a period that is due before it ends, or by tax paid twice. A return lowers it. */
  advance?: Kopecks;
  /** While it runs: what wallets owed that morning beyond the base rate, which its closing will take. */
  toTopUp?: Kopecks;
  /** What the operator took back from this period's tax, for refunds and advances in it or before it. */
  offset: Kopecks;
  /** What the Treasury is due from the `taxDue` account: `tax` + `refunded` + `advance` − `offset`. */
  payable: Kopecks;
  /** The part of it that is in payouts which have not failed, and the part that the bank has paid. */
  sent: Kopecks;
  paid: Kopecks;
  paidOn: Day | null;
  /** The latest payout. */
  payoutId: string | null;
  createdAt: Instant;
}

/** What one borrower paid one person in a period, and its share of their tax. */
export interface TaxPayerLine {
  borrowerId: string;
  name: string;
  inn: string;
  interest: Kopecks;
  lateCharges: Kopecks;
  tax: Kopecks;
}

/** The register's record of one person and period. It never changes. A person's year is found by `inn`. */
export interface TaxRecord {
  id: string;
  periodId: string;
  year: number;
  userId: string;
  name: string;
  inn: string;
  resident: boolean;
  /** The sums of `payers`. The tax is below zero where more was returned than withheld. */
  base: Kopecks;
  tax: Kopecks;
  payers: TaxPayerLine[];
  /** From the start of the year to the end of the period. */
  yearBase: Kopecks;
  yearTax: Kopecks;
  /** What was due by then and the wallet could not cover. */
  shortfall: Kopecks;
  createdAt: Instant;
}

export const taxRecordId = (periodId: string, userId: string): string => `${userId}_${periodId}`;

/** A wallet that its jobs set aside has, as its cursor, the first day of the first period that it missed. */
export const TAX_QUEUE = 'tax';

export interface TaxTask {
  kind: 'close-tax-period';
  periodId: string;
}

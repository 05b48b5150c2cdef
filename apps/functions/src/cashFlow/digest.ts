import type { Day, Kopecks } from '@lepta/domain';

/** `loan` is money borrowed, lent or got back from a debtor. `debt` and `lepta` are payments to a lender. */
export type FlowKind = 'operating' | 'tax' | 'debt' | 'lepta' | 'loan' | 'own' | 'refund';

/** A day's payments of one kind, direction and customer, added up. */
export interface Flow {
  kind: FlowKind;
  /** Negative for money out. */
  amount: Kopecks;
  customer?: string;
  /** A file's first and last days may be parts of days, so there each payment stands alone, with a digest of it. */
  mark?: string;
}

export interface AccountDigest {
  /** A digest of its number. */
  id: string;
  from: Day;
  to: Day;
  opening: Kopecks;
  flows: Record<Day, Flow[]>;
}

/** All that is kept of a statement. It holds no account number and no payment's purpose. */
export interface Digest {
  accounts: AccountDigest[];
  /** The names of its largest customers. */
  customers: Record<string, string>;
}

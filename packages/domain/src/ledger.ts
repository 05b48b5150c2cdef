import type { Day, Instant } from './calendar';
import type { Kopecks } from './money';

/**
 * The platform's own accounts. `bank` is the outside world, so its balance is minus what the bank holds.
 * `market` clears a trade within one commit, and always stands at zero.
 */
export type HouseAccount = 'bank' | 'payouts' | 'unmatched' | 'operator' | 'market';

export type Account = HouseAccount | `available:${string}` | `reserved:${string}` | `loan:${string}`;

export const availableOf = (userId: string): Account => `available:${userId}`;
export const reservedOf = (userId: string): Account => `reserved:${userId}`;
export const loanAccountOf = (loanId: string): Account => `loan:${loanId}`;

/** Rows that touch a wallet's available part. They make up its history. */
export const WALLET_ROW_TYPES = [
  'deposit',
  'withdrawal',
  'invest',
  'principal',
  'interest',
  'buy',
  'sell',
  'fee',
  'refund',
  'reversal',
] as const;
export type WalletRowType = (typeof WALLET_ROW_TYPES)[number];

/** Rows that do not. */
type InternalRowType =
  'issue' | 'origination' | 'repayment' | 'receipt' | 'payout' | 'settlement' | 'charge' | 'correction';

/** Moves a positive amount from one account to another. Only `status` ever changes. */
export interface Transaction {
  id: string;
  type: WalletRowType | InternalRowType;
  amount: Kopecks;
  from: Account;
  to: Account;
  /** The owner of the available part that it touches. */
  userId: string | null;
  loanId: string | null;
  positionId: string | null;
  /** The borrower's name, for the history. */
  companyName: string | null;
  /** The row that this one corrects or completes. */
  linkedId: string | null;
  status: 'pending' | 'done' | 'failed';
  day: Day;
  createdAt: Instant;
}

/** What a row of a wallet's history does to its available balance. */
export const signedAmount = ({ from, amount }: Pick<Transaction, 'from' | 'amount'>): Kopecks =>
  from.startsWith('available:') ? -amount : amount;

/** The balance of a house account, by its name, or of a loan's account, by loan id. */
export interface AccountBalance {
  id: string;
  balance: Kopecks;
}

import type { Day, Instant } from '../calendar';
import type { Kopecks } from '../money';
import type { WithdrawalDetails } from '../wallet/withdrawalDetails';
import type { Account } from './accounts';

/** Rows that touch a wallet's available part. They make up its history. A basket's legs are paid from `held`. */
export const WALLET_ROW_TYPES = [
  'deposit',
  'withdrawal',
  'invest',
  'principal',
  'interest',
  'lateCharge',
  'buy',
  'sell',
  'fee',
  'refund',
  'reversal',
  'debt',
  'hold',
  'release',
  // Withheld from a credit; then taken or returned when the year's tax is settled.
  'tax',
  'taxTopUp',
  'taxRefund',
] as const;
export type WalletRowType = (typeof WALLET_ROW_TYPES)[number];

/** Rows that do not. */
type InternalRowType =
  | 'issue'
  | 'origination'
  | 'repayment'
  | 'receipt'
  | 'payout'
  | 'settlement'
  | 'charge'
  | 'correction'
  | 'taxTransfer';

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
  /** Only on the rows that a history lists one by one, so that one scan of an index finds them all. */
  unfolded?: true;
  /** The row that this one corrects or completes. */
  linkedId: string | null;
  status: 'pending' | 'done' | 'failed';
  /** Only where money leaves a wallet for its owner's bank account. */
  withdrawal?: WithdrawalDetails;
  /** Only on taxable interest and late charges: what was withheld from this sum, which may be zero. */
  tax?: Kopecks;
  taxPeriodId?: string;
  day: Day;
  createdAt: Instant;
}

/** What a row of a wallet's history does to its available balance. */
export const signedAmount = ({ from, amount }: Pick<Transaction, 'from' | 'amount'>): Kopecks =>
  from.startsWith('available:') ? -amount : amount;

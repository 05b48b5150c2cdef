import type { Day, Instant } from '../calendar';
import type { BookLine } from '../ledger';
import type { Kopecks } from '../money';
import type { WithdrawalOrigin } from '../wallet/automatic';
import type { Approval } from '../staff/model';

export interface BankDetails {
  bik: string;
  account: string;
  bankName: string;
  corrAccount: string;
}

export const NO_BANK_DETAILS: BankDetails = { bik: '', account: '', bankName: '', corrAccount: '' };

export interface Payee extends BankDetails {
  name: string;
  inn: string;
  kpp?: string;
}

/** What a payment reference points to. By the reference. */
export interface PaymentReference {
  id: string;
  kind: 'investor' | 'loan' | 'payout';
  targetId: string;
}

export const PAYOUT_STATUSES = ['queued', 'batched', 'settled', 'failed'] as const;

/** Money on its way out to someone's bank account. */
export interface Payout {
  id: string;
  kind: 'withdrawal' | 'loan' | 'excess' | 'return' | 'tax' | 'fees';
  amount: Kopecks;
  payee: Payee;
  /** Stands in the payment order's purpose, so that the statement's line finds its payout. */
  reference: string;
  userId: string | null;
  loanId: string | null;
  /** The incoming payment that a `return` sends back. */
  returnedPaymentId: string | null;
  /** What the purpose quotes of that payment. A return exported before format 5 has none. */
  returnedPayment?: Pick<BankLine, 'number' | 'date'>;
  /** The period whose tax it pays. */
  taxPeriodId?: string;
  /** How much of this tax the Treasury sent back after it had settled. */
  sentBack?: Kopecks;
  /** How much more the bank paid by this same order of tax. */
  paidAgain?: Kopecks;
  /** The bank paid it although its period was paid already, so it is the operator's advance. */
  paidTwice?: boolean;
  /** A withdrawal's refund was added to its wallet's `cameBack`. */
  refundKept?: boolean;
  /** The pending row that moved the money into flight. A loan's payout has none. */
  rowId: string | null;
  /** Only for a withdrawal that was not asked for by hand. */
  origin?: WithdrawalOrigin;
  /** The client changed the account shortly before asking. */
  accountIsNew: boolean;
  /** The client's sign-in changed shortly before. */
  signInIsNew?: boolean;
  /** The client had lately bought or sold far from par. */
  tradedOffPar?: boolean;
  status: (typeof PAYOUT_STATUSES)[number];
  batchId: string | null;
  orderNumber: number | null;
  settledOn: Day | null;
  failure: string | null;
  searchKeys: string[];
  createdAt: Instant;
}

/** The `failure` of a reversed settlement. A borrower reads it, and a reversal's own reason is for staff. */
export const NEVER_PAID = 'Банк не исполнил перевод';

export const isInFlight = ({ status }: Pick<Payout, 'status'>): boolean =>
  status === 'queued' || status === 'batched';

const PAYOUT_FLAGS = ['signInIsNew', 'accountIsNew', 'tradedOffPar'] as const;
export type PayoutFlag = (typeof PAYOUT_FLAGS)[number];

/** A new sign-in, or a trade far from par, flags a client's payouts for so many days. */
export const FLAGGED_DAYS = 30;

/** Why staff should make sure of a payout before it goes. */
export const flagsOf = (payout: Payout): PayoutFlag[] => PAYOUT_FLAGS.filter((flag) => payout[flag]);

/** It is made when it is approved. Only a batch from before format 4 can be `declined`. */
export interface PayoutBatch extends Approval {
  number: number;
  /** Payment orders are numbered on from one batch to the next. */
  lastOrderNumber: number;
  count: number;
  total: Kopecks;
  /** How many of its payouts have neither settled nor failed. */
  unpaid: number;
  exportedAt: Instant | null;
  /** The operator's account when it was first exported. */
  paidFrom?: BankDetails;
}

export const PAYMENT_TARGETS = ['investor', 'loan', 'operator', 'tax'] as const;

/** Whose money an incoming payment is: a wallet's by uid, a loan's by id, the operator's, or tax by its payout. */
export interface PaymentTarget {
  kind: (typeof PAYMENT_TARGETS)[number];
  id: string;
  name: string;
}

export type UnmatchedCause =
  | 'damaged-record'
  | 'no-reference'
  | 'several-references'
  | 'not-the-owner'
  | 'payer-unknown'
  | 'account-closed'
  | 'loan-not-payable'
  | 'returned-payout'
  | 'entered-for-another'
  | 'reversed'
  | 'return-failed';

export const PAYMENT_STATUSES = [
  'unmatched',
  'credited',
  'returned',
  'reversed',
  'settled',
  'charged',
] as const;

/** Money in or out, as the bank records it. What the bank left out of `counterparty` is empty. */
export interface BankLine {
  direction: 'in' | 'out';
  date: Day;
  number: string;
  amount: Kopecks;
  counterparty: Payee;
  purpose: string;
  /** The operator's account whose statement shows it. Statements from before format 5 did not note it. */
  ownAccount?: string | null;
}

/** One line of the operator's bank account, entered by hand or read from a statement. */
export interface BankPayment extends BankLine {
  id: string;
  /** A digest of an incoming payment's number, payer's account and amount. */
  entryKey: string | null;
  /** The statement's line that shows it. Null while it stands on a hand entry alone. */
  lineId: string | null;
  status: (typeof PAYMENT_STATUSES)[number];
  /** Who was credited, whose an unmatched payment seems to be, or the loan that a payout issued. */
  target: PaymentTarget | null;
  cause: UnmatchedCause | null;
  /** The reason that staff gave for a reversal, or the bank for a failed return. */
  note: string | null;
  payoutId: string | null;
  /** The last row that moved it. */
  rowId: string | null;
  searchKeys: string[];
  createdAt: Instant;
}

export const LINE_OUTCOMES = [
  'deposit',
  'repayment',
  'unmatched',
  'payout',
  'charge',
  'transfer',
  'known',
] as const;
export type LineOutcome = (typeof LINE_OUTCOMES)[number];

export type OutcomeTotals = Partial<Record<LineOutcome, { count: number; amount: Kopecks }>>;

export interface PreviewLine extends BankLine {
  id: string;
  outcome: LineOutcome;
  cause: UnmatchedCause | null;
}

export type StatementWarning = 'no-end-marker' | 'gap';

export interface StatementImport {
  id: string;
  fileName: string;
  /** Which of the operator's accounts it is of. */
  account: string;
  from: Day;
  to: Day;
  opening: Kopecks;
  /** The balance before its payments of the day `to`. Where it is missing, `opening` stands for it. */
  lastDayOpening?: Kopecks;
  /** That day's signed transfers between the operator's accounts, by line. No payment records them. */
  lastDayTransfers?: Record<string, Kopecks>;
  closing: Kopecks;
  warnings: StatementWarning[];
  status: 'reading' | 'preview' | 'importing' | 'done';
  count: number;
  imported: number;
  /** What the preview foresees or, once confirmed, what the import has done. */
  outcomes: OutcomeTotals;
  /** The first lines of each of those outcomes. */
  sample: PreviewLine[];
  uploadedByName: string;
  createdAt: Instant;
}

/** A statement's payment under an id that is the same in every file that shows it. */
export interface StatementLine extends BankLine {
  id: string;
  entryKey: string | null;
  references: string[];
}

/** A run of an uploaded statement's payments. It is deleted in the commit that imports it. */
export interface StatementPart {
  id: string;
  importId: string;
  lines: StatementLine[];
}

export interface Reconciliation {
  id: string;
  /** The bank's balance at the end of `date`. */
  date: Day;
  bankBalance: Kopecks;
  /** Money in, less money out, recorded under later dates. */
  movedSince: Kopecks;
  /** The part of that money in which stands on hand entries alone. Runs before 0.2.0 lack it. */
  unconfirmed?: Kopecks;
  /** The books, line by line. */
  claims: Record<BookLine, Kopecks>;
  /** Positive when the bank holds more than the books. */
  difference: Kopecks;
  /** Null for the daily run. */
  requestedByName: string | null;
  createdAt: Instant;
}

export interface ImportTask {
  kind: 'import-statement';
  importId: string;
}

export type BankTask = ImportTask | { kind: 'discard-statement'; importId: string; parts: number };

import type { Day } from '../calendar';
import type { Period } from '../history/period';
import type { BankDetails } from '../bank/model';
import type { AccountKind } from '../ledger';
import type { Kopecks } from '../money';

export type AccountTurnover = Record<'opening' | 'in' | 'out' | 'closing', Kopecks>;

/** What moves the operator's funds. `recovered` also takes whatever the others do not name. */
export const OPERATOR_LINES = [
  'originationFees',
  'marketFees',
  'bankCharges',
  'covered',
  'taxCovered',
  'recovered',
  'paidIn',
  'paidOut',
] as const;
export type OperatorLine = (typeof OPERATOR_LINES)[number];

/** What has been issued is the other four together. `repaid` has all principal paid back, and counts ended loans. */
export const LOAN_LINES = ['issued', 'repaid', 'active', 'overdue', 'default'] as const;
export type LoanLine = (typeof LOAN_LINES)[number];
export type LoanBookFigures = Record<LoanLine, { count: number; principal: Kopecks }>;

export const CLIENT_LINES = [
  'unqualified',
  'qualified',
  'investingCompanies',
  'borrowingCompanies',
  'proprietors',
] as const;
export type ClientLine = (typeof CLIENT_LINES)[number];

/** Approved clients whose accounts are open. */
export interface ClientFigures {
  counts: Record<ClientLine, number>;
  /** The later day whose count stands in for one that was missed. */
  countedLateOn: Day | null;
}

/** `stated + movedSince − bookedLater + unconfirmed + unexplained` is what the books say that the bank holds. */
export interface BankTie {
  /** The statement's last day, and its closing balance. */
  date: Day;
  stated: Kopecks;
  /** Booked by the period's end, and dated after the statement. */
  movedSince: Kopecks;
  /** In the statement's balance, and booked after the period. */
  bookedLater: Kopecks;
  /** Entered by hand under days from the first statement to this one, and shown by none. */
  unconfirmed: Kopecks;
  unexplained: Kopecks;
}

/** At a period's two ends. Null is unknown, as of a day before these figures were kept. */
export type AtBothEnds<Figures> = Record<'opening' | 'closing', Figures | null>;

export interface PeriodReport extends Period {
  /** Its last day is closed, so nothing but `bank` can change. */
  final: boolean;
  accounts: Record<AccountKind, AccountTurnover>;
  /** Null if the period ends before the first statement. */
  bank: BankTie | null;
  /** Signed, so that they add up to the change in the operator's funds. */
  operator: Record<OperatorLine, Kopecks>;
  loans: AtBothEnds<LoanBookFigures>;
  clients: AtBothEnds<ClientFigures>;
}

/** `feeSettings/operator`, which only treasury reads. */
export interface FeeSettings {
  id: string;
  /** The operator's own account, to which its fees are paid out. */
  bank: BankDetails;
}

/** Totals from the platform's first day through this one. A day on which nothing moved has none. */
export interface ClosedDay {
  id: Day;
  in: Partial<Record<AccountKind, Kopecks>>;
  out: Partial<Record<AccountKind, Kopecks>>;
  operator: Record<OperatorLine, Kopecks>;
  loans: LoanBookFigures;
}

/** What one revision of a loan did to the loan book. */
export interface LoanBookChange {
  id: string;
  loanId: string;
  day: Day;
  change: LoanBookFigures;
}

/** The first count of a day. */
export interface ClientCount {
  id: Day;
  counts: ClientFigures['counts'];
}

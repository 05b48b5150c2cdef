import type { Day, Instant } from '../calendar';
import type { Kopecks } from '../money';
import type { Approval } from '../staff/model';

export interface BankDetails {
  bik: string;
  account: string;
  bankName: string;
  corrAccount: string;
}

export interface Payee extends BankDetails {
  name: string;
  inn: string;
}

/** What a payment reference points to. By the reference. */
export interface PaymentReference {
  id: string;
  kind: 'investor' | 'loan' | 'payout';
  targetId: string;
}

/** Money on its way out to someone's bank account. It is in flight while queued or batched. */
export interface Payout {
  id: string;
  kind: 'withdrawal' | 'loan' | 'excess' | 'return';
  amount: Kopecks;
  payee: Payee;
  userId: string | null;
  loanId: string | null;
  status: 'queued' | 'batched' | 'settled' | 'failed';
  createdAt: Instant;
}

export interface PayoutBatch {
  id: string;
  createdAt: Instant;
}

/** One line of the operator's bank account, entered by hand or read from a statement. */
export interface BankPayment {
  id: string;
  date: Day;
  amount: Kopecks;
}

export interface PaymentApproval extends Approval {
  amount: Kopecks;
}

export interface StatementImport {
  id: string;
  createdAt: Instant;
}

/** A run of an uploaded statement's payments. */
export interface StatementPart {
  id: string;
  importId: string;
}

export interface Reconciliation {
  id: string;
  createdAt: Instant;
}

export type BankTask = never;

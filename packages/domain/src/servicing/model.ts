import type { Day, Instant } from '../calendar';
import type { Kopecks } from '../money';

/** How far an issued loan has been paid. */
export interface Servicing {
  paidInstallments: number;
  /** How many of the unpaid installments have passed their due date. */
  lateInstallments: number;
  /** Money on the loan's account that has not yet gone to holders. */
  waiting: Kopecks;
  /** The bank date from which all the money waiting counts. */
  lastPaymentAt: Day | null;
  interestPaid: Kopecks;
  /** Unpaid principal has been accruing interest since this day. */
  interestFrom: Day;
  /** Interest accrued up to `interestFrom` and unpaid. Only recoveries leave any. */
  interestOwed: Kopecks;
  defaultedAt: Day | null;
  /** Staff posted the default before its day. Their reason is a collection note, which only holders read. */
  defaultPosted: boolean;
  collectionEndedAt: Day | null;
  /** What has gone to holders since the default. */
  recovered: Kopecks;
  repaidAt: Day | null;
  /** How many steps have been handed to holders. */
  steps: number;
}

/** One change of a loan, as each of its positions must follow it. */
export interface LoanStep {
  /** From 1. A position takes each step once, in order. */
  number: number;
  status: 'active' | 'overdue' | 'default' | 'repaid';
  paidInstallments: number;
  defaultedAt: Day | null;
  /** All principal paid since issue. */
  principalPaid: Kopecks;
  /** The interest payments of this step alone. */
  interest: Kopecks[];
}

export interface StoredInstallment {
  id: string;
  loanId: string;
  borrowerId: string;
  /** From 1. */
  number: number;
  dueDate: Day;
  principal: Kopecks;
  interest: Kopecks;
  paidAt: Day | null;
  status: 'scheduled' | 'paid' | 'late' | 'written_off';
}

export const installmentId = (loanId: string, number: number): string => `${loanId}_${number}`;

export interface CollectionNote {
  id: string;
  loanId: string;
  date: Day;
  text: string;
  createdAt: Instant;
}

/** Shows the rules that an investor holds or held a loan. */
export interface Holder {
  id: string;
  loanId: string;
  investorId: string;
}

export const holderId = (loanId: string, investorId: string): string => `${investorId}_${loanId}`;

/** A distribution. One that moves money is stored under the kind `payout`. */
export type StepTask = { kind: 'payout' | 'overdue' | 'default'; loanId: string; step: LoanStep };

export type ServicingTask = { kind: 'issue'; loanId: string } | StepTask;

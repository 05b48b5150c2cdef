import type { Day, Instant } from '../calendar';
import type { Kopecks } from '../money';

/** How far an issued loan has been paid. */
export interface Servicing {
  paidInstallments: number;
}

export interface Repayment {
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

export type ServicingTask = never;

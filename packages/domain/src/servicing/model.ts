import type { Day, Instant } from '../calendar';
import type { Kopecks } from '../money';
import type { LoanEvent } from './events';
import type { Given, PrincipalGiven, Standing } from './holders';
import type { LoanState } from './state';
import type { Schedule } from './versions';

/** What lists and queries need of an issued loan, as of its last revision. Any investor reads it. */
export interface Servicing {
  standing: Standing;
  /** Of the oldest unpaid installment. */
  payBy: Day | null;
  /** The borrower's money on the loan's account: not yet applied, or an excess that is not on its way back. */
  waiting: Kopecks;
  lateCharge: Kopecks;
  defaultedAt: Day | null;
  /** Staff posted the default before its day. Their reason is a collection note, which only holders read. */
  defaultPosted: boolean;
  collectionEndedAt: Day | null;
  /** What the borrower has paid since the default. */
  recovered: Kopecks;
  repaidAt: Day | null;
  /** How many events, versions of the schedule and steps are on record. */
  events: number;
  schedules: number;
  steps: number;
  /** The first day on which it may change with no event. */
  reviseOn: Day | null;
}

/** An issued loan's events, and the money that has moved on them. By loan id. Its borrower and staff read it. */
export interface LoanJournal {
  id: string;
  borrowerId: string;
  events: LoanEvent[];
  given: Given;
  /** The excess that has gone back to the borrower, or is on its way. */
  returned: Kopecks;
  /** What the operator has put in, where a correction left holders or the borrower ahead. */
  covered: Kopecks;
  /** How many documents it has in `repayments`. */
  rows: number;
  /** The day as of which the loan's documents stand. Null while they are as a migration left them. */
  revisedOn: Day | null;
}

/** One version of a loan's schedule, counted from 1. It is never changed or deleted. */
export interface StoredSchedule extends Schedule {
  id: string;
  loanId: string;
  borrowerId: string;
  version: number;
}

export const scheduleId = (loanId: string, version: number): string => `${loanId}_${version}`;

/** One change of a loan, as each of its positions must follow it. */
export interface LoanStep extends Standing, PrincipalGiven {
  /** From 1. A position takes each step once, in order. */
  number: number;
  status: LoanState['status'];
  defaultedAt: Day | null;
  /** The version on which the positions stand until they take this step. */
  earlierVersion: number;
  /** The interest payments and the late charge of this step alone. */
  interest: Kopecks[];
  charge: Kopecks;
  /** What holders are told, beside a change of status. */
  news: 'loan-rescheduled' | 'loan-restructured' | 'loan-resumed' | 'collection-ended' | null;
}

/** A row of the schedule as it stands: what has been paid, early payments included, and then what has not. */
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

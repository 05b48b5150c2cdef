import type { Day, Instant } from '../calendar';
import type { Kopecks } from '../money';

export const CALL_OUTCOMES = ['reached', 'no-answer'] as const;
export type CallOutcome = (typeof CALL_OUTCOMES)[number];

/** The borrower's word that `amount` will be in the bank by a day. */
export interface PromiseToPay {
  amount: Kopecks;
  by: Day;
  madeAt: Instant;
}

export interface JudgedPromise extends PromiseToPay {
  status: 'open' | 'kept' | 'broken';
  paid: Kopecks;
}

/** A call, or a note with no call. Only credit staff read it: what holders read is a `CollectionNote`. */
export interface CaseEntry {
  id: string;
  loanId: string;
  kind: CallOutcome | 'note';
  privateNote: string | null;
  promise: PromiseToPay | null;
  staffId: string;
  staffName: string;
  createdAt: Instant;
}

/** What staff have done about a loan's arrears. It outlives them. */
export interface CaseWork {
  assignee: { id: string; name: string } | null;
  lastCall: { outcome: CallOutcome; at: Instant; nextOn: Day } | null;
  /** The latest one. It is `chased` once the borrower has been called about breaking it. */
  promise: (PromiseToPay & { chased: boolean }) | null;
}

/** A loan that is or was late, as it stood on `asOf`. By loan id. Only credit staff read it. */
export interface CollectionCase extends CaseWork {
  id: string;
  borrowerId: string;
  stage: 'late' | 'default' | 'closed';
  asOf: Day;
  /** The late installments with the charge or, after a default, the whole debt. */
  owed: Kopecks;
  /** The oldest unpaid pay-by day. */
  payBy: Day | null;
  /** `current` is false for a promise about earlier arrears. */
  promise: (JudgedPromise & { chased: boolean; current: boolean }) | null;
  nextAction: 'broken-promise' | 'first-call' | 'call-again' | 'check-payment';
  nextActionOn: Day;
  /** What the desk sorts by first. */
  urgent: boolean;
}

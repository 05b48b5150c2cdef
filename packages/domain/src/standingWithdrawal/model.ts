import type { Day, Instant } from '../calendar';
import type { Kopecks } from '../money';
import type { ConfirmedAccount, StopCause } from '../wallet/automatic';

export const STANDING_SENDS = ['repayments', 'income'] as const;
export const STANDING_PERIODS = ['week', 'month'] as const;

export interface StandingTerms {
  sends: (typeof STANDING_SENDS)[number];
  every: (typeof STANDING_PERIODS)[number];
}

/** What loans have paid into a wallet. */
export interface Gathered {
  principal?: Kopecks;
  income?: Kopecks;
}

/** The installments that must be paid by one day. */
export interface ExpectedReceipt extends Required<Gathered> {
  payBy: Day;
}

/** Why nothing was sent on a day. */
export type StandingWait = 'too-small' | 'cash-out';

export interface StandingTurn {
  date: Day;
  amount: Kopecks;
  outcome: 'sent' | 'returned' | StandingWait;
  payoutId: string | null;
  /** It came back, and was added to what has gathered. */
  goesAgain?: boolean;
}

/** By uid. An order to send what loans pay to the bank, each week or month. */
export interface StandingWithdrawal extends StandingTerms {
  id: string;
  userId: string;
  status: 'running' | 'stopped';
  stoppedBecause: StopCause | 'owner' | null;
  account: ConfirmedAccount;
  /** Its days are counted from this one. */
  startedOn: Day;
  /** Null once it has stopped. */
  nextOn: Day | null;
  /** The latest ones, newest first. */
  turns: StandingTurn[];
  confirmedAt: Instant;
}

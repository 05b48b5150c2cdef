import type { Day } from '../calendar';
import type { Kopecks, Percent } from '../money';
import type { PrepaymentEvent } from './events';
import type { Installment, LoanTerms } from './schedule';
import type { Schedule } from './versions';

export const OVERDUE_AFTER_DAYS = 2;
export const DEFAULT_AFTER_DAYS = 90;

export interface ServicingTerms extends LoanTerms {
  /** Percent a day. None if it is missing. */
  lateChargeRate?: Percent;
}

export interface DebtParts {
  principal: Kopecks;
  interest: Kopecks;
  charge: Kopecks;
}

/** Money that met a part of the debt on a day. A payoff that fell short counts as a prepayment. */
export interface Applied extends DebtParts {
  kind: 'installment' | 'prepayment' | 'payoff' | 'recovery' | 'charge';
  date: Day;
  /** An installment's own. For the rest it is `date`. */
  dueDate: Day;
}

export interface Default {
  date: Day;
  /** By staff, before its day. */
  posted: boolean;
  /** The interest that was owed on `interestFrom`. It accrues on all unpaid principal from then. */
  interest: Kopecks;
  interestFrom: Day;
}

/** Where a loan stands for its borrower at the end of `today`. */
export interface LoanState {
  today: Day;
  status: 'active' | 'overdue' | 'default' | 'repaid';
  principalOutstanding: Kopecks;
  /** The interest in today's closing price. */
  interest: Kopecks;
  /** Charged, and neither paid nor waived. */
  lateCharge: Kopecks;
  /** Received, and not yet applied. */
  waiting: Kopecks;
  /** The one price that closes the loan today: the three sums above, less money waiting. */
  payoff: Kopecks;
  /** Oldest first. At a default they move to `writtenOff`. */
  unpaid: Installment[];
  writtenOff: Installment[];
  /** The pay-by day of the oldest installment of either. */
  payBy: Day | null;
  applied: Applied[];
  /** All that was left once the loan was repaid, and goes back. */
  excess: Kopecks;
  /** The one in force, and those before it, oldest first. */
  schedule: Schedule;
  earlierSchedules: Schedule[];
  /** The request that waits for its money. */
  prepayment: PrepaymentEvent | null;
  defaulted: Default | null;
  collectionEndedAt: Day | null;
  restructuredAt: Day | null;
  repaidAt: Day | null;
}

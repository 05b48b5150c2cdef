import type { AuditTask } from './audit/model';
import type { AutoInvestTask } from './autoInvest/model';
import type { BankTask } from './bank/model';
import { MINUTE, type Instant } from './calendar';
import type { InvestingTask } from './investing/model';
import type { MarketTask } from './market/model';
import type { ServicingTask } from './servicing/model';
import type { CalendarTask } from './staff/calendar';

/** What a job does: a `kind`, and its parameters. */
export type Task =
  InvestingTask | AutoInvestTask | ServicingTask | MarketTask | BankTask | CalendarTask | AuditTask;

/** Work that touches too many documents for one commit. */
export interface Job {
  id: string;
  queue: string;
  task: Task;
  status: 'pending' | 'done';
  /** Where the next step starts, in a form that only its handler reads. */
  cursor: string | null;
  processed: number;
  total: number | null;
  lastError: string | null;
  createdAt: Instant;
  touchedAt: Instant;
}

/** The jobs of one queue run one at a time, in this order. */
export interface JobQueue {
  id: string;
  pending: string[];
}

export const loanQueue = (loanId: string): string => `loan-${loanId}`;

/** A job that has made no progress for this long is resumed by the sweep. */
export const JOB_STALLS_AFTER = 2 * MINUTE;

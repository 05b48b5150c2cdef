import type { AuditTask } from './audit/model';
import type { AutoBuyTask, AutoInvestTask } from './autoInvest/model';
import type { BankTask } from './bank/model';
import type { BasketTask } from './baskets/model';
import { MINUTE, type Instant } from './calendar';
import type { CashOutTask } from './cashOut/model';
import type { InvestingTask } from './investing/model';
import type { MarketTask } from './market/model';
import type { Kopecks } from './money';
import type { ServicingTask } from './servicing/model';
import type { CalendarTask } from './staff/calendar';
import type { TaxTask } from './tax/model';

export interface RetryTask {
  kind: 'retry';
  itemId: string;
}

/** What a job does: a `kind`, and its parameters. */
export type Task =
  | InvestingTask
  | AutoInvestTask
  | AutoBuyTask
  | ServicingTask
  | MarketTask
  | BasketTask
  | CashOutTask
  | BankTask
  | CalendarTask
  | TaxTask
  | AuditTask
  | RetryTask;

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

/** The jobs of one queue run one at a time, in this order. It is stored only while it has jobs or items set aside. */
export interface JobQueue {
  id: string;
  pending?: string[];
  /** How many items its jobs have set aside. */
  setAside?: number;
  /** Only on `loans`, which has no jobs: the worker that runs every loan's steps, and when it was last heard of. */
  turn?: { workerId: string; keptAt: Instant };
}

/** What a job passed over because of a damaged record. It is deleted when a retry succeeds. */
export interface SetAsideItem {
  id: string;
  queue: string;
  collection:
    | 'positions'
    | 'reservations'
    | 'marketOffers'
    | 'loans'
    | 'autoInvestSettings'
    | 'bankPayments'
    | 'wallets';
  recordId: string;
  userId: string | null;
  loanId: string | null;
  /** The borrower, the investor or the other side of the payment. */
  name: string | null;
  /** The first job of each kind that passed it over, and where a retry of that job starts. */
  missed: { jobId: string; kind: Task['kind']; cursor: string | null }[];
  /** The money that waits for it, in named parts so that none counts twice. Null if the record cannot tell. */
  held: Record<string, Kopecks> | null;
  cause: string;
  status: 'waiting' | 'retrying';
  /** When a retry last failed. */
  retriedAt: Instant | null;
  createdAt: Instant;
}

export const MAX_ITEMS_RETRIED = 200;

export const loanQueue = (loanId: string): string => `loan-${loanId}`;

/** A job that has made no progress for this long is resumed by the sweep. */
export const JOB_STALLS_AFTER = 2 * MINUTE;

export const hasStalled = ({ touchedAt }: Job, now: Instant): boolean => now - touchedAt >= JOB_STALLS_AFTER;

/** The id, among the queues, of the record of whose turn it is. */
export const TURN_ID = 'loans';

/** A statement or a new day moves many loans a step at once. A loan's other jobs come singly, and wait for no turn. */
export const waitsForTurn = ({ task }: Job): boolean => 'step' in task;

export const isTurnKept = (turn: JobQueue['turn'], now: Instant): boolean =>
  turn !== undefined && now - turn.keptAt < JOB_STALLS_AFTER;

/** A job is as stuck as `head`, the first of its queue, which may be the job itself. */
export function standingOfJob(
  job: Job,
  head: Job,
  turn: JobQueue['turn'],
  now: Instant,
): 'running' | 'waiting' | 'stuck' {
  if (head.lastError !== null) return 'stuck';
  if (hasStalled(head, now)) return waitsForTurn(head) && isTurnKept(turn, now) ? 'waiting' : 'stuck';
  return head.id === job.id ? 'running' : 'waiting';
}

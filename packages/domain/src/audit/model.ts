import type { Day, Instant } from '../calendar';

export const AUDIT_SCOPES = ['investor', 'loan', 'house'] as const;
export type AuditScope = (typeof AUDIT_SCOPES)[number];

/** What is audited at one go: an investor by uid, a loan by id, or all the house accounts. */
export interface Audited {
  scope: AuditScope;
  subjectId: string;
}

export const HOUSE_BOOKS: Audited = { scope: 'house', subjectId: 'house' };

/** Investors and loans whose money does not move are each audited once in about this many nights. */
export const AUDIT_ROTATION_NIGHTS = 30;

export type AuditedFigure =
  | 'balance'
  | 'overdraft'
  | 'row'
  | 'clearing'
  | 'bankRecords'
  | 'closedDay'
  | 'reserved'
  | 'held'
  | 'investedInYear'
  | 'portfolioValue'
  | 'summary'
  | 'principal'
  | 'offer'
  | 'cashOut'
  | 'tax'
  | 'raised'
  | 'investorsCount'
  | 'holders'
  | 'slices'
  | 'paidToHolders'
  | 'loanAccount'
  | 'loanState'
  | 'installments'
  | 'trackRecord'
  | 'unreadable';

/** A stored figure that the records behind it do not explain. */
export interface Difference {
  figure: AuditedFigure;
  /** The document and field or, for a record that cannot be read, the error. */
  what: string;
  stored: number | string;
  rebuilt: number | string;
}

/** It stands, and is audited again every night, until its subject is found to be right. */
export interface AuditFinding extends Audited {
  id: string;
  /** `postponed` is a loan with no known difference, whose holders were behind it. */
  status: 'differs' | 'postponed';
  /** The first few. */
  differences: Difference[];
  differencesCount: number;
  createdAt: Instant;
  checkedAt: Instant;
}

/** One night's audit, by its day. */
export interface AuditRun {
  id: Day;
  /** The days whose rows it follows, the last included. */
  from: Day;
  to: Day;
  /** The index of the pass in hand, and the last id that it has dealt with. */
  pass: number;
  cursor: string;
  /** Tonight's share of the rotation: the ids after one, through another, with `left` still to take. */
  rotation: Record<'investor' | 'loan', { after: string; through: string; left: number; wraps: boolean }>;
  checked: Record<AuditScope, number>;
  /** How many subjects differed when it finished. */
  differing: number;
  createdAt: Instant;
  finishedAt: Instant | null;
}

export type AuditTask = { kind: 'audit-books'; day: Day } | ({ kind: 'audit-again' } & Audited);

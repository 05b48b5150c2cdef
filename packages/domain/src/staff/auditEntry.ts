import type { Instant } from '../calendar';
import type { AccountKind } from '../ledger';
import type { Kopecks } from '../money';

export type AuditValue = string | number | boolean | null | string[];

/** A field's old and new value. `field` is a path, such as `bank.account`. */
export interface AuditChange {
  collection: string;
  id: string;
  field: string;
  before: AuditValue;
  after: AuditValue;
}

/** The proposal that a command made or decided, as that command left it. */
export interface AuditedProposal {
  id: string;
  command: string;
  status: 'pending' | 'approved' | 'declined' | 'lapsed';
  proposedBy: string;
  proposedByName: string;
  /** As JSON, cut short like an entry's input. */
  input: string;
  /** Its `before` and `after` as JSON. Null if they are too long for an entry. */
  figures: string | null;
}

/** One staff command, written in that command's own commit. Names are as they stood then. */
export interface AuditEntry {
  id: string;
  staffId: string;
  staffName: string;
  command: string;
  /** The ids that its input and result name, and those of every client and loan that it touched. */
  subjects: string[];
  /** The input as JSON, with long texts and lists cut short. */
  input: string;
  /** What it acted on, other than a client. A batch is named by its number, and a reconciliation by its day. */
  record: { collection: string; id: string; name: string } | null;
  /** The first few of `clientCount`. */
  clients: { id: string; name: string }[];
  clientCount: number;
  amount: Kopecks | null;
  changes: AuditChange[];
  /** Its ledger rows, summed by the kinds of their accounts. */
  moved: { from: AccountKind; to: AccountKind; amount: Kopecks }[];
  proposal: AuditedProposal | null;
  createdAt: Instant;
}

/** A record's values at any depth, each under its path. A list is one value. */
export const leavesOf = (record: object | null, prefix = ''): [string, unknown][] =>
  Object.entries(record ?? {}).flatMap(([key, value]) =>
    value?.constructor === Object ? leavesOf(value, `${prefix}${key}.`) : [[prefix + key, value]],
  );

import type { AuditedFigure, AuditScope, Day } from '@lepta/domain';
import type { Stored, StoredName } from '../store/collections';
import type { RowFilter } from './dayTotals';

/** The values that a document's fields must have. Put the most selective first. */
export type Match<Name extends StoredName> = Partial<Stored[Name]>;

/** The database at one instant, as a check reads it. */
export interface Records {
  get<Name extends StoredName>(name: Name, id: string): Promise<Stored[Name] | null>;
  list<Name extends StoredName>(name: Name, match: Match<Name>): Promise<Stored[Name][]>;
  /** The sum of the matches' amounts. */
  total<Name extends 'transactions' | 'bankPayments'>(name: Name, match: Match<Name>): Promise<number>;
  /** The sum of one day's matching rows. */
  totalOn(day: Day, filter: RowFilter): Promise<number>;
  smallestRow(match: Match<'transactions'>): Promise<Stored['transactions'] | undefined>;
}

/** Reports where a stored figure differs from its rebuild. Maps are compared key by key, a missing key as zero. */
export type Compare = (figure: AuditedFigure, what: string, stored: unknown, rebuilt: unknown) => void;

/**
 * Rebuilds one subject's stored figures from its records. What it expects of an investor or of the house must
 * hold after every commit. What it expects of a loan must hold whenever the loan's holders are not behind it.
 */
export type AuditCheck = (records: Records, compare: Compare, subjectId: string) => Promise<void>;

export type AuditChecks = Partial<Record<AuditScope, AuditCheck>>;

interface Mismatch {
  what: string;
  stored: unknown;
  rebuilt: unknown;
}

const isMap = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

export function differences(what: string, stored: unknown, rebuilt: unknown): Mismatch[] {
  const [left, right] = [stored ?? {}, rebuilt ?? {}];
  if (isMap(left) && isMap(right)) {
    return Object.keys({ ...left, ...right }).flatMap((key) =>
      differences(`${what}.${key}`, left[key], right[key]),
    );
  }
  return (stored ?? 0) === (rebuilt ?? 0) ? [] : [{ what, stored: stored ?? 0, rebuilt: rebuilt ?? 0 }];
}

/** Running sums by key. */
export class Tally<Key = string> extends Map<Key, number> {
  add(key: Key, amount: number): void {
    this.set(key, (this.get(key) ?? 0) + amount);
  }
}

export function sumsByKey(amounts: (readonly [key: string, amount: number])[]): Record<string, number> {
  const sums = new Tally();
  for (const [key, amount] of amounts) sums.add(key, amount);
  return Object.fromEntries(sums);
}

import type { Store } from '../store/store';

export interface Difference {
  what: string;
  stored: unknown;
  rebuilt: unknown;
}

/** Reports where a stored figure differs from its rebuild. Maps are compared key by key, a missing key as zero. */
type Compare = (what: string, stored: unknown, rebuilt: unknown) => void;

/** Rebuilds stored figures from the records. It expects no job to be pending. */
export type AuditCheck = (store: Store, compare: Compare) => Promise<void>;

const isMap = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

export function differences(what: string, stored: unknown, rebuilt: unknown): Difference[] {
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

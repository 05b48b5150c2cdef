import type { Day } from '../calendar';
import { sum, type Kopecks } from '../money';
import { shareOf } from '../servicing/slices';
import type { Schedule } from '../servicing/versions';
import type { Position } from './model';
import { principalRepaid } from './position';

/** A position's principal since its loan's default. */
export interface Recovery {
  defaultedAt: Day;
  owed: Kopecks;
  recovered: Kopecks;
  left: Kopecks;
}

/** Null for a position that is not in default. */
export function recoveryOf(position: Position, schedule: Schedule): Recovery | null {
  const { status, defaultedAt, received, terms, lo, hi, principalOutstanding: left } = position;
  if (status !== 'default' || !defaultedAt) return null;
  const since = sum(received.filter(({ date }) => date >= defaultedAt).map(({ principal }) => principal));
  // An installment that was paid before the default may have been credited on its day, or later.
  const writtenOff = hi - lo - shareOf(principalRepaid(position, schedule), position, terms.amount);
  const recovered = Math.max(0, Math.min(since, writtenOff - left));
  return { defaultedAt, owed: recovered + left, recovered, left };
}

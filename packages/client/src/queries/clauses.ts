import { addDays, startOfMoscowDay, type Instant } from '@lepta/domain';
import type { DayRange } from '../specs';

export const OLDEST_FIRST = [['createdAt', 'asc']] as const;
export const NEWEST_FIRST = [['createdAt', 'desc']] as const;
export const PENDING = [['status', '==', 'pending']] as const;

/** Firestore refuses an empty `in`, so no ids are asked for as one that nobody has. */
export const anyOf = (ids: string[]): string[] => (ids.length > 0 ? ids : ['']);

type TimeFilter = readonly ['createdAt', '>=' | '<', Instant];

export function createdWithin({ from, to }: DayRange): TimeFilter[] {
  const where: TimeFilter[] = [];
  if (from) where.push(['createdAt', '>=', startOfMoscowDay(from)]);
  if (to) where.push(['createdAt', '<', startOfMoscowDay(addDays(to, 1))]);
  return where;
}

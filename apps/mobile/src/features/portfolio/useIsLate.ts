import { useCalendar } from '@lepta/client';
import { lateThrough, type Position } from '@lepta/domain';
import { useToday } from '@/hooks';

/** A position is late from the day after a missed pay-by day, before the server marks it overdue. */
export function useIsLate(): (position: Position) => boolean {
  const lastLate = lateThrough(useToday(), useCalendar());
  return ({ group, nextDueDate }) =>
    group === 'overdue' || (group === 'active' && !!nextDueDate && nextDueDate <= lastLate);
}

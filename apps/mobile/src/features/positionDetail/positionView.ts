import type { Day, ScheduledPosition, Totals, WorkingCalendar } from '@lepta/domain';

/** What the cards of a position's screen are drawn from. */
export interface PositionView extends ScheduledPosition {
  totals: Totals;
  today: Day;
  calendar: WorkingCalendar;
}

import {
  positionResult,
  type Day,
  type Kopecks,
  type Position,
  type ScheduledPosition,
  type Totals,
  type WorkingCalendar,
} from '@lepta/domain';

/** What the cards of a position's screen are drawn from. */
export interface PositionView extends ScheduledPosition {
  totals: Totals;
  today: Day;
  calendar: WorkingCalendar;
}

/** What is still lent or, once a position has ended, all that it brought. */
export const mainFigureOf = (position: Position): { name: 'outstanding' | 'returned'; amount: Kopecks } =>
  position.status === 'repaid' || position.status === 'sold'
    ? { name: 'returned', amount: position.purchasePrice + positionResult(position).net }
    : { name: 'outstanding', amount: position.principalOutstanding };

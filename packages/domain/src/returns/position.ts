import { daysBetween, laterDay, type Day } from '../calendar';
import { sum } from '../money';
import type { Position } from '../portfolio/model';
import { proceedsOf, salesOf } from '../portfolio/position';
import { effectiveRate } from '../portfolio/rate';
import { valuationOn } from '../portfolio/valuation';
import { totalOf } from '../servicing/schedule';
import type { Schedule } from '../servicing/versions';
import { BUILT_IN_CALENDAR, type WorkingCalendar } from '../workingDays';
import { DAYS_FOR_A_RATE, type PositionReturn } from './model';

/** What one position has made so far, after tax, valued as it is in its owner's actual return. */
export function positionReturn(
  position: Position,
  schedule: Schedule,
  today: Day,
  calendar: WorkingCalendar = BUILT_IN_CALENDAR,
): PositionReturn {
  const { purchasedAt, purchasePrice, received, status, principalOutstanding } = position;
  const flows = [
    { date: purchasedAt, amount: -purchasePrice },
    ...received.map((receipt) => ({ date: receipt.date, amount: totalOf(receipt) - (receipt.tax ?? 0) })),
    ...salesOf(position).map((sale) => ({ date: sale.date, amount: proceedsOf(sale) })),
  ];
  const hasEnded = status === 'repaid' || status === 'sold';
  const end = flows.map(({ date }) => date).reduce(laterDay, hasEnded ? purchasedAt : today);
  const { accrued, writtenDown } = valuationOn(position, schedule, end, calendar);
  const value = principalOutstanding + accrued - writtenDown;
  flows.push({ date: end, amount: value });
  const days = daysBetween(purchasedAt, end);
  const rate = days < DAYS_FOR_A_RATE ? null : effectiveRate(flows);
  return { days, value, writtenDown, gain: sum(flows.map(({ amount }) => amount)), rate };
}

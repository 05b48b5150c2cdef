import { daysBetween, lastDayOfMonth, monthOf, shiftMonth, type Day, type Month } from '../calendar';
import { percentOf, type Kopecks } from '../money';
import { interestBetween } from '../servicing/interest';
import { shareOf } from '../servicing/slices';
import type { Schedule } from '../servicing/versions';
import { payByDay, type WorkingCalendar } from '../workingDays';
import type { MonthEnds, Position, ValueChange } from './model';
import { principalRepaid, salesOf } from './position';

/** Principal counts in full while it is overdue by no more than this, and at half after that. */
export const DAYS_AT_FULL_VALUE = 30;

/** Accrued interest is added up in thousandths of a kopeck, so that many small positions gather no error. */
const MILLI = 1000;

/** What a position counts for beside its principal. */
export interface Valuation {
  accrued: Kopecks;
  writtenDown: Kopecks;
}

/** What is written down on a day, of principal whose oldest unpaid installment has this due date. */
export const writeDown = (principal: Kopecks, dueDate: Day, date: Day, calendar: WorkingCalendar): Kopecks =>
  daysBetween(payByDay(dueDate, calendar), date) > DAYS_AT_FULL_VALUE ? percentOf(principal, 50) : 0;

const eveOf = (month: Month): Day => lastDayOfMonth(shiftMonth(month, -1));

/** It is negative backwards. */
const milliBetween = (yearly: Kopecks, from: Day, to: Day): number =>
  from <= to ? interestBetween(yearly * MILLI, 100, from, to) : -milliBetween(yearly, to, from);

/** Interest that is earned by a day and not yet received. An overdue position stops at its oldest unpaid due date. */
function accrualOn(position: Position, schedule: Schedule, date: Day): { milli: number; yearly: Kopecks } {
  const { status, group, terms, paidInstallments, nextDueDate, ahead, lo, hi } = position;
  if (status !== 'active') return { milli: 0, yearly: 0 };
  const share = (total: Kopecks): Kopecks => total && shareOf(total, position, terms.amount);
  const yearly = percentOf(hi - lo - share(principalRepaid(position, schedule)), terms.rate);
  const from = schedule.installments[paidInstallments - 1]?.dueDate ?? schedule.plan.from;
  const carried = MILLI * (share(paidInstallments === 0 ? schedule.plan.carried : 0) - share(ahead.interest));
  return group === 'overdue'
    ? { milli: Math.max(0, carried + milliBetween(yearly, from, nextDueDate ?? from)), yearly: 0 }
    : { milli: carried + milliBetween(yearly, from, date), yearly };
}

/** For any day since the position last changed. */
export function valuationOn(
  position: Position,
  schedule: Schedule,
  date: Day,
  calendar: WorkingCalendar,
): Valuation {
  const { group, principalOutstanding, nextDueDate } = position;
  if (group === 'default') return { accrued: 0, writtenDown: principalOutstanding };
  return {
    accrued: Math.round(accrualOn(position, schedule, date).milli / MILLI) || 0,
    writtenDown:
      group === 'overdue' && nextDueDate ? writeDown(principalOutstanding, nextDueDate, date, calendar) : 0,
  };
}

/** The first month whose end a position has not recorded. */
const openMonthOf = ({ purchasedAt, accruedByMonth }: Position): Month =>
  shiftMonth(monthOf(purchasedAt), accruedByMonth?.length ?? 0);

/** The fields that record each month that has ended by `today`. A position takes them before it changes. */
export function monthEndsOf(position: Position, today: Day, valueOn: (date: Day) => Valuation): MonthEnds {
  let { accruedByMonth, writtenDownByMonth } = position;
  for (let month = openMonthOf(position); month < monthOf(today); month = shiftMonth(month, 1)) {
    const { accrued, writtenDown } = valueOn(lastDayOfMonth(month));
    accruedByMonth = [...(accruedByMonth ?? []), accrued];
    if (writtenDown) writtenDownByMonth = { ...writtenDownByMonth, [month]: writtenDown };
  }
  return { ...(accruedByMonth && { accruedByMonth }), ...(writtenDownByMonth && { writtenDownByMonth }) };
}

/** What a position has added to its owner's value in each month, and how that goes on until it next changes. */
export function valueChangesOf(position: Position, schedule: Schedule): Record<Month, ValueChange> {
  const { purchasedAt, group, principalOutstanding, nextDueDate, writtenDownByMonth } = position;
  const months: Record<Month, ValueChange> = {};
  const at = (month: Month): ValueChange => (months[month] ??= { milliInterest: 0, trading: 0, losses: 0 });

  let month = monthOf(purchasedAt);
  at(month).milliInterest -= MILLI * position.interestBought;
  at(month).trading += position.principalBought + position.interestBought - position.purchasePrice;
  for (const { date, interest } of position.received) at(monthOf(date)).milliInterest += MILLI * interest;
  for (const { date, interest, price, principal } of salesOf(position)) {
    at(monthOf(date)).milliInterest += MILLI * interest;
    at(monthOf(date)).trading += price - principal;
  }

  // What stood at a month's end is counted in that month, and taken off again in the next.
  for (const accrued of position.accruedByMonth ?? []) {
    const writtenDown = writtenDownByMonth?.[month] ?? 0;
    at(month).milliInterest += MILLI * accrued;
    at(month).losses += writtenDown;
    month = shiftMonth(month, 1);
    at(month).milliInterest -= MILLI * accrued;
    at(month).losses -= writtenDown;
  }

  const { milli, yearly } = accrualOn(position, schedule, eveOf(month));
  at(month).milliInterest += milli;
  at(month).yearly = yearly;
  if (group === 'default') at(month).losses += principalOutstanding;
  if (group === 'overdue' && nextDueDate) at(month).overdue = { [nextDueDate]: principalOutstanding };
  return months;
}

/** What the changes come to by a day, which must be a month's last, or no earlier than the latest change. */
export function valueChangeBy(
  months: Record<Month, Partial<ValueChange>>,
  date: Day,
  calendar: WorkingCalendar,
): Record<'interest' | 'trading' | 'losses', Kopecks> {
  let [milli, trading, losses] = [0, 0, 0];
  const lastMonth = monthOf(date);
  for (const [month, change] of Object.entries(months)) {
    if (month > lastMonth) continue;
    milli +=
      (change.milliInterest ?? 0) + (change.yearly ? milliBetween(change.yearly, eveOf(month), date) : 0);
    trading += change.trading ?? 0;
    losses += change.losses ?? 0;
    for (const [dueDate, principal] of Object.entries(change.overdue ?? {}))
      if (principal) losses += writeDown(principal, dueDate, date, calendar);
  }
  return { interest: Math.round(milli / MILLI) || 0, trading, losses };
}

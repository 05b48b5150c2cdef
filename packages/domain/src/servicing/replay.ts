import { addDays, earlierDay, type Day } from '../calendar';
import { sum } from '../money';
import { BUILT_IN_CALENDAR, type WorkingCalendar } from '../workingDays';
import { eventsOfKind, inDateOrder, lastDayOf, type LoanEvent, type RestructuringEvent } from './events';
import { open } from './opening';
import { RunningDebt } from './runningDebt';
import { spend } from './spending';
import { DEFAULT_AFTER_DAYS, type LoanState, type ServicingTerms } from './state';
import type { Schedule } from './versions';

/** What was agreed stands, even if a reversal shows that the loan was in default by then. */
function restructure(debt: RunningDebt, date: Day, { months, holidayMonths }: RestructuringEvent): void {
  if (debt.principal === 0) return;
  const carried = debt.interestOn(date);
  debt.defaulted = null;
  debt.collectionEndedAt = null;
  debt.restructuredAt = date;
  debt.reschedule({
    cause: 'restructuring',
    from: date,
    carried,
    mostMonths: months,
    interestOnly: holidayMonths,
    ceiling: null,
    dueSince: null,
  });
  spend(debt, date);
}

function defaultIfOverdue(debt: RunningDebt, date: Day, by: 'calendar' | 'staff'): void {
  if (debt.statusOn(date) !== 'overdue') return;
  debt.defaulted = { date, posted: by === 'staff', interest: debt.interestOn(date), interestFrom: date };
  spend(debt, date);
}

/** A day's events are taken by kind, and its payments together, so the order of their entry changes nothing. */
function liveDay(debt: RunningDebt, date: Day, events: readonly LoanEvent[]): void {
  const has = (kind: LoanEvent['kind']): boolean => eventsOfKind(events, kind).length > 0;
  const requests = [...debt.requests, ...eventsOfKind(events, 'prepayment')];
  debt.requests = requests.filter((request) => date <= lastDayOf(request));
  for (const { amount } of eventsOfKind(events, 'waiver')) debt.waive(amount);

  // The calendar's default comes with the day. One that staff post is judged after that day's payments.
  if (debt.daysLate(date) >= DEFAULT_AFTER_DAYS) defaultIfOverdue(debt, date, 'calendar');
  const payments = eventsOfKind(events, 'payment').map(({ amount }) => amount);
  debt.waiting += sum(payments);
  spend(debt, date, payments);

  for (const agreed of eventsOfKind(events, 'restructuring')) restructure(debt, date, agreed);
  if (has('default')) defaultIfOverdue(debt, date, 'staff');
  if (has('collection-end') && debt.statusOn(date) === 'default') debt.collectionEndedAt ??= date;
}

/** The days on which a loan changes with no event: its next due date, and the day of its default. */
function turningDays(debt: RunningDebt, after: Day): Day[] {
  const payBy = debt.payBy();
  if (!payBy || debt.defaulted) return [];
  const days = [...debt.unpaid.map(({ dueDate }) => dueDate), addDays(payBy, DEFAULT_AFTER_DAYS)];
  return days.filter((date) => date > after);
}

function stateOf(debt: RunningDebt, today: Day): LoanState {
  const { principal, waiting, unpaid, defaulted, repaidAt } = debt;
  const [interest, lateCharge] = [debt.interestOn(today), debt.lateCharge()];
  return {
    today,
    status: debt.statusOn(today),
    principalOutstanding: principal,
    interest,
    lateCharge,
    waiting,
    payoff: principal + interest + lateCharge - waiting,
    unpaid: defaulted ? [] : unpaid,
    writtenOff: defaulted ? unpaid : [],
    payBy: repaidAt ? null : debt.payBy(),
    applied: debt.applied,
    excess: debt.excess,
    schedule: debt.schedule,
    earlierSchedules: debt.earlierSchedules,
    prepayment: defaulted || repaidAt ? null : (debt.requests[0] ?? null),
    defaulted,
    collectionEndedAt: debt.collectionEndedAt,
    restructuredAt: debt.restructuredAt,
    repaidAt,
  };
}

/**
 * A loan's debt at the end of `today`, from its terms and its events in any order. Later events are left out.
 * `stored` are the versions of its schedule that are on record.
 */
export function replayDebt(
  terms: ServicingTerms,
  events: readonly LoanEvent[],
  today: Day,
  calendar: WorkingCalendar = BUILT_IN_CALENDAR,
  stored: readonly Schedule[] = [],
): { debt: RunningDebt; date: Day } {
  const debt = new RunningDebt(terms, calendar, stored);
  const [opening] = eventsOfKind(events, 'opening');
  const [firstPayment] = inDateOrder(eventsOfKind(events, 'payment'));
  const { from, rest } = opening
    ? open(debt, opening, firstPayment?.date)
    : { from: terms.issuedAt, rest: [] };
  let ahead = inDateOrder([...events, ...rest]);
  let date = from;

  function liveThrough(next: Day): void {
    debt.runCharge(date, next);
    liveDay(
      debt,
      next,
      ahead.filter((event) => event.date <= next),
    );
    ahead = ahead.filter((event) => event.date > next);
    date = next;
  }

  liveThrough(date);
  while (date < today)
    liveThrough([...turningDays(debt, date), ahead[0]?.date ?? today].reduce(earlierDay, today));
  return { debt, date };
}

export function replayLoan(...loan: Parameters<typeof replayDebt>): LoanState {
  const { debt, date } = replayDebt(...loan);
  return stateOf(debt, date);
}

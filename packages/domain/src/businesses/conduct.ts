import { daysBetween, type Day } from '../calendar';
import type { PublishedLoan } from '../loans/model';
import type { LoanState } from '../servicing/state';
import { payByDay, type WorkingCalendar } from '../workingDays';
import type { Conduct, RecordedLoan } from './model';

interface Ending {
  date: Day;
  /** False if a restructuring put it off, or it was recovered after a default. */
  paid: boolean;
}

/** How each installment that fell due, and is no longer owed, came to an end. By its due date. */
function endingsOf(state: LoanState): Map<Day, Ending> {
  const { repaidAt, defaulted } = state;
  const schedules = [...state.earlierSchedules, state.schedule];
  const endings = new Map<Day, Ending>();
  for (const [index, { installments }] of schedules.entries()) {
    const next = schedules[index + 1]?.plan;
    const date = next?.from ?? repaidAt;
    const paid = next ? next.cause !== 'restructuring' : !defaulted;
    for (const { dueDate } of installments) if (date && dueDate <= date) endings.set(dueDate, { date, paid });
  }
  for (const { kind, dueDate, date } of state.applied)
    if (kind === 'installment') endings.set(dueDate, { date, paid: true });
  // A payoff that fell short leaves the rest of the last installment under its old date.
  if (!repaidAt) for (const { dueDate } of [...state.unpaid, ...state.writtenOff]) endings.delete(dueDate);
  return endings;
}

/** Installments that an early repayment made needless count neither way. */
export function conductOf(state: LoanState, calendar: WorkingCalendar): Conduct {
  const ended = [...endingsOf(state)].map(([dueDate, { date, paid }]) => ({
    paid,
    delay: daysBetween(payByDay(dueDate, calendar), date),
  }));
  const unpaid = state.repaidAt ? [] : [...state.unpaid, ...state.writtenOff];
  return {
    onTime: ended.filter(({ paid, delay }) => paid && delay <= 0).length,
    late: ended.filter(({ delay }) => delay > 0).length,
    worstDelay: Math.max(0, ...ended.map(({ delay }) => delay)),
    unpaid: unpaid.map(({ dueDate }) => ({ dueDate, payBy: payByDay(dueDate, calendar) })),
  };
}

const NOT_ISSUED: Conduct = { onTime: 0, late: 0, worstDelay: 0, unpaid: [] };

export function recordedLoan(loan: PublishedLoan, conduct: Conduct = NOT_ISSUED): RecordedLoan {
  const { id, status, amount, rate, rating, termMonths, publishedAt, issuedAt, principalOutstanding } = loan;
  return {
    ...{ id, status, amount, rate, rating, termMonths, publishedAt, issuedAt, principalOutstanding },
    restructured: loan.servicing?.standing.restructured ?? false,
    defaulted: !!loan.servicing?.defaultedAt,
    ...conduct,
  };
}

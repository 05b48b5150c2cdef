import { daysBetween, type Day } from '../calendar';
import type { IssuedLoan, Loan } from '../loans/model';
import { sum, type Kopecks } from '../money';
import { payByDay, type WorkingCalendar } from '../workingDays';
import type { StoredInstallment } from './model';
import { totalOf, type Installment } from './schedule';
import type { LoanState } from './state';

export const REMIND_BEFORE_DAYS = 3;
/** A funded loan that has not been paid out by then is cancelled. */
export const ISSUE_WITHIN_DAYS = 10;
/** A loan's events are kept in one document. */
export const MAX_LOAN_EVENTS = 3000;

export const isOnSchedule = ({ status }: Pick<Loan, 'status'>): boolean =>
  status === 'active' || status === 'overdue';

/** Whether money of this bank date has a debt to meet. Any other stays unmatched. */
export function takesPayments(loan: Loan, date: Day): loan is IssuedLoan {
  const { servicing } = loan;
  if (!servicing || servicing.events >= MAX_LOAN_EVENTS) return false;
  return !servicing.repaidAt || date < servicing.repaidAt || servicing.lateCharge > 0;
}

/** Days since the oldest unpaid pay-by day, or zero. */
export const daysOverdue = ({ servicing }: Pick<Loan, 'servicing'>, today: Day): number =>
  servicing?.payBy ? Math.max(0, daysBetween(servicing.payBy, today)) : 0;

export interface ScheduleRow extends Installment, Pick<StoredInstallment, 'number' | 'paidAt' | 'status'> {
  kind: 'installment' | 'prepayment' | 'payoff';
  payBy: Day;
  /** The part of an unpaid one that money waiting covers, and the rest. */
  covered: Kopecks;
  toPay: Kopecks;
}

/** The schedule as it stands: what has been paid, with each early payment as one row, and then what has not. */
export function rowsOf(state: LoanState, calendar: WorkingCalendar): ScheduleRow[] {
  const rows: ScheduleRow[] = [];
  function add({ dueDate, principal, interest }: Installment, fields: Partial<ScheduleRow>): void {
    const payBy = payByDay(dueDate, calendar);
    const status = payBy < state.today ? 'late' : 'scheduled';
    const usual = { kind: 'installment', paidAt: null, covered: 0, toPay: 0 } as const;
    rows.push({ number: rows.length + 1, dueDate, principal, interest, payBy, status, ...usual, ...fields });
  }

  for (const { kind, date: paidAt, ...parts } of state.applied)
    if (kind !== 'recovery' && kind !== 'charge') add(parts, { kind, paidAt, status: 'paid' });
  for (const installment of state.writtenOff) add(installment, { status: 'written_off' });
  let { waiting } = state;
  for (const installment of state.unpaid) {
    const covered = Math.min(waiting, totalOf(installment));
    waiting -= covered;
    add(installment, { covered, toPay: totalOf(installment) - covered });
  }
  return rows;
}

/** Still to pay on the installments that have fallen due, whether or not they are late yet. */
export const dueNow = ({ unpaid, waiting, today }: LoanState): Kopecks =>
  Math.max(0, sum(unpaid.filter(({ dueDate }) => dueDate <= today).map(totalOf)) - waiting);

export interface Dues {
  /** Still to pay on late installments. After a default, the whole debt. */
  arrears: Kopecks;
  /** The first installment that is not late and that money waiting does not cover. */
  next: ScheduleRow | null;
}

export function duesOf(state: LoanState, calendar: WorkingCalendar): Dues {
  if (state.status === 'default') return { arrears: state.payoff, next: null };
  const rows = rowsOf(state, calendar);
  return {
    arrears: sum(rows.filter(({ status }) => status === 'late').map(({ toPay }) => toPay)),
    next: rows.find(({ status, toPay }) => status === 'scheduled' && toPay > 0) ?? null,
  };
}

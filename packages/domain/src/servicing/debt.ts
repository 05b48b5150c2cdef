import { addMonths, daysBetween, type Day } from '../calendar';
import type { IssuedLoan, Loan } from '../loans/model';
import { sum, type Kopecks } from '../money';
import { interestBetween } from './interest';
import { buildSchedule, totalOf, type Installment } from './schedule';

export const OVERDUE_AFTER_DAYS = 2;
export const DEFAULT_AFTER_DAYS = 90;
export const REMIND_BEFORE_DAYS = 3;
/** A funded loan that has not been paid out by then is cancelled. */
export const ISSUE_WITHIN_DAYS = 10;

export interface PayoffQuote {
  date: Day;
  principal: Kopecks;
  interest: Kopecks;
  waiting: Kopecks;
  /** What the borrower must send on that date to end the loan. */
  total: Kopecks;
}

/** Unpaid principal, with interest on it up to a day. */
export function debtOn(loan: IssuedLoan, date: Day): PayoffQuote {
  const { interestFrom, interestOwed, waiting } = loan.servicing;
  const principal = loan.principalOutstanding;
  const interest = interestOwed + interestBetween(principal, loan.rate, interestFrom, date);
  return { date, principal, interest, waiting, total: Math.max(0, principal + interest - waiting) };
}

export const isOnSchedule = ({ status }: Pick<IssuedLoan, 'status'>): boolean =>
  status === 'active' || status === 'overdue';

/** Money that arrives for any other loan has no debt to meet, and stays unmatched. */
export const takesPayments = (
  loan: Loan,
): loan is IssuedLoan & { status: 'active' | 'overdue' | 'default' } =>
  isOnSchedule(loan) || loan.status === 'default';

/** Days since the oldest unpaid due date, or zero. */
export const daysOverdue = ({ nextDueDate }: Pick<IssuedLoan, 'nextDueDate'>, today: Day): number =>
  nextDueDate ? Math.max(0, daysBetween(nextDueDate, today)) : 0;

/** The due date of an installment, counted from 1. Zero gives the day of issue. */
export const dueDateOf = ({ issuedAt }: Pick<IssuedLoan, 'issuedAt'>, number: number): Day =>
  addMonths(issuedAt, number);

export interface UnpaidInstallment extends Installment {
  number: number;
  /** The part that money waiting covers. */
  covered: Kopecks;
  toPay: Kopecks;
}

/** Oldest first. A defaulted or repaid loan has none. */
export function unpaidInstallments(loan: IssuedLoan): UnpaidInstallment[] {
  if (!isOnSchedule(loan)) return [];
  const { paidInstallments } = loan.servicing;
  let { waiting } = loan.servicing;
  return buildSchedule(loan)
    .slice(paidInstallments)
    .map((installment, index) => {
      const covered = Math.min(waiting, totalOf(installment));
      waiting -= covered;
      const number = paidInstallments + index + 1;
      return { ...installment, number, covered, toPay: totalOf(installment) - covered };
    });
}

interface Dues {
  /** Still to pay on installments past their due date. After a default, the whole debt. */
  arrears: Kopecks;
  /** The first installment from today on that money waiting does not cover. */
  next: UnpaidInstallment | null;
}

export function duesOf(loan: IssuedLoan, today: Day): Dues {
  if (loan.status === 'default') return { arrears: debtOn(loan, today).total, next: null };
  const unpaid = unpaidInstallments(loan);
  return {
    arrears: sum(unpaid.filter(({ dueDate }) => dueDate < today).map(({ toPay }) => toPay)),
    next: unpaid.find(({ dueDate, toPay }) => dueDate >= today && toPay > 0) ?? null,
  };
}

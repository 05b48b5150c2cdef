import { yearOf, type Day } from '../calendar';
import type { IssuedLoan, PublishedLoan } from '../loans/model';
import type { Kopecks } from '../money';
import { debtOn, dueDateOf, type PayoffQuote } from './debt';
import { LoanMachine, type LoanChange } from './machine';
import type { StoredInstallment } from './model';

/** The loan on the day its payout settled. Interest starts then. */
export const startServicing = (loan: PublishedLoan, issuedAt: Day): IssuedLoan => ({
  ...loan,
  status: 'active',
  issuedAt,
  cohortYear: yearOf(issuedAt),
  principalOutstanding: loan.amount,
  nextDueDate: dueDateOf({ issuedAt }, 1),
  servicing: {
    paidInstallments: 0,
    lateInstallments: 0,
    waiting: 0,
    lastPaymentAt: null,
    interestPaid: 0,
    interestFrom: issuedAt,
    interestOwed: 0,
    defaultedAt: null,
    defaultPosted: false,
    collectionEndedAt: null,
    recovered: 0,
    repaidAt: null,
    steps: 0,
  },
});

/** The passing of time, over any number of days: waiting money falls due, and arrears age. */
export const advanceLoan = (loan: IssuedLoan, today: Day): LoanChange =>
  new LoanMachine(loan).advance(today).change();

/** What ends the loan on a day. Money waiting first pays the installments that fall due before then. */
export const payoffQuote = (loan: IssuedLoan, date: Day): PayoffQuote =>
  debtOn(advanceLoan(loan, date).loan, date);

/** A borrower's payment or a recovery. The bank's `date`, today or earlier, decides what was owed. */
export const applyPayment = (
  loan: IssuedLoan,
  payment: { amount: Kopecks; date: Day },
  today: Day,
): LoanChange => new LoanMachine(loan).receive(payment.amount, payment.date).advance(today).change();

/** Staff post the default of an overdue loan before its day. */
export const declareDefault = (loan: IssuedLoan, today: Day): LoanChange =>
  new LoanMachine(loan).default(today, 'staff').change();

export const stopCollecting = (loan: IssuedLoan, today: Day): LoanChange =>
  new LoanMachine(loan).endCollection(today).change();

/** The status of an installment, counted from 1. */
export function installmentStatus({ servicing }: IssuedLoan, number: number): StoredInstallment['status'] {
  if (number <= servicing.paidInstallments) return 'paid';
  if (servicing.defaultedAt) return 'written_off';
  return number <= servicing.paidInstallments + servicing.lateInstallments ? 'late' : 'scheduled';
}

import type { Day } from '../calendar';
import type { Loan } from '../loans/model';
import type { ServicingRefusal } from '../servicing/contract';
import { takesPayments } from '../servicing/debt';
import type { BankRefusal } from './contract';

/** Why a loan cannot take a repayment of this bank date, if so. */
export function repaymentRefusal(loan: Loan, date: Day, today: Day): BankRefusal | ServicingRefusal | null {
  if (date > today) return { reason: 'bank-date-in-future' };
  if (!takesPayments(loan, date)) return { reason: 'loan-takes-no-payments' };
  return date < loan.issuedAt ? { reason: 'bank-date-too-early', earliest: loan.issuedAt } : null;
}

import assert from 'node:assert';
import {
  applyPayment,
  isInFlight,
  loanAccountOf,
  refuse,
  takesPayments,
  type Account,
  type Day,
  type Kopecks,
} from '@lepta/domain';
import { post, postUnlessZero } from '../core/ledger/post';
import type { Work } from '../core/store/work';
import { recordChange } from './changes';

interface LoanPayment {
  amount: Kopecks;
  /** The bank's date, today or earlier. */
  date: Day;
  from: Account;
}

/** Credits a repayment or a recovery to the loan's account, applies it, and returns the id of its row. */
export async function receiveLoanPayment(work: Work, loanId: string, payment: LoanPayment): Promise<string> {
  const { amount, date, from } = payment;
  assert(date <= work.today, 'A payment cannot be dated in the future');
  const loan = await work.need('loans', loanId);
  if (!takesPayments(loan)) refuse({ reason: 'loan-takes-no-payments' });
  await recordChange(work, loan, applyPayment(loan, payment, work.today));
  const { companyName } = loan;
  return post(work, { type: 'repayment', amount, from, to: loanAccountOf(loanId), loanId, companyName });
}

export interface Reversal {
  amount: Kopecks;
  to: 'bank' | 'unmatched';
  /** The row of the payment that was posted in error. */
  linkedId: string;
}

/** Takes a payment back as far as money is waiting, and returns how much. What was paid out stays paid. */
export async function reverseLoanPayment(work: Work, loanId: string, reversal: Reversal): Promise<Kopecks> {
  const { servicing, companyName } = await work.need('loans', loanId);
  assert(servicing, 'Only an issued loan can have taken a payment');
  // An excess that came of the error must be stopped first, or the operator would pay it to the borrower.
  const payouts = await work.list(work.collection('payouts').where('loanId', '==', loanId));
  if (payouts.some(isInFlight)) refuse({ reason: 'excess-in-flight' });

  const amount = Math.min(reversal.amount, servicing.waiting);
  work.add('loans', loanId, { servicing: { waiting: -amount } });
  postUnlessZero(work, {
    ...reversal,
    type: 'correction',
    amount,
    from: loanAccountOf(loanId),
    loanId,
    companyName,
  });
  return amount;
}

import assert from 'node:assert';
import {
  isIssued,
  payoffQuote,
  sum,
  unpaidInstallments,
  type Day,
  type IssuedLoan,
  type Kopecks,
} from '@lepta/domain';
import { repay, settlePayout } from './money';
import type { Actor, Platform } from './platform';

export async function readIssuedLoan(platform: Platform, loanId: string): Promise<IssuedLoan> {
  const loan = await platform.store.need('loans', loanId);
  assert(isIssued(loan), 'The loan has not been issued');
  return loan;
}

/** Orders a funded loan's payout and settles it today. Like the other steps here, it then runs the jobs. */
export async function issueLoan(platform: Platform, staff: Actor, loanId: string): Promise<IssuedLoan> {
  const { payoutId } = await platform.call(staff, 'orderLoanPayout', { loanId });
  await settlePayout(platform, staff, payoutId);
  await platform.backend.finishJobs();
  return readIssuedLoan(platform, loanId);
}

async function pay(platform: Platform, staff: Actor, loanId: string, amount: Kopecks): Promise<Kopecks> {
  if (amount === 0) return 0;
  await repay(platform, staff, loanId, amount);
  await platform.backend.finishJobs();
  return amount;
}

/** Pays every installment that falls due by a day, and gives the sum. */
export async function payDue(
  platform: Platform,
  staff: Actor,
  loanId: string,
  by: Day = platform.today,
): Promise<Kopecks> {
  const unpaid = unpaidInstallments(await readIssuedLoan(platform, loanId));
  return pay(platform, staff, loanId, sum(unpaid.map(({ dueDate, toPay }) => (dueDate <= by ? toPay : 0))));
}

/** Pays today's payoff quote, and gives the sum. */
export const payOff = async (platform: Platform, staff: Actor, loanId: string): Promise<Kopecks> =>
  pay(platform, staff, loanId, payoffQuote(await readIssuedLoan(platform, loanId), platform.today).total);

import assert from 'node:assert';
import {
  dueNow,
  isIssued,
  stateOn,
  type Day,
  type InputOf,
  type IssuedLoan,
  type Kopecks,
  type LoanState,
  type PrepaymentQuote,
} from '@lepta/domain';
import { readLoanRecords } from '../../apps/functions/src/portfolio/schedules';
import { repay, settlePayout } from './money';
import type { Actor, Platform } from './platform';

export async function readIssuedLoan(platform: Platform, loanId: string): Promise<IssuedLoan> {
  const loan = await platform.store.need('loans', loanId);
  assert(isIssued(loan), 'The loan has not been issued');
  return loan;
}

/** The loan as its borrower sees it today. */
export const readLoanState = async (platform: Platform, loanId: string): Promise<LoanState> =>
  stateOn(await readLoanRecords(platform.store.scratch(), loanId), platform.today);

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
export const payDue = async (
  platform: Platform,
  staff: Actor,
  loanId: string,
  by: Day = platform.today,
): Promise<Kopecks> =>
  pay(platform, staff, loanId, dueNow({ ...(await readLoanState(platform, loanId)), today: by }));

/** Pays today's closing price, and gives the sum. */
export const payOff = async (platform: Platform, staff: Actor, loanId: string): Promise<Kopecks> =>
  pay(platform, staff, loanId, (await readLoanState(platform, loanId)).payoff);

export const payLateCharge = async (platform: Platform, staff: Actor, loanId: string): Promise<Kopecks> =>
  pay(platform, staff, loanId, (await readLoanState(platform, loanId)).lateCharge);

/** The borrower asks to prepay, and sends what the quote says. */
export async function prepay(
  platform: Platform,
  { staff, borrower }: Record<'staff' | 'borrower', Actor>,
  request: InputOf<'requestPrepayment'>,
): Promise<PrepaymentQuote> {
  const { quote, confirm } = await platform.begin(borrower, 'requestPrepayment', request);
  await confirm();
  await pay(platform, staff, request.loanId, quote.toSend);
  return quote;
}

/** One member of staff proposes a restructuring and another approves, so that the borrower can accept it. */
export async function offerRestructuring(
  platform: Platform,
  { staff, colleague }: Record<'staff' | 'colleague', Actor>,
  terms: Omit<InputOf<'proposeRestructuring'>, 'reason'>,
): Promise<void> {
  const reason = 'Сезонный спад выручки подтверждён выписками';
  await platform.call(
    colleague,
    'approveProposal',
    await platform.call(staff, 'proposeRestructuring', { ...terms, reason }),
  );
}

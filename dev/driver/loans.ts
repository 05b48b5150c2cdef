import assert from 'node:assert';
import { isPublished, rubles, type BankDetails, type InputOf, type PublishedLoan } from '@lepta/domain';
import { callSeconded } from './approvals';
import { bankDetails } from './fictional';
import type { Actor, Platform } from './platform';

type Request = InputOf<'applyForLoan'>;
type Terms = Omit<InputOf<'offerTerms'>, 'loanId'>;

export type LoanOptions = Partial<
  Request & Terms & Pick<InputOf<'publishLoan'>, 'lastDay'> & { account: BankDetails }
>;

const REQUEST: Request = { amount: rubles(500_000), termMonths: 12, purpose: 'Пополнение оборотных средств' };

export const TERMS: Terms = {
  rating: 'BBB',
  rate: 24,
  scheduleType: 'annuity',
  collateralNote: 'Поручительство собственника',
  financials: {
    annualRevenue: rubles(48_000_000),
    annualProfit: rubles(5_200_000),
    debt: rubles(3_000_000),
    yearsInBusiness: 6,
  },
};

/** Gives the loan's id. */
export const applyForLoan = async (
  platform: Platform,
  borrower: Actor,
  options: LoanOptions = {},
): Promise<string> => (await platform.call(borrower, 'applyForLoan', { ...REQUEST, ...options })).loanId;

export const offerTerms = (
  platform: Platform,
  staff: Actor,
  loanId: string,
  options: LoanOptions = {},
): Promise<null> => callSeconded(platform, staff, 'offerTerms', { ...TERMS, ...options, loanId });

export async function acceptTerms(
  platform: Platform,
  borrower: Actor,
  loanId: string,
  named?: BankDetails,
): Promise<null> {
  const account = named ?? bankDetails((await platform.store.need('users', borrower.id)).kind);
  return platform.confirm(borrower, 'acceptTerms', { loanId, account });
}

/** Takes an application through terms and acceptance to fundraising. Auto-invest waits for the jobs to be run. */
export async function publishApplication(
  platform: Platform,
  staff: Actor,
  borrower: Actor,
  loanId: string,
  options: LoanOptions = {},
): Promise<PublishedLoan> {
  await offerTerms(platform, staff, loanId, options);
  await acceptTerms(platform, borrower, loanId, options.account);
  await platform.call(staff, 'publishLoan', { loanId, lastDay: options.lastDay });
  const loan = await platform.store.need('loans', loanId);
  assert(isPublished(loan));
  return loan;
}

/** By default 500,000 ₽ at 24% for 12 months, rated BBB, as an annuity. */
export const publishLoan = async (
  platform: Platform,
  staff: Actor,
  borrower: Actor,
  options: LoanOptions = {},
): Promise<PublishedLoan> =>
  publishApplication(platform, staff, borrower, await applyForLoan(platform, borrower, options), options);

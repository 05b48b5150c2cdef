import * as z from 'zod';
import type { BankDetails } from '../bank/model';
import { day, type Day } from '../calendar';
import { answers, confirmed, documentId, once, seconded } from '../commands/define';
import { namedAccountInput, causeInput, printedTextInput, textInput } from '../inputs';
import { kopecksOrZero, MAX_AMOUNT, percent, type Kopecks } from '../money';
import { LOAN_LIMITS } from './limits';
import { RATINGS, SCHEDULE_TYPES, type Loan } from './model';
import type { TermsQuote } from './terms';

export type BadDebt = 'arrears' | 'default' | 'late-charge';

export type LoansRefusal =
  | { reason: 'application-open' }
  | { reason: 'application-closed' }
  | { reason: 'too-many-applications' }
  | { reason: 'terms-not-offered' }
  | { reason: 'terms-not-accepted' }
  | { reason: 'terms-already-accepted' }
  | { reason: 'borrower-blocked' }
  /** `debtor` owes on the loan with this `reference`, and shares an INN or a representative with `borrower`. */
  | { reason: 'borrower-in-debt'; debt: BadDebt; borrower: string; debtor: string; reference: string }
  | { reason: 'loan-not-raising' }
  | { reason: 'deadline-out-of-range'; earliest: Day; latest: Day }
  | { reason: 'payout-account-locked' };

const { amount, termMonths, rate, textLength, yearsInBusiness } = LOAN_LIMITS;
const oneLoan = z.object({ loanId: documentId });
const withAccount = oneLoan.extend({ account: namedAccountInput });

export const loansCommands = {
  applyForLoan: once(
    'borrower',
    z.object({
      amount: z.int().min(amount.min).max(amount.max),
      termMonths: z.int().min(termMonths.min).max(termMonths.max),
      purpose: printedTextInput(textLength),
    }),
    answers<{ loanId: string }>(),
    { needs: 'good-standing' },
  ),
  withdrawApplication: once('borrower', oneLoan),
  /** One member is enough while the borrower's debt stays within `SOLE_DEBT_LIMIT`. */
  offerTerms: seconded(
    ['credit'],
    oneLoan.extend({
      rating: z.enum(RATINGS),
      rate: percent(rate.min, rate.max),
      scheduleType: z.enum(SCHEDULE_TYPES),
      collateralNote: printedTextInput(textLength).nullable(),
      financials: z.object({
        annualRevenue: kopecksOrZero,
        annualProfit: z.int().min(-MAX_AMOUNT).max(MAX_AMOUNT),
        debt: kopecksOrZero,
        yearsInBusiness: z.int().min(0).max(yearsInBusiness),
      }),
    }),
    answers<null, Pick<Loan, 'rating' | 'rate'> & { debt: Kopecks }>(),
  ),
  rejectApplication: once(['credit'], oneLoan.extend({ cause: causeInput })),
  acceptTerms: confirmed('borrower', withAccount, answers<null, TermsQuote & { account: BankDetails }>(), {
    needs: 'legal-texts',
  }),
  /** `lastDay` is the last day of fundraising, if it is not to run the usual time. */
  publishLoan: once(['credit'], oneLoan.extend({ lastDay: day.nullable().default(null) })),
  /** The borrower sees the reason. */
  stopFundraising: once(['credit'], oneLoan.extend({ reason: textInput(300) })),
  changePayoutAccount: confirmed('borrower', withAccount, answers<null, { account: BankDetails }>()),
};

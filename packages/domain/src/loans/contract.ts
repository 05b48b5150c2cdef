import * as z from 'zod';
import type { BankDetails } from '../bank/model';
import { day, type Day } from '../calendar';
import { answers, confirmed, documentId, once, seconded } from '../commands/define';
import { namedAccountInput, causeInput, linesInput, printedTextInput, problem, textInput } from '../inputs';
import { percent, type Kopecks } from '../money';
import { declaredInput, financialsInput } from './declared';
import { LOAN_LIMITS } from './limits';
import { RATINGS, SCHEDULE_TYPES, type Loan } from './model';
import type { TermsQuote } from './terms';

export type BadDebt = 'arrears' | 'default' | 'late-charge';

export type LoansRefusal =
  | { reason: 'application-open' }
  | { reason: 'application-closed' }
  | { reason: 'too-many-applications' }
  | { reason: 'too-many-questions'; most: number }
  | { reason: 'question-answered' }
  | { reason: 'more-than-asked'; asked: Kopecks }
  | { reason: 'terms-not-offered' }
  | { reason: 'terms-not-accepted' }
  | { reason: 'terms-already-accepted' }
  | { reason: 'borrower-blocked' }
  /** `debtor` owes on the loan with this `reference`, and shares an INN or a representative with `borrower`. */
  | { reason: 'borrower-in-debt'; debt: BadDebt; borrower: string; debtor: string; reference: string }
  | { reason: 'loan-not-raising' }
  | { reason: 'deadline-out-of-range'; earliest: Day; latest: Day }
  | { reason: 'payout-account-locked' };

const { amount, termMonths, rate, textLength, answerLength, memoLength } = LOAN_LIMITS;
const loanAmount = z.int().min(amount.min).max(amount.max);
const loanTerm = z.int().min(termMonths.min).max(termMonths.max);
const oneLoan = z.object({ loanId: documentId });
const withAccount = oneLoan.extend({ account: namedAccountInput });

export const loansCommands = {
  applyForLoan: once(
    'borrower',
    z.object({
      amount: loanAmount,
      termMonths: loanTerm,
      purpose: printedTextInput(textLength),
      declared: declaredInput.nullish(),
    }),
    answers<{ loanId: string }>(),
    { needs: 'good-standing' },
  ),
  withdrawApplication: once('borrower', oneLoan),
  askBorrower: once(
    ['credit'],
    oneLoan.extend({ question: textInput(textLength) }),
    answers<{ questionId: string }>(),
  ),
  answerQuestion: once(
    'borrower',
    oneLoan.extend({ questionId: documentId, answer: linesInput(answerLength).min(1, problem('required')) }),
  ),
  /** Replaces the memo. An empty one clears it. */
  saveMemo: once(['credit'], oneLoan.extend({ memo: linesInput(memoLength) })),
  /**
   * An amount or term that is left out stays as it is. One member is enough while the borrower's debt stays
   * within `SOLE_DEBT_LIMIT`.
   */
  offerTerms: seconded(
    ['credit'],
    oneLoan.extend({
      rating: z.enum(RATINGS),
      rate: percent(rate.min, rate.max),
      scheduleType: z.enum(SCHEDULE_TYPES),
      collateralNote: printedTextInput(textLength).nullable(),
      financials: financialsInput,
      amount: loanAmount.nullish(),
      termMonths: loanTerm.nullish(),
    }),
    answers<null, Pick<Loan, 'amount' | 'termMonths' | 'rating' | 'rate'> & { debt: Kopecks }>(),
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

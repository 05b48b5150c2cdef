import * as z from 'zod';
import {
  blankAsNull,
  percentInput,
  printedTextInput,
  problem,
  rublesBetweenInput,
  rublesOrZeroInput,
  signedRublesInput,
  textInput,
  wholeInput,
} from '../inputs';
import { loansCommands } from './contract';
import { INDUSTRIES, REGIONS } from './declared';
import { LOAN_LIMITS } from './limits';
import { RATINGS, SCHEDULE_TYPES, type LoanFile } from './model';

const { amount, termMonths, rate, textLength, yearsInBusiness } = LOAN_LIMITS;

/** A loss may have a minus, a long dash or a word before it, or stand in brackets as in the accounts. */
export const profitInput = textInput(40, (text) =>
  text
    .replace(/^\( ?(.+?) ?\)/, '-$1')
    .replace(/^(?:(?:убыток|минус|loss|minus|[\u2212\u2013\u2014-]):? ?)+/i, '-'),
).pipe(signedRublesInput);

const financials = z.object({
  annualRevenue: rublesOrZeroInput,
  annualProfit: profitInput,
  debt: rublesOrZeroInput,
  yearsInBusiness: wholeInput(0, yearsInBusiness),
});

/** From what a borrower types to the input of `applyForLoan`. */
export const applicationForm = z.object({
  amount: rublesBetweenInput(amount.min, amount.max),
  termMonths: wholeInput(termMonths.min, termMonths.max),
  purpose: printedTextInput(textLength),
});

/** The same, for `declared`. A phone's keypad may have no minus, so a loss can also be chosen. */
export const declaredForm = financials
  .extend({
    industry: z.string().pipe(z.enum(INDUSTRIES, problem('required'))),
    region: z.string().pipe(z.enum(REGIONS, problem('required'))),
    outcome: z.enum(['profit', 'loss']),
  })
  .transform(({ outcome, annualProfit, ...rest }) => ({
    ...rest,
    annualProfit: outcome === 'loss' && annualProfit > 0 ? -annualProfit : annualProfit,
  }));

export const questionForm = loansCommands.askBorrower.input.pick({ question: true });
/** By question id. */
export const answersForm = z.record(z.string(), loansCommands.answerQuestion.input.shape.answer);
export const memoForm = loansCommands.saveMemo.input.pick({ memo: true });

/** From what staff type to the input of `offerTerms`. */
const termsForm = z.object({
  rating: z.enum(RATINGS, problem('required')),
  rate: percentInput(rate.min, rate.max),
  scheduleType: z.enum(SCHEDULE_TYPES, problem('required')),
  collateralNote: blankAsNull(printedTextInput(textLength)),
  financials,
});

const sizedTermsForm = termsForm.extend(applicationForm.omit({ purpose: true }).shape);

/** The terms with their sum, which is no more than was asked, and their term. */
export const offerTermsForm = (asked: LoanFile['asked']): typeof sizedTermsForm =>
  sizedTermsForm.extend({ amount: rublesBetweenInput(amount.min, asked.amount) });

import * as z from 'zod';
import {
  blankAsNull,
  percentInput,
  printedTextInput,
  problem,
  rublesBetweenInput,
  rublesOrZeroInput,
  signedRublesInput,
  wholeInput,
} from '../inputs';
import { LOAN_LIMITS } from './limits';
import { RATINGS, SCHEDULE_TYPES } from './model';

const { amount, termMonths, rate, textLength, yearsInBusiness } = LOAN_LIMITS;

/** From what a borrower types to the input of `applyForLoan`. */
export const applicationForm = z.object({
  amount: rublesBetweenInput(amount.min, amount.max),
  termMonths: wholeInput(termMonths.min, termMonths.max),
  purpose: printedTextInput(textLength),
});

/** From what staff type to the input of `offerTerms`. */
export const termsForm = z.object({
  rating: z.enum(RATINGS, problem('required')),
  rate: percentInput(rate.min, rate.max),
  scheduleType: z.enum(SCHEDULE_TYPES, problem('required')),
  collateralNote: blankAsNull(printedTextInput(textLength)),
  financials: z.object({
    annualRevenue: rublesOrZeroInput,
    annualProfit: signedRublesInput,
    debt: rublesOrZeroInput,
    yearsInBusiness: wholeInput(0, yearsInBusiness),
  }),
});

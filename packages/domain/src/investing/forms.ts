import * as z from 'zod';
import { blankAsNull, percentInput, problem, rublesInput, rublesOrZeroInput } from '../inputs';
import { RATINGS } from '../loans/model';

export const investmentForm = z.object({ amount: rublesInput });

export const declarationForm = z.object({ amount: rublesOrZeroInput });

const rateBound = blankAsNull(percentInput(0, 100));

export const loanFilterForm = z
  .object({
    /** None chosen allows any. */
    ratings: z.array(z.enum(RATINGS)),
    minRate: rateBound,
    maxRate: rateBound,
    maxTermMonths: z.int().nullable(),
  })
  .superRefine(({ minRate, maxRate }, context) => {
    if (minRate !== null && maxRate !== null && maxRate < minRate)
      context.addIssue({ code: 'custom', path: ['maxRate'], message: problem('out-of-range', minRate, 100) });
  });

export type LoanFilter = z.output<typeof loanFilterForm>;

export const ANY_LOAN: LoanFilter = { ratings: [], minRate: null, maxRate: null, maxTermMonths: null };

export const isFiltered = ({ ratings, ...bounds }: LoanFilter): boolean =>
  ratings.length > 0 || Object.values(bounds).some((bound) => bound !== null);

export const LOAN_SORTS = ['closing', 'newest', 'rate', 'term'] as const;
export type LoanSort = (typeof LOAN_SORTS)[number];

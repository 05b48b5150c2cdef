import * as z from 'zod';
import { problem, rublesInput, textInput, wholeInput } from '../inputs';
import { RESTRUCTURING_LIMITS } from './restructuring';

/** From what a borrower types to the input of `requestPrepayment`. The range of the sum is `planPrepayment`'s. */
export const prepaymentForm = z.object({ amount: rublesInput, reduce: z.enum(['payment', 'term']) });

export const wantedTermForm = z
  .object({
    months: wholeInput(1, RESTRUCTURING_LIMITS.months),
    holidayMonths: wholeInput(0, RESTRUCTURING_LIMITS.holidayMonths),
  })
  .superRefine(({ months, holidayMonths }, context) => {
    if (months > 0 && holidayMonths >= months) {
      const message = problem('out-of-range', 0, months - 1);
      context.addIssue({ code: 'custom', path: ['holidayMonths'], message });
    }
  });

/** From what a borrower types to the input of `askRestructuring`. */
export const restructuringRequestForm = wantedTermForm.safeExtend({ reason: textInput(300) });

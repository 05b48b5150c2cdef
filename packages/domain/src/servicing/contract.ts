import * as z from 'zod';
import { answers, confirmed, documentId, once, seconded } from '../commands/define';
import { dateInput, problem, textInput } from '../inputs';
import { kopecks, type Kopecks } from '../money';
import type { Outlook } from './outlook';
import type { PrepaymentQuote } from './prepayment';
import { RESTRUCTURING_LIMITS, type RestructuringQuote } from './restructuring';

export type ServicingRefusal =
  | { reason: 'loan-not-funded' }
  | { reason: 'loan-payout-in-flight' }
  | { reason: 'loan-takes-no-payments' }
  | { reason: 'loan-not-overdue' }
  | { reason: 'loan-not-in-collection' }
  | { reason: 'note-date-out-of-range' }
  | { reason: 'excess-in-flight' }
  | { reason: 'no-excess' }
  | { reason: 'loan-not-on-schedule' }
  | { reason: 'prepayment-open' }
  | { reason: 'too-little-to-prepay' }
  | { reason: 'prepayment-out-of-range'; minimum: Kopecks; maximum: Kopecks }
  | { reason: 'prepayment-equals-installment' }
  | { reason: 'term-set-today' }
  | { reason: 'no-prepayment' }
  | { reason: 'restructuring-open' }
  | { reason: 'no-restructuring' }
  | { reason: 'exceeds-late-charge'; owed: Kopecks };

const aboutLoan = z.object({ loanId: documentId });
const withReason = aboutLoan.extend({ reason: textInput(300) });
const withNewTerm = withReason
  .extend({
    months: z.int().min(1).max(RESTRUCTURING_LIMITS.months),
    holidayMonths: z.int().min(0).max(RESTRUCTURING_LIMITS.holidayMonths),
  })
  .refine(({ months, holidayMonths }) => holidayMonths < months, {
    path: ['holidayMonths'],
    error: problem('invalid'),
  });

export const servicingCommands = {
  orderLoanPayout: once(['treasury', 'credit'], aboutLoan, answers<{ payoutId: string }>()),
  cancelFundedLoan: once(['treasury', 'credit'], withReason),
  /** An excess is sent back by itself. This sends it again after the bank has failed it. */
  returnExcess: once(['treasury'], aboutLoan, answers<{ payoutId: string }>()),
  /** The loan's holders see the reason. */
  postDefault: once(['credit'], withReason),
  addCollectionNote: once(['credit'], aboutLoan.extend({ date: dateInput, text: textInput(1000) })),
  endCollection: once(['credit'], aboutLoan),

  requestPrepayment: confirmed(
    'borrower',
    aboutLoan.extend({ amount: kopecks, reduce: z.enum(['payment', 'term']) }),
    answers<{ applied: boolean }, PrepaymentQuote>(),
  ),
  withdrawPrepayment: once('borrower', aboutLoan),

  askRestructuring: once('borrower', withNewTerm, answers(), { needs: 'good-standing' }),
  proposeRestructuring: seconded(['credit'], withNewTerm, answers<never, Outlook>()),
  acceptRestructuring: confirmed('borrower', aboutLoan, answers<null, RestructuringQuote>(), {
    needs: 'legal-texts',
  }),
  /** Each ends a request or an offer. The borrower sees the reason. */
  declineRestructuring: once(['credit'], withReason),
  withdrawRestructuring: once('borrower', aboutLoan),

  waiveLateCharge: seconded(
    ['credit'],
    withReason.extend({ amount: kopecks }),
    answers<never, { lateCharge: Kopecks; payoff: Kopecks }>(),
  ),
};

import * as z from 'zod';
import { answers, documentId, once } from '../commands/define';
import { dateInput, textInput } from '../inputs';

export type ServicingRefusal =
  | { reason: 'loan-not-funded' }
  | { reason: 'loan-payout-in-flight' }
  | { reason: 'loan-takes-no-payments' }
  | { reason: 'loan-not-overdue' }
  | { reason: 'loan-not-in-collection' }
  | { reason: 'note-date-out-of-range' }
  | { reason: 'excess-in-flight' }
  | { reason: 'no-excess' };

const aboutLoan = z.object({ loanId: documentId });
const withReason = aboutLoan.extend({ reason: textInput(300) });

export const servicingCommands = {
  orderLoanPayout: once(['treasury', 'credit'], aboutLoan, answers<{ payoutId: string }>()),
  cancelFundedLoan: once(['treasury', 'credit'], withReason),
  /** An excess is sent back by itself. This sends it again after the bank has failed it. */
  returnExcess: once(['treasury'], aboutLoan, answers<{ payoutId: string }>()),
  /** Investors see the reason. */
  postDefault: once(['credit'], withReason),
  addCollectionNote: once(['credit'], aboutLoan.extend({ date: dateInput, text: textInput(1000) })),
  endCollection: once(['credit'], aboutLoan),
};

import { addDays, type Kopecks } from '@lepta/domain';
import { loanIdOf, type Cast } from './cast';

export const callUnanswered = (cast: Cast, name: string): Promise<unknown> =>
  cast.platform.call(cast.credit, 'logCall', {
    loanId: loanIdOf(cast, name),
    outcome: 'no-answer',
    privateNote: null,
    promisedDate: null,
    nextCallDate: null,
  });

/** A late borrower promises a sum within so many days. */
export const takePromise = (
  cast: Cast,
  name: string,
  { amount, days, note }: { amount: Kopecks; days: number; note: string },
): Promise<unknown> =>
  cast.platform.call(cast.credit, 'logCall', {
    loanId: loanIdOf(cast, name),
    outcome: 'reached',
    promisedAmount: amount,
    promisedDate: addDays(cast.platform.today, days),
    privateNote: note,
    nextCallDate: null,
  });

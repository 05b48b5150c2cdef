import { NEVER_PAID } from '@lepta/domain';
import { overEach, type Pass } from '../../core/formats/migration';

/** The reason for reversing an excess's settlement stays on the payment, which only staff read. */
export const hideReversalNotes: Pass = overEach('payouts', async (work, { id, loanId, failure }) => {
  if (!loanId || !failure || failure === NEVER_PAID) return;
  if ((await work.get('bankPayments', id))?.note !== failure) return;
  work.update('payouts', id, { failure: NEVER_PAID });
  if ((await work.need('loanFiles', loanId)).payoutFailure === failure)
    work.update('loanFiles', loanId, { payoutFailure: NEVER_PAID });
});

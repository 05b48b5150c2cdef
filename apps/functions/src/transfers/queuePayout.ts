import { availableOf, loanAccountOf, type Account, type Payout } from '@lepta/domain';
import { post } from '../core/ledger/post';
import { newId } from '../core/store/ids';
import type { Work } from '../core/store/work';
import { assignReference } from './references';

type Order = Pick<Payout, 'amount' | 'payee'> &
  (
    | { kind: 'withdrawal'; userId: string; accountIsNew: boolean }
    | { kind: 'loan' | 'excess'; userId: string; loanId: string }
    | { kind: 'return'; returnedPaymentId: string }
  );

/** A loan's money stays reserved in its investors' wallets until the payout settles. */
function sourceOf(order: Order): Account | null {
  switch (order.kind) {
    case 'withdrawal':
      return availableOf(order.userId);
    case 'excess':
      return loanAccountOf(order.loanId);
    case 'return':
      return 'unmatched';
    case 'loan':
      return null;
  }
}

/** Drafts a payout, moves its money into flight, and returns its id. */
export async function queuePayout(work: Work, order: Order): Promise<string> {
  const id = newId();
  const payout = { userId: null, loanId: null, returnedPaymentId: null, accountIsNew: false, ...order };
  const { amount, loanId } = payout;
  const from = sourceOf(order);
  const type = order.kind === 'withdrawal' ? 'withdrawal' : 'payout';
  work.create('payouts', {
    ...payout,
    id,
    reference: await assignReference(work, 'payout', id),
    rowId: from && post(work, { type, amount, from, to: 'payouts', loanId, status: 'pending' }),
    status: 'queued',
    batchId: null,
    orderNumber: null,
    settledOn: null,
    failure: null,
    createdAt: work.now,
  });
  return id;
}

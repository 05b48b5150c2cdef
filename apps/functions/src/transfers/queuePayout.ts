import {
  availableOf,
  DAY,
  FLAGGED_DAYS,
  loanAccountOf,
  NEW_ACCOUNT_DAYS,
  payoutKeys,
  withdrawalDetails,
  type Account,
  type Instant,
  type Payout,
  type PayoutFlag,
} from '@lepta/domain';
import { post } from '../core/ledger/post';
import { newId } from '../core/store/ids';
import type { Work } from '../core/store/work';
import { assignReference } from './references';

type Order = Pick<Payout, 'amount' | 'payee'> & { accountChangedAt?: Instant | null } & (
    | ({ kind: 'withdrawal'; userId: string } & Pick<Payout, 'origin'>)
    | { kind: 'loan' | 'excess'; userId: string; loanId: string }
    | ({ kind: 'return'; returnedPaymentId: string } & Required<Pick<Payout, 'returnedPayment'>>)
    | { kind: 'tax'; taxPeriodId: string }
    | { kind: 'fees' }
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
    case 'tax':
      return 'taxDue';
    case 'fees':
      return 'operator';
    case 'loan':
      return null;
  }
}

async function flagsFor(work: Work, order: Order): Promise<Record<PayoutFlag, boolean>> {
  const isWithin = (days: number, at?: Instant | null): boolean => work.now - (at ?? 0) < days * DAY;
  const user = 'userId' in order ? await work.get('users', order.userId) : null;
  const wallet = order.kind === 'withdrawal' ? await work.need('wallets', order.userId) : null;
  return {
    accountIsNew: isWithin(NEW_ACCOUNT_DAYS, order.accountChangedAt),
    signInIsNew: isWithin(FLAGGED_DAYS, user?.identifierChangedAt),
    tradedOffPar: isWithin(FLAGGED_DAYS, wallet?.tradedOffParAt),
  };
}

/** Drafts a payout, moves its money into flight, and returns its id. */
export async function queuePayout(work: Work, order: Order): Promise<string> {
  const id = newId();
  const { kind, amount, payee, userId, loanId, returnedPaymentId } = {
    userId: null,
    loanId: null,
    returnedPaymentId: null,
    ...order,
  };
  const from = sourceOf(order);
  const type = order.kind === 'withdrawal' ? 'withdrawal' : 'payout';
  const payout: Omit<Payout, 'searchKeys'> = {
    id,
    kind,
    amount,
    payee,
    userId,
    loanId,
    returnedPaymentId,
    ...(order.kind === 'return' && { returnedPayment: order.returnedPayment }),
    ...(order.kind === 'tax' && { taxPeriodId: order.taxPeriodId }),
    ...(order.kind === 'withdrawal' && order.origin && { origin: order.origin }),
    ...(await flagsFor(work, order)),
    reference: await assignReference(work, 'payout', id),
    rowId: from && post(work, { type, amount, from, to: 'payouts', loanId, status: 'pending' }),
    status: 'queued',
    batchId: null,
    orderNumber: null,
    settledOn: null,
    failure: null,
    createdAt: work.now,
  };
  work.create('payouts', { ...payout, searchKeys: payoutKeys(payout) });
  if (kind === 'withdrawal' && payout.rowId)
    work.update('transactions', payout.rowId, { withdrawal: withdrawalDetails(payout) });
  return id;
}

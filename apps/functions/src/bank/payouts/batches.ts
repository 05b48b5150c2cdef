import {
  heldUntil,
  MAX_BATCH_SIZE,
  moscowDay,
  payoutKeys,
  refuse,
  Refused,
  sum,
  type Approval,
  type Payout,
  type ResultOf,
} from '@lepta/domain';
import type { Handler } from '../../core/commands/handlers';
import type { Work } from '../../core/store/work';
import { citiesOf } from '../../directory/lookUp';
import { requireEligibleBorrower } from '../../servicing/eligibility';
import { loadPayees, refuseUnfitAccounts } from '../../transfers/ownAccount';
import { accountHolder } from '../../transfers/owners';
import { describeBatch } from '../../transfers/proposed';
import { refuseUncoveredFees } from './fees';
import { refuseHeldPayouts } from './heldLine';

/** A payment order's number has six digits at most. */
const LAST_ORDER_NUMBER = 999_999;

export async function refuseBlockedPayees(work: Work, payouts: readonly Payout[]): Promise<void> {
  await work.load(payouts.flatMap(({ userId }) => (userId ? [['users', userId] as const] : [])));
  const frozen = payouts.find(({ userId }) => userId && work.peek('users', userId)?.frozen);
  if (frozen) refuse({ reason: 'payee-frozen', payee: frozen.payee.name });
  for (const { userId, payee } of payouts) {
    const user = userId && work.peek('users', userId);
    const until = user && heldUntil(user, work.now);
    if (until) refuse({ reason: 'payee-held', payee: payee.name, until });
  }
}

/** Checked at every step, since a client may be frozen, or a borrower fall behind, after a payout is queued. */
async function requirePayable(work: Work, payouts: readonly Payout[]): Promise<void> {
  await refuseBlockedPayees(work, payouts);
  for (const { kind, loanId } of payouts)
    if (kind === 'loan' && loanId) await requireEligibleBorrower(work, await work.need('loans', loanId));
}

/** Checked until the first export. An order that may be with the bank already must not be failed for these. */
async function requireSendable(work: Work, payouts: readonly Payout[]): Promise<void> {
  await refuseUnfitAccounts(work, payouts);
  await refuseUncoveredFees(work, payouts);
}

/** Those of a batch's payouts that have neither settled nor failed. */
async function unpaidIn(work: Work, batchId: string): Promise<Payout[]> {
  const payouts = await work.list(
    work.collection('payouts').where('batchId', '==', batchId).orderBy('orderNumber'),
  );
  return payouts.filter(({ status }) => status === 'batched');
}

/** Numbers the batch and its payment orders on from the last. */
async function addBatch(work: Work, approval: Approval, payouts: readonly Payout[]): Promise<void> {
  const [previous] = await work.list(work.collection('payoutBatches').orderBy('number', 'desc').limit(1));
  let orderNumber = previous?.lastOrderNumber ?? 0;
  for (const payout of payouts) {
    orderNumber = (orderNumber % LAST_ORDER_NUMBER) + 1;
    const searchKeys = payoutKeys({ ...payout, orderNumber });
    work.update('payouts', payout.id, { status: 'batched', batchId: approval.id, orderNumber, searchKeys });
  }
  work.create('payoutBatches', {
    ...approval,
    number: (previous?.number ?? 0) + 1,
    lastOrderNumber: orderNumber,
    count: payouts.length,
    unpaid: payouts.length,
    total: sum(payouts.map(({ amount }) => amount)),
    exportedAt: null,
  });
}

/** Payouts stay queued until the approval, so of two proposals that share one, the later lapses. */
export const createBatch: Handler<'createBatch'> = async (work, { payoutIds }, author) => {
  await work.load(payoutIds.map((id) => ['payouts', id]));
  const payouts = await Promise.all([...new Set(payoutIds)].map((id) => work.need('payouts', id)));
  const taken = payouts.find(({ status }) => status !== 'queued');
  if (taken) refuse({ reason: 'payout-not-queued', payee: taken.payee.name });
  await requirePayable(work, payouts);
  await requireSendable(work, payouts);

  const proposed = describeBatch(payouts);
  return {
    ...proposed,
    async apply(approver) {
      const approval: Approval = {
        id: proposed.subject.id,
        status: 'approved',
        proposedBy: author.id,
        proposedByName: author.staffName,
        decidedBy: approver?.id ?? null,
        createdAt: work.now,
      };
      await addBatch(work, approval, payouts);
      return { batchId: approval.id };
    },
  };
};

export const checkPayouts: Handler<'checkPayouts'> = async ({ store }) => {
  const work = store.scratch();
  const queued = work.collection('payouts').where('status', '==', 'queued');
  const payouts = await work.list(queued.orderBy('createdAt').limit(MAX_BATCH_SIZE));
  await loadPayees(work, payouts);
  const refusals: ResultOf<'checkPayouts'> = {};
  for (const payout of payouts) {
    try {
      await requirePayable(work, [payout]);
      await requireSendable(work, [payout]);
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      refusals[payout.id] = error.refusal;
    }
  }
  return refusals;
};

/** A second export keeps the orders' numbers, date and paying account, so that a bank can tell them for repeats. */
export const exportBatch: Handler<'exportBatch'> = async (work, { batchId }) => {
  const batch = await work.need('payoutBatches', batchId);
  if (batch.status !== 'approved') refuse({ reason: 'batch-not-approved' });
  const payouts = await unpaidIn(work, batchId);
  if (payouts.length === 0) refuse({ reason: 'batch-finished' });
  await refuseHeldPayouts(work, payouts);
  await requirePayable(work, payouts);
  if (!batch.exportedAt) await requireSendable(work, payouts);

  const exportedAt = batch.exportedAt ?? work.now;
  const { name, inn, kpp, ...bank } = await accountHolder(work);
  const paidFrom = batch.paidFrom ?? bank;
  work.update('payoutBatches', batchId, { exportedAt, paidFrom });
  // Loaded here, since its encoding tables would slow every function's start.
  const { writePaymentOrders } = await import('./paymentOrders');
  const cities = await citiesOf(work, [paidFrom.bik, ...payouts.map(({ payee }) => payee.bik)]);
  const file = writePaymentOrders(payouts, { ...paidFrom, name, inn, kpp }, moscowDay(exportedAt), cities);
  return { fileName: '1c_to_kl.txt', base64: file.toString('base64') };
};

import { heldUntil, moscowDay, refuse, sum, type Payout } from '@lepta/domain';
import type { Handler } from '../../core/commands/handlers';
import { decideApproval, proposal } from '../../core/commands/approvals';
import type { Work } from '../../core/store/work';
import { requireEligibleBorrower } from '../../servicing/eligibility';
import { accountHolder } from '../../transfers/owners';

/** A payment order's number has six digits at most. */
const LAST_ORDER_NUMBER = 999_999;

/** Checked at every step, since a client may be frozen, or a borrower fall behind, after a payout is queued. */
async function requirePayable(work: Work, payouts: readonly Payout[]): Promise<void> {
  await work.load(payouts.flatMap(({ userId }) => (userId ? [['users', userId] as const] : [])));
  const frozen = payouts.find(({ userId }) => userId && work.peek('users', userId)?.frozen);
  if (frozen) refuse({ reason: 'payee-frozen', payee: frozen.payee.name });
  for (const { userId, payee } of payouts) {
    const user = userId && work.peek('users', userId);
    const until = user && heldUntil(user, work.now);
    if (until) refuse({ reason: 'payee-held', payee: payee.name, until });
  }
  for (const { kind, loanId } of payouts)
    if (kind === 'loan' && loanId) await requireEligibleBorrower(work, await work.need('loans', loanId));
}

/** Those of a batch's payouts that have neither settled nor failed. */
async function unpaidIn(work: Work, batchId: string): Promise<Payout[]> {
  const payouts = await work.list(
    work.collection('payouts').where('batchId', '==', batchId).orderBy('orderNumber'),
  );
  return payouts.filter(({ status }) => status === 'batched');
}

export const createBatch: Handler<'createBatch'> = async (work, { payoutIds }, caller) => {
  await work.load(payoutIds.map((id) => ['payouts', id]));
  const payouts = await Promise.all([...new Set(payoutIds)].map((id) => work.need('payouts', id)));
  const taken = payouts.find(({ status }) => status !== 'queued');
  if (taken) refuse({ reason: 'payout-not-queued', payee: taken.payee.name });
  await requirePayable(work, payouts);

  const [previous] = await work.list(work.collection('payoutBatches').orderBy('number', 'desc').limit(1));
  const batch = proposal(work, caller);
  let orderNumber = previous?.lastOrderNumber ?? 0;
  for (const { id } of payouts) {
    orderNumber = (orderNumber % LAST_ORDER_NUMBER) + 1;
    work.update('payouts', id, { status: 'batched', batchId: batch.id, orderNumber });
  }
  work.create('payoutBatches', {
    ...batch,
    number: (previous?.number ?? 0) + 1,
    lastOrderNumber: orderNumber,
    count: payouts.length,
    total: sum(payouts.map(({ amount }) => amount)),
    exportedAt: null,
  });
  return { batchId: batch.id };
};

export const approveBatch: Handler<'approveBatch'> = async (work, { batchId }, caller) => {
  work.update(
    'payoutBatches',
    batchId,
    decideApproval(await work.need('payoutBatches', batchId), 'approved', caller),
  );
  await requirePayable(work, await unpaidIn(work, batchId));
  return null;
};

export const declineBatch: Handler<'declineBatch'> = async (work, { batchId }, caller) => {
  work.update(
    'payoutBatches',
    batchId,
    decideApproval(await work.need('payoutBatches', batchId), 'declined', caller),
  );
  for (const { id } of await unpaidIn(work, batchId))
    work.update('payouts', id, { status: 'queued', batchId: null, orderNumber: null });
  return null;
};

/** A second export keeps the orders' numbers and date, so that a bank can tell them for repeats. */
export const exportBatch: Handler<'exportBatch'> = async (work, { batchId }) => {
  const batch = await work.need('payoutBatches', batchId);
  if (batch.status !== 'approved') refuse({ reason: 'batch-not-approved' });
  const payouts = await unpaidIn(work, batchId);
  if (payouts.length === 0) refuse({ reason: 'batch-finished' });
  await requirePayable(work, payouts);

  const exportedAt = batch.exportedAt ?? work.now;
  work.update('payoutBatches', batchId, { exportedAt });
  // Loaded here, since its encoding tables would slow every function's start.
  const { writePaymentOrders } = await import('./paymentOrders');
  const file = writePaymentOrders(payouts, await accountHolder(work), moscowDay(exportedAt));
  return { fileName: '1c_to_kl.txt', base64: file.toString('base64') };
};

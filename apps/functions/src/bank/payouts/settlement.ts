import {
  isInFlight,
  moscowDay,
  payoutPurpose,
  refuse,
  type Day,
  type Payout,
  type WithdrawalFailure,
} from '@lepta/domain';
import type { Handler } from '../../core/commands/handlers';
import { conclude, post } from '../../core/ledger/post';
import { loanPayoutFailed } from '../../servicing/borrowerPayouts';
import { issueLoan } from '../../servicing/issue';
import type { Work } from '../../core/store/work';
import { collectDebt } from '../../wallet/debts';
import { soleAllowance, sumWithBank } from '../../transfers/allowance';
import { recordLine } from '../records';
import { refuseBlockedPayees } from './batches';
import { endPayout, reportWithdrawal } from './ending';
import { refuseUncoveredFees } from './fees';
import { refuseHeldPayouts } from './heldLine';

/** Books a payout that the bank has paid. Its record in `bankPayments` has the payout's own id. */
export async function settle(work: Work, payout: Payout, date: Day): Promise<void> {
  const { id, kind, amount, loanId, rowId: linkedId } = payout;
  if (linkedId) conclude(work, linkedId, 'done');
  const rowId =
    kind === 'loan'
      ? await issueLoan(work, payout, date)
      : post(work, { type: 'settlement', amount, from: 'payouts', to: 'bank', loanId, linkedId });

  const ended = await endPayout(work, payout, { status: 'settled', settledOn: date, failure: null });
  await reportWithdrawal(work, ended, null);
  const order = {
    number: String(payout.orderNumber ?? ''),
    counterparty: payout.payee,
    purpose: payoutPurpose(payout),
  };
  const target = kind === 'loan' && loanId ? { kind, id: loanId, name: payout.payee.name } : null;
  recordLine(
    work,
    { ...order, direction: 'out', date, amount },
    { id, status: 'settled', payoutId: id, rowId, target },
  );
}

/** Puts a payout's money back where it came from, and returns the payout as it then stands. */
export async function putBack(work: Work, payout: Payout, cause: string): Promise<Payout> {
  const { kind, amount, loanId, returnedPaymentId, rowId: linkedId } = payout;
  const ended = await endPayout(work, payout, { status: 'failed', settledOn: null, failure: cause });
  if (linkedId) {
    const { from: to } = await work.need('transactions', linkedId);
    conclude(work, linkedId, 'failed');
    const type = kind === 'withdrawal' ? 'refund' : 'correction';
    const rowId = post(work, { type, amount, from: 'payouts', to, loanId, linkedId });
    if (returnedPaymentId) {
      const waitsAgain = { status: 'unmatched', cause: 'return-failed', payoutId: null } as const;
      work.update('bankPayments', returnedPaymentId, { ...waitsAgain, note: cause, rowId });
    }
  }
  return ended;
}

/** The same, and its client is told: a borrower the `cause`, and an investor only the `failure`. */
export async function fail(
  work: Work,
  payout: Payout,
  cause: string,
  failure: WithdrawalFailure,
): Promise<void> {
  const { loanId, userId } = payout;
  const ended = await putBack(work, payout, cause);
  if (loanId) await loanPayoutFailed(work, payout, cause);
  else if (userId) {
    await reportWithdrawal(work, ended, failure);
    await collectDebt(work, userId);
  }
}

async function needInFlight(work: Work, payoutId: string): Promise<Payout> {
  const payout = await work.need('payouts', payoutId);
  if (!isInFlight(payout)) refuse({ reason: 'payout-not-in-flight' });
  await refuseHeldPayouts(work, [payout]);
  return payout;
}

export const settlePayout: Handler<'settlePayout'> = async (work, { payoutId, date }) => {
  const payout = await needInFlight(work, payoutId);
  const earliest = moscowDay(payout.createdAt);
  if (date > work.today) refuse({ reason: 'bank-date-in-future' });
  if (date < earliest) refuse({ reason: 'bank-date-too-early', earliest });
  const batch = payout.batchId ? await work.need('payoutBatches', payout.batchId) : null;
  // Once its order has gone to the bank, a freeze cannot stop it.
  if (payout.kind === 'withdrawal' && !batch?.exportedAt) await refuseBlockedPayees(work, [payout]);
  if (!batch?.exportedAt) await refuseUncoveredFees(work, [payout]);
  return {
    subject: { id: payoutId, name: payout.payee.name },
    basis: payout.status,
    before: { inFlight: payout.amount, paid: 0 },
    after: { inFlight: 0, paid: payout.amount },
    alone: batch?.status === 'approved',
    async apply() {
      await settle(work, payout, date);
      return null;
    },
  };
};

export const failPayout: Handler<'failPayout'> = async (
  work,
  { payoutId, cause, failure = 'other' },
  author,
) => {
  const payout = await needInFlight(work, payoutId);
  const allowance = await soleAllowance(work, author.id, await sumWithBank(work, payout));
  return {
    subject: { id: payoutId, name: payout.payee.name },
    basis: payout.status,
    before: { inFlight: payout.amount, givenBack: 0 },
    after: { inFlight: 0, givenBack: payout.amount },
    alone: allowance.fits,
    async apply(approver) {
      if (!approver) await allowance.spend();
      await fail(work, payout, cause, failure);
      return null;
    },
  };
};

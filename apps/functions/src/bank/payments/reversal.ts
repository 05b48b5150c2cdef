import {
  isReversible,
  NEVER_PAID,
  paymentTitle,
  refuse,
  takesPayments,
  walletChange,
  withoutPayment,
  type BankPayment,
  type PaymentGround,
  type PaymentTarget,
} from '@lepta/domain';
import type { Handler } from '../../core/commands/handlers';
import { post } from '../../core/ledger/post';
import { reopenBorrower } from '../../identity/reopening';
import { refuseExcessInFlight, reverseRepayment, type Reversal } from '../../servicing/payments';
import type { Work } from '../../core/store/work';
import { soleAllowance } from '../../transfers/allowance';
import { fail } from '../payouts/settlement';
import { prepareUndoingReturn } from '../payouts/taxPayouts';
import { amendRecord } from '../records';
import { loanChange, operatorChange, withLoss } from './figures';
import { undoDeposit, type Undoing } from './walletReversal';

async function undoCredit(work: Work, { kind, id }: PaymentTarget, reversal: Reversal): Promise<Undoing> {
  const { amount, linkedId } = reversal;
  if (kind === 'investor') return undoDeposit(work, id, reversal);
  if (kind === 'operator') {
    return {
      ...(await operatorChange(work, -amount)),
      async draft() {
        const { to: from } = await work.need('transactions', linkedId);
        if (from === 'payouts') post(work, { type: 'payout', amount, from: 'operator', to: from, linkedId });
        post(work, { ...reversal, type: 'reversal', from });
      },
    };
  }
  if (kind === 'tax') {
    const undoing = await prepareUndoingReturn(work, id, amount);
    return {
      ...withLoss({ before: {}, after: {} }, undoing.advance),
      async draft() {
        await undoing.draft();
        post(work, { ...reversal, type: 'correction', from: 'taxDue' });
      },
    };
  }
  await refuseExcessInFlight(work, id, reversal);
  return {
    ...(await loanChange(work, id, (events) => withoutPayment(events, linkedId, amount))),
    async draft() {
      await reverseRepayment(work, id, reversal);
      const loan = await work.need('loans', id);
      if (takesPayments(loan, work.today)) await reopenBorrower(work, loan.borrowerId);
    },
  };
}

/** A payout that was marked as paid and never was. */
async function undoSettlement(work: Work, { id, amount, rowId }: BankPayment): Promise<Undoing> {
  const payout = await work.need('payouts', id);
  if (payout.sentBack) refuse({ reason: 'payment-not-reversible' });
  const wallet = payout.userId ? await work.get('wallets', payout.userId) : null;
  return {
    ...(wallet ? walletChange(wallet, amount) : { before: {}, after: {} }),
    async draft() {
      post(work, { type: 'correction', amount, from: 'bank', to: 'payouts', linkedId: rowId });
      await fail(work, payout, NEVER_PAID, 'bank-declined');
    },
  };
}

/** Money that a statement has shown is really in the bank, so it goes back to the unmatched queue. */
export const reversePayment: Handler<'reversePayment'> = async (work, { paymentId, cause: note }, author) => {
  const payment = await work.need('bankPayments', paymentId);
  const { amount, target, lineId, rowId: linkedId } = payment;
  if (!isReversible(payment) || !linkedId) refuse({ reason: 'payment-not-reversible' });
  const { before, after, draft } = target
    ? await undoCredit(work, target, { amount, to: lineId ? 'unmatched' : 'bank', linkedId })
    : await undoSettlement(work, payment);

  const { operatorLoss = 0 } = after;
  const grounds: PaymentGround[] = [];
  if (lineId) grounds.push('in-a-statement');
  if (operatorLoss > 0 || target?.kind === 'operator') grounds.push('operator-pays');
  // Undoing a settlement gives back money that the bank may have paid.
  const allowance = await soleAllowance(work, author.id, target ? 0 : amount);
  if (!allowance.fits) grounds.push('daily-limit');

  const undone = target ? 'credited' : 'paidOut';
  return {
    subject: { id: paymentId, name: paymentTitle(payment.number, (target ?? payment.counterparty).name) },
    basis: [linkedId, lineId, operatorLoss],
    before: { ...before, [undone]: amount },
    after: { ...after, [undone]: 0, ...(target && { target }), grounds },
    alone: grounds.length === 0,
    async apply(approver) {
      if (!approver) await allowance.spend();
      await draft();
      amendRecord(
        work,
        paymentId,
        lineId
          ? { status: 'unmatched', cause: 'reversed', target: null, note }
          : { status: 'reversed', note },
      );
      return { operatorLoss };
    },
  };
};

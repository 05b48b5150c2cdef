import {
  availableOf,
  isReversible,
  refuse,
  takesPayments,
  type BankPayment,
  type Kopecks,
  type PaymentTarget,
} from '@lepta/domain';
import type { Handler } from '../../core/commands/handlers';
import { post, postUnlessZero } from '../../core/ledger/post';
import { notify } from '../../core/messaging/notify';
import { reopenBorrower } from '../../identity/reopening';
import { reverseRepayment, type Reversal } from '../../servicing/payments';
import type { Work } from '../../core/store/work';
import { fail } from '../payouts/settlement';

/** Takes a credit back, and returns how much of it falls on the operator. */
async function takeBack(work: Work, { kind, id }: PaymentTarget, reversal: Reversal): Promise<Kopecks> {
  if (kind === 'loan') {
    const loss = await reverseRepayment(work, id, reversal);
    const loan = await work.need('loans', id);
    if (takesPayments(loan, work.today)) await reopenBorrower(work, loan.borrowerId);
    return loss;
  }
  if (kind === 'operator') {
    post(work, { ...reversal, type: 'correction', from: 'operator' });
    return 0;
  }
  const amount = Math.min(reversal.amount, (await work.need('wallets', id)).available);
  if (amount > 0) {
    post(work, { ...reversal, type: 'reversal', amount, from: availableOf(id) });
    notify(work, id, { kind: 'deposit-reversed', amount });
  }
  const loss = reversal.amount - amount;
  postUnlessZero(work, { ...reversal, type: 'correction', amount: loss, from: 'operator' });
  return loss;
}

/** A payout that was marked as paid and never was. */
async function reverseSettlement(
  work: Work,
  { id, amount, rowId }: BankPayment,
  note: string,
): Promise<void> {
  const payout = await work.need('payouts', id);
  post(work, { type: 'correction', amount, from: 'bank', to: 'payouts', linkedId: rowId });
  work.update('bankPayments', id, { status: 'reversed', note });
  await fail(work, payout, note);
}

/** Money that a statement has shown is really in the bank, so it goes back to the unmatched queue. */
export const reversePayment: Handler<'reversePayment'> = async (work, { paymentId, cause: note }) => {
  const payment = await work.need('bankPayments', paymentId);
  const { amount, target, lineId, rowId: linkedId } = payment;
  if (!isReversible(payment) || !linkedId) refuse({ reason: 'payment-not-reversible' });
  if (!target) {
    await reverseSettlement(work, payment, note);
    return { operatorLoss: 0 };
  }

  const reversal: Reversal = { amount, to: lineId ? 'unmatched' : 'bank', linkedId };
  const operatorLoss = await takeBack(work, target, reversal);
  work.update(
    'bankPayments',
    paymentId,
    lineId ? { status: 'unmatched', cause: 'reversed', target: null, note } : { status: 'reversed', note },
  );
  return { operatorLoss };
};

import {
  availableOf,
  refuse,
  repaymentRefusal,
  taxPeriodName,
  taxPeriodOf,
  type BankPayment,
  type Day,
  type PaymentTarget,
  type Refusal,
} from '@lepta/domain';
import { borrowerName } from '../../core/borrowerName';
import { post } from '../../core/ledger/post';
import { notify } from '../../core/messaging/notify';
import { receiveRepayment } from '../../servicing/payments';
import type { Work } from '../../core/store/work';
import { payoutQuotedBy, reportWithdrawal, withdrawalSentBack } from '../payouts/ending';
import { isPaidTax, takeTaxBack } from '../payouts/taxPayouts';
import { amendRecord } from '../records';

type Wanted = Pick<PaymentTarget, 'kind' | 'id'>;

/** The target with its name, and why it cannot take a payment of this date, if so. */
export async function examineTarget(
  work: Work,
  { kind, id }: Wanted,
  date: Day,
): Promise<{ target: PaymentTarget; refusal: Refusal | null }> {
  if (kind === 'operator') return { target: { kind, id: kind, name: '' }, refusal: null };
  if (kind === 'investor') {
    const { displayName, role, kycStatus, closedAt } = await work.need('users', id);
    const isOpen = role === 'investor' && kycStatus === 'approved' && !closedAt;
    return {
      target: { kind, id, name: displayName ?? '' },
      refusal: isOpen ? null : { reason: 'wallet-takes-no-deposits' },
    };
  }
  if (kind === 'tax') {
    const payout = await work.need('payouts', id);
    const name = payout.taxPeriodId ? `НДФЛ ${taxPeriodName(taxPeriodOf(payout.taxPeriodId))}` : '';
    return { target: { kind, id, name }, refusal: isPaidTax(payout) ? null : { reason: 'not-a-tax-return' } };
  }
  const loan = await work.need('loans', id);
  const name = await borrowerName(work, loan);
  return { target: { kind, id, name }, refusal: repaymentRefusal(loan, date, work.today) };
}

export async function needTarget(work: Work, wanted: Wanted, date: Day): Promise<PaymentTarget> {
  const { target, refusal } = await examineTarget(work, wanted, date);
  return refusal ? refuse(refusal) : target;
}

/** The one way in for money, whether staff typed it, a statement showed it, or it waited unmatched. */
export async function credit(work: Work, payment: BankPayment, target: PaymentTarget): Promise<void> {
  const { amount, date, rowId: linkedId } = payment;
  const from = linkedId ? 'unmatched' : 'bank';
  const book = {
    loan: () => receiveRepayment(work, target.id, { amount, date, from }),
    operator: async () => {
      const isFees = (await payoutQuotedBy(work, payment))?.kind === 'fees';
      const rowId = post(work, {
        type: 'receipt',
        amount,
        from,
        to: isFees ? 'payouts' : 'operator',
        linkedId,
      });
      // Fees come back the way that they left, so a report takes them off what was paid out.
      if (isFees)
        post(work, { type: 'correction', amount, from: 'payouts', to: 'operator', linkedId: rowId });
      return rowId;
    },
    tax: async () => {
      const rowId = post(work, { type: 'receipt', amount, from, to: 'taxDue', linkedId });
      await takeTaxBack(work, target.id, amount);
      return rowId;
    },
    investor: async () => {
      const withdrawal = await withdrawalSentBack(work, payment, target.id);
      if (withdrawal) await reportWithdrawal(work, withdrawal, 'sent-back');
      else notify(work, target.id, { kind: 'deposit', amount });
      return post(work, { type: 'deposit', amount, from, to: availableOf(target.id), linkedId });
    },
  };
  const rowId = await book[target.kind]();
  amendRecord(work, payment.id, { status: 'credited', target, cause: null, rowId });
}

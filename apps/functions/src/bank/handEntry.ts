import {
  refuse,
  SOLE_ENTRY_LIMIT,
  type BankPayment,
  type PaymentTarget,
  type PaymentEntry,
} from '@lepta/domain';
import type { Handler } from '../commands/handlers';
import { decideApproval, proposal } from '../staff/approvals';
import { derivedId } from '../store/ids';
import type { Work } from '../store/work';
import { creditAndInvest, needTarget, recordLine } from './credit';

/** Number and date alone are not unique: each payer numbers their own payments. */
export const entryKey = ({ date, number, payerAccount, amount }: PaymentEntry): string =>
  derivedId(date, number, payerAccount, amount);

export const handEntryId = (key: string, attempt = 0): string => `${key}-${attempt}`;

/** The hand entry that stands under a key, past any that were reversed, or else the id for a new one. */
export async function handEntryAt(
  work: Work,
  key: string,
): Promise<{ id: string; entry: BankPayment | null }> {
  for (let attempt = 0; ; attempt++) {
    const id = handEntryId(key, attempt);
    const entry = await work.get('bankPayments', id);
    if (entry?.status !== 'reversed') return { id, entry };
  }
}

async function refuseRepeat(work: Work, typed: PaymentEntry): Promise<void> {
  const alike = work.collection('bankPayments').where('entryKeys', 'array-contains', entryKey(typed));
  if ((await work.list(alike)).some(({ status }) => status !== 'reversed'))
    refuse({ reason: 'payment-already-recorded' });
}

async function enter(work: Work, typed: PaymentEntry, target: PaymentTarget): Promise<string> {
  const key = entryKey(typed);
  const { id } = await handEntryAt(work, key);
  const counterparty = {
    account: typed.payerAccount,
    name: '',
    inn: '',
    bik: '',
    bankName: '',
    corrAccount: '',
  };
  const line = { ...typed, direction: 'in', counterparty, purpose: '' } as const;
  await creditAndInvest(work, recordLine(work, line, { id, status: 'unmatched', entryKeys: [key] }), target);
  return id;
}

export const recordPayment: Handler<'recordPayment'> = async (work, { to, targetId, ...typed }, caller) => {
  if (typed.date > work.today) refuse({ reason: 'bank-date-in-future' });
  await refuseRepeat(work, typed);
  const target = await needTarget(work, { kind: to, id: targetId }, typed.date);
  if (typed.amount <= SOLE_ENTRY_LIMIT)
    return { status: 'credited', paymentId: await enter(work, typed, target) };

  const approval = { ...proposal(work, caller), ...typed, target };
  work.create('paymentApprovals', approval);
  return { status: 'awaits-approval', approvalId: approval.id };
};

export const approvePayment: Handler<'approvePayment'> = async (work, { approvalId }, caller) => {
  const approval = await work.need('paymentApprovals', approvalId);
  work.update('paymentApprovals', approvalId, decideApproval(approval, 'approved', caller));
  await refuseRepeat(work, approval);
  const target = await needTarget(work, approval.target, approval.date);
  return { paymentId: await enter(work, approval, target), targetId: target.id };
};

export const declinePayment: Handler<'declinePayment'> = async (work, { approvalId }, caller) => {
  const approval = await work.need('paymentApprovals', approvalId);
  work.update('paymentApprovals', approvalId, decideApproval(approval, 'declined', caller));
  return null;
};

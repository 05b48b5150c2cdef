import {
  daysBetween,
  refuse,
  SOLE_ENTRY_LIMIT,
  type BankPayment,
  type Day,
  type PaymentTarget,
  type PaymentEntry,
} from '@lepta/domain';
import type { Handler } from '../../core/commands/handlers';
import { rateLimit, takeTurn } from '../../core/commands/rateLimit';
import { decideApproval, proposal } from '../../core/commands/approvals';
import { derivedId } from '../../core/store/ids';
import type { Work } from '../../core/store/work';
import { creditAndInvest, needTarget } from './credit';
import { recordLine } from '../records';

/** Staff may type the order's date, or the day that they saw it, and holidays can put those far from the bank's. */
const SAME_PAYMENT_WITHIN_DAYS = 10;

/** A number alone is not unique: each payer numbers their own payments. */
export const entryKey = ({ number, payerAccount, amount }: Omit<PaymentEntry, 'date'>): string =>
  derivedId(number, payerAccount, amount);

export const handEntryId = (key: string, index = 0): string => `${key}-${index}`;

/** Those records under one key that may be the payment of this date, nearest first. */
export function datedNear(date: Day, payments: readonly BankPayment[]): BankPayment[] {
  const distance = (payment: BankPayment): number => Math.abs(daysBetween(date, payment.date));
  return payments
    .filter((payment) => payment.status !== 'reversed' && distance(payment) <= SAME_PAYMENT_WITHIN_DAYS)
    .sort((a, b) => distance(a) - distance(b));
}

/** Hand entries are numbered under their key, so that an import finds them with no query for each line. */
export async function handEntriesAt(work: Work, key: string): Promise<BankPayment[]> {
  const entries: BankPayment[] = [];
  let entry = await work.get('bankPayments', handEntryId(key));
  while (entry) {
    entries.push(entry);
    entry = await work.get('bankPayments', handEntryId(key, entries.length));
  }
  return entries;
}

async function refuseRepeat(work: Work, typed: PaymentEntry): Promise<void> {
  const alike = await work.list(work.collection('bankPayments').where('entryKey', '==', entryKey(typed)));
  if (datedNear(typed.date, alike).length > 0) refuse({ reason: 'payment-already-recorded' });
}

async function enter(work: Work, typed: PaymentEntry, target: PaymentTarget): Promise<string> {
  const key = entryKey(typed);
  const id = handEntryId(key, (await handEntriesAt(work, key)).length);
  const counterparty = {
    account: typed.payerAccount,
    name: '',
    inn: '',
    bik: '',
    bankName: '',
    corrAccount: '',
  };
  const line = { ...typed, direction: 'in', counterparty, purpose: '' } as const;
  await creditAndInvest(work, recordLine(work, line, { id, status: 'unmatched', entryKey: key }), target);
  return id;
}

export const recordPayment: Handler<'recordPayment'> = async (work, { to, targetId, ...typed }, caller) => {
  if (typed.date > work.today) refuse({ reason: 'bank-date-in-future' });
  await refuseRepeat(work, typed);
  const target = await needTarget(work, { kind: to, id: targetId }, typed.date);
  // The day's entries count together, so a large sum cannot be split to stay under the limit.
  const allowance = rateLimit('sole-entries', target.id, work.today, SOLE_ENTRY_LIMIT);
  if (await takeTurn(work, [allowance], typed.amount))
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

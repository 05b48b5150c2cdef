import {
  addDays,
  daysBetween,
  OLDEST_ENTRY_DAYS,
  refuse,
  type BankPayment,
  type Day,
  type PaymentEntry,
} from '@lepta/domain';
import type { Handler } from '../../core/commands/handlers';
import { derivedId } from '../../core/store/ids';
import type { Work } from '../../core/store/work';
import { needTarget } from './credit';
import { directCredit } from './directing';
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

async function enter(work: Work, typed: PaymentEntry): Promise<BankPayment> {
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
  return recordLine(work, line, { id, status: 'unmatched', entryKey: key });
}

export const recordPayment: Handler<'recordPayment'> = async (work, { to, targetId, ...typed }, author) => {
  const earliest = addDays(work.today, -OLDEST_ENTRY_DAYS);
  if (typed.date > work.today) refuse({ reason: 'bank-date-in-future' });
  if (to !== 'loan' && typed.date < earliest) refuse({ reason: 'bank-date-too-early', earliest });
  await refuseRepeat(work, typed);
  const target = await needTarget(work, { kind: to, id: targetId }, typed.date);
  // Under its key, so that one payment waits for approval once, whoever it is entered for.
  const money = { ...typed, id: entryKey(typed), rowId: null, payer: null, record: () => enter(work, typed) };
  const proposed = await directCredit(work, money, target, author.id);
  return {
    ...proposed,
    apply: async (approver) => ({ status: 'credited', paymentId: await proposed.apply(approver) }),
  };
};

import {
  addDays,
  laterDay,
  signedSum,
  startOfMoscowDay,
  sum,
  type BankPayment,
  type BankTie,
  type Day,
  type Kopecks,
} from '@lepta/domain';
import type { Query } from 'firebase-admin/firestore';
import { statedBalance } from '../bank/statements/latest';
import type { Store } from '../core/store/store';

const netOf = (payments: BankPayment[]): Kopecks => sum(payments.map(signedSum));

async function netSum(store: Store, payments: Query<BankPayment>): Promise<Kopecks> {
  const total = (direction: BankPayment['direction']): Promise<Kopecks> =>
    store.sum(payments.where('direction', '==', direction), 'amount');
  return (await total('in')) - (await total('out'));
}

/** Hand entries that were taken back, each with the day on which that was booked. */
async function reversedEntries(store: Store): Promise<(BankPayment & { reversedOn: Day })[]> {
  const reversed = await store.list(store.collection('bankPayments').where('status', '==', 'reversed'));
  if (reversed.length === 0) return [];
  const undoing = store.collection('transactions').where('type', 'in', ['reversal', 'correction']);
  const rows = await Promise.all(
    ['from', 'to'].map((side) => store.list(undoing.where(side, '==', 'bank').orderBy('amount'))),
  );
  const days = new Map(rows.flat().map(({ linkedId, day }) => [linkedId, day]));
  return reversed.map((payment) => ({ ...payment, reversedOn: days.get(payment.rowId) ?? payment.date }));
}

/** Leads from the last statement before `end` to `books`, which is what the ledger had in the bank as it began. */
export async function tieToBank(store: Store, end: Day, books: Kopecks): Promise<BankTie | null> {
  const imported = store.collection('statementImports').where('status', '==', 'done');
  const [first] = await store.list(imported.orderBy('from').limit(1));
  if (!first || first.from >= end) return null;
  const statement = await statedBalance(store, laterDay(end, addDays(first.to, 1)));
  if (!statement) return null;

  const { date, bankBalance: stated } = statement;
  const endsAt = startOfMoscowDay(end);
  const payments = store.collection('bankPayments');
  const byHand = payments.where('lineId', '==', null).where('status', 'in', ['credited', 'settled']);
  const [datedLater, enteredLater, reversed, neverShown] = await Promise.all([
    netSum(store, payments.where('date', '>', date).where('createdAt', '<', endsAt).orderBy('date')),
    netSum(store, payments.where('createdAt', '>=', endsAt).where('date', '<=', date).orderBy('createdAt')),
    reversedEntries(store),
    // Those from before the first statement are in its balance.
    store.list(byHand.where('date', '>=', first.from).where('date', '<=', date).orderBy('date', 'desc')),
  ]);
  const goneByEnd = new Set<BankPayment>(reversed.filter(({ reversedOn }) => reversedOn < end));
  const notInBank = [...neverShown, ...reversed].filter((each) => each.date <= date && !goneByEnd.has(each));

  const movedSince = datedLater - netOf([...goneByEnd].filter((each) => each.date > date));
  const bookedLater = enteredLater - netOf(notInBank.filter(({ createdAt }) => createdAt >= endsAt));
  const unconfirmed = netOf(notInBank.filter(({ createdAt }) => createdAt < endsAt));
  const unexplained = books - (stated + movedSince - bookedLater + unconfirmed);
  return { date, stated, movedSince, bookedLater, unconfirmed, unexplained };
}

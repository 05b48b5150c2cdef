import {
  moscowDay,
  rubles,
  sum,
  type Day,
  type Instant,
  type Kopecks,
  type Payout,
  type StatementImport,
} from '@lepta/domain';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import { latestStatement } from '../../apps/functions/src/bank/statements/latest';
import { ownerOf } from '../../apps/functions/src/transfers/owners';
import { personInn } from './fictional';
import type { Platform } from './platform';
import { paidIn, paidOut, statementFile, type Movement } from './statements';

const AS_PEOPLE_TYPE = [
  (reference: string) => `${reference} Пополнение счёта инвестора. НДС не облагается`,
  (reference: string) => `пополнение, код ${reference.replace('KM', 'км').replaceAll('-', ' ')}`,
  (reference: string) => reference.toLowerCase().replaceAll('-', ''),
  () => 'Перевод собственных средств',
];

/** Where the bank's record begins: at this moment of this day, the account held `balance`. */
interface Start {
  at: Instant;
  day: Day;
  balance: Kopecks;
}

interface Account extends Omit<Start, 'balance'> {
  /** The balance before the first line. */
  opening: Kopecks;
}

/** Its id says what it pays, so nothing is paid twice. */
type Line = Movement & { id: string; date: Day };

const net = (lines: Line[]): Kopecks => sum(lines.map(({ payer, amount }) => (payer ? amount : -amount)));

const lastImported = async ({ store }: Platform): Promise<StatementImport | undefined> =>
  latestStatement(store, (await store.get('settings', 'operator'))?.bank?.account ?? '');

async function todaysTransfers({ store, today }: Platform): Promise<Line[]> {
  const work = store.scratch();
  const investors = await store.list(
    store.collection('users').where('reference', '>', '').limit(AS_PEOPLE_TYPE.length),
  );
  const transfers: Movement[] = [];
  for (const [index, purposeWith] of AS_PEOPLE_TYPE.entries()) {
    const investor = investors[index];
    if (!investor?.reference) continue;
    const owner = await ownerOf(work, investor.id);
    transfers.push(paidIn(owner, rubles(7_500 * (index + 1)), purposeWith(investor.reference)));
  }
  transfers.push(
    paidIn({ name: 'Ошибкин Пётр Макетович', inn: personInn() }, rubles(3_200), 'Оплата по счёту № 114'),
  );
  return transfers.map((transfer, index) => ({ ...transfer, id: `${today}-${index}`, date: today }));
}

/** The orders of exported batches that no imported statement has shown, each paid on the day of its export. */
async function exportedOrders({ store }: Platform, account: Account): Promise<Line[]> {
  const wasSent = async ({ id, status }: Payout, sentAt: Instant): Promise<boolean> => {
    if (status !== 'settled') return status === 'batched';
    // An export leaves out what has been settled by hand before it.
    const record = await store.get('bankPayments', id);
    return record !== null && !record.lineId && record.createdAt > sentAt;
  };

  const lines: Line[] = [];
  for (const { id, exportedAt } of await store.list(store.collection('payoutBatches'))) {
    if (!exportedAt) continue;
    const sentAt = Math.max(exportedAt, account.at);
    for (const payout of await store.list(store.collection('payouts').where('batchId', '==', id)))
      if (await wasSent(payout, sentAt))
        lines.push({ ...paidOut(payout), id: payout.id, date: moscowDay(sentAt) });
  }
  return lines;
}

/** The operator's bank. It keeps a record of its own, so it knows nothing of what staff enter by hand. */
export class DemoBank {
  private readonly account: DocumentReference;
  private readonly lines: CollectionReference;

  constructor(private readonly platform: Platform) {
    const { firestore } = platform.services.connection;
    this.account = firestore.doc('dev/bank');
    this.lines = firestore.collection('devBankLines');
  }

  /** Takes all that is in the books as true, as it is when the demo has just been seeded. */
  async openAtBooks(): Promise<void> {
    const { store, now, today } = this.platform;
    const owed = (await store.get('houseAccounts', 'bank'))?.balance ?? 0;
    await this.openAt({ at: now, day: today, balance: -owed });
  }

  /** For data that has no record of the bank's: the last imported statement is all that it has vouched for. */
  private async ensureOpen(): Promise<void> {
    if ((await this.account.get()).exists) return;
    const last = await lastImported(this.platform);
    if (last) await this.openAt({ at: last.createdAt, day: last.to, balance: last.closing });
    else await this.openAtBooks();
  }

  /** The hand entries that `play` makes stand for real transfers, so the bank gets a line for each. */
  async receiveDuring(play: () => Promise<unknown>): Promise<void> {
    await this.ensureOpen();
    const { store, now, today } = this.platform;
    try {
      await play();
    } finally {
      const payments = await store.list(store.collection('bankPayments').where('date', '==', today));
      for (const { id, date, number, amount, counterparty, target, lineId, createdAt } of payments) {
        if (lineId || createdAt < now || target?.kind !== 'investor') continue;
        // A line bears out a hand entry only if it comes from the wallet's owner.
        const { name, inn } = await ownerOf(store.scratch(), target.id);
        const payer = { ...counterparty, name, inn };
        const line: Line = { id, date, number, amount, payer, purpose: 'Пополнение счёта инвестора' };
        await this.lines.doc(id).set(line);
      }
    }
  }

  /** Whole days, from the last one that the books have imported, so a file that was never imported is covered. */
  async statement(): Promise<Buffer> {
    await this.ensureOpen();
    const account = (await this.account.get()).data() as Account;
    await this.catchUp(account);

    const lines = (await this.lines.orderBy('date').get()).docs.map((line) => line.data() as Line);
    const from = (await lastImported(this.platform))?.to ?? account.day;
    const earlier = lines.filter(({ date }) => date < from);
    return statementFile(this.platform, lines.slice(earlier.length), account.opening + net(earlier));
  }

  /** The record begins with what statements have shown of that day, so that the day is whole. */
  private async openAt({ at, day, balance }: Start): Promise<void> {
    const { store } = this.platform;
    const payments = await store.list(store.collection('bankPayments').where('date', '==', day));
    const shown = payments
      .filter(({ lineId }) => lineId)
      .map(({ id, date, number, amount, purpose, direction, counterparty }): Line => {
        const side = direction === 'in' ? { payer: counterparty } : { payee: counterparty };
        return { id, date, number, amount, purpose, ...side };
      });

    const batch = this.account.firestore.batch();
    batch.set(this.account, { at, day, opening: balance - net(shown) } satisfies Account);
    for (const line of shown) batch.set(this.lines.doc(line.id), line);
    await batch.commit();
  }

  /** Pays the orders that it has been sent and, once a day, takes in a few transfers. */
  private async catchUp(account: Account): Promise<void> {
    const orders = await exportedOrders(this.platform, account);
    const transfers = await todaysTransfers(this.platform);
    await this.account.firestore.runTransaction(async (transaction) => {
      const recorded = new Set((await transaction.get(this.lines.select())).docs.map(({ id }) => id));
      const isNew = ({ id }: Line): boolean => !recorded.has(id);
      const due = [...orders.filter(isNew), ...(transfers.every(isNew) ? transfers : [])];
      for (const line of due) transaction.create(this.lines.doc(line.id), line);
    });
  }
}

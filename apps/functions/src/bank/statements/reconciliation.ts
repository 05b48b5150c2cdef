import { isDeepStrictEqual } from 'node:util';
import {
  ACCOUNT_KINDS,
  addDays,
  bankMovement,
  BOOK_LINES,
  earlierDay,
  refuse,
  sum,
  type AccountKind,
  type BookLine,
  type Day,
  type Kopecks,
  type Reconciliation,
} from '@lepta/domain';
import type { Handler } from '../../core/commands/handlers';
import { isQueueBusy } from '../../core/jobs/handler';
import { totalOfKind } from '../../core/ledger/balances';
import { recordAction } from '../../core/commands/auditTrail';
import { newId } from '../../core/store/ids';
import type { Store } from '../../core/store/store';
import type { Sweep } from '../../core/sweeps';
import { IMPORT_QUEUE } from './imports';
import { statedBalance } from './latest';

type BankBalance = Pick<Reconciliation, 'date' | 'bankBalance'>;
type Reading = Required<Pick<Reconciliation, 'movedSince' | 'unconfirmed' | 'claims' | 'difference'>>;

const MOST_READINGS = 8;

/**
 * Hand entries that no statement has shown. The difference can miss one that was made up: a later one adds to both
 * sides, and another error can offset an earlier one. Those from before the first statement are in its balance.
 */
async function unconfirmedCredits(store: Store, date: Day): Promise<Kopecks> {
  const imported = store.collection('statementImports').where('status', '==', 'done');
  const [first] = await store.list(imported.orderBy('from').limit(1));
  const next = addDays(date, 1);
  const byHand = store
    .collection('bankPayments')
    .where('lineId', '==', null)
    .where('date', '>=', earlierDay(first?.from ?? next, next));
  const credited = await store.sum(byHand.where('status', '==', 'credited'), 'amount');
  // A payout that was falsely marked as paid can hide as much in entries of any date.
  const settled = await store.sum(
    byHand.where('status', '==', 'settled').where('date', '<=', date),
    'amount',
  );
  return Math.max(credited, settled);
}

async function totalOfLine(store: Store, line: BookLine): Promise<Kopecks> {
  const kinds = (Object.keys(ACCOUNT_KINDS) as AccountKind[]).filter(
    (kind) => ACCOUNT_KINDS[kind].line === line,
  );
  return sum(await Promise.all(kinds.map((kind) => totalOfKind(store, kind))));
}

async function readBooks(store: Store, { date, bankBalance }: BankBalance): Promise<Reading> {
  const lines = BOOK_LINES.map(async (line) => [line, await totalOfLine(store, line)]);
  const books: Reading['claims'] = Object.fromEntries(await Promise.all(lines));
  let movedSince = 0;
  for await (const payment of store.scan(store.collection('bankPayments').where('date', '>', date)))
    movedSince += bankMovement(payment);

  return {
    movedSince,
    unconfirmed: await unconfirmedCredits(store, date),
    claims: books,
    difference: bankBalance + movedSince - sum(Object.values(books)),
  };
}

/** The sums are not one snapshot, so a difference counts only once two readings in a row agree on it. */
async function reconcileWith(
  store: Store,
  bank: BankBalance,
  run: Pick<Reconciliation, 'id' | 'requestedByName'>,
): Promise<Reading> {
  let reading = await readBooks(store, bank);
  for (let count = 1; reading.difference !== 0 && count < MOST_READINGS; count++) {
    const earlier = reading;
    reading = await readBooks(store, bank);
    if (isDeepStrictEqual(reading, earlier)) break;
  }
  await store.guarded((work) =>
    work.set('reconciliations', { ...run, ...bank, ...reading, createdAt: work.now }),
  );
  return reading;
}

export const reconcile: Handler<'reconcile'> = async ({ store, today }, input, caller) => {
  if (await isQueueBusy(store.scratch(), IMPORT_QUEUE)) refuse({ reason: 'statement-importing' });
  const bank = input.bank ?? (await statedBalance(store)) ?? refuse({ reason: 'no-statement' });
  if (bank.date > today) refuse({ reason: 'bank-date-in-future' });
  const id = newId();
  const { difference, unconfirmed } = await reconcileWith(store, bank, {
    id,
    requestedByName: caller.staffName,
  });
  const result = { reconciliationId: id, difference, unconfirmed };
  await store.guarded((work) => recordAction(work, caller, { command: 'reconcile', input, result }));
  return result;
};

export const reconcileDaily: Sweep = {
  schedule: 'everyHour',
  hours: [23],
  async run({ store, today, services }) {
    const bank = await statedBalance(store);
    if (!bank || (await isQueueBusy(store.scratch(), IMPORT_QUEUE))) return;
    const { difference } = await reconcileWith(store, bank, { id: today, requestedByName: null });
    if (difference !== 0)
      services.log.error('The bank and the books differ', { difference, date: bank.date });
  },
};

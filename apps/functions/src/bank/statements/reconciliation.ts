import { isDeepStrictEqual } from 'node:util';
import {
  bankMovement,
  refuse,
  sum,
  type HouseAccount,
  type Kopecks,
  type Reconciliation,
} from '@lepta/domain';
import type { Handler } from '../../core/commands/handlers';
import { isQueueBusy } from '../../core/jobs/handler';
import { recordAction } from '../../core/commands/auditTrail';
import { newId } from '../../core/store/ids';
import type { Store } from '../../core/store/store';
import type { Sweep } from '../../core/subject';
import { IMPORT_QUEUE } from './imports';
import { latestStatement } from './latest';

type BankBalance = Pick<Reconciliation, 'date' | 'bankBalance'>;
type Reading = Pick<Reconciliation, 'movedSince' | 'claims' | 'difference'>;

const MOST_READINGS = 8;

async function readBooks(store: Store, { date, bankBalance }: BankBalance): Promise<Reading> {
  const house = async (id: HouseAccount): Promise<Kopecks> =>
    (await store.get('houseAccounts', id))?.balance ?? 0;
  const [wallets, reservations, loanAccounts, payouts, unmatched, operator] = await Promise.all([
    store.sum(store.collection('wallets'), 'available'),
    store.sum(store.collection('wallets'), 'reserved'),
    store.sum(store.collection('loanAccounts'), 'balance'),
    house('payouts'),
    house('unmatched'),
    house('operator'),
  ]);
  let movedSince = 0;
  for await (const payment of store.scan(store.collection('bankPayments').where('date', '>', date)))
    movedSince += bankMovement(payment);

  const claims = { wallets, reservations, loanAccounts, payouts, unmatched, operator };
  return { movedSince, claims, difference: bankBalance + movedSince - sum(Object.values(claims)) };
}

/** The sums are not one snapshot, so a difference counts only once two readings in a row agree on it. */
async function reconcileWith(
  store: Store,
  bank: BankBalance,
  run: Pick<Reconciliation, 'id' | 'requestedByName'>,
): Promise<Kopecks> {
  let reading = await readBooks(store, bank);
  for (let count = 1; reading.difference !== 0 && count < MOST_READINGS; count++) {
    const earlier = reading;
    reading = await readBooks(store, bank);
    if (isDeepStrictEqual(reading, earlier)) break;
  }
  await store.guarded((work) =>
    work.set('reconciliations', { ...run, ...bank, ...reading, createdAt: work.now }),
  );
  return reading.difference;
}

async function statedBalance(store: Store): Promise<BankBalance | undefined> {
  const statement = await latestStatement(store);
  return statement && { date: statement.to, bankBalance: statement.closing };
}

export const reconcile: Handler<'reconcile'> = async ({ store, today }, input, caller) => {
  if (await isQueueBusy(store.scratch(), IMPORT_QUEUE)) refuse({ reason: 'statement-importing' });
  const bank = input.bank ?? (await statedBalance(store)) ?? refuse({ reason: 'no-statement' });
  if (bank.date > today) refuse({ reason: 'bank-date-in-future' });
  const id = newId();
  const difference = await reconcileWith(store, bank, { id, requestedByName: caller.staffName });
  const result = { reconciliationId: id, difference };
  await store.guarded((work) => recordAction(work, caller, { command: 'reconcile', input, result }));
  return result;
};

export const reconcileDaily: Sweep = {
  schedule: '0 23 * * *',
  async run({ store, today, services }) {
    const bank = await statedBalance(store);
    if (!bank || (await isQueueBusy(store.scratch(), IMPORT_QUEUE))) return;
    const difference = await reconcileWith(store, bank, { id: today, requestedByName: null });
    if (difference !== 0)
      services.log.error('The bank and the books differ', { difference, date: bank.date });
  },
};

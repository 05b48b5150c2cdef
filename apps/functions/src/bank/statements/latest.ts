import {
  banksOf,
  laterDay,
  signedSum,
  sum,
  type Day,
  type Kopecks,
  type Reconciliation,
  type StatementImport,
} from '@lepta/domain';
import type { Store } from '../../core/store/store';
import { importedNewestFirst } from '../../transfers/importedStatements';

/** Money in, less money out, that an account's files of one day have shown between them. */
async function shownOn(store: Store, account: string, day: Day, files: StatementImport[]): Promise<Kopecks> {
  const lines = new Map(files.flatMap(({ lastDayTransfers = {} }) => Object.entries(lastDayTransfers)));
  for await (const payment of store.scan(store.collection('bankPayments').where('date', '==', day)))
    if (payment.lineId && (payment.ownAccount ?? account) === account)
      lines.set(payment.lineId, signedSum(payment));
  return sum([...lines.values()]);
}

/**
 * An account's statement that ends latest. Files of one day may come in any order and bear no time, so of those
 * it is the one whose closing balance follows from all that they have shown of that day.
 */
export async function latestStatement(
  store: Store,
  account: string,
  before?: Day,
): Promise<StatementImport | undefined> {
  const all = importedNewestFirst(store, account);
  const imported = before ? all.where('to', '<', before) : all;
  const [last, previous] = await store.list(imported.limit(2));
  if (!last || last.to !== previous?.to) return last;

  const sameDay = await store.list(imported.where('to', '>=', last.to));
  const shown = await shownOn(store, account, last.to, sameDay);
  const openings = sameDay.map(({ opening, lastDayOpening = opening }) => lastDayOpening);
  const [fitting = last, ...others] = sameDay.filter(({ closing }) => openings.includes(closing - shown));
  if (others.every(({ closing }) => closing === fitting.closing)) return fitting;

  // Money that came and went fits either order, and only the day before tells which it was.
  const dayOpening =
    sameDay.find(({ from }) => from < last.to)?.lastDayOpening ??
    (await latestStatement(store, account, last.to))?.closing ??
    0;
  return others.find(({ closing }) => closing === dayOpening + shown) ?? fitting;
}

/** What the banks last said of all the operator's accounts together, as of the latest statement. */
export async function statedBalance(
  store: Store,
  before?: Day,
): Promise<Pick<Reconciliation, 'date' | 'bankBalance'> | undefined> {
  const banks = banksOf(await store.get('settings', 'operator'));
  const latest = await Promise.all(banks.map(({ account }) => latestStatement(store, account, before)));
  const statements = latest.filter((statement) => statement !== undefined);
  if (statements.length === 0) return undefined;
  return {
    date: statements.map(({ to }) => to).reduce(laterDay),
    bankBalance: sum(statements.map(({ closing }) => closing)),
  };
}

import {
  addDays,
  signedAmount,
  startOfMoscowDay,
  tradesUnder,
  typesToRead,
  type ExportedRow,
  type HeldPurchase,
  type HistoryCursor,
  type HistoryFilter,
  type Transaction,
  type WalletRowType,
} from '@lepta/domain';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import type { Handler } from '../core/commands/handlers';
import type { Store } from '../core/store/store';
import { takePageTurn } from './printing';

const FIELDS = ['id', 'createdAt', 'day', 'type', 'companyName', 'from', 'amount', 'tax', 'status'] as const;

/** The rows of an investor's history, newest first, with only the fields that a file needs. */
export function historyRows(
  store: Store,
  userId: string,
  { kind, period }: HistoryFilter,
): Query<Pick<Transaction, (typeof FIELDS)[number]>> {
  let rows = store.collection('transactions').where('userId', '==', userId);
  if (kind !== 'all') rows = rows.where('type', 'in', typesToRead(kind));
  if (period)
    rows = rows
      .where('createdAt', '>=', startOfMoscowDay(period.from))
      .where('createdAt', '<', startOfMoscowDay(addDays(period.to, 1)));
  return rows
    .orderBy('createdAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .select(...FIELDS) as typeof rows;
}

/** What has been bought with the money of a `hold` row. */
export async function purchasesUnder(store: Store, rowId: string): Promise<HeldPurchase[]> {
  const { legs } = await store.need('baskets', rowId);
  return legs.flatMap(({ offer, companyName, outcome }) =>
    outcome?.status === 'bought'
      ? { day: outcome.day, type: offer ? 'buy' : 'invest', companyName, cost: outcome.cost }
      : [],
  );
}

/** A page for the CSV. A phone could read the rows itself, but only as whole documents, many times the size. */
export const readHistory: Handler<'readHistory'> = async (context, { after, limit, ...filter }, { id }) => {
  const { store } = context;
  await takePageTurn(context, id);

  const all = historyRows(store, id, filter);
  const rows: ExportedRow[] = [];
  let next: HistoryCursor | null = null;
  for await (const found of store.stream(
    (after ? all.startAfter(after.createdAt, after.id) : all).limit(limit),
  )) {
    const row = found.data();
    const isTraded = filter.kind === 'trades' && row.type === 'hold';
    const listed = isTraded ? tradesUnder(row, await store.need('baskets', row.id)) : [row];
    for (const { createdAt, day, type, companyName, status, tax, ...moved } of listed)
      rows.push({
        createdAt,
        day,
        type: type as WalletRowType,
        companyName,
        status,
        amount: signedAmount(moved),
        ...(tax !== undefined && { tax }),
        ...(type === 'hold' && { purchases: await purchasesUnder(store, row.id) }),
      });
    next = { createdAt: row.createdAt, id: row.id };
  }
  return { rows, next };
};

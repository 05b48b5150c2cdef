import {
  availableOf,
  isReceipt,
  MAX_EXPORTED_ROWS,
  MAX_STATEMENT_LINES,
  refuse,
  signedAmount,
  startOfMoscowDay,
  type Day,
  type HeldPurchase,
  type Kopecks,
  type Transaction,
  type WalletRowType,
} from '@lepta/domain';
import { historyRows, purchasesUnder } from './history';
import type { Desk } from './paper';

interface Line extends Pick<Transaction, 'createdAt' | 'day' | 'companyName'> {
  type: WalletRowType;
  /** Signed. */
  amount: Kopecks;
}

export interface Movements {
  opening: Kopecks;
  lines: Line[];
  purchases: HeldPurchase[];
}

/** Within one instant money comes in before it goes out, so the running balance never dips. */
const inOrder = (a: Line, b: Line): number => a.createdAt - b.createdAt || b.amount - a.amount;

/** An investor's available balance. A day's principal, interest, late charges and their tax make one line each. */
export async function walletMovements({ store, user }: Desk, from: Day, to: Day): Promise<Movements> {
  const rows = store.collection('transactions').where('userId', '==', user.id);
  const before = (side: 'from' | 'to'): Promise<Kopecks> =>
    store.sum(
      rows.where(side, '==', availableOf(user.id)).where('createdAt', '<', startOfMoscowDay(from)),
      'amount',
    );
  const within = historyRows(store, user.id, { kind: 'all', period: { from, to } });

  const [credited, debited, count] = await Promise.all([before('to'), before('from'), store.count(within)]);
  if (count > MAX_EXPORTED_ROWS) refuse({ reason: 'statement-too-long' });

  const lines = new Map<string | number, Line>();
  const purchases: HeldPurchase[] = [];
  for await (const row of store.readThrough(within)) {
    const { createdAt, day, type, companyName } = row;
    if (type === 'hold') purchases.unshift(...(await purchasesUnder(store, row.id)));
    const key = isReceipt(type) ? `${day} ${type}` : lines.size;
    const earlier = lines.get(key) ?? { companyName, amount: 0 };
    const sameBorrower = earlier.companyName === companyName;
    lines.set(key, {
      createdAt,
      day,
      type: type as WalletRowType,
      companyName: sameBorrower ? companyName : null,
      amount: earlier.amount + signedAmount(row),
    });
  }
  if (lines.size + purchases.length > MAX_STATEMENT_LINES) refuse({ reason: 'statement-too-long' });
  return { opening: credited - debited, lines: [...lines.values()].sort(inOrder), purchases };
}

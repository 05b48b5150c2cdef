import type { Basket } from '../baskets/model';
import type { Day } from '../calendar';
import { WALLET_ROW_TYPES, type Transaction, type WalletRowType } from '../ledger';
import type { Kopecks } from '../money';
import { receiptsByDay } from '../portfolio/figures';
import type { Totals } from '../portfolio/model';
import type { Period } from './period';

/** What a repayment credits. Interest and a late charge carry their tax, which one `tax` row then takes. */
export const CREDIT_ROW_TYPES = ['principal', 'interest', 'lateCharge'] as const;

/** What the history can be narrowed to, and the rows that each choice takes in. */
export const HISTORY_KINDS = {
  all: WALLET_ROW_TYPES,
  deposits: ['deposit', 'reversal', 'debt'],
  withdrawals: ['withdrawal'],
  investments: ['invest', 'hold', 'release'],
  receipts: [...CREDIT_ROW_TYPES, 'tax', 'taxTopUp', 'taxRefund'],
  trades: ['buy', 'sell'],
  fees: ['fee'],
  refunds: ['refund'],
} satisfies Record<string, readonly WalletRowType[]>;

export type HistoryKind = keyof typeof HISTORY_KINDS;

export interface HistoryFilter {
  kind: HistoryKind;
  /** Null for all time. */
  period: Period | null;
}

/** In one CSV or statement. 5,000 positions make about 180,000 a year. */
export const MAX_EXPORTED_ROWS = 250_000;

/** What a basket bought. Held money paid for it, so it is no row of the history. */
export interface HeldPurchase {
  day: Day;
  type: 'invest' | 'buy';
  companyName: string;
  cost: Kopecks;
}

export interface ExportedRow extends Pick<
  Transaction,
  'createdAt' | 'day' | 'companyName' | 'status' | 'tax'
> {
  type: WalletRowType;
  /** Signed. */
  amount: Kopecks;
  /** Of a `hold` row. */
  purchases?: HeldPurchase[];
}

/** All the principal, interest and late charges credited on one day. */
export interface ReceiptDay {
  id: string;
  type: 'receipts';
  day: Day;
  /** After tax. */
  amount: Kopecks;
  tax: Kopecks;
}

export type HistoryEntry = Transaction | ReceiptDay;

export const isReceipt = (type: Transaction['type']): boolean =>
  type === 'tax' || CREDIT_ROW_TYPES.some((each) => each === type);

/** The rows to read. A basket's trades are no rows of the wallet, so they are found through its `hold` row. */
export const typesToRead = (kind: HistoryKind): readonly WalletRowType[] =>
  kind === 'trades' ? [...HISTORY_KINDS.trades, 'hold'] : HISTORY_KINDS[kind];

/** What a basket bought on the market, as the rows that stand for its `hold` row among trades. */
export const tradesUnder = <Row extends Pick<Transaction, 'id'>>(hold: Row, { legs }: Basket): Row[] =>
  legs.flatMap(({ offer, loanId, companyName, outcome }) =>
    offer && outcome?.status === 'bought'
      ? {
          ...hold,
          id: `${hold.id}_${offer.id}`,
          type: 'buy',
          status: 'done',
          amount: outcome.cost,
          loanId,
          positionId: outcome.positionId,
          companyName,
        }
      : [],
  );

export const isUnfolded = ({ userId, type }: Pick<Transaction, 'userId' | 'type'>): boolean =>
  userId !== null && !isReceipt(type);

/** The rows that are listed one by one. Receipts are not: a large portfolio has hundreds a day. */
export const unfoldedTypes = (kind: HistoryKind): WalletRowType[] =>
  typesToRead(kind).filter((type) => !isReceipt(type));

/**
 * The rows loaded so far, newest first, with each day's receipts at the head of that day. A day's total
 * comes from the summary, so it is whole wherever a page ends; days past the last row wait for their page.
 */
export function historyEntries(
  loaded: { rows: readonly Transaction[]; hasMore: boolean },
  totals: Totals,
  { kind, period }: HistoryFilter,
): HistoryEntry[] {
  const earliest = loaded.hasMore ? loaded.rows.at(-1)?.day : period?.from;
  const days = (HISTORY_KINDS[kind].some(isReceipt) ? receiptsByDay(totals) : [])
    .filter(({ date }) => date >= (earliest ?? date) && date <= (period?.to ?? date))
    .map(({ date, ...sums }): ReceiptDay => ({ id: date, type: 'receipts', day: date, ...sums }));
  return [...days, ...loaded.rows].sort((a, b) => Number(a.day < b.day) - Number(a.day > b.day));
}

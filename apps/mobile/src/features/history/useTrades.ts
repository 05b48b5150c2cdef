import { basketById, useDocuments } from '@lepta/client';
import { tradesUnder, type Transaction } from '@lepta/domain';
import type { Loadable } from '@lepta/ui';

/** Puts each basket's trades in place of its `hold` row. The list ends, for now, at a basket that is being read. */
export function useTrades(rows: Transaction[]): Loadable<Transaction[]> {
  const holds = rows.filter(({ type }) => type === 'hold');
  const { found, ...read } = useDocuments(holds.map(({ id }) => basketById(id)));
  const baskets = new Map(found.map((basket) => [basket.id, basket]));
  const awaited = holds.find(({ id }) => !baskets.has(id));
  const trades = rows.slice(0, awaited && rows.indexOf(awaited)).flatMap((row) => {
    const basket = baskets.get(row.id);
    return basket ? tradesUnder(row, basket) : row;
  });
  const isUnready = awaited && (trades.length === 0 || read.isError || read.isPaused);
  return { ...read, data: isUnready ? undefined : trades };
}

import { historyOf, readCount, useClient, useSend } from '@lepta/client';
import {
  CSV_TYPE,
  csvRubles,
  dottedDate,
  MAX_EXPORTED_ROWS,
  toCsv,
  typesToRead,
  type ExportedRow,
  type HistoryCursor,
  type HistoryFilter,
  type ResultOf,
} from '@lepta/domain';
import { commonStrings, useFormat, useStrings } from '@lepta/ui';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useShareFile } from '@/features/lock/useShareFile';
import { useMe } from '@/hooks';
import { historyStrings } from './strings';

const COLUMNS = ['date', 'time', 'type', 'borrower', 'amount', 'status', 'cost'] as const;
const TAX_COLUMNS = ['tax', 'net'] as const;

interface Progress {
  done: number;
  total: number;
}

/** Shares every row that a filter matches, with receipts one by one. */
export function useHistoryExport(): UseMutationResult<'shared' | 'too-many', Error, HistoryFilter> & {
  progress: Progress | null;
} {
  const t = useStrings(historyStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const me = useMe();
  const { call, firestore } = useClient();
  const share = useShareFile();
  const [progress, setProgress] = useState<Progress | null>(null);

  /** A basket's purchases and a credit's tax have columns of their own, so that the amounts still sum to the balance. */
  const linesOf = ({ purchases = [], tax, ...row }: ExportedRow): (string | null)[][] => [
    [
      dottedDate(row.day),
      format.time(row.createdAt),
      common(`rowType.${row.type}`),
      row.companyName,
      csvRubles(row.amount),
      t(`status.${row.status}`),
      null,
      ...(tax === undefined ? [] : [csvRubles(tax), csvRubles(row.amount - tax)]),
    ],
    ...purchases.map(({ day, type, companyName, cost }) => [
      dottedDate(day),
      null,
      common(`rowType.${type}`),
      companyName,
      null,
      t('status.done'),
      csvRubles(cost),
    ]),
  ];

  async function readRows(filter: HistoryFilter, total: number): Promise<(string | null)[][]> {
    const rows: ReturnType<typeof linesOf>[] = [];
    let after: HistoryCursor | null = null;
    do {
      const page: ResultOf<'readHistory'> = await call('readHistory', { ...filter, after });
      rows.push(...page.rows.map(linesOf));
      setProgress(rows.length < total ? { done: rows.length, total } : null);
      after = page.next;
    } while (after);
    return rows.flat();
  }

  const exporting = useSend(async ({ kind, period }: HistoryFilter): Promise<'shared' | 'too-many'> => {
    const total = await readCount(firestore, historyOf(me.id, typesToRead(kind), period));
    if (total > MAX_EXPORTED_ROWS) return 'too-many';
    const rows = await readRows({ kind, period }, total).finally(() => setProgress(null));
    const columns = me.kind === 'person' ? [...COLUMNS, ...TAX_COLUMNS] : COLUMNS;
    await share({
      name: period ? `lepta-history-${period.from}-${period.to}.csv` : 'lepta-history.csv',
      mimeType: CSV_TYPE,
      encoding: 'utf8',
      content: toCsv([
        columns.map((column) => t(`column.${column}`)),
        ...rows.map((cells) => columns.map((_, index) => cells[index] ?? null)),
      ]),
    });
    return 'shared';
  });
  return { ...exporting, progress };
}

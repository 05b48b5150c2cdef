import { historyOf, readCount, readList, useClient, useSend } from '@lepta/client';
import {
  CSV_TYPE,
  csvRubles,
  HISTORY_KINDS,
  MAX_EXPORTED_ROWS,
  signedAmount,
  toCsv,
  type HistoryFilter,
  type Transaction,
  type WalletRowType,
} from '@lepta/domain';
import { commonStrings, useFormat, useStrings } from '@lepta/ui';
import type { UseMutationResult } from '@tanstack/react-query';
import { useMe, useServices } from '@/hooks';
import { historyStrings } from './strings';

const COLUMNS = ['date', 'time', 'type', 'borrower', 'amount', 'status'] as const;

/** Shares every row that a filter matches, with receipts one by one. */
export function useHistoryExport(): UseMutationResult<'shared' | 'too-many', Error, HistoryFilter> {
  const t = useStrings(historyStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const { id } = useMe();
  const { firestore } = useClient();
  const { files } = useServices();

  const cellsOf = (row: Transaction): (string | null)[] => [
    format.numericDay(row.day),
    format.time(row.createdAt),
    common(`rowType.${row.type as WalletRowType}`),
    row.companyName,
    csvRubles(signedAmount(row)),
    t(`status.${row.status}`),
  ];

  return useSend(async ({ kind, period }) => {
    const list = historyOf(id, HISTORY_KINDS[kind], period);
    if ((await readCount(firestore, list)) > MAX_EXPORTED_ROWS) return 'too-many';
    const rows = await readList(firestore, list);
    await files.share({
      name: period ? `lepta-history-${period.from}-${period.to}.csv` : 'lepta-history.csv',
      mimeType: CSV_TYPE,
      encoding: 'utf8',
      content: toCsv([COLUMNS.map((column) => t(`column.${column}`)), ...rows.map(cellsOf)]),
    });
    return 'shared';
  });
}

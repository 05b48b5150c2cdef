import { useSend } from '@lepta/client';
import { CSV_TYPE } from '@lepta/domain';
import { Button, FailureBanner, Row, Stack, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useToday } from '../hooks/useClock';
import { download } from './download';
import { partStrings } from './strings';
import type { Column } from './Table';
import { tableCsv } from './tableCsv';

interface TableBarProps<Item> {
  /** The file is `csvName-DATE.csv`. */
  csvName: string;
  columns: readonly Column<Item>[];
  /** Gives every row of the table. Null while it has none. */
  rows: (() => Item[] | Promise<Item[]>) | null;
  /** The table's heading or filters. */
  children: ReactNode;
}

/** Stands above a table, and offers it as a CSV file. */
export function TableBar<Item>({ csvName, columns, rows, children }: TableBarProps<Item>): ReactNode {
  const t = useStrings(partStrings);
  const today = useToday();
  const exporting = useSend(async (read: NonNullable<typeof rows>) =>
    download(`${csvName}-${today}.csv`, await tableCsv(columns, await read()), CSV_TYPE),
  );
  return (
    <>
      <Row wrap gap={16} align="flex-end">
        <Stack gap={8} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 260, alignSelf: 'center' }}>
          {children}
        </Stack>
        <Button
          variant="outline"
          icon="download-outline"
          title={t('exportCsv')}
          disabled={!rows}
          loading={exporting.isPending}
          onPress={() => rows && exporting.mutate(rows)}
        />
      </Row>
      <FailureBanner error={exporting.error} />
    </>
  );
}

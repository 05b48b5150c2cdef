import { moscowDay, stateOn, type LoanRecords } from '@lepta/domain';
import { Heading, Stack, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CaptionedCell, listed, Table, TableBar, type Column } from '../../components';
import { useToday } from '../../hooks';
import { EVENT_SUMS, eventRows, type EventRow } from './eventRows';
import { recordStrings } from './recordStrings';

export function EventsTable({ records, label }: { records: LoanRecords; label: string }): ReactNode {
  const t = useStrings(recordStrings);
  const { numericDay } = useFormat();
  const rows = eventRows(records, stateOn(records, useToday()), t);
  const remarks = ({ note, date, enteredAt }: EventRow): string =>
    listed(note, !!enteredAt && moscowDay(enteredAt) !== date && t('enteredOn', { date: enteredAt }));
  const columns: Column<EventRow>[] = [
    { title: t('date'), kind: 'code', value: ({ date }) => numericDay(date) },
    {
      title: t('what'),
      value: (row) => listed(row.title, remarks(row)),
      cell: (row) => (
        <CaptionedCell caption={remarks(row)}>
          <Text>{row.title}</Text>
        </CaptionedCell>
      ),
    },
    ...EVENT_SUMS.map((name): Column<EventRow> => ({
      title: t(`sum.${name}`),
      kind: 'money',
      value: (row) => row[name] || null,
    })),
  ];
  return (
    <Stack>
      <TableBar csvName="loan-events" columns={columns} rows={() => rows}>
        <Heading title={label} subtitle={t('eventsHint')} />
      </TableBar>
      <Table label={label} columns={columns} items={rows} />
    </Stack>
  );
}

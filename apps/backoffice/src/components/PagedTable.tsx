import { readList, useClient, useCount, usePagedList, type ListSpec } from '@lepta/client';
import { CSV_TYPE, type CollectionName, type Documents } from '@lepta/domain';
import {
  Button,
  FailureBanner,
  Heading,
  QueryContent,
  Row,
  ShowMoreButton,
  Stack,
  StateCard,
  type StateCardProps,
  Text,
  useStrings,
} from '@lepta/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useToday } from '../hooks/useClock';
import { download } from './download';
import { partStrings } from './strings';
import { type Column, Table, type TableProps } from './Table';
import { tableCsv } from './tableCsv';

interface PagedTableProps<Name extends CollectionName> extends Omit<TableProps<Documents[Name]>, 'items'> {
  /** Null while what to list is not yet known. */
  list: ListSpec<Name> | null;
  /** Stand above the table, in place of its label. */
  filters?: ReactNode;
  /** Stand between the filters and the rows. */
  notes?: ReactNode;
  /** Offers every matching row, loaded or not, as `csvName-DATE.csv`. */
  csvName: string;
  /** Further columns, which the screen has no room for. */
  csvOnly?: Column<Documents[Name]>[];
  empty?: StateCardProps;
}

/** A live table of a query, a page at a time. */
export function PagedTable<Name extends CollectionName>({
  list,
  filters,
  notes,
  csvName,
  csvOnly = [],
  empty,
  ...table
}: PagedTableProps<Name>): ReactNode {
  const t = useStrings(partStrings);
  const today = useToday();
  const { firestore } = useClient();
  const pages = usePagedList(list);
  const total = useCount(pages.hasNextPage ? list : null).data;
  const exporting = useMutation({
    mutationFn: async ({ limit: _pageSize, ...all }: ListSpec<Name>) => {
      const csv = await tableCsv([...table.columns, ...csvOnly], await readList(firestore, all));
      download(`${csvName}-${today}.csv`, csv, CSV_TYPE);
    },
  });
  return (
    <Stack>
      <Row gap={16} align={filters ? 'flex-end' : 'center'}>
        <Stack gap={8} flex>
          {filters ?? <Heading title={table.label} />}
        </Stack>
        <Button
          variant="outline"
          icon="download-outline"
          title={t('exportCsv')}
          disabled={!pages.data?.length}
          loading={exporting.isPending}
          onPress={() => list && exporting.mutate(list)}
        />
      </Row>
      {notes}
      <FailureBanner error={exporting.error} />
      <QueryContent query={pages}>
        {(items) =>
          items.length === 0 ? (
            <StateCard
              {...(empty ?? { icon: 'magnify', title: t('nothingFound'), hint: t('nothingFoundHint') })}
            />
          ) : (
            <Table {...table} items={items} />
          )
        }
      </QueryContent>
      {pages.hasNextPage && (
        <Row gap={16}>
          <ShowMoreButton list={pages} />
          {!!total && <Text color="faint">{t('shown', { shown: pages.data?.length ?? 0, total })}</Text>}
        </Row>
      )}
    </Stack>
  );
}

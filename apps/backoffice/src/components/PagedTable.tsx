import { readList, useClient, useCount, usePagedList, withBorrowerNames, type ListSpec } from '@lepta/client';
import type { CollectionName, Documents } from '@lepta/domain';
import {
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
import type { ReactNode } from 'react';
import { partStrings } from './strings';
import { type Column, Table, type TableProps } from './Table';
import { TableBar } from './TableBar';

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
  /** It keeps a row even if it leaves the list, so that a dialog which the row has opened is not lost. */
  kept?: Documents[Name] | null;
}

const including = <Item extends { id: string }>(items: Item[], kept?: Item | null): Item[] =>
  kept && !items.some(({ id }) => id === kept.id) ? [...items, kept] : items;

/** A live table of a query, a page at a time. */
export function PagedTable<Name extends CollectionName>({
  list,
  filters,
  notes,
  csvName,
  csvOnly = [],
  empty,
  kept,
  ...table
}: PagedTableProps<Name>): ReactNode {
  const t = useStrings(partStrings);
  const { firestore } = useClient();
  const pages = usePagedList(list);
  const total = useCount(pages.hasNextPage ? list : null).data;
  const readAll =
    list && pages.data?.length
      ? async () => withBorrowerNames(firestore, await readList(firestore, { ...list, limit: undefined }))
      : null;
  return (
    <Stack>
      <TableBar csvName={csvName} columns={[...table.columns, ...csvOnly]} rows={readAll}>
        {filters ?? <Heading title={table.label} />}
      </TableBar>
      {notes}
      <QueryContent query={pages}>
        {(items) =>
          items.length === 0 && !kept ? (
            <StateCard
              {...(empty ?? { icon: 'magnify', title: t('nothingFound'), hint: t('nothingFoundHint') })}
            />
          ) : (
            <Table {...table} items={including(items, kept)} />
          )
        }
      </QueryContent>
      {pages.hasNextPage && (
        <Row wrap gap={16}>
          <ShowMoreButton list={pages} />
          {!!total && <Text color="faint">{t('shown', { shown: pages.data?.length ?? 0, total })}</Text>}
        </Row>
      )}
    </Stack>
  );
}

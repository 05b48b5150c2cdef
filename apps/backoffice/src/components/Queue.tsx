import { useDocument, usePagedList, type ListSpec, type PagedList } from '@lepta/client';
import type { CollectionName, Documents } from '@lepta/domain';
import {
  Card,
  ListRow,
  type ListRowProps,
  QueryContent,
  Row,
  ShowMoreButton,
  Stack,
  StateCard,
  type StateCardProps,
} from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useUrlText } from '../hooks/useUrlState';
import { moveFocus } from './moveFocus';

interface QueueProps<Name extends CollectionName> {
  label: string;
  /** Filtered by equality only. */
  list: ListSpec<Name>;
  row: (item: Documents[Name]) => Omit<ListRowProps, 'onPress'>;
  empty: StateCardProps;
  /** The chosen item's detail. It starts afresh for each item, so nothing typed for one reaches the next. */
  children: (item: Documents[Name]) => ReactNode;
}

/** The item asked for, even from a page not yet loaded. Otherwise the one already open, so that a new arrival never takes its place. */
function useChosen<Name extends CollectionName>(
  { collection, where = [] }: ListSpec<Name>,
  { data: items = [], hasNextPage }: PagedList<Documents[Name]>,
  askedId: string,
): Documents[Name] | undefined {
  const [openId, setOpenId] = useState<string>();
  const loaded = items.find(({ id }) => id === askedId);
  const further = useDocument(askedId && !loaded && hasNextPage ? { collection, id: askedId } : null).data;
  const waits =
    further && where.every(([field, , value]) => further[field as keyof typeof further] === value);
  const chosen = waits ? further : (loaded ?? items.find(({ id }) => id === openId) ?? items[0]);
  if (chosen?.id !== openId) setOpenId(chosen?.id);
  return chosen;
}

/** A live queue beside the detail of one item: the one in `?item=`, or else the first. */
export function Queue<Name extends CollectionName>({
  label,
  list,
  row,
  empty,
  children,
}: QueueProps<Name>): ReactNode {
  const pages = usePagedList(list);
  const [askedId, choose] = useUrlText('item');
  const chosen = useChosen(list, pages, askedId);
  return (
    <QueryContent query={pages}>
      {(items) => {
        if (!chosen) return <StateCard {...empty} />;
        return (
          <Row wrap gap={20} align="flex-start">
            <Card padding={8} gap={8} style={styles.queue}>
              <div
                role="group"
                aria-label={label}
                className="queue"
                onKeyDown={(event) => moveFocus(event)?.click()}
              >
                {items.map((item) => (
                  <button
                    key={item.id}
                    type="button"
                    className="item"
                    data-row
                    aria-current={item === chosen || undefined}
                    tabIndex={item === chosen ? 0 : -1}
                    onClick={() => choose(item.id)}
                  >
                    <ListRow {...row(item)} />
                  </button>
                ))}
              </div>
              <ShowMoreButton list={pages} />
            </Card>
            <Stack key={chosen.id} gap={16} style={styles.detail}>
              {children(chosen)}
            </Stack>
          </Row>
        );
      }}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  queue: { width: 360 },
  detail: { flexGrow: 1, flexShrink: 1, flexBasis: 420 },
});

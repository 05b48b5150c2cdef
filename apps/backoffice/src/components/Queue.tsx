import { usePagedList, type ListSpec } from '@lepta/client';
import type { CollectionName, CommandName, Documents } from '@lepta/domain';
import {
  Button,
  Card,
  ListRow,
  type ListRowProps,
  QueryContent,
  Row,
  ShowMoreButton,
  Stack,
  StateCard,
  type StateCardProps,
  StateMessage,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CommandProgressContext, type ProgressListener } from '../hooks/commandProgress';
import { useRoomFor } from '../hooks/useRoomFor';
import type { Place } from '../navigation/routes';
import { Link } from './Link';
import { moveFocus } from './moveFocus';
import { reveal } from './reveal';
import { partStrings } from './strings';
import { useOpenItem } from './useOpenItem';

/** What became of an item, and the page that shows it now. */
interface Fate {
  message: string;
  record: Place;
}

interface QueueProps<Name extends CollectionName> {
  label: string;
  /** Filtered by `==` and `in` only. */
  list: ListSpec<Name>;
  row: (item: Documents[Name]) => Omit<ListRowProps, 'onPress'>;
  empty: StateCardProps;
  /** The commands in the detail that take an item out of the queue. After one of them the next item opens. */
  decidedBy?: readonly CommandName[];
  /** Describes an item that has left the queue in any other way. */
  fate?: (item: Documents[Name]) => Fate;
  /** The open item's detail. It starts afresh for each item, so nothing typed for one reaches the next. */
  children: (item: Documents[Name]) => ReactNode;
}

function GoneCard({ name, fate }: { name: string; fate?: Fate }): ReactNode {
  const t = useStrings(partStrings);
  return (
    <Card padding={24} align="center" role="alert" testID="left-queue">
      <StateMessage icon="tray-remove" title={t('queue.gone', { name })} hint={fate?.message} />
      {fate && <Link to={fate.record}>{t('queue.openRecord')}</Link>}
    </Card>
  );
}

/** A live queue beside the detail of one item. A narrow window shows one of the two at a time. */
export function Queue<Name extends CollectionName>({
  label,
  list,
  row,
  empty,
  decidedBy = [],
  fate,
  children,
}: QueueProps<Name>): ReactNode {
  const t = useStrings(partStrings);
  const sideBySide = useRoomFor('queueBesideDetail');
  const pages = usePagedList(list);
  const open = useOpenItem(list, pages, sideBySide);
  const onProgress: ProgressListener = (command, progress) => {
    if (decidedBy.includes(command)) open.noteDecision(progress);
  };

  function entries(items: Documents[Name][]): ReactNode {
    const tabStop = items.find(({ id }) => id === open.id) ?? items[0];
    return (
      <Card padding={8} gap={8} flex={!sideBySide} style={sideBySide && styles.queue}>
        <div
          role="group"
          aria-label={label}
          className={sideBySide ? 'queue beside' : 'queue'}
          onKeyDown={(event) => {
            const focused = moveFocus(event);
            if (sideBySide) focused?.click();
          }}
        >
          {items.map((item) => (
            <button
              key={item.id}
              type="button"
              className="item"
              data-row
              aria-current={item.id === open.id || undefined}
              tabIndex={item === tabStop ? 0 : -1}
              onClick={() => open.choose(item.id)}
            >
              <ListRow {...row(item)} />
            </button>
          ))}
        </div>
        <ShowMoreButton list={pages} />
      </Card>
    );
  }

  function detail(item: Documents[Name] | null): ReactNode {
    if (!item)
      return <StateCard icon="tray-remove" title={t('queue.missing')} hint={t('queue.missingHint')} />;
    if (open.gone) return <GoneCard name={row(item).title} fate={fate?.(item)} />;
    return <CommandProgressContext value={onProgress}>{children(item)}</CommandProgressContext>;
  }

  return (
    <QueryContent query={pages}>
      {(items) => {
        if (items.length === 0 && !open.id) return <StateCard {...empty} />;
        return (
          <Row gap={20} align="flex-start">
            {items.length > 0 && (sideBySide || !open.id) && entries(items)}
            {items.length === 0 && sideBySide && (
              <Stack style={styles.queue}>
                <StateCard {...empty} />
              </Stack>
            )}
            {!!open.id && (
              <Stack key={open.id} gap={16} flex>
                {!sideBySide && (
                  <div ref={reveal}>
                    <Button
                      variant="outline"
                      icon="arrow-left"
                      title={t('queue.back')}
                      onPress={open.close}
                    />
                  </div>
                )}
                <QueryContent query={open.record}>{detail}</QueryContent>
              </Stack>
            )}
          </Row>
        );
      }}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  queue: { width: 360 },
});

import { useDocument, type AnyListSpec, type ListSpec, type PagedList } from '@lepta/client';
import { documentId, type CollectionName, type Documents } from '@lepta/domain';
import type { Loadable } from '@lepta/ui';
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import type { CommandProgress } from '../hooks/commandProgress';
import { useUrlText } from '../hooks/useUrlState';

interface OpenItem<Item> {
  /** Empty while none is open. */
  id: string;
  /** Its data is null if there is no such record. */
  record: Loadable<Item | null>;
  /** It is not in the queue, and no decision made here is the cause. */
  gone: boolean;
  choose(id: string): void;
  close(): void;
  noteDecision(progress: CommandProgress): void;
}

const belongsTo = ({ where = [] }: AnyListSpec, item: object): boolean =>
  where.every(([field, , wanted]) => [wanted].flat().includes(item[field as keyof object]));

/**
 * The item in `?item=`, even from a page not yet loaded. The first is put there if there is none, so that it is
 * still open after Back or a reload. Only the member's own choice or decision replaces it.
 */
export function useOpenItem<Name extends CollectionName>(
  list: ListSpec<Name>,
  { data: items = [], isFetching }: PagedList<Documents[Name]>,
  opensFirst: boolean,
): OpenItem<Documents[Name]> {
  const [id, choose] = useUrlText('item');
  const [decision, setDecision] = useState<{ id: string; progress: CommandProgress }>();
  if (decision && decision.id !== id) setDecision(undefined);

  // A list that is being read again may begin with an item that was decided long ago.
  const firstId = !id && opensFirst && !isFetching ? items[0]?.id : undefined;
  const openFirst = useEffectEvent(choose);
  useEffect(() => {
    if (firstId) openFirst(firstId);
  }, [firstId]);

  const isId = documentId.safeParse(id).success;
  const { data, isError, isPaused, refetch } = useDocument(isId ? { collection: list.collection, id } : null);
  const item = isId ? (items.find((each) => each.id === id) ?? data) : null;
  const hasLeft = item === null || (item !== undefined && !belongsTo(list as AnyListSpec, item));
  const progress = decision?.progress ?? 'not-done';

  const close = (): void => choose(null);
  const moveOn = useEffectEvent(close);
  useLayoutEffect(() => {
    if (hasLeft && progress === 'done') moveOn();
  }, [hasLeft, progress]);

  return {
    id,
    record: { data: item, isError, isPaused, refetch },
    gone: hasLeft && progress === 'not-done',
    choose,
    close,
    noteDecision: (reached) => setDecision({ id, progress: reached }),
  };
}

import { replaceEqualDeep, type InfiniteData, type Query, type QueryClient } from '@tanstack/react-query';
import { doc, onSnapshot, type Firestore, type Unsubscribe } from 'firebase/firestore';
import { Unanswered } from './failure';
import { toQuery, type Cursor } from './readers';
import type { AnyListSpec, DocumentSpec } from './specs';

/** The key of a query that Firestore keeps up to date. */
type LiveKey = readonly ['document', DocumentSpec] | readonly ['list' | 'pages', AnyListSpec];

export const isLiveKey = (key: readonly unknown[]): key is LiveKey =>
  ['document', 'list', 'pages'].includes(key[0] as string) && key[1] !== null;

type Pages = InfiniteData<unknown, Cursor> | undefined;

/** Passes on only what the server has confirmed: offline, the SDK reports its empty cache as the truth. */
function listen(
  firestore: Firestore,
  [kind, spec]: LiveKey,
  cursor: Cursor,
  onData: (data: unknown) => void,
  onError: () => void,
): Unsubscribe {
  const options = { includeMetadataChanges: true };
  return kind === 'document'
    ? onSnapshot(
        doc(firestore, spec.collection, spec.id),
        options,
        (snapshot) => {
          if (!snapshot.metadata.fromCache) onData(snapshot.data() ?? null);
        },
        onError,
      )
    : onSnapshot(
        toQuery(firestore, spec, cursor),
        options,
        ({ metadata, docs }) => {
          if (!metadata.fromCache) onData(docs.map((each) => each.data()));
        },
        onError,
      );
}

/** A query that is on screen has a listener, or one for each page that it has loaded. */
function wantedCursors(query: Query): Cursor[] {
  const { data, error } = query.state;
  if (!query.isActive() || (error && !(error instanceof Unanswered))) return [];
  return (query.queryKey[0] === 'pages' && (data as Pages)?.pageParams) || [null];
}

/** Keeps the cache's active queries live. A read of a query that has a listener shares its stream. */
export function feedFromListeners(queries: QueryClient, firestore: Firestore, onAnswer: () => void): void {
  const listeners = new WeakMap<Query, Map<string, Unsubscribe>>();

  function start(query: Query, queryKey: LiveKey, cursor: Cursor): Unsubscribe {
    const refetch = (cancelRefetch: boolean): void =>
      void queries.refetchQueries({ queryKey, exact: true }, { cancelRefetch });

    const onData = (data: unknown): void => {
      onAnswer();
      if (queryKey[0] !== 'pages') {
        queries.setQueryData(queryKey, data);
        return;
      }
      // A change to one page can move the start of the next, so the pages are read again in order.
      const held = query.state.data as Pages;
      const page = held?.pages[held.pageParams.findIndex((each) => String(each) === String(cursor))];
      if (replaceEqualDeep(page, data) !== page) refetch(true);
    };
    // The read then fails in the same way, and the query shows why.
    return listen(firestore, queryKey, cursor, onData, () => refetch(false));
  }

  queries.getQueryCache().subscribe(({ type, query }) => {
    const { queryKey } = query as Query;
    if (!isLiveKey(queryKey) || 'fixed' in queryKey[1]) return;
    const running = listeners.get(query) ?? new Map<string, Unsubscribe>();
    const wanted = new Map(
      (type === 'removed' ? [] : wantedCursors(query)).map((cursor) => [
        String(cursor),
        running.get(String(cursor)) ?? start(query, queryKey, cursor),
      ]),
    );
    for (const [page, stop] of running) if (!wanted.has(page)) stop();
    listeners.set(query, wanted);
  });
}

import { notifyManager, type Query } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useClient } from './ClientProvider';
import { refusalOf, Unanswered } from './failure';

/**
 * Watches every database read in use, since a card that is drawn only when it has something to say cannot tell of
 * its own failure. Gives a way to repeat the reads that failed, or null if none did. An unanswered read is left to
 * the notice of a lost connection.
 */
export function useFailedReads(refusals: 'are-failures' | 'are-answers'): (() => void) | null {
  const { queries } = useClient();
  const cache = queries.getQueryCache();
  const predicate = ({ queryKey, state: { error } }: Query): boolean =>
    !!error &&
    queryKey[0] !== 'command' &&
    !(error instanceof Unanswered) &&
    (refusals === 'are-failures' || !refusalOf(error));
  const any = useSyncExternalStore(
    useCallback((onChange) => cache.subscribe(notifyManager.batchCalls(onChange)), [cache]),
    () => cache.getAll().some((query) => predicate(query) && query.isActive()),
  );
  return any ? () => void queries.refetchQueries({ type: 'active', predicate }) : null;
}

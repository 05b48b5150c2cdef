import type { ReactNode } from 'react';
import { commonStrings } from '../i18n/commonStrings';
import { useStrings } from '../i18n/strings';
import { StateCard } from './StateCard';

/** The part of a React Query result that says how its data stands. */
export interface Loadable<Data> {
  data: Data | undefined;
  isError: boolean;
  isPaused: boolean;
  refetch: () => unknown;
  /** The words for an error that another try would not mend. */
  damage?: { title: string; hint: string };
}

/** Draws a query's data whenever there is any, fresh or cached, and otherwise its state. */
export function QueryContent<Data>({
  query,
  children,
}: {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  const t = useStrings(commonStrings);
  if (query.data !== undefined) return children(query.data);
  if (query.damage) return <StateCard state="error" {...query.damage} />;
  if (query.isError)
    return <StateCard state="error" action={{ title: t('retry'), onPress: query.refetch }} />;
  return <StateCard state={query.isPaused ? 'offline' : 'loading'} />;
}

/** Two queries as one, which has data once both have. */
export const loadedTogether = <First, Second, Data>(
  first: Loadable<First>,
  second: Loadable<Second>,
  combine: (first: First, second: Second) => Data,
): Loadable<Data> => ({
  data: first.data === undefined || second.data === undefined ? undefined : combine(first.data, second.data),
  isError: first.isError || second.isError,
  damage: first.damage ?? second.damage,
  isPaused: first.isPaused || second.isPaused,
  refetch: () => Promise.all([first.refetch(), second.refetch()]),
});

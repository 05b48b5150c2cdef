import type { CollectionName } from '@lepta/domain';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

export type SavedQuery = DehydratedState['queries'][number];

/** Android cannot read back an AsyncStorage value over 2 MB, and Cyrillic takes two bytes a letter. */
export const LONGEST_COPY = 900_000;

/** A passport, INN or account number that someone typed into a note or a reason. */
const LONG_NUMBER = /\b(?:\d{2} ?\d{2}[ №N-]{1,3}\d{6}|\d{10,})\b/g;

const withoutLongNumbers = (_key: string, value: unknown): unknown =>
  typeof value === 'string' && value.includes(' ') ? value.replace(LONG_NUMBER, '•••') : value;

const firstPage = ({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> => ({
  pages: pages.slice(0, 1),
  pageParams: pageParams.slice(0, 1),
});

/** The last good read, whatever has failed since. */
const lastRead = ({ state, ...query }: SavedQuery): SavedQuery => ({
  ...query,
  state: {
    ...state,
    data: query.queryKey[0] === 'pages' ? firstPage(state.data as InfiniteData<unknown>) : state.data,
    status: 'success',
    error: null,
    fetchFailureReason: null,
  },
});

/** Read at the start and seldom changed, so they are soon the oldest. Home needs them, to show or hide its sums. */
const ACCOUNT: readonly CollectionName[] = [
  'users',
  'preferences',
  'wallets',
  'summaries',
  'summaryArchives',
];

const isOfAccount = ({ queryKey: [, spec] }: SavedQuery): boolean =>
  ACCOUNT.some((name) => name === (spec as { collection?: string } | undefined)?.collection);

const byWorth = (one: SavedQuery, other: SavedQuery): number =>
  Number(isOfAccount(other)) - Number(isOfAccount(one)) ||
  other.state.dataUpdatedAt - one.state.dataUpdatedAt;

/** Keeps the account's own records, and then the most recently read queries that fit. */
export function serializeCopy({ clientState, ...copy }: PersistedClient): string {
  let room = LONGEST_COPY;
  const queries = clientState.queries
    .map(lastRead)
    .sort(byWorth)
    .filter((query) => (room -= JSON.stringify(query).length) > 0);
  return JSON.stringify({ ...copy, clientState: { ...clientState, queries } }, withoutLongNumbers);
}

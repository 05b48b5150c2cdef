import { SECOND, type CollectionName, type Documents } from '@lepta/domain';
import {
  skipToken,
  useInfiniteQuery,
  useQueries,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useNamed } from './borrowerNames';
import { useClient } from './ClientProvider';
import { documentQuery } from './documentQuery';
import { cursorAfter, readCount, readList, readSum, type Cursor } from './readers';
import { PAGE_SIZE, type AnyListSpec, type DocumentSpec, type Field, type ListSpec } from './specs';

const RECOUNT_EVERY = 30 * SECOND;

// Each hook takes null for "not yet", and stays pending.

/** A live document. Its data is null if it does not exist. */
export function useDocument<Name extends CollectionName>(
  spec: DocumentSpec<Name> | null,
): UseQueryResult<Documents[Name] | null> {
  const { firestore } = useClient();
  return useNamed(useQuery(documentQuery(firestore, spec)));
}

/** What has been read so far, and how the rest stands. */
interface Gathered<Item> {
  found: Item[];
  isError: boolean;
  isPaused: boolean;
  refetch(): unknown;
}

function gather<Item>(reads: UseQueryResult<Item | null>[]): Gathered<Item> {
  const missing = reads.filter(({ data }) => !data);
  return {
    found: reads.flatMap(({ data }) => data ?? []),
    isError: missing.some(({ isPending }) => !isPending),
    isPaused: missing.some(({ isPaused }) => isPaused),
    refetch: () => Promise.all(missing.map((read) => read.refetch())),
  };
}

/** Distinct documents that should all exist. */
export function useDocuments<Name extends CollectionName>(
  specs: readonly DocumentSpec<Name>[],
): Gathered<Documents[Name]> {
  const { firestore } = useClient();
  return useQueries({
    queries: specs.map((spec) => documentQuery(firestore, spec)),
    combine: gather<Documents[Name]>,
  });
}

/** A live list that is short by nature or by its limit. */
export function useList<Name extends CollectionName>(
  spec: ListSpec<Name> | null,
): UseQueryResult<Documents[Name][]> {
  const { firestore } = useClient();
  return useNamed(
    useQuery({ queryKey: ['list', spec], queryFn: spec ? () => readList(firestore, spec) : skipToken }),
  );
}

/** `data` holds the items of all the pages loaded so far. */
export type PagedList<Item> = UseInfiniteQueryResult<Item[]>;

const flatten = <Item>({ pages }: InfiniteData<Item[], Cursor>): Item[] => pages.flat();

/** A live list of any length, read a page at a time. */
export function usePagedList<Name extends CollectionName>(
  list: ListSpec<Name> | null,
): PagedList<Documents[Name]> {
  const { firestore } = useClient();
  const spec = list && { limit: PAGE_SIZE, ...list };
  const pages = useInfiniteQuery({
    queryKey: ['pages', spec],
    queryFn: spec ? ({ pageParam }) => readList(firestore, spec, pageParam) : skipToken,
    initialPageParam: null as Cursor,
    getNextPageParam: (page: Documents[Name][]) => {
      const last = spec && page[spec.limit - 1];
      return last ? cursorAfter(spec as AnyListSpec, last) : null;
    },
    select: flatten<Documents[Name]>,
  });
  return useNamed(pages);
}

/** Firestore cannot listen to a count or a sum, so it is read again on a timer and after each command. */
export function useCount<Name extends CollectionName>(spec: ListSpec<Name> | null): UseQueryResult<number> {
  const { firestore } = useClient();
  return useQuery({
    queryKey: ['total', spec],
    queryFn: spec ? () => readCount(firestore, spec) : skipToken,
    refetchInterval: RECOUNT_EVERY,
  });
}

export function useSum<Name extends CollectionName>(
  spec: ListSpec<Name>,
  field: Field<Name>,
): UseQueryResult<number> {
  const { firestore } = useClient();
  return useQuery({
    queryKey: ['total', spec, field],
    queryFn: () => readSum(firestore, spec, field),
    refetchInterval: RECOUNT_EVERY,
  });
}

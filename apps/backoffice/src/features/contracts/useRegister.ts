import { useClient } from '@lepta/client';
import {
  MAX_CONTRACTS_A_PAGE,
  type ContractsPage,
  type InputOf,
  type RegisteredContract,
} from '@lepta/domain';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

type Filter = Pick<InputOf<'readContracts'>, 'contractKind' | 'fromDay' | 'toDay'>;

interface Loaded {
  contracts: RegisteredContract[];
  total: number;
}

const joined = (pages: ContractsPage[]): Loaded => ({
  contracts: pages.flatMap(({ contracts }) => contracts),
  total: pages[0]?.total ?? 0,
});

function cursorAfter(pages: ContractsPage[]): ContractsPage['next'] {
  const { contracts, total } = joined(pages);
  return contracts.length < total ? (pages.at(-1)?.next ?? null) : null;
}

/** Every read is an entry in the audit trail, so nothing is read again unasked. */
export function useRegisterPages(filter: Filter): UseInfiniteQueryResult<Loaded> {
  const { call } = useClient();
  return useInfiniteQuery({
    queryKey: ['command', 'readContracts', filter],
    queryFn: ({ pageParam }) => call('readContracts', { ...filter, after: pageParam }),
    initialPageParam: null as ContractsPage['next'],
    getNextPageParam: (_last, pages) => cursorAfter(pages),
    select: ({ pages }) => joined(pages),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** It reads on to an empty page, since contracts made meanwhile may come before some that were counted. */
export function useWholeRegister(filter: Filter): () => Promise<RegisteredContract[]> {
  const { call } = useClient();
  return async () => {
    const pages: ContractsPage[] = [];
    while (pages.at(-1)?.next !== null)
      pages.push(
        await call('readContracts', { ...filter, after: pages.at(-1)?.next, limit: MAX_CONTRACTS_A_PAGE }),
      );
    return joined(pages).contracts;
  };
}

import { SECOND } from '@lepta/domain';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ConsoleState } from '../state';

async function ask<Reply>(path: string, body?: object): Promise<Reply> {
  const post = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response = await fetch(`/api/${path}`, body && post).catch(() => {
    throw new Error('Lepta is not running. Start it with npm run dev.');
  });
  const reply = await response.json();
  if (!response.ok) throw new Error(reply.error);
  return reply;
}

export const useConsoleState = (): UseQueryResult<ConsoleState> =>
  useQuery({
    queryKey: ['state'],
    queryFn: () => ask('state'),
    refetchInterval: SECOND,
    retry: false,
    networkMode: 'always',
  });

export function useAction<Body extends object>(path: string): UseMutationResult<unknown, Error, Body> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body) => ask(path, body),
    onSuccess: () => client.invalidateQueries(),
    networkMode: 'always',
  });
}

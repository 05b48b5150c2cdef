import { commands, type CommandOfKind, type InputOf, type RequestOf, type ResultOf } from '@lepta/domain';
import {
  hashKey,
  skipToken,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useClient } from './ClientProvider';
import { useSend } from './useSend';

/** Runs a command that takes no code. The same input keeps its request id until it succeeds, so a retry is safe. */
export function useCommand<Name extends CommandOfKind<'direct' | 'once'>>(
  name: Name,
): UseMutationResult<ResultOf<Name>, Error, InputOf<Name>> {
  const { call, newRequestId, queries } = useClient();
  const [requestIds] = useState(() => new Map<string, string>());
  return useSend(async (input) => {
    const attempt = hashKey([name, input]);
    const requestId = requestIds.get(attempt) ?? newRequestId();
    requestIds.set(attempt, requestId);
    const request = commands[name].kind === 'direct' ? input : { ...input, requestId };
    const result = await call(name, request as RequestOf<Name>);
    requestIds.delete(attempt);
    void queries.invalidateQueries({ queryKey: ['total'] });
    void queries.invalidateQueries({ queryKey: ['command'] });
    return result as ResultOf<Name>;
  });
}

/**
 * The answer of a command that only reads. Null input means "not yet". `basis` is the live data that the answer
 * depends on: when that changes the command is called again, and the last answer stands meanwhile.
 */
export function useCommandQuery<Name extends CommandOfKind<'direct'>>(
  name: Name,
  input: InputOf<Name> | null,
  basis?: unknown,
): UseQueryResult<ResultOf<Name>> {
  const { call } = useClient();
  return useQuery({
    queryKey: ['command', name, input, basis],
    placeholderData: (last, query) => (hashKey([query?.queryKey[2]]) === hashKey([input]) ? last : undefined),
    queryFn: input ? async () => (await call(name, input as RequestOf<Name>)) as ResultOf<Name> : skipToken,
  });
}

import { refuse, type CommandName } from '@lepta/domain';
import type { StoredRequest } from '../store/collections';
import { derivedId } from '../store/ids';
import type { Work } from '../store/work';

export const requestKey = (callerId: string, requestId: string): string => derivedId(callerId, requestId);

/** `input` is zod's output, whose keys come in the schema's order however the caller wrote them. */
export const newRequest = (
  callerId: string,
  requestId: string,
  command: CommandName,
  input: unknown,
): StoredRequest => ({
  id: requestKey(callerId, requestId),
  command,
  parameters: derivedId(command, JSON.stringify(input)),
  quote: null,
  code: null,
  done: false,
  result: null,
  expireAt: null,
});

/** The earlier use of this request's id, if there was one. It must have had the same parameters. */
export async function earlierUse(work: Work, request: StoredRequest): Promise<StoredRequest | null> {
  const earlier = await work.get('requests', request.id);
  if (earlier && earlier.parameters !== request.parameters) refuse({ reason: 'request-reused' });
  return earlier;
}

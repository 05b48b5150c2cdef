import { isDeepStrictEqual } from 'node:util';
import { refuse, SEEN_RECORDS, type CommandName } from '@lepta/domain';
import type { OnceHandler } from './handlers';

const takesSeen = (name: CommandName): name is keyof typeof SEEN_RECORDS => name in SEEN_RECORDS;

/** The same handler, refused if its record is no longer as the caller saw it. */
export function ifUnchanged(
  name: CommandName,
  seen: Record<string, unknown>,
  handler: OnceHandler<unknown, unknown>,
): OnceHandler<unknown, unknown> {
  if (!takesSeen(name)) refuse({ reason: 'invalid-input', field: 'seen', problem: 'invalid' });
  return async (work, input, caller) => {
    const [collection, id] = SEEN_RECORDS[name](input as never);
    const record: Record<string, unknown> = { ...(await work.get(collection, id)) };
    for (const [field, value] of Object.entries(seen))
      if (!isDeepStrictEqual(record[field] ?? null, value)) refuse({ reason: 'record-changed' });
    return handler(work, input, caller);
  };
}

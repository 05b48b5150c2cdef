import type { AuditEntry } from '@lepta/domain';
import type { Context } from '../services';
import type { StoredRequest } from '../store/collections';
import type { Caller, OnceHandler } from './handlers';
import { earlierUse } from './requests';

const LONGEST_TEXT = 500;
const LONGEST_LIST = 50;

function shortened(_key: string, value: unknown): unknown {
  if (typeof value === 'string' && value.length > LONGEST_TEXT) return `${value.slice(0, LONGEST_TEXT)}…`;
  return Array.isArray(value) ? value.slice(0, LONGEST_LIST) : value;
}

const idsIn = (fields: unknown): string[] =>
  Object.entries(fields ?? {}).flatMap(([key, value]) =>
    key.endsWith('Id') && typeof value === 'string' ? value : [],
  );

/** Runs a command at most once. Its writes, its result and its audit entry are one commit. */
export const runOnce = <Input, Result>(
  { store }: Context,
  handler: OnceHandler<Input, Result>,
  request: StoredRequest,
  input: Input,
  caller: Caller,
): Promise<Result> =>
  store.transact(async (work) => {
    const earlier = await earlierUse(work, request);
    if (earlier) return earlier.result as Result;

    const result = await handler(work, input, caller);
    work.create('requests', { ...request, done: true, result });
    if (caller.staffRoles.length > 0) {
      const entry: AuditEntry = {
        id: request.id,
        staffId: caller.id,
        staffName: caller.staffName,
        command: request.command,
        subjects: [...new Set([...idsIn(input), ...idsIn(result)])],
        input: JSON.stringify(input, shortened),
        createdAt: work.now,
      };
      work.create('auditTrail', entry);
    }
    return result;
  });

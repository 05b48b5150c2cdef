import { commands } from '@lepta/domain';
import type { Context } from '../services';
import { recordAction } from './auditTrail';
import type { StoredRequest } from '../store/collections';
import { requireNeed } from './authorise';
import type { Caller, OnceHandler } from './handlers';
import { earlierUse } from './requests';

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

    const { needs } = commands[request.command];
    // Read within the transaction, so that an account being frozen or closed gains nothing.
    if (needs) requireNeed(needs, await work.need('users', caller.id));
    const result = await handler(work, input, caller);
    work.create('requests', { ...request, done: true, result });
    if (caller.staffRoles.length > 0)
      await recordAction(work, caller, { command: request.command, input, result });
    return result;
  });

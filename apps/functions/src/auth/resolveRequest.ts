import type { Handler } from '../core/commands/handlers';
import { requestKey } from '../core/commands/requests';

/** Voiding the code makes "not done" final: a confirmation that is still on its way will be refused. */
export const resolveRequest: Handler<'resolveRequest'> = ({ store }, { requestId }, caller) =>
  store.guarded(async (work) => {
    const request = await work.get('requests', requestKey(caller.id, requestId));
    if (request?.done) return { status: 'done' as const, result: request.result };
    if (request?.code) work.update('requests', request.id, { code: null });
    return { status: 'not-done' as const };
  });

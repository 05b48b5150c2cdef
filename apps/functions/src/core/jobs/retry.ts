import assert from 'node:assert';
import type { RetryTask, SetAsideItem } from '@lepta/domain';
import type { Handler } from '../commands/handlers';
import { describeError } from '../describeError';
import type { Context } from '../services';
import { isRecordFault } from './faults';
import { enqueue, type JobHandler } from './handler';
import type { JobHandlers } from './runner';

/** A retry waits in the item's own queue, so no other job of that queue runs beside it. */
export const retrySetAside: Handler<'retrySetAside'> = async (work, { itemIds }) => {
  await work.load(itemIds.map((id) => ['setAside', id]));
  for (const itemId of itemIds) {
    const item = work.peek('setAside', itemId);
    if (item?.status !== 'waiting') continue;
    work.update('setAside', itemId, { status: 'retrying' });
    enqueue(work, item.queue, { kind: 'retry', itemId });
  }
  return null;
};

/** Runs the jobs that an item missed for it alone. It returns why that failed, or null. */
async function makeUp(context: Context, handlers: JobHandlers, item: SetAsideItem): Promise<string | null> {
  try {
    for (const miss of item.missed) {
      const job = await context.store.need('jobs', miss.jobId);
      const handler = handlers[miss.kind];
      assert(handler, `No handler for ${miss.kind}`);
      let { cursor } = miss;
      do {
        ({ cursor } = await handler(context, { ...job, cursor, retrying: item }));
      } while (cursor !== null);
    }
    return null;
  } catch (error) {
    if (isRecordFault(error)) return describeError(error);
    throw error;
  }
}

export const retryJob =
  (handlers: JobHandlers): JobHandler<RetryTask> =>
  async (context, { task: { itemId } }) => {
    const { store } = context;
    const item = await store.get('setAside', itemId);
    if (item?.status !== 'retrying') return { cursor: null, processed: 0 };

    const cause = await makeUp(context, handlers, item);
    await store.guarded(async (work) => {
      if ((await work.get('setAside', itemId))?.status !== 'retrying') return;
      if (cause) {
        work.update('setAside', itemId, { status: 'waiting', cause, retriedAt: work.now });
      } else {
        work.delete('setAside', itemId);
        work.add('jobQueues', item.queue, { setAside: -1 });
      }
    });
    return { cursor: null, processed: 1 };
  };

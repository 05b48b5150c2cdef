import type { SetAsideItem } from '@lepta/domain';
import type { Context } from '../services';
import type { Stored } from '../store/collections';
import { walkPage, type Walk } from './chunks';
import type { JobOf, Progress } from './handler';
import { setAside, type ItemFacts } from './setAside';

type Walked = SetAsideItem['collection'];

interface JobWalk<Name extends Walked, Field extends keyof Stored[Name]> extends Omit<
  Walk<Name, Field>,
  'cursor' | 'onFault'
> {
  describe(document: Pick<Stored[Name], Field>, id: string): Omit<ItemFacts, 'collection' | 'recordId'>;
}

/** One step of a job that walks a collection. It sets aside each document at fault, and a retry takes that alone. */
export async function walkJob<Name extends Walked, Field extends keyof Stored[Name] = keyof Stored[Name]>(
  context: Context,
  job: JobOf<unknown>,
  walk: JobWalk<Name, Field>,
): Promise<Progress> {
  const { store } = context;
  const { collection } = walk;
  if (job.retrying) {
    const { recordId } = job.retrying;
    await walk.inOrder?.(await store.need(collection, recordId), recordId);
    await store.guarded(async (work) => walk.apply(work, [await work.need(collection, recordId)]));
    return { cursor: null, processed: 1 };
  }
  return walkPage(context, {
    ...walk,
    cursor: job.cursor,
    async onFault(recordId, fault) {
      const facts = walk.describe(await store.need(collection, recordId), recordId);
      await setAside(context, job, { collection, recordId, ...facts }, fault);
    },
  });
}

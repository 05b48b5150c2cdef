import { EventEmitter, on } from 'node:events';
import type { Backend, Connection, Services, Write } from '@lepta/functions';
import pMap from 'p-map';
import { JOB } from '../../apps/functions/src/firebase/options';
import type { Platform } from './platform';

/** How many triggers the deployed function takes at once. */
const AT_ONCE = Number(JOB.concurrency) * Number(JOB.maxInstances);

/**
 * Runs `begin` on a server whose jobs start as deployed: each by a trigger of its own, as soon as it is committed.
 * It ends with the last trigger, and fails if any did.
 */
export async function withTriggers(
  platform: Platform,
  begin: (server: Backend) => Promise<unknown>,
  changes: Partial<Services> = {},
): Promise<void> {
  const { connection: inner = platform.services.connection } = changes;
  const triggers = new EventEmitter();
  const created = on(triggers, 'created', { close: ['idle'] });
  let unfinished = 1;
  const finish = (): void => void (--unfinished === 0 && triggers.emit('idle'));

  function fire(writes: Write[]): void {
    for (const { kind, path } of writes) {
      if (kind !== 'create' || !path.startsWith('jobs/')) continue;
      unfinished++;
      triggers.emit('created', path.slice('jobs/'.length));
    }
  }
  const connection: Connection = {
    ...inner,
    commit: (writes) => inner.commit(writes).then(() => fire(writes)),
    async transact(decide) {
      let writes: Write[] = [];
      await inner.transact(async (transaction) => (writes = await decide(transaction)));
      fire(writes);
    },
  };
  const server = platform.instance({ ...changes, connection });
  await Promise.all([
    begin(server).finally(finish),
    pMap(created, ([jobId]) => server.runJob(jobId).finally(finish), {
      concurrency: AT_ONCE,
      stopOnError: false,
    }),
  ]);
}

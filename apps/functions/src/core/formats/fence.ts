import { FORMAT, refuse } from '@lepta/domain';
import type { Services } from '../services';
import { connect, type Connection } from '../store/connection';
import { Store } from '../store/store';
import { storedRelease } from './release';

/**
 * The same connection, which refuses every read and write with `upgrading` unless the database is in this
 * code's format. So a migration stops commands, jobs and sweeps alike, even those that have begun.
 */
export function fenced({ connection, tuning }: Pick<Services, 'connection' | 'tuning'>): Connection {
  // The lease is in real time, as the migration waits it out, so it must not follow a clock that can be set.
  let trustedUntil = 0;
  let looking: Promise<void> | null = null;

  async function look(): Promise<void> {
    const now = Date.now();
    const { format, upgrading } = await new Store(connect(connection.firestore), now).guarded(storedRelease);
    if (upgrading || format !== FORMAT) refuse({ reason: 'upgrading' });
    trustedUntil = now + tuning.formatLease;
  }

  async function check(): Promise<void> {
    if (Date.now() < trustedUntil) return;
    looking ??= look().finally(() => (looking = null));
    await looking;
  }

  return {
    firestore: connection.firestore,
    read: (...request) => check().then(() => connection.read(...request)),
    query: (...request) => check().then(() => connection.query(...request)),
    aggregate: (...request) => check().then(() => connection.aggregate(...request)),
    commit: (writes) => check().then(() => connection.commit(writes)),
    async *stream(query) {
      await check();
      yield* connection.stream(query);
    },
    transact: (decide) =>
      connection.transact(async (transaction) => {
        const writes = await decide(transaction);
        await check();
        return writes;
      }),
  };
}

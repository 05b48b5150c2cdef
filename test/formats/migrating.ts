import { migrate, type Connection } from '@lepta/functions';
import type { Platform } from '../../dev/driver/platform';

/** Migrates a few documents at a time, so that even a small database takes many commits. */
export const migrateInSmallPages = ({ services }: Platform, connection = services.connection) =>
  migrate({ ...services, connection, tuning: { ...services.tuning, pageSize: 5, formatLease: 0 } });

/** A connection that dies once it has committed a change to any of these documents. */
export function dyingAfterFirstChange(connection: Connection, documents: object): Connection {
  let dead = false;
  return {
    ...connection,
    async commit(writes) {
      if (dead) throw new Error('Killed');
      dead = writes.some(({ path }) => path in documents);
      await connection.commit(writes);
    },
  };
}

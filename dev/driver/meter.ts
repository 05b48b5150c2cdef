import type { Connection } from '@lepta/functions';

export interface Usage {
  reads: number;
  writes: number;
  /** Those that succeeded. */
  commits: number;
}

export interface Meter {
  connection: Connection;
  /** The operations made through this connection while `action` ran. */
  measure(action: () => Promise<unknown>): Promise<Usage>;
}

/** Counts Firestore operations. An empty query counts as one read, and so does an aggregation. */
export function meter(inner: Connection): Meter {
  const usage: Usage = { reads: 0, writes: 0, commits: 0 };
  const read = <Row>(rows: Row[]): Row[] => {
    usage.reads += Math.max(1, rows.length);
    return rows;
  };
  const committed = (writes: number): void => {
    usage.writes += writes;
    if (writes > 0) usage.commits++;
  };

  return {
    connection: {
      firestore: inner.firestore,
      read: async (...request) => read(await inner.read(...request)),
      query: async (query, transaction) => read(await inner.query(query, transaction)),
      async *stream(query) {
        let rows = 0;
        usage.reads++;
        for await (const row of inner.stream(query)) {
          if (rows++ > 0) usage.reads++;
          yield row;
        }
      },
      aggregate(...request) {
        usage.reads++;
        return inner.aggregate(...request);
      },
      async commit(writes) {
        await inner.commit(writes);
        committed(writes.length);
      },
      async transact(decide) {
        let count = 0;
        await inner.transact(async (transaction) => {
          const writes = await decide(transaction);
          count = writes.length;
          return writes;
        });
        committed(count);
      },
    },
    async measure(action) {
      const before = { ...usage };
      await action();
      return {
        reads: usage.reads - before.reads,
        writes: usage.writes - before.writes,
        commits: usage.commits - before.commits,
      };
    },
  };
}

import assert from 'node:assert';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Instant } from '@lepta/domain';
import { GrpcStatus, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Stored, StoredName } from './collections';
import type { Connection, Write } from './connection';
import { Work } from './work';

const GUARDED_ATTEMPTS = 40;
const TRANSACTION_RESTARTS = 10;
const SCAN_PAGE = 1000;

/** Other commits kept changing what this one had read. */
export class Contention extends Error {}

/** What a function needs in order to read: a store, or a unit of work. */
export type Reader = Pick<Work, 'collection' | 'get' | 'need' | 'list'>;

export const statusOf = (error: unknown): unknown => (error as { code?: unknown } | undefined)?.code;

/** Naming a status loads the whole gRPC library, so it is done only once there is an error. */
function isConflict(error: unknown): boolean {
  const { FAILED_PRECONDITION, ALREADY_EXISTS, NOT_FOUND, ABORTED } = GrpcStatus;
  return [FAILED_PRECONDITION, ALREADY_EXISTS, NOT_FOUND, ABORTED].some(
    (status) => status === statusOf(error),
  );
}

/** The SDK resends a read that lost a lock, and gives up when it then finds its transaction closed. */
const wasClosed = (error: unknown): boolean =>
  statusOf(error) === GrpcStatus.INVALID_ARGUMENT && /transaction is invalid/i.test(String(error));

const increments = (write: Write): boolean =>
  'increments' in write && Object.keys(write.increments).length > 0;

const appliesOnce = (write: Write): boolean =>
  write.kind === 'create' || ('lastUpdateTime' in write && write.lastUpdateTime !== undefined);

/** Firestore at one instant of the server's clock: plain reads, and the two ways to commit. */
export class Store implements Reader {
  constructor(
    private readonly connection: Connection,
    private readonly now: Instant,
  ) {}

  /** A unit of work that is never committed, for previews and for reading many documents at once. */
  scratch(): Work {
    return new Work(this.connection, this.now);
  }

  collection<Name extends StoredName>(name: Name): Query<Stored[Name]> {
    return this.scratch().collection(name);
  }

  get<Name extends StoredName>(name: Name, id: string): Promise<Stored[Name] | null> {
    return this.scratch().get(name, id);
  }

  need<Name extends StoredName>(name: Name, id: string): Promise<Stored[Name]> {
    return this.scratch().need(name, id);
  }

  private async snapshots<Document>(query: Query<Document>): Promise<QueryDocumentSnapshot<Document>[]> {
    return (await this.connection.query(query as Query)) as QueryDocumentSnapshot<Document>[];
  }

  async list<Document>(query: Query<Document>): Promise<Document[]> {
    return (await this.snapshots(query)).map((snapshot) => snapshot.data());
  }

  /** The matches of one query as they arrive. Read it briskly and to its end, since nothing else closes it. */
  stream<Document>(query: Query<Document>): AsyncIterable<QueryDocumentSnapshot<Document>> {
    return this.connection.stream(query as Query) as AsyncIterable<QueryDocumentSnapshot<Document>>;
  }

  /** As `stream`, for an audit or a statement, which only adds up what it reads. */
  async *readThrough<Document>(query: Query<Document>): AsyncGenerator<Document> {
    for await (const snapshot of this.stream(query)) yield snapshot.data();
  }

  /**
   * Every match, a page at a time. Only an empty page is the end: when the SDK resumes a broken query, it counts
   * Firestore's progress messages against the limit, and the page comes back short.
   */
  async *pages<Document>(query: Query<Document>, size: number = SCAN_PAGE): AsyncGenerator<Document[]> {
    let page = await this.snapshots(query.limit(size));
    while (page.length > 0) {
      yield page.map((snapshot) => snapshot.data());
      page = await this.snapshots(query.startAfter(page.at(-1)).limit(size));
    }
  }

  async *scan<Document>(query: Query<Document>): AsyncGenerator<Document> {
    for await (const page of this.pages(query)) yield* page;
  }

  count<Document>(query: Query<Document>): Promise<number> {
    return this.connection.aggregate(query as Query);
  }

  sum<Document>(query: Query<Document>, field: keyof Document & string): Promise<number> {
    return this.connection.aggregate(query as Query, field);
  }

  /** Every read sees the database as of the first. It takes no locks, and commits nothing. */
  atOneInstant<Result>(read: (work: Work) => Promise<Result>): Promise<Result> {
    return this.connection.firestore.runTransaction(
      (transaction) => read(new Work(this.connection, this.now, transaction)),
      { readOnly: true },
    );
  }

  /**
   * A Firestore transaction: nothing that `decide` read can change before the commit. It begins by taking the lock of
   * `lockFirst`, which it leaves unread.
   */
  async transact<Result>(
    decide: (work: Work) => Result | Promise<Result>,
    lockFirst?: readonly [StoredName, string],
    restarts: number = TRANSACTION_RESTARTS,
  ): Promise<Result> {
    let result: Result | undefined;
    try {
      await this.connection.transact(async (transaction) => {
        if (lockFirst) await this.connection.read([lockFirst.join('/')], transaction, ['id']);
        const work = new Work(this.connection, this.now, transaction);
        result = await decide(work);
        return work.writes();
      });
    } catch (error) {
      if (wasClosed(error) && restarts > 0) return this.transact(decide, lockFirst, restarts - 1);
      throw wasClosed(error) || statusOf(error) === GrpcStatus.ABORTED
        ? new Contention('Transaction aborted', { cause: error })
        : error;
    }
    return result as Result;
  }

  /**
   * Plain reads and one batch, decided afresh on a conflict. It takes no locks while deciding, and guards
   * only the documents that it both read and writes, or creates.
   */
  async guarded<Result>(
    decide: (work: Work) => Result | Promise<Result>,
    attempts: number = GUARDED_ATTEMPTS,
  ): Promise<Result> {
    for (let attempt = 0; ; attempt++) {
      const work = this.scratch();
      const result = await decide(work);
      const writes = work.writes();
      // The SDK resends a batch whose answer was lost, which would add twice.
      assert(
        !writes.some(increments) || writes.some(appliesOnce),
        'An increment needs a create or a precondition',
      );
      try {
        if (writes.length > 0) await this.connection.commit(writes);
        return result;
      } catch (error) {
        if (!isConflict(error)) throw error;
        if (attempt + 1 >= attempts) throw new Contention('Commit kept conflicting', { cause: error });
        await sleep(Math.random() * Math.min(500, 20 * 2 ** attempt));
      }
    }
  }
}

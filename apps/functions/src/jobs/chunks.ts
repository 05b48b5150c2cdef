import { FieldPath, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { Context } from '../services';
import type { Stored, StoredName } from '../store/collections';
import type { Work } from '../store/work';
import type { Progress } from './handler';

/** A page is fetched in parts, so that reading overlaps committing and few snapshots are held at once. */
const PART = 400;

export const inChunks = <Item>(items: readonly Item[], size: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

interface Walk<Name extends StoredName> {
  collection: Name;
  /** Equality filters only: the walk is in id order. */
  where(all: Query<Stored[Name]>): Query<Stored[Name]>;
  cursor: string | null;
  /**
   * Must write each document that it acts on, and pass over those that it finds already dealt with. `page`
   * holds all that has been read so far, which includes this chunk.
   */
  apply(work: Work, chunk: Stored[Name][], page: Stored[Name][]): void | Promise<void>;
}

/** One step of a job: reads a page, and commits it in guarded chunks, several at a time. */
export async function walkPage<Name extends StoredName>(
  { store, services }: Context,
  walk: Walk<Name>,
): Promise<Progress> {
  const { collection, cursor } = walk;
  const ordered = walk.where(store.collection(collection)).orderBy(FieldPath.documentId());
  const { pageSize, chunkSize, concurrency } = services.tuning;
  const page: Stored[Name][] = [];

  async function* chunks(): AsyncGenerator<QueryDocumentSnapshot<Stored[Name]>[]> {
    for await (const part of store.snapshotPages(cursor ? ordered.startAfter(cursor) : ordered, PART)) {
      page.push(...part.map((snapshot) => snapshot.data()));
      yield* inChunks(part, chunkSize);
      if (page.length >= pageSize) return;
    }
  }

  await pMap(
    chunks(),
    (chunk) =>
      store.guarded(async (work, attempt) => {
        if (attempt === 0) return walk.apply(work, work.adopt(chunk), page);
        await work.load(chunk.map(({ id }) => [collection, id]));
        return walk.apply(
          work,
          chunk.flatMap(({ id }) => work.peek(collection, id) ?? []) as Stored[Name][],
          page,
        );
      }),
    { concurrency, stopOnError: false },
  );
  return { cursor: page.length < pageSize ? null : (page.at(-1)?.id ?? null), processed: page.length };
}

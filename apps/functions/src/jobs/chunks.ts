import { FieldPath, type Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { Context } from '../services';
import type { Stored, StoredName } from '../store/collections';
import type { Work } from '../store/work';
import type { Progress } from './handler';

const PAGE = 1600;

export const inChunks = <Item>(items: readonly Item[], size: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

interface Walk<Name extends StoredName> {
  collection: Name;
  /** Equality filters only: the walk is in id order. */
  where(all: Query<Stored[Name]>): Query<Stored[Name]>;
  cursor: string | null;
  /** Must write each document that it acts on, and pass over those that it finds already dealt with. */
  apply(work: Work, chunk: Stored[Name][], page: Stored[Name][]): void | Promise<void>;
}

/** One step of a job: reads a page, and commits it in guarded chunks, several at a time. */
export async function walkPage<Name extends StoredName>(
  { store, services }: Context,
  walk: Walk<Name>,
): Promise<Progress> {
  const { collection, cursor } = walk;
  const ordered = walk.where(store.collection(collection)).orderBy(FieldPath.documentId());
  const page = await store.snapshots((cursor ? ordered.startAfter(cursor) : ordered).limit(PAGE));
  const asRead = page.map((snapshot) => snapshot.data());
  const { chunkSize, concurrency } = services.tuning;

  await pMap(
    inChunks(page, chunkSize),
    (chunk) =>
      store.guarded(async (work, attempt) => {
        if (attempt === 0) return walk.apply(work, work.adopt(chunk), asRead);
        await work.load(chunk.map(({ id }) => [collection, id]));
        return walk.apply(
          work,
          chunk.flatMap(({ id }) => work.peek(collection, id) ?? []) as Stored[Name][],
          asRead,
        );
      }),
    { concurrency, stopOnError: false },
  );
  return { cursor: page.length < PAGE ? null : (page.at(-1)?.id ?? null), processed: page.length };
}

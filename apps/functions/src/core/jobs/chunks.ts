import { FieldPath, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { Services } from '../services';
import type { Stored, StoredName } from '../store/collections';
import type { Store } from '../store/store';
import type { Work } from '../store/work';
import { isolatingFaults } from './faults';
import type { Progress } from './handler';

export const inChunks = <Item>(items: readonly Item[], size: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

export interface Walk<Name extends StoredName, Field extends keyof Stored[Name]> {
  collection: Name;
  /** Equality filters only: the walk is in id order. */
  where(all: Query<Stored[Name]>): Query<Stored[Name]>;
  /** What to fetch of each document, if not all of it. */
  fields?: readonly (Field & string)[];
  cursor: string | null;
  /** Sees each document once, in id order, before its chunk is applied. */
  inOrder?(document: Pick<Stored[Name], Field>, id: string): Promise<void>;
  /** Must write each document that it acts on, and pass over those that it finds already dealt with. */
  apply(work: Work, chunk: Pick<Stored[Name], Field>[]): void | Promise<void>;
  /** Takes a document that `apply` fails on, and the walk goes on. Without it, none is ever passed over. */
  onFault?(id: string, fault: unknown): Promise<void>;
}

/** One step of a job or a migration: commits a page in guarded chunks, several at a time, while the rest still arrives. */
export async function walkPage<
  Name extends StoredName,
  Field extends keyof Stored[Name] = keyof Stored[Name],
>(
  { store, services }: { store: Store; services: Pick<Services, 'tuning'> },
  walk: Walk<Name, Field>,
): Promise<Progress> {
  const { collection, fields } = walk;
  const { pageSize, chunkSize, concurrency } = services.tuning;
  let { cursor } = walk;
  let processed = 0;
  const ordered = walk.where(store.collection(collection)).orderBy(FieldPath.documentId());
  const matches = fields ? (ordered.select(...fields) as typeof ordered) : ordered;
  const next = (count: number): typeof ordered =>
    (cursor ? matches.startAfter(cursor) : matches).limit(count);

  async function* chunks(): AsyncGenerator<QueryDocumentSnapshot<Stored[Name]>[]> {
    const chunk: QueryDocumentSnapshot<Stored[Name]>[] = [];
    for await (const snapshot of store.stream(next(pageSize))) {
      if (walk.inOrder) await walk.inOrder(snapshot.data(), snapshot.id);
      cursor = snapshot.id;
      processed++;
      chunk.push(snapshot);
      if (chunk.length === chunkSize) yield chunk.splice(0);
    }
    if (chunk.length > 0) yield chunk;
    // A short page need not be the last: see `Store.pages`.
    if (processed === 0 || (processed < pageSize && (await store.list(next(1))).length === 0)) cursor = null;
  }

  function commit(chunk: QueryDocumentSnapshot<Stored[Name]>[]): Promise<void> {
    const attempt = (ids: readonly string[]): Promise<void> =>
      store.guarded(async (work) => {
        // The first attempt uses the snapshots up, so a later one reads afresh.
        work.adopt(chunk.splice(0));
        await work.load(ids.map((id) => [collection, id]));
        return walk.apply(work, ids.flatMap((id) => work.peek(collection, id) ?? []) as Stored[Name][]);
      });
    const ids = chunk.map(({ id }) => id);
    return walk.onFault ? isolatingFaults(ids, attempt, walk.onFault) : attempt(ids);
  }

  await pMap(chunks(), commit, { concurrency, stopOnError: false });
  return { cursor, processed };
}

import assert from 'node:assert';
import { moscowDay, Refused, type Day, type Instant } from '@lepta/domain';
import type { DocumentData, DocumentSnapshot, Query, Transaction } from 'firebase-admin/firestore';
import type { Stored, StoredName } from './collections';
import { MAX_COMMIT_BYTES, writeBytes } from './commitSize';
import type { Connection, Increments, Write } from './connection';
import { Draft } from './draft';

/** The numbers and lists of a document, at any depth, each optional. */
type Additions<Document> = {
  [Field in keyof Document]?: NonNullable<Document[Field]> extends number | string[]
    ? NonNullable<Document[Field]>
    : NonNullable<Document[Field]> extends object
      ? Additions<NonNullable<Document[Field]>>
      : never;
};

/** A document that a unit of work has read or written whole. `after` is `before` itself if nothing changed. */
export interface Seen {
  collection: StoredName;
  id: string;
  before: DocumentData | null;
  after: DocumentData | null;
}

/**
 * A unit of work: reads, and the writes drafted from them, which commit together or not at all. A document
 * is fetched once, and later reads see the changes drafted so far. Queries match what is stored.
 */
export class Work {
  readonly today: Day;
  private readonly drafts = new Map<string, Draft>();

  constructor(
    private readonly connection: Connection,
    readonly now: Instant,
    private readonly transaction?: Transaction,
  ) {
    this.today = moscowDay(now);
  }

  collection<Name extends StoredName>(name: Name): Query<Stored[Name]> {
    return this.connection.firestore.collection(name) as Query as Query<Stored[Name]>;
  }

  /** Fetches whichever of these are not yet known, in one round trip. */
  async load(keys: readonly (readonly [StoredName, string])[]): Promise<void> {
    const unknown = keys.map(([name, id]) => this.draft(name, id)).filter((draft) => !draft.known);
    if (unknown.length === 0) return;
    this.adopt(await this.connection.read([...new Set(unknown.map(({ path }) => path))], this.transaction));
  }

  /** The document if it is known already: null if it does not exist, undefined if it has not been read. */
  peek<Name extends StoredName>(name: Name, id: string): Stored[Name] | null | undefined {
    const draft = this.draft(name, id);
    return draft.known ? (draft.value as Stored[Name] | null) : undefined;
  }

  async get<Name extends StoredName>(name: Name, id: string): Promise<Stored[Name] | null> {
    await this.load([[name, id]]);
    return this.peek(name, id) ?? null;
  }

  /** As `get`, but refuses with `not-found`. */
  async need<Name extends StoredName>(name: Name, id: string): Promise<Stored[Name]> {
    const document = await this.get(name, id);
    if (!document) throw new Refused({ reason: 'not-found' }, { cause: `${name}/${id}` });
    return document;
  }

  async list<Document>(query: Query<Document>): Promise<Document[]> {
    return this.adopt(await this.connection.query(query as Query, this.transaction)) as Document[];
  }

  sum<Document>(query: Query<Document>, field: string): Promise<number> {
    return this.connection.aggregate(query as Query, field, this.transaction);
  }

  /** Takes snapshots that were fetched elsewhere as this unit's own reads. */
  adopt<Document>(snapshots: readonly DocumentSnapshot<Document>[]): Document[] {
    return snapshots.flatMap((snapshot) => {
      const draft = this.draft(snapshot.ref.parent.id, snapshot.id);
      draft.observe(snapshot as DocumentSnapshot);
      return (draft.value as Document | null) ?? [];
    });
  }

  /**
   * Takes a document as read, as another commit is about to leave it. Nothing can be committed until the function
   * that is returned has read it, and found it so.
   */
  presume<Name extends StoredName>(name: Name, data: Stored[Name]): () => Promise<boolean> {
    const draft = this.draft(name, data.id);
    draft.presume(data);
    return async () => (await this.connection.read([draft.path])).every((found) => draft.confirm(found));
  }

  /** The commit fails if the document exists. */
  create<Name extends StoredName>(name: Name, data: Stored[Name]): void {
    this.draft(name, data.id).replace({ kind: 'create', data });
  }

  set<Name extends StoredName>(name: Name, data: Stored[Name]): void {
    this.draft(name, data.id).replace({ kind: 'set', data });
  }

  /** Replaces the given top-level fields. */
  update<Name extends StoredName>(name: Name, id: string, fields: Partial<Stored[Name]>): void {
    this.draft(name, id).update(fields);
  }

  /** Adds whole numbers or new list items, with no need to read first. What is missing counts as empty. */
  add<Name extends StoredName>(name: Name, id: string, additions: Additions<Stored[Name]>): void {
    this.draft(name, id).add(additions as Increments);
  }

  delete(name: StoredName, id: string): void {
    this.draft(name, id).replace({ kind: 'delete', data: null });
  }

  /** The commit fails if this document, which was only read, has changed. A transaction sees to that itself. */
  guard(name: StoredName, id: string): void {
    if (!this.transaction) this.draft(name, id).guard();
  }

  seen(): Seen[] {
    return [...this.drafts.values()]
      .filter((draft) => draft.known && (draft.original ?? draft.value))
      .map(({ path, original, value }) => {
        const [collection, id] = path.split('/') as [StoredName, string];
        return { collection, id, before: original ?? null, after: value };
      });
  }

  /** In path order, so that concurrent commits take their locks in the same order. */
  writes(): Write[] {
    const writes: Write[] = [];
    let bytes = 0;
    for (const draft of this.drafts.values()) {
      const write = draft.toWrite();
      if (!write) continue;
      writes.push(write);
      bytes += writeBytes(write, draft.original);
    }
    assert(bytes <= MAX_COMMIT_BYTES, `A commit of ${bytes} bytes is too large for Firestore`);
    return writes.sort((a, b) => (a.path < b.path ? -1 : 1));
  }

  private draft(name: string, id: string): Draft {
    const path = `${name}/${id}`;
    const draft = this.drafts.get(path) ?? new Draft(path, id);
    this.drafts.set(path, draft);
    return draft;
  }
}

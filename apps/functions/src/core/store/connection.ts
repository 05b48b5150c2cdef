import type { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  AggregateField,
  FieldValue,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
  type Timestamp,
  type Transaction,
  type WriteBatch,
} from 'firebase-admin/firestore';

/** An amount to add, or new items for the end of a list. */
type Increment = number | unknown[];

/** Nested as the document is. */
export interface Increments {
  [field: string]: Increment | Increments;
}

export type Write = { path: string } & (
  | { kind: 'create' | 'set'; data: DocumentData }
  | { kind: 'update'; data: DocumentData; increments: Increments; lastUpdateTime?: Timestamp }
  | { kind: 'merge'; data: DocumentData; increments: Increments }
  | { kind: 'delete'; lastUpdateTime?: Timestamp; mustBeAbsent?: true }
);

/** Every read and write passes through here, so one wrapper can count them or make them fail. */
export interface Connection {
  firestore: Firestore;
  /** With `fields`, it fetches only those. */
  read(paths: string[], transaction?: Transaction, fields?: string[]): Promise<DocumentSnapshot[]>;
  query(query: Query, transaction?: Transaction): Promise<QueryDocumentSnapshot[]>;
  /** The matches as they arrive, no faster than they are taken. */
  stream(query: Query): AsyncIterable<QueryDocumentSnapshot>;
  /** The sum of a field over the matches, or with no field their count. */
  aggregate(query: Query, field?: string, transaction?: Transaction): Promise<number>;
  commit(writes: Write[]): Promise<void>;
  transact(decide: (transaction: Transaction) => Promise<Write[]>): Promise<void>;
}

const TRANSACTION_ATTEMPTS = 10;

export const isIncrement = (by: Increment | Increments): by is Increment =>
  typeof by === 'number' || Array.isArray(by);

const transform = (by: Increment): FieldValue =>
  typeof by === 'number' ? FieldValue.increment(by) : FieldValue.arrayUnion(...by);

/** Sets each increment in `target`, nested as a merge takes them. */
function nested(increments: Increments, target: DocumentData = {}): DocumentData {
  for (const [field, by] of Object.entries(increments))
    target[field] = isIncrement(by) ? transform(by) : nested(by);
  return target;
}

/** Sets each increment in `target`, under its dotted path as an update takes them. */
function dotted(increments: Increments, target: DocumentData, prefix = ''): DocumentData {
  for (const [field, by] of Object.entries(increments)) {
    if (isIncrement(by)) target[prefix + field] = transform(by);
    else dotted(by, target, `${prefix}${field}.`);
  }
  return target;
}

function stage(firestore: Firestore, target: WriteBatch | Transaction, write: Write): unknown {
  const batch = target as WriteBatch;
  const ref = firestore.doc(write.path);
  switch (write.kind) {
    case 'create':
      return batch.create(ref, write.data);
    case 'set':
      return batch.set(ref, write.data);
    case 'merge':
      return batch.set(ref, nested(write.increments, Object.assign({}, write.data)), { merge: true });
    case 'update': {
      const { data, increments, lastUpdateTime } = write;
      const precondition = lastUpdateTime ? { lastUpdateTime } : { exists: true };
      return batch.update(ref, dotted(increments, Object.assign({}, data)), precondition);
    }
    case 'delete':
      if (write.mustBeAbsent) return batch.delete(ref, { exists: false });
      return batch.delete(ref, write.lastUpdateTime && { lastUpdateTime: write.lastUpdateTime });
  }
}

/** Lone reads that concurrent calls make in one turn of the event loop share a round trip. */
function reader(firestore: Firestore): Connection['read'] {
  let shared: { refs: DocumentReference[]; found: Promise<DocumentSnapshot[]> } | null = null;
  function share(): NonNullable<typeof shared> {
    const refs: DocumentReference[] = [];
    const found = nextTurn().then(() => {
      shared = null;
      return firestore.getAll(...refs);
    });
    return { refs, found };
  }

  return async (paths, transaction, fieldMask) => {
    const refs = paths.map((path) => firestore.doc(path));
    if (transaction || fieldMask || refs.length > 1)
      return (transaction ?? firestore).getAll(...refs, { fieldMask });
    shared ??= share();
    const end = shared.refs.push(...refs);
    return (await shared.found).slice(end - 1, end);
  };
}

export const connect = (firestore: Firestore): Connection => ({
  firestore,
  read: reader(firestore),
  query: async (query, transaction) => (await (transaction ? transaction.get(query) : query.get())).docs,
  stream: (query) => query.stream() as Readable,
  async aggregate(query, field, transaction) {
    const total = query.aggregate({ value: field ? AggregateField.sum(field) : AggregateField.count() });
    return (await (transaction ? transaction.get(total) : total.get())).data().value;
  },
  async commit(writes) {
    const batch = firestore.batch();
    for (const write of writes) stage(firestore, batch, write);
    await batch.commit();
  },
  transact: (decide) =>
    firestore.runTransaction(
      async (transaction) => {
        for (const write of await decide(transaction)) stage(firestore, transaction, write);
      },
      { maxAttempts: TRANSACTION_ATTEMPTS },
    ),
});

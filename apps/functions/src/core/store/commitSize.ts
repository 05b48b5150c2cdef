import type { DocumentData } from 'firebase-admin/firestore';
import config from '../../../../../firestore.indexes.json' with { type: 'json' };
import type { Write } from './connection';

// Sizes follow https://firebase.google.com/docs/firestore/storage-size.

const MIB = 1024 * 1024;
/** Production holds a commit's documents and index entries to this; the emulator does not. */
export const MAX_COMMIT_BYTES = 10 * MIB;
const MAX_DOCUMENT_BYTES = MIB;
const MAX_INDEXED_BYTES = 1500;
const NAME_OVERHEAD = 16;
/** Of a document, and of an index entry. */
const OVERHEAD = 32;
/** Stands for an indexed field that a write leaves as it is. It is the size of a long id. */
const UNSEEN_VALUE_BYTES = 64;

interface Indexes {
  /** How many single-field indexes a field has, where that is not the usual two. `*` is every other field. */
  single: Map<string, number>;
  /** The top-level fields of each composite index. */
  composite: string[][];
}

const indexesByCollection = new Map<string, Indexes>();

function indexesOf(collection: string): Indexes {
  const indexes = indexesByCollection.get(collection) ?? { single: new Map(), composite: [] };
  indexesByCollection.set(collection, indexes);
  return indexes;
}

for (const { collectionGroup, fieldPath, indexes } of config.fieldOverrides)
  indexesOf(collectionGroup).single.set(fieldPath, indexes.length);
for (const { collectionGroup, fields } of config.indexes)
  indexesOf(collectionGroup).composite.push(fields.map(({ fieldPath }) => fieldPath.replace(/\..*/, '')));

/** Paths and the names of fields are ASCII. */
const nameBytes = (name: string): number => name.length + 1;

const isMap = (value: unknown): value is DocumentData =>
  typeof value === 'object' && value !== null && Object.getPrototypeOf(value) === Object.prototype;

function valueBytes(value: unknown): number {
  if (typeof value === 'string') return Buffer.byteLength(value) + 1;
  if (value === null || typeof value === 'boolean') return 1;
  if (Array.isArray(value)) return value.reduce((bytes: number, item) => bytes + valueBytes(item), 0);
  if (!isMap(value)) return 8;
  let bytes = 0;
  for (const field in value) bytes += nameBytes(field) + valueBytes(value[field]);
  return bytes;
}

const indexedBytes = (value: unknown): number =>
  value === undefined ? UNSEEN_VALUE_BYTES : Math.min(valueBytes(value), MAX_INDEXED_BYTES);

/** A map is indexed by each field within it, and a list once by each item. `base` is an entry without its value. */
function singleFieldBytes(base: number, value: unknown, indexes: number): number {
  if (Array.isArray(value)) return base * value.length + valueBytes(value);
  if (!isMap(value)) return indexes * (base + indexedBytes(value));
  let bytes = 0;
  for (const field in value) bytes += singleFieldBytes(base + nameBytes(field), value[field], indexes);
  return bytes;
}

function compositeBytes(base: number, values: unknown[]): number {
  if (values.every((value) => value === undefined)) return 0;
  const list = values.find(Array.isArray);
  const entry = values.reduce(
    (bytes: number, value) => bytes + (Array.isArray(value) ? 0 : indexedBytes(value)),
    base,
  );
  return list ? entry * list.length + valueBytes(list) : entry;
}

/** These fields of a document, and their index entries so many times. */
function documentBytes(path: string, data: DocumentData, entryChanges: number): number {
  const { single, composite } = indexesOf(path.slice(0, path.indexOf('/')));
  const base = nameBytes(path) + NAME_OVERHEAD + OVERHEAD;
  const usual = single.get('*') ?? 2;
  let entries = 0;
  for (const field in data) {
    const indexes = single.get(field) ?? usual;
    if (indexes > 0) entries += singleFieldBytes(base + nameBytes(field), data[field], indexes);
  }
  for (const fields of composite)
    entries += compositeBytes(
      base,
      fields.map((field) => data[field]),
    );
  return base + valueBytes(data) + entryChanges * entries;
}

/**
 * What a write adds to its commit. A delete counts the document that it removes, which is `stored`, or the
 * largest possible if it was not read. A change of a field removes its index entries and adds new ones.
 */
export function writeBytes(write: Write, stored: DocumentData | null | undefined): number {
  switch (write.kind) {
    case 'delete':
      return stored === undefined ? MAX_DOCUMENT_BYTES : documentBytes(write.path, stored ?? {}, 1);
    case 'create':
    case 'set':
      return documentBytes(write.path, write.data, 1);
    case 'update':
    case 'merge':
      return documentBytes(write.path, Object.assign({}, write.data, write.increments), 2);
  }
}

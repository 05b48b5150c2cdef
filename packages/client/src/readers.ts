import type { CollectionName, Documents } from '@lepta/domain';
import {
  collection,
  doc,
  documentId,
  getAggregateFromServer,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  sum,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { explain } from './failure';
import {
  MOST_IN_A_FILTER,
  sortOf,
  type AnyListSpec,
  type DocumentSpec,
  type Field,
  type ListSpec,
} from './specs';

/** The sort values and the id of the last item before a page. Null for the first page. */
export type Cursor = unknown[] | null;

export const cursorAfter = (spec: AnyListSpec, item: { id: string }): Cursor => [
  ...sortOf(spec).map(([field]) => item[field as keyof typeof item]),
  item.id,
];

const matching = (firestore: Firestore, spec: AnyListSpec): Query =>
  query(collection(firestore, spec.collection), ...(spec.where ?? []).map((filter) => where(...filter)));

export function toQuery(firestore: Firestore, spec: AnyListSpec, after: Cursor = null): Query {
  const sort = sortOf(spec);
  return query(
    matching(firestore, spec),
    ...sort.map((order) => orderBy(...order)),
    orderBy(documentId(), sort.at(-1)?.[1]),
    ...(after ? [startAfter(...after)] : []),
    ...(spec.limit ? [limit(spec.limit)] : []),
  );
}

// Offline, a plain read succeeds with what the SDK's empty cache holds. These ask the server, or fail.

export async function readDocument<Name extends CollectionName>(
  firestore: Firestore,
  spec: DocumentSpec<Name>,
): Promise<Documents[Name] | null> {
  const snapshot = await getDocFromServer(doc(firestore, spec.collection, spec.id)).catch(explain);
  return (snapshot.data() as Documents[Name] | undefined) ?? null;
}

/** Reads many documents of a collection, a query for each 30. The map leaves out those that do not exist. */
export async function readDocuments<Name extends CollectionName>(
  firestore: Firestore,
  name: Name,
  ids: string[],
): Promise<Map<string, Documents[Name]>> {
  const distinct = [...new Set(ids)];
  const reads = [];
  for (let at = 0; at < distinct.length; at += MOST_IN_A_FILTER) {
    const among = where(documentId(), 'in', distinct.slice(at, at + MOST_IN_A_FILTER));
    reads.push(getDocsFromServer(query(collection(firestore, name), among)));
  }
  const found = (await Promise.all(reads).catch(explain)).flatMap(({ docs }) => docs);
  return new Map(found.map((each) => [each.id, each.data() as Documents[Name]]));
}

export async function readList<Name extends CollectionName>(
  firestore: Firestore,
  spec: ListSpec<Name>,
  after: Cursor = null,
): Promise<Documents[Name][]> {
  const { docs } = await getDocsFromServer(toQuery(firestore, spec as AnyListSpec, after)).catch(explain);
  return docs.map((each) => each.data() as Documents[Name]);
}

/** Counts all that the filters match, whatever the list's limit. */
export async function readCount<Name extends CollectionName>(
  firestore: Firestore,
  { limit: _limit, ...spec }: ListSpec<Name>,
): Promise<number> {
  return (await getCountFromServer(toQuery(firestore, spec as AnyListSpec)).catch(explain)).data().count;
}

/** Adds a field up over all that the filters match. */
export async function readSum<Name extends CollectionName>(
  firestore: Firestore,
  spec: ListSpec<Name>,
  field: Field<Name>,
): Promise<number> {
  const totals = getAggregateFromServer(matching(firestore, spec as AnyListSpec), { total: sum(field) });
  return (await totals.catch(explain)).data().total;
}

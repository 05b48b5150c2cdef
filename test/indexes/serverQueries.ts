import type { Connection } from '@lepta/functions';
import { Query } from 'firebase-admin/firestore';
import { missingIndexes, type Shape } from './planner';

/** A connection that notes each of the server's queries that no index in firestore.indexes.json serves. */
export function watchIndexes(inner: Connection) {
  const missing = new Set<string>();
  const watched = new WeakMap<Query, { query: Query; shape: Shape }>();

  function watch(query: Query, shape: Shape) {
    const proxy = new Proxy(query, {
      get:
        (_target, method) =>
        (...args) => {
          const result = query[method](...args);
          const shapes = (method === 'where' || method === 'orderBy') && typeof args[0] === 'string';
          const part = method === 'orderBy' ? [args[0], args[1] ?? 'asc'] : args;
          return result instanceof Query
            ? watch(result, shapes ? { ...shape, [method]: [...shape[method], part] } : shape)
            : result;
        },
    });
    watched.set(proxy, { query, shape });
    return proxy;
  }

  function checked(proxy: Query, sum?: string) {
    const { query, shape } = watched.get(proxy);
    for (const index of missingIndexes({ ...shape, sum })) missing.add(index);
    return query;
  }

  const collection = (name) =>
    watch(inner.firestore.collection(name), { collection: name, where: [], orderBy: [] } as Shape);

  const connection: Connection = {
    ...inner,
    firestore: new Proxy(inner.firestore, {
      get: (firestore, key) => (key === 'collection' ? collection : firestore[key]),
    }),
    query: (query, transaction) => inner.query(checked(query), transaction),
    stream: (query) => inner.stream(checked(query)),
    aggregate: (query, field, transaction) => inner.aggregate(checked(query, field), field, transaction),
  };
  return { connection, missing };
}

import type { Store, Write } from '@lepta/functions';
import type { Stored, StoredName } from '../../apps/functions/src/core/store/collections';

function addTo(target: object | undefined, increments: object) {
  if (Array.isArray(increments)) return [...((target as []) ?? []), ...increments];
  const sums = { ...target };
  for (const [field, by] of Object.entries(increments))
    sums[field] = typeof by === 'number' ? (sums[field] ?? 0) + by : addTo(sums[field], by);
  return sums;
}

/**
 * A copy of the database that follows the commits, so that choosing a move costs no read. Transactions that
 * race can be followed out of order, so what they wrote is read again with `refresh`.
 */
export class Mirror {
  private readonly collections: Record<string, Map<string, object>> = {};

  private of(name: string) {
    return (this.collections[name] ??= new Map());
  }

  /** In the order of their creation. */
  all<Name extends StoredName>(name: Name) {
    return [...this.of(name).values()] as Stored[Name][];
  }

  get<Name extends StoredName>(name: Name, id: string) {
    return this.of(name).get(id) as Stored[Name] | undefined;
  }

  follow(write: Write) {
    const [name, id] = write.path.split('/');
    const documents = this.of(name);
    if (write.kind === 'delete') documents.delete(id);
    else if ('increments' in write)
      documents.set(id, addTo({ ...documents.get(id), ...write.data }, write.increments));
    else documents.set(id, write.data);
  }

  async refresh(store: Store, paths: string[]) {
    const keys = paths.map((path) => path.split('/') as [StoredName, string]);
    const work = store.scratch();
    await work.load(keys);
    for (const [name, id] of keys) {
      const stored = work.peek(name, id);
      if (stored) this.of(name).set(id, stored);
      else this.of(name).delete(id);
    }
  }

  async reload(store: Store, names: StoredName[]) {
    for (const name of names)
      for (const each of await store.list(store.collection(name))) this.of(name).set(each.id, each);
  }
}

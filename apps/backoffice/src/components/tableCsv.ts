import { clientsAmong, MOST_FOUND, readList, type Client } from '@lepta/client';
import { csvRubles, nameOfClient, toCsv } from '@lepta/domain';
import type { Column } from './Table';

async function namesOf({ firestore }: Client, ids: string[]): Promise<Map<unknown, string>> {
  const reads = [];
  for (let at = 0; at < ids.length; at += MOST_FOUND)
    reads.push(readList(firestore, clientsAmong(ids.slice(at, at + MOST_FOUND))));
  return new Map((await Promise.all(reads)).flat().map((user) => [user.id, nameOfClient(user)]));
}

export async function tableCsv<Item>(
  client: Client,
  columns: readonly Column<Item>[],
  items: Item[],
): Promise<string> {
  const exported = columns.filter(({ value }) => value);
  const clientIds = exported.flatMap(({ kind, value }) =>
    kind === 'client' ? items.map((item) => String(value?.(item))) : [],
  );
  const names = await namesOf(client, clientIds);
  const rows = items.map((item) =>
    exported.map(({ value, kind }) => {
      const held = value?.(item) ?? '';
      if (kind === 'client') return names.get(held) ?? held;
      return kind === 'money' && typeof held === 'number' ? csvRubles(held) : held;
    }),
  );
  return toCsv([exported.map(({ title }) => title), ...rows]);
}

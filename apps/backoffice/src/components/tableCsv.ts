import { csvRubles, toCsv } from '@lepta/domain';
import type { Column } from './Table';

export async function tableCsv<Item>(columns: readonly Column<Item>[], items: Item[]): Promise<string> {
  const exported = await Promise.all(
    columns
      .filter(({ value, lookUp }) => value ?? lookUp)
      .map(async ({ title, kind, value, lookUp }) => ({
        title,
        kind,
        value: value ?? (await lookUp?.(items)),
      })),
  );
  const rows = items.map((item) =>
    exported.map(({ value, kind }) => {
      const held = value?.(item) ?? '';
      return kind === 'money' && typeof held === 'number' ? csvRubles(held) : held;
    }),
  );
  return toCsv([exported.map(({ title }) => title), ...rows]);
}

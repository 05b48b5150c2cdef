import { readFileSync } from 'node:fs';
import type { Connection, Write } from '@lepta/functions';
import { expect } from 'vitest';
import { Platform } from '../../dev/driver/platform';

/** What no migration may change, by collection. */
const FIGURES = {
  wallets: ['available', 'reserved'],
  houseAccounts: ['balance'],
  loanAccounts: ['balance'],
  transactions: ['amount', 'from', 'to'],
  loans: ['status', 'raised', 'principalOutstanding'],
  repayments: ['dueDate', 'principal', 'interest', 'paidAt'],
  positions: ['investorId', 'status', 'principalOutstanding'],
};

/** The database that a format's own release left in `FORMAT/firestore.json`. That file is never edited. */
export const readFrozen = (format: number) =>
  JSON.parse(readFileSync(new URL(`${format}/firestore.json`, import.meta.url), 'utf8'), (_key, value) =>
    value?.$timestamp ? new Date(value.$timestamp) : value,
  );

/** Today's server on a frozen database, at the instant when it was frozen. */
export async function openFrozen({ documents, codeSecret, now }, connection: Connection) {
  await connection.commit(
    Object.entries(documents).map(([path, data]) => ({ kind: 'create', path, data }) as Write),
  );
  return new Platform({ connection, codeSecret }, now);
}

export async function expectNothingLost({ documents }, connection: Connection) {
  for (const stored of await connection.read(Object.keys(documents))) {
    const { path, parent } = stored.ref;
    expect(stored.exists, path).toBe(true);
    for (const field of FIGURES[parent.id] ?? [])
      expect(stored.get(field), `${field} of ${path}`).toBe(documents[path][field]);
  }
}

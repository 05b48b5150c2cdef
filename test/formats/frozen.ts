import type { Connection } from '@lepta/functions';
import { expect } from 'vitest';
import { Platform } from '../../dev/driver/platform';
import { restore } from './stored';

export { readFrozen } from './stored';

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

/** Today's server on a frozen database, at the instant when it was frozen. */
export async function openFrozen({ documents, codeSecret, now }, connection: Connection) {
  await restore({ documents }, connection);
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

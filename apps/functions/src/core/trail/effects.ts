import { isDeepStrictEqual } from 'node:util';
import { leavesOf, placeOf, type AuditChange, type AuditEntry, type Transaction } from '@lepta/domain';
import type { StoredName } from '../store/collections';
import type { Seen } from '../store/work';
import { briefJson } from './brief';

const MOST_CHANGES = 16;

/** The fields whose old and new values are kept, whichever command changes them. No others reach the trail. */
const TRACKED: Partial<Record<StoredName, string[]>> = {
  users: ['identifier', 'phone', 'email', 'kycStatus', 'investorType', 'frozen', 'closedAt'],
  wallets: ['available', 'debt'],
  loans: [
    'status',
    'amount',
    'termMonths',
    'rating',
    'rate',
    'scheduleType',
    'collateralNote',
    'financials',
    'principalOutstanding',
    'nextDueDate',
    'servicing.lateCharge',
  ],
  bankPayments: ['status'],
  payouts: ['status'],
  staff: ['roles'],
  settings: ['legalName', 'inn', 'kpp', 'ogrn', 'registerEntry', 'supportEmail', 'bank', 'tariff'],
  feeSettings: ['bank'],
  calendar: ['years'],
};

function changesOf({ collection, id, before, after }: Seen): AuditChange[] {
  const tracked = TRACKED[collection];
  if (!tracked || !before || !after || before === after) return [];
  const isTracked = (field: string): boolean =>
    tracked.some((each) => field === each || field.startsWith(`${each}.`));
  const old = new Map(leavesOf(before));
  const fresh = new Map(leavesOf(after));
  return [...new Set([...fresh.keys(), ...old.keys()])]
    .filter(
      (field) => isTracked(field) && !isDeepStrictEqual(old.get(field) ?? null, fresh.get(field) ?? null),
    )
    .sort()
    .map((field) => ({
      collection,
      id,
      field,
      before: JSON.parse(briefJson(old.get(field))),
      after: JSON.parse(briefJson(fresh.get(field))),
    }));
}

/** A change that many records share, as a batch's payouts do, is kept once. */
export function changesIn(records: Seen[]): AuditChange[] {
  const distinct = new Map<string, AuditChange>();
  for (const change of records.flatMap(changesOf))
    distinct.set(JSON.stringify({ ...change, id: null }), change);
  return [...distinct.values()].slice(0, MOST_CHANGES);
}

export function movedIn(records: Seen[]): AuditEntry['moved'] {
  const moved: AuditEntry['moved'] = [];
  for (const { collection, before, after } of records) {
    if (collection !== 'transactions' || before) continue;
    const row = after as Transaction;
    const [from, to] = [placeOf(row.from).kind, placeOf(row.to).kind];
    const alike = moved.find((each) => each.from === from && each.to === to);
    if (alike) alike.amount += row.amount;
    else moved.push({ from, to, amount: row.amount });
  }
  return moved;
}

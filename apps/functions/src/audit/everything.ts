import { Readable } from 'node:stream';
import { HOUSE_BOOKS, placeOf, sum, type Audited, type Difference } from '@lepta/domain';
import type { DocumentData } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { groupBy } from '../core/groupBy';
import { scopeOf } from '../core/ledger/audit';
import { totalAmong } from '../core/ledger/dayTotals';
import type { Match, Records } from '../core/ledger/differences';
import type { Stored, StoredName } from '../core/store/collections';
import type { Store } from '../core/store/store';
import { runChecks } from './checks';

/** The fields that name an investor or a loan, so that a record whose owner is missing is audited too. */
const OWNERS: { [Name in StoredName]?: Partial<Record<'investor' | 'loan', keyof Stored[Name]>> } = {
  wallets: { investor: 'id' },
  summaries: { investor: 'id' },
  marketOffers: { investor: 'sellerId' },
  positions: { investor: 'investorId', loan: 'loanId' },
  reservations: { investor: 'investorId', loan: 'loanId' },
  baskets: { investor: 'investorId' },
  loans: { loan: 'id' },
  loanJournals: { loan: 'id' },
  loanAccounts: { loan: 'id' },
  loanChanges: { loan: 'loanId' },
  repayments: { loan: 'loanId' },
  holders: { loan: 'loanId' },
};

/** Reads each collection once, whole, and answers from memory. */
class AllRecords implements Records {
  private readonly collections: Record<string, Promise<DocumentData[]>> = {};
  private readonly indexes: Record<string, Promise<Map<unknown, DocumentData[]>>> = {};

  constructor(private readonly store: Store) {}

  all(name: StoredName): Promise<DocumentData[]> {
    return (this.collections[name] ??= Readable.from(
      this.store.readThrough(this.store.collection(name)),
    ).toArray());
  }

  async list<Name extends StoredName>(name: Name, match: Match<Name>): Promise<Stored[Name][]> {
    const [[field, value] = [], ...others] = Object.entries(match);
    if (!field) return (await this.all(name)) as Stored[Name][];
    const index = await (this.indexes[`${name}.${field}`] ??= this.all(name).then((documents) =>
      groupBy(documents, (document) => document[field]),
    ));
    const found = index.get(value) ?? [];
    return found.filter((each) => others.every(([key, wanted]) => each[key] === wanted)) as Stored[Name][];
  }

  async get<Name extends StoredName>(name: Name, id: string): Promise<Stored[Name] | null> {
    return (await this.list(name, { id } as Match<Name>))[0] ?? null;
  }

  total: Records['total'] = async (name, match) =>
    sum((await this.list(name, match)).map(({ amount }) => amount));

  totalOn: Records['totalOn'] = async (day, filter) =>
    totalAmong(await this.list('transactions', { day }), filter);

  smallestRow: Records['smallestRow'] = async (match) =>
    (await this.list('transactions', match)).sort((a, b) => a.amount - b.amount)[0];
}

/** The rest of what the checks read. It is fetched beside the owners, to save round trips. */
const OTHERS: StoredName[] = [
  'schedules',
  'summaryArchives',
  'businesses',
  'businessMarks',
  'calendar',
  'jobQueues',
  'houseAccounts',
  'closedDays',
  'bankPayments',
  'payouts',
];

async function everyone(records: AllRecords): Promise<Audited[]> {
  const ids = { investor: new Set<string>(), loan: new Set<string>() };
  const named = Object.entries(OWNERS).map(async ([name, { investor, loan }]) => {
    for (const document of await records.all(name as StoredName)) {
      if (investor) ids.investor.add(document[investor]);
      if (loan) ids.loan.add(document[loan]);
    }
  });
  const [rows] = await Promise.all([
    records.all('transactions'),
    ...named,
    ...OTHERS.map((name) => records.all(name)),
  ]);
  for (const account of new Set(rows.flatMap(({ from, to }) => [from, to]))) {
    const { kind, id } = placeOf(account);
    const scope = scopeOf(kind);
    if (scope !== 'house') ids[scope].add(id);
  }
  const owners = (['investor', 'loan'] as const).flatMap((scope) =>
    [...ids[scope]].map((subjectId) => ({ scope, subjectId })),
  );
  return [HOUSE_BOOKS, ...owners];
}

const AT_ONCE = 100;

export async function auditEverything(store: Store): Promise<Difference[]> {
  const records = new AllRecords(store);
  const found = await pMap(await everyone(records), (audited) => runChecks(records, audited), {
    concurrency: AT_ONCE,
  });
  return found.flatMap((outcome) => (outcome === 'behind' ? [] : outcome));
}

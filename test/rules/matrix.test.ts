import { STAFF_ROLES } from '@lepta/domain';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  setDoc,
  updateDoc,
  type Firestore,
} from 'firebase/firestore';
import { expect, test } from 'vitest';
import type { StoredName } from '../../apps/functions/src/core/store/collections';
import { isAllowed, READERS, rulesEnvironment, type Reader } from './environment';

const rules = rulesEnvironment();

interface Row {
  id?: string;
  data?: object;
  /** Clients who may read the sample document. */
  clients?: Reader[];
  /** Staff who may read it, and list the whole collection. */
  staff?: readonly Reader[];
  /** Whether those clients may list it too. */
  listed?: true;
  public?: true;
}

const staff = STAFF_ROLES;
const compliance: Reader[] = ['admin', 'compliance'];
const treasury: Reader[] = ['admin', 'treasury'];
const own = (data = {}, readers: readonly Reader[] = staff): Row => ({
  data,
  clients: ['owner'],
  staff: readers,
});
const forInvestors = (data: object): Row => ({ data, clients: ['owner', 'investor'], staff });

const COLLECTIONS: Record<StoredName, Row> = {
  platform: { id: 'stats', public: true },
  settings: { id: 'operator', public: true },
  calendar: { id: 'workingDays', public: true },
  release: { id: 'current', public: true, listed: true },

  users: own({ role: 'investor', sessionEpoch: 0 }),
  profiles: own(),
  passports: own({}, compliance),
  companies: own(),
  qualifications: own({}, compliance),
  consents: own({ userId: 'owner' }, compliance),
  preferences: own({}, []),
  notifications: own({ userId: 'owner' }, []),
  wallets: own(),
  standingWithdrawals: own(),
  cashOuts: own({ userId: 'owner' }),
  summaries: own(),
  summaryArchives: own(),
  transactions: own({ userId: 'owner' }),
  positions: own({ investorId: 'owner' }),
  reservations: own({ investorId: 'owner' }),
  baskets: own({ investorId: 'owner' }),
  autoInvestSettings: own({ enabled: true }),

  taxSettings: { id: 'current', clients: ['owner', 'investor', ...staff] },
  taxPeriods: { staff: treasury },
  taxRecords: own({ userId: 'owner' }, treasury),

  loans: own({ borrowerId: 'owner', status: 'review', publishedAt: null }),
  businesses: own({ ownerId: 'owner' }),
  businessMarks: { ...forInvestors({}), listed: true },
  loanFiles: own({ borrowerId: 'owner' }),
  creditMemos: { data: { borrowerId: 'owner' }, staff: ['admin', 'credit'] },
  borrowerStatements: own({}, ['admin', 'credit']),
  statementAnalyses: { data: { borrowerId: 'owner' }, staff: ['admin', 'credit'] },
  loanAccounts: own(),
  collectionNotes: own({ loanId: 'held' }),
  collectionCases: { staff: ['admin', 'credit'], data: { borrowerId: 'owner', loanId: 'held' } },
  caseEntries: { staff: ['admin', 'credit'], data: { loanId: 'held' } },
  loanJournals: own({ borrowerId: 'owner' }),
  restructurings: own({ borrowerId: 'owner' }),
  schedules: { ...forInvestors({ borrowerId: 'someone' }), listed: true },
  repayments: { ...forInvestors({ borrowerId: 'someone' }), listed: true },
  marketOffers: forInvestors({ sellerId: 'owner', status: 'open' }),

  staff: { id: 'revoked', data: { roles: [] }, clients: ['revoked'], staff: compliance },
  auditTrail: { staff: compliance },
  approvals: { data: { command: 'recordPayment' }, clients: ['admin', 'credit', 'treasury'] },
  jobs: { staff },
  jobQueues: { staff },
  setAside: { staff: ['admin', 'credit', 'treasury'] },
  houseAccounts: { staff },
  references: { staff },
  auditRuns: { staff },
  auditFindings: { staff },
  reconciliations: { staff },
  payouts: own({ kind: 'excess', userId: 'owner' }, ['admin', 'credit', 'treasury']),
  bankPayments: { staff: ['admin', 'credit', 'treasury'] },
  feeSettings: { staff: treasury },
  payoutBatches: { staff: treasury },
  statementImports: { staff: treasury },
  directory: { staff: treasury },
  banks: { clients: READERS.filter((reader) => reader !== 'signedOut') },

  innClaims: {},
  holders: {},
  statementParts: {},
  statementDigests: {},
  identifiers: {},
  signInCodes: {},
  requests: {},
  rateCounters: {},
  sweepMarks: {},
  issueMonths: {},
  closedDays: {},
  loanChanges: {},
  clientCounts: {},
  alerts: {},
  bankDetailsApprovals: {},
  contracts: {},
  contractTexts: {},
  migrations: {},
};

async function whoMay(operation: (firestore: Firestore) => Promise<unknown>) {
  const allowed = await Promise.all(READERS.map((reader) => isAllowed(() => operation(rules.as(reader)))));
  return READERS.filter((_, index) => allowed[index]);
}

test.each(Object.entries(COLLECTIONS))(
  '%s: who may read, list, create, update and delete',
  async (name, row) => {
    const { id = 'owner', data = { userId: 'owner' }, clients = [], staff: readers = [] } = row;
    await rules.store({
      'holders/owner_held': { loanId: 'held' },
      'loans/owner': COLLECTIONS.loans.data,
      [`${name}/${id}`]: data,
    });

    const mayRead = row.public ? READERS : [...clients, ...readers];
    expect({
      read: await whoMay((db) => getDocFromServer(doc(db, name, id))),
      list: await whoMay((db) => getDocsFromServer(collection(db, name))),
      create: await whoMay((db) => setDoc(doc(db, name, 'fresh'), data)),
      createOwn: await whoMay((db) => setDoc(doc(db, name, 'investor'), { ...data, userId: 'investor' })),
      update: await whoMay((db) => updateDoc(doc(db, name, id), { available: 1 })),
      delete: await whoMay((db) => deleteDoc(doc(db, name, id))),
    }).toEqual({
      read: mayRead,
      list: row.listed ? mayRead : readers,
      create: [],
      createOwn: [],
      update: [],
      delete: [],
    });
  },
);

test('a proposal about a sign-in or a member is read only by those who read the staff', async () => {
  await rules.store({ 'approvals/member': { command: 'addStaff' } });
  expect(await whoMay((db) => getDocFromServer(doc(db, 'approvals', 'member')))).toEqual(compliance);
});

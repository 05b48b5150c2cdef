import {
  LOAN_SORTS,
  LOAN_STATUSES,
  MACRO_RATINGS,
  RATINGS,
  unfoldedTypes,
  WALLET_ROW_TYPES,
} from '@lepta/domain';
import { expect, test } from 'vitest';
import * as queries from '../../packages/client/src/queries';
import { readList } from '../../packages/client/src/readers';
import { rulesEnvironment, type Reader } from '../rules/environment';
import { missingIndexes } from './planner';

const rules = rulesEnvironment();

const day = '2027-03-01';
const anyLoan = { ratings: [], minRate: null, maxRate: null, maxTermMonths: null };

/** Every way of taking one value for each key. */
const combinations = (choices: Record<string, unknown[]>) =>
  Object.entries(choices).reduce(
    (all, [key, values]) => all.flatMap((each) => values.map((value) => ({ ...each, [key]: value }))),
    [{}],
  );

const transferFilters = combinations({ status: [null, 'settled'], key: [null, 'one'], to: [null, day] });

/** Each list that the apps read: who reads it, and the values that each argument can take. */
const LISTS: Partial<Record<keyof typeof queries, [Reader, ...unknown[][]]>> = {
  notificationsOf: ['owner', ['owner']],
  unreadNotificationsOf: ['owner', ['owner'], [10]],
  consentsOf: ['owner', ['owner']],
  historyOf: [
    'owner',
    ['owner'],
    [WALLET_ROW_TYPES, unfoldedTypes('all'), unfoldedTypes('deposits')],
    [null, { from: day, to: day }],
  ],
  openLoans: [
    'owner',
    [anyLoan, { ...anyLoan, minRate: 20 }, { ...anyLoan, ratings: RATINGS }],
    [...LOAN_SORTS],
  ],
  heldReservationsOf: ['owner', ['owner']],
  latestCashOutOf: ['owner', ['owner']],
  autoPurchasesOf: ['owner', ['owner']],
  autoMarketPurchasesOf: ['owner', ['owner']],
  allPositionsOf: ['owner', ['owner']],
  positionsIn: ['owner', ['owner'], ['active']],
  holdingWith: ['owner', ['positions', 'reservations'], ['owner'], ['one']],
  positionsInLoan: ['owner', ['owner'], ['one']],
  positionsMatching: ['owner', ['owner'], ['хлеб', 'тёплый хлеб 24']],
  unlistedPositionsOf: ['owner', ['owner']],
  collectionNotesOf: ['owner', ['held']],
  openOffers: [
    'owner',
    combinations({ sort: ['yield', 'price'], macroRatings: [[], MACRO_RATINGS], termBands: [[], ['short']] }),
  ],
  offersOf: ['owner', ['owner'], ['open', 'sold']],

  loanFilesOfBorrower: ['borrower', ['borrower']],
  restructuringsOfBorrower: ['borrower', ['borrower']],
  excessPayoutsOf: ['borrower', [{ id: 'one', borrowerId: 'borrower' }]],
  schedulesOf: ['borrower', [{ id: 'one', borrowerId: 'borrower' }]],
  loansOfBorrower: ['borrower', ['borrower'], [LOAN_STATUSES]],

  pendingIdentityChecks: ['compliance'],
  pendingQualifications: ['compliance'],
  allStaff: ['compliance'],
  auditEntries: [
    'compliance',
    combinations({
      staffId: [null, 'one'],
      command: [null, 'one'],
      subject: [null, 'one'],
      from: [null, day],
    }),
  ],

  clientsBy: [
    'credit',
    combinations({ role: [null, 'investor'], status: [null, 'pending', 'frozen'] }),
    ['asc', 'desc'],
  ],
  profilesFoundBy: ['credit', ['one']],
  clientsSigningInWith: ['credit', ['one']],
  passportsNumbered: ['compliance', ['4500000001']],
  profilesWithInn: ['credit', ['770000000156']],
  clientsAmong: ['credit', [Array.from({ length: queries.MOST_FOUND }, (_, index) => `id${index}`)]],
  clientsWith: [
    'credit',
    [
      ['phone', 'one'],
      ['email', 'one'],
      ['reference', 'one'],
    ],
  ],
  openCases: ['credit', [null, 'one']],
  casesDueBy: ['credit', [day]],
  caseEntriesOf: ['credit', ['one']],
  applicationsInReview: ['credit'],
  loansByStatus: ['credit', [['active']]],
  loanBook: [
    'credit',
    [['active'], LOAN_STATUSES],
    [
      ['createdAt', 'desc'],
      ['nextDueDate', 'asc'],
      ...['amount', 'rate', 'principalOutstanding'].flatMap((field) =>
        ['asc', 'desc'].map((way) => [field, way]),
      ),
    ],
  ],
  loansOfBorrowers: ['credit', [[], ['one']]],
  loanFilesWith: ['credit', ['one']],
  liveLoansRated: ['credit', ['A']],
  loansDueBetween: ['credit', [day], [day]],
  holdersOfLoan: ['credit', ['one']],
  backersOfLoan: ['credit', ['one']],
  paymentsTo: ['credit', ['one']],
  pendingProposals: ['credit', [['proposeRestructuring', 'waiveLateCharge']]],
  decidedProposals: ['compliance', [['changeIdentifier']]],
  proposalsAbout: ['admin', ['one'], [['changeIdentifier', 'recordPayment']]],
  restructuringRequests: ['credit'],
  restructuringOffers: ['credit', [day]],
  pendingJobsOfLoan: ['credit', ['one']],
  pendingJobs: ['credit'],
  setAsideItems: ['credit'],
  houseAccounts: ['credit'],
  latestReconciliation: ['credit'],
  auditRuns: ['treasury'],
  latestAuditRun: ['credit'],
  auditFindings: ['credit', ['differs']],

  bankPayments: ['treasury', transferFilters],
  unmatchedPayments: ['treasury'],
  unconfirmedPayments: ['treasury'],
  payoutsWith: ['treasury', transferFilters],
  queuedPayouts: ['treasury'],
  payoutsForNextBatch: ['treasury'],
  payoutsOfBatch: ['treasury', ['one']],
  payoutBatches: ['treasury'],
  unpaidBatches: ['treasury'],
  clientsHeldOn: ['treasury', [day]],
  closedWalletsWithMoney: ['treasury'],
  statementImports: ['treasury'],
  reconciliations: ['treasury'],
  taxPeriods: ['treasury'],
  allWallets: ['treasury'],
  walletsLeftOut: ['treasury'],
};

/** The fields that the overview adds up. */
const SUMS = {
  loansByStatus: ['raised', 'principalOutstanding'],
  loansDueBetween: ['principalOutstanding'],
  liveLoansRated: ['principalOutstanding'],
};

test.each(Object.entries(LISTS))(
  '%s passes the rules and has its index',
  async (name, [reader, ...choices]) => {
    await rules.store({ 'holders/owner_held': {} });
    const specs = combinations({ ...choices }).map((values) => queries[name](...Object.values(values)));
    for (const spec of specs) await expect(readList(rules.as(reader), spec)).resolves.toBeInstanceOf(Array);

    const shapes = specs.flatMap((spec) =>
      [undefined, ...(SUMS[name] ?? [])].map((sum) => ({ ...spec, sum })),
    );
    expect(shapes.flatMap((shape) => missingIndexes(shape))).toEqual([]);
  },
);

test('every query that is not listed here reads a single document', () => {
  const others = Object.entries(queries).filter(
    ([name, query]) => typeof query === 'function' && !(name in LISTS),
  );
  for (const [name, query] of others) expect(query('one', 'two'), name).toHaveProperty('id');
});

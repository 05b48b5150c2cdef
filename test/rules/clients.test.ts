import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { expect, test } from 'vitest';
import { isAllowed, rulesEnvironment, type Reader } from './environment';

const rules = rulesEnvironment();
const reads = (reader: Reader, path: string, epoch = 0, hoursOld = 0) =>
  isAllowed(() => getDocFromServer(doc(rules.as(reader, epoch, hoursOld), path)));
const updates = (reader: Reader, path: string, data: object) =>
  isAllowed(() => updateDoc(doc(rules.as(reader), path), data));

test.each<[Reader, string, object, boolean]>([
  ['owner', 'autoInvestSettings/owner', { enabled: false }, true],
  ['owner', 'autoInvestSettings/owner', { enabled: false, paused: false }, true],
  ['investor', 'autoInvestSettings/investor', { paused: true }, false],
  ['owner', 'autoInvestSettings/owner', { enabled: false, reserve: 0 }, false],
  ['investor', 'autoInvestSettings/investor', { enabled: true }, false],
  ['investor', 'autoInvestSettings/owner', { enabled: false }, false],
  ['admin', 'autoInvestSettings/owner', { enabled: false }, false],
  ['owner', 'notifications/one', { read: true }, true],
  ['owner', 'notifications/one', { read: 'yes' }, false],
  ['owner', 'notifications/one', { read: true, delivery: 'waiting' }, false],
  ['investor', 'notifications/one', { read: true }, false],
  ['admin', 'notifications/one', { read: true }, false],
  ['owner', 'users/owner', { role: 'borrower' }, false],
  ['owner', 'users/owner', { kycStatus: 'approved' }, false],
  ['owner', 'users/owner', { investorType: 'qualified' }, false],
  ['owner', 'profiles/owner', { taxResident: true }, false],
  ['owner', 'wallets/owner', { residentFrom: { 2027: true } }, false],
  ['owner', 'wallets/owner', { foundNonResidentIn: null }, false],
  ['compliance', 'wallets/owner', { residentFrom: { 2027: true } }, false],
  ['credit', 'staff/credit', { roles: ['admin'] }, false],
  ['admin', 'settings/operator', { tariff: { sellerFeePercent: 1 } }, false],
])('%s changes %s with %j: %s', async (reader, path, data, allowed) => {
  await rules.store({
    'profiles/owner': { userId: 'owner', taxResident: false },
    'wallets/owner': { userId: 'owner', residentFrom: { 2027: false }, foundNonResidentIn: 2027 },
    'autoInvestSettings/owner': { enabled: true, reserve: 100 },
    'autoInvestSettings/investor': { enabled: false },
    'notifications/one': { userId: 'owner', read: false, delivery: 'none' },
    'settings/operator': { tariff: {} },
  });
  expect(await updates(reader, path, data)).toBe(allowed);
});

test.each<[Reader, object, boolean]>([
  ['owner', { language: 'en', hideBalances: true, repaymentsReadAt: 5, repaymentsReadSum: 300 }, true],
  ['owner', { repaymentsReadSum: '300' }, false],
  ['owner', { language: 'fr' }, false],
  ['owner', { hideBalances: 'x' }, false],
  ['owner', { role: 'admin' }, false],
  ['investor', { language: 'en' }, false],
  ['admin', { language: 'en' }, false],
])("%s saves the owner's preferences as %j: %s", async (reader, data, allowed) => {
  expect(
    await isAllowed(() => setDoc(doc(rules.as(reader), 'preferences/owner'), { id: 'owner', ...data })),
  ).toBe(allowed);
});

test('an investor reads a loan only once it has been published', async () => {
  await rules.store({
    'loans/open': { borrowerId: 'someone', status: 'fundraising', publishedAt: 1 },
    'loans/unfunded': { borrowerId: 'someone', status: 'cancelled', publishedAt: 1 },
    'loans/withdrawn': { borrowerId: 'someone', status: 'cancelled', publishedAt: null },
  });
  const seen = await Promise.all(
    ['open', 'unfunded', 'withdrawn'].map((id) => reads('investor', `loans/${id}`)),
  );
  expect(seen).toEqual([true, true, false]);
  expect(await reads('borrower', 'loans/open')).toBe(false);
});

test('an offer that has ended is seen by its seller alone', async () => {
  await rules.store({ 'marketOffers/sold': { sellerId: 'owner', status: 'sold' } });
  expect([await reads('owner', 'marketOffers/sold'), await reads('investor', 'marketOffers/sold')]).toEqual([
    true,
    false,
  ]);
});

test('of all payouts, a borrower reads only their own excess', async () => {
  const payouts = {
    'payouts/own': { kind: 'excess', userId: 'borrower', loanId: 'one' },
    'payouts/another': { kind: 'excess', userId: 'someone', loanId: 'two' },
    'payouts/loan': { kind: 'loan', userId: 'borrower', loanId: 'one' },
    'payouts/stranger': { kind: 'return', userId: null, loanId: 'one' },
  };
  await rules.store(payouts);
  const seen = await Promise.all(Object.keys(payouts).map((path) => reads('borrower', path)));
  expect(seen).toEqual([true, false, false, false]);

  const lists = (fields: object) => {
    const filters = Object.entries(fields).map(([field, value]) => where(field, '==', value));
    return isAllowed(() => getDocsFromServer(query(collection(rules.as('borrower'), 'payouts'), ...filters)));
  };
  expect(await lists({ kind: 'excess', userId: 'borrower' })).toBe(true);
  expect(await lists({ kind: 'excess', userId: 'someone' })).toBe(false);
  expect(await lists({ kind: 'excess', loanId: 'one' })).toBe(false);
  expect(await lists({ userId: 'borrower' })).toBe(false);
});

test('signing out everywhere ends older sign-ins at once', async () => {
  await rules.store({ 'users/borrower': { role: 'borrower', sessionEpoch: 1 }, 'profiles/borrower': {} });
  expect([
    await reads('borrower', 'profiles/borrower', 0),
    await reads('borrower', 'profiles/borrower', 1),
  ]).toEqual([false, true]);
});

test('a staff sign-in ends after 12 hours, and a client’s does not', async () => {
  expect(await reads('admin', 'users/owner', 0, 11.9)).toBe(true);
  expect(await reads('admin', 'users/owner', 0, 12.1)).toBe(false);
  expect(await reads('owner', 'users/owner', 0, 800 * 24)).toBe(true);
});

test('a staff sign-in from before a revocation stays ended when the role is back', async () => {
  await rules.store({ 'staff/credit': { roles: ['credit'], sessionEpoch: 1 } });
  expect(await reads('credit', 'users/owner', 0)).toBe(false);
  expect(await reads('credit', 'users/owner', 1)).toBe(true);
});

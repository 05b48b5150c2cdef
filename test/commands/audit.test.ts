import { AUDIT_ROTATION_NIGHTS, DAY, emptyWallet, HOUSE_BOOKS, rubles } from '@lepta/domain';
import { DEFAULT_TUNING, Store } from '@lepta/functions';
import { FieldValue } from 'firebase-admin/firestore';
import { expect } from 'vitest';
import { auditor } from '../../apps/functions/src/audit/oneSubject';
import { listPosition } from '../../dev/driver/market';
import { deposit, repay } from '../../dev/driver/money';
import type { Platform } from '../../dev/driver/platform';
import { FIRST, FIRST_NET, test } from '../support/liveLoan';
import { refusalOf, times } from '../support/platform';
import { passTo, storedRows } from '../support/servicing';

const more = FieldValue.increment(1);

/** Changes fields behind the server's back, or with none deletes the document. Returns the way back. */
async function damage({ services }: Platform, path: string, fields?: object) {
  const document = services.connection.firestore.doc(path);
  const before = (await document.get()).data();
  await (fields ? document.set({ id: document.id, ...fields }, { merge: true }) : document.delete());
  return () => (before ? document.set(before) : document.delete());
}

const findings = ({ store }: Platform) => store.list(store.collection('auditFindings'));

async function night(platform: Platform) {
  platform.now += DAY;
  await platform.sweep('auditNightly');
  return platform.store.need('auditRuns', platform.today);
}

/** Their ids sort before every other, so the rotation takes them first. */
const addQuietWallets = (platform: Platform, count: number, prefix = '000') =>
  platform.store.guarded((work) =>
    times(count, (index) => work.create('wallets', emptyWallet(`${prefix}-${1000 + index}`))),
  );

test('each check can fail, by night and in the whole audit alike', async ({ platform, desk, loan }) => {
  const { store, backend } = platform;
  const userId = desk.investor.id;
  const offerId = await listPosition(platform, desk.investor, loan.positionId, 100);
  const [row] = await store.list(
    store.collection('transactions').where('userId', '==', userId).where('type', '==', 'invest'),
  );
  const [installment] = await storedRows(platform, loan.id);
  const payout = await desk.withdrawal();
  const { businessId } = await loan.stored();
  const investor = { scope: 'investor', subjectId: userId };
  const theLoan = { scope: 'loan', subjectId: loan.id };

  for (const [audited, path, fields, figures] of [
    [investor, `wallets/${userId}`, { available: -1 }, ['balance', 'overdraft']],
    [
      investor,
      `wallets/${userId}`,
      { reservedByMacro: { A: 1 }, investedByYear: { 2027: more }, principalByMacro: { A: more } },
      ['reserved', 'investedInYear', 'portfolioValue'],
    ],
    [investor, `transactions/${row.id}`, { amount: 0 }, ['balance', 'row']],
    [investor, `summaries/${userId}`, undefined, ['summary']],
    [investor, `positions/${loan.positionId}`, { principalBought: more }, ['summary', 'principal']],
    [investor, `positions/${loan.positionId}`, { scheduleVersion: 'a/b' }, ['unreadable', 'offer']],
    [investor, `marketOffers/${offerId}`, { pricePercent: 90 }, ['offer']],
    [
      theLoan,
      `loans/${loan.id}`,
      { raised: more, investorsCount: more, principalOutstanding: more },
      ['raised', 'investorsCount', 'loanState'],
    ],
    [theLoan, `reservations/${loan.positionId}`, { status: 'held' }, ['reserved']],
    [theLoan, `positions/${loan.positionId}`, undefined, ['holders', 'slices']],
    [
      theLoan,
      `positions/${loan.positionId}`,
      { received: [{ date: platform.today, principal: 0, interest: 1 }] },
      ['paidToHolders'],
    ],
    [theLoan, `loanAccounts/${loan.id}`, { balance: more }, ['balance', 'loanAccount']],
    [theLoan, `repayments/${installment.id}`, { interest: more }, ['installments']],
    [theLoan, `businesses/${businessId}`, { loans: { [loan.id]: { onTime: more } } }, ['trackRecord']],
    [theLoan, `businessMarks/${businessId}`, undefined, ['trackRecord']],
    [HOUSE_BOOKS, 'houseAccounts/market', { balance: more }, ['balance', 'clearing']],
    [HOUSE_BOOKS, 'houseAccounts/bank', { balance: more }, ['balance', 'bankRecords']],
    [HOUSE_BOOKS, `payouts/${payout.id}`, { amount: more }, ['bankRecords']],
  ]) {
    const repair = await damage(platform, path, fields);
    const [byNight, whole] = await Promise.all([auditor(store)(audited), backend.audit()]);
    expect([...new Set(byNight.map(({ figure }) => figure))], path).toEqual(figures);
    expect(whole).toEqual(expect.arrayContaining(byNight));
    await repair();
  }
});

test('a difference is e-mailed, and stands until the summary is rebuilt', async ({
  platform,
  desk,
  loan,
}) => {
  const userId = desk.investor.id;
  await addQuietWallets(platform, 5);
  const summary = await platform.store.need('summaries', userId);
  await damage(platform, `summaries/${userId}`, {
    groups: { active: { principal: more } },
    stray: { a: 'b' },
  });

  expect(await night(platform)).toMatchObject({ differing: 1, checked: { investor: 4, loan: 1, house: 1 } });
  const [finding] = await findings(platform);
  expect(finding).toMatchObject({ scope: 'investor', subjectId: userId, differencesCount: 2 });
  expect(finding.differences).toContainEqual({
    figure: 'summary',
    what: `summaries/${userId}.groups.active.principal`,
    stored: 7_300_01,
    rebuilt: 7_300_00,
  });
  await platform.sweep('auditNightly', 'deliverAlerts');
  expect(platform.inbox.filter(({ text }) => text.includes('nightly audit'))).toMatchObject([
    { to: desk.staff.identifier },
  ]);

  const repair = await damage(platform, `positions/${loan.positionId}`, { received: null });
  expect(await night(platform)).toMatchObject({ differing: 2, checked: { investor: 2 } });
  expect(await platform.store.need('auditFindings', finding.id)).toMatchObject({
    createdAt: finding.createdAt,
    // The checks of the summary and of tax both need it.
    differences: [
      { figure: 'unreadable', what: expect.stringContaining(`positions/${loan.positionId}`) },
      { figure: 'unreadable' },
    ],
  });
  const rebuild = () => platform.call(desk.colleague, 'rebuildSummary', { userId });
  expect(await refusalOf(rebuild())).toEqual({ reason: 'position-unreadable' });

  await repair();
  await rebuild();
  await platform.call(desk.colleague, 'auditAgain', { scope: 'loan', subjectId: loan.id });
  await platform.backend.finishJobs();
  expect(await platform.store.need('summaries', userId)).toEqual(summary);
  expect(await findings(platform)).toEqual([]);
});

test('a night reads what moved and a share of the rest, and writes nothing for either', async ({
  platform,
  metered,
  desk,
}) => {
  await addQuietWallets(platform, 4);
  await night(platform);
  const measureNight = () => metered.measure(() => night(platform));
  const quiet = await measureNight();

  await addQuietWallets(platform, AUDIT_ROTATION_NIGHTS - 5, 'z');
  expect(await measureNight()).toEqual(quiet);

  for (const amount of [100, 200, 300]) await deposit(platform, desk.staff, desk.investor, rubles(amount));
  const busy = await measureNight();
  const audited = { scope: 'investor', subjectId: desk.investor.id };
  const oneInvestor = await metered.measure(() => auditor(platform.store)(audited));
  // The three rows, the finding's place, and one more step of the job.
  expect(busy.reads - quiet.reads - oneInvestor.reads).toBeLessThanOrEqual(8);
  expect(busy.reads).toBeGreaterThan(quiet.reads + oneInvestor.reads);
  expect(busy.writes - quiet.writes).toBe(2);
});

test('the rotation reaches a quiet record, and starts over', async ({ platform }) => {
  await addQuietWallets(platform, 2);
  await night(platform);
  const repair = await damage(platform, 'wallets/000-1000', { available: 5 });
  expect((await night(platform)).differing).toBe(0);
  expect((await night(platform)).differing).toBe(1);
  await repair();
});

test('a missed night is made up, by a job that dies and is delivered twice', async ({
  platform,
  metered,
  loan,
}) => {
  await addQuietWallets(platform, 2);
  platform.now -= DAY;
  await night(platform);
  platform.now += 3 * DAY;
  await platform.backend.sweeps.auditNightly.run();

  const tuning = { ...DEFAULT_TUNING, chunkSize: 3 };
  let commits = 0;
  const commit = (writes) =>
    ++commits > 9 ? Promise.reject(new Error('Killed')) : metered.connection.commit(writes);
  const dying = platform.instance({ tuning, connection: { ...metered.connection, commit } });
  await expect(dying.finishJobs()).rejects.toThrow();
  const aggregate = () => Promise.reject(new Error('Unavailable'));
  const cutOff = platform.instance({ tuning, connection: { ...metered.connection, aggregate } });
  await expect(cutOff.finishJobs()).rejects.toThrow();
  await Promise.all(times(2, () => platform.instance({ tuning }).finishJobs()));

  expect(await platform.store.need('auditRuns', platform.today)).toMatchObject({
    checked: { investor: (await loan.stored()).investorsCount + 1, loan: 1, house: 1 },
    differing: 0,
  });
});

test('a distribution raises no alarm, and survives a rebuild', async ({ platform, metered, desk, loan }) => {
  const { store, backend } = platform;
  const { connection } = metered;
  const userId = desk.investor.id;
  await passTo(platform, '2027-04-01');
  await repay(platform, desk.staff, loan.id, FIRST);
  await backend.sweeps.auditNightly.run();
  await backend.runJob((await store.need('jobQueues', 'audit')).pending[0]);
  expect(await findings(platform)).toMatchObject([{ subjectId: loan.id, status: 'postponed' }]);

  // The holders are paid after the wallet has been read, and before the rows and positions are.
  let walletWasRead;
  const paid = new Promise((resolve) => (walletWasRead = resolve)).then(backend.finishJobs);
  const overtaken = {
    ...connection,
    read: (...request) => connection.read(...request).finally(walletWasRead),
    query: (...request) => paid.then(() => connection.query(...request)),
    aggregate: (...request) => paid.then(() => connection.aggregate(...request)),
  };
  const audit = auditor(new Store(overtaken, platform.now));
  expect(await audit({ scope: 'investor', subjectId: userId })).toEqual([]);
  expect(await desk.available()).toBe(FIRST_NET.credited);
  await night(platform);
  expect(await findings(platform)).toEqual([]);

  await damage(platform, `summaries/${userId}`);
  await repay(platform, desk.staff, loan.id, rubles(40_000));
  await Promise.all([
    backend.finishJobs(),
    ...times(2, () => platform.call(desk.staff, 'rebuildSummary', { userId })),
  ]);
  expect((await store.need('summaries', userId)).groups.repaid).toMatchObject({ count: 1 });
});

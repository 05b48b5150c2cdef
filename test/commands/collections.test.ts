import { rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { openCollectionCases } from '../../apps/functions/src/migrations/format5/collectionCases';
import { FIRST, test as base } from '../support/liveLoan';
import { refusalOf } from '../support/platform';
import { passTo } from '../support/servicing';

const test = base.extend({
  late: async ({ platform, loan }, provide) => {
    await passTo(platform, '2027-04-05');
    const call = (fields = {}, who = loan.people.colleague) =>
      platform.call(who, 'logCall', { loanId: loan.id, outcome: 'reached', ...fields });
    await provide({
      call,
      promise: (promisedAmount, promisedDate) => call({ promisedAmount, promisedDate }),
      case: () => platform.store.need('collectionCases', loan.id),
      all: (name) => platform.store.list(platform.store.collection(name)),
    });
  },
});

const broken = (paid) => ({
  urgent: true,
  nextAction: 'broken-promise',
  promise: { status: 'broken', paid },
});

test('a loan comes onto the desk on its first day late', async ({ platform, loan }) => {
  await passTo(platform, '2027-04-01');
  expect(await platform.store.get('collectionCases', loan.id)).toBeNull();
  const call = platform.call(loan.people.colleague, 'logCall', { loanId: loan.id, outcome: 'reached' });
  expect(await refusalOf(call)).toEqual({ reason: 'loan-not-in-collection' });
  await platform.passDays(1);
  expect(await platform.store.get('collectionCases', loan.id)).toMatchObject({
    stage: 'late',
    owed: FIRST + 4_39,
    nextAction: 'first-call',
    nextActionOn: '2027-04-02',
  });
});

test('a call, its promise and its note are one step, and none of it goes to holders', async ({
  late,
  loan,
}) => {
  const call = {
    requestId: 'one',
    privateNote: 'Директор в отъезде',
    promisedAmount: FIRST,
    promisedDate: '9.4.2027',
  };
  await Promise.all([late.call(call), late.call(call)]);
  expect(await late.case()).toMatchObject({
    assignee: { id: loan.people.colleague.id },
    promise: { amount: FIRST, by: '2027-04-09', status: 'open' },
    nextAction: 'check-payment',
    nextActionOn: '2027-04-10',
  });
  expect(await late.all('caseEntries')).toMatchObject([{ privateNote: 'Директор в отъезде' }]);
  expect(await late.all('collectionNotes')).toEqual([]);
  expect(await late.all('auditTrail')).toContainEqual(
    expect.objectContaining({ command: 'logCall', amount: FIRST }),
  );
});

test('a promise follows the bank’s dates through a part payment, a late statement and a reversal', async ({
  platform,
  late,
  loan,
}) => {
  await loan.pay(rubles(700));
  await late.promise(rubles(3_000), '2027-04-08');
  await passTo(platform, '2027-04-08');
  await loan.pay(rubles(1_000));
  expect((await late.case()).promise).toMatchObject({ status: 'open', paid: rubles(1_000) });
  await platform.passDays(1);
  await loan.pay(rubles(100));
  expect(await late.case()).toMatchObject(broken(rubles(1_000)));

  const paymentId = await loan.pay(rubles(2_000), '2027-04-08');
  expect(await late.case()).toMatchObject({
    urgent: false,
    nextAction: 'call-again',
    promise: { status: 'kept' },
  });
  await late.call();
  await loan.reverse(paymentId);
  expect(await late.case()).toMatchObject(broken(rubles(1_000)));

  // Friday's call is followed up on Monday.
  await late.call({ outcome: 'no-answer' });
  expect(await late.case()).toMatchObject({
    urgent: false,
    nextActionOn: '2027-04-12',
    promise: { status: 'broken' },
  });
});

test('a cured loan leaves, and comes back with its history', async ({ platform, late, loan }) => {
  await late.promise(FIRST, '2027-04-06');
  await passTo(platform, '2027-04-08');
  const paymentId = await loan.pay(FIRST);
  expect(await late.case()).toMatchObject({ stage: 'closed' });
  await loan.reverse(paymentId);
  expect(await late.case()).toMatchObject({ stage: 'late', ...broken(0) });

  await loan.pay((await late.case()).owed);
  await passTo(platform, '2027-05-05');
  expect(await late.case()).toMatchObject({
    stage: 'late',
    nextAction: 'first-call',
    assignee: { id: loan.people.colleague.id },
    promise: { status: 'broken', current: false },
  });
  expect(await late.all('caseEntries')).toHaveLength(1);
});

test('a call is kept though its loan was repaid while it was being typed', async ({ late, loan }) => {
  await loan.pay((await loan.state()).payoff);
  await late.call({ privateNote: 'Платят сегодня', promisedAmount: FIRST, promisedDate: '2027-04-06' });
  expect(await late.case()).toMatchObject({ stage: 'closed', promise: { status: 'kept' } });
  expect(await late.all('caseEntries')).toMatchObject([{ privateNote: 'Платят сегодня' }]);
});

test('a defaulted loan stays until collection ends, and its sum and promise age', async ({
  platform,
  desk,
  late,
  loan,
}) => {
  await platform.call(desk.staff, 'postDefault', { loanId: loan.id, reason: 'Банкротство' });
  await late.promise(rubles(5_000), '2027-04-06');
  await passTo(platform, '2027-04-07');
  expect(await late.case()).toMatchObject({
    stage: 'default',
    owed: (await loan.state()).payoff,
    ...broken(0),
  });
  await platform.call(desk.staff, 'endCollection', { loanId: loan.id });
  expect(await late.case()).toMatchObject({ stage: 'closed' });
});

test('a promise that cannot be meant is refused', async ({ late }) => {
  const outOfRange = { reason: 'follow-up-out-of-range', field: 'promisedDate', latest: '2027-05-05' };
  expect(await refusalOf(late.promise(FIRST, '2027-04-04'))).toEqual(outOfRange);
  expect(await refusalOf(late.promise(FIRST, '2028-04-09'))).toEqual(outOfRange);
  expect(await refusalOf(late.promise(FIRST * 100, '2027-04-09'))).toMatchObject({
    reason: 'promise-exceeds-debt',
  });
  expect(await refusalOf(late.promise(FIRST, ''))).toMatchObject({
    field: 'promisedDate',
    problem: 'required',
  });
  expect(await late.all('caseEntries')).toEqual([]);
});

test('a colleague’s call does not take a case over, nor does a stale look at it', async ({
  platform,
  desk,
  late,
  loan,
}) => {
  const take = async (assignee) =>
    platform.call(desk.staff, 'takeCase', { loanId: loan.id, seen: { assignee } });
  await late.call();
  await late.call({}, desk.staff);
  const { assignee } = await late.case();
  expect(assignee.id).toBe(loan.people.colleague.id);
  expect(await refusalOf(take(null))).toEqual({ reason: 'record-changed' });
  await take(assignee);
  expect((await late.case()).assignee.id).toBe(desk.staff.id);
  await platform.call(desk.staff, 'releaseCase', { loanId: loan.id });
  expect((await late.case()).assignee).toBeNull();
});

test('the upgrade opens a case for a loan that is already late', async ({ platform, late, loan }) => {
  const expected = await late.case();
  await platform.store.guarded((work) => work.delete('collectionCases', loan.id));
  await platform.store.guarded(async (work) => openCollectionCases.upgrade(work, await loan.stored()));
  expect(await late.case()).toEqual(expected);
});

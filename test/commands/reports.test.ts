import {
  ACCOUNT_KINDS,
  availableOf,
  HOUR,
  HOUSE_BOOKS,
  MINUTE,
  rubles,
  startOfMoscowDay,
  sum,
} from '@lepta/domain';
import { Store } from '@lepta/functions';
import { FieldValue } from 'firebase-admin/firestore';
import { expect } from 'vitest';
import { auditor } from '../../apps/functions/src/audit/oneSubject';
import { post } from '../../apps/functions/src/core/ledger/post';
import { callSeconded } from '../../dev/driver/approvals';
import { buyOffer, listPosition } from '../../dev/driver/market';
import { deposit, enterPayment } from '../../dev/driver/money';
import { addInvestor } from '../../dev/driver/people';
import { importStatement, paidIn, statementFile } from '../../dev/driver/statements';
import { stranger } from '../support/bank';
import { FIRST, SECOND, test } from '../support/liveLoan';
import { refusalOf, times } from '../support/platform';
import { bankCharge, turnoverByRows } from '../support/reports';
import { arrangeIssuedLoan, passTo, positionIdOf } from '../support/servicing';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const APRIL = { from: '2027-04-01', to: '2027-04-30' };
const MAY = { from: '2027-05-01', to: '2027-05-31' };
const JUNE = { from: '2027-06-01', to: '2027-06-30' };
const cause = 'Ошибка ввода';

/** A report, checked against the ledger's own rows. */
async function reportOn(platform, { staff }, period) {
  const report = await platform.call(staff, 'periodReport', period);
  const { accounts, operator } = report;
  expect(accounts).toEqual(await turnoverByRows(platform, period));
  const money = Object.keys(accounts).filter((kind) => ACCOUNT_KINDS[kind].line);
  expect(sum(money.map((kind) => accounts[kind].closing)) + accounts.bank.closing).toBe(0);
  expect(accounts.operator.opening + sum(Object.values(operator))).toBe(accounts.operator.closing);
  return report;
}

const addRows = (store, userId, count) =>
  store.guarded((work) =>
    times(count, (index) =>
      post(work, { type: 'deposit', amount: index + 1, from: 'operator', to: availableOf(userId) }),
    ),
  );

test('a reversal and a back-dated payment fall in the month when they are made', async ({
  platform,
  desk,
  loan,
}) => {
  await passTo(platform, '2027-04-01');
  const paymentId = await loan.pay(FIRST);
  await passTo(platform, '2027-05-01');
  const april = await reportOn(platform, desk, APRIL);
  expect(april).toMatchObject({
    final: true,
    loans: {
      opening: { issued: { count: 1, principal: rubles(36_500) }, repaid: { principal: 0 } },
      closing: {
        repaid: { count: 0, principal: rubles(3_650) },
        active: { count: 1, principal: rubles(32_850) },
      },
    },
    clients: { closing: { counts: { unqualified: 1, borrowingCompanies: 1 }, countedLateOn: null } },
  });

  await loan.reverse(paymentId);
  const newcomer = await addInvestor(platform, desk.staff);
  await passTo(platform, '2027-06-01');
  const may = await reportOn(platform, desk, MAY);
  expect(may).toMatchObject({
    operator: { covered: -FIRST },
    loans: {
      opening: april.loans.closing,
      closing: {
        repaid: { principal: 0 },
        active: { count: 0 },
        overdue: { count: 1, principal: rubles(36_500) },
      },
    },
    clients: { closing: { counts: { unqualified: 2 } } },
  });

  await loan.pay(FIRST, '2027-04-01');
  await loan.pay(SECOND, '2027-05-01');
  await platform.call(newcomer, 'closeAccount', {});
  expect(await reportOn(platform, desk, JUNE)).toMatchObject({
    final: false,
    operator: { recovered: FIRST },
    loans: { closing: { repaid: { principal: rubles(7_300) }, overdue: { count: 0 } } },
    clients: { closing: { counts: { unqualified: 1 } } },
  });

  await passTo(platform, '2027-10-01');
  expect(await reportOn(platform, desk, APRIL)).toEqual(april);
  expect(await reportOn(platform, desk, MAY)).toEqual(may);
  const { loans } = await reportOn(platform, desk, { from: '2027-01-01', to: '2027-12-31' });
  expect(loans.closing.default).toEqual({ count: 1, principal: rubles(29_200) });
});

test.for([0, 150])('names fees and costs, among %i other rows', async (others, { platform, desk }) => {
  const { staff, investor } = desk;
  await platform.call(staff, 'saveTariff', { originationFeePercent: 2, sellerFeePercent: 1 });
  const loan = await arrangeIssuedLoan(platform, staff, [[investor, rubles(10_000)]]);
  const buyer = await addInvestor(platform, staff);
  const spent = await deposit(platform, staff, buyer, rubles(10_000));
  await buyOffer(platform, buyer, await listPosition(platform, investor, positionIdOf(loan, investor), 100));
  await callSeconded(platform, staff, 'reversePayment', { paymentId: spent, cause });
  await enterPayment(platform, staff, { to: 'operator', amount: rubles(700) });
  const mistyped = await enterPayment(platform, staff, { to: 'operator', amount: rubles(7_000) });
  await callSeconded(platform, staff, 'reversePayment', { paymentId: mistyped, cause });
  await desk.import([bankCharge(rubles(90))]);
  await addRows(platform.store, investor.id, others);

  const { operator, accounts } = await reportOn(platform, desk, MARCH);
  expect(loan.fee).toBeGreaterThan(0);
  expect(operator).toMatchObject({
    originationFees: loan.fee,
    marketFees: rubles(100),
    bankCharges: -rubles(90),
    covered: -rubles(10_000),
    paidIn: rubles(700),
  });
  expect(accounts.debt.closing).toBe(rubles(10_000));
});

test('leads from the statement’s balance to the books', async ({ platform, desk }) => {
  const { staff, investor } = desk;
  const tie = async (period) => (await reportOn(platform, desk, period)).bank;
  expect(await tie(MARCH)).toBeNull();

  const madeUp = await deposit(platform, staff, investor, 30_00);
  await desk.import([paidIn(stranger, 1_000_00, '')], 0);
  await passTo(platform, '2027-03-20');
  const later = await deposit(platform, staff, investor, 4_00);
  const explained = { movedSince: 4_00, bookedLater: 0, unconfirmed: 30_00, unexplained: 0 };
  expect(await tie(MARCH)).toEqual({ date: '2027-03-01', stated: 1_000_00, ...explained });

  // The statement of the month's last day comes in the next month.
  await passTo(platform, '2027-03-31');
  const file = await statementFile(platform, [paidIn(stranger, 200_00, ''), bankCharge(50_00)], 1_000_00);
  await passTo(platform, '2027-04-02');
  await importStatement(platform, staff, file);
  const march = await tie(MARCH);
  expect(march).toEqual({
    date: '2027-03-31',
    stated: 1_150_00,
    movedSince: 0,
    bookedLater: 150_00,
    unconfirmed: 34_00,
    unexplained: 0,
  });

  for (const paymentId of [madeUp, later])
    await callSeconded(platform, staff, 'reversePayment', { paymentId, cause });
  await desk.import([], 1_149_00);
  expect(await tie(MARCH)).toEqual(march);
  expect(await tie(APRIL)).toMatchObject({ stated: 1_149_00, unconfirmed: 0, unexplained: 1_00 });
});

test('closing a day and reporting a month cost the same at any size', async ({ platform, desk, metered }) => {
  const costs = [];
  for (const [month, rows, next] of [
    [MARCH, 120, APRIL],
    [APRIL, 480, MAY],
  ] as const) {
    await addRows(platform.store, desk.investor.id, rows);
    platform.now = startOfMoscowDay(next.from) + 12 * HOUR;
    const closing = await metered.measure(() => platform.sweep('closeDays', 'countClients'));
    const reading = await metered.measure(() => platform.call(desk.staff, 'periodReport', month));
    costs.push({ closing, reading });
    await reportOn(platform, desk, month);
  }
  for (const { closing, reading } of costs) {
    // Thirty days passed at once, and only the one that moved is stored.
    expect(closing.writes).toBe(2);
    expect(closing.reads).toBeLessThan(60);
    expect(reading.reads).toBeLessThan(20);
    expect(reading.writes).toBe(0);
  }
});

test('a commit that straddles midnight counts in its own day, however the sweeps run', async ({
  platform,
  desk,
}) => {
  const { store, backend } = platform;
  const midnight = startOfMoscowDay(APRIL.from);
  platform.now = midnight - MINUTE;
  await deposit(platform, desk.staff, desk.investor, 10_00);
  const begun = new Store(platform.services.connection, platform.now);

  platform.now = midnight + MINUTE;
  await platform.sweep('closeDays');
  expect((await reportOn(platform, desk, MARCH)).final).toBe(false);
  await addRows(begun, desk.investor.id, 1);
  await deposit(platform, desk.staff, desk.investor, 5_00);

  platform.now = startOfMoscowDay('2027-04-09') + 2 * HOUR;
  const [march] = await Promise.all([
    reportOn(platform, desk, MARCH),
    ...times(2, () => backend.sweeps.closeDays.run()),
  ]);
  expect(march).toMatchObject({
    final: true,
    accounts: { available: { closing: 10_01 } },
    clients: { closing: { countedLateOn: null } },
  });
  expect((await store.list(store.collection('closedDays'))).map(({ id }) => id)).toEqual([
    MARCH.to,
    APRIL.from,
  ]);
  const { clients } = await reportOn(platform, desk, { from: APRIL.from, to: '2027-04-03' });
  expect(clients.closing.countedLateOn).toBe('2027-04-09');
});

test('a period before the first day is empty, and a reversed one is refused', async ({ platform, desk }) => {
  await deposit(platform, desk.staff, desk.investor, 10_00);
  expect(await reportOn(platform, desk, { from: '2020-01-01', to: '2027-02-28' })).toMatchObject({
    bank: null,
    loans: { closing: { issued: { count: 0 } } },
    clients: { closing: { counts: { unqualified: 0 } } },
  });
  expect((await reportOn(platform, desk, JUNE)).accounts.available).toMatchObject({ opening: 10_00, in: 0 });
  const reversed = platform.call(desk.staff, 'periodReport', { from: MARCH.to, to: MARCH.from });
  expect(await refusalOf(reversed)).toMatchObject({ reason: 'invalid-input', field: 'to' });
});

test('the nightly audit finds a damaged day, and a row that a closed day lacks', async ({
  platform,
  desk,
}) => {
  const { connection } = platform.services;
  const found = async () => (await auditor(platform.store)(HOUSE_BOOKS)).map(({ what }) => what);
  let late;
  for (let day = 0; day < 5; day++) {
    await deposit(platform, desk.staff, desk.investor, 10_00);
    late = new Store(connection, platform.now);
    platform.now += 24 * HOUR;
  }
  await platform.sweep('closeDays');
  expect(await found()).toEqual([]);

  await connection.firestore.doc('closedDays/2027-03-01').update({ 'in.available': FieldValue.increment(1) });
  await addRows(late, desk.investor.id, 1);
  expect(await found()).toEqual(
    expect.arrayContaining(['closedDays/2027-03-01.in − out', 'closedDays/2027-03-05.in.available']),
  );

  for (const day of times(5, (index) => index + 1))
    await connection.firestore.doc(`closedDays/2027-03-0${day}`).delete();
  await platform.sweep('closeDays');
  expect(await found()).toEqual([]);
});

import { actualReturn, positionReturn, rubles, sum, valueByMonth } from '@lepta/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { expect } from 'vitest';
import { scheduleOf } from '../../apps/functions/src/portfolio/schedules';
import { callSeconded } from '../../dev/driver/approvals';
import { buyOffer, listPosition } from '../../dev/driver/market';
import { deposit, repay, saveAccount, settlePayout } from '../../dev/driver/money';
import { addBorrower, addInvestor, addStaff } from '../../dev/driver/people';
import { offerRestructuring, payDue, payLateCharge, prepay } from '../../dev/driver/servicing';
import { openFrozen, readFrozen } from '../formats/frozen';
import { migrateInSmallPages } from '../formats/migrating';
import { test } from '../support/bank';
import { byHand } from '../support/returnByHand';
import { arrangeIssuedLoan, passTo, positionIdOf } from '../support/servicing';

const TODAY = '2028-04-12';

const recordsOf = async ({ store }, { id }) =>
  [await store.need('wallets', id), await store.need('summaries', id)] as const;

const positionsOf = ({ store }, { id }) =>
  store.list(store.collection('positions').where('investorId', '==', id));

/** The calculation by hand rounds nothing. */
const expectNear = (ours, theirs, what, within = 3) =>
  expect.soft(Math.abs(ours - theirs), `${what}: ${ours} against ${theirs}`).toBeLessThan(within);

async function untidyYear(platform, { staff, investor }) {
  const [other, colleague] = [await addInvestor(platform, staff), await addStaff(platform, ['credit'])];
  const borrower = await addBorrower(platform, staff);
  await platform.store.guarded((work) =>
    work.update('wallets', investor.id, { residentFrom: { 2027: false } }),
  );
  await platform.call(staff, 'saveTariff', {
    originationFeePercent: 0,
    sellerFeePercent: 1,
    lateChargeRate: 0.1,
  });
  const lend = async (lender, rate, scheduleType) => {
    const stakes = [[lender, rubles(20_000)], rubles(10_000)];
    const { id } = await arrangeIssuedLoan(platform, staff, stakes, {
      borrower,
      rate,
      scheduleType,
      termMonths: 18,
    });
    return { id, rate, trades: [], arrears: [] };
  };
  const sold = { ...(await lend(investor, 24, 'annuity')), prepayment: '2027-07-15' };
  const cured = { ...(await lend(investor, 28, 'equalPrincipal')), arrears: [['2027-06-01', '2027-08-10']] };
  const lost = {
    ...(await lend(investor, 32, 'bullet')),
    arrears: [['2027-11-01', '9999']],
    default: '2028-01-30',
  };
  const late = { ...(await lend(other, 30, 'annuity')), arrears: [['2028-03-01', '9999']] };
  const loans = [sold, cured, lost, late];

  const moves = [[platform.today, rubles(60_000)]];
  const moved = (amount) => moves.push([platform.today, rubles(amount)]);
  let paymentId, payoutId, offerId;
  async function putIn(amount) {
    paymentId = await deposit(platform, staff, investor, rubles(amount));
    moved(amount);
  }
  async function takeOut(amount) {
    ({ payoutId } = await platform.confirm(investor, 'withdraw', { amount: rubles(amount) }));
    moved(-amount);
  }
  async function sell(amount) {
    offerId ??= await listPosition(platform, investor, positionIdOf(sold, investor), 102);
    await buyOffer(platform, other, offerId, rubles(amount));
    sold.trades.push([platform.today, -rubles(amount), 102]);
  }
  await putIn(25_000);
  await saveAccount(platform, investor);
  await deposit(platform, staff, other, rubles(10_000));

  // The clock stops only on these days, so a loan's default or its going overdue needs one too.
  const story = {
    '2027-04-12': async () => {
      await sell(3_000);
      const offered = await listPosition(platform, other, positionIdOf(late, other), 97);
      await buyOffer(platform, investor, offered, rubles(9_000));
      late.trades.push([platform.today, rubles(9_000), 97]);
    },
    '2027-05-28': () => takeOut(10_000),
    '2027-06-15': async () => {
      await platform.call(staff, 'failPayout', { payoutId, cause: 'Банк не исполнил поручение' });
      moved(10_000);
      await sell(2_000);
    },
    '2027-07-15': () =>
      prepay(platform, { staff, borrower }, { loanId: sold.id, amount: rubles(6_000), reduce: 'payment' }),
    '2027-08-10': async () => {
      await payDue(platform, staff, cured.id);
      await payLateCharge(platform, staff, cured.id);
    },
    '2027-09-20': async () => {
      await offerRestructuring(
        platform,
        { staff, colleague },
        { loanId: cured.id, months: 20, holidayMonths: 3 },
      );
      await platform.confirm(borrower, 'acceptRestructuring', { loanId: cured.id });
      await putIn(30_000);
      await takeOut(50_000);
      await settlePayout(platform, staff, payoutId);
    },
    '2027-10-25': async () => {
      await callSeconded(platform, staff, 'reversePayment', { paymentId, cause: 'Ошибка ввода' });
      moved(-30_000);
      expect((await platform.store.need('wallets', investor.id)).debt).toBeGreaterThan(0);
    },
    '2027-11-15': () => putIn(40_000),
    '2028-01-30': () => {},
    '2028-02-15': () => repay(platform, staff, lost.id, rubles(12_000)),
    '2028-03-03': () => {},
    [TODAY]: () => {},
  };
  for (let month = 3; month < 16; month++) {
    const due = new Date(Date.UTC(2027, month)).toISOString().slice(0, 10);
    story[due] = async () => {
      for (const { id, arrears } of loans)
        if (!arrears.some(([from, to]) => from <= due && due < to)) await payDue(platform, staff, id);
    };
  }
  for (const day of Object.keys(story).sort()) {
    await passTo(platform, day);
    await story[day]();
    await platform.backend.finishJobs();
  }
  return { loans, moves };
}

async function backToFormat5(platform) {
  const { firestore } = platform.services.connection;
  const gone = FieldValue.delete();
  for (const { ref } of (await firestore.collection('positions').get()).docs)
    await ref.update({ accruedByMonth: gone, writtenDownByMonth: gone });
  for (const { ref } of (await firestore.collection('summaries').get()).docs)
    await ref.update({ valued: gone, putIn: gone, taxSettled: gone });
  await firestore.doc('release/current').update({ format: 5 });
}

test('an untidy year agrees with the ledger, as it was lived and as a migration finds it', async ({
  platform,
  desk,
}) => {
  const { investor } = desk;
  const { loans, moves } = await untidyYear(platform, desk);
  const { store } = platform;
  const ledger = byHand(await store.list(store.collection('transactions')), investor.id, loans, 30);

  async function expectAgreement() {
    const records = await recordsOf(platform, investor);
    const months = valueByMonth(...records, TODAY);
    expect(months).toHaveLength(14);
    for (const [index, { month, value, putIn }] of months.entries()) {
      const day = index === 13 ? TODAY : new Date(Date.UTC(2027, 3 + index, 0)).toISOString().slice(0, 10);
      expectNear(value, ledger.value(day), month);
      expect(putIn, month).toBe(sum(moves.map(([date, amount]) => (date <= day ? amount : 0))));
    }
    const eves = { thisYear: '2027-12-31', last12Months: '2027-04-30', allTime: '2027-02-28' };
    for (const [period, eve] of Object.entries(eves)) {
      const ours = actualReturn(...records, period, TODAY);
      const { rate, idleShare, sums } = ledger.period(eve, TODAY, moves);
      for (const [name, figure] of Object.entries(sums))
        expectNear({ ...ours, ...ours.gains }[name], figure, `${name} of ${period}`);
      expectNear(ours.rate, rate, period, 0.011);
      // Ours knows the month of a loss, and not its day.
      expectNear(ours.idleShare, idleShare, `idle share of ${period}`, 2);
      for (const part of ['trading', 'lateCharges', 'losses', 'fees', 'tax'])
        expectNear(ours.difference.points[part], (rate * sums[part]) / sums.gain, `${part} points`, 0.011);
      expect(ours.difference.forecast + sum(Object.values(ours.difference.points))).toBeCloseTo(ours.rate, 8);
    }
    expect(Object.values(actualReturn(...records, 'allTime', TODAY).gains)).not.toContain(0);
  }

  await expectAgreement();
  expect(await platform.backend.audit()).toEqual([]);
  await backToFormat5(platform);
  await migrateInSmallPages(platform);
  await expectAgreement();
}, 300_000);

test('the audit finds money put in that the ledger does not show, and a rebuild mends it', async ({
  platform,
  desk,
}) => {
  const { staff, investor } = desk;
  await deposit(platform, staff, investor, rubles(1_000));
  await platform.store.guarded((work) =>
    work.update('summaries', investor.id, { putIn: { [platform.today]: 1 } }),
  );
  expect(await platform.backend.audit()).toMatchObject([{ figure: 'summary', rebuilt: rubles(1_000) }]);
  await platform.call(staff, 'rebuildSummary', { userId: investor.id });
  expect(await platform.backend.audit()).toEqual([]);
});

test('format 1’s accounts open with their whole history', async ({ metered }) => {
  const frozen = readFrozen(1);
  const platform = await openFrozen(frozen, metered.connection);
  await migrateInSmallPages(platform);
  const { store, today } = platform;
  const rows = await store.list(store.collection('transactions'));

  for (const owner of ['investor', 'trader', 'company', 'automatic'].map((name) => frozen.people[name])) {
    const [wallet, summary] = await recordsOf(platform, owner);
    let value = wallet.available + wallet.reserved - (wallet.debt ?? 0);
    for (const position of await positionsOf(platform, owner))
      value += positionReturn(position, await scheduleOf(store, position), today).value;
    const months = valueByMonth(wallet, summary, today);
    const [first] = rows.flatMap(({ userId, day }) => (userId === owner.id ? day : [])).sort();
    expect(months[0].month).toBe(first.slice(0, 7));
    expectNear(months.at(-1).value, value, owner.id);
  }
});

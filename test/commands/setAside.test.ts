import { DAY, rubles, sum } from '@lepta/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { damage, itemsSetAside, retryAll } from '../../dev/driver/damage';
import { switchOnAutoInvest } from '../../dev/driver/investing';
import { buyOffer, listPosition } from '../../dev/driver/market';
import { addInvestor } from '../../dev/driver/people';
import type { Platform } from '../../dev/driver/platform';
import { issueLoan, payDue, payOff } from '../../dev/driver/servicing';
import { paidIn, paidOut } from '../../dev/driver/statements';
import { byHand, stranger, test } from '../support/bank';
import { arrangeInvesting } from '../support/investing';
import { refusalOf, times } from '../support/platform';
import { arrangeFundedLoan, arrangeIssuedLoan, positionIdOf } from '../support/servicing';

const STAKE = rubles(1_000);

const held = async (platform: Platform) =>
  sum((await itemsSetAside(platform)).flatMap((item) => Object.values(item.held)));

test('a damaged position misses its steps, cannot be traded, and takes each once when retried', async ({
  platform,
  desk,
}) => {
  const { staff, investor } = desk;
  const loan = await arrangeIssuedLoan(platform, staff, [[investor, STAKE], ...times(4, () => STAKE)]);
  const positionId = positionIdOf(loan, investor);
  const offerId = await listPosition(platform, investor, positionId, 100);
  async function nextInstallment() {
    platform.now += 31 * DAY;
    await payDue(platform, staff, loan.id);
  }

  const mend = await damage(platform, `positions/${positionId}`, 'received');
  await nextInstallment();
  expect(await retryAll(platform, staff)).toMatchObject([
    { recordId: positionId, userId: investor.id, status: 'waiting', retriedAt: expect.any(Number) },
  ]);
  await mend();
  await nextInstallment();
  const owed = await held(platform);
  expect([await desk.available(), (await platform.store.need('loanAccounts', loan.id)).balance]).toEqual([
    0,
    owed,
  ]);
  expect(await refusalOf(buyOffer(platform, await addInvestor(platform, staff), offerId))).toMatchObject({
    reason: 'position-set-aside',
  });
  expect(await refusalOf(platform.call(investor, 'closeAccount', {}))).toMatchObject({
    reason: 'closing-blocked',
  });

  const itemIds = (await itemsSetAside(platform)).map(({ id }) => id);
  await Promise.all(times(2, () => platform.call(staff, 'retrySetAside', { itemIds })));
  await Promise.all(times(2, () => platform.instance().finishJobs()));
  const { received } = await platform.store.need('positions', positionId);
  const tax = sum(received.map(({ interest }) => Math.round(0.13 * interest)));
  expect([await desk.available(), await itemsSetAside(platform)]).toEqual([owed - tax, []]);
  expect(received).toHaveLength(2);
  expect(await platform.store.count(platform.store.collection('jobQueues'))).toBe(0);
});

test('a reservation with a damaged amount keeps its slice, and catches up with a repaid loan', async ({
  platform,
  desk,
}) => {
  const { staff, investor } = desk;
  const { store } = platform;
  const loan = await arrangeFundedLoan(platform, staff, [[investor, STAKE], 2 * STAKE, 3 * STAKE]);
  const mend = await damage(platform, `reservations/${positionIdOf(loan, investor)}`, 'amount', 'much');
  await issueLoan(platform, staff, loan.id);
  platform.now += 10 * DAY;
  await payOff(platform, staff, loan.id);
  expect(await itemsSetAside(platform)).toMatchObject([{ collection: 'reservations', held: null }]);

  await mend();
  expect(await retryAll(platform, staff)).toEqual([]);
  const positions = (await store.list(store.collection('positions'))).sort((a, b) => a.lo - b.lo);
  expect([...positions.map(({ lo }) => lo), loan.amount]).toEqual([0, ...positions.map(({ hi }) => hi)]);
  expect(positions.map(({ status }) => status)).toEqual(times(3, () => 'repaid'));
});

test('a refund passes over a damaged reservation', async ({ platform, desk }) => {
  const { staff, investor } = desk;
  const loan = await arrangeFundedLoan(platform, staff, [[investor, STAKE], 2 * STAKE]);
  await platform.backend.finishJobs();
  const mend = await damage(
    platform,
    `reservations/${positionIdOf(loan, investor)}`,
    'companyName',
    FieldValue.delete(),
  );
  await platform.call(staff, 'cancelFundedLoan', { loanId: loan.id, reason: 'Отказ заёмщика' });
  await platform.backend.finishJobs();
  const { store } = platform;
  expect([await store.sum(store.collection('wallets'), 'available'), await held(platform)]).toEqual([
    2 * STAKE,
    STAKE,
  ]);

  await mend();
  expect([await retryAll(platform, staff), await desk.available()]).toEqual([[], STAKE]);
});

test('auto-invest passes over a damaged setting, wallet or loan, and admins are told once', async ({
  platform,
}) => {
  const { staff, openLoan, investorWith } = await arrangeInvesting(platform);
  const { store } = platform;
  const investors = [await investorWith(5_000), await investorWith(5_000), await investorWith(5_000)];
  for (const investor of investors) await switchOnAutoInvest(platform, investor);
  const [damaged] = [await openLoan(), await openLoan()];
  const mends = [
    await damage(platform, `autoInvestSettings/${investors[0].id}`, 'ratings'),
    await damage(platform, `wallets/${investors[1].id}`, 'reservedByMacro'),
    await damage(platform, `loans/${damaged.id}`, 'investorsCount', 'none'),
  ];
  await platform.sweep('reinvestDaily');
  expect(await store.count(store.collection('reservations'))).toBe(1);
  expect((await itemsSetAside(platform)).map(({ recordId }) => recordId).sort()).toEqual(
    [investors[0].id, investors[1].id, damaged.id].sort(),
  );
  await platform.sweep('deliverAlerts');
  expect(
    platform.inbox.filter(({ to, text }) => to === staff.identifier && text.includes('set aside')),
  ).toHaveLength(1);

  for (const mend of mends) await mend();
  expect(await retryAll(platform, staff)).toEqual([]);
  expect(await store.count(store.collection('reservations'))).toBe(6);
});

test('a payout whose line is set aside is not refunded, settled or sent again', async ({
  platform,
  desk,
}) => {
  const { staff, investor } = desk;
  const payout = await desk.withdrawal();
  const batch = await callSeconded(platform, staff, 'createBatch', { payoutIds: [payout.id] });
  await platform.call(staff, 'exportBatch', batch);
  const mend = await damage(platform, `payouts/${payout.id}`, 'payee');
  await desk.import([paidOut(payout)]);
  await mend();

  for (const [command, input] of [
    ['failPayout', { payoutId: payout.id, cause: 'Банк не исполнил' }],
    ['settlePayout', { payoutId: payout.id, date: platform.today }],
    ['exportBatch', batch],
  ])
    expect(await refusalOf(platform.call(staff, command, input))).toMatchObject({
      reason: 'payout-line-set-aside',
    });
  expect(await retryAll(platform, staff)).toEqual([]);
  expect([
    await desk.available(investor.id),
    await desk.house('operator'),
    await desk.house('payouts'),
  ]).toEqual([0, 0, 0]);
});

test('lines behind a damaged profile, loan or payout are booked, and stop no other', async ({
  platform,
  desk,
}) => {
  const { staff, investor } = desk;
  const other = await addInvestor(platform, staff);
  const loan = await arrangeIssuedLoan(platform, staff, [STAKE]);
  const { reference } = await platform.store.need('loanFiles', loan.id);
  const payout = await desk.withdrawal();
  const entered = paidIn(investor, 1, investor.reference);
  await byHand(platform, desk, entered);
  const mends = [
    await damage(platform, `profiles/${investor.id}`, 'inn'),
    await damage(platform, `profiles/${investor.id}`, 'fullName'),
    await damage(platform, `loanJournals/${loan.id}`, 'events'),
    await damage(platform, `payouts/${payout.id}`, 'payee'),
  ];
  const withoutInn = (movement) => ({ ...movement, payer: { ...movement.payer, inn: '0' } });
  const movements = [
    withoutInn(entered),
    withoutInn(paidIn(investor, 20, investor.reference)),
    paidIn(stranger, 300, reference),
    paidIn(other, 4_000, other.reference),
    paidOut(payout),
  ];
  const opening = -(await desk.house('bank'));
  const closing = opening + 4_320 - payout.amount;

  expect(await desk.import(movements, opening - 1)).toMatchObject({ status: 'done', imported: 5 });
  expect(await desk.import(movements, opening - 1)).toMatchObject({ outcomes: { known: { count: 5 } } });
  expect([
    await desk.available(other.id),
    await desk.house('unmatched'),
    -(await desk.house('bank')),
  ]).toEqual([4_000, 320, closing]);
  expect(await retryAll(platform, staff)).toHaveLength(4);

  for (const mend of mends) await mend();
  expect(await retryAll(platform, staff)).toEqual([]);
  expect([await desk.available(), await desk.house('unmatched'), -(await desk.house('bank'))]).toEqual([
    21,
    0,
    closing,
  ]);
  expect(await platform.store.need('payouts', payout.id)).toMatchObject({ status: 'settled' });
});

test('a payout that is lost once settled is named, and not booked again by an overlapping file', async ({
  platform,
  desk,
}) => {
  const payout = await desk.withdrawal();
  await desk.import([paidOut(payout)]);
  const document = platform.services.connection.firestore.doc(`payouts/${payout.id}`);
  const settled = (await document.get()).data();
  await document.delete();
  await desk.import([paidOut(payout)], payout.amount);
  expect(await desk.house('bank')).toBe(0);
  expect(await itemsSetAside(platform)).toMatchObject([{ cause: `Error: not-found (${document.path})` }]);

  await document.set(settled);
  expect([await retryAll(platform, desk.staff), await desk.house('bank')]).toEqual([[], 0]);
});

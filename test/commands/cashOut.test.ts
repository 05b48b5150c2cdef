import { CASH_OUT, cashedOut, rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { preparePurchase } from '../../apps/functions/src/market/purchase';
import { draftTrade } from '../../apps/functions/src/market/trade';
import { switchOnAutoInvest } from '../../dev/driver/investing';
import { buyOffer, listPosition } from '../../dev/driver/market';
import { setUpOperator } from '../../dev/driver/people';
import { arrangeSeller } from '../support/cashOut';
import { outcomesOf, refusalOf, test, times } from '../support/platform';
import { arrangeFundedLoan, arrangeIssuedLoan, passTo, positionIdOf } from '../support/servicing';

test('the plan gives what is there, the worst case, and what cannot be taken out', async ({ platform }) => {
  const it = await arrangeSeller(platform, 1);
  await it.lend(3000);
  await passTo(platform, '2027-04-06');
  await it.lend(10_000);
  await listPosition(platform, it.seller, (await it.lend(2000)).positionId, 110);
  await arrangeFundedLoan(platform, it.staff, [[it.seller, rubles(700)], rubles(49_300)]);
  await it.reserve(1000);
  await it.deposit(500);

  expect(await it.plan(null, 90)).toMatchObject({
    fromWallet: 500_00,
    reservations: { count: 1, amount: 1000_00 },
    worstCase: {
      count: 1,
      principal: 10_000_00,
      discount: 1000_00,
      fee: 90_00,
      proceeds: 8910_00,
      loss: 1090_00,
    },
    total: 10_410_00,
    buyers: { atStart: 0, atFloor: 0, isPartial: false },
    blocked: [
      { because: 'overdue', count: 1, amount: 3000_00 },
      { because: 'funded', count: 1, amount: 700_00 },
      { because: 'listed', count: 1, amount: 2000_00 },
    ],
  });
  expect(await it.plan(400)).toMatchObject({
    fromWallet: 400_00,
    reservations: { count: 0 },
    worstCase: { count: 0 },
  });

  await it.start(null, 90);
  await it.sell();
  await it.tick();
  expect(await it.state()).toMatchObject({ endedBecause: 'nothing-left' });
  expect(await it.market()).toEqual([[2000, 110]]);
  expect((await it.notices()).at(-1)).toMatchObject({ because: 'nothing-left', amount: 11_400_00 });
});

test('the plan counts a position that is set aside, and reservations past the 500 largest', async ({
  platform,
}) => {
  const { store } = platform;
  const it = await arrangeSeller(platform);
  const { positionId } = await it.lend(3000);
  await it.reserve(100);
  const [held] = await store.list(store.collection('reservations').where('status', '==', 'held'));
  const copies = Array.from({ length: 500 }, (_, n) => ({ ...held, id: `copy-${n}`, amount: 200_00 }));
  await store.guarded((work) => {
    work.create('setAside', { id: 'damaged', userId: it.seller.id, recordId: positionId });
    for (const copy of copies) work.create('reservations', copy);
  });
  expect(await it.plan(null)).toMatchObject({
    reservations: { count: 500, amount: 100_000_00 },
    worstCase: { count: 0 },
    blocked: [
      { because: 'set-aside', count: 1, amount: 3000_00 },
      { because: 'too-many', count: 1, amount: 100_00 },
    ],
  });
  await store.guarded(async (work) => {
    await work.load(copies.map(({ id }) => ['reservations', id]));
    work.delete('setAside', 'damaged');
    for (const { id } of copies) work.delete('reservations', id);
  });
});

test('one code cancels, lists what the sum needs, steps down to the floor and pays', async ({ platform }) => {
  const it = await arrangeSeller(platform, 1);
  const { positionId } = await it.lend(10_000);
  await it.reserve(1000);
  await it.deposit(500);
  await it.start(4500, 97.5);
  await setUpOperator(platform, it.staff, { tariff: { sellerFeePercent: 3 } });
  expect(cashedOut(await it.state())).toBe(1500_00);
  expect(await it.market()).toEqual([[3100, 100]]);

  await platform.passDays(1);
  await Promise.all([it.tick(), it.tick()]);
  expect(await it.market()).toEqual([[3100, 99]]);
  await platform.passDays(5);
  expect(await it.market()).toEqual([[3100, 97.5]]);

  await it.sell(500);
  await it.tick();
  expect(await it.state()).toMatchObject({ transfers: [{}], listed: { count: 1, amount: 2600_00 } });
  await it.sell();
  await Promise.all([it.tick(), it.tick()]);

  const ended = await it.state();
  expect(ended).toMatchObject({
    endedBecause: 'reached',
    transfers: [{ amount: 1500_00 }, { amount: 3000_00 }],
    sold: { principal: 3100_00, loss: 107_73 },
  });
  expect(ended.sold.loss).toBeLessThanOrEqual(ended.worstCase.loss);
  expect((await it.wallet()).available).toBeLessThan(100_00);
  expect(await platform.store.need('positions', positionId)).toMatchObject({
    principalOutstanding: 6900_00,
    offer: null,
  });
  expect(await it.notices()).toMatchObject([
    { kind: 'cash-out-sent', amount: 1500_00 },
    { kind: 'cash-out-at-floor', lastDay: '2027-03-31' },
    { kind: 'cash-out-ended', because: 'reached', amount: 4500_00 },
  ]);
});

test('it cancels only the reservations that the sum needs', async ({ platform }) => {
  const it = await arrangeSeller(platform);
  for (const sum of [500, 2000, 9000]) await it.reserve(sum);
  await it.start(1500);
  expect(await it.state()).toMatchObject({ endedBecause: 'reached' });
  expect(await it.wallet()).toMatchObject({ available: 500_00, reserved: 9500_00, cashOutId: null });
});

test('it lists what loses least, and then what earns least', async ({ platform }) => {
  const it = await arrangeSeller(platform);
  const other = await it.addBuyer();
  const dear = await arrangeIssuedLoan(platform, it.staff, [[other, 5000_00], 45_000_00], { rate: 15 });
  await it.deposit(5500);
  await buyOffer(platform, it.seller, await listPosition(platform, other, positionIdOf(dear, other), 110));
  const [rich, poor] = [await it.lend(4000, { rate: 30 }), await it.lend(4000, { rate: 20 })];
  expect((await it.plan(null)).worstCase.loss).toBe(rubles(400 + 750));

  await it.start(5000);
  expect(await it.offers()).toMatchObject([
    { positionId: poor.positionId, principalOutstanding: 4000_00 },
    { positionId: rich.positionId, principalOutstanding: 1000_00 },
  ]);
  const tooMuch = { offerId: (await it.offers())[1].id, principal: 2000_00 };
  expect(await refusalOf(platform.begin(other, 'buyOffer', tooMuch))).toEqual({
    reason: 'offer-unavailable',
  });
});

test('automatic buyers pay what was estimated', async ({ platform }) => {
  const it = await arrangeSeller(platform);
  await it.lend(10_000);
  for (const maxPrice of [100, 95])
    await switchOnAutoInvest(platform, await it.addBuyer(), {
      amountPerLoan: 2000_00,
      market: { maxPrice, minYield: 0 },
    });
  expect((await it.plan(2850)).buyers).toEqual({ atStart: 2000_00, atFloor: 2900_00, isPartial: false });
  await it.start(2850);
  await it.tick();
  expect(cashedOut(await it.state())).toBe(2000_00);
  await platform.passDays(5);
  await it.tick();
  expect(await it.state()).toMatchObject({ endedBecause: 'reached', sold: { principal: 2900_00 } });
});

test('auto-invest pauses, and resumes unless it was changed or everything has gone', async ({ platform }) => {
  const it = await arrangeSeller(platform);
  await it.lend(5000);
  await switchOnAutoInvest(platform, it.seller);
  const settings = () => platform.store.need('autoInvestSettings', it.seller.id);
  const before = await settings();

  await it.start(null);
  expect(await settings()).toMatchObject({ enabled: false, paused: true });
  await it.stop();
  expect(await it.market()).toEqual([]);
  expect(await settings()).toMatchObject(before);

  await it.start(1000);
  await platform.confirm(it.seller, 'placeAutoInvest', { ...before, enabled: false });
  await it.stop();
  expect((await settings()).enabled).toBe(false);

  await switchOnAutoInvest(platform, it.seller);
  await it.start(null);
  await it.sell();
  await it.tick();
  expect(await it.state()).toMatchObject({ endedBecause: 'reached' });
  expect(await settings()).toMatchObject({ enabled: false, paused: false });
});

test('a repeated code starts it once, and two codes start one', async ({ platform }) => {
  const it = await arrangeSeller(platform);
  await it.lend(5000);
  await it.deposit(2000);
  const begin = () => platform.begin(it.seller, 'startCashOut', it.order(3000));
  const pending = [await begin(), await begin()];
  const confirmBoth = () => outcomesOf(pending.map((each) => each.confirm()));
  expect(await confirmBoth()).toEqual({ done: 1, 'cash-out-running': 1 });
  expect(await confirmBoth()).toEqual({ done: 1, 'cash-out-running': 1 });
  await Promise.all(times(3, () => platform.instance().finishJobs()));
  expect(await it.market()).toEqual([[1000, 100]]);
  const { store } = platform;
  expect(await store.count(store.collection('payouts').where('userId', '==', it.seller.id))).toBe(1);
});

test('it is refused with nothing to take, stopped only by its owner, and planned within a limit', async ({
  platform,
}) => {
  const it = await arrangeSeller(platform);
  const other = await it.addBuyer();
  expect(await refusalOf(it.start(null))).toEqual({ reason: 'nothing-to-cash-out' });
  expect(await refusalOf(platform.begin(other, 'startCashOut', it.order(1)))).toEqual({
    reason: 'no-bank-account',
  });
  expect(await refusalOf(it.plan(100, 101))).toMatchObject({ reason: 'invalid-input' });
  for (let count = 0; count < CASH_OUT.plansAnHour; count++) await it.plan(null);
  expect(await refusalOf(it.plan(null))).toMatchObject({ reason: 'too-many-cash-out-plans' });

  await it.lend(5000);
  await it.start(null);
  expect(await refusalOf(it.stop(other))).toEqual({ reason: 'not-found' });
});

test('more positions than one commit holds are listed, repriced and withdrawn', async ({
  platform,
  metered,
}) => {
  const it = await arrangeSeller(platform);
  const other = await it.addBuyer();
  for (let loans = 0; loans < 2; loans++) {
    const loan = await arrangeIssuedLoan(platform, it.staff, [[other, 50_000_00]]);
    const offerId = await listPosition(platform, other, positionIdOf(loan, other), 100);
    await it.deposit(6000);
    await platform.store.guarded(async (work) => {
      const buyer = await work.need('users', it.seller.id);
      await work.load([other, buyer].map(({ id }) => ['summaries', id]));
      for (let count = 0; count < 60; count++)
        await draftTrade(work, (await preparePurchase(work, { offerId, buyer, principal: 100_00 })) as never);
    });
  }

  await it.start(null);
  await platform.passDays(1);
  expect(await it.market()).toEqual(times(120, () => [100, 99]));
  expect((await metered.measure(it.tick)).reads).toBeLessThan(20);
  await it.stop();
  await platform.backend.finishJobs();
  expect(await it.market()).toEqual([]);
});

test('the audit finds a transfer that a cash-out has not recorded', async ({ platform }) => {
  const it = await arrangeSeller(platform);
  await it.deposit(2000);
  await it.start(2000);
  const { id, transfers } = await it.state();
  await platform.store.guarded((work) => work.update('cashOuts', id, { transfers: [] }));
  expect(JSON.stringify(await platform.backend.audit())).toContain('cashOuts.transfers');
  await platform.store.guarded((work) => work.update('cashOuts', id, { transfers }));
});

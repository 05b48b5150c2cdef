import { rubles, startOfMoscowDay } from '@lepta/domain';
import { describe, expect } from 'vitest';
import { damage, itemsSetAside } from '../../dev/driver/damage';
import { switchOnAutoInvest } from '../../dev/driver/investing';
import { buyOffer, listPosition } from '../../dev/driver/market';
import { deposit, repay } from '../../dev/driver/money';
import { addStaff } from '../../dev/driver/people';
import { offerRestructuring, payDue } from '../../dev/driver/servicing';
import { addBuyers, boughtBy, holding, market, positionsOf, runQueue } from '../support/autoBuy';
import { arrangeLoan } from '../support/loans';
import { FUNDS, listed } from '../support/market';
import { refusalOf, test, times } from '../support/platform';
import { availableTo, passTo, positionIdOf } from '../support/servicing';

describe('when it buys', () => {
  test('a new offer goes at once, a ticket to a buyer, however often the job runs', async ({ platform }) => {
    const { seller, offer } = await listed(platform);
    const buyers = await addBuyers(platform, 5, { amountPerLoan: rubles(3_000) });
    await Promise.all([platform.backend.finishJobs(), platform.instance().finishJobs()]);

    expect((await boughtBy(platform, buyers)).sort()).toEqual([0, 1_000, 3_000, 3_000, 3_000]);
    expect(await offer()).toMatchObject({ status: 'sold', proceeds: rubles(9_500) });
    expect(await availableTo(platform, seller)).toBe(rubles(9_500));
    const positions = (await Promise.all(buyers.map((each) => positionsOf(platform, each)))).flat();
    expect(positions).toMatchObject(times(4, () => ({ source: 'secondary', automatic: true })));
  });

  test('a repriced offer meets those whose price it reaches, and nobody twice', async ({ platform }) => {
    const { seller, offerId } = await listed(platform, 101);
    const buyers = [
      ...(await addBuyers(platform, 1)),
      ...(await addBuyers(platform, 1, { market: { ...market, maxPrice: 97 } })),
    ];
    async function boughtAt(pricePercent: number) {
      await platform.confirm(seller, 'repriceOffers', { offerIds: [offerId], pricePercent });
      await platform.backend.finishJobs();
      return boughtBy(platform, buyers);
    }
    expect(await boughtAt(100.01)).toEqual([0, 0]);
    expect(await boughtAt(100)).toEqual([1_000, 0]);
    expect(await boughtAt(97)).toEqual([1_000, 1_000]);
  });

  test('standing offers are met on switching on, after a deposit and daily, after new loans', async ({
    platform,
  }) => {
    const { staff, borrower, addBuyer } = await listed(platform);
    await arrangeLoan(platform, staff, borrower);
    const [rich, short] = [await addBuyer(), await addBuyer(rubles(1_500))];
    await platform.backend.finishJobs();
    for (const buyer of [rich, short]) await switchOnAutoInvest(platform, buyer, { market });
    await platform.backend.finishJobs();
    expect(await boughtBy(platform, [rich, short])).toEqual([1_000, 0]);

    const [later] = await addBuyers(platform, 1);
    await deposit(platform, staff, short, rubles(450));
    await platform.backend.finishJobs();
    expect(await boughtBy(platform, [rich, short, later])).toEqual([1_000, 1_000, 0]);

    await platform.sweep('reinvestDaily');
    expect(await boughtBy(platform, [rich, short, later])).toEqual([1_000, 1_000, 1_000]);
  });

  test.for(['due', 'being paid out'])(
    'an offer whose installment is %s has its turn later',
    async (state, { platform }) => {
      const { staff, loanId, offer } = await listed(platform);
      const buyers = await addBuyers(platform, 1);
      platform.now = startOfMoscowDay('2027-04-01');
      if (state === 'due') await platform.sweep('matchWaitingOffers');
      await repay(platform, staff, loanId, 6_019_18);
      if (state !== 'due') await runQueue(platform, 'auto-buy');
      await platform.backend.finishJobs();
      expect(await boughtBy(platform, buyers)).toEqual([0]);

      await platform.sweep('matchWaitingOffers');
      expect(await boughtBy(platform, buyers)).toEqual([1_000]);
      expect(await offer()).toMatchObject({ awaitsMatch: false, principalOutstanding: rubles(8_000) });
    },
  );

  test('it gives way to auto-invest on a new loan, unless that is stuck', async ({ platform }) => {
    const { staff, seller, borrower, offerId } = await listed(platform);
    const early = await addBuyers(platform, 1);
    await arrangeLoan(platform, staff, borrower);
    const [jobId] = (await platform.store.need('jobQueues', 'auto-buy')).pending;
    await Promise.all(times(2, () => platform.backend.runJob(jobId)));
    expect(await boughtBy(platform, early)).toEqual([0]);
    expect((await platform.store.need('jobQueues', 'auto-invest')).pending).toHaveLength(2);
    await platform.backend.finishJobs();
    expect(await boughtBy(platform, early)).toEqual([1_000]);

    const late = await addBuyers(platform, 1);
    await platform.backend.sweeps.reinvestDaily.run();
    platform.now += 10 * 60_000;
    await platform.confirm(seller, 'repriceOffers', { offerIds: [offerId], pricePercent: 94 });
    await runQueue(platform, 'auto-buy');
    expect(await boughtBy(platform, late)).toEqual([1_000]);
  });

  test('a long job hands the rest on, and no offer is missed', async ({ platform }) => {
    const scene = await listed(platform);
    const positionIds = await holding(platform, scene, [3_000, 3_000, 3_000]);
    const slow = platform.instance({ clock: () => (platform.now += 61_000) });
    const first = await addBuyers(platform, 1);
    await platform.confirm(scene.seller, 'listOffer', { positionIds, pricePercent: 100 });
    await slow.finishJobs();
    expect(await boughtBy(platform, first)).toEqual([3_000]);

    const second = await addBuyers(platform, 1);
    await platform.backend.sweeps.reinvestDaily.run();
    await slow.finishJobs();
    expect(await boughtBy(platform, second)).toEqual([4_000]);
  });
});

describe('what it buys', () => {
  test('only within each filter, cap and limit, bounds included', async ({ platform }) => {
    const { seller, borrower, offer, addBuyer } = await listed(platform);
    const { yieldToMaturity, businessId, macroRating, loanId } = await offer();
    async function buyer(strategy = {}, change?: (work, id: string) => void) {
      const [added] = await addBuyers(platform, 1, strategy);
      if (change) await platform.store.guarded((work) => change(work, added.id));
      return added;
    }
    const having = (name, fields) => (work, id) => work.update(name, id, fields);
    const ownLoan = await addBuyer(FUNDS, { company: { inn: borrower.inn } });
    await switchOnAutoInvest(platform, ownLoan, { market });
    await switchOnAutoInvest(platform, seller, { market });
    const takers = {
      atPrice: await buyer({ market: { maxPrice: 95, minYield: Math.floor(yieldToMaturity) } }),
      atTerm: await buyer({ maxTermMonths: 10 }),
      byYieldAlone: await buyer({ minRate: 30, market: { ...market, minYield: 30 } }),
      atReserve: await buyer({ reserve: rubles(9_050) }),
      atYearlyLimit: await buyer({}, having('wallets', { declaredByYear: { 2027: rubles(599_050) } })),
    };
    const others = {
      ownLoan,
      seller,
      marketOff: await buyer({ market: null }),
      switchedOff: await buyer({}, having('autoInvestSettings', { enabled: false })),
      price: await buyer({ market: { ...market, maxPrice: 94.99 } }),
      yield: await buyer({ market: { ...market, minYield: yieldToMaturity + 0.01 } }),
      rating: await buyer({ ratings: ['AAA'] }),
      term: await buyer({ maxTermMonths: 9 }),
      reserve: await buyer({ reserve: rubles(9_050) + 1 }),
      yearlyLimit: await buyer({}, having('wallets', { declaredByYear: { 2027: rubles(599_051) } })),
      lastYear: await buyer({}, having('wallets', { declaredByYear: { 2026: rubles(599_051) } })),
      blocked: await buyer({}, having('wallets', { blockedBusinessIds: [businessId] })),
      frozen: await buyer({}, having('users', { frozen: true })),
      onHold: await buyer({}, having('users', { identifierChangedAt: platform.now })),
      oldTexts: await buyer({}, having('users', { acceptedVersions: { rules: 0 } })),
      poor: (await addBuyers(platform, 1, {}, rubles(949)))[0],
    };
    const capped = await buyer({ maxMacroShare: 50 });
    const mend = await damage(
      platform,
      `wallets/${capped.id}`,
      `reservedByMacro.${macroRating}`,
      rubles(500),
    );
    const cancelled = await buyer();
    const reservation = platform.services.connection.firestore.doc(`reservations/${cancelled.id}_${loanId}`);
    await reservation.set({ status: 'cancelled' });
    await platform.backend.finishJobs();
    await Promise.all([mend(), reservation.delete()]);

    const all = { ...takers, ...others, capped, cancelled };
    const bought = await boughtBy(platform, Object.values(all));
    expect(Object.keys(all).filter((_, index) => bought[index] > 0)).toEqual(Object.keys(takers));
    expect(await itemsSetAside(platform)).toEqual([]);
  });

  test('no more of one borrower than the cap, nor of one loan than the maximum', async ({ platform }) => {
    const { seller, lend, offerId } = await listed(platform);
    await platform.call(seller, 'withdrawOffer', { offerId });
    const positionIds = [];
    for (let count = 0; count < 3; count++)
      positionIds.push(positionIdOf(await lend(rubles(20_000)), seller));
    const buyers = [
      ...(await addBuyers(platform, 1)),
      ...(await addBuyers(platform, 1, { amountPerLoan: rubles(15_000), maxPerBorrower: FUNDS }, 2 * FUNDS)),
    ];
    await platform.confirm(seller, 'listOffer', { positionIds, pricePercent: 100 });
    await platform.backend.finishJobs();
    expect(await boughtBy(platform, buyers)).toEqual([2_000, 30_000]);
    expect(await positionsOf(platform, buyers[1])).toHaveLength(3);
  });

  test('above par the ticket bounds the cost, and no price far above it can be set', async ({ platform }) => {
    const { addBuyer } = await listed(platform, 110);
    const buyer = await addBuyer();
    const upTo = (maxPrice) =>
      switchOnAutoInvest(platform, buyer, { amountPerLoan: rubles(1_100), market: { ...market, maxPrice } });
    expect(await refusalOf(upTo(110.01))).toMatchObject({ reason: 'invalid-input' });
    await upTo(110);
    await platform.backend.finishJobs();
    expect(await positionsOf(platform, buyer)).toMatchObject([
      { principalBought: rubles(1_000), purchasePrice: rubles(1_100) },
    ]);
  });

  test('far under par it flags the seller, and a buyer who gains much or chose it', async ({ platform }) => {
    const { seller, offerId, addBuyer } = await listed(platform, 50);
    const [small] = await addBuyers(platform, 1, { amountPerLoan: rubles(1_900) });
    const [large] = await addBuyers(platform, 1, { amountPerLoan: rubles(2_000) });
    await platform.backend.finishJobs();
    const isFlagged = async ({ id }) => 'tradedOffParAt' in (await platform.store.need('wallets', id));
    expect(await boughtBy(platform, [small, large])).toEqual([1_900, 2_000]);
    expect(await Promise.all([seller, small, large].map(isFlagged))).toEqual([true, false, true]);

    const byHand = await addBuyer();
    await buyOffer(platform, byHand, offerId, rubles(100));
    expect(await isFlagged(byHand)).toBe(true);
  });

  test('a remnant does not use up the one ticket of its loan', async ({ platform }) => {
    const { staff, seller, loanId, offerId, addBuyer } = await listed(platform, 101);
    const small = await addBuyer();
    const remnantId = await buyOffer(platform, small, offerId, rubles(100));
    await passTo(platform, '2027-04-01');
    await payDue(platform, staff, loanId);
    const buyers = await addBuyers(platform, 1, { maxPerBorrower: FUNDS });
    await listPosition(platform, small, remnantId, 100);
    await platform.backend.finishJobs();
    expect(await boughtBy(platform, buyers)).toEqual([90]);

    for (const pricePercent of [100, 99]) {
      await platform.confirm(seller, 'repriceOffers', { offerIds: [offerId], pricePercent });
      await platform.backend.finishJobs();
      expect(await boughtBy(platform, buyers)).toEqual([1_090]);
    }
  });

  test('what it bought is not marked as automatic for the next buyer', async ({ platform }) => {
    const { addBuyer } = await listed(platform);
    const [first, next] = [await addBuyer(), await addBuyer()];
    await switchOnAutoInvest(platform, first, { market });
    await platform.backend.finishJobs();
    const [{ id }] = await positionsOf(platform, first);
    await buyOffer(platform, next, await listPosition(platform, first, id, 100));
    expect((await positionsOf(platform, next)).map(({ automatic }) => !!automatic)).toEqual([false]);
  });

  test('not what the investor has sold', async ({ platform }) => {
    const { staff, seller, offerId, addBuyer } = await listed(platform);
    const next = await addBuyer();
    const positionId = await buyOffer(platform, next, offerId);
    await deposit(platform, staff, seller, FUNDS);
    await switchOnAutoInvest(platform, seller, { market });
    await listPosition(platform, next, positionId, 100);
    await platform.backend.finishJobs();
    expect(await boughtBy(platform, [seller])).toEqual([0]);
  });

  test('nothing of a borrower in arrears, and never a loan that was once late', async ({ platform }) => {
    const { staff, seller, loanId, positionId, lend } = await listed(platform);
    await passTo(platform, '2027-03-20');
    const punctual = await lend(rubles(10_000));
    await passTo(platform, '2027-04-10');
    const [buyer] = await addBuyers(platform, 1);
    await listPosition(platform, seller, positionIdOf(punctual, seller), 95);
    await platform.backend.finishJobs();
    expect(await positionsOf(platform, buyer)).toEqual([]);

    await payDue(platform, staff, loanId);
    await listPosition(platform, seller, positionId, 95);
    await platform.passDays(1);
    expect(await positionsOf(platform, buyer)).toMatchObject([{ loanId: punctual.id }]);
  });

  test('never a restructured loan', async ({ platform }) => {
    const { staff, seller, borrower, loanId, positionId } = await listed(platform);
    await offerRestructuring(
      platform,
      { staff, colleague: await addStaff(platform) },
      { loanId, months: 14, holidayMonths: 0 },
    );
    await platform.confirm(borrower, 'acceptRestructuring', { loanId });
    await platform.backend.finishJobs();
    const buyers = await addBuyers(platform, 1);
    await listPosition(platform, seller, positionId, 95);
    await platform.backend.finishJobs();
    expect(await boughtBy(platform, buyers)).toEqual([0]);
  });
});

import { MAX_OFFERS_CHANGED, rubles, startOfMoscowDay } from '@lepta/domain';
import { describe, expect } from 'vitest';
import { loadPurchases, preparePurchase } from '../../apps/functions/src/market/purchase';
import { draftTrade } from '../../apps/functions/src/market/trade';
import { buyOffer, listPosition } from '../../dev/driver/market';
import type { Platform } from '../../dev/driver/platform';
import { FUNDS, listed } from '../support/market';
import { refusalOf, test, times } from '../support/platform';
import { availableTo, positionIdOf } from '../support/servicing';

async function threeListed(platform: Platform) {
  const market = await listed(platform);
  const { seller, lend, offerId: kept } = market;
  const another = async () =>
    listPosition(platform, seller, positionIdOf(await lend(rubles(1_000)), seller), 100);
  const [sold, withdrawn] = [await another(), await another()];
  return {
    ...market,
    offerIds: [kept, sold, withdrawn],
    outcome: { changed: [kept], alreadySold: [sold], alreadyWithdrawn: [withdrawn] },
    async closeTwo() {
      await buyOffer(platform, await market.addBuyer(), sold);
      await platform.call(seller, 'withdrawOffer', { offerId: withdrawn });
    },
  };
}

describe('repricing', () => {
  test('passes over offers that closed after the code was sent, and happens once', async ({ platform }) => {
    const { seller, offerIds, outcome, closeTwo, offer } = await threeListed(platform);
    const before = await offer();
    const pending = await platform.begin(seller, 'repriceOffers', { offerIds, pricePercent: 92.5 });
    expect(platform.inbox.at(-1)?.text).toContain('цена 92,5%, предложений: 3');
    await closeTwo();
    expect(await Promise.all(times(3, () => pending.confirm()))).toEqual([outcome, outcome, outcome]);
    const offers = await Promise.all(offerIds.map((id) => platform.store.need('marketOffers', id)));
    expect(offers.map(({ pricePercent }) => pricePercent)).toEqual([92.5, 100, 100]);
    expect(offers[0]!.yieldToMaturity).toBeGreaterThan(before.yieldToMaturity);

    await platform.confirm(seller, 'repriceOffers', { offerIds, pricePercent: 99 });
    await pending.confirm();
    expect((await offer()).pricePercent).toBe(99);
  });

  test('never makes a buyer pay more than they confirmed', async ({ platform }) => {
    const { seller, offerId, addBuyer } = await listed(platform);
    const buyer = await addBuyer();
    const reprice = (pricePercent: number) =>
      platform.begin(seller, 'repriceOffers', { offerIds: [offerId], pricePercent });
    const late = await platform.begin(buyer, 'buyOffer', { offerId });
    await (await reprice(100)).confirm();
    expect(await refusalOf(late.confirm())).toMatchObject({ reason: 'quote-changed' });

    const [buying, raising] = [await platform.begin(buyer, 'buyOffer', { offerId }), await reprice(120)];
    const refusals = await Promise.all([refusalOf(buying.confirm()), refusalOf(raising.confirm())]);
    expect([...refusals.map((each) => each?.reason), FUNDS - (await availableTo(platform, buyer))]).toBeOneOf(
      [
        ['quote-changed', undefined, 0],
        [undefined, 'offer-unavailable', rubles(10_000)],
      ],
    );
  });

  test('is limited to fifty times a day, which does not hold up withdrawing', async ({ platform }) => {
    const { seller, offerId } = await listed(platform);
    const input = { offerIds: [offerId], pricePercent: 99 };
    for (let done = 0; done < 50; done++) await platform.confirm(seller, 'repriceOffers', input);
    expect(await refusalOf(platform.begin(seller, 'repriceOffers', input))).toEqual({
      reason: 'too-many-repricings',
      retryAt: startOfMoscowDay('2027-03-02'),
    });
    expect(await platform.call(seller, 'withdrawOffers', input)).toMatchObject({ changed: [offerId] });
  });
});

describe('withdrawing together', () => {
  test('says which offers had closed, and says the same when it is repeated', async ({ platform }) => {
    const { seller, positionId, offerIds, outcome, closeTwo, offer } = await threeListed(platform);
    await closeTwo();
    const request = { offerIds, requestId: 'together' };
    expect(await platform.call(seller, 'withdrawOffers', request)).toEqual(outcome);
    expect(await platform.call(seller, 'withdrawOffers', request)).toEqual(outcome);
    expect(await offer()).toMatchObject({ status: 'withdrawn', withdrawnBecause: 'seller' });
    expect((await platform.store.need('positions', positionId)).offer).toBeNull();
  });

  test('in a race with a purchase, tells the seller who won', async ({ platform }) => {
    const { seller, offerId, addBuyer, offer } = await listed(platform);
    const pending = await platform.begin(await addBuyer(), 'buyOffer', { offerId });
    const [refusal, outcome] = await Promise.all([
      refusalOf(pending.confirm()),
      platform.call(seller, 'withdrawOffers', { offerIds: [offerId] }),
    ]);
    expect(outcome[refusal ? 'changed' : 'alreadySold']).toEqual([offerId]);
    expect((await offer()).status).toBe(refusal ? 'withdrawn' : 'sold');
  });
});

test('the most offers allowed are repriced, and then withdrawn, at once', async ({ platform }) => {
  const { store } = platform;
  const { seller, lend, addBuyer } = await listed(platform);
  const trader = await addBuyer();
  const offerIds = [];
  while (offerIds.length < MAX_OFFERS_CHANGED) {
    const positionId = positionIdOf(await lend(rubles(10_000)), seller);
    const offer = await store.need('marketOffers', await listPosition(platform, seller, positionId, 100));
    const order = { offerId: offer.id, buyer: await store.need('users', trader.id), principal: rubles(100) };
    const positionIds = await store.guarded(async (work) => {
      await loadPurchases(work, Array(100).fill({ offer, buyerId: trader.id }));
      const ids = [];
      while (ids.length < 100) ids.push(await draftTrade(work, await preparePurchase(work, order)));
      return ids;
    });
    const listing = await platform.confirm(trader, 'listOffer', { positionIds, pricePercent: 100 });
    offerIds.push(...listing.offerIds);
  }

  await platform.confirm(trader, 'repriceOffers', { offerIds, pricePercent: 97 });
  await platform.call(trader, 'withdrawOffers', { offerIds });
  expect(await store.list(store.collection('marketOffers').where('sellerId', '==', trader.id))).toMatchObject(
    times(MAX_OFFERS_CHANGED, () => ({ pricePercent: 97, status: 'withdrawn' })),
  );
});

test('neither takes another seller’s offers, or too many', async ({ platform }) => {
  const { seller, offerId, addBuyer, offer } = await listed(platform);
  const tooMany = Array.from({ length: MAX_OFFERS_CHANGED + 1 }, (_, index) => `offer${index}`);
  for (const [who, offerIds, reason] of [
    [await addBuyer(), [offerId], 'not-found'],
    [seller, tooMany, 'invalid-input'],
  ] as const) {
    const input = { offerIds: [...offerIds], pricePercent: 50 };
    expect(await refusalOf(platform.begin(who, 'repriceOffers', input))).toMatchObject({ reason });
    expect(await refusalOf(platform.call(who, 'withdrawOffers', input))).toMatchObject({ reason });
  }
  expect(await offer()).toMatchObject({ status: 'open', pricePercent: 95 });
});

import { describe, expect } from 'vitest';
import { damage, retryAll } from '../../dev/driver/damage';
import { buyOffer } from '../../dev/driver/market';
import { repay } from '../../dev/driver/money';
import type { Platform } from '../../dev/driver/platform';
import { readLoanState } from '../../dev/driver/servicing';
import { addBuyers, boughtBy, holding, runQueue } from '../support/autoBuy';
import { listed } from '../support/market';
import { test, times } from '../support/platform';

/** An instance that calls `interfere` between deciding its first trade and committing it. */
function beforeFirstTrade(platform: Platform, interfere: () => Promise<unknown>) {
  const { connection } = platform.services;
  let interfered;
  return platform.instance({
    connection: {
      ...connection,
      async commit(writes) {
        if (writes.some(({ path }) => path.startsWith('contracts/'))) await (interfered ??= interfere());
        return connection.commit(writes);
      },
    },
  });
}

describe('while a purchase is being decided', () => {
  test('switching off stops it', async ({ platform }) => {
    await listed(platform);
    const [leaving, staying] = await addBuyers(platform, 2);
    await beforeFirstTrade(platform, () =>
      platform.store.guarded((work) => work.update('autoInvestSettings', leaving.id, { enabled: false })),
    ).finishJobs();
    expect(await boughtBy(platform, [leaving, staying])).toEqual([0, 1_000]);
  });

  test('a buyer by hand who comes first wins', async ({ platform }) => {
    const { offerId, addBuyer } = await listed(platform);
    const [byHand, automatic] = [await addBuyer(), ...(await addBuyers(platform, 1))];
    await beforeFirstTrade(platform, () => buyOffer(platform, byHand, offerId)).finishJobs();
    expect(await boughtBy(platform, [byHand, automatic])).toEqual([10_000, 0]);
  });

  test('a payout that begins puts it off', async ({ platform }) => {
    const { staff, loanId } = await listed(platform);
    const buyers = await addBuyers(platform, 1);
    const { payoff } = await readLoanState(platform, loanId);
    await runQueue(
      platform,
      'auto-buy',
      beforeFirstTrade(platform, () => repay(platform, staff, loanId, payoff)),
    );
    expect(await boughtBy(platform, buyers)).toEqual([0]);
  });
});

describe('a damaged record', () => {
  test('of a buyer is set aside while the others buy, and a retry serves them', async ({ platform }) => {
    const { staff } = await listed(platform);
    const buyers = await addBuyers(platform, 4);
    const mends = [
      await damage(platform, `autoInvestSettings/${buyers[0].id}`, 'reserve'),
      await damage(platform, `wallets/${buyers[1].id}`, 'principalByMacro'),
    ];
    await platform.backend.finishJobs();
    expect(await boughtBy(platform, buyers)).toEqual([0, 0, 1_000, 1_000]);
    expect(await retryAll(platform, staff)).toMatchObject(
      times(2, () => ({ collection: 'autoInvestSettings' })),
    );

    for (const mend of mends) await mend();
    expect(await retryAll(platform, staff)).toEqual([]);
    expect(await boughtBy(platform, buyers)).toEqual(times(4, () => 1_000));
  });

  test.for([
    ['marketOffers', 'terms'],
    ['marketOffers', 'pricePercent'],
    ['positions', 'received'],
  ])('in %s (%s) sets the offer aside, and blames no buyer', async ([collection, field], { platform }) => {
    const scene = await listed(platform);
    const positionIds = await holding(platform, scene, [2_000, 2_000]);
    const buyers = await addBuyers(platform, 2);
    const { offerIds } = await platform.confirm(scene.seller, 'listOffer', {
      positionIds,
      pricePercent: 100,
    });
    const id = collection === 'positions' ? positionIds[0] : offerIds[0];
    const mend = await damage(platform, `${collection}/${id}`, field);
    await platform.backend.finishJobs();
    expect(await boughtBy(platform, buyers)).toEqual([1_000, 1_000]);
    expect(await retryAll(platform, scene.staff)).toMatchObject([{ recordId: offerIds[0] }]);

    await mend();
    expect(await retryAll(platform, scene.staff)).toEqual([]);
    expect(await boughtBy(platform, buyers)).toEqual([2_000, 2_000]);
  });
});

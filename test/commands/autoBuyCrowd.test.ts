import { rubles, sum } from '@lepta/domain';
import { describe, expect } from 'vitest';
import { listPosition } from '../../dev/driver/market';
import { addBuyers, boughtBy, holding, market } from '../support/autoBuy';
import { listed } from '../support/market';
import { test, times } from '../support/platform';
import { arrangeIssuedLoan, availableTo, positionIdOf } from '../support/servicing';

describe('among many investors', () => {
  test('nobody is always first, within a page or among pages', async ({ platform }) => {
    const scene = await listed(platform);
    const positionIds = await holding(
      platform,
      scene,
      times(14, () => 100),
    );
    const buyers = await addBuyers(platform, 30);
    const winners = (after, before = []) => after.filter((sum, index) => sum > (before[index] ?? 0)).length;
    await platform.confirm(scene.seller, 'listOffer', {
      positionIds: positionIds.slice(8),
      pricePercent: 100,
    });
    await platform.backend.finishJobs();
    const together = await boughtBy(platform, buyers);
    expect(winners(together)).toBeGreaterThan(1);

    const inThrees = platform.instance({ tuning: { ...platform.services.tuning, chunkSize: 3 } });
    for (const id of positionIds.slice(0, 8)) await listPosition(platform, scene.seller, id, 100);
    await inThrees.finishJobs();
    expect(winners(await boughtBy(platform, buyers), together)).toBeGreaterThan(1);
  });

  test('reads follow the buyers who could take the offers', async ({ platform, metered }) => {
    const scene = await listed(platform);
    const positionIds = await holding(
      platform,
      scene,
      times(4, () => 2_000),
    );
    const { offerIds } = await platform.confirm(scene.seller, 'listOffer', {
      positionIds,
      pricePercent: 100,
    });
    await platform.backend.finishJobs();
    let pricePercent = 100;
    async function readsOfMatch() {
      await platform.confirm(scene.seller, 'repriceOffers', { offerIds, pricePercent: --pricePercent });
      return (await metered.measure(platform.backend.finishJobs)).reads;
    }
    const alone = await readsOfMatch();

    for (const unwilling of [
      { market: null },
      { market: { ...market, maxPrice: 90 } },
      { market: { ...market, minYield: 90 } },
      { ratings: ['AAA' as const] },
    ])
      await addBuyers(platform, 25, unwilling);
    expect((await readsOfMatch()) - alone).toBeLessThan(5);

    await addBuyers(platform, 50, {}, rubles(1));
    expect((await readsOfMatch()) - alone).toBeLessThan(4 * 50 + 20);

    await addBuyers(platform, 400);
    expect(await readsOfMatch()).toBeLessThan(2 * 400);
    expect(await availableTo(platform, scene.seller)).toBe(rubles(4 * 1_920));
  });
});

test('those who hold a loan already are read once, however many of its offers there are', async ({
  platform,
  metered,
}) => {
  const { staff, borrower } = await listed(platform, 150);
  const holders = await addBuyers(platform, 30);
  const loan = await arrangeIssuedLoan(
    platform,
    staff,
    holders.map((each) => [each, rubles(500)] as const),
    { borrower },
  );
  for (const seller of holders.slice(0, 10))
    await listPosition(platform, seller, positionIdOf(loan, seller), 100);
  await platform.backend.finishJobs();
  const { reads } = await metered.measure(() => platform.sweep('reinvestDaily'));
  expect(reads).toBeLessThan(5 * 30 + 50);
  expect(sum(await boughtBy(platform, holders))).toBe(0);
});

import { rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { estimateAutoBuying } from '../../apps/functions/src/autoBuy/estimate';
import { openContext } from '../../apps/functions/src/core/context';
import { scheduleOf } from '../../apps/functions/src/portfolio/schedules';
import { damage } from '../../dev/driver/damage';
import type { Platform } from '../../dev/driver/platform';
import { addBuyers, holding, market } from '../support/autoBuy';
import { listed } from '../support/market';
import { test, times } from '../support/platform';
import { availableTo } from '../support/servicing';

async function estimate(platform: Platform, ids: string[], floorPercent: number, feePercent = 0) {
  const positions = await Promise.all(
    ids.map(async (id) => {
      const position = await platform.store.need('positions', id);
      return { position, schedule: await scheduleOf(platform.store, position) };
    }),
  );
  return estimateAutoBuying(await openContext(platform.services), positions, { floorPercent, feePercent });
}

test('counts no cash twice, writes nothing, and is what a sale then brings', async ({
  platform,
  metered,
}) => {
  const scene = await listed(platform, 150, 1);
  const positionIds = await holding(platform, scene, [5_000, 5_000, 5_000]);
  expect(await estimate(platform, positionIds, 90)).toEqual({ atStart: 0, atFloor: 0, isPartial: false });

  await addBuyers(platform, 1, {}, rubles(2_345));
  await addBuyers(platform, 2, { market: { ...market, maxPrice: 92 } });
  await addBuyers(platform, 1, { market: { ...market, maxPrice: 89 } });
  const [broken] = await addBuyers(platform, 1);
  await damage(platform, `autoInvestSettings/${broken.id}`, 'reserve');
  const { writes } = await metered.measure(async () =>
    expect(await estimate(platform, positionIds, 90, 1)).toEqual({
      atStart: rubles(1_900),
      atFloor: rubles(7_300),
      isPartial: false,
    }),
  );
  expect(writes).toBe(0);

  const { offerIds } = await platform.confirm(scene.seller, 'listOffer', {
    positionIds,
    pricePercent: 100,
  });
  await platform.backend.finishJobs();
  expect(await availableTo(platform, scene.seller)).toBe(rubles(1_980));
  await platform.confirm(scene.seller, 'repriceOffers', { offerIds, pricePercent: 90 });
  await platform.backend.finishJobs();
  expect(await availableTo(platform, scene.seller)).toBe(rubles(7_326));
});

test('says that it is partial when it has not counted every position or buyer', async ({ platform }) => {
  const scene = await listed(platform, 150);
  const [id] = await holding(platform, scene, [5_000]);
  await platform.backend.finishJobs();
  const ofPositions = (count) =>
    estimate(
      platform,
      times(count, () => id),
      90,
    );
  expect((await ofPositions(200)).isPartial).toBe(false);
  expect((await ofPositions(201)).isPartial).toBe(true);

  await addBuyers(platform, 301, {}, rubles(1));
  expect(await ofPositions(1)).toEqual({ atStart: 0, atFloor: 0, isPartial: true });
});

import { expect } from 'vitest';
import { buyOffer, listPosition } from '../../dev/driver/market';
import { listed } from '../support/market';
import { test } from '../support/platform';
import { migrateInSmallPages } from './migrating';

test('format 4’s positions become searchable by every word, and its same-day trades are counted', async ({
  platform,
}) => {
  const { offerId, addBuyer } = await listed(platform);
  const trader = await addBuyer();
  const positionId = await buyOffer(platform, trader, offerId);
  await buyOffer(platform, await addBuyer(), await listPosition(platform, trader, positionId, 94));

  const { store, services } = platform;
  const { firestore } = services.connection;
  const position = await store.need('positions', positionId);
  const { endedSameDay: _count, ...summary } = await store.need('summaries', trader.id);
  await firestore.doc(`positions/${positionId}`).update({ keywords: Object.keys(position.keywords) });
  await firestore.doc(`summaries/${trader.id}`).set(summary);
  await firestore.doc('release/current').update({ format: 4 });

  await migrateInSmallPages(platform);
  expect(await store.need('positions', positionId)).toEqual(position);
  expect(await store.need('summaries', trader.id)).toEqual({ ...summary, endedSameDay: 1 });
});

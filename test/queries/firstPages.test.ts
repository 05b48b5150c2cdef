import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { newOffer, positionGroups, sum } from '@lepta/domain';
import { Store } from '@lepta/functions';
import type { Firestore } from 'firebase/firestore';
import { afterAll, expect, test } from 'vitest';
import { openDatabase } from '../../dev/driver/emulator';
import {
  openOffers,
  PAGE_SIZE,
  positionsIn,
  positionsMatching,
  readDocument,
  readList,
  summaryOf,
  type ListSpec,
  type OfferSearch,
} from '@lepta/client';
import { onceConnected } from '../support/connected';
import { arrangePortfolio, seasonedPosition } from '../support/portfolio';
import { START } from '../../dev/driver/platform';

const database = openDatabase();
const store = new Store(database.connection, START);
const rules = await initializeTestEnvironment({
  projectId: database.projectId,
  firestore: { rules: readFileSync('firestore.rules', 'utf8') },
});
afterAll(async () => {
  await database.clear();
  await Promise.all([rules.cleanup(), database.close()]);
});

/** The app's own queries, under the real rules. */
async function phoneOf(id: string) {
  await database.connection.firestore.doc(`users/${id}`).set({ role: 'investor' });
  const firestore = rules.authenticatedContext(id).firestore() as unknown as Firestore;
  return {
    summary: () => onceConnected(() => readDocument(firestore, summaryOf(id))),
    firstPage: <Name extends 'positions' | 'marketOffers'>(list: ListSpec<Name>) =>
      onceConnected(() => readList(firestore, { limit: PAGE_SIZE, ...list })),
  };
}

test.each([100, 5_000])('with %i positions, Portfolio reads one summary and one page', async (size) => {
  const id = `investor${size}`;
  await arrangePortfolio(store, id, size);
  const { summary, firstPage } = await phoneOf(id);
  expect(sum(positionGroups((await summary())!).map(({ count }) => count))).toBe(size);
  expect(await firstPage(positionsIn(id, 'active'))).toHaveLength(PAGE_SIZE);
  expect(await firstPage(positionsMatching(id, 'хлеб тёп'))).toHaveLength(PAGE_SIZE);
  expect(await firstPage(positionsMatching(id, 'тёплый дом 24'))).toEqual([]);
});

test('with 100 offers or 10,000, the Market reads one page, filtered and sorted by the server', async () => {
  const { firstPage } = await phoneOf('buyer');
  const search: OfferSearch = { sort: 'price', macroRatings: ['A', 'B'], termBands: [12, 36] };
  const samples = Array.from({ length: 100 }, (_, index) => {
    const { position, schedule } = seasonedPosition('seller', 0, '2027-03-01');
    const rated = { ...position, macroRating: index % 2 ? 'A' : 'C' } as const;
    return newOffer('', { position: rated, schedule }, { pricePercent: 50 + index, feePercent: 0 }, START);
  });
  const add = (batch: number) =>
    store.guarded((work) =>
      samples.forEach((offer, index) => work.create('marketOffers', { ...offer, id: `${index}_${batch}` })),
    );
  const prices = async () => (await firstPage(openOffers(search))).map(({ pricePercent }) => pricePercent);

  await add(0);
  expect(await prices()).toEqual(Array.from({ length: PAGE_SIZE }, (_, index) => 51 + 2 * index));
  for (let batch = 1; batch < 100; batch++) await add(batch);
  expect(await prices()).toEqual(Array(PAGE_SIZE).fill(51));
});

import { searchKey } from '@lepta/domain';
import { expect } from 'vitest';
import { widenSearchKeys } from '../../apps/functions/src/migrations/format5/searchKeys';
import { addInvestor, addStaff, changeOwnSignIn } from '../../dev/driver/people';
import { test } from '../support/platform';

test('a client of an earlier format is found by initials and by part of their present phone', async ({
  platform,
}) => {
  const { store } = platform;
  const found = (text: string) =>
    store.count(store.collection('profiles').where('searchKeys', 'array-contains', searchKey(text)));
  const client = await addInvestor(platform, await addStaff(platform), { identifier: '+79161234567' });
  expect(await found('45-67')).toBe(1);

  await store.guarded((work) => work.update('profiles', client.id, { searchKeys: ['примерова'] }));
  await store.guarded(async (work) => widenSearchKeys.upgrade(work, await work.need('profiles', client.id)));
  expect([await found('Примерова А.С.'), await found('45-67')]).toEqual([1, 1]);

  await changeOwnSignIn(platform, client, '+79169998877');
  expect([await found('45-67'), await found('88-77')]).toEqual([0, 1]);
});

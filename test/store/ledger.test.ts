import { availableOf, emptyWallet } from '@lepta/domain';
import { Store } from '@lepta/functions';
import { expect } from 'vitest';
import { post } from '../../apps/functions/src/core/ledger/post';
import type { Platform } from '../../dev/driver/platform';
import { test, times } from '../support/platform';

const wallet = availableOf('owner');

const fund = ({ store }: Platform, amount: number) =>
  store.guarded((work) => {
    work.create('wallets', emptyWallet('owner'));
    post(work, { type: 'deposit', amount, from: 'operator', to: wallet });
  });

test('guarded debits at once never overdraw', async ({ platform }) => {
  await fund(platform, 300);
  const debit = () =>
    platform.store.guarded(async (work) => {
      await work.get('wallets', 'owner');
      post(work, { type: 'fee', amount: 100, from: wallet, to: 'operator' });
    });

  const results = await Promise.allSettled(times(8, debit));
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
  expect(await platform.store.get('wallets', 'owner')).toMatchObject({ available: 0 });
});

test('a wallet is not debited unread, nor by a fraction', async ({ platform }) => {
  await fund(platform, 300);
  const debit = (amount: number) =>
    platform.store.guarded((work) => post(work, { type: 'fee', amount, from: wallet, to: 'operator' }));
  await expect(debit(100)).rejects.toThrow('was not read');
  await expect(debit(100.5)).rejects.toThrow('not a positive number of kopecks');
});

test('additions fold into one write, and an empty one erases nothing', async ({ platform, metered }) => {
  await fund(platform, 300);
  const usage = await metered.measure(() =>
    platform.store.transact((work) => {
      work.add('wallets', 'owner', { declaredByYear: { 2027: 5 } });
      work.add('wallets', 'owner', { declaredByYear: { 2027: 2, 2028: 1 } });
    }),
  );
  await platform.store.transact((work) => work.add('wallets', 'owner', { available: 0, declaredByYear: {} }));

  expect(usage).toEqual({ reads: 0, writes: 1, commits: 1 });
  expect((await platform.store.need('wallets', 'owner')).declaredByYear).toEqual({ 2027: 7, 2028: 1 });
});

test('a list that gains an item keeps it, even one equal to an earlier item', async ({ platform }) => {
  const { store } = platform;
  await store.guarded((work) => work.create('jobQueues', { id: 'queue', pending: ['a'] }));
  for (const item of ['b', 'a', 'a'])
    await store.guarded(async (work) => {
      const { pending } = await work.need('jobQueues', 'queue');
      work.update('jobQueues', 'queue', { pending: [...pending, item] });
    });
  expect((await store.need('jobQueues', 'queue')).pending).toEqual(['a', 'b', 'a', 'a']);
});

test('a scan goes on past a short page', async ({ platform, metered: { connection } }) => {
  await platform.store.guarded((work) =>
    times(5, (index) => work.create('wallets', emptyWallet(`w${index}`))),
  );
  const store = new Store(
    { ...connection, query: (query) => connection.query(query.limit(2)) },
    platform.now,
  );
  const ids = [];
  for await (const { id } of store.scan(store.collection('wallets'))) ids.push(id);
  expect(ids).toEqual(['w0', 'w1', 'w2', 'w3', 'w4']);
});

test('an increment that a resend would repeat is not committed', async ({ platform }) => {
  await expect(
    platform.store.guarded((work) => work.add('houseAccounts', 'bank', { balance: 1 })),
  ).rejects.toThrow('needs a create or a precondition');
});

test('a transaction that was closed under it starts again', async ({ platform, metered }) => {
  let closures = 2;
  const closed = Object.assign(new Error('3 INVALID_ARGUMENT: Transaction is invalid or closed.'), {
    code: 3,
  });
  const transact = (decide) =>
    closures-- > 0 ? Promise.reject(closed) : metered.connection.transact(decide);

  await new Store({ ...metered.connection, transact }, platform.now).transact((work) =>
    work.create('wallets', emptyWallet('owner')),
  );
  expect(await platform.store.get('wallets', 'owner')).toEqual(emptyWallet('owner'));
});

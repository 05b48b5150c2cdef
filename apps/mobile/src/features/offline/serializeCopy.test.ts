import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { LONGEST_COPY, serializeCopy } from './serializeCopy';

function afterRestart(before: QueryClient) {
  const clientState = dehydrate(before, { shouldDehydrateQuery: () => true });
  const after = new QueryClient();
  hydrate(after, JSON.parse(serializeCopy({ clientState, buster: '', timestamp: 0 })).clientState);
  return after;
}

test('numbers typed into a note are left out, and ids, phones and amounts stay', () => {
  const queries = new QueryClient();
  const kept = {
    id: 'a-123456789012',
    phone: '+79000001234',
    amount: 123456789012,
    purpose: 'Станок за 1 500 000 ₽',
  };
  queries.setQueryData(['document'], {
    ...kept,
    cause: 'ИНН 771234567890, паспорт 45 12 345678, счёт 40817810000000012345',
  });
  expect(afterRestart(queries).getQueryData(['document'])).toEqual({
    ...kept,
    cause: 'ИНН •••, паспорт •••, счёт •••',
  });
});

test('a list keeps its first page, and its data outlasts a failed refresh', async () => {
  const queries = new QueryClient();
  queries.setQueryData(['pages'], { pages: [[1], [2]], pageParams: [null, [1]] }, { updatedAt: 5 });
  await queries.prefetchQuery({ queryKey: ['pages'], queryFn: () => Promise.reject(new Error('offline')) });
  expect(afterRestart(queries).getQueryState(['pages'])).toMatchObject({
    status: 'success',
    data: { pages: [[1]], pageParams: [null] },
    dataUpdatedAt: 5,
  });
});

test('the oldest reads give way when the copy is full', () => {
  const queries = new QueryClient();
  for (const updatedAt of [2, 1, 3])
    queries.setQueryData([updatedAt], 'x'.repeat(LONGEST_COPY * 0.4), { updatedAt });
  expect(
    afterRestart(queries)
      .getQueryCache()
      .getAll()
      .map(({ queryKey }) => queryKey[0]),
  ).toEqual([3, 2]);
});

test('a long session’s lists do not push out the account, or its choice to hide balances', () => {
  const queries = new QueryClient();
  const keys = ['users', 'preferences', 'wallets', 'summaries'].map((collection) => [
    'document',
    { collection, id: 'anna' },
  ]);
  for (const key of keys) queries.setQueryData(key, { id: 'anna' }, { updatedAt: 1 });
  for (const updatedAt of [2, 3, 4])
    queries.setQueryData(
      ['list', { collection: 'positions', limit: updatedAt }],
      'x'.repeat(LONGEST_COPY * 0.4),
      { updatedAt },
    );
  const after = afterRestart(queries);
  expect(keys.map((key) => after.getQueryData(key))).toEqual(keys.map(() => ({ id: 'anna' })));
});

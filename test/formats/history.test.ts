import { rubles, unfoldedTypes } from '@lepta/domain';
import { migrate } from '@lepta/functions';
import { expect } from 'vitest';
import { deposit } from '../../dev/driver/money';
import { test } from '../support/platform';
import { openFrozen, readFrozen } from './frozen';

const frozen = readFrozen(1);

test('old rows and new are marked if, and only if, a history lists them one by one', async ({ metered }) => {
  const platform = await openFrozen(frozen, metered.connection);
  await migrate(platform.services);
  await deposit(platform, frozen.people.treasurer, frozen.people.investor, rubles(100));
  await platform.backend.finishJobs();

  const rows = await platform.store.list(platform.store.collection('transactions'));
  const listed = rows.filter(({ userId, type }) => userId && unfoldedTypes('all').includes(type));
  expect(listed.map(({ id }) => `transactions/${id}` in frozen.documents)).toEqual(
    expect.arrayContaining([true, false]),
  );
  expect(rows.filter(({ unfolded }) => unfolded)).toEqual(listed);
});

import { addDays, availableOf, HOUR, startOfMoscowDay } from '@lepta/domain';
import { expect } from 'vitest';
import { post } from '../../apps/functions/src/core/ledger/post';
import { test } from '../support/liveLoan';
import { refusalOf, times } from '../support/platform';

test('a report leaves a long backlog to the sweep, and says how far it has got', async ({
  platform,
  desk,
}) => {
  for (let index = 0; index < 20; index++) {
    platform.now = startOfMoscowDay(addDays('2027-03-01', index)) + 12 * HOUR;
    await platform.store.guarded((work) =>
      post(work, { type: 'deposit', amount: 1, from: 'operator', to: availableOf(desk.investor.id) }),
    );
  }
  const report = () => platform.call(desk.staff, 'periodReport', { from: '2027-03-01', to: '2027-03-31' });
  expect(await refusalOf(report())).toEqual({ reason: 'days-not-closed', closedThrough: '2027-03-14' });
  await platform.sweep('closeDays');
  expect((await report()).accounts.available.in).toBe(20);
});

test('a backlog of quiet and busy days closes each with its own rows', async ({ platform, desk }) => {
  const days = [2, 3, 4, 5, 700, 600, 1100, 6, 7].map((rows, index) => ({ day: `2027-03-1${index}`, rows }));
  const to = availableOf(desk.investor.id);
  for (const { day, rows } of days) {
    platform.now = startOfMoscowDay(day) + 12 * HOUR;
    await platform.store.guarded((work) =>
      times(rows, (index) => post(work, { type: 'deposit', amount: index + 1, from: 'operator', to })),
    );
  }
  platform.now = startOfMoscowDay('2027-04-01') + 12 * HOUR;
  await platform.sweep('closeDays');
  for (const { day, rows } of days) {
    const { accounts } = await platform.call(desk.staff, 'periodReport', { from: day, to: day });
    expect(accounts.available.in).toBe((rows * (rows + 1)) / 2);
  }
});

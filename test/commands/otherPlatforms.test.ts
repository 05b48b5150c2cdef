import { expect } from 'vitest';
import { arrangeInvestors } from '../support/investors';
import { test } from '../support/platform';

test('an investor whose auto-invest runs into a new year is asked about other platforms, once', async ({
  platform,
  metered,
}) => {
  const { store } = platform;
  const investors = await arrangeInvestors(platform, 5, { autoInvest: {} });
  const [running, paused, off, qualified, prompt] = investors;
  for (const each of investors) await platform.call(each, 'declareOtherInvestments', { amount: 0 });
  await store.transact((work) => {
    work.update('autoInvestSettings', paused.id, { enabled: false, paused: true });
    work.update('autoInvestSettings', off.id, { enabled: false });
    work.update('users', qualified.id, { investorType: 'qualified' });
  });
  const ask = platform.backend.sweeps.askAboutOtherPlatforms.run;
  const asked = async () =>
    Object.fromEntries(
      (await store.list(store.collection('notifications'))).map(({ userId, notice }) => [userId, notice]),
    );

  platform.now = Date.parse('2027-12-31T23:59:00+03:00');
  await ask();
  expect(await asked()).toEqual({});

  platform.now = Date.parse('2028-01-01T00:01:00+03:00');
  await platform.call(prompt, 'declareOtherInvestments', { amount: 0 });
  await Promise.all([ask(), ask()]);
  const notice = { kind: 'other-platforms-asked', year: 2028 };
  expect(await asked()).toEqual({ [running.id]: notice, [paused.id]: notice });
  expect(await store.list(store.collection('notifications'))).toHaveLength(2);
  expect(await metered.measure(ask)).toMatchObject({ writes: 0 });
});

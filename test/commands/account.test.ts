import { DAY, MINUTE, rubles } from '@lepta/domain';
import { describe, expect, vi } from 'vitest';
import { deposit, saveAccount } from '../../dev/driver/money';
import { addInvestor, addStaff, setUpOperator } from '../../dev/driver/people';
import { credentialsOf, type Actor, type Platform } from '../../dev/driver/platform';
import { refusalOf, test, times } from '../support/platform';

const noticesTo = (platform: Platform, { identifier }: Actor) =>
  platform.inbox
    .filter(({ to, text }) => to === identifier && /^(Лепта|Lepta):/.test(text))
    .map(({ text }) => text);

describe('notices by e-mail and SMS', () => {
  test('each goes once, in its reader’s language, however many sweeps run', async ({ platform }) => {
    const staff = await addStaff(platform);
    const russian = await addInvestor(platform, staff, { identifier: '+79000001234' });
    const english = await addInvestor(platform, staff);
    await platform.store.guarded((work) => work.set('preferences', { id: english.id, language: 'en' }));

    await Promise.all(times(3, () => platform.sweep('deliverNotices')));
    platform.now += DAY;
    await platform.sweep('deliverNotices');

    expect(noticesTo(platform, russian)).toEqual([expect.stringContaining('проверка личности пройдена')]);
    expect(noticesTo(platform, english)).toEqual([expect.stringContaining('identity check is approved')]);
  });

  test('a changed bank account is announced by its last digits alone', async ({ platform }) => {
    const investor = await addInvestor(platform, await addStaff(platform));
    const { account } = await saveAccount(platform, investor);
    await platform.sweep('deliverNotices');
    expect(noticesTo(platform, investor).join()).toContain(`*${account.slice(-4)}`);
    expect(noticesTo(platform, investor).join()).not.toContain(account);
  });

  test('a mail server that is down holds up no SMS, and the e-mail follows later', async ({ platform }) => {
    const staff = await addStaff(platform);
    const byMail = await addInvestor(platform, staff, { identifier: 'anna@lepta.test' });
    const bySms = await addInvestor(platform, staff, { identifier: '+79000001234' });
    const log = { info: vi.fn(), error: vi.fn() };
    const email = { send: () => Promise.reject(new Error('550 anna@lepta.test')) };

    await platform.instance({ email, log }).sweeps.deliverNotices.run();
    expect([byMail, bySms].map((each) => noticesTo(platform, each).length)).toEqual([0, 1]);
    expect(log.error).toHaveBeenCalledOnce();
    expect(JSON.stringify(log.error.mock.calls)).not.toContain('anna@');

    platform.now += 10 * MINUTE;
    await platform.sweep('deliverNotices');
    expect([byMail, bySms].map((each) => noticesTo(platform, each).length)).toEqual([1, 1]);
  });

  test('one that still fails after a day is given up', async ({ platform }) => {
    await addInvestor(platform, await addStaff(platform), { identifier: 'anna@lepta.test' });
    const broken = platform.instance({ email: { send: () => Promise.reject(new Error('down')) } });
    await broken.sweeps.deliverNotices.run();
    platform.now += DAY;
    await broken.sweeps.deliverNotices.run();
    expect(await platform.store.list(platform.store.collection('notifications'))).toMatchObject([
      { delivery: 'failed' },
    ]);
  });
});

test('signing out everywhere ends every sign-in, and a money action under way', async ({ platform }) => {
  const staff = await addStaff(platform);
  await setUpOperator(platform, staff);
  const investor = await addInvestor(platform, staff);
  await deposit(platform, staff, investor, rubles(1000));
  await saveAccount(platform, investor);
  const withdrawal = await platform.begin(investor, 'withdraw', { amount: rubles(1000) });
  const accounts = { ...platform.services.accounts, revokeRefreshTokens: vi.fn() };

  await platform.instance({ accounts }).call('signOutEverywhere', credentialsOf(investor), {});

  expect(accounts.revokeRefreshTokens).toHaveBeenCalledWith(investor.id);
  expect(await refusalOf(withdrawal.confirm())).toEqual({ reason: 'signed-out' });
  const again = await platform.signIn(investor.identifier);
  expect(await platform.call(again, 'reviewClosing', {})).toEqual([
    { kind: 'balance', amount: rubles(1000) },
  ]);
});

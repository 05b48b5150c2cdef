import { formatRubles, MINUTE, rubles, totalOf } from '@lepta/domain';
import { describe, expect } from 'vitest';
import { deposit, saveAccount } from '../../dev/driver/money';
import { addBorrower, addInvestor, addStaff } from '../../dev/driver/people';
import { codeIn, credentialsOf, type Platform } from '../../dev/driver/platform';
import { readLoanState } from '../../dev/driver/servicing';
import { test } from '../support/platform';
import { arrangeIssuedLoan, availableTo } from '../support/servicing';
import { gateway, mailServer } from './servers';

/** A server with the production senders, and what has reached either of the local servers behind them. */
async function deploy(platform: Platform) {
  const [mail, sms] = [await mailServer(false), await gateway({})];
  const logged = [];
  const log = { info() {}, error: (...entry) => void logged.push(entry) };
  return {
    logged,
    backend: platform.instance({ email: mail.sender, sms: sms.sender, log }),
    setDown: (down: boolean) => [mail, sms].forEach(({ state }) => (state.down = down)),
    arrived: () => [
      ...mail.received.map((message) => ({ by: 'e-mail', ...message })),
      ...sms.received.map(({ body }) => ({ by: 'SMS', ...JSON.parse(body) })),
    ],
  };
}

describe.each([
  { by: 'e-mail', to: 'anna@lepta.test' },
  { by: 'SMS', to: '+79000001234' },
])('by $by', ({ by, to }) => {
  test('a reminder arrives once, with the amount and the day', async ({ platform }) => {
    const staff = await addStaff(platform);
    const borrower = await addBorrower(platform, staff, { identifier: to });
    const loan = await arrangeIssuedLoan(platform, staff, [rubles(100_000)], { borrower });
    const due = formatRubles(totalOf((await readLoanState(platform, loan.id)).unpaid[0]), 'ru');
    await platform.sweep('deliverNotices');

    const { backend, arrived } = await deploy(platform);
    for (const day of ['2027-03-30', '2027-03-31']) {
      platform.now = Date.parse(`${day}T10:01:00+03:00`);
      await backend.sweeps.remindBorrowers.run();
      await backend.sweeps.deliverNotices.run();
    }
    const text = expect.stringContaining(`${due} должен поступить не позднее 01.04.2027`);
    expect(arrived()).toMatchObject([{ by, to, text }]);
  });

  test("a notice that was refused arrives at the next try, in its reader's language", async ({
    platform,
  }) => {
    const investor = await addInvestor(platform, await addStaff(platform), { identifier: to });
    await platform.store.guarded((work) => work.set('preferences', { id: investor.id, language: 'en' }));
    const { backend, arrived, setDown, logged } = await deploy(platform);

    setDown(true);
    await backend.sweeps.deliverNotices.run();
    expect(arrived()).toEqual([]);
    expect(logged).toHaveLength(1);
    expect(JSON.stringify(logged)).not.toContain(to);

    setDown(false);
    for (let tries = 0; tries < 2; tries++) {
      platform.now += 10 * MINUTE;
      await backend.sweeps.deliverNotices.run();
    }
    expect(arrived()).toMatchObject([
      { by, to, text: expect.stringContaining('identity check is approved') },
    ]);
  });

  test('the code that arrives confirms a withdrawal', async ({ platform }) => {
    const staff = await addStaff(platform);
    const investor = await addInvestor(platform, staff, { identifier: to });
    await deposit(platform, staff, investor, rubles(20_000));
    await saveAccount(platform, investor);
    const { backend, arrived } = await deploy(platform);

    const order = { requestId: crypto.randomUUID(), amount: 1_500_050 };
    await backend.call('withdraw', credentialsOf(investor), order);
    expect(arrived()).toMatchObject([{ by, to, text: expect.stringMatching(/вывод 15\s000,50\s₽/i) }]);
    const [{ text }] = arrived();
    expect(text.length <= 70).toBe(by === 'SMS');

    await backend.call('withdraw', credentialsOf(investor), { ...order, code: codeIn(text) });
    expect(await availableTo(platform, investor)).toBe(499_950);
  });
});

import { DAY, MINUTE, rubles } from '@lepta/domain';
import { describe, expect, vi } from 'vitest';
import { applyForLoan, publishLoan } from '../../dev/driver/loans';
import { deposit, repay, saveAccount, settlePayout } from '../../dev/driver/money';
import { addApplicant, addBorrower, addInvestor, addStaff, setUpOperator } from '../../dev/driver/people';
import { credentialsOf, type Actor, type Platform } from '../../dev/driver/platform';
import { outcomesOf, refusalOf, test, times } from '../support/platform';
import { arrangeIssuedLoan, availableTo, passTo } from '../support/servicing';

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

describe('closing an account', () => {
  test('money blocks it in the wallet, in reserve and on its way to the bank', async ({ platform }) => {
    const staff = await addStaff(platform);
    await setUpOperator(platform, staff);
    const investor = await addInvestor(platform, staff);
    const { id: loanId } = await publishLoan(platform, staff, await addBorrower(platform, staff));
    const close = () => refusalOf(platform.call(investor, 'closeAccount', {}));

    await deposit(platform, staff, investor, rubles(1000));
    await platform.confirm(investor, 'invest', { loanId, amount: rubles(400) });
    expect(await close()).toEqual({
      reason: 'closing-blocked',
      blocks: [
        { kind: 'balance', amount: rubles(600) },
        { kind: 'reserved', amount: rubles(400) },
      ],
    });

    await platform.confirm(investor, 'cancelReservation', { loanId });
    await saveAccount(platform, investor);
    const { payoutId } = await platform.confirm(investor, 'withdraw', { amount: rubles(1000) });
    expect(await close()).toMatchObject({ blocks: [{ kind: 'payouts', amount: rubles(1000) }] });

    await settlePayout(platform, staff, payoutId);
    expect(await close()).toBeNull();
  });

  test('a loan blocks both sides, and after a default the investor until collection ends', async ({
    platform,
  }) => {
    const staff = await addStaff(platform);
    await setUpOperator(platform, staff);
    const investor = await addInvestor(platform, staff);
    const borrower = await addBorrower(platform, staff);
    const { id: loanId } = await arrangeIssuedLoan(platform, staff, [[investor, rubles(1000)]], { borrower });
    const blocksOf = (client: Actor) => platform.call(client, 'reviewClosing', {});
    expect(await blocksOf(investor)).toEqual([{ kind: 'positions', count: 1 }]);

    await platform.passDays(125);
    expect(await blocksOf(investor)).toEqual([{ kind: 'collections', count: 1 }]);

    await platform.call(staff, 'endCollection', { loanId });
    await platform.backend.finishJobs();
    expect(await blocksOf(investor)).toEqual([]);
    expect(await blocksOf(borrower)).toEqual([{ kind: 'loans', count: 1 }]);
  });

  test('an open application and a freeze block it', async ({ platform }) => {
    const staff = await addStaff(platform);
    const borrower = await addBorrower(platform, staff);
    expect(await platform.call(borrower, 'reviewClosing', {})).toEqual([]);
    await applyForLoan(platform, borrower);
    await platform.call(staff, 'freezeClient', { userId: borrower.id, cause: 'Запрос банка' });
    expect(await platform.call(borrower, 'reviewClosing', {})).toEqual([
      { kind: 'frozen' },
      { kind: 'loans', count: 1 },
    ]);
  });

  test('the records stay, and the same person can start afresh', async ({ platform }) => {
    const staff = await addStaff(platform);
    const old = await addInvestor(platform, staff);
    await platform.call(old, 'closeAccount', {});

    expect(await refusalOf(platform.call(old, 'reviewClosing', {}))).toEqual({ reason: 'signed-out' });
    expect((await platform.store.need('users', old.id)).closedAt).not.toBeNull();
    expect(await platform.store.get('profiles', old.id)).toMatchObject({ inn: old.inn });
    const fresh = await addInvestor(platform, staff, { identifier: old.identifier, inn: old.inn });
    expect(fresh.id).not.toBe(old.id);
  });

  test('a new account takes over the year’s limit, and a recovery that came after closing', async ({
    platform,
  }) => {
    const staff = await addStaff(platform);
    const old = await addInvestor(platform, staff);
    const { id: loanId } = await arrangeIssuedLoan(platform, staff, [[old, rubles(599_000)]]);
    await platform.call(old, 'declareOtherInvestments', { amount: rubles(900) });
    await passTo(platform, '2027-07-01');
    await platform.call(staff, 'endCollection', { loanId });
    await platform.call(old, 'closeAccount', {});
    await repay(platform, staff, loanId, rubles(1000));
    await platform.backend.finishJobs();

    const fresh = await addInvestor(platform, staff, { inn: old.inn });
    const next = await publishLoan(platform, staff, await addBorrower(platform, staff));
    expect(
      await refusalOf(platform.confirm(fresh, 'invest', { loanId: next.id, amount: rubles(200) })),
    ).toEqual({ reason: 'yearly-limit', remaining: rubles(100) });
    expect([await availableTo(platform, old), await availableTo(platform, fresh)]).toEqual([0, rubles(1000)]);
  });

  test('a pending identity check can no longer be approved', async ({ platform }) => {
    const staff = await addStaff(platform);
    const applicant = await addApplicant(platform, 'investor');
    await platform.call(applicant, 'closeAccount', {});
    expect(await refusalOf(platform.call(staff, 'approveKyc', { userId: applicant.id }))).not.toBeNull();
    expect(await platform.store.get('wallets', applicant.id)).toBeNull();
  });

  test('a deposit at the same moment never lands in a closed account', async ({ platform }) => {
    const staff = await addStaff(platform);
    await setUpOperator(platform, staff);
    const investor = await addInvestor(platform, staff);
    const outcomes = await outcomesOf([
      platform.call(investor, 'closeAccount', {}),
      deposit(platform, staff, investor, rubles(1000)),
    ]);
    const { closedAt } = await platform.store.need('users', investor.id);
    expect(outcomes.done).toBe(1);
    expect((await platform.store.need('wallets', investor.id)).available).toBe(closedAt ? 0 : rubles(1000));
  });
});

import { DAY, NEW_ACCOUNT_DAYS, rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { callSeconded } from '../../dev/driver/approvals';
import { bankDetails } from '../../dev/driver/fictional';
import { deposit, saveAccount, settlePayout } from '../../dev/driver/money';
import { addApplicant, addInvestor } from '../../dev/driver/people';
import { test } from '../support/bank';
import { outcomesOf, refusalOf, times } from '../support/platform';
import { noticesTo } from '../support/servicing';

test('saving an account takes a code and tells its owner', async ({
  platform,
  desk: { investor, operator },
}) => {
  const details = bankDetails();
  await saveAccount(platform, investor, { ...details, account: details.account.replace(/\d{4}/g, '$& ') });

  expect(await platform.store.need('profiles', investor.id)).toMatchObject({ bankAccount: details.account });
  expect(await noticesTo(platform, investor.id)).toContainEqual({
    kind: 'bank-account-changed',
    accountTail: details.account.slice(-4),
  });
  expect(await refusalOf(saveAccount(platform, investor, operator.bank))).toEqual({
    reason: 'operator-account',
  });
});

test('a withdrawal needs an approved check, the money and an account', async ({
  platform,
  desk: { staff, investor },
}) => {
  const ask = (who, amount) => refusalOf(platform.begin(who, 'withdraw', { amount }));
  await deposit(platform, staff, investor, 500);

  expect(await ask(await addApplicant(platform, 'investor'), 1)).toEqual({ reason: 'identity-not-approved' });
  expect(await ask(investor, 501)).toEqual({ reason: 'insufficient-balance', available: 500 });
  expect(await ask(investor, 500)).toEqual({ reason: 'no-bank-account' });
});

test('one request sent five times at once withdraws once', async ({ platform, desk }) => {
  await deposit(platform, desk.staff, desk.investor, 1000);
  await saveAccount(platform, desk.investor);
  const pending = await platform.begin(desk.investor, 'withdraw', { amount: 100 });

  const results = await Promise.all(times(5, () => pending.confirm()));
  expect(new Set(results.map(({ payoutId }) => payoutId)).size).toBe(1);
  expect(await desk.available()).toBe(900);
});

test('two withdrawals at once never overdraw', async ({ platform, desk }) => {
  await deposit(platform, desk.staff, desk.investor, 1000);
  await saveAccount(platform, desk.investor);
  const first = await platform.begin(desk.investor, 'withdraw', { amount: 600 });
  const second = await platform.begin(desk.investor, 'withdraw', { amount: 600 });

  expect(await outcomesOf([first.confirm(), second.confirm()])).toEqual({
    done: 1,
    'insufficient-balance': 1,
  });
});

test('a code does not pay an account that was saved after it was sent', async ({
  platform,
  desk: { staff, investor },
}) => {
  await deposit(platform, staff, investor, 1000);
  await saveAccount(platform, investor);
  const pending = await platform.begin(investor, 'withdraw', { amount: 1000 });
  await saveAccount(platform, investor);

  expect(await refusalOf(pending.confirm())).toMatchObject({ reason: 'quote-changed' });
});

test('a company is paid in its own name, and only a recent account or sign-in is flagged', async ({
  platform,
  desk: { staff },
}) => {
  const company = await addInvestor(platform, staff, { company: {} });
  await deposit(platform, staff, company, 1000);
  await saveAccount(platform, company, bankDetails('company'));
  const withdraw = async () =>
    platform.store.need('payouts', (await platform.confirm(company, 'withdraw', { amount: 1 })).payoutId);

  expect(await withdraw()).toMatchObject({
    accountIsNew: true,
    payee: { name: company.name, inn: company.inn },
  });
  platform.now += NEW_ACCOUNT_DAYS * DAY;
  expect(await withdraw()).toMatchObject({ accountIsNew: false, signInIsNew: false });

  const change = { userId: company.id, identifier: 'new@example.com', cause: 'Потерян телефон' };
  await callSeconded(platform, staff, 'changeIdentifier', change);
  platform.now += 29 * DAY;
  const { payoutId } = await platform.confirm(await platform.signIn(change.identifier), 'withdraw', {
    amount: 100,
  });
  expect(await platform.store.need('payouts', payoutId)).toMatchObject({ signInIsNew: true });
});

test('a settled withdrawal leaves the bank, and a failed one returns to the wallet', async ({
  platform,
  desk,
}) => {
  const [paid, bounced] = [await desk.withdrawal(rubles(700)), await desk.withdrawal(rubles(300))];
  await settlePayout(platform, desk.staff, paid.id);
  await platform.call(desk.staff, 'failPayout', { payoutId: bounced.id, cause: 'Счёт закрыт' });

  expect([await desk.available(), await desk.house('bank')]).toEqual([rubles(300), -rubles(300)]);
  expect(await platform.store.need('transactions', paid.rowId)).toMatchObject({ status: 'done' });
  expect(await platform.store.need('transactions', bounced.rowId)).toMatchObject({ status: 'failed' });
  expect((await noticesTo(platform, desk.investor.id)).slice(-2)).toEqual([
    { kind: 'withdrawal-settled', amount: rubles(700) },
    { kind: 'withdrawal-failed', amount: rubles(300), failure: 'other' },
  ]);
});

test('a payout that is settled and failed at once ends one way', async ({ platform, desk }) => {
  const { id: payoutId } = await desk.withdrawal();
  await callSeconded(platform, desk.staff, 'createBatch', { payoutIds: [payoutId] });
  expect(
    await outcomesOf([
      settlePayout(platform, desk.staff, payoutId),
      platform.call(desk.colleague, 'failPayout', { payoutId, cause: 'Отказ' }),
    ]),
  ).toEqual({ done: 1, 'payout-not-in-flight': 1 });
});

test('a payout settles between the day it was ordered and today', async ({ platform, desk }) => {
  const { id } = await desk.withdrawal();
  const on = (date) => refusalOf(settlePayout(platform, desk.staff, id, date));
  expect(await on('2027-03-02')).toEqual({ reason: 'bank-date-in-future' });
  expect(await on('2027-02-28')).toEqual({ reason: 'bank-date-too-early', earliest: '2027-03-01' });
});

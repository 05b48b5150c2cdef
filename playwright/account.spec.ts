import { rubles } from '@lepta/domain';
import type { Page } from '@playwright/test';
import { publishLoan } from '../dev/driver/loans';
import { deposit, saveAccount } from '../dev/driver/money';
import { addBorrower, addInvestor, addStaff, setUpOperator } from '../dev/driver/people';
import { payDue } from '../dev/driver/servicing';
import { arrangeIssuedLoan } from '../test/support/servicing';
import { openTab } from './support/actions';
import { expect, test } from './support/test';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last().click();

/** In a browser both of the phone's stores are localStorage. The sign-in belongs to the secure one. */
const stored = (page: Page, store: 'plain' | 'secure') =>
  page.evaluate(
    (secure) =>
      JSON.stringify(
        Object.entries(localStorage).filter(([key]) => /^(secure|firebase):/.test(key) === secure),
      ),
    store === 'secure',
  );

test('nothing sensitive reaches AsyncStorage, and sign-out leaves nothing for the next user', async ({
  platform,
  phone,
  signIn,
}) => {
  const staff = await addStaff(platform);
  const operator = await setUpOperator(platform, staff);
  const first = await addInvestor(platform, staff, { fullName: 'Первова Анна Ивановна' });
  const next = await addInvestor(platform, staff);
  await deposit(platform, staff, first, rubles(7777));
  const { account } = await saveAccount(platform, first);
  const { passport } = await platform.store.need('passports', first.id);
  const draft = '40817810000000012345';

  const page = await phone(first, { path: '/profile' });
  await press(page, /^Deposit$/);
  await expect(page.getByText(first.reference!).first()).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Identity check');
  await press(page, 'Back');
  await press(page, 'Bank account');
  await page.getByRole('textbox', { name: 'Account number' }).fill(draft);
  await expect.poll(() => stored(page, 'secure')).toContain(draft);
  await press(page, 'Back');
  await press(page, 'Transaction history');
  await expect.poll(() => stored(page, 'plain')).toContain('linkedId');

  const plain = await stored(page, 'plain');
  for (const secret of [passport, first.inn, account, draft, operator.inn, operator.bank!.account])
    expect(plain).not.toContain(secret);

  await press(page, 'Back');
  await press(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await press(page, 'Sign in');
  await expect(page.getByTestId('session-end')).toHaveCount(0);
  await expect.poll(() => stored(page, 'plain')).toBe('[]');
  await expect.poll(() => stored(page, 'secure')).not.toContain(first.id);

  await signIn(page, next);
  await expect(page.getByTestId('wallet-available')).toContainText('0 ₽');
  await expect.poll(() => stored(page, 'plain')).toContain('principalByMacro');
  const seen = (await stored(page, 'plain')) + (await stored(page, 'secure')) + (await page.content());
  for (const trace of [first.id, first.identifier, 'Первова', draft]) expect(seen).not.toContain(trace);
});

test('notifications arrive live, lead to their subject, and fold a day’s repayments into one', async ({
  platform,
  phone,
}) => {
  const staff = await addStaff(platform);
  await setUpOperator(platform, staff);
  const investor = await addInvestor(platform, staff);
  const loans = [];
  for (const amount of [1000, 2000])
    loans.push(await arrangeIssuedLoan(platform, staff, [[investor, rubles(amount)]]));
  await platform.passDays(31);

  const page = await phone(investor);
  await press(page, /Notifications, \d unread/);
  await press(page, 'Mark all as read');
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);

  for (const { id } of loans) await payDue(platform, staff, id);
  await deposit(platform, staff, investor, rubles(500));
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(2);
  await expect(page.getByText('Repayments received')).toHaveCount(1);

  await press(page, 'Deposit received');
  await expect(page).toHaveURL('/history');
  await press(page, 'Back');
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
});

test('the lock and hidden balances outlast a restart', async ({ platform, phone }) => {
  const investor = await addInvestor(platform, await addStaff(platform));
  const page = await phone(investor, { path: '/security' });
  let recognised = true;
  page.on('dialog', (prompt) => (recognised ? prompt.accept() : prompt.dismiss()));
  await page.getByRole('switch', { name: 'Hide balances' }).click();
  await page.getByRole('switch', { name: 'Lock the app' }).click();
  await expect(page.getByRole('switch', { name: 'Lock the app' })).toBeChecked();
  await expect
    .poll(() => platform.store.get('preferences', investor.id))
    .toMatchObject({ hideBalances: true, language: 'en' });

  recognised = false;
  await Promise.all([page.waitForEvent('dialog'), page.goto('/home')]);
  await expect(page.getByText('The app is locked')).toBeVisible();
  recognised = true;
  await press(page, 'Unlock');
  await expect(page.getByText('The app is locked')).toBeHidden();
  await expect(page.getByTestId('wallet-available')).toContainText('••••');
});

test('signing out everywhere signs the other devices out, and each says so', async ({ platform, phone }) => {
  const staff = await addStaff(platform);
  await setUpOperator(platform, staff);
  const investor = await addInvestor(platform, staff);
  const lost = await phone(investor);
  await expect(lost.getByTestId('wallet-available')).toBeVisible();
  const switchedOff = await phone(investor);
  await expect(switchedOff.getByTestId('wallet-available')).toBeVisible();
  await switchedOff.goto('about:blank');
  const page = await phone(investor, { path: '/security' });

  await press(page, 'Sign out on all devices');
  await press(page, 'Sign out everywhere');
  await expect(page.getByTestId('session-end')).toContainText('You are signed out on all devices');
  await switchedOff.goto('/home');

  for (const device of [page, lost, switchedOff]) {
    await expect(device.getByRole('button', { name: 'Register' })).toBeVisible();
    await expect.poll(() => stored(device, 'plain')).toBe('[]');
  }
  for (const device of [lost, switchedOff])
    await expect(device.getByTestId('session-end')).toContainText(
      /You have been signed out.*support@lepta\.test/,
    );

  await lost.reload();
  await expect(lost.getByRole('button', { name: /^Support/ })).toContainText('support@lepta.test');
});

test('closing lists what blocks it, and then closes the account', async ({ platform, phone }) => {
  const staff = await addStaff(platform);
  const borrower = await addBorrower(platform, staff);
  await publishLoan(platform, staff, borrower);
  const page = await phone(borrower);
  await openTab(page, 'Profile');
  await expect(page.getByText((await platform.store.need('companies', borrower.id)).ogrn)).toBeVisible();
  await press(page, 'Security');
  await press(page, 'Close account');
  await expect(page.getByText('Applications and loans')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Close account' })).toBeDisabled();

  await platform.passDays(16);
  await expect(page.getByText('can be closed')).toBeVisible();
  await press(page, 'Close account');
  await press(page, 'Close for good');
  await expect(page.getByTestId('session-end')).toContainText('Your account is closed');
  expect((await platform.store.need('users', borrower.id)).closedAt).not.toBeNull();
});

test('a link to a loan that is opened signed out leads there after sign-in', async ({
  platform,
  phone,
  signIn,
}) => {
  const staff = await addStaff(platform);
  const loan = await publishLoan(platform, staff, await addBorrower(platform, staff));
  const investor = await addInvestor(platform, staff);
  const page = await phone(null, { path: `/loans/${loan.id}` });
  await press(page, 'Sign in');
  await signIn(page, investor);
  await expect(page.getByText(loan.purpose)).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByTestId('wallet-available')).toBeVisible();
});

test('a client moves their sign-in with a code to each contact', async ({ platform, phone, devices }) => {
  const investor = await addInvestor(platform, await addStaff(platform));
  const page = await phone(investor, { path: '/security' });
  await press(page, 'Change phone or e-mail');
  await page.getByLabel('New phone or e-mail').fill('8 900 000-22-22');
  await press(page, 'Get a code');
  await page.route('**/client', (route) =>
    route.request().postData()?.includes('confirmNewIdentifier') ? route.abort() : route.fallback(),
  );
  await devices.enterCode(page);
  await expect(page.getByRole('alert')).toContainText('did not respond');
  await page.unrouteAll();
  await press(page, 'Try again');
  await expect(page.getByText('Step 2 of 2')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Stay');
  await devices.enterCode(page, '+79000002222');
  await press(page, 'Done');

  await expect(page.getByRole('button', { name: 'Change phone or e-mail' })).toContainText('22-22');
  await expect(page.getByRole('status').getByText(/on hold until 4\sMar\s2027/)).toBeVisible();
});

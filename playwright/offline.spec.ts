import { rubles } from '@lepta/domain';
import type { Page } from '@playwright/test';
import { switchOnAutoInvest } from '../dev/driver/investing';
import { deposit, saveAccount } from '../dev/driver/money';
import { addInvestor, addStaff, setUpOperator } from '../dev/driver/people';
import type { Platform } from '../dev/driver/platform';
import { press } from './support/actions';
import { ports } from './support/devices';
import { expect, test } from './support/test';

const FIREBASE = new RegExp(`:(${ports.auth}|${ports.firestore}|${ports.functions})/`);

async function investorWith5000(platform: Platform) {
  const staff = await addStaff(platform);
  await setUpOperator(platform, staff);
  const investor = await addInvestor(platform, staff);
  await deposit(platform, staff, investor, rubles(5000));
  await saveAccount(platform, investor);
  return investor;
}

const withdrawButton = (page: Page) => page.getByRole('button', { name: 'Withdraw', exact: true });

async function askToWithdraw1000(page: Page) {
  await withdrawButton(page).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('1000');
  await withdrawButton(page).click();
  await page.getByTestId('otp-input-hidden').waitFor({ state: 'attached' });
}

test('acceptance 11: in airplane mode Home shows saved data with the banner, and Withdraw is disabled', async ({
  platform,
  phone,
}) => {
  const page = await phone(await investorWith5000(platform));
  const balance = page.getByTestId('wallet-available');
  const banner = page.getByTestId('offline-banner');
  await expect(withdrawButton(page)).toBeEnabled();

  await page.context().setOffline(true);
  await expect(banner).toContainText(/You are offline.*Data updated (just now|.* ago)/);
  await expect(balance).toContainText('5 000 ₽');
  await expect(withdrawButton(page)).toBeDisabled();

  await test.step('after a restart it shows before any answer, Firebase Auth’s included', async () => {
    await page.waitForFunction(() => JSON.stringify(localStorage).includes('principalByMacro'));
    await page.route(FIREBASE, () => {});
    // A browser needs the network to load the app itself.
    await page.context().setOffline(false);
    await page.reload();
    await expect(balance).toContainText('5 000 ₽', { timeout: 20_000 });
    await page.context().setOffline(true);
    await expect(banner).toBeVisible();
    await expect(withdrawButton(page)).toBeDisabled();
  });
});

for (const [how, cut] of [
  ['fail', (route) => route.abort()],
  ['hang', () => {}],
] as const)
  test(`with a network on which requests ${how}, an idle Home says so, and catches up afterwards`, async ({
    platform,
    phone,
  }) => {
    const investor = await investorWith5000(platform);
    const page = await phone(investor);
    const balance = page.getByTestId('wallet-available');
    const banner = page.getByTestId('offline-banner');
    await page.waitForFunction(() => JSON.stringify(localStorage).includes('principalByMacro'));

    for (const [restarts, before, after] of [
      [false, '5 000 ₽', '6 000 ₽'],
      [true, '6 000 ₽', '7 000 ₽'],
    ] as const) {
      await page.route(FIREBASE, cut);
      if (restarts) {
        await page.waitForFunction(() => /available\W+600000/.test(JSON.stringify(localStorage)));
        await page.reload();
      }
      await expect(banner).toContainText('not responding');
      await expect(balance).toContainText(before);
      await expect(withdrawButton(page)).toBeDisabled();

      await deposit(platform, await addStaff(platform), investor, rubles(1000));
      await page.unrouteAll();
      await expect(balance).toContainText(after);
      await expect(banner).toBeHidden();
      await expect(withdrawButton(page)).toBeEnabled();
    }
  });

test('a stream and a write that hung for good are replaced once the server answers', async ({
  platform,
  phone,
}) => {
  const investor = await investorWith5000(platform);
  const page = await phone(investor);
  const banner = page.getByTestId('offline-banner');
  const database = new RegExp(`:${ports.firestore}/`);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('principalByMacro'));
  let hangs = true;
  await page.route(database, (route) => (hangs ? undefined : route.continue()));
  await page.reload();
  await expect(banner).toContainText('not responding');

  await deposit(platform, await addStaff(platform), investor, rubles(1000));
  hangs = false;
  await expect(page.getByTestId('wallet-available')).toContainText('6 000 ₽');
  await expect(banner).toBeHidden();

  await test.step('a write that hangs is given up and sent again, and listeners go on', async () => {
    await expect.poll(() => platform.store.get('preferences', investor.id)).toMatchObject({ language: 'en' });
    await page.route(/:commit/, () => {}, { times: 1 });
    await Promise.all([page.waitForRequest(/:commit/), press(page, 'Hide balances')]);
    await expect
      .poll(() => platform.store.get('preferences', investor.id), { timeout: 60_000 })
      .toMatchObject({ language: 'en', hideBalances: true });

    await deposit(platform, await addStaff(platform), investor, rubles(1000));
    await press(page, 'Show balances');
    await expect(page.getByTestId('wallet-available')).toContainText('7 000 ₽');
    await expect(banner).toBeHidden();
  });
});

test('offline, auto-invest says why it stays on, and hidden balances wait to be saved', async ({
  platform,
  phone,
}) => {
  const investor = await investorWith5000(platform);
  await switchOnAutoInvest(platform, investor);
  const page = await phone(investor, { path: '/auto-invest' });
  const autoInvest = page.getByRole('switch', { name: 'Invest automatically' });
  const balance = page.getByTestId('wallet-available');
  await expect(autoInvest).toBeChecked();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('principalByMacro'));

  await page.context().setOffline(true);
  await autoInvest.click();
  await expect(page.getByRole('alert')).toContainText('You were offline');
  await expect(autoInvest).toBeChecked();

  await press(page, 'Back');
  await press(page, 'Hide balances');
  await page.route(FIREBASE, (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
  await expect(balance).toContainText('••••');

  await page.unrouteAll();
  await expect
    .poll(() => platform.store.get('preferences', investor.id))
    .toMatchObject({ hideBalances: true });
  await expect(balance).toContainText('••••');

  await test.step('once saved, it gives way to another device’s choice', async () => {
    await platform.services.connection.firestore
      .doc(`preferences/${investor.id}`)
      .update({ hideBalances: false });
    await expect(balance).toContainText('5 000 ₽');
  });
});

test('a failed call disables money until the server answers again', async ({ platform, phone }) => {
  const page = await phone(await investorWith5000(platform), { path: '/withdraw' });
  await page.route(new RegExp(`:${ports.functions}/`), (route) => route.abort());
  await page.getByRole('textbox', { name: 'Amount' }).fill('1000');
  await withdrawButton(page).click();
  await expect(page.getByTestId('offline-banner')).toContainText('not responding');
  await expect(withdrawButton(page)).toBeDisabled();

  await page.unrouteAll();
  await expect(withdrawButton(page)).toBeEnabled();
  await expect(page.getByTestId('offline-banner')).toBeHidden();
  await expect(page.getByRole('alert')).toContainText('The server did not respond');
});

for (const [arrives, outcome, left] of [
  [true, 'Your action went through', '4 000 ₽'],
  [false, 'Your action did not go through', '5 000 ₽'],
] as const)
  test(`cut off as a code ${arrives ? 'arrives' : 'is lost'}, the app learns the outcome after a restart`, async ({
    platform,
    phone,
    enterCode,
    request,
  }) => {
    const page = await phone(await investorWith5000(platform));
    await askToWithdraw1000(page);

    await page.route(new RegExp(`:${ports.functions}/`), async (route) => {
      if (arrives && route.request().url().endsWith('/withdraw')) await route.fetch();
      await route.abort();
    });
    const confirmation = page.waitForRequest('**/withdraw');
    await enterCode(page);
    await expect(page.getByRole('dialog')).toContainText('Checking what happened');

    await page.goto('/home');
    await expect(page.getByTestId('lost-answer')).toContainText('Checking what happened');
    await expect(withdrawButton(page)).toBeDisabled();

    const sent = await confirmation;
    await page.unrouteAll();
    await expect(page.getByTestId('lost-answer')).toContainText(outcome);
    await expect(withdrawButton(page)).toBeEnabled();

    // The outcome is final, even if the network delivers the confirmation after all.
    const late = await request.post(sent.url(), { headers: sent.headers(), data: sent.postData() });
    expect(late.ok()).toBe(arrives);
    await expect(page.getByTestId('wallet-available')).toContainText(left);
  });

test('the sheet gets through a wrong code, a changed quote and a lost answer', async ({
  platform,
  phone,
  enterCode,
  inbox,
}) => {
  const investor = await investorWith5000(platform);
  const page = await phone(investor);
  await askToWithdraw1000(page);
  const [{ code }] = await inbox.read(investor.identifier);
  await page.getByTestId('otp-input-hidden').pressSequentially(code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('dialog')).toContainText('Wrong code');

  const { account } = await saveAccount(platform, investor);
  await enterCode(page);
  await expect(page.getByRole('dialog')).toContainText(
    new RegExp(`changed: the bank account.*${account.slice(-4)}`),
  );

  await page.route('**/withdraw', (route) => route.fetch().then(() => route.abort()));
  await enterCode(page);
  await expect(page.getByTestId('money-done')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByTestId('wallet-available')).toContainText('4 000 ₽');
  await expect(page.getByTestId('lost-answer')).toBeHidden();
});

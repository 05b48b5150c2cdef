import { MINUTE } from '@lepta/domain';
import { addInvestor, addStaff, setUpOperator } from '../dev/driver/people';
import { DevClock } from '../dev/stack/clock';
import { doubleTap, press } from './support/actions';
import { expect, test } from './support/test';

test('a newcomer registers by phone, chooses a role, and is still signed in after a restart', async ({
  platform,
  phone,
  inbox,
}) => {
  await setUpOperator(platform, await addStaff(platform), { registerEntry: '№ 000' });
  const page = await phone(null);
  await expect(page.getByText(/Bank of Russia.*№ 000/)).toBeVisible();

  await page.getByRole('button', { name: 'Русский' }).click();
  await page.getByRole('button', { name: 'Зарегистрироваться' }).click();
  await page.getByLabel('Телефон или e-mail').fill('8 (900) 000-12-34');
  await page.getByRole('button', { name: 'Получить код' }).click();
  const field = page.getByTestId('otp-input-hidden');
  await field.waitFor({ state: 'attached' });
  const [message] = await inbox.read('+79000001234');
  await field.pressSequentially(message.code!);

  await page.getByRole('radio', { name: 'Заёмщик' }).click();
  await page.getByRole('button', { name: 'Продолжить' }).click();
  await expect(page.getByRole('tab', { name: 'Мой заём' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Мой заём' })).toBeVisible();
});

test('a member of staff is sent to the back-office', async ({ platform, phone }) => {
  const page = await phone(await addStaff(platform));
  await expect(page.getByText('This is a staff account')).toBeVisible();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Register' })).toBeVisible();
});

test('sign-in gives the reason for each refusal', async ({ platform, phone, inbox }) => {
  const page = await phone(null, { path: '/sign-in' });
  const alert = page.getByRole('alert').filter({ visible: true });
  const ask = async (identifier: string) => {
    await page.getByTestId('identifier').fill(identifier);
    await page.getByRole('button', { name: 'Get a code' }).click();
  };
  const type = (code: string) => page.getByTestId('otp-input-hidden').pressSequentially(code);

  await ask('12345');
  await expect(alert).toContainText(/phone|mobile/);

  await page.route('**/requestCode', (route) => route.abort());
  await ask('anna@lepta.test');
  await expect(alert).toContainText('try again');
  expect(await inbox.read('anna@lepta.test')).toEqual([]);
  await page.unrouteAll();

  await ask(' Anna@Lepta.test');
  await expect(page.getByRole('button', { name: /New code in/ })).toBeDisabled();
  await page.getByRole('button', { name: 'Back' }).click();
  await ask('anna@lepta.test');
  await expect(page.getByText('We sent a code to anna@lepta.test')).toBeVisible();
  const [{ code }] = await inbox.read('anna@lepta.test');

  for (const left of [4, 3, 2, 1]) {
    await type(code === '000000' ? '000001' : '000000');
    await expect(alert).toContainText(`Attempts left: ${left}`);
  }
  await type(code === '000000' ? '000001' : '000000');
  await expect(alert).not.toContainText('Attempts left: 1');
  await type(code!);
  await expect(alert).toContainText('Too many attempts');

  platform.now += 6 * MINUTE;
  await platform.sweep();
  await type(code!);
  await expect(alert).toContainText('expired');
});

test('one code is sent, and can still be typed after going back or a restart', async ({
  platform,
  phone,
  backoffice,
  devices,
  inbox,
}) => {
  const staff = await addStaff(platform);
  const investor = await addInvestor(platform, staff);
  for (const [page, { identifier }] of [
    [await phone(null, { path: '/sign-in' }), investor],
    [await backoffice(null), staff],
  ] as const) {
    const earlier = (await inbox.read(identifier)).length;
    await page.getByTestId('identifier').fill(identifier);
    await doubleTap(page, 'Get a code');
    await expect(page.getByText('We sent a code')).toBeVisible();
    await press(page, 'Back');
    await page.reload();

    // However long the restart took, it is too soon for another code.
    await new DevClock(platform.services.connection.firestore).set(platform.now);
    await page.getByTestId('identifier').fill(identifier);
    await press(page, 'Get a code');
    const countdown = page.getByRole('button', { name: /New code in/ });
    await expect(countdown).not.toHaveText(await countdown.innerText());
    expect(await inbox.read(identifier)).toHaveLength(earlier + 1);
    await devices.enterCode(page, identifier);
    await expect(page.getByTestId('otp-input-hidden')).toHaveCount(0);
  }
});

test('a client who signs in with another contact is told that the account is new', async ({
  platform,
  phone,
  signIn,
}) => {
  const investor = await addInvestor(platform, await addStaff(platform));
  const page = await phone('+79000004321');
  await expect(page.getByRole('status')).toContainText(/This is a new account.*43-21/);
  await press(page, 'I have an account');
  await expect(page.getByTestId('session-end')).toContainText('Sign in to your existing account');
  await press(page, 'Sign in');
  await signIn(page, investor);
  await expect(page.getByTestId('wallet-available')).toBeVisible();
});

test('a stranger’s requests stop a new device, but not one that has signed out', async ({
  platform,
  phone,
  backoffice,
  signIn,
}) => {
  const admin = await addStaff(platform);
  const [app, desk] = [await phone(admin), await backoffice(admin)];
  await app.getByRole('button', { name: 'Sign out' }).click();
  await app.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await desk.getByRole('button', { name: 'Sign out' }).click();
  for (let sent = 0; sent < 10; sent++) {
    await platform.call(null, 'requestCode', { identifier: admin.identifier });
    platform.now += MINUTE;
  }
  await platform.sweep();

  await app.getByRole('button', { name: 'Sign in' }).click();
  await signIn(app, admin);
  await expect(app.getByText('This is a staff account')).toBeVisible();
  await signIn(desk, admin);
  await desk.getByRole('button', { name: 'Sign out' }).click();

  await desk.evaluate(() => localStorage.removeItem('lepta.device'));
  await desk.getByTestId('identifier').fill(admin.identifier);
  await desk.getByTestId('identifier').press('Enter');
  await expect(desk.getByText(/Try again on 2\sMar\s2027 after 00:00 Moscow time/)).toBeVisible();
});

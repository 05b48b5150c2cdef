import { emailOf } from '../dev/demoLogins';
import { publishLoan } from '../dev/driver/loans';
import { addBorrower, addStaff } from '../dev/driver/people';
import { urlOf } from '../dev/stack/addresses';
import { press } from './support/actions';
import { ports } from './support/devices';
import { expect, test } from './support/test';

test('the dev console shows codes, approves, fills a loan and moves the clock', async ({
  platform,
  phone,
}) => {
  const admin = await addStaff(platform, ['admin'], { identifier: emailOf('admin') });
  const { id } = await publishLoan(platform, admin, await addBorrower(platform, admin));
  const page = await phone(null, { baseURL: urlOf(ports.console) });
  const identifier = page.frameLocator('iframe').getByTestId('identifier');

  await page.frameLocator('iframe').getByRole('button', { name: 'Sign in' }).click();
  await identifier.fill('8 (900) 000-12-34');
  await identifier.press('Enter');
  const code = await page.getByRole('region', { name: 'Inbox' }).getByRole('button').innerText();
  expect(await (await page.request.get('/api/inbox?to=+79000001234')).json()).toEqual([
    { to: '+79000001234', code, text: expect.stringContaining(code) },
  ]);

  const { id: staffId } = await addStaff(platform, ['credit']);
  await platform.call(admin, 'setStaffRoles', { staffId, roles: ['treasury'] });
  await press(page, 'Approve');
  await expect(page.getByText('Nothing waits.')).toBeVisible();
  expect(await platform.store.need('staff', staffId)).toMatchObject({ roles: ['treasury'] });

  await press(page, 'Fill');
  await expect(page.getByText('None. Publish one')).toBeVisible({ timeout: 120_000 });
  expect(await platform.store.need('loans', id)).toMatchObject({ status: 'funded' });

  expect((await page.request.post('/api/clock', { data: { days: -1 } })).status()).toBe(400);
  await press(page, '+30 days');
  await expect(page.getByText('31 March 2027')).toBeVisible();
  await expect(page.getByRole('button', { name: '+30 days' })).toBeEnabled();
  expect(await platform.store.need('loans', id)).toMatchObject({ status: 'cancelled' });
});

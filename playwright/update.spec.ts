import { migrate } from '@lepta/functions';
import { addInvestor, addStaff } from '../dev/driver/people';
import { press } from './support/actions';
import { expect, test } from './support/test';

const publish = (platform, fields) =>
  platform.services.connection.firestore.doc('release/current').update(fields);

test('both apps wait out a migration, and ask to be updated once they are too old', async ({
  platform,
  phone,
  backoffice,
}) => {
  const staff = await addStaff(platform);
  const page = await phone(await addInvestor(platform, staff), { path: '/portfolio' });
  const desk = await backoffice(staff);
  await expect(page.getByText('No investments yet')).toBeVisible();

  await publish(platform, { format: 1, upgrading: true });
  await expect(page.getByText('The platform is being upgraded')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(0);
  await expect(desk.getByText('The database is being upgraded')).toBeVisible();

  await migrate({ ...platform.services, tuning: { ...platform.services.tuning, formatLease: 0 } });
  await expect(page.getByText('No investments yet')).toBeVisible();
  await expect(desk.getByRole('heading', { name: 'Overview' })).toBeVisible();

  await publish(platform, { oldestApp: '99.0.0' });
  await expect(page.getByText('Update the app')).toBeVisible();
  await Promise.all([page.context().waitForEvent('page'), press(page, 'Update')]);
  await Promise.all([desk.waitForEvent('load'), press(desk, 'Reload the page')]);
  await expect(desk.getByText('This version of the back-office is out of date')).toBeVisible();
});

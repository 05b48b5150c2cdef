import { migrate } from '@lepta/functions';
import { addInvestor, addStaff } from '../dev/driver/people';
import { fill, press } from './support/actions';
import { expect, test } from './support/test';

const publish = (platform, fields) =>
  platform.services.connection.firestore.doc('release/current').update(fields);

test('both apps wait out a migration with what was typed, and ask to be updated once they are too old', async ({
  platform,
  phone,
  backoffice,
}) => {
  const staff = await addStaff(platform);
  const investor = await addInvestor(platform, staff);
  const page = await phone(investor, { path: '/loans' });
  const rate = page.getByRole('textbox').last();
  await press(page, 'Rate');
  await rate.fill('21');
  const desk = await backoffice(staff, { path: `/clients/${investor.id}` });
  await press(desk, 'Freeze');
  await fill(desk, { Reason: 'A court order' });

  await publish(platform, { format: 1, upgrading: true });
  // A click reaches only what is on top.
  await page.getByText('The platform is being upgraded').click();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await desk.getByText('The database is being upgraded').click();

  await migrate({ ...platform.services, tuning: { ...platform.services.tuning, formatLease: 0 } });
  await rate.click();
  await expect(rate).toHaveValue('21');
  await expect(desk.getByRole('dialog').getByRole('textbox', { name: 'Reason' })).toHaveValue(
    'A court order',
  );

  await publish(platform, { oldestApp: '99.0.0' });
  await expect(page.getByText('Update the app')).toBeVisible();
  await Promise.all([page.context().waitForEvent('page'), press(page, 'Update')]);
  await Promise.all([desk.waitForEvent('load'), press(desk, 'Reload the page')]);
  await expect(desk.getByText('This version of the back-office is out of date')).toBeVisible();
});

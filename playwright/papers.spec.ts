import { extractText } from 'unpdf';
import { deposit } from '../dev/driver/money';
import { addInvestor, addStaff } from '../dev/driver/people';
import { savedBy } from './support/actions';
import { expect, test } from './support/test';

test('an investor accepts changed rules and saves a statement', async ({ platform, phone }) => {
  const staff = await addStaff(platform);
  const investor = await addInvestor(platform, staff);
  await deposit(platform, staff, investor, 102_410);
  await platform.store.guarded((work) =>
    work.update('users', investor.id, { acceptedVersions: { rules: 0 } }),
  );
  const page = await phone(investor, { path: '/documents' });

  await page.getByRole('button', { name: 'New version: read and accept it' }).click();
  await page.getByRole('button', { name: 'Accept the new version' }).click();
  await expect(page.getByRole('button', { name: 'Accept the new version' })).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Account statement' }).click();
  const { bytes } = await savedBy(page, () => page.getByRole('button', { name: 'This month' }).click());
  const { text } = await extractText(new Uint8Array(bytes));
  expect(text.join()).toMatch(/Closing balance 1\s024\.10\s₽/);
});

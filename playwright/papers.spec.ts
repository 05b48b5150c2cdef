import { consentId } from '@lepta/domain';
import { extractText } from 'unpdf';
import { deposit } from '../dev/driver/money';
import { addInvestor, addStaff } from '../dev/driver/people';
import { savedBy } from './support/actions';
import { expect, test } from './support/test';

test('an investor saves the rules that they accepted, accepts new ones and saves a statement', async ({
  platform,
  phone,
}) => {
  const staff = await addStaff(platform);
  const investor = await addInvestor(platform, staff);
  await deposit(platform, staff, investor, 102_410);
  await platform.store.guarded((work) => {
    work.update('users', investor.id, { acceptedVersions: { rules: 2 } });
    const consent = { userId: investor.id, text: 'rules', version: 2, acceptedAt: Date.UTC(2026, 5, 1) };
    work.create('consents', { id: consentId(investor.id, 'rules', 2), ...consent });
  });
  const page = await phone(investor, { path: '/documents' });
  async function saved(name) {
    const { bytes } = await savedBy(page, () => page.getByRole('button', { name }).click());
    return (await extractText(new Uint8Array(bytes))).text.join();
  }

  await page.getByRole('button', { name: 'New version: read and accept it' }).click();
  await expect(page.getByText('Version 2 applies to you')).toBeVisible();
  const accepted = await saved('Version 2 as PDF');
  expect(accepted).toContain('Version 2, accepted 01.06.2026');
  expect(accepted).not.toContain('bailiffs');
  await page.getByRole('button', { name: 'Accept the new version' }).click();
  await expect(page.getByRole('button', { name: 'Accept the new version' })).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Account statement' }).click();
  expect(await saved('This month')).toMatch(/Closing balance 1\s024\.10\s₽/);
});

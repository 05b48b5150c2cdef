import { companyInn, ogrn, personInn } from '../dev/driver/fictional';
import { addInvestor, addStaff, register } from '../dev/driver/people';
import { carryOut, consentAndSend, press } from './support/actions';
import { expect, test } from './support/test';

test('an identity check is corrected after a rejection, and approved', async ({
  platform,
  phone,
  backoffice,
}) => {
  const app = await phone(await register(platform, 'borrower'), { path: '/identity' });
  const field = (label: string) => app.getByLabel(label, { exact: true });

  await field('Company name').fill('ООО «Тёплый хлеб»');
  await field('Company INN').fill(companyInn());
  await field('OGRN').fill(ogrn());
  await field('Requested loan amount').fill('750 000 ₽');
  await field('Date of birth').fill('01.01.2015');
  await field('Passport series and number').fill('45 00 000123');
  await field('INN').fill('770000000171');
  await field('Phone').fill('8 (900) 000-12-34');
  await consentAndSend(app);
  await expect(field('Full name')).toBeFocused();
  await expect(app.getByText('You must be 18 or older')).toBeVisible();
  await expect(app.getByText('This INN has a typo')).toBeVisible();

  await field('Full name').fill('Соколова Анна');
  await field('Date of birth').fill('12.4.1988');
  await field('INN').fill(personInn());
  await consentAndSend(app);
  await expect(app.getByText('Identity check pending').last()).toBeVisible();

  const desk = await backoffice(await addStaff(platform, ['compliance']), { path: '/identity-checks' });
  await expect(desk.getByText('4500 000123')).toBeVisible();
  await carryOut(desk, 'Reject', { Reason: 'The passport has expired' });

  await expect(app.getByText('Reason: The passport has expired').last()).toBeVisible();
  await expect(field('Date of birth')).toHaveValue('12.04.1988');
  await expect(field('Requested loan amount')).toHaveValue(/^750\s000$/);
  await field('Passport series and number').fill('4500 000999');
  await consentAndSend(app);

  await expect(desk.getByText('4500 000999')).toBeVisible();
  await carryOut(desk, 'Approve');
  await expect(desk.getByText('Every check has been decided')).toBeVisible();
  await expect(app.getByText('Identity check approved')).toBeVisible();
});

test('an investor applies for qualified status and is granted it', async ({
  platform,
  phone,
  backoffice,
}) => {
  const staff = await addStaff(platform, ['compliance']);
  const app = await phone(await addInvestor(platform, staff), { path: '/qualification' });
  await app.getByRole('radio', { name: 'Work experience' }).click();
  await app.getByLabel('Details').fill('Five years at a broker');
  await press(app, 'Send the application');
  await expect(app.getByText('Your application is under review')).toBeVisible();

  const desk = await backoffice(staff, { path: '/qualifications' });
  await expect(desk.getByText('Five years at a broker')).toBeVisible();
  await carryOut(desk, 'Grant the status');
  await expect(app.getByText('Qualified investor', { exact: true })).toBeVisible();
});

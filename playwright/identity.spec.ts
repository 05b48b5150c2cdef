import type { Page, Route } from '@playwright/test';
import { companyInn, ogrn, personInn } from '../dev/driver/fictional';
import { saveAccount } from '../dev/driver/money';
import { addInvestor, addStaff, kycAnswers, register } from '../dev/driver/people';
import { carryOut, consentAndSend, press } from './support/actions';
import { expect, test } from './support/test';

const draftsOn = (page: Page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('lepta.draft.')));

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

test('a form starts from what was last sent, not from an earlier copy or draft', async ({
  platform,
  phone,
}) => {
  const staff = await addStaff(platform);
  const client = await register(platform, 'investor');
  const answers = kycAnswers('investor');
  const sendElsewhere = (passport: string) => platform.call(client, 'submitKyc', { ...answers, passport });
  const reject = (cause: string) => platform.call(staff, 'rejectKyc', { userId: client.id, cause });
  await sendElsewhere('4500000001');

  const app = await phone(client);
  const passport = app.getByLabel('Passport series and number');
  async function correctAfter(cause: string) {
    await reject(cause);
    await expect(app.getByText(`Reason: ${cause}`)).toBeVisible();
    await press(app, 'Correct my details');
  }
  await correctAfter('First');
  await expect(passport).toHaveValue(/^4500\s000001$/);

  const savedCopy = () =>
    app.evaluate(() => Object.entries(localStorage).filter(([key]) => key.includes('lepta.data.')));
  await expect.poll(async () => String(await savedCopy())).toContain('First');
  const olderCopy = await savedCopy();

  await passport.fill('4500 000002');
  const held = new Promise<Route>((hold) => void app.route('**/submitKyc', hold));
  await consentAndSend(app);
  const request = await held;
  await press(app, 'Back');
  await request.continue();
  await expect(app.getByText('We are checking your details')).toBeVisible();
  await correctAfter('Second');
  await expect(passport).toHaveValue(/^4500\s000002$/);

  await passport.fill('4500 000003');
  // Saving is throttled, so the copy that the app starts from can be older than the draft.
  await app.addInitScript(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    olderCopy,
  );
  await app.reload();
  await expect(passport).toHaveValue('4500 000003');
  await press(app, 'Back');
  await sendElsewhere('4500000004');
  await correctAfter('Third');
  await expect.poll(() => draftsOn(app)).toEqual([]);
  await expect(passport).toHaveValue(/^4500\s000004$/);
});

test('a draft of a bank account lasts until one is saved on another device', async ({ platform, phone }) => {
  const investor = await addInvestor(platform, await addStaff(platform));
  const app = await phone(investor, { path: '/bank-account' });
  const account = app.getByRole('textbox', { name: 'Account number' });
  await account.fill('408178101');
  await app.reload();
  await expect(account).toHaveValue('408178101');

  await saveAccount(platform, investor);
  await expect(account).toHaveValue('');
  expect(await draftsOn(app)).toEqual([]);
});

test('staff are warned of another person’s passport or phone, but not of a client’s own', async ({
  platform,
  backoffice,
}) => {
  const staff = await addStaff(platform, ['compliance']);
  const first = kycAnswers('investor', { fullName: 'Первова Анна Ильинична' });
  const { passport, phone, inn } = first;
  const holder = await register(platform, 'investor');
  await platform.call(holder, 'submitKyc', first);
  await platform.call(staff, 'approveKyc', { userId: holder.id });
  const herCompany = { ...kycAnswers('borrower', { fullName: first.fullName, inn }), passport, phone };
  await platform.call(await register(platform, 'borrower'), 'submitKyc', herCompany);

  const desk = await backoffice(staff, { path: '/identity-checks' });
  const namedFor = (detail: string) => desk.getByTestId(`shared-${detail}`).getByRole('link');
  for (const [fullName, shared] of [
    ['Чужов Олег', { passport }],
    ['Соседов Иван', { phone }],
  ] as const)
    await platform.call(await register(platform, 'investor'), 'submitKyc', {
      ...kycAnswers('investor', { fullName }),
      ...shared,
    });
  await expect(namedFor('passport')).toHaveText(['Чужов Олег']);
  await expect(namedFor('phone')).toHaveText(['Соседов Иван']);

  await namedFor('passport').click();
  await expect(namedFor('passport').filter({ hasText: first.fullName })).toBeVisible();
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

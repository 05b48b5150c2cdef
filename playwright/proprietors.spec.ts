import { rubles } from '@lepta/domain';
import { bankDetails } from '../dev/driver/fictional';
import { fillLoan, invest } from '../dev/driver/investing';
import { applyForLoan, offerTerms } from '../dev/driver/loans';
import { addApplicant, register, setUpOperator } from '../dev/driver/people';
import { arrangeInvesting } from '../test/support/investing';
import { accountFields, carryOut, consentAndSend, exportCsv, fill, openTab, press } from './support/actions';
import { settleByHand } from './support/payouts';
import { expect, test } from './support/test';

const NAME = 'ИП Зимина Вера Олеговна';

test('a sole proprietor goes from the identity check to the payout, named only to the approved', async ({
  platform,
  phone,
  backoffice,
  confirmByCode,
}) => {
  test.slow();
  const { staff, investorWith } = await arrangeInvesting(platform);
  await setUpOperator(platform, staff);
  const borrower = await register(platform, 'borrower');
  const app = await phone(borrower, { path: '/identity' });
  await fill(app, { 'Company INN': '770000041226', 'Requested loan amount': '500 000' });
  await consentAndSend(app);
  await expect(app.getByText('This is a sole proprietor’s number')).toBeVisible();

  await app.getByRole('radio', { name: 'Sole proprietor' }).click();
  await fill(app, {
    OGRNIP: '321770000004127',
    'Full name': 'Зимина Вера Олеговна',
    'Date of birth': '12.04.1988',
    Passport: '4500 000412',
    INN: '770000041226',
    Phone: '8 900 000-04-12',
  });
  await consentAndSend(app);
  await expect(app.getByText('We cannot go on without this')).toBeVisible();
  await app.getByRole('checkbox', { name: /may be shown to investors/ }).check();
  await consentAndSend(app);

  const desk = await backoffice(staff, { path: '/identity-checks' });
  await expect(desk.getByText('321770000004127')).toBeVisible();
  await carryOut(desk, 'Approve');
  const loanId = await applyForLoan(platform, borrower);
  await offerTerms(platform, staff, loanId);

  await app.goto(`/terms/${loanId}`);
  await expect(app.getByText(NAME).last()).toBeVisible();
  await fill(app, accountFields(bankDetails('person')));
  await press(app, 'Accept the terms');
  await expect(app.getByText('it starts with 40802')).toBeVisible();
  await fill(app, accountFields(bankDetails('proprietor')));
  await confirmByCode(app, 'Accept the terms');
  await desk.goto('/applications');
  await expect(desk.getByRole('link', { name: NAME })).toBeVisible();
  await expect(desk.getByTestId('record')).toContainText('No loans issued');
  await expect(desk.getByTestId('record')).not.toContainText('Representative');
  await carryOut(desk, 'Publish');

  const newcomer = await addApplicant(platform, 'investor');
  const viewer = await phone(newcomer, { path: '/loans' });
  await expect(viewer.getByTestId('loan-card')).toContainText('Sole proprietor');
  await viewer.getByLabel('Borrower or purpose').fill('зимина');
  await expect(viewer.getByText('Nothing found')).toBeVisible();
  await platform.call(staff, 'approveKyc', { userId: newcomer.id });
  await expect(viewer.getByTestId('loan-card')).toContainText(NAME);

  const lender = await investorWith(1_000);
  await invest(platform, lender, loanId, rubles(1_000));
  await fillLoan(platform, staff, loanId);
  await desk.goto(`/loans/${loanId}`);
  await expect(desk.getByRole('heading', { name: NAME })).toBeVisible();
  await carryOut(desk, 'Order the payout');
  await settleByHand(desk, platform);
  await desk.goto('/loans');
  await expect(desk.getByRole('row', { name: NAME })).toBeVisible();
  expect((await exportCsv(desk))[1]).toContain(NAME);
  await desk.goto('/reports?contracts=loan');
  await expect(desk.getByRole('row', { name: NAME }).first()).toBeVisible();
  expect((await exportCsv(desk))[1]).toContain(`${NAME};INN 770000041226;OGRNIP 321770000004127`);

  await app.goto('/notifications');
  await expect(app.getByText(NAME).last()).toBeVisible();
  await expect(app.getByText(/Индивидуальный предприниматель|Sole proprietor/)).toHaveCount(0);
  await app.goto('/my-loan');
  await expect(app.getByRole('button', { name: 'Payment schedule' })).toBeVisible();
  await openTab(app, 'Profile');
  await expect(app.getByText('321770000004127')).toBeVisible();
});

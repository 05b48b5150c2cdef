import { rubles } from '@lepta/domain';
import { saveAccount } from '../dev/driver/money';
import { addInvestor, addStaff } from '../dev/driver/people';
import { payDue } from '../dev/driver/servicing';
import { textOfPdf } from '../test/support/papers';
import { arrangeIssuedLoan, passTo } from '../test/support/servicing';
import { fundOperator } from '../test/support/taxDesk';
import { carryOut, press, savedBy } from './support/actions';
import { expect, test } from './support/test';

test('an investor sees their tax, and what a change of residency does to it', async ({
  platform,
  phone,
  backoffice,
}) => {
  const staff = await addStaff(platform);
  const investor = await addInvestor(platform, staff);
  await saveAccount(platform, investor);
  const loan = await arrangeIssuedLoan(platform, staff, [[investor, rubles(10_000)]]);
  await passTo(platform, '2027-04-01');
  await payDue(platform, staff, loan.id);

  const app = await phone(investor, { path: '/profile' });
  const dialog = app.getByRole('dialog');
  await app.getByRole('button', { name: /^Tax/ }).click();
  await expect(app.getByTestId('tax-withheld')).toContainText(/26\.50\s₽.*13%/);
  await expect(app.getByTestId('tax-base')).toContainText('203.84 ₽');
  const { bytes } = await savedBy(app, () => press(app, 'Save as PDF'));
  expect(await textOfPdf({ base64: bytes.toString('base64') })).toContain('Total 203.84 26.50');

  await press(app, 'Change status');
  await expect(dialog).toContainText('26 ₽ → 61 ₽');
  await expect(dialog).toContainText('919.60 ₽ → 884.60 ₽');
  await press(dialog, 'Yes, I am a non-resident');
  await expect(app.getByTestId('tax-gap')).toContainText(/Still to withhold34\.50/);
  await press(app, 'Back');
  await press(app, 'Withdraw');
  await expect(app.getByTestId('tax-owed')).toContainText('34.50 ₽');
  await press(app, 'Back');
  await press(app, 'Transaction history');
  await expect(app.getByTestId('unsettled-tax')).toContainText(/^34\.50\s₽ less is available/);

  await passTo(platform, '2027-04-23');
  await expect(app.getByTestId('unsettled-tax')).toBeHidden();
  await fundOperator(platform, staff, rubles(35));
  const desk = await backoffice(await addStaff(platform, ['compliance']), {
    path: `/clients/${investor.id}`,
  });
  await expect(desk.getByTestId('client-tax')).toContainText('Non-resident');
  await carryOut(desk, 'Set tax status', { Reason: 'Border stamps show 200 days' });
  const colleague = await backoffice(await addStaff(platform, ['compliance']), { path: '/approvals' });
  await carryOut(colleague, 'Approve');
  await expect(desk.getByTestId('client-tax')).toContainText(/Russian resident.*To be returned35/);
  await expect(app.getByTestId('unsettled-tax')).toContainText(/^35\s₽ more is available/);

  await passTo(platform, '2027-05-01');
  await expect(app.getByText('Income tax returned')).toBeVisible();
  await press(app, 'Back');
  await press(app, 'Transaction history');
  const rows = app.getByTestId('history-row');
  await expect(rows).toContainText([
    /Income tax returned\+35\s₽Overpaid/,
    /Income tax top-up−34\.50\s₽Up to the full tax/,
    /Repayments\+919\.10\s₽After 26\.50\s₽ of tax/,
  ]);
  await rows.nth(2).click();
  await expect(dialog).toContainText(/Before tax945\.60\s₽Income tax−26\.50\s₽/);
  await dialog.getByRole('button', { name: /Interest/ }).click();
  await expect(app.getByTestId('receipt-received')).toContainText(/\+919\.10.*203\.84.*Tax withheld 26\.50/s);
});

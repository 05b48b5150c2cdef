import { rubles } from '@lepta/domain';
import { bankDetails } from '../dev/driver/fictional';
import { applyForLoan } from '../dev/driver/loans';
import { addBorrower, addInvestor, addStaff, setUpOperator } from '../dev/driver/people';
import { arrangeFundedLoan, arrangeIssuedLoan, passTo } from '../test/support/servicing';
import {
  accountFields,
  carryOut,
  fill,
  finishApplication,
  offerTerms,
  payment,
  press,
} from './support/actions';
import { settleByHand } from './support/payouts';
import { expect, test } from './support/test';

test('an application is priced, accepted, priced again and withdrawn; the next is rejected', async ({
  platform,
  phone,
  backoffice,
  confirmByCode,
}) => {
  const staff = await addStaff(platform);
  await setUpOperator(platform, staff, { tariff: { originationFeePercent: 2, sellerFeePercent: 0 } });
  const borrower = await addBorrower(platform, staff, { amount: rubles(900_000) });
  const app = await phone(borrower);

  await expect(app.getByText('No applications yet')).toBeVisible();
  await press(app, 'Apply for a loan');
  await expect(app.getByRole('textbox', { name: 'Loan amount' })).toHaveValue(/900\s000/);
  await fill(app, { 'Loan amount': '400 000', 'Term, months': '3', Purpose: 'A second oven' });
  await expect(app.getByRole('alert')).toContainText('500 000 ₽');
  await fill(app, { 'Loan amount': '500 000' });
  await expect(app.getByTestId('calculator')).toContainText('173 377.34 ₽');
  await finishApplication(app);
  await expect(app.getByTestId('my-loan')).toContainText('In review');

  const desk = await backoffice(staff, { path: '/applications' });
  await offerTerms(desk, 'BB', { 'Yearly rate': '26,5', 'Annual profit': '-150 000' });

  await press(app, 'See the terms');
  await expect(app.getByTestId('terms-payout')).toContainText('490 000 ₽');
  await fill(app, accountFields(bankDetails('company')));
  await confirmByCode(app, 'Accept the terms');
  await expect(desk.getByRole('button', { name: 'Publish', exact: true })).toBeVisible();

  // Enter in the untouched form must not offer the terms again, which would void the acceptance.
  await desk.getByRole('textbox', { name: 'Yearly rate' }).press('Enter');
  await desk.reload();
  await fill(desk, { 'Yearly rate': '28' });
  await desk.getByRole('link', { name: borrower.name }).click();
  await expect(desk).toHaveURL(/clients/);
  await desk.goBack();
  await expect(desk.getByText('will have to accept the new ones')).toBeVisible();
  await press(desk, 'Change the terms');
  await expect(desk.getByRole('button', { name: 'Publish', exact: true })).toBeHidden();
  await expect(app.getByText('Your terms are ready')).toBeVisible();
  await carryOut(app, 'Withdraw the application', {}, 'Withdraw');
  await expect(desk.getByText('No applications to review')).toBeVisible();

  await applyForLoan(platform, borrower);
  await desk.getByRole('button', { name: borrower.name }).click();
  await carryOut(desk, 'Reject', { Reason: 'Too much debt' });
  await press(app, 'All loans · 2');
  await app.getByRole('button', { name: 'Rejected' }).click();
  await expect(app.getByText('Too much debt')).toBeVisible();
});

test('a failed payout is corrected and issued, and the loan is part paid and then paid off', async ({
  platform,
  phone,
  backoffice,
  confirmByCode,
}) => {
  const staff = await addStaff(platform);
  await setUpOperator(platform, staff);
  const borrower = await addBorrower(platform, staff);
  const loan = await arrangeFundedLoan(platform, staff, [rubles(500_000)], { borrower, termMonths: 3 });
  const desk = await backoffice(staff, { path: `/loans/${loan.id}` });
  const app = await phone(borrower);
  await expect(app.getByTestId('funding')).toContainText('100%');

  await carryOut(desk, 'Order the payout');
  await carryOut(desk, 'Mark as failed', { Reason: 'The account is closed' });
  await expect(app.getByText('The account is closed')).toBeVisible();
  const corrected = bankDetails('company');
  await press(app, 'Correct the account');
  await fill(app, accountFields(corrected));
  await confirmByCode(app, 'Save the account');
  await expect(desk.getByText(corrected.account)).toBeVisible();
  await carryOut(desk, 'Order the payout');
  await settleByHand(desk, platform);

  await press(app, 'Payment schedule');
  await expect(app.getByTestId('dues')).toContainText('173 377.34 ₽');
  await carryOut(desk, 'Post a repayment', payment(1, '200 000'), 'Credit');
  await expect(app.getByRole('status')).toContainText('leaving 146 754.68 ₽ to pay');
  await expect(app.getByTestId('installment-1')).toContainText('Paid ahead');

  await passTo(platform, '2027-03-16');
  await app.getByRole('button', { name: 'Repay early' }).click();
  await app.getByRole('radio', { name: 'In full' }).click();
  await expect(app.getByTestId('bill')).toContainText('304 931.51 ₽');
  await expect(app.getByRole('img', { name: 'QR' })).toBeVisible();
  await press(desk, 'Post a repayment');
  await fill(desk, { 'Bank date': '16.03.2027', ...payment(2, '305 000') });
  await expect(desk.getByTestId('preview')).toContainText(/Repaid.*Goes back to the borrower\s*68.49\s₽/);
  await press(desk, 'Credit');
  await expect(app.getByText('There is nothing to pay')).toBeVisible();
});

test('credit staff find a late loan from the overview, and take it through default', async ({
  platform,
  backoffice,
}) => {
  await arrangeIssuedLoan(platform, await addStaff(platform), [rubles(500_000)]);
  await passTo(platform, '2027-05-02');
  const desk = await backoffice(await addStaff(platform, ['credit']));

  await expect(desk.getByTestId('queues').getByRole('button')).toHaveText([
    'Proposals to approve0',
    'Late borrowers to call1',
    'Loan applications0',
    'Restructuring requests0',
    'Funded loans0',
  ]);
  await desk.getByRole('button', { name: /31–60 days.*500\s000\s₽/ }).click();
  await expect(desk).toHaveURL(/status=late-60/);
  await desk.getByRole('cell', { name: '31', exact: true }).click();
  await carryOut(desk, 'Update the holders', { 'What happened': 'A claim was sent' }, 'Publish');
  await expect(desk.getByText('A claim was sent')).toBeVisible();
  await expect(desk.getByRole('button', { name: 'Post a repayment' })).toBeHidden();
  await carryOut(desk, 'Post a default', { Reason: 'Bankruptcy' });
  await expect(desk.getByText('In default since 2 May 2027')).toBeVisible();
  await carryOut(desk, 'End collection');
  await expect(desk.getByText('Collection ended on 2 May 2027')).toBeVisible();
});

test('Welcome shows the statistics, by cohort and explained', async ({ platform, phone }) => {
  const staff = await addStaff(platform);
  await addInvestor(platform, staff);
  await platform.sweep('recomputeStats');
  const app = await phone(null);
  await expect(app.getByTestId('stats-rate')).toContainText('—');

  await arrangeIssuedLoan(platform, staff, [rubles(500_000)]);
  await passTo(platform, '2027-12-25');
  await arrangeIssuedLoan(platform, staff, [rubles(1_500_000)], { rate: 20 });
  await passTo(platform, '2028-01-10');
  await arrangeIssuedLoan(platform, staff, [rubles(500_000)], { rate: 30 });
  await platform.sweep('recomputeStats');

  await expect(app.getByTestId('stats-rate')).toContainText('22.5%');
  await expect(app.getByTestId('stats-issued')).toContainText('2.5M ₽');
  await expect(app.getByTestId('stats-investors')).toHaveText('Investors1');
  await expect(app.getByTestId('stats-default-rate')).toHaveText('25%');
  await app.getByRole('radio', { name: '2028' }).click();
  await expect(app.getByTestId('stats-default-rate')).toHaveText('0%');
  await expect(
    app.getByRole('img', { name: '2027: In default 25%, Overdue 0%. 2028: In default 0%' }),
  ).toBeVisible();
  await press(app, 'How we count');
  await expect(app.getByText('3% means 3 ₽ of every 100 ₽')).toBeVisible();
});

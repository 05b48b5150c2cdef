import { rubles } from '@lepta/domain';
import { bankDetails } from '../dev/driver/fictional';
import { applyForLoan, offerTerms } from '../dev/driver/loans';
import { addBorrower, addStaff, setUpOperator } from '../dev/driver/people';
import { accountFields, carryOut, fill, press } from './support/actions';
import { expect, test } from './support/test';

const tariff = { originationFeePercent: 4, sellerFeePercent: 0 };

test('an application keeps its draft, and the next one starts from its answers', async ({
  platform,
  phone,
}) => {
  const staff = await addStaff(platform);
  await setUpOperator(platform, staff, { tariff });
  const app = await phone(await addBorrower(platform, staff));
  const field = (name: string) => app.getByRole('textbox', { name });

  await press(app, 'Apply for a loan');
  await fill(app, { 'Loan amount': '3 000 000', 'Term, months': '6', Purpose: 'A second oven' });
  await expect(app.getByTestId('calculator')).toContainText('38.7%');
  await press(app, 'Continue');
  await expect(app.getByText('Step 2 of 3')).toBeVisible();
  await press(app, 'Continue');
  await expect(app.getByRole('alert')).toHaveCount(5);

  await press(app, 'Industry: Choose');
  await app.getByRole('radio', { name: 'Manufacturing' }).click();
  await press(app, 'Region: Moscow');
  await field('Search by name').fill('tat');
  await field('Search by name').press('Enter');
  await app.getByRole('radio', { name: 'Loss' }).click();
  await fill(app, { 'Years in business': '4', 'Annual revenue': '48 000 000', 'Annual loss': '150 000' });

  await app.reload();
  await expect(field('Purpose')).toHaveValue('A second oven');
  await press(app, 'Continue');
  await fill(app, { 'Current debt': '0' });
  await press(app, 'Back');
  await expect(field('Term, months')).toHaveValue('6');
  await press(app, 'Continue');
  await expect(field('Current debt')).toHaveValue('0');
  await press(app, 'Continue');
  await expect(app.getByTestId('application-summary')).toContainText('Annual loss150 000 ₽');
  await press(app, 'Send the application');
  await expect(app.getByTestId('my-loan')).toBeVisible();
  const [file] = await platform.store.list(platform.store.collection('loanFiles'));
  expect(file!.declared).toEqual({
    industry: 'manufacturing',
    region: '16',
    yearsInBusiness: 4,
    annualRevenue: rubles(48_000_000),
    annualProfit: rubles(-150_000),
    debt: 0,
  });

  await offerTerms(platform, staff, file!.id, { amount: rubles(1_000_000) });
  await carryOut(app, 'Withdraw the application', {}, 'Withdraw');
  await app.goto('/application');
  await expect(field('Loan amount')).toHaveValue(/3\s000\s000/);
  await press(app, 'Continue');
  await expect(app.getByRole('button', { name: 'Region: Tatarstan' })).toBeVisible();
  await expect(field('Annual loss')).toHaveValue(/150\s000/);

  await fill(app, { 'Annual loss': '70' });
  await app.reload();
  await expect(field('Loan amount')).toHaveValue(/3\s000\s000/);
  await press(app, 'Continue');
  await expect(field('Annual loss')).toHaveValue('70');
});

test('a borrower answers questions, and accepts a smaller sum at its all-in cost', async ({
  platform,
  phone,
  confirmByCode,
}) => {
  const staff = await addStaff(platform);
  await setUpOperator(platform, staff, { tariff });
  const borrower = await addBorrower(platform, staff);
  const loanId = await applyForLoan(platform, borrower, { amount: rubles(12_000_000) });
  for (const question of ['Who is your landlord?', 'Do you lease equipment?'])
    await platform.call(staff, 'askBorrower', { loanId, question });

  const app = await phone(borrower);
  const answers = app.getByRole('textbox', { name: 'Your answer' });
  await answers.first().fill('We own the');
  await answers.last().fill('Two vans');
  await app.getByRole('button', { name: 'Send the answer' }).last().click();
  await expect(app.getByTestId('past-questions')).toContainText(/equipment.*Two vans/);
  await app.reload();
  await expect(answers).toHaveValue('We own the');

  await offerTerms(platform, staff, loanId, { amount: rubles(1_000_000), termMonths: 6 });
  await expect(app.getByTestId('counter-offer')).toContainText(
    /12\s000\s000\s₽for 12 months.*1\s000\s000\s₽for 6 months/,
  );
  await press(app, 'See the terms');
  await expect(app.getByTestId('terms-payout')).toContainText('960 000 ₽');
  await expect(app.getByTestId('all-in')).toContainText('38.7%');
  await fill(app, accountFields(bankDetails('company')));
  await confirmByCode(app, 'Accept the terms');

  await platform.call(staff, 'publishLoan', { loanId });
  await expect(app.getByTestId('past-questions')).toContainText('It no longer needs an answer');
  await expect(answers).toHaveCount(0);
});

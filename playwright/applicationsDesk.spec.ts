import { monthsAskedFor, rubles } from '@lepta/domain';
import { accountOf, addStatement } from '../dev/driver/businessStatement';
import { companyInn, personInn } from '../dev/driver/fictional';
import { acceptTerms, applyForLoan } from '../dev/driver/loans';
import { addBorrower, addStaff, type Client } from '../dev/driver/people';
import { writeStatement } from '../dev/driver/statements';
import { arrangeIssuedLoan, passTo } from '../test/support/servicing';
import { carryOut, cellsOf, fill, offerTerms, press } from './support/actions';
import { expect, test } from './support/test';

/** From April to February, a million comes in each month and 900,000 goes out. */
function steadyStatement(borrower: Client) {
  const own = accountOf(borrower);
  const partner = accountOf({ name: 'ООО «Меридиан»', inn: companyInn() });
  const orders = monthsAskedFor('2027-03-01')
    .slice(1)
    .flatMap((month) => [
      { date: `${month}-10`, payer: partner, payee: own, amount: rubles(1_000_000) },
      { date: `${month}-20`, payer: own, payee: partner, amount: rubles(900_000) },
    ])
    .map((order, index) => ({ ...order, number: String(index + 1), purpose: 'Оплата за товар' }));
  return writeStatement(own.account, { from: '2026-04-01', to: '2027-02-28', opening: 0 }, orders);
}

test('cover follows the typed terms, and the questions and memo outlast the decision', async ({
  platform,
  backoffice,
}) => {
  const [staff, colleague] = [await addStaff(platform), await addStaff(platform, ['credit'])];
  const borrower = await addBorrower(platform, staff);
  await arrangeIssuedLoan(platform, staff, [rubles(500_000)], { borrower });
  const loanId = await applyForLoan(platform, borrower, {
    amount: rubles(1_000_000),
    declared: {
      industry: 'retail',
      region: '77',
      yearsInBusiness: 4,
      annualRevenue: rubles(20_000_000),
      annualProfit: rubles(-150_000),
      debt: 0,
    },
  });
  const desk = await backoffice(staff, { path: '/applications' });
  const [cover, statements] = [desk.getByTestId('cover'), desk.getByTestId('statements')];
  const queued = desk.getByRole('button', { name: borrower.name });
  const memo = desk.getByRole('textbox', { name: 'Findings and risks' });

  await expect(desk.getByText('No statements')).toBeVisible();
  await expect(desk.getByRole('textbox', { name: 'Annual revenue' })).toHaveValue(/^20\s000\s000$/);
  await fill(desk, { 'Yearly rate': '24' });
  await expect(cover).toContainText('at least one whole month');
  await addStatement(platform, borrower, steadyStatement(borrower));
  await expect(statements).toContainText('No statement for Mar 2026');
  await expect(statements).toContainText(/Three largest customers100%.*Меридиан/);
  await expect(desk.getByTestId('declared')).toContainText(/under 80%.*20M.*12M.*60%/);
  // 100,000 over 94,559.60 and 47,279.80.
  await expect(cover).toContainText(/0\.7\D+Under 1\.25.*100\s000.*94\s559\.60.*47\s279\.80/);
  await fill(desk, { 'Loan amount': '500 000', 'Term, months': '24' });
  await expect(cover).toContainText(/1\.35Net inflow.*11 of 12/);
  const understated = desk.getByText(/owes 500\s000\s₽ on Lepta alone/);
  await expect(understated).toBeVisible();
  await fill(desk, { 'Current debt': '500 000' });
  await expect(understated).toBeHidden();

  await carryOut(desk, 'Ask a question', { Question: 'Where is March?' }, 'Send');
  await expect(queued).toContainText('Awaiting an answer');
  const { id: questionId } = (await platform.store.need('loanFiles', loanId)).questions[0]!;
  await platform.call(borrower, 'answerQuestion', { loanId, questionId, answer: 'We opened in April' });
  await expect(desk.getByTestId('questions')).toContainText('We opened in April');
  await expect(queued).toContainText('Answered');

  await memo.fill('One customer');
  await platform.call(colleague, 'saveMemo', { loanId, memo: 'A young account' });
  await expect(cellsOf(desk, 'Findings and risks')).toHaveText(['A young account', 'One customer']);
  await press(desk, 'Keep my edits');
  await press(desk, 'Save the memo');
  await expect(desk.getByText('Memo saved')).toBeVisible();

  await desk.getByRole('radio', { name: 'B', exact: true }).click();
  await press(desk, 'Offer the terms');
  await expect(queued).toContainText('With the borrower');
  await expect(queued).not.toContainText('Answered');
  expect(await platform.store.need('loans', loanId)).toMatchObject({
    amount: rubles(500_000),
    termMonths: 24,
    financials: { annualRevenue: rubles(20_000_000), annualProfit: rubles(-150_000), yearsInBusiness: 4 },
  });

  await acceptTerms(platform, borrower, loanId);
  await platform.call(colleague, 'askBorrower', { loanId, question: 'Who owns the customer?' });
  await press(desk, 'Publish');
  await expect(desk.getByRole('dialog')).toContainText('A question still awaits its answer');
  await press(desk.getByRole('dialog'), 'Cancel');

  await carryOut(desk, 'Reject', { Reason: 'One customer' });
  await desk.goto(`/loans/${loanId}`);
  await press(desk, 'Show the file');
  await expect(memo).toHaveValue('One customer');
  await expect(cellsOf(desk, 'Feb 2027')).toHaveText(['1 000 000', '900 000', '0', '100 000', '0']);
  await expect(desk.getByRole('button', { name: 'Ask a question' })).toBeHidden();

  const treasury = await backoffice(await addStaff(platform, ['treasury']), {
    path: `/loans/${loanId}?file=open`,
  });
  await expect(treasury.getByRole('heading', { name: borrower.name })).toBeVisible();
  await expect(treasury.getByText('Credit file')).toBeHidden();
});

test('a representative’s arrears stand at the top, and an approver sees a smaller offer', async ({
  platform,
  backoffice,
}) => {
  const [staff, colleague] = [await addStaff(platform), await addStaff(platform, ['credit'])];
  const inn = personInn();
  const debtor = await addBorrower(platform, staff, { inn, company: { name: 'Bakery' } });
  await arrangeIssuedLoan(platform, staff, [rubles(500_000)], { borrower: debtor });
  await passTo(platform, '2027-05-13');
  const borrower = await addBorrower(platform, staff, { inn, company: { name: 'Mill' } });
  await applyForLoan(platform, borrower, { amount: rubles(20_000_000) });
  const desk = await backoffice(staff, { path: '/applications' });
  const record = desk.getByTestId('record');

  await expect(record.getByRole('alert')).toBeInViewport();
  await expect(record).toContainText(
    /Another business.*MillNo loans issued.*0 of 2.*Overdue now42 days.*Bakery/,
  );
  await expect(desk.getByTestId('declared')).toContainText('declared nothing');

  await offerTerms(desk, 'C', { 'Loan amount': '21 000 000', 'Term, months': '18', 'Yearly rate': '30' });
  await expect(desk.getByRole('textbox', { name: 'Loan amount' })).toHaveAttribute('aria-invalid', 'true');
  await offerTerms(desk, 'C', { 'Loan amount': '15 000 000' });
  const second = await backoffice(colleague, { path: '/approvals' });
  await expect(cellsOf(second, 'Loan amount')).toHaveText(['20 000 000 ₽', '15 000 000 ₽']);
  await expect(cellsOf(second, 'Term, months')).toHaveText(['12', '18']);
});

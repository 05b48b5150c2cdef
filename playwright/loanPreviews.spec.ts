import { rubles } from '@lepta/domain';
import { repay } from '../dev/driver/money';
import { addBorrower, addStaff, setUpOperator } from '../dev/driver/people';
import type { Platform } from '../dev/driver/platform';
import { importStatement, paidIn, statementFile } from '../dev/driver/statements';
import { arrangeIssuedLoan, passTo } from '../test/support/servicing';
import {
  carryOut,
  cellsOf,
  dismissOutdated,
  exportCsv,
  fill,
  openDesk,
  payment,
  press,
} from './support/actions';
import { expect, test } from './support/test';

/** 500,000 ₽ at 24%, on the day that its first 10,191.78 ₽ of interest falls due. */
async function dueLoan(platform: Platform) {
  const admin = await addStaff(platform);
  const treasurer = await addStaff(platform, ['treasury']);
  await setUpOperator(platform, admin, { approver: treasurer });
  const borrower = await addBorrower(platform, admin);
  const loan = await arrangeIssuedLoan(platform, admin, [rubles(500_000)], {
    borrower,
    scheduleType: 'bullet',
  });
  await passTo(platform, '2027-04-01');
  return { admin, treasurer, borrower, loanId: loan.id, companyName: loan.companyName };
}

test('a reversal shows what the operator covers, and an assignment what it recovers', async ({
  platform,
  backoffice,
}) => {
  const { admin, treasurer, borrower, loanId, companyName } = await dueLoan(platform);
  await repay(platform, admin, loanId, 510_191_78);
  const desk = await backoffice(admin, { path: `/loans/${loanId}?tab=payments` });
  const [dialog, preview] = [desk.getByRole('dialog'), desk.getByTestId('preview')];

  await press(desk, 'Reverse');
  await expect(cellsOf(preview, 'Status')).toHaveText(['Repaid', 'Active']);
  await expect(cellsOf(preview, 'Payoff today')).toHaveText(['0 ₽', '510 191.78 ₽']);
  await expect(preview).toContainText('The operator covers 510 191.78 ₽');
  await fill(dialog, { Reason: 'Mistyped' });
  await expect(preview).toContainText('A second member of staff must approve');
  await press(dialog, 'Reverse');
  await carryOut(await backoffice(treasurer, { path: '/approvals' }), 'Approve');
  await expect(desk.getByTestId('covered')).toContainText('510 191.78 ₽');

  const transfer = paidIn({ name: companyName, inn: borrower.inn }, rubles(12_000), 'Проценты');
  await importStatement(platform, admin, await statementFile(platform, [transfer]));
  await openDesk(desk, 'Payments');
  await press(desk, 'Assign');
  await dialog.getByRole('radio', { name: 'Loan', exact: true }).click();
  await fill(dialog, { Borrower: borrower.inn });
  await dialog.getByRole('button', { name: companyName }).click();
  await dialog.getByRole('radio', { name: '01.03.2027' }).click();
  await expect(preview).toContainText(/Goes to holders\s*0\s₽.*The operator recovers\s*10\s191.78\s₽/);
  await expect(cellsOf(preview, 'On the loan’s account')).toHaveText(['0 ₽', '1 808.22 ₽']);
  await press(dialog, 'Assign');
  await expect(desk.getByText('No unmatched payments')).toBeVisible();

  await desk.goto(`/loans/${loanId}?tab=events`);
  await expect(desk.getByTestId('covered')).toContainText('500 000 ₽');
  expect((await exportCsv(desk)).slice(1, 3)).toEqual([
    '01.03.2027;Loan issued;500000,00;;;;;',
    '01.04.2027;Repayment;12000,00;;10191,78;;1808,22;',
  ]);
});

test('neither a repayment nor a default is posted on figures that a colleague has changed', async ({
  platform,
  backoffice,
}) => {
  const { admin, loanId } = await dueLoan(platform);
  await passTo(platform, '2027-04-11');
  const desk = await backoffice(admin, { path: `/loans/${loanId}` });
  const [dialog, preview] = [desk.getByRole('dialog'), desk.getByTestId('preview')];

  await press(desk, 'Post a repayment');
  await expect(preview).toContainText(/In arrears\s*10\s191.78\s₽/);
  await fill(dialog, { 'Bank date': '12.04.2027', ...payment(1, '4 000') });
  await expect(preview.getByRole('alert')).toBeVisible();
  await fill(dialog, { 'Bank date': '11.04.2027' });
  await expect(preview).toContainText('It is 6 191.78 ₽ short');
  await repay(platform, admin, loanId, rubles(1000));
  await dismissOutdated(desk, 'Credit');

  await press(desk, 'Post a repayment');
  await expect(cellsOf(preview, 'In arrears')).toHaveText(['9 191.78 ₽', '5 191.78 ₽']);
  await press(dialog, 'Credit');
  await expect(desk.getByText('Payment credited')).toBeVisible();

  await press(desk, 'Post a default');
  await expect(preview).toContainText(/Goes to holders\s*5\s000\s₽/);
  await repay(platform, admin, loanId, rubles(500));
  await dismissOutdated(desk, 'Post a default');
  await press(desk, 'Post a default');
  await expect(cellsOf(preview, 'Status')).toHaveText(['Overdue', 'Default']);
  await expect(cellsOf(preview, 'Principal left')).toHaveText(['500 000 ₽', '494 500 ₽']);
  await fill(dialog, { Reason: 'Bankruptcy' });
  await press(dialog, 'Post a default');
  await expect(dialog).toBeHidden();
  await expect(desk.getByText('494 500 ₽')).toBeVisible();
});

import { rubles } from '@lepta/domain';
import { bankDetails } from '../dev/driver/fictional';
import { enterPayment } from '../dev/driver/money';
import { addInvestor, addStaff, setUpOperator } from '../dev/driver/people';
import { importStatement, statementFile } from '../dev/driver/statements';
import { bankCharge } from '../test/support/reports';
import { arrangeIssuedLoan, passTo } from '../test/support/servicing';
import { accountFields, carryOut, cellsOf, fill, openDesk, press, savedBy } from './support/actions';
import { expect, test } from './support/test';

test('a treasurer closes last month, saves it, and pays the fees out', async ({ platform, backoffice }) => {
  const staff = await addStaff(platform);
  const colleague = await addStaff(platform, ['treasury']);
  await setUpOperator(platform, staff, { approver: colleague });
  const investor = await addInvestor(platform, staff);
  await platform.call(staff, 'saveTariff', { originationFeePercent: 2, sellerFeePercent: 0 });
  await enterPayment(platform, staff, { to: 'operator', amount: rubles(500_000) });
  await arrangeIssuedLoan(platform, staff, [[investor, rubles(500_000)]]);
  await passTo(platform, '2027-03-31');
  await importStatement(platform, staff, await statementFile(platform, [bankCharge(rubles(990))]));
  await passTo(platform, '2027-04-01');

  const desk = await backoffice(colleague, { path: '/reports' });
  await desk.getByText('Last month').click();
  await expect(desk.getByTestId('fee-income')).toContainText(/10\s000\s₽/);
  await expect(desk.getByText('The period is closed')).toBeVisible();
  await expect(cellsOf(desk, 'Unexplained difference')).toHaveText([/^0\s₽/]);
  const file = await savedBy(desk, () => press(desk, 'Export the report as CSV'));
  expect(file.name).toBe('report-2027-03-01-2027-03-31.csv');
  expect(file.bytes.toString().split('\r\n')).toEqual(
    expect.arrayContaining([
      'Bank account;0,00;500000,00;490990,00;9010,00',
      'Bank charges and other debits;-990,00',
      'Issued;0;1;1',
    ]),
  );

  await desk.getByText('Other dates').click();
  await expect(desk).toHaveURL(/from=01.03.2027/);
  await expect(desk.getByTestId('fee-income')).toContainText(/10\s000\s₽/);

  await press(desk, 'Enter an account for fees');
  await carryOut(desk, 'Set the account', accountFields(bankDetails('company', 77)), 'Send for approval');
  const { store } = platform;
  const [proposal] = await store.list(store.collection('approvals').where('status', '==', 'pending'));
  await platform.call(staff, 'approveProposal', { approvalId: proposal.id });

  await openDesk(desk, 'Reports');
  await press(desk, 'Pay out fees');
  const dialog = desk.getByRole('dialog');
  await fill(dialog, { Amount: '10 000' });
  await press(dialog, 'Queue the payout');
  await expect(dialog).toContainText(/the operator’s funds, which are only 9\s010\s₽/);
  await fill(dialog, { Amount: '9 010' });
  await press(dialog, 'Queue the payout');
  await expect(cellsOf(desk, 'Paid out to the operator')).toHaveText([/9\s010\s₽/]);
});

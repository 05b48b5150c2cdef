import { rubles } from '@lepta/domain';
import { bankDetails } from '../dev/driver/fictional';
import { deposit, saveAccount } from '../dev/driver/money';
import { addBorrower, addInvestor, addStaff, setUpOperator } from '../dev/driver/people';
import { arrangeFundedLoan } from '../test/support/servicing';
import { carryOut, dismissOutdated, press } from './support/actions';
import { expect, test } from './support/test';

test('a batch takes no payout that arrived unseen, and is not exported twice unawares', async ({
  platform,
  backoffice,
}) => {
  const { store } = platform;
  const [admin, treasurer] = [await addStaff(platform), await addStaff(platform, ['treasury'])];
  await setUpOperator(platform, admin, { approver: treasurer });
  const investor = await addInvestor(platform, admin);
  await deposit(platform, admin, investor, rubles(5000));
  await saveAccount(platform, investor);
  await platform.confirm(investor, 'withdraw', { amount: rubles(1200) });
  const desk = await backoffice(treasurer, { path: '/payouts' });

  await press(desk, 'Create a batch');
  await platform.confirm(investor, 'withdraw', { amount: rubles(3000) });
  await expect(desk.getByText('3 000 ₽', { exact: true })).toBeVisible();
  await expect(desk.getByRole('dialog')).toContainText('1 payout of 1 200 ₽');
  await press(desk.getByRole('dialog'), 'Create a batch');
  await expect(desk.getByText('This payout is in a batch that awaits approval')).toBeVisible();
  const [{ id: approvalId, subjectId: batchId }] = await store.list(
    store.collection('approvals').where('status', '==', 'pending'),
  );
  await platform.call(admin, 'approveProposal', { approvalId });
  expect(await store.list(store.collection('payouts').orderBy('amount'))).toMatchObject([
    { amount: rubles(1200), status: 'batched' },
    { amount: rubles(3000), status: 'queued' },
  ]);

  await desk.getByRole('radio', { name: 'Batches' }).click();
  await press(desk, 'Export for the bank');
  await platform.call(admin, 'exportBatch', { batchId });
  await dismissOutdated(desk, 'Export for the bank');

  await press(desk, 'Create a batch');
  await expect(desk.getByRole('dialog')).toContainText('1 payout of 3 000 ₽');
});

test('a loan is not paid to an account that changed under the dialog', async ({ platform, backoffice }) => {
  const staff = await addStaff(platform);
  const borrower = await addBorrower(platform, staff);
  const { id: loanId } = await arrangeFundedLoan(platform, staff, [rubles(500_000)], { borrower });
  const desk = await backoffice(staff, { path: `/loans/${loanId}` });

  await press(desk, 'Order the payout');
  await platform.confirm(borrower, 'changePayoutAccount', { loanId, account: bankDetails('company') });
  await dismissOutdated(desk, 'Order the payout');

  await carryOut(desk, 'Order the payout');
  await expect(desk.getByText('The payout is ordered')).toBeVisible();
});

test('saving roles does not restore one that a colleague has just revoked', async ({
  platform,
  backoffice,
}) => {
  const [admin, colleague] = [await addStaff(platform), await addStaff(platform)];
  const { id: staffId } = await addStaff(platform, ['treasury'], { name: 'Vera' });
  const desk = await backoffice(admin, { path: '/staff' });
  const addCredit = () => desk.getByRole('checkbox', { name: 'Credit' }).click();

  await press(desk.getByRole('row', { name: /Vera/ }), 'Change roles');
  await addCredit();
  await platform.call(colleague, 'setStaffRoles', { staffId, roles: [] });
  await expect(desk.getByTestId('conflict')).toContainText('A colleague has saved other values');
  await expect(desk.getByRole('button', { name: 'Save' })).toBeDisabled();
  await press(desk, 'Take theirs');

  await addCredit();
  await press(desk, 'Save');
  await expect(desk.getByTestId('proposal')).toContainText('Credit');
  await expect(desk.getByTestId('proposal')).not.toContainText('Treasury');
});

import { loanQueue, MINUTE, rubles } from '@lepta/domain';
import { addBorrower, addInvestor, addStaff, setUpOperator } from '../dev/driver/people';
import { arrangeLoan } from '../test/support/loans';
import { arrangeFundedLoan, arrangeIssuedLoan, passTo } from '../test/support/servicing';
import { carryOut, cellsOf, exportCsv, fill, openDesk, payment, press } from './support/actions';
import { expect, test } from './support/test';

test('the loan book is sorted and searched, a funded loan is cancelled, and a stuck job shows', async ({
  platform,
  backoffice,
}) => {
  const staff = await addStaff(platform);
  const investor = await addInvestor(platform, staff);
  const borrower = await addBorrower(platform, staff);
  const small = await arrangeFundedLoan(platform, staff, [[investor, rubles(500_000)]], { borrower });
  await arrangeFundedLoan(platform, staff, [rubles(700_000)]);
  const desk = await backoffice(staff, { path: '/loans?sort=amount' });
  const rows = desk.locator('tbody tr');

  await expect(rows).toContainText(['500 000 ₽', '700 000 ₽']);
  await press(desk, 'Amount');
  await expect(rows).toContainText(['700 000 ₽', '500 000 ₽']);
  await fill(desk, { Search: borrower.inn });
  await expect(rows).toHaveText([/500\s000/]);
  await rows.getByRole('link').click();
  await expect(desk.getByRole('link', { name: investor.name })).toBeVisible();
  expect((await exportCsv(desk))[1]).toBe(`${investor.name};By hand;01.03.2027;500000,00`);
  await carryOut(desk, 'Cancel the loan', { Reason: 'Forged accounts' });
  await expect(desk.getByText('Staff cancelled the loan')).toBeVisible();

  await platform.backend.finishJobs();
  const jobs = platform.store.collection('jobs');
  const [job] = await platform.store.list(jobs.where('queue', '==', loanQueue(small.id)));
  await jobs
    .doc(job!.id)
    .update({ status: 'pending', processed: 1, total: 4, touchedAt: job!.touchedAt - 5 * MINUTE });
  await expect(desk.getByTestId('jobs')).toContainText(/Stuck.*1 of 4/);
  await openDesk(desk, 'Overview');
  await expect(desk.getByTestId('jobs')).toContainText(/Stuck.*Open the loan.*1 of 4/);
  await desk.setViewportSize({ width: 390, height: 844 });
  const age = desk.getByText(/^last step/);
  const linesOfAge = () =>
    age.evaluate((text) => Math.round(text.clientHeight / parseFloat(getComputedStyle(text).lineHeight)));
  await expect.poll(linesOfAge).toBe(1);
  await jobs.doc(job!.id).set(job!);
});

test('a recovery over a million needs a second approver, and its excess is returned', async ({
  platform,
  backoffice,
}) => {
  const admin = await addStaff(platform);
  const treasurer = await addStaff(platform, ['treasury']);
  await setUpOperator(platform, admin, { approver: treasurer });
  const { id: loanId, companyName } = await arrangeIssuedLoan(platform, admin, [rubles(1_000_000)]);
  await passTo(platform, '2027-04-05');
  await platform.call(admin, 'postDefault', { loanId, reason: 'Bankruptcy' });

  const desk = await backoffice(treasurer, { path: `/loans/${loanId}` });
  await carryOut(desk, 'Post a recovery', payment(2, '1 000'), 'Credit');
  await expect(desk.getByText('999 000 ₽')).toBeVisible();

  await desk.goto('/payments');
  const dialog = desk.getByRole('dialog');
  await press(desk, 'Confirm a deposit');
  await dialog.getByRole('radio', { name: 'Loan', exact: true }).click();
  await fill(dialog, { Borrower: (await platform.store.need('loanFiles', loanId)).reference! });
  await dialog.getByRole('button', { name: companyName }).click();
  await dialog.getByRole('radio', { name: '01.03.2027' }).click();
  await fill(dialog, payment(1, '1 200 000'));
  await press(dialog, 'Credit');
  await expect(dialog).toBeHidden();
  const second = await backoffice(admin, { path: '/approvals' });
  await press(second, 'Approve');
  await expect(cellsOf(second, 'Status')).toHaveText(['Default', 'Repaid']);
  await expect(second.getByTestId('preview')).toContainText('Goes back to the borrower');
  await press(second.getByRole('dialog'), 'Approve');

  await openDesk(desk, 'Payouts');
  await carryOut(desk, 'Mark as failed', { Reason: 'The bank is down' });
  await desk.goto(`/loans/${loanId}?tab=payments`);
  await expect(desk.getByText('Repaid on 5 Apr 2027')).toBeVisible();
  expect((await exportCsv(desk))[1]).toContain(';1200000,00;');
  await carryOut(desk, 'Return the excess');
  await expect(desk.getByText('Excess to return')).toBeHidden();
});

test('credit staff stop a raise, and see when a funded loan must be paid out', async ({
  platform,
  backoffice,
}) => {
  const admin = await addStaff(platform);
  const raising = await arrangeLoan(platform, admin, await addBorrower(platform, admin));
  const funded = await arrangeFundedLoan(platform, admin, [rubles(500_000)]);
  const desk = await backoffice(await addStaff(platform, ['credit']), { path: `/loans/${raising.id}` });

  await press(desk, 'Stop fundraising');
  await fill(desk, { Reason: 'x'.repeat(301) });
  await press(desk.getByRole('dialog'), 'Stop fundraising');
  await expect(desk.getByText('Use at most 300 characters')).toBeVisible();
  await press(desk, 'Cancel');
  await carryOut(desk, 'Stop fundraising', { Reason: 'Forged accounts' });
  await expect(desk.getByRole('status').filter({ hasText: 'Staff cancelled' })).toContainText(
    'Forged accounts',
  );

  await desk.goto(`/loans/${funded.id}`);
  await expect(desk.getByText('unless its payout is ordered by 11 Mar 2027')).toBeVisible();
});

test('arrears age from the pay-by day', async ({ platform, backoffice }) => {
  const staff = await addStaff(platform);
  await passTo(platform, '2027-03-03');
  // Due on Saturday 3 April, so 32 days ago, and to be paid by Monday.
  await arrangeIssuedLoan(platform, staff, [rubles(500_000)]);
  await passTo(platform, '2027-05-05');
  const desk = await backoffice(staff, { path: '/loans?status=late-30' });

  await expect(desk.locator('tbody tr')).toHaveText([/05\.04\.2027\s*30$/]);
  await desk.getByRole('combobox', { name: 'Status' }).selectOption('late-60');
  await expect(desk.getByText('Nothing found')).toBeVisible();
  await platform.passDays(1);
  await desk.reload();
  await expect(desk.locator('tbody tr')).toHaveText([/05\.04\.2027\s*31$/]);
});

import { rubles } from '@lepta/domain';
import { repay } from '../dev/driver/money';
import { addBorrower, addStaff } from '../dev/driver/people';
import type { Platform } from '../dev/driver/platform';
import { readLoanState } from '../dev/driver/servicing';
import { arrangeIssuedLoan, passTo } from '../test/support/servicing';
import { carryOut, cellsOf, dismissOutdated, fill, openDesk, press } from './support/actions';
import { expect, test } from './support/test';

/** 10,191.78 ₽ of interest fell due on 1 April. Ten days at 0.1% make a charge of 101.92 ₽. */
async function lateLoan(platform: Platform) {
  const admin = await addStaff(platform, ['admin'], { name: 'Anna' });
  const credit = await addStaff(platform, ['credit'], { name: 'Kirill' });
  const borrower = await addBorrower(platform, admin);
  const loan = await arrangeIssuedLoan(platform, admin, [rubles(500_000)], {
    borrower,
    scheduleType: 'bullet',
  });
  await passTo(platform, '2027-04-11');
  return { admin, credit, borrower, loanId: loan.id, companyName: loan.companyName };
}

test('a request becomes a proposal, an offer and a new schedule', async ({ platform, backoffice }) => {
  const { admin, credit, borrower, loanId, companyName } = await lateLoan(platform);
  await platform.call(borrower, 'askRestructuring', {
    loanId,
    months: 24,
    holidayMonths: 3,
    reason: 'A fire',
  });
  const desk = await backoffice(credit);
  const dialog = desk.getByRole('dialog');

  await desk.getByRole('button', { name: /Restructuring requests\s*1/ }).click();
  await expect(desk.getByTestId('restructuring')).toContainText('A fire');
  await press(desk, 'Propose a new schedule');
  await expect(cellsOf(dialog, 'Installments left')).toHaveText(['12', '24']);
  await fill(dialog, { 'New term': '3', Reason: 'Insured, and trading again' });
  await press(dialog, 'Send for approval');
  await expect(dialog).toContainText('Enter from 0 to 2');
  await fill(dialog, { 'New term': '18' });
  await expect(dialog).not.toContainText('Enter from');
  await expect(dialog.getByRole('table', { name: 'New schedule' }).locator('tbody tr')).toHaveCount(18);
  // Due on 1 May, a Saturday before a day off, with 61 days of interest.
  await expect(cellsOf(dialog, '04.05.2027')).toHaveText(['0 ₽', '20 054.79 ₽', '20 054.79 ₽']);
  await dialog.getByRole('textbox', { name: 'New term' }).press('Enter');
  await expect(desk.getByTestId('proposal')).toContainText('Another member of staff must approve this');
  await expect(desk.getByRole('button', { name: 'Approve', exact: true })).toBeHidden();

  const second = await backoffice(admin);
  await expect(second.getByRole('link', { name: 'Approvals' })).toContainText('1');
  await openDesk(second, 'Approvals');
  await expect(second.getByTestId('proposal')).toContainText(/Insured, and trading again.*Kirill · 11\sApr/);
  await expect(cellsOf(second, 'Last due date')).toHaveText(['01.03.2028', '01.10.2028']);
  await carryOut(second, 'Approve');
  await expect(second.getByText('Nothing to approve')).toBeVisible();
  await expect(second.getByRole('link', { name: 'Approvals' })).not.toContainText('1');
  await openDesk(second, 'Audit trail');
  await expect(second.getByRole('row', { name: 'Proposed: Restructuring' })).toContainText(
    'New term, months: 18',
  );
  await press(second, 'Approved: Restructuring');
  await expect(second.getByRole('dialog')).toContainText(new RegExp(`${companyName}.*Proposed by\\s*Kirill`));
  await second.getByRole('dialog').getByRole('link', { name: 'Restructuring' }).click();
  await expect(second.getByRole('dialog')).toContainText(/Approved.*Closed by\s*Anna/);

  await desk.getByRole('radio', { name: 'On offer' }).click();
  await desk.getByRole('cell', { name: '25.04.2027' }).click();
  await expect(desk.getByTestId('restructuring')).toContainText(
    'On offer to the borrower through 25 Apr 2027',
  );
  await platform.confirm(borrower, 'acceptRestructuring', { loanId });
  await expect(desk.getByText('Restructured', { exact: true })).toBeVisible();
  await expect(desk.getByTestId('next-payment')).toContainText(/4\sMay\s2027.*20\s054.79/);
  await expect(desk.locator('tbody tr')).toHaveCount(18);
  await desk.getByRole('radio', { name: '1. Issue' }).click();
  await expect(desk.getByText('A later version replaced this one')).toBeVisible();
  await expect(desk.locator('tbody tr')).toHaveCount(12);
});

test('a waiver that a repayment overtakes lapses, and is proposed again', async ({
  platform,
  backoffice,
}) => {
  const { admin, credit, loanId } = await lateLoan(platform);
  const desk = await backoffice(credit, { path: `/loans/${loanId}` });
  const propose = (Amount: string) =>
    carryOut(desk, 'Waive the charge', { Amount, Reason: 'The bank’s fault' }, 'Send for approval');

  await expect(desk.getByTestId('late-charge')).toContainText('101.92 ₽');
  await press(desk, 'Waive the charge');
  await fill(desk, { Amount: '102', Reason: 'Too much' });
  await expect(desk.getByRole('dialog')).toContainText('Enter from 0.01 ₽ to 101.92 ₽');
  await desk.keyboard.press('Escape');
  await propose('100');

  const second = await backoffice(admin, { path: '/approvals' });
  await expect(cellsOf(second, 'Late charge')).toHaveText(['101.92 ₽', '1.92 ₽']);
  await press(second, 'Approve');
  await repay(platform, admin, loanId, rubles(5000));
  await press(second.getByRole('dialog'), 'Approve');
  for (const page of [second, desk])
    await expect(page.getByTestId('lapsed')).toContainText(/the proposal has lapsed.*Nothing was done/);
  await expect(second.getByText('Proposal approved')).toBeHidden();
  expect((await readLoanState(platform, loanId)).lateCharge).toBe(101_92);

  await propose('1');
  await expect(desk.getByTestId('lapsed')).toBeHidden();
  await press(second, 'Approve');
  await carryOut(desk, 'Take back');
  await expect(second.getByRole('dialog')).toBeHidden();
  await expect(second.getByTestId('left-queue')).toContainText(/Taken back.*Kirill/);
  await propose('90');
  await second.getByRole('button', { name: /Kirill/ }).click();
  await carryOut(second, 'Decline');
  await propose('50');
  await carryOut(second, 'Approve');
  await expect(desk.getByTestId('late-charge')).toContainText('51.92 ₽');
  await second.getByRole('radio', { name: 'Decisions' }).click();
  await expect(second.locator('tbody tr')).toContainText(['Approved', 'Declined', 'Taken back', 'Lapsed']);
});

test('declining a request does not take back the offer that a colleague has just made', async ({
  platform,
  backoffice,
}) => {
  const { admin, credit, borrower, loanId } = await lateLoan(platform);
  const term = { loanId, months: 18, holidayMonths: 0, reason: 'A fire' };
  await platform.call(borrower, 'askRestructuring', term);
  const proposed = await platform.call(credit, 'proposeRestructuring', term);
  const desk = await backoffice(credit, { path: `/loans/${loanId}` });
  const talks = () => platform.store.need('restructurings', loanId);

  await press(desk, 'Decline the request');
  await platform.call(admin, 'approveProposal', proposed);
  await dismissOutdated(desk, 'Take back the offer');
  await carryOut(desk, 'Take back the offer', { Reason: 'New debts' });
  expect(await talks()).toMatchObject({ status: 'declined', reason: 'New debts' });

  await platform.call(borrower, 'askRestructuring', term);
  await openDesk(desk, 'Restructurings');
  await carryOut(desk, 'Decline the request', { Reason: 'Nothing is new' });
  await expect(desk.getByText('No requests')).toBeVisible();
  expect(await talks()).toMatchObject({ status: 'declined', reason: 'Nothing is new' });
});

import { applyForLoan, offerTerms } from '../dev/driver/loans';
import { addApplicant, addBorrower, addStaff, setUpOperator } from '../dev/driver/people';
import { carryOut, cellsOf, fill, openDesk, press } from './support/actions';
import { expect, test } from './support/test';

test('typed terms stay with their application, whatever the borrower or a colleague does', async ({
  platform,
  backoffice,
}) => {
  const [staff, colleague] = [await addStaff(platform), await addStaff(platform)];
  const apply = async (name: string) => {
    const borrower = await addBorrower(platform, staff, { company: { name } });
    return { borrower, loanId: await applyForLoan(platform, borrower) };
  };
  const [bakery, dairy, mill] = [await apply('Bakery'), await apply('Dairy'), await apply('Mill')];
  const desk = await backoffice(staff, { path: '/applications' });
  const rate = desk.getByRole('textbox', { name: 'Yearly rate' });
  const [left, conflict] = [desk.getByTestId('left-queue'), desk.getByTestId('conflict')];
  const open = (name: string) => desk.getByRole('button', { name }).click();

  await rate.fill('31');
  await platform.call(bakery.borrower, 'withdrawApplication', { loanId: bakery.loanId });
  await expect(left).toContainText(/Bakery.*The borrower withdrew the application/);
  await expect(rate).toBeHidden();
  await desk.reload();
  await expect(left).toContainText('Bakery');

  await open('Dairy');
  await expect(rate).toHaveValue('');
  await rate.fill('27');
  await offerTerms(platform, colleague, dairy.loanId, { rate: 24 });
  await expect(cellsOf(conflict, 'Yearly rate')).toHaveText(['24', '27']);
  await expect(desk.getByRole('button', { name: 'Change the terms' })).toBeDisabled();
  await press(desk, 'Keep my edits');
  await press(desk, 'Change the terms');
  await expect(desk.getByText('Terms sent to the borrower')).toBeVisible();
  await expect(conflict).toBeHidden();
  expect(await platform.store.need('loans', dairy.loanId)).toMatchObject({ rate: 27, rating: 'BBB' });

  await rate.fill('28');
  await open('Mill');
  await offerTerms(platform, colleague, dairy.loanId, { rate: 25 });
  await offerTerms(platform, colleague, mill.loanId, { rate: 22 });
  await expect(rate).toHaveValue('22');
  await open('Dairy');
  await expect(cellsOf(conflict, 'Yearly rate')).toHaveText(['25', '28']);
  await press(desk, 'Take theirs');
  await expect(rate).toHaveValue('25');

  await carryOut(desk, 'Reject', { Reason: 'Too much debt' });
  await expect(desk.getByRole('link', { name: 'Mill' }).first()).toBeVisible();

  await desk.goto('/applications?item=no/such');
  await expect(desk.getByText('There is no such record')).toBeVisible();
  await desk.goto(`/applications?item=${dairy.loanId}`);
  await expect(left).toContainText(/Dairy.*Too much debt/);
  await left.getByRole('link').click();
  await expect(desk).toHaveURL(`/loans/${dairy.loanId}`);
});

test('on a phone, staff decide a check, merge a tariff and close an overtaken proposal', async ({
  platform,
  backoffice,
}) => {
  const [admin, colleague] = [await addStaff(platform), await addStaff(platform)];
  const { tariff } = await setUpOperator(platform, admin, { approver: colleague });
  const client = await addApplicant(platform, 'investor');
  const next = await addApplicant(platform, 'investor', { fullName: 'Иванов Иван' });
  const { id: staffId } = await addStaff(platform, ['treasury'], { name: 'Vera' });
  await platform.call(colleague, 'setStaffRoles', { staffId, roles: ['treasury', 'credit'] });
  await platform.call(colleague, 'setStaffRoles', { staffId, roles: [] });
  const desk = await backoffice(admin, { viewport: { width: 320, height: 844 } });
  const goTo = async (name: string) => {
    await press(desk, 'Desks');
    await openDesk(desk, name);
  };

  await goTo('Identity checks');
  await desk.getByRole('button', { name: client.name }).click();
  await expect(desk.getByRole('button', { name: 'Approve' })).toBeInViewport();
  await carryOut(desk, 'Approve');
  await expect(desk.getByRole('button', { name: next.name })).toBeInViewport();
  expect(await platform.store.need('users', client.id)).toMatchObject({ kycStatus: 'approved' });

  await goTo('Settings');
  await press(desk, 'Edit the tariff');
  await fill(desk, { 'Origination fee': '3' });
  await platform.call(colleague, 'saveTariff', { ...tariff, sellerFeePercent: 2 });
  await press(desk, 'Keep my edits');
  await press(desk, 'Save');
  await expect(desk.getByText('Tariff saved')).toBeVisible();
  expect((await platform.store.need('settings', 'operator')).tariff).toMatchObject({
    originationFeePercent: 3,
    sellerFeePercent: 2,
  });

  await goTo('Approvals');
  await desk.getByRole('button', { name: /Vera.*Out of date/ }).click();
  await expect(desk.getByRole('button', { name: 'Approve' })).toBeDisabled();
  const { x, width } = await cellsOf(desk, 'Roles').last().boundingBox();
  expect(x + width, 'The right edge of the proposed value').toBeLessThan(290);
  await carryOut(desk, 'Decline');
  await expect(desk.getByText('Nothing to approve')).toBeVisible();

  await goTo('Payments');
  await press(desk, 'Confirm a deposit');
  await fill(desk, { Amount: '500' });
  await desk.setViewportSize({ width: 932, height: 430 });
  await expect(desk.getByText('Loan book')).toBeVisible();
  await expect(desk.getByRole('textbox', { name: 'Amount' })).toHaveValue('500');
});

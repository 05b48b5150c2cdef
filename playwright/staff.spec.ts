import { bankDetails } from '../dev/driver/fictional';
import { addApplicant, addInvestor, addStaff, register, setUpOperator } from '../dev/driver/people';
import { importStatement, paidIn, statementFile } from '../dev/driver/statements';
import { carryOut, exportCsv, press } from './support/actions';
import { expect, test } from './support/test';

test('roles open desks and passports, and revoking them closes both at once', async ({
  platform,
  backoffice,
}) => {
  const admin = await addStaff(platform);
  const investor = await addInvestor(platform, admin);
  const colleague = await addStaff(platform);
  await register(platform, 'investor', 'vera@lepta.test');
  const adminDesk = await backoffice(admin, { path: '/staff' });
  const dialog = adminDesk.getByRole('dialog');
  const toggleRoles = async (...roles: string[]) => {
    await adminDesk.getByRole('row', { name: /Vera/ }).getByRole('button', { name: 'Change roles' }).click();
    for (const name of roles) await dialog.getByRole('checkbox', { name }).click();
    await press(dialog, 'Save');
  };
  const approve = async () => {
    await expect(adminDesk.getByTestId('proposal')).toBeVisible();
    const [{ id }] = await platform.store.list(
      platform.store.collection('approvals').where('status', '==', 'pending'),
    );
    await platform.call(colleague, 'approveProposal', { approvalId: id });
    await expect(adminDesk.getByTestId('proposal')).toBeHidden();
  };

  await press(adminDesk, 'Add a member');
  await dialog.getByLabel('Name').fill('Vera');
  await press(dialog, 'Add');
  await expect(dialog.getByText('Choose an option')).toBeVisible();
  await dialog.getByRole('checkbox', { name: 'Treasury' }).click();
  await dialog.getByLabel('E-mail or phone').fill('Vera@lepta.test');
  await adminDesk.keyboard.press('Enter');
  await dialog.getByRole('checkbox', { name: 'Close this client’s account' }).click();
  await press(dialog, 'Add');
  await approve();

  const desk = await backoffice('vera@lepta.test', { path: `/clients/${investor.id}` });
  await expect(desk.getByText(investor.inn)).toBeVisible();
  await expect(desk.getByText('Passport series')).toBeHidden();
  await expect(desk.getByRole('link', { name: 'Identity checks' })).toBeHidden();

  await toggleRoles('Compliance');
  await approve();
  await expect(desk.getByText('Passport series')).toBeVisible();
  await expect(desk.getByRole('link', { name: 'Identity checks' })).toBeVisible();

  await toggleRoles('Compliance', 'Treasury');
  await expect(desk.getByText('This account has no access')).toBeVisible();

  await toggleRoles('Treasury');
  await approve();
  await expect(desk.getByText('Your session has ended')).toBeVisible();
  await expect(desk.getByTestId('identifier')).toBeVisible();
});

test('the audit trail leads to a statement only those who may open it', async ({ platform, backoffice }) => {
  const admin = await addStaff(platform);
  await setUpOperator(platform, admin);
  const transfer = paidIn(await addInvestor(platform, admin), 100_000, 'No reference');
  await importStatement(platform, admin, await statementFile(platform, [transfer]));

  for (const [staff, links] of [
    [admin, 2],
    [await addStaff(platform, ['compliance']), 0],
  ] as const) {
    const desk = await backoffice(staff, { path: '/audit-trail' });
    await expect(desk.getByRole('row', { name: 'kl_to_1c.txt' })).toHaveCount(2);
    await expect(desk.getByRole('link', { name: 'kl_to_1c.txt' })).toHaveCount(links);
  }
});

test('clients are paged, exported, found, opened by keyboard and frozen', async ({
  platform,
  backoffice,
}) => {
  const staff = await addStaff(platform, ['compliance']);
  const hostile = await addInvestor(platform, staff, { company: { name: '=1+1;"<b>Рога</b>' } });
  const investor = await addInvestor(platform, staff, {
    fullName: 'Семёнова Вера',
    identifier: '+79000005678',
  });
  await Promise.all(Array.from({ length: 26 }, () => register(platform, 'borrower')));
  const desk = await backoffice(staff, { path: '/clients' });
  const names = desk.getByRole('rowheader');

  await expect(desk.getByText('Showing 25 of 28')).toBeVisible();
  const lines = await exportCsv(desk);
  expect(lines).toHaveLength(29);
  expect(lines.at(-1)).toContain(`"'=1+1;""<b>Рога</b>";Investor`);
  await press(desk, 'Show more');
  await expect(names).toHaveCount(28);

  await desk.getByLabel('Role').selectOption('investor');
  await press(desk, 'Registered');
  await expect(desk).toHaveURL(/role=investor&sort=createdAt/);
  await desk.reload();
  await expect(names).toHaveText([hostile.name, investor.name]);

  for (const [text, found] of [
    ['вера семен', investor],
    [hostile.inn, hostile],
    ['8 (900) 000-56-78', investor],
    [hostile.reference.toLowerCase().replaceAll('-', ' '), hostile],
    ['56-78', investor],
    [`ИНН ${hostile.inn}`, hostile],
  ] as const) {
    await desk.getByLabel('Search').fill(text);
    await expect(names).toHaveText([found.name]);
  }

  await desk.getByLabel('Search').clear();
  await expect(names).toHaveCount(2);
  await desk.getByRole('link', { name: hostile.name }).press('ArrowDown');
  await desk.keyboard.press('Enter');
  await carryOut(desk, 'Freeze', { Reason: 'A court order' });
  await expect(desk.getByText('Frozen', { exact: true })).toBeVisible();

  await expect(desk.getByTestId('limit')).toContainText(/Left this year\s*600\s000/);
  await desk.getByRole('radio', { name: 'Staff actions' }).click();
  await expect(names).toHaveText(['Account frozen', 'Identity check approved']);
  await expect(desk.getByRole('row', { name: /Account frozen/ })).toContainText('A court order');
  expect((await exportCsv(desk))[1]).toMatch(
    new RegExp(`^Account frozen;${investor.name};;Reason: A court order · Frozen: No → Yes;.*${investor.id}`),
  );
});

test('a search that leaves clients out says so, wherever it is made', async ({ platform, backoffice }) => {
  const namesake = () => addApplicant(platform, 'investor', { fullName: 'Иванов Иван' });
  for (let each = 0; each < 30; each++) await namesake();
  const desk = await backoffice(await addStaff(platform), { path: '/clients?q=Иванов' });
  const warning = desk.getByText('More than 30 clients match');
  await expect(desk.getByText('Showing 25 of 30')).toBeVisible();
  await expect(warning).toBeHidden();

  await namesake();
  await expect(warning).toBeInViewport();
  await desk.goto('/loans?q=Иванов');
  await expect(warning).toBeInViewport();
  await desk.goto('/payments');
  await press(desk, 'Confirm a deposit');
  await desk.getByLabel('Investor').fill('Иванов');
  await expect(warning).toBeInViewport();
});

test('the operator’s bank details change only after a second approval', async ({ platform, backoffice }) => {
  const admin = await addStaff(platform);
  const approver = await addStaff(platform, ['treasury']);
  const { bank } = await setUpOperator(platform, admin, { approver });
  const { account } = bankDetails('company');

  const first = await backoffice(admin, { path: '/settings' });
  await carryOut(first, 'Change bank details', { 'Account number': account }, 'Send for approval');
  await expect(first.getByRole('button', { name: 'Take back' })).toBeVisible();
  await expect(first.getByRole('row', { name: account })).toContainText(bank.account);

  const second = await backoffice(approver, { path: '/settings' });
  await carryOut(second, 'Approve');
  await expect(first.getByText(bank.account)).toHaveCount(0);
  await expect(first.getByText(account)).toBeVisible();
});

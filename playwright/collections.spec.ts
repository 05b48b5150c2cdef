import { rubles } from '@lepta/domain';
import { repay } from '../dev/driver/money';
import { addBorrower, addInvestor, addProprietor, addStaff, setUpOperator } from '../dev/driver/people';
import { payDue } from '../dev/driver/servicing';
import { arrangeIssuedLoan, passTo } from '../test/support/servicing';
import { carryOut, exportCsv, fill, press, savedBy } from './support/actions';
import { expect, test } from './support/test';

test('a call and its promise are one step, and a broken promise comes back to the top', async ({
  platform,
  backoffice,
}) => {
  const admin = await addStaff(platform);
  await setUpOperator(platform, admin);
  const lender = await addInvestor(platform, admin, { fullName: 'Рябов Илья Петрович' });
  const lend = async (amount, borrower) =>
    (await arrangeIssuedLoan(platform, admin, [[lender, rubles(amount)]], { borrower })).id;
  const loanId = await lend(900_000, await addProprietor(platform, admin, { identifier: '+79000001234' }));
  const otherId = await lend(500_000, await addBorrower(platform, admin));
  await passTo(platform, '2027-04-05');
  const desk = await backoffice(await addStaff(platform, ['credit'], { name: 'Анна Серова' }), {
    path: '/collections',
  });
  const rows = desk.locator('tbody tr');
  const dialog = desk.getByRole('dialog');

  await expect(rows.first()).toContainText(/Зимина.*4 days.*First call.*\+7\s900/);
  await press(rows.first(), 'Log a call');
  await fill(dialog, {
    'Promised sum': '30 000',
    'Pay by': '7.4.2028',
    'Private note': 'Waits for a customer',
  });
  await press(dialog, 'Log it');
  await expect(dialog).toContainText('Give a date from today through 05.05.2027');
  await fill(dialog, { 'Pay by': '7.4.2027' });
  await press(dialog, 'Log it');
  await expect(dialog).toBeHidden();
  await expect(rows.last()).toContainText(/Зимина.*Check payment.*30\s000\s₽.*open.*Reached.*Анна Серова/);

  await repay(platform, admin, loanId, rubles(10_000));
  await passTo(platform, '2027-04-08');
  await expect(rows.first()).toContainText(/Зимина.*Promise broken.*10\s000\s₽ paid/);
  expect((await exportCsv(desk))[1]).toContain('Зимина');

  await press(rows.last(), 'Log a call');
  await dialog.getByRole('radio', { name: 'No answer' }).click();
  await press(dialog, 'Log it');
  await expect(rows.last()).toContainText(/Call again.*9\sApr.*No answer/);
  await platform.call(admin, 'takeCase', { loanId: otherId });
  await desk.getByRole('radio', { name: 'Mine' }).click();
  await expect(rows).toHaveCount(1);
  await desk.getByRole('radio', { name: 'All', exact: true }).click();
  await expect(rows).toHaveCount(2);
  await press(rows.last(), 'Log a call');
  await fill(dialog, { 'Pay by': '9.4.2027', 'Private note': 'Says it was sent today' });
  await payDue(platform, admin, otherId);
  await expect(dialog).toContainText('Meanwhile the arrears were cleared');
  await expect(dialog.getByLabel('Private note')).toHaveValue('Says it was sent today');
  await press(dialog, 'Log it');
  await expect(rows).toHaveCount(1);

  await rows.getByRole('link', { name: 'Зимина' }).click();
  await carryOut(desk, 'Step off it');
  await expect(desk.getByTestId('case')).toContainText('Nobody');
  await carryOut(desk, 'Take it on');
  await carryOut(desk, 'Private note', { Note: 'Her accountant has left' }, 'Save');
  await carryOut(desk, 'Update the holders', { 'What happened': 'We are in touch' }, 'Publish');
  await expect(desk.getByTestId('case')).toContainText(
    /Her accountant has left.*broken.*Waits for a customer/,
  );
  await expect(desk.getByTestId('updates')).toContainText('We are in touch');
  await expect(desk.getByTestId('updates')).not.toContainText('accountant');

  const demand = await savedBy(desk, () => carryOut(desk, 'Demand', {}, 'Download'));
  expect(demand.bytes.subarray(0, 4).toString()).toBe('%PDF');
  const register = await savedBy(desk, () => carryOut(desk, 'Register of lenders', {}, 'Download'));
  expect(register.bytes.toString()).toContain('Рябов Илья Петрович');
});

import { callSeconded } from '../dev/driver/approvals';
import { damage, retryAll } from '../dev/driver/damage';
import { FICTIONAL_TREASURY as treasury } from '../dev/driver/taxDesk';
import { addInvestor, addStaff, setUpOperator } from '../dev/driver/people';
import { importStatement, paidOut, statementFile } from '../dev/driver/statements';
import { passTo } from '../test/support/servicing';
import { earnInterest } from '../test/support/taxDesk';
import { carryOut, fill, openDesk, press, savedBy } from './support/actions';
import { expect, test } from './support/test';

test('treasury is reminded of overdue tax, names its payee, pays it and exports the register', async ({
  platform,
  backoffice,
}) => {
  const admin = await addStaff(platform);
  const treasurer = await addStaff(platform, ['treasury']);
  await setUpOperator(platform, admin, { approver: treasurer });
  const investor = await addInvestor(platform, admin);
  await earnInterest(platform, admin, investor);
  await passTo(platform, '2027-04-29');

  const page = await backoffice(treasurer);
  await expect(page.getByTestId('tax-reminder')).toContainText('was due by 28 Apr 2027');
  await page.getByRole('link', { name: 'Open the Tax desk' }).click();
  const april = page.getByRole('row', { name: '01–22.04.2027' });
  await expect(april).toContainText('Overdue');
  await expect(april.getByRole('button', { name: 'Pay' })).toBeDisabled();
  await expect(page.getByRole('row', { name: '23–31.03.2027' })).toContainText('Nothing to pay');

  await page.getByRole('link', { name: 'Open Settings' }).click();
  await press(page, 'Change dates');
  const dialog = page.getByRole('dialog');
  await fill(dialog, { 'Last day of withholding': '28.04.2027' });
  await press(dialog, 'Send for approval');
  await expect(dialog).toContainText('Today and past days cannot change');
  await press(dialog, 'Cancel');
  const details = {
    'Payee’s name': treasury.name,
    'Payee’s INN': treasury.inn,
    'Payee’s KPP': treasury.kpp,
    BIK: treasury.bik,
    'Bank name': treasury.bankName,
    'Correspondent account': treasury.corrAccount,
    'Treasury account': treasury.account,
  };
  await carryOut(page, 'Enter the payee', details, 'Send for approval');
  await carryOut(await backoffice(admin, { path: '/approvals' }), 'Approve');

  await openDesk(page, 'Tax');
  await carryOut(page, 'Pay');
  await april.getByRole('link', { name: 'In the payout queue' }).click();
  await expect(page.getByText(/^ЕНП\. MT-/)).toBeVisible();
  const { store } = platform;
  const payout = await store.need('payouts', (await store.need('taxPeriods', '2027-04-01')).payoutId);
  await callSeconded(platform, treasurer, 'createBatch', { payoutIds: [payout.id] });
  await importStatement(platform, treasurer, await statementFile(platform, [paidOut(payout)]));

  await openDesk(page, 'Tax');
  await expect(april).toContainText('Paid late');
  await expect(page.getByTestId('unpaid-tax')).toContainText('Nothing is owed');
  await page.getByRole('radio', { name: 'By year' }).click();
  const file = await savedBy(page, () => press(page, 'Register, CSV'));
  expect(file.name).toBe('lepta-tax-2027-01-01-2027-04-22.csv');
  expect(file.bytes.toString()).toContain(`${investor.name};INN ${investor.inn};Resident;`);
});

test('the desk counts a non-resident’s rate in December, and owns up to a wallet left out', async ({
  platform,
  backoffice,
}) => {
  platform.now = Date.parse('2027-11-24T12:00:00+03:00');
  const admin = await addStaff(platform);
  await setUpOperator(platform, admin);
  const investor = await addInvestor(platform, admin);
  await platform.call(investor, 'declareTaxResidency', { taxResident: false });
  await earnInterest(platform, admin, investor);
  await passTo(platform, '2027-12-27');

  const page = await backoffice(await addStaff(platform, ['treasury']), { path: '/tax' });
  await expect(page.getByText(/So far it is about 592\s₽/)).toBeVisible();

  const mend = await damage(platform, `wallets/${investor.id}`, 'available', 'much');
  await passTo(platform, '2028-01-01');
  await page.reload();
  const december = page.getByRole('row', { name: '23–31.12.2027' });
  await expect(december).toContainText('Tax left out');
  await expect(page.getByText('Wallets set aside: 1')).toBeVisible();

  await mend();
  await retryAll(platform, await addStaff(platform, ['treasury']));
  await expect(december).toContainText('Overdue');
  await expect(page.getByText('Wallets set aside')).toBeHidden();
});

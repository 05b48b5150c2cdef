import { rubles } from '@lepta/domain';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { bankDetails } from '../dev/driver/fictional';
import { deposit, saveAccount } from '../dev/driver/money';
import { addInvestor, addStaff, setUpOperator } from '../dev/driver/people';
import { importStatement, paidOut, statementFile } from '../dev/driver/statements';
import { accountFields, carryOut, cellsOf, confirmDeposit, fill, press } from './support/actions';
import { expect, test } from './support/test';

test('an investor pays by the QR, and the wallet follows when staff confirm it', async ({
  platform,
  phone,
  backoffice,
}) => {
  const staff = await addStaff(platform);
  const { bank, inn, kpp } = await setUpOperator(platform, staff, { legalName: 'ООО «Лепта|Sum=1»' });
  const investor = await addInvestor(platform, staff);
  const page = await phone(investor, { path: '/deposit', colorScheme: 'dark' });

  await page.getByLabel('Amount to deposit').fill('1 024,10');
  await press(page, 'Copy: Account number');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(bank.account);

  const { data, width, height } = PNG.sync.read(
    await page.getByRole('img', { name: 'Payment QR code' }).screenshot(),
  );
  expect(jsQR(new Uint8ClampedArray(data), width, height)?.data.split('|')).toEqual([
    'ST00012',
    'Name=ООО «Лепта Sum=1»',
    `PersonalAcc=${bank.account}`,
    `BankName=${bank.bankName}`,
    `BIC=${bank.bik}`,
    `CorrespAcc=${bank.corrAccount}`,
    `PayeeINN=${inn}`,
    `KPP=${kpp}`,
    'Sum=102410',
    `Purpose=${investor.reference} Пополнение счёта инвестора. НДС не облагается`,
  ]);

  await page.goto('/home');
  const desk = await backoffice(staff, { path: '/payments' });
  await confirmDeposit(desk, investor.reference.toLowerCase(), investor.name, '1024.10');
  await expect(page.getByTestId('wallet-available')).toContainText('1 024.10 ₽');

  await desk.getByRole('radio', { name: 'All payments' }).click();
  await carryOut(desk, 'Reverse', { Reason: 'Never reached the bank' });
  await expect(page.getByTestId('wallet-available')).not.toContainText('1 024.10 ₽');
});

test('a withdrawal goes to a saved account, and comes back if it fails', async ({
  platform,
  phone,
  backoffice,
  enterCode,
  confirmByCode,
}) => {
  const staff = await addStaff(platform);
  const investor = await addInvestor(platform, staff);
  await deposit(platform, staff, investor, rubles(5000));
  const details = bankDetails();
  const page = await phone(investor, { path: '/withdraw' });

  await press(page, 'Add a bank account');
  await fill(page, accountFields({ ...details, account: '2200 0000 0000 0004' }));
  await expect(page.getByRole('alert')).toContainText('card');
  await press(page, 'Back');
  await press(page, 'Add a bank account');
  await expect(page.getByLabel('BIK')).toHaveValue(details.bik);
  await page.getByLabel('Account number').fill(details.account);
  await confirmByCode(page, 'Save');

  await page.getByLabel('Amount').fill('6000');
  await press(page, 'Withdraw');
  await expect(page.getByRole('alert')).toContainText('Insufficient balance');
  await press(page, 'Withdraw all');
  await press(page, 'Withdraw');
  await enterCode(page);
  await expect(page.getByTestId('money-done')).toContainText('5 000 ₽');
  await press(page, 'Done');
  await expect(page.getByTestId('wallet-available')).not.toContainText('5 000 ₽');

  const desk = await backoffice(staff, { path: '/payouts' });
  await expect(desk.getByText('The client changed the account shortly before asking')).toBeVisible();
  const history = await phone(investor, { path: '/history' });
  await history.getByRole('button', { name: /^Withdrawal\b.*Pending/ }).click();
  await expect(history.getByRole('dialog')).toContainText(details.account.slice(-4));

  const reason = 'The receiving account is closed or blocked';
  await press(desk, 'Mark as failed');
  const dialog = desk.getByRole('dialog');
  await fill(dialog, { Reason: 'Ticket 77' });
  await dialog.getByRole('radio', { name: reason }).click();
  await press(dialog, 'Mark as failed');
  await expect(page.getByTestId('wallet-available')).toContainText('5 000 ₽');
  await expect(history.getByRole('dialog')).toContainText(reason);
  await history.goto('/notifications');
  await expect(history.getByText(reason)).toBeVisible();

  await press(page, 'Withdraw');
  await expect(page.getByText(reason)).toBeVisible();
  await press(page, 'Change the account');
  await expect(page.getByLabel('Account number')).toBeVisible();
});

test('a reversed deposit that was withdrawn takes two people, and leaves a debt', async ({
  platform,
  phone,
  backoffice,
}) => {
  const admin = await addStaff(platform);
  const treasurer = await addStaff(platform, ['treasury']);
  await setUpOperator(platform, admin, { approver: treasurer });
  const investor = await addInvestor(platform, admin);
  await deposit(platform, admin, investor, rubles(50_000));
  await saveAccount(platform, investor);
  const { payoutId } = await platform.confirm(investor, 'withdraw', { amount: rubles(30_000) });
  const paid = paidOut(await platform.store.need('payouts', payoutId));
  await importStatement(platform, admin, await statementFile(platform, [paid]));
  await platform.confirm(investor, 'withdraw', { amount: rubles(15_000) });

  const desk = await backoffice(treasurer, { path: '/payments?view=all' });
  await press(desk, 'Reverse');
  const dialog = desk.getByRole('dialog');
  await expect(cellsOf(dialog, 'Withdrawals in flight')).toHaveText(['15 000 ₽', '0 ₽']);
  await expect(cellsOf(dialog, 'Client’s debt')).toHaveText(['0 ₽', '30 000 ₽']);
  await fill(dialog, { Reason: 'Never reached the bank' });
  await press(dialog, 'Reverse');
  await carryOut(await backoffice(admin, { path: '/approvals' }), 'Approve');

  const page = await phone(investor);
  await expect(page.getByTestId('debt')).toContainText('You owe the platform 30 000 ₽');
  await deposit(platform, admin, investor, rubles(31_000));
  await expect(page.getByTestId('debt')).toBeHidden();
});

import { rubles } from '@lepta/domain';
import { directoryFile, loadDirectory } from '../dev/driver/directory';
import { bankDetails, FICTIONAL_BANKS } from '../dev/driver/fictional';
import { applyForLoan, offerTerms, publishLoan } from '../dev/driver/loans';
import { deposit, saveAccount } from '../dev/driver/money';
import { addBorrower, addInvestor, addStaff, setUpOperator } from '../dev/driver/people';
import { arrangeFundedLoan } from '../test/support/servicing';
import { fill, press } from './support/actions';
import { expect, test } from './support/test';

const { usual, other, closed } = FICTIONAL_BANKS;

test('treasury loads the directory, and a BIK then fills in its bank', async ({
  platform,
  phone,
  backoffice,
  enterCode,
}) => {
  const admin = await addStaff(platform);
  const treasurer = await addStaff(platform, ['treasury']);
  await setUpOperator(platform, admin, { approver: treasurer });

  const desk = await backoffice(treasurer, { path: '/settings' });
  const card = desk.getByTestId('directory');
  const choose = (buffer: Buffer) =>
    card.locator('input').setInputFiles({ name: 'ED807.zip', mimeType: 'application/zip', buffer });
  await choose(Buffer.from('1CClientBankExchange'));
  await expect(card.getByRole('alert')).toContainText('not a BIK directory');
  await choose(directoryFile(platform.today));
  await expect(card).toContainText('01.03.2027');
  await press(desk, 'Change bank details');
  await fill(desk, { BIK: other.id, 'Account number': bankDetails('company', 9, other).account });
  await expect(desk.getByTestId('listed-bank')).toContainText(other.city);
  await press(desk, 'Send for approval');
  await expect(desk.getByRole('row', { name: other.corrAccount })).toBeVisible();

  const app = await phone(await addInvestor(platform, admin), { path: '/bank-account' });
  await fill(app, { 'Account number': '30232810300000000015', BIK: usual.id });
  await expect(app.getByTestId('listed-bank')).toContainText(usual.bankName);
  await press(app, 'Save');
  await expect(app.getByRole('alert')).toContainText('your own personal account');
  await fill(app, { BIK: closed.id });
  await expect(app.getByText('lost its licence')).toBeVisible();
  await fill(app, { BIK: '049999321' });
  await expect(app.getByLabel('Bank name')).toHaveValue('');
  await fill(app, { BIK: other.id, 'Account number': bankDetails('person', 9, other).account });
  await expect(app.getByTestId('listed-bank')).toContainText(other.bankName);
  await expect(app.getByText('Not saved')).toBeVisible();
  await press(app, 'Save');
  await expect(app.getByRole('dialog')).toContainText(other.corrAccount);
  await enterCode(app);
  await expect(app.getByTestId('saved-account')).toContainText(other.corrAccount);
  await expect(app.getByText('Not saved')).toBeHidden();
});

test('a typed payout account is not shown as saved, and the next loan starts from the last', async ({
  platform,
  phone,
  confirmByCode,
}) => {
  const staff = await addStaff(platform);
  await loadDirectory(platform, staff);
  const borrower = await addBorrower(platform, staff);
  const [first, second] = [bankDetails('company'), bankDetails('company', 9, other)];
  const loan = await publishLoan(platform, staff, borrower, {
    account: first,
    amount: rubles(700_000),
    termMonths: 9,
  });

  const app = await phone(borrower, { path: `/payout-account/${loan.id}` });
  await fill(app, { BIK: second.bik, 'Account number': second.account });
  await expect(app.getByTestId('listed-bank')).toContainText(other.bankName);
  await app.reload();
  await expect(app.getByLabel('Account number')).toHaveValue(second.account);
  await expect(app.getByTestId('new-account')).toContainText('Not saved');
  await expect(app.getByTestId('saved-account')).toContainText(first.account);
  await confirmByCode(app, 'Save the account');

  const open = (path: string) => app.goto(new URL(path, app.url()).href);
  await open('/application');
  await expect(app.getByRole('textbox', { name: 'Loan amount' })).toHaveValue(/700\s000/);
  await expect(app.getByRole('textbox', { name: 'Term, months' })).toHaveValue('9');
  await expect(app.getByRole('textbox', { name: 'Purpose' })).toHaveValue(loan.purpose);

  const loanId = await applyForLoan(platform, borrower);
  await offerTerms(platform, staff, loanId);
  await open(`/terms/${loanId}`);
  await expect(app.getByLabel('Account number')).toHaveValue(second.account);
  await confirmByCode(app, 'Accept the terms');
  expect(await platform.store.need('loanFiles', loanId)).toMatchObject({ payoutAccount: second });
});

test('when a bank closes, its clients are asked for another account and a batch leaves them out', async ({
  platform,
  phone,
  backoffice,
}) => {
  const staff = await addStaff(platform);
  await setUpOperator(platform, staff);
  const borrower = await addBorrower(platform, staff);
  const investor = await addInvestor(platform, staff);
  await arrangeFundedLoan(platform, staff, [rubles(500_000)], { borrower });
  await deposit(platform, staff, investor, rubles(2000));
  await saveAccount(platform, investor);
  await platform.confirm(investor, 'withdraw', { amount: rubles(900) });
  await loadDirectory(platform, staff, directoryFile(platform.today, [{ ...usual, closed: true }, other]));

  for (const [client, path, button] of [
    [investor, '/withdraw', 'Change the account'],
    [borrower, '/', 'Correct the account'],
  ] as const) {
    const app = await phone(client, { path });
    await expect(app.getByText('Money cannot be sent to account')).toBeVisible();
    await expect(app.getByRole('textbox')).toBeHidden();
    await press(app, button);
    await expect(app.getByTestId('saved-account')).toContainText('lost its licence');
  }

  const desk = await backoffice(staff, { path: '/payouts' });
  await expect(desk.getByText('The client must name another')).toBeVisible();
  await press(desk, 'Create a batch');
  await expect(desk.getByRole('dialog')).toContainText('Unfit account');
  await expect(desk.getByRole('dialog').getByRole('checkbox')).not.toBeChecked();
});

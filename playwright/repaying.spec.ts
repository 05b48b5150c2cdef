import { rubles } from '@lepta/domain';
import type { Page } from '@playwright/test';
import { bankDetails } from '../dev/driver/fictional';
import { applyForLoan } from '../dev/driver/loans';
import { repay, settlePayout } from '../dev/driver/money';
import { addBorrower, addStaff, setUpOperator } from '../dev/driver/people';
import type { Platform } from '../dev/driver/platform';
import { payDue } from '../dev/driver/servicing';
import { arrangeFundedLoan, arrangeIssuedLoan, passTo } from '../test/support/servicing';
import { accountFields, carryOut, fill, press } from './support/actions';
import { expect, test } from './support/test';

/** An annuity at 24%, issued on Monday 1 March 2027, with a late charge of 0.1% a day. */
async function issuedLoan(platform: Platform, amount: number, termMonths: number) {
  const staff = await addStaff(platform);
  await setUpOperator(platform, staff);
  const borrower = await addBorrower(platform, staff);
  const loan = await arrangeIssuedLoan(platform, staff, [rubles(amount)], { borrower, termMonths });
  return { staff, borrower, loanId: loan.id };
}

const openRow = (app: Page, name: string) => app.getByRole('button', { name }).click();
const banner = (app: Page, hasText: string | RegExp) => app.getByRole('status').filter({ hasText });

test('a prepayment is abandoned, withdrawn, paid a day late, and then applied from the money waiting', async ({
  platform,
  phone,
  confirmByCode,
}) => {
  const { staff, borrower, loanId } = await issuedLoan(platform, 500_000, 12);
  await passTo(platform, '2027-03-10');
  const app = await phone(borrower, { path: '/schedule' });

  await openRow(app, 'Repay early');
  await fill(app, { 'Amount to prepay': '100' });
  await press(app, 'Request the prepayment');
  await expect(app.getByRole('alert')).toContainText('You can prepay from 12 561.65 ₽ to 502 958.89 ₽');
  await fill(app, { 'Amount to prepay': '150 000' });
  await expect(app.getByTestId('planned-installment')).toHaveCount(9);
  await app.getByRole('radio', { name: 'The payments' }).click();
  await expect(app.getByTestId('planned-installment')).toHaveCount(12);

  await press(app, 'Request the prepayment');
  await press(app.getByRole('dialog'), 'Close');
  expect((await platform.store.need('loanJournals', loanId)).events).toEqual([]);

  await confirmByCode(app, 'Request the prepayment');
  await expect(app.getByTestId('bill')).toContainText(/150\s000\s₽.*through 24\sMar/);
  await expect(app.getByRole('img', { name: 'QR' })).toBeVisible();
  await repay(platform, staff, loanId, rubles(40_000));
  await expect(app.getByTestId('bill')).toContainText('110 000 ₽');
  await carryOut(app, 'Withdraw the request', {}, 'Withdraw');
  await confirmByCode(app, 'Request the prepayment');
  await press(app, 'Back');
  await expect(banner(app, '110 000 ₽ is left to send')).toBeVisible();

  await passTo(platform, '2027-03-25');
  await repay(platform, staff, loanId, rubles(110_000));
  await expect(banner(app, 'ran out on 24 Mar')).toBeVisible();
  await press(app, 'Apply it now');
  await expect(app.getByTestId('interest-saved')).toContainText('nothing to send');
  await confirmByCode(app, 'Apply it now');
  await expect(app.getByTestId('installment-1')).toContainText(/150\s000\s₽.*Prepayment/);
  // 24 days' interest is 7,890.41 ₽.
  await expect(app.getByText('357 890.41 ₽', { exact: true })).toBeVisible();

  await openRow(app, 'Earlier schedules');
  await expect(app.getByTestId('planned-installment')).toHaveCount(12);
  await press(app, 'Back');
  await openRow(app, 'Payments received');
  await expect(app.getByTestId('repayment')).toHaveText([
    /25\sMarch.*Principal110\s000\s₽$/,
    /10\sMarch.*Principal32\s109.59\s₽Interest7\s890.41\s₽$/,
  ]);
});

test('a prepayment that an installment has overtaken asks for no money', async ({ platform, phone }) => {
  const { staff, borrower, loanId } = await issuedLoan(platform, 500_000, 3);
  await passTo(platform, '2027-03-25');
  await platform.confirm(borrower, 'requestPrepayment', { loanId, amount: rubles(400_000), reduce: 'term' });
  const app = await phone(borrower, { path: `/early-repayment/${loanId}` });
  await expect(banner(app, 'From 1 Apr 2027 the sum is higher')).toBeVisible();

  await passTo(platform, '2027-04-01');
  await payDue(platform, staff, loanId);
  await expect(app.getByText('The request cannot be applied')).toBeVisible();
  await expect(app.getByRole('img', { name: 'QR' })).toBeHidden();
  await app.getByRole('radio', { name: 'In full' }).click();
  await expect(app.getByTestId('bill')).toContainText('336 814.44 ₽');
});

test('a restructuring is withdrawn, declined, turned down, missed by a day, and accepted after a payment', async ({
  platform,
  phone,
  enterCode,
}) => {
  const { staff, borrower, loanId } = await issuedLoan(platform, 500_000, 3);
  const second = await addStaff(platform, ['credit']);
  await passTo(platform, '2027-03-22');
  const app = await phone(borrower, { path: '/schedule' });

  async function ask(interestOnly: string) {
    await fill(app, { 'New term': '6', 'interest only': interestOnly, 'What happened': 'A buyer is late' });
    await press(app, 'Send the request');
  }
  async function offer() {
    const term = { loanId, months: 9, holidayMonths: 2, reason: 'A seasonal fall' };
    const { approvalId } = await platform.call(staff, 'proposeRestructuring', term);
    await platform.call(second, 'approveProposal', { approvalId });
  }

  await openRow(app, 'Restructuring');
  await ask('6');
  await expect(app.getByRole('alert')).toHaveText('Enter from 0 to 5');
  await press(app, 'Back');
  await press(app.getByRole('dialog'), 'Close');
  await ask('1');
  await expect(app.getByTestId('talks')).toContainText(/You asked.*6\smonths/);
  await carryOut(app, 'Withdraw the request', {}, 'Withdraw');
  await ask('2');
  await expect(app.getByTestId('talks')).toBeVisible();
  await platform.call(staff, 'declineRestructuring', { loanId, reason: 'Send us the accounts first' });
  await expect(banner(app, 'Send us the accounts first')).toBeVisible();

  await offer();
  await carryOut(app, 'Turn it down', {}, 'Turn down');
  await offer();
  await expect(app.getByTestId('talks')).toContainText(/9\smonths.*through 5\sApr/);
  await passTo(platform, '2027-04-06');
  await expect(banner(app, 'ran out on 5 Apr')).toBeVisible();
  await press(app, 'Back');

  await offer();
  await press(app, 'See the offer');
  await expect(app.getByTestId('planned-installment')).toHaveCount(9);
  await expect(banner(app, 'The late charge of 866.89 ₽ stays owed')).toBeVisible();
  await press(app, 'Accept the new schedule');
  await expect(app.getByRole('dialog')).toBeVisible();
  await payDue(platform, staff, loanId);
  await enterCode(app);
  // 30 days' interest on the 336,814.44 ₽ that is left, rounded in two parts.
  await expect(app.getByRole('dialog')).toContainText(/Next payment6\s644.02\s₽/);
  await enterCode(app);
  await press(app, 'Done');
  await expect(app.getByTestId('dues')).toContainText(/Next payment6\s644.02\s₽/);
  await expect(app.getByTestId(/^installment-/)).toHaveCount(10);
});

test('a payoff that comes a day late leaves a day’s interest, and an overpayment finds its way back', async ({
  platform,
  phone,
  confirmByCode,
}) => {
  const { staff, borrower, loanId } = await issuedLoan(platform, 1_000_000, 12);
  await passTo(platform, '2027-03-16');
  const app = await phone(borrower, { path: '/schedule' });
  await openRow(app, 'Repay early');
  await app.getByRole('radio', { name: 'In full' }).click();
  await expect(app.getByTestId('bill')).toContainText('1 009 863.01 ₽');
  await press(app, 'Back');

  await passTo(platform, '2027-03-17');
  await repay(platform, staff, loanId, 100_986_301);
  await expect(app.getByTestId('dues')).toContainText(/Left to close the loan657.54\s₽/);
  await expect(banner(app, 'fell short of closing the loan')).toBeVisible();

  await repay(platform, staff, loanId, rubles(1000));
  await expect(app.getByTestId('dues')).toContainText(/Loan repaid1\s010\s520.55\s₽/);
  await expect(app.getByTestId(/^installment-/)).toHaveText([/1\s010\s520.55\s₽Payoff/]);
  await expect(app.getByTestId('excess')).toContainText(/342.46\s₽.*Queued/);

  const { store } = platform;
  const [excess] = await store.list(store.collection('payouts').where('status', '==', 'queued'));
  await platform.call(staff, 'failPayout', { payoutId: excess!.id, cause: 'The account is closed' });
  await expect(app.getByRole('alert')).toContainText('The account is closed');
  await press(app, 'Correct the account');
  await fill(app, accountFields(bankDetails('company')));
  await confirmByCode(app, 'Save the account');
  await expect(banner(app, 'We will send 342.46 ₽')).toBeVisible();
  await settlePayout(platform, staff, (await platform.call(staff, 'returnExcess', { loanId })).payoutId);
  await expect(app.getByTestId('excess')).toContainText(/Sent.*Failed/);
});

test('a late charge is not hidden by a newer application, spares days off, and outlasts the loan', async ({
  platform,
  phone,
}) => {
  const { staff, borrower, loanId } = await issuedLoan(platform, 500_000, 3);
  await passTo(platform, '2027-04-06');
  const rejected = { loanId: await applyForLoan(platform, borrower), cause: 'Too much debt' };
  await platform.call(staff, 'rejectApplication', rejected);
  const app = await phone(borrower);
  const dues = app.getByTestId('dues');

  // 173,377.34 ₽ and five days' charge.
  await expect(banner(app, '174 244.23 ₽ to pay today')).toBeVisible();
  await press(app, 'All loans · 2');
  await openRow(app, 'Rejected');
  await openRow(app, 'A payment is overdue');
  await press(app, 'Payment schedule');
  await expect(dues).toContainText(/Overdue174\s244.23\s₽5\sdays late/);

  await payDue(platform, staff, loanId);
  await press(app, 'Pay the charge');
  await expect(app.getByTestId('bill')).toContainText('866.89 ₽');
  await repay(platform, staff, loanId, 86_689);
  await expect(app.getByText('There is nothing to pay')).toBeVisible();
  await press(app, 'Back');

  await passTo(platform, '2027-05-04');
  await expect(dues).toContainText(/Next payment173\s377.34\s₽today/);
  await expect(app.getByTestId('installment-2')).toContainText(/1\sMay.*by 4\sMay/s);
  await payDue(platform, staff, loanId);

  // The last installment is 173,547.97 ₽, and 13 days' charge 2,256.12 ₽.
  await passTo(platform, '2027-06-14');
  await expect(dues).toContainText('175 804.09 ₽');
  await app.getByTestId('installment-3').click();
  await expect(app.getByTestId('bill')).toContainText('175 804.09 ₽');
  await payDue(platform, staff, loanId);
  await expect(app.getByTestId('bill')).toContainText(/^Paid173\s547.97\s₽/);
  await press(app, 'Back');
  await expect(dues).toContainText(/Late charge2\s256.12\s₽/);
  await repay(platform, staff, loanId, 225_612);
  await expect(dues).toContainText(/^Loan repaid523\s425.66\s₽/);
});

test('a failed payout comes before a newer application, with its deadline, and then the reason for cancelling', async ({
  platform,
  phone,
}) => {
  const staff = await addStaff(platform);
  const borrower = await addBorrower(platform, staff);
  const { id: loanId } = await arrangeFundedLoan(platform, staff, [rubles(500_000)], { borrower });
  const app = await phone(borrower);
  await expect(banner(app, 'cannot be ordered by 11 Mar 2027')).toBeVisible();

  const { payoutId } = await platform.call(staff, 'orderLoanPayout', { loanId });
  await passTo(platform, '2027-03-11');
  await applyForLoan(platform, borrower);
  await platform.call(staff, 'failPayout', { payoutId, cause: 'The account is closed' });
  await expect(app.getByRole('alert')).toContainText(/The account is closed.*by 16\sMar\s2027, 23:59/);

  await platform.call(staff, 'cancelFundedLoan', { loanId, reason: 'The company is being wound up' });
  await press(app, 'All loans · 2');
  await openRow(app, 'Cancelled');
  await expect(banner(app, 'Reason: The company is being wound up')).toBeVisible();
});
